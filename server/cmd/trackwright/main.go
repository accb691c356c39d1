// Command trackwright is the Trackwright server and its operator commands.
package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"text/tabwriter"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"trackwright/internal/config"
	"trackwright/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := newCommandGroup("trackwright", "The Trackwright server and its operator commands",
		newServeCommand(), newMigrateCommand(),
		newDealerCommand(), newInstallerCommand(), newDeviceCommand(), newIngestKeyCommand())
	root.SilenceUsage = true
	return root
}

func newCommandGroup(name, description string, subcommands ...*cobra.Command) *cobra.Command {
	// Without RunE, cobra answers an unknown subcommand with the help text and exit code 0.
	group := &cobra.Command{
		Use: name, Short: description, Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}

// newDatabaseCommand returns a command that runs on the migrated database at DATABASE_URL.
func newDatabaseCommand(use, description string, run func(*cobra.Command, *database.DB) error) *cobra.Command {
	return &cobra.Command{
		Use: use, Short: description, Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadDatabase()
			if err != nil {
				return err
			}
			db, err := database.Open(command.Context(), settings.DatabaseURL)
			if err != nil {
				return err
			}
			defer db.Close()
			if err := db.Migrate(command.Context()); err != nil {
				return err
			}
			return run(command, db)
		},
	}
}

func newMigrateCommand() *cobra.Command {
	return newDatabaseCommand("migrate", "Apply pending migrations", func(command *cobra.Command, _ *database.DB) error {
		command.PrintErrln("The database is up to date.")
		return nil
	})
}

func addRequiredText(command *cobra.Command, target *string, name, usage string) {
	command.Flags().StringVar(target, name, "", usage)
	cobra.CheckErr(command.MarkFlagRequired(name))
}

func addRequiredID(command *cobra.Command, target *uuid.UUID, name, usage string) {
	command.Flags().Func(name, usage, func(text string) error { return target.UnmarshalText([]byte(text)) })
	cobra.CheckErr(command.MarkFlagRequired(name))
}

func printTable(output io.Writer, header []string, rows [][]string) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	for _, cells := range append([][]string{header}, rows...) {
		fmt.Fprintln(table, strings.Join(cells, "\t"))
	}
	return table.Flush()
}
