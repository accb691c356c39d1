package telemetry_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/seed"
	"trackwright/internal/devkit/simulator"
	"trackwright/internal/devkit/testserver"
)

func (f fixture) openStream(t *testing.T, client testserver.Client) *websocket.Conn {
	t.Helper()
	socket, err := client.API.OpenStream(f.device.Serial)
	require.NoError(t, err)
	t.Cleanup(func() { socket.Close() })
	return socket
}

// openIdleStream returns the installer's stream after its first message.
func (f fixture) openIdleStream(t *testing.T) *websocket.Conn {
	t.Helper()
	socket := f.openStream(t, f.dealer.Installer)
	readSnapshot(t, socket)
	return socket
}

func readSnapshot(t *testing.T, socket *websocket.Conn) (snapshot api.LiveSnapshot) {
	t.Helper()
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(t, socket.ReadJSON(&snapshot))
	return snapshot
}

// requireSnapshot fails the test unless a snapshot that meets the condition arrives.
func requireSnapshot(t *testing.T, socket *websocket.Conn, condition func(api.LiveSnapshot) bool) {
	t.Helper()
	for {
		if condition(readSnapshot(t, socket)) {
			return
		}
	}
}

func readUntilClose(t *testing.T, socket *websocket.Conn) (snapshots []api.LiveSnapshot, closeCode int) {
	t.Helper()
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	for {
		var snapshot api.LiveSnapshot
		if err := socket.ReadJSON(&snapshot); err != nil {
			var closeErr *websocket.CloseError
			require.ErrorAs(t, err, &closeErr)
			return snapshots, closeErr.Code
		}
		snapshots = append(snapshots, snapshot)
	}
}

func hasVoltage(volts float64) func(api.LiveSnapshot) bool {
	return func(snapshot api.LiveSnapshot) bool {
		return snapshot.MainVoltage != nil && *snapshot.MainVoltage == volts
	}
}

func TestStreamSendsTheSnapshotOnOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()

	snapshot := readSnapshot(t, f.openStream(t, f.dealer.Installer))

	assert.Equal(t, f.getSnapshot().Signals, snapshot.Signals)
}

func TestStreamSendsOnEachReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.openIdleStream(t)

	for _, volts := range []float64{12.4, 9.8, 14.1} {
		f.sendVoltage(volts)
		requireSnapshot(t, socket, hasVoltage(volts))
	}
}

func TestStreamSendsOnAReportUnderTheTrackerID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.device = f.dealer.ImportDevice(seed.Device{TrackerID: new("ST4301")})
	socket := f.openIdleStream(t)

	f.server.Ingest.Post("/ingest/snapshots", []api.TelemetrySnapshot{{DeviceSerial: "ST4301", MainVoltage: new(12.4)}}).RequireSuccess()

	requireSnapshot(t, socket, hasVoltage(12.4))
}

func TestStreamSendsWhenTheCheckRestarts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()
	socket := f.openStream(t, f.dealer.Installer)
	require.True(t, readSnapshot(t, socket).Passed)

	f.dealer.Post(f.getDevicePath()+"/restart-check", nil).RequireSuccess()

	requireSnapshot(t, socket, func(snapshot api.LiveSnapshot) bool { return !snapshot.Passed })
}

func TestStreamSendsWhenAnImportChangesTheRequiredSignals(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()
	socket := f.openStream(t, f.dealer.Installer)
	require.True(t, readSnapshot(t, socket).Passed)

	f.dealer.ImportDevice(seed.Device{Tracker: simulator.Tracker{Serial: f.device.Serial}, RequiredSignals: []string{"sos"}})

	requireSnapshot(t, socket, func(snapshot api.LiveSnapshot) bool { return !snapshot.Passed })
}

func TestStreamSendsOnAReportThatIsTooLargeForANotification(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.openIdleStream(t)
	inputs := make([]api.Input, 64)
	for index := range inputs {
		inputs[index] = api.Input{Name: fmt.Sprint(strings.Repeat(`"`, 62), index), Value: true}
	}

	f.sendSnapshots(api.TelemetrySnapshot{Inputs: &inputs})

	requireSnapshot(t, socket, func(snapshot api.LiveSnapshot) bool { return len(snapshot.Inputs) == len(inputs) })
}
