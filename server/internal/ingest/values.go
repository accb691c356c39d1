// Package ingest turns tracking clouds' requests into stored reports.
package ingest

import (
	"math"
	"strconv"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/tidwall/gjson"

	"trackwright/internal/serial"
	"trackwright/internal/telemetry"
)

const (
	maxInputNameBytes = 64
	maxInputCount     = 64
	// maxMagnitude keeps later arithmetic and conversions to int from overflowing.
	maxMagnitude = 1e15
)

// DeviceReport is a report with the serial or tracker id that it arrived under.
type DeviceReport struct {
	Identifier string
	Report     telemetry.Report
	// SkippedValueCount is how many unreadable or impossible values were left out of Report.
	SkippedValueCount int
}

// valueReader reads JSON values as loosely as trackers send them. It returns nil for an absent
// value, and also for an unreadable one, which it counts.
type valueReader struct{ unreadableCount int }

func (r *valueReader) readNumber(value gjson.Result) *float64 {
	if value.Type == gjson.Null {
		return nil
	}
	number, isNumber := value.Num, value.Type == gjson.Number
	if value.Type == gjson.String {
		parsed, err := strconv.ParseFloat(strings.TrimSpace(value.Str), 64)
		number, isNumber = parsed, err == nil
	}
	if !isNumber || math.IsNaN(number) || math.Abs(number) > maxMagnitude {
		r.unreadableCount++
		return nil
	}
	return &number
}

func (r *valueReader) readInteger(value gjson.Result) *int {
	number := r.readNumber(value)
	if number == nil {
		return nil
	}
	return new(int(math.Round(*number)))
}

func (r *valueReader) readBool(value gjson.Result) *bool {
	parsed := parseBool(value)
	if parsed == nil && value.Type != gjson.Null {
		r.unreadableCount++
	}
	return parsed
}

func parseBool(value gjson.Result) *bool {
	switch value.String() {
	case "true", "1":
		return new(true)
	case "false", "0":
		return new(false)
	default:
		return nil
	}
}

func (r *valueReader) appendInput(inputs []telemetry.Input, name string, value gjson.Result) []telemetry.Input {
	isStorable := name != "" && len(name) <= maxInputNameBytes && utf8.ValidString(name) &&
		!strings.ContainsFunc(name, unicode.IsControl)
	if !isStorable || len(inputs) >= maxInputCount {
		r.unreadableCount++
		return inputs
	}
	if value.IsBool() {
		return append(inputs, telemetry.NewBinaryInput(name, value.Bool()))
	}
	if number := r.readNumber(value); number != nil {
		return append(inputs, telemetry.Input{Name: name, Value: *number})
	}
	return inputs
}

func (r *valueReader) readPosition(latitude, longitude gjson.Result) *telemetry.Position {
	lat, lon := r.readNumber(latitude), r.readNumber(longitude)
	if lat == nil || lon == nil {
		return nil
	}
	return &telemetry.Position{Lat: *lat, Lon: *lon}
}

// parseTime returns the zero time for an absent value. A report with an unreadable time is skipped
// whole, since taking it as current could pass a check on old values.
func parseTime(value gjson.Result) (parsed time.Time, ok bool) {
	if value.Type == gjson.Null {
		return time.Time{}, true
	}
	parsed, err := time.Parse(time.RFC3339, value.Str)
	return parsed, err == nil
}

// parseReceivedTime also refuses year 0, which PostgreSQL does not have.
func parseReceivedTime(value gjson.Result) (parsed time.Time, ok bool) {
	parsed, ok = parseTime(value)
	return parsed, ok && !parsed.Before(time.Time{})
}

// parseIdentifier returns false for text that no device can have as its serial or tracker id.
func parseIdentifier(value gjson.Result) (identifier string, ok bool) {
	identifier = serial.Normalize(value.String())
	return identifier, serial.IsIdentifier(identifier)
}
