package telemetry_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/telemetry"
)

func TestKeyTurnCountsFor15Minutes(t *testing.T) {
	for second, expected := range map[int]api.SignalStatus{900: pass, 901: pending} {
		live := evaluateAtSecond(second, newReport(0, keyOn), newReport(10, keyOff))

		assert.Equal(t, expected, getSignal(live, "ignition").Status, "second %d", second)
	}
}

func TestWindowStartsAtTheLaterOfTheRestartAnd15MinutesAgo(t *testing.T) {
	for restartSecond, expectedSecond := range map[int]int{-60: -60, -3600: -900} {
		live := evaluateWithSettings(telemetry.Settings{CheckWindowStartedAt: toTime(restartSecond)}, newReport(0))

		assert.Equal(t, toTime(expectedSecond), live.CheckWindowStartedAt)
	}
}

func TestValuesRecordedBeforeTheWindowArePending(t *testing.T) {
	settings := telemetry.Settings{CheckWindowStartedAt: toTime(11), RequiredSignals: []string{"in1"}}

	live := evaluateWithSettings(settings,
		newReport(0, withArrival(20), keyOn, withInput("in1", true), withBattery(4)),
		newReport(10, withArrival(20), keyOff, withGoodReception, withVolts(12.6)))

	for _, key := range []string{"gps", "main_power", "gsm", "ignition", "input:in1", "battery"} {
		assert.Equal(t, pending, getSignal(live, key).Status, key)
	}
}

func TestValueRecordedBeforeTheWindowIsStillShown(t *testing.T) {
	live := evaluateAtSecond(3600, newReport(0, withVolts(12.6)))

	assert.Equal(t, new("12.6"), getSignal(live, "main_power").Value)
}

func TestKeyOffReadingBeforeTheWindowDoesNotCount(t *testing.T) {
	live := evaluateWithSettings(telemetry.Settings{CheckWindowStartedAt: toTime(5)},
		newReport(0, keyOff, withVolts(12.6)), newReport(10, keyOn, withVolts(14.1)))

	assert.Equal(t, pending, getSignal(live, "main_power").Status)
}

func TestOldFixInANewReportDoesNotPass(t *testing.T) {
	live := evaluateReports(newReport(0, withGoodReception, withGPSAge(time.Hour)))

	assert.Equal(t, pending, getSignal(live, "gps").Status)
}

func TestCheckResultHasAPositionOnlyFromTheWindow(t *testing.T) {
	for second, expected := range map[int]*api.Position{900: {Lat: 12, Lon: 77, RecordedAt: toTime(0)}, 901: nil} {
		live := evaluateAtSecond(second, newReport(0, withPosition(12, 77)))

		assert.Equal(t, expected, telemetry.GetCheckResult(live).Position, "second %d", second)
	}
}
