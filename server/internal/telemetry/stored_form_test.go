package telemetry_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/telemetry"
)

// Deployed databases hold these forms. Add a fixture for a new form, and leave these as they are.
const (
	storedReport = `{
		"rcv": "2027-01-09T10:00:05Z", "rec": "2027-01-09T10:00:03Z", "age": 2000000000,
		"fix": true, "sat": 9, "pos": {"lat": 12.94, "lon": 77.58},
		"ign": false, "pwr": 0, "bat": 4.03, "gsm": -1,
		"in": [{"n": "in1", "v": 1, "b": true}, {"n": "sos", "b": true}, {"n": "adc1", "v": 2.15}]
	}`
	storedSnapshot = `{
		"receivedAt": "2027-01-09T10:00:05Z",
		"fix": {"value": true, "at": "2027-01-09T10:00:01Z"},
		"satellites": {"value": 9, "at": "2027-01-09T10:00:01Z"},
		"position": {"value": {"lat": 12.94, "lon": 77.58}, "at": "2027-01-09T10:00:01Z"},
		"ignition": {"value": false, "at": "2027-01-09T10:00:03Z"},
		"mainVoltage": {"value": 0, "at": "2027-01-09T10:00:03Z"},
		"batteryVoltage": {"value": 4.03, "at": "2027-01-09T10:00:03Z"},
		"gsmSignal": {"value": -1, "at": "2027-01-09T10:00:03Z"},
		"inputs": {
			"in1": {"value": {"n": "in1", "v": 1, "b": true}, "at": "2027-01-09T10:00:03Z"},
			"sos": {"value": {"n": "sos", "b": true}, "at": "2027-01-09T10:00:03Z"},
			"adc1": {"value": {"n": "adc1", "v": 2.15}, "at": "2027-01-09T10:00:03Z"}
		}
	}`
)

func buildFullReport() *telemetry.Report {
	report := newReport(3, withArrival(5), withGPSAge(2*time.Second),
		withFix(true), withSatellites(9), withPosition(12.94, 77.58),
		keyOff, withVolts(0), withBattery(4.03), withGSM(telemetry.GSMUnknown),
		withInput("in1", true), withInput("sos", false))
	report.Inputs = append(report.Inputs, telemetry.Input{Name: "adc1", Value: 2.15})
	return report
}

func TestReportIsWrittenInItsStoredForm(t *testing.T) {
	encoded, err := buildFullReport().Encode()

	require.NoError(t, err)
	assert.JSONEq(t, storedReport, string(encoded))
}

func TestReportIsReadFromItsStoredForm(t *testing.T) {
	for stored, expected := range map[string]*telemetry.Report{
		storedReport: buildFullReport(),
		`{"rcv": "2027-01-09T10:00:00Z", "rec": "2027-01-09T10:00:00Z"}`: newReport(0),
	} {
		report, err := telemetry.DecodeReport([]byte(stored))

		require.NoError(t, err)
		assert.Equal(t, expected, report)
	}
}

func TestSnapshotIsWrittenInItsStoredForm(t *testing.T) {
	snapshot := newTimeline(buildFullReport()).GetSnapshot()

	encoded, err := snapshot.Encode()

	require.NoError(t, err)
	assert.JSONEq(t, storedSnapshot, string(encoded))
}

func TestSnapshotIsReadFromItsStoredForm(t *testing.T) {
	snapshot, err := telemetry.DecodeSnapshot([]byte(storedSnapshot))

	require.NoError(t, err)
	assert.Equal(t, newTimeline(buildFullReport()).GetSnapshot(), snapshot)
}
