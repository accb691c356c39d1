// Package telemetry merges trackers' reports, judges the install check and diagnoses faults.
// It is pure: it reads no clock, database or network.
package telemetry

import (
	"slices"
	"time"

	"github.com/goccy/go-json"
)

// GSMUnknown replaces a GSM signal outside 0 to 31, such as the 99 that modems send.
const GSMUnknown = -1

// Report is one message from a tracker. A nil signal was not in the message.
// Its JSON form is stored, so a field's tag must not change.
type Report struct {
	ReceivedAt time.Time `json:"rcv"`
	// RecordedAt is the update time of the report's signals.
	RecordedAt time.Time `json:"rec"`
	// GPSAge is how much older Fix, Satellites and Position are than the other signals.
	GPSAge         time.Duration `json:"age,omitempty"`
	Fix            *bool         `json:"fix,omitempty"`
	Satellites     *int          `json:"sat,omitempty"`
	Position       *Position     `json:"pos,omitempty"`
	Ignition       *bool         `json:"ign,omitempty"`
	MainVoltage    *float64      `json:"pwr,omitempty"`
	BatteryVoltage *float64      `json:"bat,omitempty"`
	GSMSignal      *int          `json:"gsm,omitempty"`
	Inputs         []Input       `json:"in,omitempty"`
}

// Position is a point in degrees.
type Position struct {
	Lat float64 `json:"lat"`
	Lon float64 `json:"lon"`
}

// Input is a named input's value. A binary input has 0 for off and 1 for on.
type Input struct {
	Name   string  `json:"n"`
	Value  float64 `json:"v,omitempty"`
	Binary bool    `json:"b,omitempty"`
}

// NewBinaryInput returns an input that is on or off.
func NewBinaryInput(name string, isOn bool) Input {
	return Input{Name: name, Value: toNumber(isOn), Binary: true}
}

// Encode returns the report's stored form.
func (r *Report) Encode() ([]byte, error) { return json.Marshal(r) }

// DecodeReport reads a report's stored form.
func DecodeReport(encoded []byte) (*Report, error) {
	var report Report
	return &report, json.Unmarshal(encoded, &report)
}

// SetTimes caps and defaults the report's times. Either one is zero when the sender gave none.
func (r *Report) SetTimes(receivedAt, recordedAt, now time.Time) {
	if receivedAt.IsZero() || receivedAt.After(now) {
		receivedAt = now
	}
	isClockUnset := receivedAt.Sub(recordedAt) > unsetClockAge
	if isClockUnset || recordedAt.After(receivedAt) {
		recordedAt = receivedAt
	}
	r.ReceivedAt, r.RecordedAt = receivedAt.UTC(), recordedAt.UTC()
}

// Sanitize drops impossible values, and returns how many it dropped.
func (r *Report) Sanitize() (droppedCount int) {
	isPossibleVoltage := func(volts float64) bool { return volts >= 0 && volts <= maxPossibleVolts }
	droppedCount = dropUnless(&r.MainVoltage, isPossibleVoltage) +
		dropUnless(&r.BatteryVoltage, isPossibleVoltage) +
		dropUnless(&r.Satellites, func(count int) bool { return count >= 0 && count <= maxPossibleSatellites }) +
		dropUnless(&r.Position, Position.isOnEarth)

	if r.Position != nil && *r.Position == (Position{}) {
		r.Fix = new(false)
	}
	if r.Fix != nil && !*r.Fix {
		r.Position = nil
	}
	if r.GSMSignal != nil && (*r.GSMSignal < 0 || *r.GSMSignal > MaxGSMSignal) {
		r.GSMSignal = new(GSMUnknown)
	}
	return droppedCount
}

func dropUnless[Value any](signal **Value, isPossible func(Value) bool) (droppedCount int) {
	if *signal == nil || isPossible(**signal) {
		return 0
	}
	*signal = nil
	return 1
}

func (p Position) isOnEarth() bool {
	return p.Lat >= -90 && p.Lat <= 90 && p.Lon >= -180 && p.Lon <= 180
}

func (r *Report) getGPSTime() time.Time { return r.RecordedAt.Add(-r.GPSAge) }

// hasSignals is false for a login or a keepalive.
func (r *Report) hasSignals() bool {
	return r.Fix != nil || r.Satellites != nil || r.Position != nil || r.Ignition != nil ||
		r.MainVoltage != nil || r.BatteryVoltage != nil || r.GSMSignal != nil || len(r.Inputs) > 0
}

func toNumber(isOn bool) float64 {
	if isOn {
		return 1
	}
	return 0
}

// findInput returns the last value of that name, which is the one that Merge keeps.
func (r *Report) findInput(name string) *float64 {
	for index := range slices.Backward(r.Inputs) {
		if r.Inputs[index].Name == name {
			return &r.Inputs[index].Value
		}
	}
	return nil
}
