package main

import (
	"fmt"
	"os"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"trackwright/internal/database"
	"trackwright/internal/ingest"
	"trackwright/internal/stock"
	"trackwright/internal/stockfile"
)

// minRowsForVacuum is the size from which an import slows searches until its rows are vacuumed.
// Autovacuum waits until a table has grown by a fifth.
const minRowsForVacuum = 10_000

func newDeviceCommand() *cobra.Command {
	return newCommandGroup("device", "Manage devices", newDeviceImportCommand())
}

func newDeviceImportCommand() *cobra.Command {
	var dealerID uuid.UUID
	var isDryRun bool
	command := newDatabaseCommand("import FILE", "Add a CSV or XLSX stock list to a dealer", func(command *cobra.Command, db *database.DB) error {
		counts, err := importFile(command, db, dealerID, isDryRun)
		if err != nil {
			return fmt.Errorf("nothing was imported:\n%w", err)
		}
		fmt.Fprintf(command.OutOrStdout(), "%d added, %d updated, %d unchanged\n", counts.Added, counts.Updated, counts.Unchanged)
		if isDryRun {
			fmt.Fprintln(command.OutOrStdout(), "Dry run: nothing was stored.")
		} else if counts.Added+counts.Updated >= minRowsForVacuum {
			if err := db.VacuumDevices(command.Context()); err != nil {
				command.PrintErrln("The import is stored, but VACUUM failed:", err)
			}
		}
		return nil
	})
	command.Args = cobra.ExactArgs(1)
	addRequiredID(command, &dealerID, "dealer", "the dealer's `ID`")
	command.Flags().BoolVar(&isDryRun, "dry-run", false, "check every row and store nothing")
	return command
}

func importFile(command *cobra.Command, db *database.DB, dealerID uuid.UUID, isDryRun bool) (stock.ImportCounts, error) {
	path := command.Flags().Arg(0)
	content, err := os.ReadFile(path)
	if err != nil {
		return stock.ImportCounts{}, err
	}
	rows, err := stockfile.Read(path, content)
	if err != nil {
		return stock.ImportCounts{}, err
	}
	warnAboutNonTraccarInputs(command, rows)
	service := stock.Service{DB: db}
	return service.Import(command.Context(), dealerID, rows, stock.ImportOptions{
		DryRun:     isDryRun,
		OnProgress: func(rowCount int) { command.PrintErrf("%d of %d rows\n", rowCount, len(rows)) },
	})
}

// warnAboutNonTraccarInputs prints each such required signal once. It is not an error, because
// /ingest/snapshots takes inputs of any name.
func warnAboutNonTraccarInputs(command *cobra.Command, rows []stockfile.Row) {
	isPrinted := map[string]bool{}
	for _, row := range rows {
		for _, name := range row.RequiredSignals {
			if !ingest.IsTraccarInput(name) && !isPrinted[name] {
				isPrinted[name] = true
				command.PrintErrf("Warning: row %d: required signal %q never comes from Traccar. "+
					"The install check passes only if another tracking cloud sends an input of that name.\n", row.Number, name)
			}
		}
	}
}
