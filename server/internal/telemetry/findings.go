package telemetry

import (
	"fmt"
	"time"

	"trackwright/internal/api"
)

// evidence is what a rule measured.
type evidence struct {
	sentence   string
	observedAt *time.Time
}

func newEvidence(observedAt time.Time, format string, args ...any) *evidence {
	return &evidence{sentence: fmt.Sprintf(format, args...), observedAt: &observedAt}
}

// rule names one fault. detect returns nil when the fault is absent.
type rule struct {
	code   api.FindingCode
	signal api.SignalKind
	detect func(*window) *evidence
	cause  string
	steps  []string
}

func diagnoseFaults(w *window) []api.Finding {
	findings := []api.Finding{}
	for _, rule := range rules {
		if found := rule.detect(w); found != nil {
			findings = append(findings, api.Finding{
				Code: rule.code, SignalKey: string(rule.signal), Cause: rule.cause,
				Evidence: found.sentence, ObservedAt: found.observedAt, Steps: rule.steps,
			})
		}
	}
	return findings
}

// rules is in priority order.
var rules = []rule{
	{api.FindingCodeNeverReported, api.SignalKindConnection, detectNeverReported,
		"The tracker has never reported", []string{
			"Check that it has power and its light is on.",
			"Check that the SIM is in, active and has no PIN.",
			"Check the APN in the tracker's settings.",
			"Check the server address and port in its settings.",
		}},
	{api.FindingCodeStoppedAfterPowerLoss, api.SignalKindConnection, detectStopAfterPowerLoss,
		"Stopped after losing power", []string{
			"Check the fuse in the tracker's power lead.",
			"Measure the supply at the tracker's plug, with the key out.",
			"Restore power and give it two minutes to reconnect.",
		}},
	{api.FindingCodeStoppedInWeakCoverage, api.SignalKindConnection, detectStopInWeakCoverage,
		"Stopped in weak mobile coverage", []string{
			"Move the vehicle into the open.",
			"Keep the tracker clear of metal panels.",
			"Check that the SIM's network covers this area.",
		}},
	{api.FindingCodeAsleep, api.SignalKindConnection, detectSleep,
		"The tracker is probably asleep", []string{
			"Turn the ignition on to wake it.",
			"If it stays silent for two minutes, check its sleep settings.",
		}},
	{api.FindingCodeSwitchedSupply, api.SignalKindMainPower, detectSwitchedSupply,
		"Likely wired to a switched supply", []string{
			"With the key out, find a wire or fuse that still shows battery voltage.",
			"Move the power lead there, through its fuse.",
			"Turn the ignition on and off again.",
		}},
	{api.FindingCodePowerLeadOpen, api.SignalKindMainPower, detectOpenPowerLead,
		"Likely a blown fuse or an open power lead", []string{
			"Check the fuse in the tracker's power lead.",
			"Check that the plug is fully home.",
			"Measure between the power and ground wires at the plug.",
		}},
	{api.FindingCodeSupplyOutOfRange, api.SignalKindMainPower, detectSupplyOutOfRange,
		"The supply is out of range", []string{
			"Measure the voltage at the vehicle's battery.",
			"If the battery reads normally, move the power lead to a direct battery feed.",
			"If it does not, have the battery and the alternator checked.",
		}},
	{api.FindingCodeLoosePower, api.SignalKindMainPower, detectLoosePower,
		"Likely a loose power or ground connection", []string{
			"Tug each joint on the power lead, and remake any that moves.",
			"Fix the ground wire to bare metal with a ring terminal.",
			"Restart the check, then shake the loom while you watch the voltage.",
		}},
	{api.FindingCodeIgnitionOnConstantPower, api.SignalKindIgnition, detectIgnitionOnConstantPower,
		"The ignition wire is likely on constant power", []string{
			"Take the key out, and see whether the ignition reads Off.",
			"If it stays On, find a wire that is live only with the key on.",
			"Move the ignition wire there, then turn the key on and off.",
		}},
	{api.FindingCodeIgnitionNotConnected, api.SignalKindIgnition, detectIgnitionNotConnected,
		"The ignition wire is likely not connected", []string{
			"With the key on, measure the ignition wire at the tracker's plug.",
			"If it shows nothing, join it to a wire that is live only with the key on.",
			"Turn the ignition on and off again.",
		}},
	{api.FindingCodeAntennaCovered, api.SignalKindGps, detectCoveredAntenna,
		"The GPS antenna is likely covered", []string{
			"Move the vehicle out from under any roof.",
			"Mount the tracker with its antenna side facing the sky.",
			"Keep only plastic or glass above it, never metal.",
		}},
	{api.FindingCodeWeakMobileSignal, api.SignalKindGsm, detectWeakMobileSignal,
		"The mobile signal is weak", []string{
			"Move the vehicle into the open.",
			"Move the tracker away from metal and other electronics.",
			"If it has an outside antenna, tighten its connector.",
		}},
	{api.FindingCodeOldRecords, api.SignalKindConnection, detectOldRecords,
		"The tracker is sending old records, or its clock is wrong", []string{
			"Wait a few minutes while it sends its stored records.",
			"Give it a clear view of the sky, so that GPS sets its clock.",
			"Check that its time zone is set to UTC.",
		}},
}
