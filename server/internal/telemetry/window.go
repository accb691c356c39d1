package telemetry

import (
	"slices"
	"sort"
	"time"

	"github.com/samber/lo"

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

func (s Settings) getWindowStart(now time.Time) time.Time {
	return lo.Latest(now.Add(-checkWindowLength), s.CheckWindowStartedAt)
}

// window is the evidence that the criteria and the findings are judged on.
type window struct {
	now, start time.Time
	settings   Settings
	// snapshot has each signal's latest value, however old.
	snapshot Snapshot
	// reports has those recorded since start.
	reports   []*Report
	recordLag Sample[time.Duration]

	fix        series[bool]
	satellites series[int]
	ignition   series[bool]
	// ignitionChanges has each ignition sample that differs from the one before it.
	ignitionChanges []Sample[bool]
	voltage         series[float64]
	keyOnVoltage    series[float64]
	keyOffVoltage   series[float64]
}

func (t *Timeline) buildWindow(settings Settings, now time.Time) *window {
	w := &window{now: now, start: settings.getWindowStart(now), settings: settings, snapshot: t.GetSnapshot()}
	w.reports, w.recordLag = getReportsSince(t.reports, w.start), measureRecordLag(t.reports, w.start)

	w.fix = newSeries(w.reports, func(report *Report) *bool { return report.Fix })
	w.satellites = newSeries(w.reports, func(report *Report) *int { return report.Satellites })
	w.ignition = newSeries(w.reports, func(report *Report) *bool { return report.Ignition })
	w.ignitionChanges = listChanges(w.ignition)
	w.voltage = newSeries(w.reports, getMainVoltage)
	w.keyOnVoltage = newSeries(filterByIgnition(w.reports, true), getMainVoltage)
	w.keyOffVoltage = newSeries(filterByIgnition(w.reports, false), getMainVoltage)
	return w
}

func getMainVoltage(report *Report) *float64 { return report.MainVoltage }

func getReportsSince(reports []*Report, start time.Time) []*Report {
	return reports[sort.Search(len(reports), func(index int) bool { return !reports[index].RecordedAt.Before(start) }):]
}

// measureRecordLag compares the newest record with the newest arrival since start, so that old
// records mixed in with current ones have no lag. It leaves out keepalives, which carry the
// tracking cloud's time.
func measureRecordLag(reports []*Report, start time.Time) Sample[time.Duration] {
	var newestRecord, newestArrival time.Time
	for _, report := range reports {
		if report.hasSignals() && !report.ReceivedAt.Before(start) {
			newestRecord, newestArrival = report.RecordedAt, lo.Latest(newestArrival, report.ReceivedAt)
		}
	}
	return Sample[time.Duration]{Value: newestArrival.Sub(newestRecord), At: newestArrival}
}

// filterByIgnition returns the reports made in one ignition state. A report without an ignition
// value counts only when the values before and after it are both in that state.
func filterByIgnition(reports []*Report, isOn bool) []*Report {
	matches := make([]*Report, 0, len(reports))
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

// getMissingAvailability describes a signal that has had no value since missingSince. While only
// old records arrive, the signal may well be in them.
func (w *window) getMissingAvailability(missingSince time.Time) api.SignalAvailability {
	reports := getReportsSince(w.reports, missingSince)
	hasSettled := len(reports) > 0 && reports[len(reports)-1].RecordedAt.Sub(reports[0].RecordedAt) >= settlingTime
	if hasSettled && w.recordLag.Value <= maxRecordLag {
		return api.SignalAvailabilityNotSent
	}
	return api.SignalAvailabilityWaiting
}

// isGPSSearching reports whether the tracker has no fix or too few satellites.
func (w *window) isGPSSearching() bool {
	fix := keepCurrent(w, w.snapshot.Fix)
	if !fix.exists() {
		// Some trackers date "no fix" with the time of their last fix, which can precede the window.
		fix = w.fix.getLatest()
	}
	return fix.satisfies(isFalse) || keepCurrent(w, w.snapshot.Satellites).satisfies(hasTooFewSatellites)
}

// getGPSSearchDuration returns for how long the latest reports have had no fix or too few satellites.
func (w *window) getGPSSearchDuration() time.Duration {
	return max(w.fix.getTrailingRun(isFalse).getDuration(), w.satellites.getTrailingRun(hasTooFewSatellites).getDuration())
}
