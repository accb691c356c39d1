package simulator_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/simulator"
	"trackwright/internal/ingest"
	"trackwright/internal/telemetry"
)

const reportInterval = 3 * time.Second

// simulation feeds a tracker's reports through the Traccar converter, on a simulated clock.
type simulation struct {
	tracker  simulator.Tracker
	timeline *telemetry.Timeline
	now      time.Time
	// live is the latest evaluation, and seenFindings has those of every evaluation so far.
	live         api.LiveSnapshot
	seenFindings []api.Finding
}

func newSimulation(is24Volt bool) *simulation {
	return &simulation{
		tracker:  simulator.Tracker{Serial: "009990000000011", Is24Volt: is24Volt},
		timeline: telemetry.NewTimeline(telemetry.Snapshot{}),
		now:      time.Date(2027, time.January, 9, 10, 0, 0, 0, time.UTC),
	}
}

func (s *simulation) holdControls(controls simulator.Controls, duration time.Duration) {
	s.tracker.SetControls(controls)
	for range duration / reportInterval {
		s.now = s.now.Add(reportInterval)
		if body := s.tracker.BuildNextReport(s.now); body != nil {
			s.timeline.Add(&lo.Must(ingest.ParseTraccar(body, s.now))[0].Report)
		}
		s.live = s.timeline.Evaluate(s.tracker.Serial, telemetry.Settings{}, s.now)
		s.seenFindings = append(s.seenFindings, s.live.Findings...)
	}
}

// playKeyTurn runs the engine once, then waits longer than any finding takes to appear or clear.
func (s *simulation) playKeyTurn(fault api.FindingCode) {
	s.holdControls(simulator.Controls{Fault: fault}, 30*time.Second)
	s.holdControls(simulator.Controls{Fault: fault, IsKeyOn: true}, 30*time.Second)
	s.holdControls(simulator.Controls{Fault: fault}, 5*time.Minute)
}

func runForEachFault(t *testing.T, test func(t *testing.T, install *simulation, fault api.FindingCode)) {
	t.Helper()
	require.Len(t, simulator.Faults, 13)
	for _, fault := range simulator.Faults {
		for _, volts := range []int{12, 24} {
			t.Run(fmt.Sprintf("%s at %d V", fault, volts), func(t *testing.T) { test(t, newSimulation(volts == 24), fault) })
		}
	}
}

func TestFaultRaisesItsFindingFirst(t *testing.T) {
	runForEachFault(t, func(t *testing.T, install *simulation, fault api.FindingCode) {
		install.playKeyTurn(fault)

		require.NotEmpty(t, install.live.Findings)
		assert.Equal(t, fault, install.live.Findings[0].Code)
	})
}

func TestFindingHasACauseEvidenceAndTwoToFourSteps(t *testing.T) {
	runForEachFault(t, func(t *testing.T, install *simulation, fault api.FindingCode) {
		install.playKeyTurn(fault)

		finding := lo.FirstOrEmpty(install.live.Findings)
		assert.NotEmpty(t, finding.Cause)
		assert.NotEmpty(t, finding.Evidence)
		assert.Contains(t, []int{2, 3, 4}, len(finding.Steps))
	})
}

func TestFindingClearsOnceItsFaultIsRepaired(t *testing.T) {
	runForEachFault(t, func(t *testing.T, install *simulation, fault api.FindingCode) {
		install.playKeyTurn(fault)

		install.playKeyTurn("")

		assert.Empty(t, install.live.Findings)
	})
}

func TestCheckPassesOnceAFaultIsRepaired(t *testing.T) {
	runForEachFault(t, func(t *testing.T, install *simulation, fault api.FindingCode) {
		install.playKeyTurn(fault)

		install.playKeyTurn("")

		assert.True(t, install.live.Passed)
	})
}

func TestHealthyTrackerRaisesNoFindingAtAnyMoment(t *testing.T) {
	for _, is24Volt := range []bool{false, true} {
		install := newSimulation(is24Volt)

		install.playKeyTurn("")

		assert.Empty(t, install.seenFindings, "is24Volt %t", is24Volt)
	}
}

func TestPausedTrackerSendsNothing(t *testing.T) {
	tracker := simulator.Tracker{Controls: simulator.Controls{IsPaused: true}}

	assert.Nil(t, tracker.BuildNextReport(time.Now()))
}
