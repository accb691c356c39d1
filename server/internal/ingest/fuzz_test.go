package ingest_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"regexp"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"trackwright/internal/ingest"
	"trackwright/internal/telemetry"
)

var (
	identifierPattern = regexp.MustCompile(`^[A-Z0-9]{1,32}$`)

	extremeTimes = []string{
		"0000-01-01T00:00:00Z", "0001-01-01T00:00:01Z", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59.999999999-23:59",
	}
	extremeNumbers = []string{`1e999`, `-1e15`, `5e-324`, `-0`, `"NaN"`, `"-Inf"`, `"0x1p-2"`, `9223372036854775808`}
)

// Run the fuzzer with -fuzzminimizetime 20x: by default it spends a minute minimizing each new input.
func FuzzParseTraccar(f *testing.F) {
	for _, path := range lo.Must(filepath.Glob("testdata/traccar/*.json")) {
		f.Add(lo.Must(os.ReadFile(path)))
	}
	for _, extreme := range extremeTimes {
		for _, field := range []string{"serverTime", "deviceTime", "fixTime"} {
			f.Add(buildTraccarBody(object{field: extreme}))
		}
	}
	for _, extreme := range extremeNumbers {
		number := json.RawMessage(extreme)
		f.Add(buildTraccarBody(object{
			"latitude": number, "attributes": object{"power": number, "sat": number, "gsmSignal": number, "adc1": number},
		}))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		reports, _ := ingest.ParseTraccar(body, now)
		requireStorable(t, reports)
	})
}

func FuzzParseSnapshots(f *testing.F) {
	addSeed := func(fields string) { f.Add([]byte(`[{"deviceSerial": "A1", "ignition": true, ` + fields + `}]`)) }
	for _, extreme := range extremeTimes {
		addSeed(`"receivedAt": "` + extreme + `"`)
		addSeed(`"recordedAt": "` + extreme + `"`)
	}
	for _, extreme := range extremeNumbers {
		addSeed(`"mainVoltage": ` + extreme + `, "inputs": [{"name": "adc1", "value": ` + extreme + `}]`)
		addSeed(`"gsmSignal": ` + extreme + `, "gps": {"fix": true, "lon": 1, "lat": ` + extreme + `, "sats": ` + extreme + `}`)
	}
	for _, text := range []string{`\u0000`, `\ud800`, `\\u0000`, `\u2028<&>\"`, "\xff\xfe", "दरवाज़ा"} {
		addSeed(`"inputs": [{"name": "in` + text + `", "value": true}]`)
		addSeed(`"deviceSerial": "A1` + text + `"`)
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		batch, _ := ingest.ParseSnapshots(body, now)
		requireStorable(t, batch.Reports)
	})
}

// requireStorable follows each report into the report table, the archived snapshot and a stored check.
func requireStorable(t *testing.T, reports []ingest.DeviceReport) {
	t.Helper()
	for _, parsed := range reports {
		report := &parsed.Report
		require.Regexp(t, identifierPattern, parsed.Identifier)
		require.WithinRange(t, report.ReceivedAt, time.Time{}, now)
		for _, input := range report.Inputs {
			require.True(t, utf8.ValidString(input.Name), "input name %q", input.Name)
			require.NotContains(t, input.Name, "\x00")
		}

		encoded, err := report.Encode()
		require.NoError(t, err)
		decoded, err := telemetry.DecodeReport(encoded)
		require.NoError(t, err)
		require.Equal(t, report, decoded)

		timeline := telemetry.NewTimeline(telemetry.Snapshot{})
		timeline.Add(decoded)
		requireSnapshotRoundTrip(t, timeline.GetSnapshot())
		_, err = json.Marshal(timeline.Evaluate(parsed.Identifier, telemetry.Settings{}, now))
		require.NoError(t, err)
	}
}

func requireSnapshotRoundTrip(t *testing.T, snapshot telemetry.Snapshot) {
	t.Helper()
	encoded, err := snapshot.Encode()
	require.NoError(t, err)
	decoded, err := telemetry.DecodeSnapshot(encoded)
	require.NoError(t, err)
	require.Equal(t, snapshot, decoded)
}
