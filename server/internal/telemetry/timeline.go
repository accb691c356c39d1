package telemetry

import (
	"cmp"
	"maps"
	"slices"
	"time"
)

// reorderTolerance is how long a report is kept exactly, in case an earlier one arrives late.
const reorderTolerance = 15 * time.Second

// Timeline is a device's recent reports, on top of the merge of all its earlier ones.
type Timeline struct {
	archived Snapshot
	// reports is in time order. Reports with equal times keep their arrival order.
	reports []*Report
}

// NewTimeline returns a timeline that has only the archived snapshot.
func NewTimeline(archived Snapshot) *Timeline { return &Timeline{archived: archived} }

// Add inserts reports, which are given in arrival order.
func (t *Timeline) Add(reports ...*Report) {
	t.reports = append(t.reports, reports...)
	// A tracker's clock has whole seconds, so ReceivedAt keeps a resent report in its place.
	slices.SortStableFunc(t.reports, func(a, b *Report) int {
		return cmp.Or(a.RecordedAt.Compare(b.RecordedAt), a.ReceivedAt.Compare(b.ReceivedAt))
	})
}

// GetSnapshot returns the latest value of each signal.
func (t *Timeline) GetSnapshot() Snapshot {
	snapshot := t.archived
	snapshot.Inputs = maps.Clone(snapshot.Inputs)
	for _, report := range t.reports {
		snapshot.Merge(report)
	}
	return snapshot
}

// Compact bounds a long-lived timeline without changing its evaluation. It drops the reports that
// have left the check window, and those that the rules cannot tell from both of their neighbours.
func (t *Timeline) Compact(now time.Time) {
	t.archived = t.GetSnapshot()
	var kept []*Report
	for index, report := range t.reports {
		age := now.Sub(report.ReceivedAt)
		isRedundant := age > reorderTolerance && len(kept) > 0 && index < len(t.reports)-1 &&
			isRedundantBetween(kept[len(kept)-1], report, t.reports[index+1])
		if age <= checkWindowLength && !isRedundant {
			kept = append(kept, report)
		}
	}
	t.reports = kept
}

// isRedundantBetween leaves no gap longer than reorderTolerance, so that a run of equal reports
// keeps its length as its start leaves the window.
func isRedundantBetween(previous, report, next *Report) bool {
	class := classifyReport(report)
	return next.RecordedAt.Sub(previous.RecordedAt) <= reorderTolerance &&
		class == classifyReport(previous) && class == classifyReport(next)
}

// reportClass is everything that a rule reads from a report that is not the latest.
type reportClass struct {
	fix, enoughSatellites, ignition, weakGSM, goodGSM, charge optionalBool
	voltage                                                   voltageLevel
}

type optionalBool struct{ present, value bool }

func classifyReport(report *Report) reportClass {
	class := reportClass{
		fix:              testSignal(report.Fix, isTrue),
		enoughSatellites: testSignal(report.Satellites, hasEnoughSatellites),
		ignition:         testSignal(report.Ignition, isTrue),
		weakGSM:          testSignal(report.GSMSignal, isWeakGSM),
		goodGSM:          testSignal(report.GSMSignal, isGoodGSM),
		charge:           testSignal(report.findInput(chargeInput), isZero),
	}
	if report.MainVoltage != nil {
		class.voltage = classifyVoltage(*report.MainVoltage)
	}
	return class
}

func testSignal[Value any](value *Value, condition func(Value) bool) optionalBool {
	return optionalBool{present: value != nil, value: value != nil && condition(*value)}
}
