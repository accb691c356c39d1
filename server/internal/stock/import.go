// Package stock adds devices to a dealer, from a supplier's list or one scan at a time.
package stock

import (
	"context"
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/stockfile"
)

const rowsPerStatement = 10_000

// Service holds the operations that add devices.
type Service struct{ DB *database.DB }

// ImportOptions adjusts an import.
type ImportOptions struct {
	// DryRun checks every row and stores nothing.
	DryRun bool
	// OnProgress, if set, is called with the number of rows stored so far, or checked in a dry run.
	OnProgress func(rowCount int)
}

// ImportCounts tells what an import did to its rows.
type ImportCounts struct{ Added, Updated, Unchanged int }

// Import stores all of the rows or, if any has an error, none of them.
func (s *Service) Import(ctx context.Context, dealerID uuid.UUID, rows []stockfile.Row, options ImportOptions) (ImportCounts, error) {
	var counts ImportCounts
	err := s.DB.WithSystemTx(ctx, func(tx *database.Tx) (err error) {
		if _, err := tx.GetDealer(ctx, dealerID); err != nil {
			return apperror.MapNoRows(err, "dealer")
		}
		counts, err = importRows(ctx, tx, dealerID, rows, options)
		return err
	})
	return counts, err
}

// importRows needs a transaction without row policies.
func importRows(ctx context.Context, tx *database.Tx, dealerID uuid.UUID, rows []stockfile.Row, options ImportOptions) (ImportCounts, error) {
	if err := tx.LockDeviceIdentifiers(ctx); err != nil {
		return ImportCounts{}, err
	}
	owners, err := loadOwners(ctx, tx, rows, options)
	if err != nil {
		return ImportCounts{}, err
	}
	plan, err := planImport(dealerID, rows, owners)
	if err != nil || options.DryRun {
		return plan.counts, err
	}

	if err := tx.DeleteDeviceIdentifiers(ctx, lo.Keys(plan.releasedTrackerIDs)); err != nil {
		return ImportCounts{}, err
	}
	doneCount := plan.counts.Unchanged
	for chunk := range slices.Chunk(plan.records, rowsPerStatement) {
		if err := tx.UpsertDevices(ctx, dbgen.UpsertDevicesParams{DealerID: dealerID, Devices: lo.Must(json.Marshal(chunk))}); err != nil {
			return ImportCounts{}, err
		}
		if doneCount += len(chunk); options.OnProgress != nil {
			options.OnProgress(doneCount)
		}
	}
	return plan.counts, nil
}

// loadOwners returns the device, of any dealer, that each of the rows' identifiers belongs to.
func loadOwners(ctx context.Context, tx *database.Tx, rows []stockfile.Row, options ImportOptions) (map[string]dbgen.Device, error) {
	checkedCount := 0
	devicesByIdentifier := map[string]dbgen.Device{}
	for chunk := range slices.Chunk(rows, rowsPerStatement) {
		owners, err := tx.GetIdentifierOwners(ctx, lo.FlatMap(chunk, func(row stockfile.Row, _ int) []string {
			return lo.Compact([]string{row.Serial, lo.FromPtr(row.TrackerID)})
		}))
		if err != nil {
			return nil, err
		}
		for _, owner := range owners {
			devicesByIdentifier[owner.Identifier] = owner.Device
		}
		if checkedCount += len(chunk); options.DryRun && options.OnProgress != nil {
			options.OnProgress(checkedCount)
		}
	}
	return devicesByIdentifier, nil
}
