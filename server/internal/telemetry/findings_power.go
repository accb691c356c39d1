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
	keyOffSince := w.getKeyOffStart(keyOff.At)
	var changedWithoutKeyTurn bool
	if keyOn.At.After(keyOff.At) {
		// The supply came back with the key already on, as when a fuse is replaced.
		changedWithoutKeyTurn = w.keyOnVoltage.getSamplesAfter(keyOff.At).contains(isNearZero)
	} else {
		// The supply held with the key off and failed later, as when a fuse blows.
		changedWithoutKeyTurn = w.keyOffVoltage.getSamplesAfter(keyOffSince.Add(ignitionLag)).contains(isSupplyInRange)
	}
	if changedWithoutKeyTurn {
		return nil
	}
	return newEvidence(keyOffSince, "Power was %s V with the ignition on, and fell to %s V with it off.",
		formatVolts(keyOn.Value), formatVolts(keyOff.Value))
}

// getKeyOffStart returns the start of the key-off period that includes at.
func (w *window) getKeyOffStart(at time.Time) time.Time {
	for _, change := range slices.Backward(w.ignitionChanges) {
		if !change.Value && !change.At.After(at) {
			return change.At
		}
	}
	return w.ignition.getEarliest().At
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
	hasRecovered := w.voltage.getTrailingRun(isSupplyInRange).getDuration() >= looseRecoveryTime
	// Without the ignition signal, a key turn's drop cannot be told from a loose connection's.
	if hasRecovered || !w.voltage.contains(isUnderRange) || !w.ignition.getLatest().exists() {
		return nil
	}
	var drops []Sample[float64]
	samples := slices.Collect(w.voltage.iterateSamples)
	for index := 1; index < len(samples); index++ {
		before, after := samples[index-1], samples[index]
		isDrop := isSupplyInRange(before.Value) && isUnderRange(after.Value)
		if isDrop && !w.hasKeyTurnNear(before.At, after.At) && !isEngineStart(before.Value, samples[index:]) {
			drops = append(drops, after)
		}
	}
	if len(drops) < minLooseDropCount {
		return nil
	}
	latest := drops[len(drops)-1]
	return newEvidence(latest.At, "Power dropped under 9 V %d times with no key turn, most recently to %s V.",
		len(drops), formatVolts(latest.Value))
}

// isEngineStart reports whether the voltage comes back from a drop at charging level.
func isEngineStart(voltsBeforeDrop float64, samplesSinceDrop []Sample[float64]) bool {
	for _, sample := range samplesSinceDrop {
		if isSupplyInRange(sample.Value) {
			return isRiseToCharging(voltsBeforeDrop, sample.Value)
		}
	}
	return false
}

func (w *window) hasKeyTurnNear(from, to time.Time) bool {
	return slices.ContainsFunc(w.ignitionChanges, func(change Sample[bool]) bool {
		isBetween := change.At.After(from) && !change.At.After(to)
		return isBetween || change.At.Sub(to).Abs() <= ignitionLag
	})
}
