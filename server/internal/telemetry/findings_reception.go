package telemetry

func detectCoveredAntenna(w *window) *evidence {
	satellites, gsm := keepCurrent(w, w.snapshot.Satellites), keepCurrent(w, w.snapshot.GSMSignal)
	searchDuration := w.getGPSSearchDuration()
	if !w.isGPSSearching() || searchDuration <= settlingTime ||
		satellites.satisfies(hasEnoughSatellites) || !gsm.satisfies(isGoodGSM) {
		return nil
	}
	symptom := "Under 4 satellites"
	if !satellites.exists() {
		symptom = "No GPS fix"
	}
	return newEvidence(w.snapshot.ReceivedAt, "%s for %s, while the mobile signal is good.", symptom, formatDuration(searchDuration))
}

func detectWeakMobileSignal(w *window) *evidence {
	gsm := keepCurrent(w, w.snapshot.GSMSignal)
	if !gsm.satisfies(isWeakGSM) {
		return nil
	}
	return newEvidence(gsm.At, "The GSM signal is %d of 31, and needs to be 10 or more.", gsm.Value)
}
