package telemetry

import (
	"slices"
	"time"
)

const (
	// ignitionLag is how far apart a key turn and the voltage change that it causes can be recorded.
	ignitionLag = 10 * time.Second
	// minSteadyDuration is longer than an engine cranks.
	minSteadyDuration = 10 * time.Second
	minLooseDropCount = 3
	// looseRecoveryTime of steady supply contradicts earlier drops.
	looseRecoveryTime = 5 * time.Minute
)

func detectSwitchedSupply(w *window) *evidence {
	keyOn, keyOff := w.keyOnVoltage.getLatest(), w.keyOffVoltage.getLatest()
	if !keyOn.satisfies(isSupplyInRange) || !keyOff.satisfies(isNearZero) {
		return nil
	}
	// A supply that held with the key off and failed later does not follow the ignition.
	keyOffSince := w.getIgnitionStateStart(keyOff.At, false)
	heldWithKeyOff := slices.ContainsFunc(w.keyOffVoltage, func(sample Sample[float64]) bool {
		return sample.At.Sub(keyOffSince) > ignitionLag && isSupplyInRange(sample.Value)
	})
	if heldWithKeyOff {
		return nil
	}
	return newEvidence(keyOffSince, "Power was %s V with the ignition on, and fell to %s V with it off.",
		formatVolts(keyOn.Value), formatVolts(keyOff.Value))
}

// getIgnitionStateStart returns when the ignition last entered a state that it was in at that time.
func (w *window) getIgnitionStateStart(at time.Time, isOn bool) time.Time {
	for _, change := range slices.Backward(w.ignitionChanges) {
		if change.Value == isOn && !change.At.After(at) {
			return change.At
		}
	}
	return w.ignition[0].At
}

func detectOpenPowerLead(w *window) *evidence {
	latest := w.voltage.getLatest()
	if !latest.satisfies(isNearZero) || !w.keyOnVoltage.getLatest().satisfies(isNearZero) ||
		!w.keyOffVoltage.getLatest().satisfies(isNearZero) {
		return nil
	}
	return newEvidence(latest.At, "Power is %s V with the ignition on or off, so the tracker is on its backup battery.",
		formatVolts(latest.Value))
}

func detectSupplyOutOfRange(w *window) *evidence {
	latest := w.voltage.getLatest()
	lowRun := w.voltage.getTrailingRun(func(volts float64) bool { return classifyVoltage(volts) == levelLow })
	if classifyVoltage(latest.Value) != levelHigh && lowRun.getDuration() < minSteadyDuration {
		return nil
	}
	return newEvidence(latest.At, "Power is at %s V, and needs to be 9–32 V.", formatVolts(latest.Value))
}

func detectLoosePower(w *window) *evidence {
	var drops series[float64]
	for index := 1; index < len(w.voltage); index++ {
		before, after := w.voltage[index-1], w.voltage[index]
		if isSupplyInRange(before.Value) && after.Value < minMainVolts && !w.hasKeyTurnNear(before.At, after.At) {
			drops = append(drops, after)
		}
	}
	hasRecovered := w.voltage.getTrailingRun(isSupplyInRange).getDuration() >= looseRecoveryTime
	if len(drops) < minLooseDropCount || hasRecovered {
		return nil
	}
	return newEvidence(drops.getLatest().At, "Power dropped under 9 V %d times with no key turn, most recently to %s V.",
		len(drops), formatVolts(drops.getLatest().Value))
}

func (w *window) hasKeyTurnNear(from, to time.Time) bool {
	return slices.ContainsFunc(w.ignitionChanges, func(change Sample[bool]) bool {
		isBetween := change.At.After(from) && !change.At.After(to)
		return isBetween || change.At.Sub(to).Abs() <= ignitionLag
	})
}
