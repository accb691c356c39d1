package telemetry_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/seed"
	"trackwright/internal/devkit/simulator"
	"trackwright/internal/devkit/testserver"
)

const closeSessionEnded = 4401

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

	_, closeCode := readUntilClose(t, socket)
	assert.Equal(t, closeSessionEnded, closeCode)
}

func TestStreamClosesWith4401OnDeactivation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.openIdleStream(t)

	f.dealer.Patch("/installers/"+f.dealer.InstallerSession.Installer.ID.String(), api.InstallerChanges{Active: new(false)}).RequireSuccess()

	_, closeCode := readUntilClose(t, socket)
	assert.Equal(t, closeSessionEnded, closeCode)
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

func TestStreamClosesBeforeAReportUnderATrackerIDThatAnotherDealerNowHas(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.device = f.dealer.ImportDevice(seed.Device{TrackerID: new("ST4301")})
	socket := f.openIdleStream(t)

	f.dealer.ImportDevice(seed.Device{Tracker: simulator.Tracker{Serial: f.device.Serial}, TrackerID: new("ST4302")})
	f.server.CreateDealer().ImportDevice(seed.Device{TrackerID: new("ST4301")})
	f.server.Ingest.Post("/ingest/snapshots", []api.TelemetrySnapshot{{DeviceSerial: "ST4301", MainVoltage: new(12.4)}}).RequireSuccess()

	snapshots, closeCode := readUntilClose(t, socket)
	assert.Equal(t, websocket.CloseTryAgainLater, closeCode)
	assert.False(t, slices.ContainsFunc(snapshots, hasVoltage(12.4)))
}

func TestReportIsNotPublishedOnTheChannelThatAnyDatabaseUserCanName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	listener, err := f.server.DB.Connect(t.Context())
	require.NoError(t, err)
	defer listener.Close(t.Context())
	_, err = listener.Exec(t.Context(), "LISTEN trackwright")
	require.NoError(t, err)

	f.sendVoltage(12.4)
	require.NoError(t, f.server.DB.SystemQueries().PublishTopic(t.Context(), "sentinel"))

	first, err := listener.WaitForNotification(t.Context())
	require.NoError(t, err)
	assert.Equal(t, "sentinel", first.Payload)
}
