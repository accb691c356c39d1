package telemetry_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/seed"
	"trackwright/internal/devkit/testserver"
)

const closeSessionEnded = 4401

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

func readCloseCode(t *testing.T, socket *websocket.Conn) int {
	t.Helper()
	err := socket.SetReadDeadline(time.Now().Add(waitTimeout))
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	var closeErr *websocket.CloseError
	require.ErrorAs(t, err, &closeErr)
	return closeErr.Code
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

func TestIdleStreamSendsAHeartbeatAfter15Seconds(t *testing.T) {
	t.Parallel()
	const heartbeatInterval = 15 * time.Second
	f := newFixture(t)
	heartbeatTime := time.Now().Add(heartbeatInterval)
	socket := f.openIdleStream(t)

	require.NoError(t, socket.SetReadDeadline(heartbeatTime.Add(waitTimeout)))
	var snapshot api.LiveSnapshot
	for snapshot.ServerTime.Before(heartbeatTime) {
		require.NoError(t, socket.ReadJSON(&snapshot))
	}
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

func TestStreamTakesTheTokenAsASubprotocol(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", f.dealer.InstallerSession.Token}}

	socket, response, err := dialer.Dial(strings.Replace(f.dealer.API.BaseURL, "http", "ws", 1)+"/telemetry/"+f.device.Serial, nil)

	require.NoError(t, err)
	defer response.Body.Close()
	defer socket.Close()
	assert.Equal(t, "bearer", socket.Subprotocol())
	assert.Equal(t, f.device.Serial, readSnapshot(t, socket).DeviceSerial)
}

// sendHandshake makes a WebSocket handshake whose refusal a test can read.
func sendHandshake(client testserver.Client, serial string) testserver.Response {
	client.API.Header = http.Header{
		"Connection": {"Upgrade"}, "Upgrade": {"websocket"},
		"Sec-Websocket-Version": {"13"}, "Sec-Websocket-Key": {"AAAAAAAAAAAAAAAAAAAAAA=="},
	}
	return client.Get("/telemetry/" + serial)
}

func TestStreamNeedsAnInstallersToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, client := range []testserver.Client{f.server.Anonymous, f.server.Ingest} {
		sendHandshake(client, f.device.Serial).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	}
}

func TestStreamRefusesAnotherDealersSerialLikeAnUnknownOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherDealer := f.server.CreateDealer().Client

	refusal := sendHandshake(otherDealer, f.device.Serial).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Equal(t, sendHandshake(otherDealer, unknownSerial).RequireError(http.StatusNotFound, api.ErrorCodeNotFound), refusal)
}

func TestStreamClosesWith4401OnSignOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.openIdleStream(t)

	f.dealer.Installer.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, closeSessionEnded, readCloseCode(t, socket))
}

func TestStreamClosesWith4401OnDeactivation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.openIdleStream(t)

	f.dealer.Patch("/installers/"+f.dealer.InstallerSession.Installer.ID.String(), api.InstallerChanges{Active: new(false)}).RequireSuccess()

	assert.Equal(t, closeSessionEnded, readCloseCode(t, socket))
}

func TestStreamStaysOpenWhenTheInstallersOtherSessionEnds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.openIdleStream(t)
	credentials := api.PasswordCredentials{Email: f.dealer.InstallerSession.Installer.Email, Password: testserver.Password}
	otherSession := testserver.Decode[api.Session](f.server.Anonymous.Post("/auth/login", credentials))

	f.server.Anonymous.WithToken(otherSession.Token).Post("/auth/logout", nil).RequireSuccess()
	f.sendVoltage(12.4)

	requireSnapshot(t, socket, hasVoltage(12.4))
}
