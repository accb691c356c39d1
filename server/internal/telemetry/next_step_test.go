package telemetry_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/telemetry"
)

func TestNextStepNamesWhatTheCheckStillNeeds(t *testing.T) {
	for expected, sequence := range map[string]reports{
		"Every signal is good":                buildHealthyInstall(),
		"Turn the ignition on, then off":      {newReport(0, keyOff, withFix(false))},
		"Now turn the ignition off":           {newReport(0, keyOn, withFix(false))},
		"Still searching for satellites":      append(buildHealthyInstall(), newReport(20, withFix(false))),
		"Check the power lead and its fuse":   {newKeyOffReport(0, 0)},
		"Move the vehicle into the open":      {newReport(0, withFix(false)), newReport(200, withFix(false))},
		"Leave the ignition off for a moment": {newReport(0, keyOff, withGoodReception), newKeyOnReport(10, 12.6)},
		"Waiting for a reading: Main power":   {newReport(0, keyOff, withGoodReception), newReport(10, keyOn)},
		"Main power: the tracker isn't sending this": {
			newReport(0, keyOff, withGoodReception), newReport(180, keyOff, withGoodReception),
		},
	} {
		t.Run(expected, func(t *testing.T) { assert.Equal(t, expected, evaluateReports(sequence...).NextStep.Title) })
	}
}

func TestNextStepIsTheFirstStepOfTheFirstFinding(t *testing.T) {
	live := evaluateReports(newKeyOnReport(0, 12.4), newKeyOffReport(10, 0), newReport(20, withGSM(5)))

	assert.Equal(t, api.NextStep{
		Status: fail, SignalKey: new("main_power"), Title: "Likely wired to a switched supply",
		Detail: "With the key out, find a wire or fuse that still shows battery voltage.",
	}, live.NextStep)
}

func TestNextStepIsPendingForATrackerThatNeverReported(t *testing.T) {
	assert.Equal(t, pending, evaluateAtSecond(0).NextStep.Status)
}

func TestNextStepReportsSilenceThatHasNoFinding(t *testing.T) {
	assert.Equal(t, "The tracker has stopped reporting", evaluateAtSecond(121, newKeyOnReport(0, 14.1)).NextStep.Title)
}

func TestNextStepOffersMarkingOnlyForASignalThatCanBeUnsupported(t *testing.T) {
	for name, test := range map[string]struct {
		last     *telemetry.Report
		expected string
	}{
		"satellites": {newReport(180, keyOff, withVolts(12.6), withGSM(20), withFix(true)), "have the operator mark it"},
		"main power": {newReport(180, keyOff, withGoodReception), "have the operator mark it"},
		"GPS":        {newReport(180, keyOff, withVolts(12.6), withGSM(20)), "set it up in the tracking cloud"},
		"ignition":   {newReport(180, withVolts(12.6), withGoodReception), "set it up in the tracking cloud"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, evaluateReports(newReport(0), test.last).NextStep.Detail, test.expected)
		})
	}
}
