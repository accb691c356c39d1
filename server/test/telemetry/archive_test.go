package telemetry_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/devkit/postgres"
	"trackwright/internal/live"
	"trackwright/internal/stock"
	"trackwright/internal/stockfile"
)

// archiveAllSlots archives the slots from the oldest to the one that takes writes.
func (f fixture) archiveAllSlots(t *testing.T) {
	t.Helper()
	oldestSlot, err := f.server.DB.SystemQueries().GetExpiredReportSlot(t.Context())
	require.NoError(t, err)
	service := live.Service{DB: f.server.DB}
	for offset := range postgres.ReportSlotCount {
		require.NoError(t, postgres.ExpireReportSlot(t.Context(), f.server.DB, (oldestSlot+offset)%postgres.ReportSlotCount))
		require.NoError(t, service.ArchiveReports(t.Context(), nil))
	}
}

func (f fixture) getMergedValues() api.TelemetrySnapshot {
	snapshot := f.getSnapshot()
	return api.TelemetrySnapshot{
		ReceivedAt: snapshot.ReceivedAt, Gps: &snapshot.Gps, Ignition: snapshot.Ignition, Inputs: &snapshot.Inputs,
		MainVoltage: snapshot.MainVoltage, BatteryVoltage: snapshot.BatteryVoltage, GsmSignal: snapshot.GsmSignal,
	}
}

func TestArchivingKeepsTheMergedSnapshot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()
	f.sendSnapshots(api.TelemetrySnapshot{Inputs: &[]api.Input{{Name: "in1", Value: false}, {Name: "adc1", Value: 2.15}}})
	expected := f.getMergedValues()

	f.archiveAllSlots(t)

	assert.Equal(t, expected, f.getMergedValues())
}

func TestArchivingKeepsLastSeenAt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendSnapshots(api.TelemetrySnapshot{ReceivedAt: new(time.Now().Truncate(time.Second).Add(-time.Nanosecond))})
	expected := f.getDevice().LastSeenAt
	require.NotNil(t, expected)

	f.archiveAllSlots(t)

	assert.Equal(t, expected, f.getDevice().LastSeenAt)
}

func TestArchivingEmptiesTheHistory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()

	f.archiveAllSlots(t)

	assert.Zero(t, f.countStoredReports())
}

func TestArchivingMergesIntoTheEarlierArchive(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()
	f.archiveAllSlots(t)
	f.sendVoltage(14.1)
	f.sendSnapshots(api.TelemetrySnapshot{RecordedAt: new(time.Now().Add(-time.Hour)), GsmSignal: new(3)})
	expected := f.getMergedValues()

	f.archiveAllSlots(t)

	assert.Equal(t, expected, f.getMergedValues())
}

func TestExtremeValuesSurviveArchiving(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendSnapshots(api.TelemetrySnapshot{
		ReceivedAt: new(time.Time{}.Add(time.Second)), MainVoltage: new(5e-324),
		Inputs: &[]api.Input{{Name: `\u0000"`, Value: -1e15}, {Name: "\u2028\uFFFD\U0001F697", Value: 1e-300}},
	})
	expected := f.getMergedValues()
	require.Len(t, *expected.Inputs, 2)

	f.archiveAllSlots(t)

	assert.Equal(t, expected, f.getMergedValues())
}

func TestArchivingCoversMoreDevicesThanOneChunk(t *testing.T) {
	t.Parallel()
	const deviceCount = 450
	f := newFixture(t)
	rows, batch := make([]stockfile.Row, deviceCount), make([]api.TelemetrySnapshot, deviceCount)
	for index := range deviceCount {
		serial := fmt.Sprintf("ARCHIVE%05d", index)
		rows[index], batch[index] = stockfile.Row{Serial: serial, Model: "FMB920"}, api.TelemetrySnapshot{DeviceSerial: serial}
	}
	_, err := (&stock.Service{DB: f.server.DB}).Import(t.Context(), f.device.DealerID, rows, stock.ImportOptions{})
	require.NoError(t, err)
	f.server.Ingest.Post("/ingest/snapshots", batch).RequireSuccess()

	f.archiveAllSlots(t)

	var snapshotCount int
	require.NoError(t, f.server.DB.WithSystemTx(t.Context(), func(tx *database.Tx) error {
		return tx.SQL.QueryRow(t.Context(), "SELECT count(*) FROM device_snapshots").Scan(&snapshotCount)
	}))
	assert.Equal(t, deviceCount, snapshotCount)
}

func TestArchiveJobKeepsRecentReports(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()

	require.NoError(t, (&live.Service{DB: f.server.DB}).ArchiveReports(t.Context(), nil))

	assert.Equal(t, 2, f.countStoredReports())
}

func TestArchivingSkipsASlotThatHasStartedToTakeWrites(t *testing.T) {
	t.Parallel()
	const slot = 2
	f := newFixture(t)
	require.NoError(t, postgres.PinReportSlot(t.Context(), f.server.DB, slot))
	f.sendKeyTurn()

	require.NoError(t, (&live.Service{DB: f.server.DB}).ArchiveSlot(t.Context(), slot))

	assert.Equal(t, 2, f.countStoredReports())
}
