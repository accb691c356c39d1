package live

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/telemetry"
)

// Feed is a device's timeline, with the settings that it is judged by.
type Feed struct {
	device   dbgen.Device
	timeline *telemetry.Timeline
}

// LoadFeed reads everything that is stored about a device's signals.
func LoadFeed(ctx context.Context, tx *database.Tx, device dbgen.Device) (*Feed, error) {
	// Reports are read first: those that are archived in between are then seen twice, not never.
	encodedReports, err := tx.ListDeviceReports(ctx, device.ID)
	if err != nil {
		return nil, err
	}
	archived, err := tx.GetArchivedSnapshots(ctx, []uuid.UUID{device.ID})
	if err != nil {
		return nil, err
	}
	timeline, err := telemetry.DecodeTimeline(lo.FirstOrEmpty(archived).Snapshot, encodedReports)
	return &Feed{device: device, timeline: timeline}, err
}

// Evaluate judges the device's signals at now.
func (f *Feed) Evaluate(now time.Time) api.LiveSnapshot {
	return f.timeline.Evaluate(f.device.Serial, f.getSettings(), now)
}

func (f *Feed) compact(now time.Time) { f.timeline.Compact(f.getSettings(), now) }

func (f *Feed) getSettings() telemetry.Settings {
	return telemetry.Settings{
		RequiredSignals:      f.device.RequiredSignals,
		UnsupportedSignals:   f.device.UnsupportedSignals,
		CheckWindowStartedAt: lo.FromPtr(f.device.CheckWindowStartedAt),
	}
}
