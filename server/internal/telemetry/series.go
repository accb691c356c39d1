package telemetry

import (
	"slices"
	"sort"
	"time"
)

// series is one signal's samples in time order.
type series[Value any] []Sample[Value]

// collectSeries takes one signal from reports that are in time order.
func collectSeries[Value any](reports []*Report, getSignal func(*Report) *Value) series[Value] {
	samples := make(series[Value], 0, len(reports))
	for _, report := range reports {
		if value := getSignal(report); value != nil {
			samples = append(samples, Sample[Value]{Value: *value, At: report.RecordedAt})
		}
	}
	return samples
}

func (s series[Value]) getLatest() Sample[Value] {
	if len(s) == 0 {
		return Sample[Value]{}
	}
	return s[len(s)-1]
}

func (s series[Value]) contains(condition func(Value) bool) bool {
	return slices.ContainsFunc(s, func(sample Sample[Value]) bool { return condition(sample.Value) })
}

// getSamplesAfter returns the samples that are later than start.
func (s series[Value]) getSamplesAfter(start time.Time) series[Value] {
	return s[sort.Search(len(s), func(index int) bool { return s[index].At.After(start) }):]
}

// getTrailingRun returns the newest samples that all meet the condition.
func (s series[Value]) getTrailingRun(condition func(Value) bool) series[Value] {
	start := len(s)
	for start > 0 && condition(s[start-1].Value) {
		start--
	}
	return s[start:]
}

func (s series[Value]) getDuration() time.Duration {
	if len(s) == 0 {
		return 0
	}
	return s.getLatest().At.Sub(s[0].At)
}
