package telemetry

import (
	"slices"
	"sort"
	"time"
)

// series is one signal's samples in time order. It is a view of the reports, because a stream
// builds several for every report that arrives.
type series[Value any] struct {
	reports []*Report
	// getSignal returns nil for a report without the signal.
	getSignal func(*Report) *Value
}

func newSeries[Value any](reports []*Report, getSignal func(*Report) *Value) series[Value] {
	return series[Value]{reports: reports, getSignal: getSignal}
}

// iterateSamples is an iter.Seq.
func (s series[Value]) iterateSamples(yield func(Sample[Value]) bool) {
	for _, report := range s.reports {
		if value := s.getSignal(report); value != nil && !yield(Sample[Value]{Value: *value, At: report.RecordedAt}) {
			return
		}
	}
}

func (s series[Value]) getEarliest() Sample[Value] {
	for sample := range s.iterateSamples {
		return sample
	}
	return Sample[Value]{}
}

func (s series[Value]) getLatest() Sample[Value] {
	for _, report := range slices.Backward(s.reports) {
		if value := s.getSignal(report); value != nil {
			return Sample[Value]{Value: *value, At: report.RecordedAt}
		}
	}
	return Sample[Value]{}
}

func (s series[Value]) getDuration() time.Duration { return s.getLatest().At.Sub(s.getEarliest().At) }

func (s series[Value]) contains(condition func(Value) bool) bool {
	for sample := range s.iterateSamples {
		if condition(sample.Value) {
			return true
		}
	}
	return false
}

// getSamplesAfter returns the samples that are later than start.
func (s series[Value]) getSamplesAfter(start time.Time) series[Value] {
	index := sort.Search(len(s.reports), func(index int) bool { return s.reports[index].RecordedAt.After(start) })
	return newSeries(s.reports[index:], s.getSignal)
}

// getTrailingRun returns the newest samples that all meet the condition.
func (s series[Value]) getTrailingRun(condition func(Value) bool) series[Value] {
	for index, report := range slices.Backward(s.reports) {
		if value := s.getSignal(report); value != nil && !condition(*value) {
			return newSeries(s.reports[index+1:], s.getSignal)
		}
	}
	return s
}

// listChanges returns each sample that differs from the one before it.
func listChanges(signal series[bool]) (changes []Sample[bool]) {
	previous := signal.getEarliest()
	for sample := range signal.iterateSamples {
		if sample.Value != previous.Value {
			changes = append(changes, sample)
		}
		previous = sample
	}
	return changes
}
