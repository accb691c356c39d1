package telemetry_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/telemetry"
)

type findingCases map[string]struct {
	isExpected bool
	sequence   reports
}

func assertFinding(t *testing.T, code api.FindingCode, cases findingCases) {
	t.Helper()
	for name, test := range cases {
		t.Run(name, func(t *testing.T) {
			codes := getFindingCodes(evaluateReports(test.sequence...))
			assert.Equal(t, test.isExpected, slices.Contains(codes, code), "findings: %v", codes)
		})
	}
}

// buildVoltageReports returns one report per voltage, 20 s apart.
func buildVoltageReports(option reportOption, voltages ...float64) (sequence reports) {
	for index, volts := range voltages {
		sequence = append(sequence, newReport(index*20, option, withVolts(volts)))
	}
	return sequence
}

func TestSilentDeviceIsDiagnosedFromItsLastValuesHoweverOld(t *testing.T) {
	const oneWeek = 7 * 24 * 3600
	for name, test := range map[string]struct {
		last     *telemetry.Report
		expected []api.FindingCode
	}{
		"2.99 V":          {newReport(0, keyOff, withVolts(2.99)), []api.FindingCode{api.FindingCodeStoppedAfterPowerLoss}},
		"3 V":             {newReport(0, keyOff, withVolts(3)), nil},
		"GSM 9":           {newReport(0, keyOff, withGSM(9)), []api.FindingCode{api.FindingCodeStoppedInWeakCoverage}},
		"good, key off":   {newReport(0, keyOff, withVolts(12.6), withGSM(10)), []api.FindingCode{api.FindingCodeAsleep}},
		"good, key on":    {newReport(0, keyOn, withVolts(12.6), withGSM(10)), nil},
		"charge is false": {newReport(0, keyOff, withInput("charge", false)), nil},
		"no signals":      {newReport(0), nil},
	} {
		t.Run(name, func(t *testing.T) {
			assert.ElementsMatch(t, test.expected, getFindingCodes(evaluateAtSecond(oneWeek, test.last)))
		})
	}
}

func TestFindingsAreInPriorityOrder(t *testing.T) {
	live := evaluateAtSecond(200, newReport(0, keyOn, withVolts(12.4)), newReport(10, keyOff, withVolts(0), withGSM(5)))

	assert.Equal(t, []api.FindingCode{
		api.FindingCodeStoppedAfterPowerLoss, api.FindingCodeStoppedInWeakCoverage,
		api.FindingCodeSwitchedSupply, api.FindingCodeWeakMobileSignal,
	}, getFindingCodes(live))
}

func TestIgnitionOnConstantPowerNeedsThreeMinutesOnAtRestingVoltage(t *testing.T) {
	holdKeyOn := func(seconds int, volts float64) reports {
		return reports{newReport(0, keyOn, withVolts(volts)), newReport(seconds, keyOn, withVolts(volts))}
	}
	assertFinding(t, api.FindingCodeIgnitionOnConstantPower, findingCases{
		"12.99 V":  {true, holdKeyOn(180, 12.99)},
		"25.99 V":  {true, holdKeyOn(180, 25.99)},
		"13 V":     {false, holdKeyOn(180, 13)},
		"26 V":     {false, holdKeyOn(180, 26)},
		"179 s":    {false, holdKeyOn(179, 12.6)},
		"once off": {false, append(holdKeyOn(180, 12.6), newReport(-10, keyOff))},
	})
}

func TestIgnitionNotConnectedNeedsARiseToChargingVoltageWhileOff(t *testing.T) {
	assertFinding(t, api.FindingCodeIgnitionNotConnected, findingCases{
		"to 13.31 V":           {true, buildVoltageReports(keyOff, 12.6, 13.31)},
		"to 26.61 V":           {true, buildVoltageReports(keyOff, 25.2, 26.61)},
		"from a full battery":  {true, buildVoltageReports(keyOff, 13.1, 14.1)},
		"engine stopped again": {true, buildVoltageReports(keyOff, 12.6, 14.1, 12.8)},
		"to 13.3 V":            {false, buildVoltageReports(keyOff, 12.6, 13.3)},
		"to 26.6 V":            {false, buildVoltageReports(keyOff, 25.2, 26.6)},
		"bench supply":         {false, buildVoltageReports(keyOff, 0, 13.8, 13.8)},
		"noise around 13.3 V":  {false, buildVoltageReports(keyOff, 13.28, 13.32)},
		"24 V cranking dip":    {false, buildVoltageReports(keyOff, 25.2, 16.5)},
		"once on":              {false, append(buildVoltageReports(keyOff, 12.6, 14.1), newReport(60, keyOn))},
	})
}

func TestAntennaCoveredNeedsOverThreeMinutesOfSearchingWithGoodGSM(t *testing.T) {
	holdSearch := func(seconds int, options ...reportOption) reports {
		return reports{newReport(0, options...), newReport(seconds, options...)}
	}
	assertFinding(t, api.FindingCodeAntennaCovered, findingCases{
		"181 s":                    {true, holdSearch(181, withSatellites(3), withGSM(10))},
		"no fix and no count":      {true, holdSearch(181, withFix(false), withGSM(10))},
		"180 s":                    {false, holdSearch(180, withSatellites(3), withGSM(10))},
		"weak GSM":                 {false, holdSearch(181, withSatellites(3), withGSM(9))},
		"no fix with 4 satellites": {false, holdSearch(181, withFix(false), withSatellites(4), withGSM(10))},
	})
}

func TestWeakMobileSignalFollowsTheLatestValue(t *testing.T) {
	assertFinding(t, api.FindingCodeWeakMobileSignal, findingCases{
		"9":       {true, reports{newReport(0, withGSM(20)), newReport(5, withGSM(9))}},
		"10":      {false, reports{newReport(0, withGSM(9)), newReport(5, withGSM(10))}},
		"unknown": {false, reports{newReport(0, withGSM(9)), newReport(5, withGSM(telemetry.GSMUnknown))}},
	})
}

func TestOldRecordsNeedsTheNewestRecordOverFiveMinutesBehind(t *testing.T) {
	oldRecord := newReport(-301, keyOff, withArrival(0))
	assertFinding(t, api.FindingCodeOldRecords, findingCases{
		"301 s":                     {true, reports{oldRecord}},
		"followed by a keepalive":   {true, reports{oldRecord, newReport(5)}},
		"300 s":                     {false, reports{newReport(-300, keyOff, withArrival(0))}},
		"after a current record":    {false, reports{newReport(-5, keyOff), oldRecord}},
		"arrived before the window": {false, reports{oldRecord, newReport(901)}},
	})
}
