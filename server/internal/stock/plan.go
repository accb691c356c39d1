package stock

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/stockfile"
)

// deviceRecord has the column names that UpsertDevices reads.
type deviceRecord struct {
	Serial             string                  `json:"serial"`
	TrackerID          string                  `json:"tracker_id,omitempty"`
	Model              string                  `json:"model"`
	RequiredSignals    []string                `json:"required_signals"`
	UnsupportedSignals []api.UnsupportedSignal `json:"unsupported_signals"`
}

// importPlan holds the writes that an import needs.
type importPlan struct {
	counts  ImportCounts
	records []deviceRecord
	// releasedTrackerIDs are removed by one row, and available to another.
	releasedTrackerIDs map[string]bool
}

// planImport compares the rows with the devices that own their identifiers now.
func planImport(dealerID uuid.UUID, rows []stockfile.Row, owners map[string]dbgen.Device) (importPlan, error) {
	plan := importPlan{releasedTrackerIDs: map[string]bool{}}
	for _, row := range rows {
		plan.addRow(row, owners)
	}
	var rowErrors stockfile.RowErrors
	for _, row := range rows {
		if cause := plan.findConflict(dealerID, row, owners); cause != "" {
			rowErrors = append(rowErrors, stockfile.RowError{Number: row.Number, Cause: cause})
		}
	}
	if len(rowErrors) > 0 {
		return importPlan{}, rowErrors
	}
	return plan, nil
}

func (p *importPlan) addRow(row stockfile.Row, owners map[string]dbgen.Device) {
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
		p.releasedTrackerIDs[*stored.TrackerID] = true
	}
}

func (p *importPlan) findConflict(dealerID uuid.UUID, row stockfile.Row, owners map[string]dbgen.Device) (cause string) {
	owner, isTaken := owners[row.Serial]
	trackerOwner, isTrackerIDTaken := owners[lo.FromPtr(row.TrackerID)]
	switch {
	case isTaken && owner.DealerID != dealerID:
		return fmt.Sprintf("serial %s belongs to another dealer", row.Serial)
	case isTaken && owner.Serial != row.Serial:
		return fmt.Sprintf("serial %s is the tracker id of device %s", row.Serial, owner.Serial)
	case isTrackerIDTaken && trackerOwner.Serial != row.Serial && !p.releasedTrackerIDs[*row.TrackerID]:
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
