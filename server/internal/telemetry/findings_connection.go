package telemetry

import "time"

const maxRecordLag = 5 * time.Minute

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

// detectOldRecords compares the newest record with the newest arrival, so that old records mixed in
// with current ones raise nothing. Keepalives are left out, since they carry the server's time.
func detectOldRecords(w *window) *evidence {
	var newestRecord, newestArrival time.Time
	for _, report := range w.arrivals {
		if !report.hasSignals() {
			continue
		}
		newestRecord = report.RecordedAt
		if report.ReceivedAt.After(newestArrival) {
			newestArrival = report.ReceivedAt
		}
	}
	lag := newestArrival.Sub(newestRecord)
	if w.isSilent() || newestArrival.Before(w.start) || lag <= maxRecordLag {
		return nil
	}
	return newEvidence(newestArrival, "Reports are arriving, but the newest is dated %s earlier.", formatDuration(lag))
}
