package ingest_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/ingest"
	"trackwright/internal/telemetry"
)

func TestNumberIsReadInEachOfItsForms(t *testing.T) {
	for _, value := range []string{`6`, `6.0`, `"6"`, `" 6.0 "`} {
		assert.Equal(t, new(6), convertAttributes(t, "osmand", `{"sat": `+value+`}`).Satellites, value)
	}
}

func TestBooleanIsReadInEachOfItsForms(t *testing.T) {
	for value, expected := range map[string]bool{`true`: true, `1`: true, `1.0`: true, `"true"`: true, `false`: false, `0`: false} {
		assert.Equal(t, &expected, convertAttributes(t, "osmand", `{"ignition": `+value+`}`).Ignition, value)
	}
}

func TestOtherAttributesAreIgnored(t *testing.T) {
	report := convertAttributes(t, "gt06", `{"batteryLevel": 83, "index": 5, "out1": true, "io2": "12.7", "result": "a\u0000"}`)

	assert.Equal(t, convertAttributes(t, "gt06", `{}`), report)
}

func TestNumberedInputKeepsAValueThatIsNotBinary(t *testing.T) {
	assert.Equal(t, []telemetry.Input{{Name: "in1", Value: 340}}, convertAttributes(t, "osmand", `{"in1": 340}`).Inputs)
}

func TestSOSComesFromEmergencyPanicOrAlarm(t *testing.T) {
	pressed := []telemetry.Input{telemetry.NewBinaryInput("sos", true)}
	released := []telemetry.Input{telemetry.NewBinaryInput("sos", false)}
	for attributes, expected := range map[string][]telemetry.Input{
		`{"emergency": true}`:                  pressed,
		`{"panic": 1}`:                         pressed,
		`{"alarm": "lowBattery,sos"}`:          pressed,
		`{"alarm": "sos", "emergency": false}`: pressed,
		`{"emergency": false, "panic": true}`:  pressed,
		`{"emergency": false}`:                 released,
		`{"panic": 0}`:                         released,
		`{"alarm": "powerCut"}`:                nil,
	} {
		assert.Equal(t, expected, convertAttributes(t, "its", attributes).Inputs, attributes)
	}
}

func TestKeepaliveHasNoGPSValues(t *testing.T) {
	report := convertPosition(t, object{"serverTime": toTime(30), "deviceTime": toTime(30)})

	assert.Equal(t, &telemetry.Report{ReceivedAt: toTime(30), RecordedAt: toTime(30)}, report)
}

func TestPositionWithThreeEqualTimesIsAFix(t *testing.T) {
	assert.Equal(t, new(true), convertPosition(t, object{"serverTime": toTime(10)}).Fix)
}

func TestGPSUpdateTimeIsTheReportsLessTheAgeOfTheFix(t *testing.T) {
	for name, test := range map[string]struct{ deviceTime, fixTime, expected time.Time }{
		"earlier fix": {toTime(10), toTime(4), toTime(4)},
		"later fix":   {toTime(10), toTime(20), toTime(10)},
		"fast clock":  {toTime(3600), toTime(3595), toTime(6)},
		"unset clock": {toTime(5).AddDate(-8, 0, 0), toTime(0).AddDate(-8, 0, 0), toTime(6)},
	} {
		t.Run(name, func(t *testing.T) {
			var snapshot telemetry.Snapshot
			snapshot.Merge(convertPosition(t, object{"serverTime": toTime(11), "deviceTime": test.deviceTime, "fixTime": test.fixTime}))
			assert.Equal(t, test.expected, snapshot.Fix.At)
		})
	}
}

func TestPositionThatIsNotFromSatellitesIsNoFix(t *testing.T) {
	for name, fields := range map[string]object{
		"invalid":       {"valid": false},
		"GPS epoch":     {"fixTime": "1980-01-06T00:00:00.000+00:00"},
		"cell position": {"attributes": object{"approximate": true}},
		"0,0":           {"latitude": 0, "longitude": 0},
	} {
		assert.Equal(t, &telemetry.Report{ReceivedAt: toTime(11), RecordedAt: toTime(10), Fix: new(false)}, convertPosition(t, fields), name)
	}
}

func TestUnstorableTraccarReportIsSkippedWithoutAnError(t *testing.T) {
	for name, body := range map[string][]byte{
		"no uniqueId":           []byte(`{"position": {}, "device": {}}`),
		"NUL in uniqueId":       []byte(`{"position": {}, "device": {"uniqueId": "0099900000\u0000"}}`),
		"unreadable deviceTime": buildTraccarBody(object{"deviceTime": "yesterday"}),
		"serverTime in year 0":  buildTraccarBody(object{"serverTime": "0000-01-01T00:00:00Z"}),
	} {
		reports, err := ingest.ParseTraccar(body, now)

		require.NoError(t, err, name)
		assert.Empty(t, reports, name)
	}
}

func TestBodyThatIsNotAForwardedPositionIsInvalid(t *testing.T) {
	for _, body := range []string{``, `{"position": {`, `[]`, `{"event": {}, "device": {}}`} {
		_, err := ingest.ParseTraccar([]byte(body), now)

		assert.True(t, apperror.HasCode(err, api.ErrorCodeInvalidRequest), "body %q gave %v", body, err)
	}
}
