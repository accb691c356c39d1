package telemetry_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/telemetry"
)

type statusCases map[string]struct {
	expected api.SignalStatus
	sequence reports
}

func assertStatuses(t *testing.T, signalKey string, settings telemetry.Settings, cases statusCases) {
	t.Helper()
	for name, test := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, getSignal(evaluateWithSettings(settings, test.sequence...), signalKey).Status)
		})
	}
}

func TestHealthyInstallPasses(t *testing.T) {
	assert.True(t, evaluateReports(buildHealthyInstall()...).Passed)
}

func TestEverySignalIsPendingBeforeTheFirstReport(t *testing.T) {
	for _, signal := range evaluateAtSecond(0).Signals {
		assert.Equal(t, pending, signal.Status, signal.Key)
	}
}

func TestConnectionPassesFor120Seconds(t *testing.T) {
	for second, expected := range map[int]api.SignalStatus{120: pass, 121: fail} {
		assert.Equal(t, expected, getSignal(evaluateAtSecond(second, newReport(0)), "connection").Status, "second %d", second)
	}
}

func TestConnectionValueFollowsTheSilence(t *testing.T) {
	for second, expected := range map[int]string{120: "Connected", 121: "Stale", 900: "Stale", 901: "Offline"} {
		assert.Equal(t, &expected, getSignal(evaluateAtSecond(second, newReport(0)), "connection").Value, "second %d", second)
	}
}

func TestGPSNeedsAFixWithFourSatellites(t *testing.T) {
	assertStatuses(t, "gps", telemetry.Settings{}, statusCases{
		"4 satellites":          {pass, reports{newReport(0, withFix(true), withSatellites(4))}},
		"in separate reports":   {pass, reports{newReport(0, withFix(true)), newReport(5, withSatellites(4))}},
		"3 satellites":          {pending, reports{newReport(0, withFix(true), withSatellites(3))}},
		"no fix":                {pending, reports{newReport(0, withFix(false), withSatellites(9))}},
		"fix lost":              {pending, reports{newReport(0, withGoodReception), newReport(5, withFix(false))}},
		"satellites never sent": {pending, reports{newReport(0, withFix(true))}},
		"fix never sent":        {pending, reports{newReport(0, withSatellites(9))}},
	})
}

func TestGPSFailsAfterSearchingForOverThreeMinutes(t *testing.T) {
	assertStatuses(t, "gps", telemetry.Settings{}, statusCases{
		"180 s": {pending, reports{newReport(0, withSatellites(2)), newReport(180, withSatellites(3))}},
		"181 s": {fail, reports{newReport(0, withSatellites(2)), newReport(181, withSatellites(3))}},
		"interrupted by a fix": {pending, reports{
			newReport(0, withFix(false)), newReport(100, withGoodReception), newReport(200, withFix(false)),
		}},
		"fix and satellites in separate reports": {fail, reports{
			newReport(0, withSatellites(3)), newReport(100, withFix(true)), newReport(200, withSatellites(3)),
		}},
		"dated with the last fix": {fail, reports{
			newReport(0, withFix(false), withGPSAge(time.Hour)), newReport(200, withFix(false), withGPSAge(time.Hour)),
		}},
	})
}

func TestMainPowerNeeds9To32Volts(t *testing.T) {
	for volts, expected := range map[float64]api.SignalStatus{8.99: fail, 9: pass, 32: pass, 32.01: fail} {
		live := evaluateReports(newReport(0, keyOff, withVolts(12.4)), newReport(5, keyOn, withVolts(volts)))

		assert.Equal(t, expected, getSignal(live, "main_power").Status, "%v V", volts)
	}
}

func TestMainPowerNeedsItsLatestKeyOffReadingInRange(t *testing.T) {
	assertStatuses(t, "main_power", telemetry.Settings{}, statusCases{
		"none yet": {pending, reports{newReport(0, keyOn, withVolts(12.4))}},
		"9 V":      {pass, reports{newReport(0, keyOff, withVolts(9)), newReport(5, keyOn, withVolts(12.4))}},
		"8.99 V":   {fail, reports{newReport(0, keyOff, withVolts(8.99)), newReport(5, keyOn, withVolts(12.4))}},
		"32.01 V":  {fail, reports{newReport(0, keyOff, withVolts(32.01)), newReport(5, keyOn, withVolts(28))}},
		"rewired":  {pass, reports{newReport(0, keyOff, withVolts(0)), newReport(5, keyOff, withVolts(12.4))}},
	})
}

func TestVoltageWithoutIgnitionIsKeyOffOnlyBetweenTwoOffValues(t *testing.T) {
	voltage := newReport(5, withVolts(12.4))
	assertStatuses(t, "main_power", telemetry.Settings{}, statusCases{
		"off and off":    {pass, reports{newReport(0, keyOff), voltage, newReport(10, keyOff)}},
		"off and on":     {pending, reports{newReport(0, keyOff), voltage, newReport(10, keyOn)}},
		"on and off":     {pending, reports{newReport(0, keyOn), voltage, newReport(10, keyOff)}},
		"nothing after":  {pending, reports{newReport(0, keyOff), voltage}},
		"nothing before": {pending, reports{voltage, newReport(10, keyOff)}},
	})
}

func TestVoltageIsNotRoundedOntoALimitThatItMisses(t *testing.T) {
	for volts, expected := range map[float64]string{8.97: "8.97", 9.02: "9.0", 12.614: "12.6", 32.04: "32.04"} {
		assert.Equal(t, &expected, getSignal(evaluateReports(newReport(0, withVolts(volts))), "main_power").Value)
	}
}

func TestGSMNeedsASignalOfTen(t *testing.T) {
	for signal, expected := range map[int]api.SignalStatus{0: fail, 9: fail, 10: pass, telemetry.GSMUnknown: pending} {
		assert.Equal(t, expected, getSignal(evaluateReports(newReport(0, withGSM(signal))), "gsm").Status, "gsmSignal %d", signal)
	}
}

func TestIgnitionNeedsBothStates(t *testing.T) {
	assertStatuses(t, "ignition", telemetry.Settings{}, statusCases{
		"only on":      {pending, reports{newReport(0, keyOn), newReport(5, keyOn)}},
		"only off":     {pending, reports{newReport(0, keyOff), newReport(5, keyOff)}},
		"on, then off": {pass, reports{newReport(0, keyOn), newReport(5, keyOff)}},
		"off, then on": {pass, reports{newReport(0, keyOff), newReport(5, keyOn)}},
	})
}

func TestRequiredInputBlocksTheCheckUntilItReports(t *testing.T) {
	settings := telemetry.Settings{RequiredSignals: []string{"in1"}}
	for name, expected := range map[string]bool{"in1": true, "IN1": true, "in2": false} {
		sequence := append(buildHealthyInstall(), newReport(20, withInput(name, false)))

		assert.Equal(t, expected, evaluateWithSettings(settings, sequence...).Passed, "input %s", name)
	}
}

func TestInputsHaveReadableLabels(t *testing.T) {
	for name, expected := range map[string]string{
		"sos": "SOS button", "SOS": "SOS button", "in1": "Input 1", "adc2": "Analog input 2", "Door": "Door",
	} {
		assert.Equal(t, expected, getSignal(evaluateReports(newReport(0, withInput(name, true))), "input:"+name).Label)
	}
}

func TestBackupBatteryPassesFrom3Point5Volts(t *testing.T) {
	for volts, expected := range map[float64]api.SignalStatus{3.49: fail, 3.5: pass} {
		assert.Equal(t, expected, getSignal(evaluateReports(newReport(0, withBattery(volts))), "battery").Status, "%v V", volts)
	}
}

func TestBackupBatteryNeverBlocksTheCheck(t *testing.T) {
	assert.True(t, evaluateReports(append(buildHealthyInstall(), newReport(20, withBattery(2)))...).Passed)
}

func TestCheckResultListsOnlyTheCriteria(t *testing.T) {
	live := evaluateWithSettings(telemetry.Settings{RequiredSignals: []string{"sos"}}, newReport(0, withInput("in1", true)))

	var keys []string
	for _, criterion := range telemetry.GetCheckResult(live).Criteria {
		keys = append(keys, criterion.Key)
	}

	assert.Equal(t, []string{"connection", "gps", "main_power", "gsm", "ignition", "input:sos"}, keys)
}
