package telemetry

func detectCoveredAntenna(w *window) *evidence {
	satellites, gsm := keepCurrent(w, w.snapshot.Satellites), keepCurrent(w, w.snapshot.GSMSignal)
	if satellites.satisfies(hasEnoughSatellites) || !gsm.satisfies(isGoodGSM) {
		return nil
	}
	searchDuration := w.getGPSSearchDuration()
	if searchDuration <= settlingTime {
		return nil
	}
	return newEvidence(w.snapshot.ReceivedAt, "Under 4 satellites for %s, while the mobile signal is good.",
		formatDuration(searchDuration))
}

func detectWeakMobileSignal(w *window) *evidence {
	gsm := keepCurrent(w, w.snapshot.GSMSignal)
	if !gsm.satisfies(isWeakGSM) {
		return nil
	}
	return newEvidence(gsm.At, "The GSM signal is %d of 31, and needs to be 10 or more.", gsm.Value)
}
