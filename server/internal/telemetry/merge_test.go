package telemetry_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/telemetry"
)

func TestAbsentSignalKeepsItsValueAndUpdateTime(t *testing.T) {
	live := evaluateReports(newReport(0, withVolts(12.4)), newReport(10, keyOn))

	assert.Equal(t, new(12.4), live.MainVoltage)
	assert.Equal(t, new(toTime(0)), getSignal(live, "main_power").UpdatedAt)
}

func TestSignalThatWasNeverReportedIsNull(t *testing.T) {
	live := evaluateReports(newReport(0))

	assert.Equal(t, api.Gps{}, live.Gps)
	assert.Nil(t, live.Ignition)
	assert.Nil(t, live.MainVoltage)
	assert.Nil(t, live.BatteryVoltage)
	assert.Nil(t, live.GsmSignal)
}

func TestReceivedTimeDefaultsToNowAndIsCappedAtNow(t *testing.T) {
	now := toTime(100)
	for name, test := range map[string]struct{ receivedAt, expected time.Time }{
		"absent": {time.Time{}, now},
		"future": {toTime(101), now},
		"past":   {toTime(99), toTime(99)},
	} {
		t.Run(name, func(t *testing.T) {
			var report telemetry.Report
			report.SetTimes(test.receivedAt, time.Time{}, now)
			assert.Equal(t, test.expected, report.ReceivedAt)
		})
	}
}

func TestUpdateTimeIsTheRecordedTimeWhenThatIsPlausible(t *testing.T) {
	receivedAt := toTime(0)
	oneYearEarlier := receivedAt.AddDate(-1, 0, 0)
	for name, test := range map[string]struct{ recordedAt, expected time.Time }{
		"absent":            {time.Time{}, receivedAt},
		"earlier":           {toTime(-5), toTime(-5)},
		"after receivedAt":  {toTime(5), receivedAt},
		"one year old":      {oneYearEarlier, oneYearEarlier},
		"over one year old": {oneYearEarlier.Add(-time.Second), receivedAt},
	} {
		t.Run(name, func(t *testing.T) {
			var report telemetry.Report
			report.SetTimes(receivedAt, test.recordedAt, toTime(100))
			assert.Equal(t, test.expected, report.RecordedAt)
		})
	}
}

func TestOlderValueDoesNotReplaceANewerOne(t *testing.T) {
	live := evaluateReports(newReport(10, withVolts(12.4)), newReport(0, withVolts(0), withArrival(20)))

	assert.Equal(t, new(12.4), live.MainVoltage)
}

func TestOlderValueDoesNotReplaceAnArchivedOne(t *testing.T) {
	timeline := telemetry.NewTimeline(newTimeline(newReport(10, withVolts(12.4))).GetSnapshot())

	timeline.Add(newReport(0, withVolts(0), withArrival(20)))

	assert.Equal(t, 12.4, timeline.GetSnapshot().MainVoltage.Value)
}

func TestOlderRecordAdvancesTheReceivedTime(t *testing.T) {
	live := evaluateReports(newReport(10), newReport(0, withArrival(20)))

	assert.Equal(t, new(toTime(20)), live.ReceivedAt)
}

func TestFirstIgnitionValueIsNotAChange(t *testing.T) {
	live := evaluateReports(newReport(0, keyOn), newReport(10, keyOn))

	assert.Nil(t, getSignal(live, "ignition").ChangedAt)
}

func TestIgnitionChangeFollowsTimeOrder(t *testing.T) {
	live := evaluateReports(newReport(2, keyOff, withArrival(5)), newReport(1, keyOn, withArrival(6)))

	assert.Equal(t, new(toTime(2)), getSignal(live, "ignition").ChangedAt)
}

func TestKeyTurnWithinOneSecondIsAChange(t *testing.T) {
	live := evaluateReports(newReport(0, keyOn), newReport(0, keyOff))

	assert.Equal(t, pass, getSignal(live, "ignition").Status)
}

func TestReportsWithEqualTimesKeepTheirArrivalOrder(t *testing.T) {
	for name, sequence := range map[string]reports{
		"arrival at the server": {newReport(0, keyOn), newReport(0, keyOff)},
		"arrival at the cloud":  {newReport(0, keyOff, withArrival(2)), newReport(0, keyOn, withArrival(1))},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, new(false), evaluateReports(sequence...).Ignition) })
	}
}

func TestPositionAtZeroZeroIsNoFix(t *testing.T) {
	report := newReport(0, withFix(true), withPosition(0, 0))

	report.Sanitize()

	assert.Equal(t, newReport(0, withFix(false)), report)
}

func TestGSMSignalOutsideItsScaleReplacesTheLastValueWithNull(t *testing.T) {
	for _, signal := range []int{-5, 32, 99} {
		report := newReport(10, withGSM(signal))
		report.Sanitize()

		assert.Nil(t, evaluateReports(newReport(0, withGSM(20)), report).GsmSignal, "gsmSignal %d", signal)
	}
}

func TestImpossibleValueIsDroppedAlone(t *testing.T) {
	for name, impossible := range map[string]reportOption{
		"negative voltage":    withVolts(-0.1),
		"voltage over 200":    withVolts(200.1),
		"battery over 200":    withBattery(4032),
		"latitude over 90":    withPosition(90.1, 77),
		"longitude over 180":  withPosition(12, 180.1),
		"100 satellites":      withSatellites(100),
		"negative satellites": withSatellites(-1),
	} {
		t.Run(name, func(t *testing.T) {
			report := newReport(0, keyOn, impossible)
			assert.Equal(t, 1, report.Sanitize())
			assert.Equal(t, newReport(0, keyOn), report)
		})
	}
}

func TestValuesAtTheLimitsOfThePossibleAreKept(t *testing.T) {
	report := newReport(0, withVolts(200), withBattery(0), withPosition(-90, 180), withSatellites(99))

	assert.Zero(t, report.Sanitize())
}

func TestSnapshotKeepsThe128NewestInputs(t *testing.T) {
	var snapshot telemetry.Snapshot
	for index := range 129 {
		snapshot.Merge(newReport(index, withInput(fmt.Sprint("in", index), true)))
	}

	assert.Len(t, snapshot.Inputs, 128)
	assert.NotContains(t, snapshot.Inputs, "in0")
}
