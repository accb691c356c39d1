package telemetry_test

import (
	"testing"
	"time"

	"trackwright/internal/api"
	"trackwright/internal/devkit/simulator"
	"trackwright/internal/devkit/testserver"
)

// waitTimeout is shorter than the stream's heartbeat, which would hide a missed notification.
const waitTimeout = 10 * time.Second

// fixture is a server with one dealer and one unassigned device.
type fixture struct {
	server *testserver.Server
	dealer testserver.Dealer
	device api.Device
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.Start(t)
	dealer := server.CreateDealer()
	return fixture{server: server, dealer: dealer, device: dealer.CreateDevice()}
}

func buildHealthySnapshot(isKeyOn bool) api.TelemetrySnapshot {
	return api.TelemetrySnapshot{
		Gps:      &api.Gps{Fix: new(true), Sats: new(6), Lat: new(12.94), Lon: new(77.58)},
		Ignition: &isKeyOn, MainVoltage: new(12.4), GsmSignal: new(18),
	}
}

// sendSnapshots posts one batch for the fixture's device.
func (f fixture) sendSnapshots(snapshots ...api.TelemetrySnapshot) {
	for index := range snapshots {
		snapshots[index].DeviceSerial = f.device.Serial
	}
	f.server.Ingest.Post("/ingest/snapshots", snapshots).RequireSuccess()
}

func (f fixture) sendVoltage(volts float64) {
	f.sendSnapshots(api.TelemetrySnapshot{MainVoltage: &volts})
}

func (f fixture) sendKeyTurn() {
	f.sendSnapshots(buildHealthySnapshot(true), buildHealthySnapshot(false))
}

func (f fixture) buildTraccarBody(identifier string) []byte {
	tracker := simulator.Tracker{Serial: identifier}
	return tracker.BuildNextReport(f.server.Clock.Now())
}

func (f fixture) getDevicePath() string { return "/devices/" + f.device.Serial }

func (f fixture) getDevice() api.Device {
	return testserver.Decode[api.Device](f.dealer.Get(f.getDevicePath()))
}

func (f fixture) getSnapshot() api.LiveSnapshot {
	return testserver.Decode[api.LiveSnapshot](f.dealer.Get(f.getDevicePath() + "/snapshot"))
}

// countStoredReports counts the arrivals in the device's signal history.
func (f fixture) countStoredReports() int {
	history := testserver.Decode[api.SignalHistory](f.dealer.Get(f.getDevicePath() + "/signal-history"))
	return len(history.Series[0].Points)
}

func (f fixture) runCheck(mapping api.Mapping) api.InstallCheck {
	return testserver.Decode[api.InstallCheck](f.dealer.Post("/mappings/"+mapping.ID.String()+"/install-checks", nil))
}
