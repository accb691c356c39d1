package main

import (
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/spf13/cobra"

	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/dealer"
)

const timeZoneUsage = "IANA time zone of the renewal digest, and the default for certificates"

func newDealerCommand() *cobra.Command {
	return newCommandGroup("dealer", "Manage dealers", newDealerCreateCommand(), newDealerListCommand(), newDealerUpdateCommand())
}

func newDealerCreateCommand() *cobra.Command {
	var name, timeZone string
	command := newDatabaseCommand("create", "Add a dealer and print its id", func(command *cobra.Command, db *database.DB) error {
		id, err := dealer.Create(command.Context(), db, name, timeZone)
		if err != nil {
			return err
		}
		fmt.Fprintln(command.OutOrStdout(), id)
		return nil
	})
	addRequiredText(command, &name, "name", "the name that customers see")
	command.Flags().StringVar(&timeZone, "time-zone", "UTC", timeZoneUsage)
	return command
}

func newDealerListCommand() *cobra.Command {
	return newDatabaseCommand("list", "List dealers", func(command *cobra.Command, db *database.DB) error {
		dealers, err := db.SystemQueries().ListDealers(command.Context())
		if err != nil {
			return err
		}
		return printTable(command.OutOrStdout(), []string{"ID", "NAME", "TIME ZONE", "CAN ADD STOCK"},
			lo.Map(dealers, func(row dbgen.Dealer, _ int) []string {
				return []string{row.ID.String(), row.Name, row.TimeZone, strconv.FormatBool(row.CanAddStock)}
			}))
	})
}

func newDealerUpdateCommand() *cobra.Command {
	var id uuid.UUID
	var name, timeZone string
	var canAddStock bool
	command := newDatabaseCommand("update", "Change a dealer", func(command *cobra.Command, db *database.DB) error {
		changes := dbgen.UpdateDealerParams{ID: id}
		if command.Flags().Changed("name") {
			changes.Name = &name
		}
		if command.Flags().Changed("time-zone") {
			changes.TimeZone = &timeZone
		}
		if command.Flags().Changed("can-add-stock") {
			changes.CanAddStock = &canAddStock
		}
		return dealer.Update(command.Context(), db, changes)
	})
	addRequiredID(command, &id, "id", "the dealer's `ID`")
	command.Flags().StringVar(&name, "name", "", "the name that customers see")
	command.Flags().StringVar(&timeZone, "time-zone", "", timeZoneUsage)
	command.Flags().BoolVar(&canAddStock, "can-add-stock", false, "let admins add stock by scanning; =false ends it")
	command.MarkFlagsOneRequired("name", "time-zone", "can-add-stock")
	return command
}
