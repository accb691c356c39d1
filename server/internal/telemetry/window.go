package telemetry

import (
	"slices"
	"sort"
	"time"

	"trackwright/internal/api"
)

// chargeInput is true while the tracker has external power.
const chargeInput = "charge"

// Settings are the parts of a device's record that the check depends on.
type Settings struct {
	RequiredSignals      []string
	UnsupportedSignals   []api.UnsupportedSignal
	CheckWindowStartedAt time.Time
}

// window is the evidence that the criteria and the findings are judged on.
type window struct {
	now, start time.Time
	settings   Settings
	// snapshot has each signal's latest value, however old.
	snapshot Snapshot
	// arrivals has every recent report, and reports has those recorded since start.
	arrivals, reports []*Report

	ignition series[bool]
	// ignitionChanges has each ignition sample that differs from the one before it.
	ignitionChanges series[bool]
	voltage         series[float64]
	keyOnVoltage    series[float64]
	keyOffVoltage   series[float64]
}

func (t *Timeline) buildWindow(settings Settings, now time.Time) *window {
	w := &window{
		now: now, start: now.Add(-checkWindowLength),
		settings: settings, snapshot: t.GetSnapshot(), arrivals: t.reports,
	}
	if settings.CheckWindowStartedAt.After(w.start) {
		w.start = settings.CheckWindowStartedAt
	}
	w.reports = t.getReportsSince(w.start)

	w.ignition = collectSeries(w.reports, func(report *Report) *bool { return report.Ignition })
	for index := 1; index < len(w.ignition); index++ {
		if w.ignition[index].Value != w.ignition[index-1].Value {
			w.ignitionChanges = append(w.ignitionChanges, w.ignition[index])
		}
	}
	w.voltage = collectSeries(w.reports, getMainVoltage)
	w.keyOnVoltage = collectSeries(filterByIgnition(w.reports, true), getMainVoltage)
	w.keyOffVoltage = collectSeries(filterByIgnition(w.reports, false), getMainVoltage)
	return w
}

func getMainVoltage(report *Report) *float64 { return report.MainVoltage }

func (t *Timeline) getReportsSince(start time.Time) []*Report {
	firstIndex := sort.Search(len(t.reports), func(index int) bool { return !t.reports[index].RecordedAt.Before(start) })
	return t.reports[firstIndex:]
}

// filterByIgnition returns the reports made in one ignition state. A report without an ignition
// value counts only when the values before and after it are both in that state.
func filterByIgnition(reports []*Report, isOn bool) []*Report {
	var matches []*Report
	previousIndex := -1
	for index, report := range reports {
		if report.Ignition == nil {
			continue
		}
		if *report.Ignition == isOn {
			if previousIndex >= 0 && *reports[previousIndex].Ignition == isOn {
				matches = append(matches, reports[previousIndex+1:index]...)
			}
			matches = append(matches, report)
		}
		previousIndex = index
	}
	return matches
}

// keepCurrent returns the sample if it was recorded within the window, and the zero Sample if not.
func keepCurrent[Value any](w *window, sample Sample[Value]) Sample[Value] {
	if sample.At.Before(w.start) {
		return Sample[Value]{}
	}
	return sample
}

func (w *window) hasEverReported() bool { return !w.snapshot.ReceivedAt.IsZero() }

func (w *window) getSilenceDuration() time.Duration { return w.now.Sub(w.snapshot.ReceivedAt) }

func (w *window) isSilent() bool {
	return w.hasEverReported() && w.getSilenceDuration() > connectedTimeout
}

func (w *window) isUnsupported(signal api.UnsupportedSignal) bool {
	return slices.Contains(w.settings.UnsupportedSignals, signal)
}

// getMissingAvailability describes a signal that has no value in the window.
func (w *window) getMissingAvailability() api.SignalAvailability {
	if len(w.reports) > 0 && w.reports[len(w.reports)-1].RecordedAt.Sub(w.reports[0].RecordedAt) >= settlingTime {
		return api.SignalAvailabilityNotSent
	}
	return api.SignalAvailabilityWaiting
}

// getGPSSearchDuration returns for how long the latest reports have had too few satellites or no fix.
func (w *window) getGPSSearchDuration() time.Duration {
	var isSearching bool
	searching := collectSeries(w.reports, func(report *Report) *bool {
		if report.Fix == nil && report.Satellites == nil {
			return nil
		}
		isSearching = (report.Fix != nil && !*report.Fix) ||
			(report.Satellites != nil && !hasEnoughSatellites(*report.Satellites))
		return &isSearching
	})
	return searching.getTrailingRun(isTrue).getDuration()
}
