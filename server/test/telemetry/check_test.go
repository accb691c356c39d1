package telemetry_test

import (
	"bytes"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/seed"
	"trackwright/internal/devkit/testserver"
)

func TestInstallCheckPassesWithGoodSignalsAndAKeyTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()

	check := f.runCheck(f.dealer.InstallDevice(f.device))

	assert.True(t, check.Passed)
	assert.Equal(t, api.DeviceStatusInstalled, f.getDevice().Status)
}

func TestConnectionIsStaleAfterThreeSilentMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()
	require.Equal(t, new("Connected"), f.getSnapshot().Signals[0].Value)

	f.server.Clock.Advance(3 * time.Minute)

	assert.Equal(t, new("Stale"), f.getSnapshot().Signals[0].Value)
}

func TestInstallCheckFailsWhenTheConnectionIsStale(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()

	f.server.Clock.Advance(3 * time.Minute)

	assert.False(t, f.runCheck(f.dealer.InstallDevice(f.device)).Passed)
}

func TestKeyTurnBeforeAFirstMappingCounts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()
	f.server.Clock.Advance(5 * time.Minute)

	mapping := f.dealer.InstallDevice(f.device)
	f.sendSnapshots(buildHealthySnapshot(false))

	assert.True(t, f.runCheck(mapping).Passed)
}

func (f fixture) assertNeedsANewKeyTurn(t *testing.T, mapping api.Mapping) {
	t.Helper()
	f.sendSnapshots(buildHealthySnapshot(false))
	assert.False(t, f.runCheck(mapping).Passed, "before the new key turn")
	f.sendKeyTurn()
	assert.True(t, f.runCheck(mapping).Passed, "after the new key turn")
}

func TestKeyTurnBeforeAMoveDoesNotCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.dealer.InstallDevice(f.device)
	f.sendKeyTurn()

	moved := testserver.Decode[api.Mapping](f.dealer.Post("/mappings", api.NewMapping{
		ID: uuid.New(), DeviceID: f.device.ID, VehicleID: f.dealer.CreateVehicle().ID, ExpectedDeviceMappingID: &first.ID,
	}))

	f.assertNeedsANewKeyTurn(t, moved)
}

func TestKeyTurnBeforeABenchTestDoesNotCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()

	f.dealer.Post(f.getDevicePath()+"/bench-test", nil).RequireSuccess()

	f.assertNeedsANewKeyTurn(t, f.dealer.InstallDevice(f.device))
}

func TestKeyTurnBeforeARestartDoesNotCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mapping := f.dealer.InstallDevice(f.device)
	f.sendKeyTurn()

	f.dealer.Post(f.getDevicePath()+"/restart-check", nil).RequireSuccess()

	f.assertNeedsANewKeyTurn(t, mapping)
}

func TestBenchTestJudgesAnUnmappedDevice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendKeyTurn()

	assert.True(t, testserver.Decode[api.CheckResult](f.dealer.Post(f.getDevicePath()+"/bench-test", nil)).Passed)
}

func TestBenchTestOfAnInstalledDeviceIsRefusedWithThatDevice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.dealer.InstallDevice(f.device)

	conflict := f.dealer.Post(f.getDevicePath()+"/bench-test", nil).RequireError(http.StatusConflict, api.ErrorCodeDeviceInstalled)

	assert.Equal(t, new(f.getDevice()), conflict.Device)
}

func TestCheckUsesTheDevicesUnsupportedSignals(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.device = f.dealer.ImportDevice(seed.Device{UnsupportedSignals: []api.UnsupportedSignal{api.UnsupportedSignalGsmSignal}})
	keyOn, keyOff := buildHealthySnapshot(true), buildHealthySnapshot(false)
	keyOn.GsmSignal, keyOff.GsmSignal = nil, nil

	f.sendSnapshots(keyOn, keyOff)

	assert.True(t, f.runCheck(f.dealer.InstallDevice(f.device)).Passed)
}

func TestCheckUsesTheDevicesRequiredSignals(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.device = f.dealer.ImportDevice(seed.Device{RequiredSignals: []string{"sos"}})

	f.sendKeyTurn()

	assert.False(t, f.runCheck(f.dealer.InstallDevice(f.device)).Passed)
}

// checkTrace forwards a captured install through the Traccar route, and runs the check.
func checkTrace(t *testing.T, name, uniqueID string) api.InstallCheck {
	t.Helper()
	f := newFixture(t)
	mapping := f.dealer.InstallDevice(f.dealer.ImportDevice(seed.Device{TrackerID: &uniqueID}))
	trace, err := os.ReadFile("../../internal/ingest/testdata/traces/" + name + ".jsonl")
	require.NoError(t, err)
	// The session must be valid at the trace's time, and at the real time that the start-up cleanup job reads.
	traceEndTime := time.Date(2027, time.January, 9, 10, 9, 30, 0, time.UTC)
	f.server.Clock.Set(lo.Latest(traceEndTime, time.Now()))
	credentials := api.PasswordCredentials{Email: f.dealer.AdminSession.Installer.Email, Password: testserver.Password}
	f.dealer.Client = f.dealer.WithToken(testserver.Decode[api.Session](f.server.Anonymous.Post("/auth/login", credentials)).Token)
	f.server.Clock.Set(traceEndTime)

	for body := range bytes.Lines(trace) {
		f.server.Ingest.Post("/ingest/traccar", body).RequireSuccess()
	}
	return f.runCheck(mapping)
}

func TestHealthyTraccarTracePassesTheCheck(t *testing.T) {
	t.Parallel()

	assert.True(t, checkTrace(t, "teltonika-healthy", "009990000001001").Passed)
}

func TestFailedCheckCarriesItsFinding(t *testing.T) {
	t.Parallel()

	check := checkTrace(t, "teltonika-switched-supply", "009990000001019")

	require.Len(t, check.Findings, 1)
	assert.Equal(t, api.FindingCodeSwitchedSupply, check.Findings[0].Code)
}
