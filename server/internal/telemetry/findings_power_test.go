package telemetry_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/telemetry"
)

func newKeyOnReport(second int, volts float64) *telemetry.Report {
	return newReport(second, keyOn, withVolts(volts))
}

func newKeyOffReport(second int, volts float64) *telemetry.Report {
	return newReport(second, keyOff, withVolts(volts))
}

func TestSwitchedSupplyNeedsTheVoltageToFollowTheIgnition(t *testing.T) {
	assertFinding(t, api.FindingCodeSwitchedSupply, findingCases{
		"falls at key-off":    {true, reports{newKeyOnReport(0, 12.4), newKeyOffReport(10, 2.99)}},
		"returns at key-on":   {true, reports{newKeyOffReport(0, 0), newKeyOnReport(10, 12.4)}},
		"reading lags by 5 s": {true, reports{newKeyOnReport(0, 12.4), newKeyOffReport(10, 12.4), newKeyOffReport(15, 0)}},
		"delayed-off circuit": {true, reports{
			newKeyOffReport(0, 12.4), newKeyOffReport(30, 12.4), newKeyOffReport(60, 0), newKeyOnReport(90, 12.4),
		}},
		"falls only to 3 V": {false, reports{newKeyOnReport(0, 12.4), newKeyOffReport(10, 3)}},
		"fuse blows with the key off": {false, reports{
			newKeyOnReport(0, 12.4), newKeyOffReport(10, 12.4), newKeyOffReport(40, 12.4), newKeyOffReport(70, 0),
		}},
		"fuse replaced with the key on": {false, reports{newKeyOffReport(0, 0), newKeyOnReport(10, 0), newKeyOnReport(60, 12.4)}},
	})
}

func TestSwitchedSupplyEvidenceGivesBothVoltages(t *testing.T) {
	live := evaluateReports(newKeyOnReport(0, 12.41), newKeyOffReport(10, 0.04))

	assert.Equal(t, "Power was 12.4 V with the ignition on, and fell to 0.0 V with it off.", live.Findings[0].Evidence)
}

func TestPowerLeadOpenNeedsNearZeroInBothIgnitionStates(t *testing.T) {
	assertFinding(t, api.FindingCodePowerLeadOpen, findingCases{
		"both states": {true, reports{newKeyOnReport(0, 2.99), newKeyOffReport(10, 0)}},
		"3 V":         {false, reports{newKeyOnReport(0, 3), newKeyOffReport(10, 0)}},
		"only off":    {false, buildVoltageReports(keyOff, 0, 0)},
		"only on":     {false, buildVoltageReports(keyOn, 0, 0)},
		"restored":    {false, reports{newKeyOnReport(0, 0), newKeyOffReport(10, 0), newReport(20, withVolts(12.4))}},
	})
}

func TestSupplyOutOfRangeNeedsASteadyLowOrAHighVoltage(t *testing.T) {
	assertFinding(t, api.FindingCodeSupplyOutOfRange, findingCases{
		"8.99 V for 10 s": {true, reports{newKeyOffReport(0, 8.99), newKeyOffReport(10, 8.99)}},
		"32.01 V":         {true, buildVoltageReports(keyOff, 32.01)},
		"8.99 V for 9 s":  {false, reports{newKeyOffReport(0, 8.99), newKeyOffReport(9, 8.99)}},
		"9 V":             {false, buildVoltageReports(keyOff, 9, 9)},
		"32 V":            {false, buildVoltageReports(keyOff, 32, 32)},
	})
}

func TestLoosePowerNeedsThreeDropsWithoutAKeyTurn(t *testing.T) {
	assertFinding(t, api.FindingCodeLoosePower, findingCases{
		"3 drops":               {true, buildVoltageReports(keyOff, 12.6, 8.9, 12.6, 0, 12.6, 5)},
		"3 drops while driving": {true, buildVoltageReports(keyOn, 14, 5, 14.1, 5, 14.2, 5)},
		"3 engine starts":       {false, buildVoltageReports(keyOn, 12.6, 8, 14.1, 12.6, 8, 14.1, 12.6, 8)},
		"2 drops":               {false, buildVoltageReports(keyOff, 12.6, 0, 12.6, 0, 12.6)},
		"1 long drop":           {false, buildVoltageReports(keyOff, 12.6, 0, 0, 0, 12.6)},
		"3 dips to 9 V":         {false, buildVoltageReports(keyOff, 12.6, 9, 12.6, 9, 12.6, 9)},
		"no ignition signal":    {false, buildVoltageReports(withGoodReception, 12.6, 8, 12.6, 8, 12.6, 8)},
		"3 drops at key-off": {false, reports{
			newKeyOnReport(0, 12.6), newKeyOffReport(30, 0), newKeyOnReport(60, 12.6),
			newKeyOffReport(90, 0), newKeyOnReport(120, 12.6), newKeyOffReport(150, 0),
		}},
	})
}

func TestLoosePowerClearsAfterFiveSteadyMinutes(t *testing.T) {
	holdSteadyUntil := func(second int) reports {
		return append(buildVoltageReports(keyOff, 12.6, 0, 12.6, 0, 12.6, 0), newKeyOffReport(200, 12.6), newKeyOffReport(second, 12.6))
	}
	assertFinding(t, api.FindingCodeLoosePower, findingCases{
		"299 s": {true, holdSteadyUntil(499)},
		"300 s": {false, holdSteadyUntil(500)},
	})
}
