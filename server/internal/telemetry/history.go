package telemetry

import (
	"maps"
	"slices"
	"time"

	"trackwright/internal/api"
)

// GetHistory returns each signal's values over the 15 minutes before now, with its limits.
func (t *Timeline) GetHistory(now time.Time) api.SignalHistory {
	from := now.Add(-checkWindowLength)
	reports := getReportsSince(t.reports, from)
	collectPoints := func(getValue func(*Report) *float64) []api.SignalPoint {
		points := []api.SignalPoint{}
		for sample := range newSeries(reports, getValue).iterateSamples {
			points = append(points, api.SignalPoint{At: sample.At, Value: sample.Value})
		}
		return points
	}

	allSeries := []api.SignalSeries{
		{Key: string(api.SignalKindConnection), Binary: true, Points: t.collectArrivals(from)},
		{Key: string(api.SignalKindIgnition), Binary: true, Points: collectPoints(getIgnitionLevel)},
		{Key: string(api.SignalKindGps), LowerLimit: new(float64(minSatellites)), Points: collectPoints(getSatelliteCount)},
		{Key: string(api.SignalKindGsm), LowerLimit: new(float64(minGSMSignal)), Points: collectPoints(getGSMLevel)},
		{
			Key: string(api.SignalKindMainPower), LowerLimit: new(minMainVolts), UpperLimit: new(maxMainVolts),
			Points: collectPoints(getMainVoltage),
		},
		{
			Key: string(api.SignalKindBattery), LowerLimit: new(minBatteryVolts),
			Points: collectPoints(func(report *Report) *float64 { return report.BatteryVoltage }),
		},
	}
	inputs := t.GetSnapshot().Inputs
	for _, name := range slices.Sorted(maps.Keys(inputs)) {
		allSeries = append(allSeries, api.SignalSeries{
			Key: getInputKey(name), Binary: inputs[name].Value.Binary,
			Points: collectPoints(func(report *Report) *float64 { return report.findInput(name) }),
		})
	}
	return api.SignalHistory{From: from.UTC(), To: now.UTC(), Series: allSeries}
}

func (t *Timeline) collectArrivals(from time.Time) []api.SignalPoint {
	points := []api.SignalPoint{}
	for _, report := range t.reports {
		if !report.ReceivedAt.Before(from) {
			points = append(points, api.SignalPoint{At: report.ReceivedAt, Value: 1})
		}
	}
	slices.SortFunc(points, func(a, b api.SignalPoint) int { return a.At.Compare(b.At) })
	return points
}

func getIgnitionLevel(report *Report) *float64 {
	if report.Ignition == nil {
		return nil
	}
	return new(toNumber(*report.Ignition))
}

func getSatelliteCount(report *Report) *float64 {
	if report.Satellites == nil {
		return nil
	}
	return new(float64(*report.Satellites))
}

func getGSMLevel(report *Report) *float64 {
	if report.GSMSignal == nil || *report.GSMSignal == GSMUnknown {
		return nil
	}
	return new(float64(*report.GSMSignal))
}
