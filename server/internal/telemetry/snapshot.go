package telemetry

import (
	"cmp"
	"maps"
	"slices"
	"time"

	"github.com/goccy/go-json"
)

// maxSnapshotInputs bounds the stored snapshot of a device that keeps reporting new input names.
const maxSnapshotInputs = 128

// Sample is a signal's value at a time. The zero Sample is a signal that was never reported.
type Sample[Value any] struct {
	Value Value     `json:"value"`
	At    time.Time `json:"at"`
}

func (s Sample[Value]) exists() bool { return !s.At.IsZero() }

// satisfies reports whether there is a value and it meets the condition.
func (s Sample[Value]) satisfies(condition func(Value) bool) bool {
	return s.exists() && condition(s.Value)
}

// update takes a value unless it is absent or older than the stored one.
func (s *Sample[Value]) update(value *Value, at time.Time) {
	if value != nil && !at.Before(s.At) {
		*s = Sample[Value]{Value: *value, At: at}
	}
}

// Snapshot holds the latest value of each signal. Its JSON form is stored, so a field's tag must
// not change.
type Snapshot struct {
	ReceivedAt     time.Time                `json:"receivedAt"`
	Fix            Sample[bool]             `json:"fix,omitzero"`
	Satellites     Sample[int]              `json:"satellites,omitzero"`
	Position       Sample[Position]         `json:"position,omitzero"`
	Ignition       Sample[bool]             `json:"ignition,omitzero"`
	MainVoltage    Sample[float64]          `json:"mainVoltage,omitzero"`
	BatteryVoltage Sample[float64]          `json:"batteryVoltage,omitzero"`
	GSMSignal      Sample[int]              `json:"gsmSignal,omitzero"`
	Inputs         map[string]Sample[Input] `json:"inputs,omitempty"`
}

// Encode returns the snapshot's stored form.
func (s *Snapshot) Encode() ([]byte, error) { return json.Marshal(s) }

// DecodeSnapshot reads a snapshot's stored form, which is nil for a device that has none.
func DecodeSnapshot(encoded []byte) (snapshot Snapshot, err error) {
	if encoded != nil {
		err = json.Unmarshal(encoded, &snapshot)
	}
	return snapshot, err
}

// Merge applies a report. Of two values with equal times, the one merged later wins.
func (s *Snapshot) Merge(report *Report) {
	if report.ReceivedAt.After(s.ReceivedAt) {
		s.ReceivedAt = report.ReceivedAt
	}
	s.Fix.update(report.Fix, report.getGPSTime())
	s.Satellites.update(report.Satellites, report.getGPSTime())
	s.Position.update(report.Position, report.getGPSTime())
	s.Ignition.update(report.Ignition, report.RecordedAt)
	s.MainVoltage.update(report.MainVoltage, report.RecordedAt)
	s.BatteryVoltage.update(report.BatteryVoltage, report.RecordedAt)
	s.GSMSignal.update(report.GSMSignal, report.RecordedAt)
	for _, input := range report.Inputs {
		if s.Inputs == nil {
			s.Inputs = map[string]Sample[Input]{}
		}
		sample := s.Inputs[input.Name]
		sample.update(&input, report.RecordedAt)
		s.Inputs[input.Name] = sample
	}
	if len(s.Inputs) > maxSnapshotInputs {
		s.evictOldestInputs()
	}
}

func (s *Snapshot) evictOldestInputs() {
	newestFirst := slices.SortedFunc(maps.Keys(s.Inputs), func(a, b string) int {
		return cmp.Or(s.Inputs[b].At.Compare(s.Inputs[a].At), cmp.Compare(a, b))
	})
	for _, name := range newestFirst[maxSnapshotInputs:] {
		delete(s.Inputs, name)
	}
}
