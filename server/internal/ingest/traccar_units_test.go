package ingest_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/telemetry"
)

const unknown = telemetry.GSMUnknown

func TestGSMSignalIsConvertedByProtocol(t *testing.T) {
	for _, test := range []struct {
		scale, protocol, attribute string
		expectedByLevel            map[int]int
	}{
		{"computed", "teltonika", "gsmSignal", map[int]int{0: 0, 4: 4, 31: 31, 32: unknown, -8: unknown}},
		{"bars", "teltonika", "rssi", map[int]int{0: 0, 1: 6, 2: 12, 3: 19, 5: 31, 6: 6}},
		{"bars", "gt06", "rssi", map[int]int{0: 0, 1: 8, 2: 16, 4: 31, 5: 5}},
		{"bars", "gt02", "rssi", map[int]int{3: 23, 4: 31, 5: 5, 76: unknown}},
		{"level", "suntech", "rssi", map[int]int{0: 1, 17: 9, 18: 10, 63: 31, 64: unknown}},
		{"percent", "t800x", "rssi", map[int]int{0: 0, 20: 6, 99: 31, 100: 31, 101: unknown}},
		{"percent", "gt06", "rssi", map[int]int{31: 31, 32: 10, 76: 24, 99: unknown, 100: 31, 101: unknown}},
		{"CSQ", "gl200", "rssi", map[int]int{-31: 31, -8: 8, 0: 0, 31: 31, 32: unknown, 99: unknown}},
		{"dBm", "calamp", "rssi", map[int]int{-32: 31, -93: 10, -94: 9, -99: 7, -120: 0, -121: unknown}},
		{"dBm", "atrack", "rssi", map[int]int{-98: 7, -99: unknown}},
		{"CSQ", "ruptela", "io27", map[int]int{0: 0, 31: 31, 100: unknown}},
	} {
		t.Run(test.protocol+" "+test.scale, func(t *testing.T) {
			for level, expected := range test.expectedByLevel {
				attributes := fmt.Sprintf(`{%q: %d}`, test.attribute, level)
				assert.Equal(t, &expected, convertAttributes(t, test.protocol, attributes).GSMSignal, attributes)
			}
		})
	}
}

func buildNetwork(signalStrength int) object {
	return object{"cellTowers": []object{{"signalStrength": signalStrength}, {"signalStrength": -3}}}
}

func TestGSMSignalIsReadFromTheFirstCellTower(t *testing.T) {
	for _, protocol := range []string{"its", "meitrack", "startek", "totem"} {
		for strength, expected := range map[int]int{0: 0, -22: 22, -31: 31, -32: unknown} {
			report := convertPosition(t, object{"protocol": protocol, "network": buildNetwork(strength)})

			assert.Equal(t, &expected, report.GSMSignal, "%s with signalStrength %d", protocol, strength)
		}
	}
}

func TestFirstMatchingGSMRuleWins(t *testing.T) {
	for attributes, expected := range map[string]int{
		`{"gsmSignal": 11, "rssi": 12, "io27": 13}`: 11,
		`{"rssi": 12, "io27": 13}`:                  12,
		`{"rssi": 99, "io27": 13}`:                  13,
	} {
		assert.Equal(t, &expected, convertAttributes(t, "ruptela", attributes).GSMSignal, attributes)
	}
}

func TestAnotherProtocolsSignalFieldIsIgnored(t *testing.T) {
	report := convertPosition(t, object{"protocol": "teltonika", "attributes": object{"io27": 20}, "network": buildNetwork(-22)})

	assert.Nil(t, report.GSMSignal)
}

func TestMainVoltageIsConvertedByProtocol(t *testing.T) {
	for _, test := range []struct {
		protocol, attributes string
		expected             *float64
	}{
		{"aquila", `{"power": 12400}`, new(12.4)},
		{"aquila", `{"power": 20}`, new(0.02)},
		{"gl200", `{"power": 201}`, new(0.201)},
		{"gl200", `{"power": 200}`, new(200.0)},
		{"teltonika", `{"power": 12.4}`, new(12.4)},
		{"teltonika", `{"power": 12400}`, nil},
		{"teltonika", `{"adc1": 12.4}`, nil},
		{"gt06", `{"adc1": 12.4}`, new(12.4)},
		{"gt06", `{"adc1": 2.1, "power": 12.4}`, new(12.4)},
		{"gt06", `{"adc1": 12.4, "type": 18}`, nil},
		{"gt06", `{"adc1": 12.4, "sat": 9}`, nil},
	} {
		t.Run(test.protocol+" "+test.attributes, func(t *testing.T) {
			assert.Equal(t, test.expected, convertAttributes(t, test.protocol, test.attributes).MainVoltage)
		})
	}
}
