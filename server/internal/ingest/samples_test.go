package ingest_test

import (
	"bytes"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/telemetry"
)

func evaluateSamples(t *testing.T, names ...string) api.LiveSnapshot {
	t.Helper()
	timeline := telemetry.NewTimeline(telemetry.Snapshot{})
	for _, name := range names {
		body, err := os.ReadFile("testdata/traccar/" + name + ".json")
		require.NoError(t, err)
		timeline.Add(parseTraccarBody(t, body, now))
	}
	return timeline.Evaluate("", telemetry.Settings{}, now)
}

// evaluateTrace judges an install 10 s after its last report.
func evaluateTrace(t *testing.T, name string, settings telemetry.Settings) api.LiveSnapshot {
	t.Helper()
	trace, err := os.ReadFile("testdata/traces/" + name + ".jsonl")
	require.NoError(t, err)
	timeline := telemetry.NewTimeline(telemetry.Snapshot{})
	for body := range bytes.Lines(trace) {
		timeline.Add(parseTraccarBody(t, body, now.Add(time.Hour)))
	}
	return timeline.Evaluate("", settings, timeline.GetSnapshot().ReceivedAt.Add(10*time.Second))
}

func getSignal(live api.LiveSnapshot, key string) api.Signal {
	return lo.Must(lo.Find(live.Signals, func(signal api.Signal) bool { return signal.Key == key }))
}

func toValueOrNil[Value any](pointer *Value) any {
	if pointer == nil {
		return nil
	}
	return *pointer
}

func TestSamplesGiveTheirExpectedSignals(t *testing.T) {
	// The columns are fix, sats, ignition, mainVoltage, batteryVoltage and gsmSignal.
	for names, expected := range map[string][]any{
		"teltonika-complete":                           {true, 11, true, 12.614, 4.032, 25},
		"teltonika-complete teltonika-buffered-record": {true, 11, true, 12.614, 4.032, 25},
		"gt06-location-only":                           {true, 9, nil, nil, nil, nil},
		"gt06-location-only gt06-heartbeat-after-fix":  {true, 9, true, nil, nil, 23},
		"gl200-heartbeat-without-fix":                  {false, nil, false, 12.37, 4.08, nil},
		"h02-no-fix-zero-coordinates":                  {false, nil, false, nil, nil, nil},
		"meitrack-negated-csq":                         {true, 8, nil, 12.88, 4.05, 8},
		"suntech-string-voltage":                       {true, 10, true, nil, nil, 8},
		"its-ais140-complete":                          {true, 12, true, 24.6, 4.1, 22},
		"tk103-week-rollover-date":                     {false, nil, true, nil, nil, nil},
	} {
		t.Run(names, func(t *testing.T) {
			live := evaluateSamples(t, strings.Fields(names)...)

			assert.Equal(t, expected, []any{
				toValueOrNil(live.Gps.Fix), toValueOrNil(live.Gps.Sats), toValueOrNil(live.Ignition),
				toValueOrNil(live.MainVoltage), toValueOrNil(live.BatteryVoltage), toValueOrNil(live.GsmSignal),
			})
		})
	}
}

func TestSamplesGiveTheirExpectedInputs(t *testing.T) {
	for name, expected := range map[string]object{
		"teltonika-complete":       {"in1": true, "in2": false, "adc1": 2.15},
		"its-ais140-complete":      {"sos": false, "charge": true, "input": 8.0, "adc1": 3.2, "adc2": 0.0},
		"tk103-week-rollover-date": {"sos": false, "charge": true, "in2": true},
	} {
		inputs := lo.SliceToMap(evaluateSamples(t, name).Inputs, func(input api.Input) (string, any) { return input.Name, input.Value })

		assert.Equal(t, expected, inputs, name)
	}
}

func TestBufferedRecordChangesOnlyTheReceivedTime(t *testing.T) {
	expected := evaluateSamples(t, "teltonika-complete")
	expected.ReceivedAt = new(toTime(6).Add(480 * time.Millisecond))
	expected.Signals[0].UpdatedAt = expected.ReceivedAt

	assert.Equal(t, expected, evaluateSamples(t, "teltonika-complete", "teltonika-buffered-record"))
}

func TestHeartbeatKeepsTheGPSUpdateTime(t *testing.T) {
	live := evaluateSamples(t, "gt06-location-only", "gt06-heartbeat-after-fix")

	assert.Equal(t, new(toTime(0)), getSignal(live, "gps").UpdatedAt)
}

func TestReportFromAnUnsetClockIsDatedByItsArrival(t *testing.T) {
	live := evaluateSamples(t, "tk103-week-rollover-date")

	assert.Equal(t, live.ReceivedAt, getSignal(live, "ignition").UpdatedAt)
}

func TestTracesGiveTheirExpectedVerdicts(t *testing.T) {
	noMainPower := telemetry.Settings{UnsupportedSignals: []api.UnsupportedSignal{api.UnsupportedSignalMainVoltage}}
	for _, test := range []struct {
		trace            string
		settings         telemetry.Settings
		expectedBlockers []string
	}{
		{trace: "teltonika-healthy"},
		{trace: "teltonika-switched-supply", expectedBlockers: []string{"main_power fail"}},
		{trace: "teltonika-ignition-element-disabled", expectedBlockers: []string{"main_power pending", "ignition pending"}},
		{trace: "gt06-basic", expectedBlockers: []string{"main_power pending"}},
		{trace: "gt06-basic", settings: noMainPower},
		{trace: "gt06-separate-voltage"},
		{trace: "its-healthy-with-sos"},
		{trace: "its-healthy-with-sos", settings: telemetry.Settings{RequiredSignals: []string{"sos"}}},
	} {
		t.Run(test.trace, func(t *testing.T) {
			result := telemetry.GetCheckResult(evaluateTrace(t, test.trace, test.settings))

			blockers := lo.FilterMap(result.Criteria, func(criterion api.Signal, _ int) (string, bool) {
				return criterion.Key + " " + string(criterion.Status), criterion.Status != api.SignalStatusPass
			})
			assert.ElementsMatch(t, test.expectedBlockers, blockers)
			assert.Equal(t, len(test.expectedBlockers) == 0, result.Passed)
		})
	}
}

func TestOnlyTheMiswiredTraceRaisesAFinding(t *testing.T) {
	for trace, expected := range map[string][]api.FindingCode{
		"teltonika-switched-supply":           {api.FindingCodeSwitchedSupply},
		"teltonika-healthy":                   nil,
		"teltonika-ignition-element-disabled": nil,
		"gt06-basic":                          nil,
		"gt06-separate-voltage":               nil,
		"its-healthy-with-sos":                nil,
	} {
		findings := evaluateTrace(t, trace, telemetry.Settings{}).Findings

		assert.ElementsMatch(t, expected, lo.Map(findings, func(finding api.Finding, _ int) api.FindingCode { return finding.Code }), trace)
	}
}
