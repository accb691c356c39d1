package ingest

import (
	"math"
	"slices"

	"github.com/tidwall/gjson"

	"trackwright/internal/telemetry"
)

// gsmRule converts one protocol's signal scale to 0–31.
type gsmRule struct {
	protocols []string // nil matches every protocol
	field     gsmField
	low, high float64
	convert   func(float64) float64
}

type gsmField int

const (
	fieldGSMSignal gsmField = iota
	fieldRSSI
	fieldIO27
	fieldCellTower
)

// gsmRules is in priority order, because one protocol can carry several scales.
var gsmRules = []gsmRule{
	{nil, fieldGSMSignal, -maxMagnitude, maxMagnitude, math.Round},
	{[]string{"teltonika"}, fieldRSSI, 0, 5, scaleFrom(5)},
	{[]string{"gt06", "gt02"}, fieldRSSI, 0, 4, scaleFrom(4)},
	{[]string{"suntech"}, fieldRSSI, 0, 63, convertSuntechLevel},
	{[]string{"t800x"}, fieldRSSI, 0, 100, scaleFrom(100)},
	{[]string{"gt06"}, fieldRSSI, 99, 99, convertToUnknown},
	{[]string{"gt06"}, fieldRSSI, 32, 100, scaleFrom(100)},
	{nil, fieldRSSI, -31, 31, math.Abs},
	{[]string{"atrack"}, fieldRSSI, -99, -99, convertToUnknown},
	{nil, fieldRSSI, -120, -32, convertDBm},
	{[]string{"ruptela"}, fieldIO27, 0, 31, math.Round},
	{[]string{"its", "meitrack", "startek", "totem"}, fieldCellTower, -31, 0, math.Abs},
}

func scaleFrom(fullScale float64) func(float64) float64 {
	return func(level float64) float64 { return math.Round(level * telemetry.MaxGSMSignal / fullScale) }
}

func convertSuntechLevel(level float64) float64 {
	return min(math.Floor((level+2)/2), telemetry.MaxGSMSignal)
}

func convertDBm(dBm float64) float64 {
	return min(max(math.Floor((dBm+113)/2), 0), telemetry.MaxGSMSignal)
}

func convertToUnknown(float64) float64 { return telemetry.GSMUnknown }

// readGSMSignal returns nil if the position has no signal field, and GSMUnknown if it has one that
// matches no rule.
func (r *valueReader) readGSMSignal(position *traccarPosition, attributes *traccarAttributes) *int {
	hasSignalField := false
	for _, rule := range gsmRules {
		if rule.protocols != nil && !slices.Contains(rule.protocols, position.protocol) {
			continue
		}
		level := r.readNumber(getGSMField(rule.field, position, attributes))
		if level != nil && *level >= rule.low && *level <= rule.high {
			return new(int(rule.convert(*level)))
		}
		hasSignalField = hasSignalField || level != nil
	}
	if hasSignalField {
		return new(telemetry.GSMUnknown)
	}
	return nil
}

func getGSMField(field gsmField, position *traccarPosition, attributes *traccarAttributes) gjson.Result {
	switch field {
	case fieldGSMSignal:
		return attributes.gsmSignal
	case fieldRSSI:
		return attributes.rssi
	case fieldIO27:
		return attributes.io27
	default:
		return position.network.Get("cellTowers.0.signalStrength")
	}
}

func (r *valueReader) readMainVoltage(protocol string, attributes *traccarAttributes) *float64 {
	power := r.readNumber(attributes.power)
	isInMillivolts := power != nil && (protocol == "aquila" || (protocol == "gl200" && *power > 200))
	isConcoxVoltageReport := protocol == "gt06" && !attributes.messageType.Exists() && !attributes.sat.Exists()
	switch {
	case isInMillivolts:
		return new(*power / 1000)
	case power == nil && isConcoxVoltageReport:
		return r.readNumber(attributes.adc1)
	default:
		return power
	}
}
