package main

import (
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/spf13/cobra"

	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/ingest"
)

func newIngestKeyCommand() *cobra.Command {
	return newCommandGroup("ingest-key", "Manage the keys of tracking clouds",
		newIngestKeyCreateCommand(), newIngestKeyListCommand(), newIngestKeyRevokeCommand())
}

func newIngestKeyCreateCommand() *cobra.Command {
	var name string
	command := newDatabaseCommand("create", "Add a key and print it, this one time", func(command *cobra.Command, db *database.DB) error {
		key, err := ingest.CreateKey(command.Context(), db, name)
		if err != nil {
			return err
		}
		fmt.Fprintln(command.OutOrStdout(), key)
		return nil
	})
	addRequiredText(command, &name, "name", "what will use the key")
	return command
}

func newIngestKeyListCommand() *cobra.Command {
	return newDatabaseCommand("list", "List keys", func(command *cobra.Command, db *database.DB) error {
		keys, err := db.SystemQueries().ListIngestKeys(command.Context())
		if err != nil {
			return err
		}
		return printTable(command.OutOrStdout(), []string{"ID", "NAME", "CREATED", "REVOKED"},
			lo.Map(keys, func(key dbgen.ListIngestKeysRow, _ int) []string {
				return []string{key.ID.String(), key.Name, key.CreatedAt.Format(time.RFC3339), strconv.FormatBool(key.RevokedAt != nil)}
			}))
	})
}

func newIngestKeyRevokeCommand() *cobra.Command {
	var id uuid.UUID
	command := newDatabaseCommand("revoke", "End a key on every instance", func(command *cobra.Command, db *database.DB) error {
		return ingest.RevokeKey(command.Context(), db, id)
	})
	addRequiredID(command, &id, "id", "the key's `ID`, from the list command")
	return command
}
