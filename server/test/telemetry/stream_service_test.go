package telemetry_test

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/identity"
	"trackwright/internal/live"
	"trackwright/internal/pubsub"
	"trackwright/internal/telemetry"
)

// runInBackground runs work until the test ends.
func runInBackground(t *testing.T, work func(context.Context)) {
	var group sync.WaitGroup
	group.Go(func() { work(t.Context()) })
	t.Cleanup(group.Wait)
}

// startLiveService gives a test the stream without a socket, whose buffers would hide a slow client.
func (f fixture) startLiveService(t *testing.T) *live.Service {
	hub := pubsub.NewHub(f.server.DB, slog.New(slog.DiscardHandler))
	runInBackground(t, hub.Run)
	return &live.Service{DB: f.server.DB, Hub: hub, Now: f.server.Clock.Now}
}

func (f fixture) getInstallerActor(t *testing.T) identity.Actor {
	t.Helper()
	installer := f.dealer.InstallerSession.Installer
	actor := identity.Actor{DealerID: installer.DealerID, InstallerID: installer.ID}
	require.NoError(t, f.server.DB.WithSystemTx(t.Context(), func(tx *database.Tx) error {
		return tx.SQL.QueryRow(t.Context(), "SELECT id FROM installer_sessions WHERE installer_id = $1", installer.ID).Scan(&actor.SessionID)
	}))
	return actor
}

// startUnbufferedStream returns a stream whose every send blocks until the test receives it.
func (f fixture) startUnbufferedStream(t *testing.T, service *live.Service) <-chan api.LiveSnapshot {
	actor, snapshots := f.getInstallerActor(t), make(chan api.LiveSnapshot)
	runInBackground(t, func(ctx context.Context) {
		// Stream returns the cancellation when the test ends.
		_ = service.Stream(ctx, actor, f.device, func(snapshot api.LiveSnapshot) error {
			select {
			case snapshots <- snapshot:
			case <-ctx.Done():
			}
			return ctx.Err()
		})
	})
	return snapshots
}

// startSlowAndFastStreams subscribes slowClient first, so the hub has queued a report for it by the
// time that fastClient receives it.
func (f fixture) startSlowAndFastStreams(t *testing.T) (slowClient, fastClient <-chan api.LiveSnapshot) {
	service := f.startLiveService(t)
	slowClient = f.startUnbufferedStream(t, service)
	f.sendVoltage(9)
	receiveVoltage(t, slowClient, 9)
	return slowClient, f.startUnbufferedStream(t, service)
}

// receiveVoltage waits for a snapshot with that voltage, and returns how many came before it.
func receiveVoltage(t *testing.T, snapshots <-chan api.LiveSnapshot, volts float64) (earlierCount int) {
	t.Helper()
	for ; ; earlierCount++ {
		select {
		case snapshot := <-snapshots:
			if hasVoltage(volts)(snapshot) {
				return earlierCount
			}
		case <-time.After(waitTimeout):
			t.Fatalf("no snapshot with mainVoltage %v within %s", volts, waitTimeout)
		}
	}
}

func TestSlowClientSkipsToTheNewestSnapshot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	slowClient, fastClient := f.startSlowAndFastStreams(t)

	for volts := 10.0; volts <= 20; volts++ {
		f.sendVoltage(volts)
	}
	receiveVoltage(t, fastClient, 20)

	assert.LessOrEqual(t, receiveVoltage(t, slowClient, 20), 1)
}

func TestSlowClientMissesNoReportOfALargeBatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	slowClient, fastClient := f.startSlowAndFastStreams(t)
	batch := make([]api.TelemetrySnapshot, 1000)
	batch[500].MainVoltage = new(12.4)

	f.sendSnapshots(batch...)
	receiveVoltage(t, fastClient, 12.4)

	receiveVoltage(t, slowClient, 12.4)
}

func TestSlowClientDoesNotDelayAnother(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, fastClient := f.startSlowAndFastStreams(t)

	for volts := 10.0; volts <= 20; volts++ {
		f.sendVoltage(volts)
		receiveVoltage(t, fastClient, volts)
	}
}

func TestStreamSendsNothingForASessionThatEndedDuringTheHandshake(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	actor := f.getInstallerActor(t)
	f.dealer.Installer.Post("/auth/logout", nil).RequireSuccess()

	err := f.startLiveService(t).Stream(t.Context(), actor, f.device, func(api.LiveSnapshot) error { return errors.New("unexpected send") })

	assert.True(t, apperror.HasCode(err, api.ErrorCodeUnauthenticated), "Stream returned %v", err)
}

func TestStreamSendsAReportThatCommitsAfterALaterOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.openIdleStream(t)
	now := f.server.Clock.Now()
	earlier, err := (&telemetry.Report{ReceivedAt: now, RecordedAt: now, GSMSignal: new(18)}).Encode()
	require.NoError(t, err)

	require.NoError(t, f.server.DB.WithSystemTx(t.Context(), func(tx *database.Tx) error {
		_, err := tx.InsertReports(t.Context(), dbgen.InsertReportsParams{
			Identifiers: []string{f.device.Serial}, ReceivedTimes: []time.Time{now},
			Reports: [][]byte{earlier}, Payloads: pubsub.EncodePayloads([]string{f.device.Serial}, [][]byte{earlier}),
		})
		f.sendVoltage(12.4)
		requireSnapshot(t, socket, hasVoltage(12.4))
		return err
	}))

	requireSnapshot(t, socket, func(snapshot api.LiveSnapshot) bool { return snapshot.GsmSignal != nil })
}
