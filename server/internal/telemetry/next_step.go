package telemetry

import (
	"cmp"
	"slices"

	"trackwright/internal/api"
)

// chooseNextStep returns the one thing that the installer should do now.
func chooseNextStep(w *window, signals []api.Signal, findings []api.Finding) api.NextStep {
	if len(findings) > 0 {
		finding := findings[0]
		step := api.NextStep{Status: api.SignalStatusFail, SignalKey: &finding.SignalKey, Title: finding.Cause, Detail: finding.Steps[0]}
		if finding.Code == api.FindingCodeNeverReported || finding.Code == api.FindingCodeAsleep {
			step.Status = api.SignalStatusPending
		}
		return step
	}

	signal := slices.MinFunc(signals, func(a, b api.Signal) int { return cmp.Compare(rankUrgency(a), rankUrgency(b)) })
	if !isBlocking(signal) {
		return api.NextStep{Status: api.SignalStatusPass, Title: "Every signal is good", Detail: "Run the check to finish."}
	}
	title, detail := adviseOnSignal(w, signal)
	return api.NextStep{Status: signal.Status, SignalKey: &signal.Key, Title: title, Detail: detail}
}

// rankUrgency puts what the installer can act on before what only needs time.
func rankUrgency(signal api.Signal) int {
	switch {
	case !isBlocking(signal):
		return 4
	case signal.Status == api.SignalStatusFail:
		return 0
	case signal.Availability == api.SignalAvailabilityNotSent:
		return 1
	case signal.Kind == api.SignalKindIgnition:
		return 2
	default:
		return 3
	}
}

func adviseOnSignal(w *window, signal api.Signal) (title, detail string) {
	hasFailed := signal.Status == api.SignalStatusFail
	switch {
	case signal.Availability == api.SignalAvailabilityNotSent && canBeMarkedUnsupported(w, signal):
		return signal.Label + ": the tracker isn't sending this",
			"Turn it on in the tracker's configuration, or have the operator mark it as not reported by this model."
	case signal.Availability == api.SignalAvailabilityNotSent:
		return signal.Label + ": the tracker isn't sending this",
			"Turn it on in the tracker's configuration, or have the operator set it up in the tracking cloud."
	case signal.Kind == api.SignalKindConnection:
		return "The tracker has stopped reporting", "Check its power, its SIM and the mobile coverage here."
	case signal.Kind == api.SignalKindIgnition && keepCurrent(w, w.snapshot.Ignition).satisfies(isTrue):
		return "Now turn the ignition off", "This confirms the ignition wire."
	case signal.Kind == api.SignalKindIgnition:
		return "Turn the ignition on, then off", "This confirms the ignition wire."
	case signal.Kind == api.SignalKindMainPower && hasFailed:
		return "Check the power lead and its fuse", "Then turn the ignition on and off, to test the supply both ways."
	case signal.Kind == api.SignalKindMainPower && isReported(signal):
		return "Leave the ignition off for a moment", "The check needs a power reading with the key off."
	case signal.Kind == api.SignalKindGps && hasFailed:
		return "Move the vehicle into the open", "The tracker needs a clear view of the sky."
	case signal.Kind == api.SignalKindGps:
		return "Still searching for satellites", "A first fix can take 3 minutes under open sky."
	default:
		return "Waiting for a reading: " + signal.Label, "It should come with one of the tracker's next reports."
	}
}

func canBeMarkedUnsupported(w *window, signal api.Signal) bool {
	lacksOnlySatellites := signal.Kind == api.SignalKindGps && keepCurrent(w, w.snapshot.Fix).exists()
	return lacksOnlySatellites || signal.Kind == api.SignalKindMainPower || signal.Kind == api.SignalKindGsm
}
