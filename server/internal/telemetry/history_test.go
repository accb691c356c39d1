package telemetry_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/telemetry"
)

// getSeries returns one signal's history at second 900.
func getSeries(key string, sequence ...*telemetry.Report) api.SignalSeries {
	history := newTimeline(sequence...).GetHistory(toTime(900))
	return lo.Must(lo.Find(history.Series, func(series api.SignalSeries) bool { return series.Key == key }))
}

func TestHistoryHasEachSignalsValues(t *testing.T) {
	report := newReport(5, keyOn, withGoodReception, withVolts(12.6), withBattery(4.1), withInput("in1", false))

	for key, expected := range map[string]float64{
		"connection": 1, "ignition": 1, "gps": 9, "gsm": 20, "main_power": 12.6, "battery": 4.1, "input:in1": 0,
	} {
		assert.Equal(t, []api.SignalPoint{{At: toTime(5), Value: expected}}, getSeries(key, report).Points, key)
	}
}

func TestHistoryCoversTheLast15MinutesOldestFirst(t *testing.T) {
	series := getSeries("gsm", newReport(900, withGSM(22)), newReport(0, withGSM(21)), newReport(-1, withGSM(20)))

	assert.Equal(t, []api.SignalPoint{{At: toTime(0), Value: 21}, {At: toTime(900), Value: 22}}, series.Points)
}

func TestHistoryHasEachSignalsLimits(t *testing.T) {
	for key, expected := range map[string][2]*float64{
		"main_power": {new(9.0), new(32.0)}, "gps": {new(4.0), nil}, "gsm": {new(10.0), nil}, "battery": {new(3.5), nil},
	} {
		series := getSeries(key)
		assert.Equal(t, expected, [2]*float64{series.LowerLimit, series.UpperLimit}, key)
	}
}

func TestHistoryOmitsAnUnknownGSMSignal(t *testing.T) {
	assert.Equal(t, []api.SignalPoint{}, getSeries("gsm", newReport(0, withGSM(telemetry.GSMUnknown))).Points)
}

func TestConnectionHistoryUsesArrivalTimes(t *testing.T) {
	series := getSeries("connection", newReport(10), newReport(-7200, withArrival(20)))

	assert.Equal(t, []api.SignalPoint{{At: toTime(10), Value: 1}, {At: toTime(20), Value: 1}}, series.Points)
}
