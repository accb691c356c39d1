package telemetry_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/telemetry"
)

type vehicleVoltages struct{ resting, cranking, charging float64 }

var healthyVehicles = map[string]vehicleVoltages{
	"12 V":                {12.6, 9.8, 14.1},
	"12 V, dip under 9 V": {12.6, 7.5, 14.1},
	"24 V":                {25.2, 19.5, 28.2},
	"24 V, dip to 16 V":   {25.2, 16, 28.2},
	"24 V, dip under 9 V": {25.2, 8.5, 28.2},
}

// buildWholeInstall returns a report every 5 s: a cold GPS start of 3 minutes, then three engine
// runs. The last run and the rest after it are both longer than any finding takes to appear.
func buildWholeInstall(vehicle vehicleVoltages) (sequence reports) {
	addPhase := func(seconds int, options ...reportOption) {
		for range seconds / 5 {
			sequence = append(sequence, newReport(len(sequence)*5, options...))
		}
	}
	addPhase(180, keyOff, withVolts(vehicle.resting), withFix(false), withSatellites(1), withGSM(20))
	for _, seconds := range []int{30, 30, 240} {
		addPhase(15, withGoodReception, keyOn, withVolts(vehicle.resting))
		addPhase(5, withGoodReception, keyOn, withVolts(vehicle.cranking))
		addPhase(seconds, withGoodReception, keyOn, withVolts(vehicle.charging))
		addPhase(seconds, withGoodReception, keyOff, withVolts(vehicle.resting))
	}
	return sequence
}

func requireNoFindingAfterAnyReport(t *testing.T, sequence reports) {
	t.Helper()
	for index := range sequence {
		require.Empty(t, getFindingCodes(evaluateReports(sequence[:index+1]...)), "after report %d", index)
	}
}

func TestHealthyInstallRaisesNoFindingAtAnyMoment(t *testing.T) {
	for name, vehicle := range healthyVehicles {
		t.Run(name, func(t *testing.T) { requireNoFindingAfterAnyReport(t, buildWholeInstall(vehicle)) })
	}
}

func TestHealthyInstallPassesAfterCrankingDips(t *testing.T) {
	for name, vehicle := range healthyVehicles {
		assert.True(t, evaluateReports(buildWholeInstall(vehicle)...).Passed, name)
	}
}

func TestMissingSignalRaisesNoFinding(t *testing.T) {
	for name, removeSignal := range map[string]reportOption{
		"ignition":     func(report *telemetry.Report) { report.Ignition = nil },
		"main voltage": func(report *telemetry.Report) { report.MainVoltage = nil },
		"satellites":   func(report *telemetry.Report) { report.Satellites = nil },
		"GPS":          func(report *telemetry.Report) { report.Fix, report.Satellites = nil, nil },
		"GSM":          func(report *telemetry.Report) { report.GSMSignal = nil },
	} {
		t.Run(name, func(t *testing.T) {
			sequence := buildWholeInstall(healthyVehicles["12 V, dip under 9 V"])
			for _, report := range sequence {
				removeSignal(report)
			}
			requireNoFindingAfterAnyReport(t, sequence)
		})
	}
}
