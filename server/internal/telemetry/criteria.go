package telemetry

import (
	"maps"
	"slices"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"trackwright/internal/api"
)

func judgeSignals(w *window) []api.Signal {
	signals := make([]api.Signal, 0, len(signalTexts)+len(w.snapshot.Inputs))
	signals = append(signals, judgeConnection(w), judgeGPS(w), judgeMainPower(w), judgeGSM(w), judgeIgnition(w))
	otherNames := slices.Sorted(maps.Keys(w.snapshot.Inputs))
	for _, name := range w.settings.RequiredSignals {
		// A stock list and a tracker need not agree on letter case.
		if index := slices.IndexFunc(otherNames, func(other string) bool { return strings.EqualFold(other, name) }); index >= 0 {
			name = otherNames[index]
			otherNames = slices.Delete(otherNames, index, index+1)
		}
		signals = append(signals, judgeInput(w, name))
	}
	signals = append(signals, judgeBattery(w))
	for _, name := range otherNames {
		signal := judgeInput(w, name)
		signal.Required, signal.Requirement = false, "Not part of the check"
		signals = append(signals, signal)
	}
	return signals
}

// describeSignal returns a pending criterion that shows the latest value, however old it is.
func describeSignal[Value any](w *window, kind api.SignalKind, latest Sample[Value], format func(Value) string) api.Signal {
	text := signalTexts[kind]
	signal := api.Signal{
		Key: string(kind), Kind: kind, Label: text.label, Requirement: text.requirement,
		Required: true, Status: api.SignalStatusPending, Availability: w.getMissingAvailability(w.start),
	}
	if latest.exists() {
		signal.Value, signal.UpdatedAt = new(format(latest.Value)), new(latest.At)
	}
	if latest.exists() && text.unit != "" {
		signal.Unit = new(text.unit)
	}
	if keepCurrent(w, latest).exists() {
		signal.Availability = api.SignalAvailabilityReported
	}
	return signal
}

func isReported(signal api.Signal) bool {
	return signal.Availability == api.SignalAvailabilityReported
}

func toStatus(passes bool) api.SignalStatus {
	if passes {
		return api.SignalStatusPass
	}
	return api.SignalStatusFail
}

func judgeConnection(w *window) api.Signal {
	lastContact := Sample[string]{Value: formatConnection(w.getSilenceDuration()), At: w.snapshot.ReceivedAt}
	signal := describeSignal(w, api.SignalKindConnection, lastContact, func(state string) string { return state })
	if w.hasEverReported() {
		signal.Availability, signal.Status = api.SignalAvailabilityReported, toStatus(!w.isSilent())
	}
	return signal
}

func judgeGPS(w *window) api.Signal {
	fix, satellites := keepCurrent(w, w.snapshot.Fix), keepCurrent(w, w.snapshot.Satellites)
	signal := describeSignal(w, api.SignalKindGps, w.snapshot.Satellites, strconv.Itoa)
	if fix.exists() && !satellites.exists() {
		signal.Value, signal.Unit, signal.UpdatedAt = new(formatFix(fix.Value)), nil, new(fix.At)
	}

	isSearching := w.isGPSSearching()
	switch {
	case isSearching && w.getGPSSearchDuration() > settlingTime:
		signal.Availability, signal.Status = api.SignalAvailabilityReported, api.SignalStatusFail
		signal.Note = new("No usable fix")
	case isSearching:
		signal.Availability, signal.Note = api.SignalAvailabilityReported, new("Still searching")
	case !fix.exists():
		signal.Availability = w.getMissingAvailability(w.start)
	case satellites.exists():
		signal.Status = api.SignalStatusPass
	case w.isUnsupported(api.UnsupportedSignalSatellites):
		signal.Availability, signal.Status = api.SignalAvailabilityUnsupported, api.SignalStatusPass
	}
	return signal
}

func judgeMainPower(w *window) api.Signal {
	signal := describeSignal(w, api.SignalKindMainPower, w.snapshot.MainVoltage, formatVolts)
	keyOff := w.keyOffVoltage.getLatest()
	switch {
	case !isReported(signal) && w.isUnsupported(api.UnsupportedSignalMainVoltage):
		return judgeCharge(w, signal)
	case !isReported(signal):
		return signal
	case !isSupplyInRange(w.snapshot.MainVoltage.Value):
		signal.Status = api.SignalStatusFail
	case !keyOff.exists():
		signal.Note = new("Needs a key-off reading")
	case !isSupplyInRange(keyOff.Value):
		signal.Status, signal.Note = api.SignalStatusFail, new(formatVolts(keyOff.Value)+" V with the key off")
	default:
		signal.Status = api.SignalStatusPass
	}
	return signal
}

// judgeCharge judges main power on a model that reports no voltage.
func judgeCharge(w *window, signal api.Signal) api.Signal {
	latest := keepCurrent(w, w.snapshot.Inputs[chargeInput])
	keyOff := newSeries(filterByIgnition(w.reports, false),
		func(report *Report) *float64 { return report.findInput(chargeInput) }).getLatest()

	signal.Value, signal.Unit, signal.UpdatedAt = nil, nil, nil
	signal.Availability, signal.Status = api.SignalAvailabilityUnsupported, api.SignalStatusFail
	switch {
	case latest.exists() && isZero(latest.Value.Value):
		signal.Note = new("Running on its own battery")
	case keyOff.satisfies(isZero):
		signal.Note = new("No supply with the key off")
	default:
		signal.Status = api.SignalStatusPass
	}
	return signal
}

func judgeGSM(w *window) api.Signal {
	latest := w.snapshot.GSMSignal
	if latest.Value == GSMUnknown {
		latest = Sample[int]{}
	}
	signal := describeSignal(w, api.SignalKindGsm, latest, strconv.Itoa)
	switch {
	case isReported(signal):
		signal.Status = toStatus(isGoodGSM(latest.Value))
	case w.isUnsupported(api.UnsupportedSignalGsmSignal):
		signal.Availability, signal.Status = api.SignalAvailabilityUnsupported, api.SignalStatusPass
	default:
		lastKnown := newSeries(w.reports, getGSMLevel).getLatest()
		signal.Availability = w.getMissingAvailability(lastKnown.At)
	}
	return signal
}

func judgeIgnition(w *window) api.Signal {
	signal := describeSignal(w, api.SignalKindIgnition, w.snapshot.Ignition, formatSwitch)
	if change := lo.LastOrEmpty(w.ignitionChanges); change.exists() {
		signal.Status, signal.ChangedAt = api.SignalStatusPass, new(change.At)
	}
	return signal
}

func judgeInput(w *window, name string) api.Signal {
	signal := describeSignal(w, api.SignalKindInput, w.snapshot.Inputs[name], formatInput)
	signal.Key, signal.Label = getInputKey(name), getInputLabel(name)
	if isReported(signal) {
		signal.Status = api.SignalStatusPass
	}
	return signal
}

func judgeBattery(w *window) api.Signal {
	signal := describeSignal(w, api.SignalKindBattery, w.snapshot.BatteryVoltage, formatVolts)
	signal.Required = false
	if isReported(signal) {
		signal.Status = toStatus(w.snapshot.BatteryVoltage.Value >= minBatteryVolts)
	}
	return signal
}
