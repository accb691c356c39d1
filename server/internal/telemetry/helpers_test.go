package telemetry_test

import (
	"time"

	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/telemetry"
)

const (
	pass    = api.SignalStatusPass
	fail    = api.SignalStatusFail
	pending = api.SignalStatusPending
)

// toTime converts seconds since the start of a test's install.
func toTime(second int) time.Time {
	return time.Date(2027, time.January, 9, 10, 0, second, 0, time.UTC)
}

type (
	reports      = []*telemetry.Report
	reportOption func(*telemetry.Report)
)

// newReport returns a report that was recorded and received at that second.
func newReport(second int, options ...reportOption) *telemetry.Report {
	report := &telemetry.Report{ReceivedAt: toTime(second), RecordedAt: toTime(second)}
	for _, apply := range options {
		apply(report)
	}
	return report
}

var keyOn, keyOff = withIgnition(true), withIgnition(false)

func withIgnition(isOn bool) reportOption {
	return func(report *telemetry.Report) { report.Ignition = &isOn }
}

func withVolts(volts float64) reportOption {
	return func(report *telemetry.Report) { report.MainVoltage = &volts }
}

func withBattery(volts float64) reportOption {
	return func(report *telemetry.Report) { report.BatteryVoltage = &volts }
}

func withFix(hasFix bool) reportOption {
	return func(report *telemetry.Report) { report.Fix = &hasFix }
}

func withSatellites(count int) reportOption {
	return func(report *telemetry.Report) { report.Satellites = &count }
}

func withPosition(lat, lon float64) reportOption {
	return func(report *telemetry.Report) { report.Position = &telemetry.Position{Lat: lat, Lon: lon} }
}

func withGPSAge(age time.Duration) reportOption {
	return func(report *telemetry.Report) { report.GPSAge = age }
}

func withGSM(signal int) reportOption {
	return func(report *telemetry.Report) { report.GSMSignal = &signal }
}

func withInput(name string, isOn bool) reportOption {
	return func(report *telemetry.Report) {
		report.Inputs = append(report.Inputs, telemetry.NewBinaryInput(name, isOn))
	}
}

func withArrival(second int) reportOption {
	return func(report *telemetry.Report) { report.ReceivedAt = toTime(second) }
}

func withGoodReception(report *telemetry.Report) {
	report.Fix, report.Satellites, report.GSMSignal = new(true), new(9), new(20)
}

func newTimeline(sequence ...*telemetry.Report) *telemetry.Timeline {
	timeline := telemetry.NewTimeline(telemetry.Snapshot{})
	timeline.Add(sequence...)
	return timeline
}

// evaluateReports judges a device with default settings, as its last report arrives.
func evaluateReports(sequence ...*telemetry.Report) api.LiveSnapshot {
	return evaluateWithSettings(telemetry.Settings{}, sequence...)
}

func evaluateWithSettings(settings telemetry.Settings, sequence ...*telemetry.Report) api.LiveSnapshot {
	timeline := newTimeline(sequence...)
	return timeline.Evaluate("", settings, timeline.GetSnapshot().ReceivedAt)
}

func evaluateAtSecond(second int, sequence ...*telemetry.Report) api.LiveSnapshot {
	return newTimeline(sequence...).Evaluate("", telemetry.Settings{}, toTime(second))
}

func markUnsupported(signals ...api.UnsupportedSignal) telemetry.Settings {
	return telemetry.Settings{UnsupportedSignals: signals}
}

func getSignal(live api.LiveSnapshot, key string) api.Signal {
	return lo.Must(lo.Find(live.Signals, func(signal api.Signal) bool { return signal.Key == key }))
}

func getFindingCodes(live api.LiveSnapshot) []api.FindingCode {
	return lo.Map(live.Findings, func(finding api.Finding, _ int) api.FindingCode { return finding.Code })
}

// buildHealthyInstall returns a key turn that passes the check, over seconds 0 to 10.
func buildHealthyInstall() reports {
	return reports{
		newReport(0, withGoodReception, keyOn, withVolts(14.1)),
		newReport(10, withGoodReception, keyOff, withVolts(12.6)),
	}
}
