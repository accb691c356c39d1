package telemetry_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"trackwright/internal/api"
	"trackwright/internal/telemetry"
)

// drawOption returns an option with one of the values, or one that leaves the signal out.
func drawOption[Value any](t *rapid.T, label string, toOption func(Value) reportOption, values ...Value) reportOption {
	index := rapid.IntRange(0, len(values)).Draw(t, label)
	if index == len(values) {
		return func(*telemetry.Report) {}
	}
	return toOption(values[index])
}

// drawSignals picks values from both sides of each threshold.
func drawSignals(t *rapid.T) []reportOption {
	return []reportOption{
		drawOption(t, "ignition", withIgnition, false, true),
		drawOption(t, "volts", withVolts, 12.6, 0.1, 14.1, 7, 12.9, 13.1, 13.4, 16, 25.2, 26.3, 28.2, 40),
		drawOption(t, "battery", withBattery, 3.2, 4.1),
		drawOption(t, "fix", withFix, true, false),
		drawOption(t, "satellites", withSatellites, 9, 2),
		drawOption(t, "gpsAge", withGPSAge, 0, 0, 4*time.Second, time.Hour),
		drawOption(t, "gsm", withGSM, 20, 5, telemetry.GSMUnknown),
		drawOption(t, "charge", func(isOn bool) reportOption { return withInput("charge", isOn) }, true, false),
		drawOption(t, "in1", func(isOn bool) reportOption { return withInput("in1", isOn) }, true),
	}
}

// drawReports returns reports with distinct arrival times, in arrival order. They come in runs that
// differ in one signal, where a wrongly dropped report shows. That signal is usually the voltage or
// the ignition, whose history most rules read.
func drawReports(t *rapid.T) (sequence reports) {
	const ignitionIndex, voltsIndex = 0, 1
	second, signals := 0, drawSignals(t)
	signalIndexes := rapid.OneOf(rapid.Just(voltsIndex), rapid.Just(ignitionIndex), rapid.IntRange(0, len(signals)-1))
	for _, index := range rapid.SliceOfN(signalIndexes, 15, 25).Draw(t, "changedSignals") {
		signals[index] = drawSignals(t)[index]
		interval := rapid.SampledFrom([]int{3, 7, 1, 0, 40}).Draw(t, "interval")
		lag := rapid.SampledFrom([]int{0, 0, 0, 2, 7200}).Draw(t, "lag")
		for range rapid.SampledFrom([]int{4, 1, 2, 8, 30}).Draw(t, "runLength") {
			second += interval
			report := newReport(second-lag, signals...)
			report.ReceivedAt = toTime(second).Add(time.Duration(len(sequence)) * time.Microsecond)
			sequence = append(sequence, report)
		}
	}
	return sequence
}

func drawSettings(t *rapid.T) telemetry.Settings {
	settings := rapid.SampledFrom([]telemetry.Settings{{}, allUnsupported, {RequiredSignals: []string{"in1"}}}).Draw(t, "settings")
	settings.CheckWindowStartedAt = toTime(rapid.IntRange(0, 300).Draw(t, "restartSecond"))
	return settings
}

func listVerdicts(live api.LiveSnapshot) []string {
	verdicts := []string{fmt.Sprint(getFindingCodes(live))}
	for _, signal := range live.Signals {
		verdicts = append(verdicts, fmt.Sprintf("%s %s %s", signal.Key, signal.Status, signal.Availability))
	}
	return verdicts
}

func TestCompactKeepsStatusesAndFindingCodes(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		timeline, settings := newTimeline(drawReports(t)...), drawSettings(t)
		now := timeline.GetSnapshot().ReceivedAt.Add(time.Duration(rapid.IntRange(0, 1000).Draw(t, "silence")) * time.Second)
		expected := listVerdicts(timeline.Evaluate("", settings, now))

		timeline.Compact(settings, now)

		require.Equal(t, expected, listVerdicts(timeline.Evaluate("", settings, now)))
	})
}

// replayWithCompaction evaluates each report's arrival on a full and on a compacted timeline.
func replayWithCompaction(sequence reports, settings telemetry.Settings, compare func(full, compacted api.LiveSnapshot)) {
	full, compacted := newTimeline(), newTimeline()
	for _, report := range sequence {
		now := report.ReceivedAt
		full.Add(report)
		compacted.Add(report)
		compare(full.Evaluate("", settings, now), compacted.Evaluate("", settings, now))
		compacted.Compact(settings, now)
	}
}

func TestRepeatedCompactKeepsStatusesAndFindingCodesWhileTheWindowStartIsFixed(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		settings := drawSettings(t)
		replayWithCompaction(drawReports(t), settings, func(full, compacted api.LiveSnapshot) {
			if full.CheckWindowStartedAt.Equal(settings.CheckWindowStartedAt) {
				require.Equal(t, listVerdicts(full), listVerdicts(compacted))
			}
		})
	})
}

func TestRepeatedCompactNeverChangesWhetherTheCheckPasses(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		replayWithCompaction(drawReports(t), drawSettings(t), func(full, compacted api.LiveSnapshot) {
			require.Equal(t, full.Passed, compacted.Passed)
		})
	})
}

func TestCompactThinsASteadyRunOfReports(t *testing.T) {
	timeline := newTimeline()
	for second := range 1800 {
		timeline.Add(newKeyOffReport(second, 12.6))
	}

	timeline.Compact(telemetry.Settings{}, toTime(1800))

	require.Less(t, len(timeline.GetHistory(toTime(1800)).Series[0].Points), 100)
}

func TestCompactKeepsTheNewestArrivalAmongOldRecords(t *testing.T) {
	timeline := newTimeline(
		newReport(-292, keyOff, withArrival(0)), newReport(-290, keyOff, withArrival(1)), newReport(-291, keyOff, withArrival(30)))

	timeline.Compact(telemetry.Settings{}, toTime(60))

	require.Contains(t, getFindingCodes(timeline.Evaluate("", telemetry.Settings{}, toTime(60))), api.FindingCodeOldRecords)
}

func TestArrivalOrderAndDuplicatesDoNotChangeTheResult(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		sequence, settings := drawReports(t), drawSettings(t)
		duplicates := rapid.SliceOf(rapid.SampledFrom(sequence)).Draw(t, "duplicates")
		shuffled := rapid.Permutation(slices.Concat(sequence, duplicates)).Draw(t, "shuffled")

		require.Equal(t, evaluateWithSettings(settings, sequence...), evaluateWithSettings(settings, shuffled...))
	})
}

func TestAddingReportsOneByOneGivesTheSameResultAsAddingThemTogether(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		sequence, settings := drawReports(t), drawSettings(t)
		expected := evaluateWithSettings(settings, sequence...)

		timeline := newTimeline()
		for _, report := range rapid.Permutation(sequence).Draw(t, "shuffled") {
			timeline.Add(report)
		}

		require.Equal(t, expected, timeline.Evaluate("", settings, expected.ServerTime))
	})
}
