package telemetry

import (
	"maps"
	"slices"
	"time"

	"trackwright/internal/api"
)

// Evaluate judges the timeline at now. Both the stream and the stored check use its result.
func (t *Timeline) Evaluate(deviceSerial string, settings Settings, now time.Time) api.LiveSnapshot {
	w := t.buildWindow(settings, now)
	live := describeSnapshot(w.snapshot)
	live.DeviceSerial = deviceSerial
	live.ServerTime = now.UTC()
	live.CheckWindowStartedAt = w.start.UTC()
	live.Signals = judgeSignals(w)
	live.Findings = diagnoseFaults(w)
	live.NextStep = chooseNextStep(w, live.Signals, live.Findings)
	live.Passed = !slices.ContainsFunc(live.Signals, isBlocking)
	return live
}

// GetCheckResult returns the install check's view of an evaluation.
func GetCheckResult(live api.LiveSnapshot) api.CheckResult {
	result := api.CheckResult{
		Passed:    live.Passed,
		CheckedAt: live.ServerTime,
		Criteria:  slices.DeleteFunc(slices.Clone(live.Signals), func(signal api.Signal) bool { return !signal.Required }),
		Findings:  live.Findings,
	}
	// An earlier position can be that of another vehicle.
	if live.Position != nil && !live.Position.RecordedAt.Before(live.CheckWindowStartedAt) {
		result.Position = live.Position
	}
	return result
}

func isBlocking(signal api.Signal) bool {
	return signal.Required && signal.Status != api.SignalStatusPass
}

func describeSnapshot(snapshot Snapshot) api.LiveSnapshot {
	live := api.LiveSnapshot{
		Gps:            api.Gps{Fix: toPointer(snapshot.Fix), Sats: toPointer(snapshot.Satellites)},
		Ignition:       toPointer(snapshot.Ignition),
		MainVoltage:    toPointer(snapshot.MainVoltage),
		BatteryVoltage: toPointer(snapshot.BatteryVoltage),
		Inputs:         []api.Input{},
	}
	if !snapshot.ReceivedAt.IsZero() {
		live.ReceivedAt = new(snapshot.ReceivedAt)
	}
	if snapshot.GSMSignal.Value != GSMUnknown {
		live.GsmSignal = toPointer(snapshot.GSMSignal)
	}
	if position := snapshot.Position; position.exists() {
		live.Position = &api.Position{Lat: position.Value.Lat, Lon: position.Value.Lon, RecordedAt: position.At}
		live.Gps.Lat, live.Gps.Lon = &live.Position.Lat, &live.Position.Lon
	}
	for _, name := range slices.Sorted(maps.Keys(snapshot.Inputs)) {
		input := snapshot.Inputs[name].Value
		if input.Binary {
			live.Inputs = append(live.Inputs, api.Input{Name: name, Value: input.Value != 0})
		} else {
			live.Inputs = append(live.Inputs, api.Input{Name: name, Value: input.Value})
		}
	}
	return live
}

func toPointer[Value any](sample Sample[Value]) *Value {
	if !sample.exists() {
		return nil
	}
	return new(sample.Value)
}
