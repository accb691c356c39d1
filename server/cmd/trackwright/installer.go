package main

import (
	"fmt"
	"io"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/secret"
	"trackwright/internal/team"
)

func newInstallerCommand() *cobra.Command {
	return newCommandGroup("installer", "Manage installers",
		newInstallerCreateCommand(), newInstallerListCommand(), newInstallerPasswordCommand())
}

func newInstallerCreateCommand() *cobra.Command {
	var dealerID uuid.UUID
	input := api.NewInstaller{ID: uuid.New()}
	command := newDatabaseCommand("create", "Add an installer and print their id", func(command *cobra.Command, db *database.DB) error {
		passwordHash, err := readPasswordHash(command)
		if err != nil {
			return err
		}
		installers := team.Service{DB: db}
		if err := installers.CreateWithPassword(command.Context(), dealerID, input, passwordHash); err != nil {
			return err
		}
		fmt.Fprintln(command.OutOrStdout(), input.ID)
		return nil
	})
	addRequiredID(command, &dealerID, "dealer", "the dealer's `ID`")
	addRequiredText(command, &input.Email, "email", "the address that they sign in with")
	addRequiredText(command, &input.Name, "name", "the name on certificates and in the log")
	addRequiredText(command, (*string)(&input.Role), "role", "installer or admin")
	addPasswordFlag(command)
	return command
}

func newInstallerListCommand() *cobra.Command {
	var dealerID uuid.UUID
	command := newDatabaseCommand("list", "List a dealer's installers", func(command *cobra.Command, db *database.DB) error {
		if _, err := db.SystemQueries().GetDealer(command.Context(), dealerID); err != nil {
			return apperror.MapNoRows(err, "dealer")
		}
		installers := team.Service{DB: db}
		var rows [][]string
		for cursor := new(""); cursor != nil; {
			list, err := installers.List(command.Context(), dealerID, api.ListInstallersParams{Cursor: cursor})
			if err != nil {
				return err
			}
			for _, item := range list.Items {
				rows = append(rows, []string{item.ID.String(), item.Name, item.Email, string(item.Role), strconv.FormatBool(item.Active)})
			}
			cursor = list.NextCursor
		}
		return printTable(command.OutOrStdout(), []string{"ID", "NAME", "EMAIL", "ROLE", "ACTIVE"}, rows)
	})
	addRequiredID(command, &dealerID, "dealer", "the dealer's `ID`")
	return command
}

func newInstallerPasswordCommand() *cobra.Command {
	var email string
	command := newDatabaseCommand("set-password", "Set an installer's password and end their sessions",
		func(command *cobra.Command, db *database.DB) error {
			passwordHash, err := readPasswordHash(command)
			if err != nil {
				return err
			}
			installers := team.Service{DB: db}
			return installers.ResetPassword(command.Context(), email, passwordHash)
		})
	addRequiredText(command, &email, "email", "the address that they sign in with")
	addPasswordFlag(command)
	return command
}

func addPasswordFlag(command *cobra.Command) {
	command.Flags().Bool("password-stdin", false, "read the password from standard input")
	cobra.CheckErr(command.MarkFlagRequired("password-stdin"))
}

func readPasswordHash(command *cobra.Command) (string, error) {
	input, err := io.ReadAll(command.InOrStdin())
	if err != nil {
		return "", err
	}
	password := strings.TrimRight(string(input), "\r\n")
	return secret.NewPasswordHasher(secret.ProductionCost).Hash(command.Context(), "password", password)
}
