// Package stock adds devices to a dealer, from a supplier's list or one scan at a time.
package stock

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/api"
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
	// OnProgress, if set, is called with the number of rows done so far.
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
	plan := importPlan{dealerID: dealerID}
	doneCount := 0
	for chunk := range slices.Chunk(rows, rowsPerStatement) {
		owners, err := loadOwners(ctx, tx, chunk)
		if err != nil {
			return ImportCounts{}, err
		}
		for _, row := range chunk {
			plan.addRow(row, owners)
		}
		if !options.DryRun && len(plan.rowErrors) == 0 {
			if err := plan.flushWrites(ctx, tx); err != nil {
				return ImportCounts{}, err
			}
		}
		if doneCount += len(chunk); options.OnProgress != nil {
			options.OnProgress(doneCount)
		}
	}
	if len(plan.rowErrors) > 0 {
		return ImportCounts{}, plan.rowErrors
	}
	return plan.counts, nil
}

// loadOwners returns the device, of any dealer, that each of the rows' identifiers belongs to.
func loadOwners(ctx context.Context, tx *database.Tx, rows []stockfile.Row) (map[string]dbgen.Device, error) {
	owners, err := tx.GetIdentifierOwners(ctx, lo.FlatMap(rows, func(row stockfile.Row, _ int) []string {
		return lo.Compact([]string{row.Serial, lo.FromPtr(row.TrackerID)})
	}))
	return lo.SliceToMap(owners, func(owner dbgen.GetIdentifierOwnersRow) (string, dbgen.Device) {
		return owner.Identifier, owner.Device
	}), err
}

// deviceRecord has the column names that UpsertDevices reads.
type deviceRecord struct {
	Serial             string                  `json:"serial"`
	TrackerID          string                  `json:"tracker_id,omitempty"`
	Model              string                  `json:"model"`
	RequiredSignals    []string                `json:"required_signals"`
	UnsupportedSignals []api.UnsupportedSignal `json:"unsupported_signals"`
}

// importPlan collects the outcome of each row, and the writes that have not been made yet.
type importPlan struct {
	dealerID  uuid.UUID
	counts    ImportCounts
	rowErrors stockfile.RowErrors

	records            []deviceRecord
	releasedTrackerIDs []string
}

func (p *importPlan) addRow(row stockfile.Row, owners map[string]dbgen.Device) {
	if cause := p.findConflict(row, owners); cause != "" {
		p.rowErrors = append(p.rowErrors, stockfile.RowError{Number: row.Number, Cause: cause})
		return
	}
	stored, isStored := owners[row.Serial]
	record := mergeRow(row, stored)
	switch {
	case !isStored:
		p.counts.Added++
	case isUnchanged(record, stored):
		p.counts.Unchanged++
		return
	default:
		p.counts.Updated++
	}
	p.records = append(p.records, record)
	if stored.TrackerID != nil && *stored.TrackerID != record.TrackerID {
		p.releasedTrackerIDs = append(p.releasedTrackerIDs, *stored.TrackerID)
	}
}

func (p *importPlan) findConflict(row stockfile.Row, owners map[string]dbgen.Device) (cause string) {
	owner, isTaken := owners[row.Serial]
	trackerOwner, isTrackerIDTaken := owners[lo.FromPtr(row.TrackerID)]
	switch {
	case isTaken && owner.DealerID != p.dealerID:
		return fmt.Sprintf("serial %s belongs to another dealer", row.Serial)
	case isTaken && owner.Serial != row.Serial:
		return fmt.Sprintf("serial %s is the tracker id of device %s", row.Serial, owner.Serial)
	case isTrackerIDTaken && trackerOwner.Serial != row.Serial:
		return fmt.Sprintf("tracker id %s belongs to another device", *row.TrackerID)
	}
	return ""
}

// mergeRow keeps the stored value of each optional column that the file lacks.
func mergeRow(row stockfile.Row, stored dbgen.Device) deviceRecord {
	if row.RequiredSignals == nil {
		row.RequiredSignals = append([]string{}, stored.RequiredSignals...)
	}
	if row.UnsupportedSignals == nil {
		row.UnsupportedSignals = append([]api.UnsupportedSignal{}, stored.UnsupportedSignals...)
	}
	return deviceRecord{
		Serial: row.Serial, Model: row.Model, TrackerID: lo.FromPtrOr(row.TrackerID, lo.FromPtr(stored.TrackerID)),
		RequiredSignals: row.RequiredSignals, UnsupportedSignals: row.UnsupportedSignals,
	}
}

func isUnchanged(record deviceRecord, stored dbgen.Device) bool {
	return record.Model == stored.Model && record.TrackerID == lo.FromPtr(stored.TrackerID) &&
		slices.Equal(record.RequiredSignals, stored.RequiredSignals) &&
		slices.Equal(record.UnsupportedSignals, stored.UnsupportedSignals)
}

func (p *importPlan) flushWrites(ctx context.Context, tx *database.Tx) error {
	if len(p.records) == 0 {
		return nil
	}
	if err := tx.DeleteDeviceIdentifiers(ctx, p.releasedTrackerIDs); err != nil {
		return err
	}
	encodedRecords, err := json.Marshal(p.records)
	if err != nil {
		return err
	}
	p.records, p.releasedTrackerIDs = nil, nil
	return tx.UpsertDevices(ctx, dbgen.UpsertDevicesParams{DealerID: p.dealerID, Devices: encodedRecords})
}
