package telemetry

func detectNeverReported(w *window) *evidence {
	if w.hasEverReported() {
		return nil
	}
	return &evidence{sentence: "No report from this device has reached the server."}
}

func detectStopAfterPowerLoss(w *window) *evidence {
	voltage := w.snapshot.MainVoltage
	if !w.isSilent() || !voltage.satisfies(isNearZero) {
		return nil
	}
	return newEvidence(voltage.At, "Silent for %s. Its last main power reading was %s V.",
		formatDuration(w.getSilenceDuration()), formatVolts(voltage.Value))
}

func detectStopInWeakCoverage(w *window) *evidence {
	gsm := w.snapshot.GSMSignal
	if !w.isSilent() || !gsm.satisfies(isWeakGSM) {
		return nil
	}
	return newEvidence(gsm.At, "Silent for %s. Its last GSM signal was %d of 31.",
		formatDuration(w.getSilenceDuration()), gsm.Value)
}

func detectSleep(w *window) *evidence {
	last := w.snapshot
	hasBadValue := last.GSMSignal.satisfies(isWeakGSM) ||
		(last.MainVoltage.exists() && !isSupplyInRange(last.MainVoltage.Value)) ||
		last.Inputs[chargeInput].satisfies(func(charge Input) bool { return isZero(charge.Value) })
	if !w.isSilent() || hasBadValue || !last.Ignition.satisfies(isFalse) {
		return nil
	}
	return newEvidence(last.ReceivedAt, "Silent for %s. Its last values were good, with the ignition off.",
		formatDuration(w.getSilenceDuration()))
}

func detectOldRecords(w *window) *evidence {
	lag := w.recordLag
	if w.isSilent() || lag.Value <= maxRecordLag {
		return nil
	}
	return newEvidence(lag.At, "Reports are arriving, but the newest is dated %s earlier.", formatDuration(lag.Value))
}
