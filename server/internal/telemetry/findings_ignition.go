package telemetry

func detectIgnitionOnConstantPower(w *window) *evidence {
	duration := min(w.ignition.getDuration(), w.voltage.getTrailingRun(isResting).getDuration())
	if w.ignition.contains(isFalse) || duration < settlingTime {
		return nil
	}
	latest := w.voltage.getLatest()
	return newEvidence(latest.At, "The ignition has read On for %s, while %s V shows that the engine is stopped.",
		formatDuration(duration), formatVolts(latest.Value))
}

func detectIgnitionNotConnected(w *window) *evidence {
	if w.ignition.contains(isTrue) {
		return nil
	}
	// A bench supply can sit at charging level, so only a rise shows a running engine.
	var baseline Sample[float64]
	for sample := range w.keyOffVoltage.iterateSamples {
		if isRiseToCharging(baseline.Value, sample.Value) {
			return newEvidence(sample.At, "Power rose from %s V to %s V as the engine ran, but the ignition stayed Off.",
				formatVolts(baseline.Value), formatVolts(sample.Value))
		}
		if isBelowCharging(sample.Value) && !baseline.satisfies(isResting) {
			baseline = sample
		}
	}
	return nil
}
