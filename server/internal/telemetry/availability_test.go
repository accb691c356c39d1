package telemetry_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/telemetry"
)

const (
	waiting = api.SignalAvailabilityWaiting
	notSent = api.SignalAvailabilityNotSent
)

var allUnsupported = markUnsupported(
	api.UnsupportedSignalSatellites, api.UnsupportedSignalMainVoltage, api.UnsupportedSignalGsmSignal)

func TestSignalIsNotSentAfterThreeMinutesOfReportsWithoutIt(t *testing.T) {
	settings := telemetry.Settings{RequiredSignals: []string{"sos"}}
	for second, expected := range map[int]api.SignalAvailability{179: waiting, 180: notSent} {
		live := evaluateWithSettings(settings, newReport(0, withFix(true)), newReport(second, withFix(true)))

		for _, key := range []string{"gps", "main_power", "gsm", "ignition", "input:sos"} {
			assert.Equal(t, expected, getSignal(live, key).Availability, "%s at second %d", key, second)
		}
	}
}

func TestSilenceDoesNotMarkASignalAsNotSent(t *testing.T) {
	assert.Equal(t, waiting, getSignal(evaluateAtSecond(600, newReport(0)), "gsm").Availability)
}

func TestSignalInOldRecordsIsNotMarkedAsNotSent(t *testing.T) {
	live := evaluateReports(newReport(0), newReport(-7200, withGSM(20), withArrival(100)), newReport(200))

	assert.Equal(t, waiting, getSignal(live, "gsm").Availability)
}

func TestUnknownGSMSignalIsNotSentThreeMinutesAfterTheLastKnownOne(t *testing.T) {
	for second, expected := range map[int]api.SignalAvailability{479: waiting, 480: notSent} {
		live := evaluateReports(
			newReport(0, withGSM(20)), newReport(300, withGSM(20)), newReport(second, withGSM(telemetry.GSMUnknown)))

		assert.Equal(t, expected, getSignal(live, "gsm").Availability, "second %d", second)
	}
}

func TestUnsupportedSignalPassesWithoutAValue(t *testing.T) {
	live := evaluateWithSettings(allUnsupported, newReport(0, withFix(true)))

	for _, key := range []string{"gps", "main_power", "gsm"} {
		assert.Equal(t, pass, getSignal(live, key).Status, key)
		assert.Equal(t, api.SignalAvailabilityUnsupported, getSignal(live, key).Availability, key)
	}
}

func TestUnsupportedSignalIsJudgedWhenItArrives(t *testing.T) {
	live := evaluateWithSettings(allUnsupported, newReport(0, withFix(true), withSatellites(3), withVolts(5), withGSM(4)))

	for key, expected := range map[string]api.SignalStatus{"gps": pending, "main_power": fail, "gsm": fail} {
		assert.Equal(t, expected, getSignal(live, key).Status, key)
	}
}

func TestUnsupportedSatellitesStillNeedAFix(t *testing.T) {
	assertStatuses(t, "gps", allUnsupported, statusCases{
		"no fix":         {pending, reports{newReport(0, withFix(false))}},
		"fix never sent": {pending, reports{newReport(0)}},
	})
}

func TestChargeInputDecidesUnsupportedMainPower(t *testing.T) {
	charging, onBattery := withInput("charge", true), withInput("charge", false)
	assertStatuses(t, "main_power", allUnsupported, statusCases{
		"true throughout":          {pass, reports{newReport(0, keyOff, charging), newReport(5, keyOn, charging)}},
		"false at the last report": {fail, reports{newReport(0, keyOff, charging), newReport(5, keyOn, onBattery)}},
		"false with the key off":   {fail, reports{newReport(0, keyOff, onBattery), newReport(5, keyOn, charging)}},
		"rewired":                  {pass, reports{newReport(0, keyOff, onBattery), newReport(5, keyOff, charging)}},
	})
}
