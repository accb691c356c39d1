package telemetry

import (
	"slices"
	"time"
)

const (
	// reorderTolerance is how long a report is kept exactly, in case an earlier one arrives late.
	reorderTolerance = 15 * time.Second
	// maxCompactedGap is the longest time between the reports that are kept of a steady run.
	maxCompactedGap = time.Minute
)

// Compact bounds a long-lived timeline without changing its statuses or finding codes. It drops the
// reports that arrived over 15 minutes ago, and those that the rules cannot tell from both of their
// neighbours. Once the window's start has moved on, a duration that is measured from that start can
// be short by up to maxCompactedGap, which never decides a pass.
func (t *Timeline) Compact(settings Settings, now time.Time) {
	windowStart := settings.getWindowStart(now)
	var kept []*Report
	for index, report := range t.reports {
		age := now.Sub(report.ReceivedAt)
		isRedundant := age > reorderTolerance && len(kept) > 0 && index < len(t.reports)-1 &&
			isRedundantBetween(kept[len(kept)-1], report, t.reports[index+1], windowStart)
		if age <= checkWindowLength && !isRedundant {
			kept = append(kept, report)
		}
	}
	t.reports = kept
}

func isRedundantBetween(previous, report, next *Report, windowStart time.Time) bool {
	class := classifyReport(report, windowStart)
	return next.RecordedAt.Sub(previous.RecordedAt) <= maxCompactedGap && isSupersededBy(report, next) &&
		class == classifyReport(previous, windowStart) && class == classifyReport(next, windowStart)
}

// isSupersededBy reports whether next, of the same class, replaces all of report in the snapshot.
func isSupersededBy(report, next *Report) bool {
	return !next.ReceivedAt.Before(report.ReceivedAt) && !next.getGPSTime().Before(report.getGPSTime()) &&
		slices.EqualFunc(report.Inputs, next.Inputs, func(a, b Input) bool { return a.Name == b.Name })
}

// reportClass is everything that a rule reads from a report that is not the latest.
type reportClass struct {
	isInWindow, hasPosition, hasBattery                                 bool
	fix, enoughSatellites, ignition, weakGSM, goodGSM, charge, is24Volt optionalBool
	voltage                                                             voltageLevel
}

type optionalBool struct{ present, value bool }

func classifyReport(report *Report, windowStart time.Time) reportClass {
	class := reportClass{
		isInWindow:       !report.RecordedAt.Before(windowStart),
		hasPosition:      report.Position != nil,
		hasBattery:       report.BatteryVoltage != nil,
		fix:              classifySignal(report.Fix, isTrue),
		enoughSatellites: classifySignal(report.Satellites, hasEnoughSatellites),
		ignition:         classifySignal(report.Ignition, isTrue),
		weakGSM:          classifySignal(report.GSMSignal, isWeakGSM),
		goodGSM:          classifySignal(report.GSMSignal, isGoodGSM),
		charge:           classifySignal(report.findInput(chargeInput), isZero),
		is24Volt:         classifySignal(report.MainVoltage, is24VoltSystem),
	}
	if report.MainVoltage != nil {
		class.voltage = classifyVoltage(*report.MainVoltage)
	}
	return class
}

func classifySignal[Value any](value *Value, condition func(Value) bool) optionalBool {
	return optionalBool{present: value != nil, value: value != nil && condition(*value)}
}
