package ingest_test

import (
	"encoding/json"
	"maps"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"trackwright/internal/ingest"
	"trackwright/internal/telemetry"
)

var now = toTime(45)

func toTime(second int) time.Time {
	return time.Date(2027, time.January, 9, 10, 0, second, 0, time.UTC)
}

type object = map[string]any

// buildTraccarBody returns a valid fix, recorded at second 10, with some of its fields replaced.
func buildTraccarBody(fields object) []byte {
	position := object{
		"protocol": "osmand", "serverTime": toTime(11), "deviceTime": toTime(10), "fixTime": toTime(10),
		"valid": true, "latitude": 12.94, "longitude": 77.58,
	}
	maps.Copy(position, fields)
	return lo.Must(json.Marshal(object{"position": position, "device": object{"uniqueId": "009990000000011"}}))
}

func parseTraccarBody(t *testing.T, body []byte, now time.Time) *telemetry.Report {
	t.Helper()
	reports, err := ingest.ParseTraccar(body, now)
	require.NoError(t, err)
	require.Len(t, reports, 1)
	return &reports[0].Report
}

func convertPosition(t *testing.T, fields object) *telemetry.Report {
	t.Helper()
	return parseTraccarBody(t, buildTraccarBody(fields), now)
}

func convertAttributes(t *testing.T, protocol, attributes string) *telemetry.Report {
	t.Helper()
	return convertPosition(t, object{"protocol": protocol, "attributes": json.RawMessage(attributes)})
}
