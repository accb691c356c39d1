package live

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/telemetry"
)

// Feed is a device's timeline, with a record of which stored reports it has read.
type Feed struct {
	device   dbgen.Device
	timeline *telemetry.Timeline

	// Two instances can commit out of sequence order, so the highest sequence is no safe position.
	// Every report up to settledSequence has been read, and recentSequences lists the later ones.
	settledSequence, nextSettledSequence int64
	recentSequences                      []int64
}

// LoadFeed reads everything that is stored about a device's signals.
func LoadFeed(ctx context.Context, tx *database.Tx, device dbgen.Device) (*Feed, error) {
	feed := &Feed{device: device, recentSequences: []int64{}}
	// Reports are read first: those that are archived in between are then seen twice, not never.
	reports, err := feed.readNewReports(ctx, tx.Queries)
	if err != nil {
		return nil, err
	}
	archived, err := tx.GetArchivedSnapshots(ctx, []uuid.UUID{device.ID})
	if err != nil {
		return nil, err
	}
	snapshot, err := telemetry.DecodeSnapshot(lo.FirstOrEmpty(archived).Snapshot)
	if err != nil {
		return nil, err
	}
	feed.timeline = telemetry.NewTimeline(snapshot)
	feed.timeline.Add(reports...)
	return feed, nil
}

// Evaluate judges the device's signals at now.
func (f *Feed) Evaluate(now time.Time) api.LiveSnapshot {
	return f.timeline.Evaluate(f.device.Serial, f.getSettings(), now)
}

func (f *Feed) getSettings() telemetry.Settings {
	return telemetry.Settings{
		RequiredSignals:      f.device.RequiredSignals,
		UnsupportedSignals:   f.device.UnsupportedSignals,
		CheckWindowStartedAt: lo.FromPtr(f.device.CheckWindowStartedAt),
	}
}

func (f *Feed) readNewReports(ctx context.Context, queries *dbgen.Queries) ([]*telemetry.Report, error) {
	rows, err := queries.ListDeviceReports(ctx, dbgen.ListDeviceReportsParams{
		DeviceID: f.device.ID, AfterSequence: f.settledSequence, KnownSequences: f.recentSequences,
	})
	if err != nil {
		return nil, err
	}
	reports := make([]*telemetry.Report, len(rows))
	for index, row := range rows {
		if reports[index], err = telemetry.DecodeReport(row.Report); err != nil {
			return nil, err
		}
		f.recentSequences = append(f.recentSequences, row.Sequence)
	}
	return reports, nil
}

// compact bounds the feed's memory. Its calls must be further apart than a batch takes to commit.
func (f *Feed) compact(now time.Time) {
	f.timeline.Compact(f.getSettings(), now)
	f.settledSequence = f.nextSettledSequence
	f.nextSettledSequence = max(f.settledSequence, lo.Max(f.recentSequences))
	f.recentSequences = slices.DeleteFunc(f.recentSequences, func(sequence int64) bool { return sequence <= f.settledSequence })
}
