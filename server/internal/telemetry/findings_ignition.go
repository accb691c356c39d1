package telemetry

import "slices"

func isResting(volts float64) bool { return classifyVoltage(volts) == levelResting }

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
	baselineIndex := slices.IndexFunc(w.keyOffVoltage, func(sample Sample[float64]) bool {
		return isResting(sample.Value) || classifyVoltage(sample.Value) == levelIntermediate
	})
	if baselineIndex < 0 {
		return nil
	}
	for _, sample := range w.keyOffVoltage[baselineIndex:] {
		if classifyVoltage(sample.Value) == levelCharging {
			return newEvidence(sample.At, "Power rose from %s V to %s V as the engine ran, but the ignition stayed Off.",
				formatVolts(w.keyOffVoltage[baselineIndex].Value), formatVolts(sample.Value))
		}
	}
	return nil
}
