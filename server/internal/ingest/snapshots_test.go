package ingest_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/ingest"
	"trackwright/internal/telemetry"
)

func parseSnapshot(t *testing.T, fields string) ingest.DeviceReport {
	t.Helper()
	batch, err := ingest.ParseSnapshots([]byte(`[{"deviceSerial": "ab-1234 5678", `+fields+`}]`), now)
	require.NoError(t, err)
	require.Len(t, batch.Reports, 1)
	return batch.Reports[0]
}

func TestEverySnapshotFieldIsRead(t *testing.T) {
	parsed := parseSnapshot(t, `"receivedAt": "2027-01-09T15:30:11+05:30", "recordedAt": "2027-01-09T10:00:10Z",
		"gps": {"lat": 12.94, "lon": 77.58, "fix": true, "sats": 6},
		"ignition": false, "mainVoltage": 12.4, "batteryVoltage": 4.1, "gsmSignal": 18,
		"inputs": [{"name": "door", "value": true}, {"name": "fuel", "value": 1}]`)

	assert.Equal(t, ingest.DeviceReport{Identifier: "AB12345678", Report: telemetry.Report{
		ReceivedAt: toTime(11), RecordedAt: toTime(10),
		Fix: new(true), Satellites: new(6), Position: &telemetry.Position{Lat: 12.94, Lon: 77.58},
		Ignition: new(false), MainVoltage: new(12.4), BatteryVoltage: new(4.1), GSMSignal: new(18),
		Inputs: []telemetry.Input{telemetry.NewBinaryInput("door", true), {Name: "fuel", Value: 1}},
	}}, parsed)
}

func TestNullFieldIsAbsent(t *testing.T) {
	parsed := parseSnapshot(t, `"receivedAt": null, "gps": null, "ignition": null, "gsmSignal": null, "inputs": null`)

	assert.Equal(t, ingest.DeviceReport{Identifier: "AB12345678", Report: telemetry.Report{ReceivedAt: now, RecordedAt: now}}, parsed)
}

func TestBadValueIsSkippedAlone(t *testing.T) {
	for _, field := range []string{
		`"mainVoltage": 12400`, `"mainVoltage": "NaN"`, `"mainVoltage": {}`, `"gsmSignal": 1e999`,
		`"ignition": "maybe"`, `"gps": {"sats": 255}`, `"gps": {"lat": 91, "lon": 77}`,
		`"inputs": [{"name": "in\u0000", "value": 1}]`, `"inputs": [{"value": 1}]`, `"inputs": [{"name": "in1", "value": []}]`,
	} {
		t.Run(field, func(t *testing.T) {
			parsed := parseSnapshot(t, `"batteryVoltage": 4.1, `+field)

			assert.Equal(t, telemetry.Report{ReceivedAt: now, RecordedAt: now, BatteryVoltage: new(4.1)}, parsed.Report)
			assert.Equal(t, 1, parsed.SkippedValueCount)
		})
	}
}

func TestReportKeepsAtMost64Inputs(t *testing.T) {
	const input = `{"name": "in1", "value": 1}`

	assert.Len(t, parseSnapshot(t, `"inputs": [`+strings.Repeat(input+",", 64)+input+`]`).Report.Inputs, 64)
}

func TestRecordedTimeInYearZeroIsAnUnsetClock(t *testing.T) {
	assert.Equal(t, now, parseSnapshot(t, `"recordedAt": "0000-01-01T00:00:00Z"`).Report.RecordedAt)
}

func TestMalformedSnapshotIsSkippedAlone(t *testing.T) {
	for _, malformed := range []string{
		`{}`, `null`, `"A1"`, `{"deviceSerial": "A1\u0000"}`, `{"deviceSerial": "` + strings.Repeat("1", 33) + `"}`,
		`{"deviceSerial": "A1", "recordedAt": 1799488800}`, `{"deviceSerial": "A1", "receivedAt": "0000-01-01T00:00:00Z"}`,
	} {
		t.Run(malformed, func(t *testing.T) {
			batch, err := ingest.ParseSnapshots([]byte(`[`+malformed+`, {"deviceSerial": "B2"}]`), now)

			require.NoError(t, err)
			assert.Equal(t, 1, batch.MalformedCount)
			assert.Len(t, batch.Reports, 1)
		})
	}
}

func TestBatchHasAtMost1000Snapshots(t *testing.T) {
	for count, isValid := range map[int]bool{1000: true, 1001: false} {
		_, err := ingest.ParseSnapshots([]byte(`[`+strings.Repeat(`{},`, count-1)+`{}]`), now)

		assert.Equal(t, isValid, err == nil, "%d snapshots gave %v", count, err)
	}
}

func TestBodyThatIsNotAJSONArrayIsInvalid(t *testing.T) {
	for name, body := range map[string]string{
		"empty": ``, "object": `{}`, "truncated": `[{"deviceSerial": "A1"}`, "deeply nested": strings.Repeat("[", 4<<20),
	} {
		_, err := ingest.ParseSnapshots([]byte(body), now)

		assert.True(t, apperror.HasCode(err, api.ErrorCodeInvalidRequest), "%s body gave %v", name, err)
	}
}
