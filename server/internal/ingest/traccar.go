package ingest

import (
	"slices"
	"strings"
	"time"

	"github.com/tidwall/gjson"

	"trackwright/internal/apperror"
	"trackwright/internal/telemetry"
)

// sosInput is the input that combines Traccar's emergency, panic and alarm attributes.
const sosInput = "sos"

// gpsEpoch is Traccar's fixTime for a device that never had a fix.
var gpsEpoch = time.Date(1980, time.January, 6, 0, 0, 0, 0, time.UTC)

// traccarPosition holds the fields of a forwarded position that the converter reads.
type traccarPosition struct {
	protocol                        string
	serverTime, deviceTime, fixTime gjson.Result
	valid, latitude, longitude      gjson.Result
	network, attributes             gjson.Result
}

// traccarAttributes holds the attributes whose meaning depends on one another.
type traccarAttributes struct {
	sat, approximate, messageType gjson.Result
	power, adc1                   gjson.Result
	gsmSignal, rssi, io27         gjson.Result
	emergency, panicButton, alarm gjson.Result
}

// ParseTraccar converts one {position, device} body. It returns no report, and no error, for a body
// that can never be stored, because Traccar retries every error.
func ParseTraccar(body []byte, now time.Time) ([]DeviceReport, error) {
	if !gjson.ValidBytes(body) {
		return nil, apperror.Invalid("body", "must be JSON")
	}
	var position, device gjson.Result
	for key, value := range gjson.ParseBytes(body).ForEach {
		switch key.Str {
		case "position":
			position = value
		case "device":
			device = value
		}
	}
	if !position.IsObject() || !device.IsObject() {
		return nil, apperror.Invalid("body", "must have the objects position and device, as forward.type=json sends them")
	}

	identifier, hasIdentifier := parseIdentifier(device.Get("uniqueId"))
	report, hasValidTimes := convertPosition(readPositionFields(position), now)
	if !hasIdentifier || !hasValidTimes {
		return nil, nil
	}
	return []DeviceReport{{Identifier: identifier, Report: report}}, nil
}

func readPositionFields(object gjson.Result) (position traccarPosition) {
	for key, value := range object.ForEach {
		switch key.Str {
		case "protocol":
			position.protocol = value.Str
		case "serverTime":
			position.serverTime = value
		case "deviceTime":
			position.deviceTime = value
		case "fixTime":
			position.fixTime = value
		case "valid":
			position.valid = value
		case "latitude":
			position.latitude = value
		case "longitude":
			position.longitude = value
		case "network":
			position.network = value
		case "attributes":
			position.attributes = value
		}
	}
	return position
}

func convertPosition(position traccarPosition, now time.Time) (report telemetry.Report, hasValidTimes bool) {
	serverTime, isServerTimeValid := parseReceivedTime(position.serverTime)
	deviceTime, isDeviceTimeValid := parseTime(position.deviceTime)
	fixTime, isFixTimeValid := parseTime(position.fixTime)
	report.SetTimes(serverTime, deviceTime, now)

	var reader valueReader
	attributes := reader.readAttributes(position.attributes, &report)
	report.MainVoltage = reader.readMainVoltage(position.protocol, &attributes)
	report.GSMSignal = reader.readGSMSignal(&position, &attributes)
	if isPressed := reader.readSOS(&attributes); isPressed != nil {
		report.Inputs = append(report.Inputs, telemetry.NewBinaryInput(sosInput, *isPressed))
	}

	// A login, keepalive or heartbeat has only a copy of the last position, and the server's time.
	hasCopiedPosition := deviceTime.Equal(serverTime) && !fixTime.Equal(deviceTime)
	if isFixTimeValid && !hasCopiedPosition {
		report.Fix, report.Satellites = reader.readBool(position.valid), reader.readInteger(attributes.sat)
		report.Position = reader.readPosition(position.latitude, position.longitude)
		if fixTime.Equal(gpsEpoch) || attributes.approximate.Bool() {
			report.Fix = new(false)
		}
		if !fixTime.IsZero() && !fixTime.Equal(gpsEpoch) {
			report.GPSAge = max(0, deviceTime.Sub(fixTime))
		}
	}
	report.Sanitize()
	return report, isServerTimeValid && isDeviceTimeValid
}

// readAttributes puts the attributes that stand alone into the report, and returns the others.
func (r *valueReader) readAttributes(object gjson.Result, report *telemetry.Report) (attributes traccarAttributes) {
	for key, value := range object.ForEach {
		switch key.Str {
		case "ignition":
			report.Ignition = r.readBool(value)
		case "battery":
			report.BatteryVoltage = r.readNumber(value)
		case "sat":
			attributes.sat = value
		case "approximate":
			attributes.approximate = value
		case "type":
			attributes.messageType = value
		case "power":
			attributes.power = value
		case "adc1":
			attributes.adc1 = value
		case "gsmSignal":
			attributes.gsmSignal = value
		case "rssi":
			attributes.rssi = value
		case "io27":
			attributes.io27 = value
		case "emergency":
			attributes.emergency = value
		case "panic":
			attributes.panicButton = value
		case "alarm":
			attributes.alarm = value
		}
		report.Inputs = r.appendTraccarInput(report.Inputs, key.Str, value)
	}
	return attributes
}

func (r *valueReader) appendTraccarInput(inputs []telemetry.Input, name string, value gjson.Result) []telemetry.Input {
	isDigital := isDigitalAttribute(name)
	if (!isDigital && !isNumericAttribute(name)) || len(inputs) >= maxInputCount {
		return inputs
	}
	if isOn := parseBool(value); isDigital && isOn != nil {
		return append(inputs, telemetry.NewBinaryInput(name, *isOn))
	}
	return r.appendInput(inputs, name, value)
}

// IsTraccarInput reports whether ParseTraccar can return an input of that name.
func IsTraccarInput(name string) bool {
	return name == sosInput || isDigitalAttribute(name) || isNumericAttribute(name)
}

func isDigitalAttribute(name string) bool { return name == "charge" || isNumbered(name, "in") }
func isNumericAttribute(name string) bool { return name == "input" || isNumbered(name, "adc") }

// isNumbered reports whether name is prefix and one or two digits, such as in1.
func isNumbered(name, prefix string) bool {
	digits, hasPrefix := strings.CutPrefix(name, prefix)
	return hasPrefix && len(digits) >= 1 && len(digits) <= 2 && strings.Trim(digits, "0123456789") == ""
}

func (r *valueReader) readSOS(attributes *traccarAttributes) *bool {
	emergency, panicButton := r.readBool(attributes.emergency), r.readBool(attributes.panicButton)
	switch {
	case attributes.alarm.Exists() && slices.Contains(strings.Split(attributes.alarm.Str, ","), "sos"):
		return new(true)
	case emergency != nil && (*emergency || panicButton == nil):
		return emergency
	default:
		return panicButton
	}
}
