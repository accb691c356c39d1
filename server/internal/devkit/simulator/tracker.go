// Package simulator generates the reports of Teltonika trackers as Traccar forwards them.
package simulator

import (
	"encoding/json"
	"math"
	"time"

	"github.com/samber/lo"

	"trackwright/internal/api"
)

const traccarTimeLayout = "2006-01-02T15:04:05.000-07:00"

// Faults lists what a tracker can simulate. Each is named after the finding that it should raise.
var Faults = []api.FindingCode{
	api.FindingCodeNeverReported, api.FindingCodeStoppedAfterPowerLoss, api.FindingCodeStoppedInWeakCoverage,
	api.FindingCodeAsleep, api.FindingCodeSwitchedSupply, api.FindingCodePowerLeadOpen,
	api.FindingCodeSupplyOutOfRange, api.FindingCodeLoosePower, api.FindingCodeIgnitionOnConstantPower,
	api.FindingCodeIgnitionNotConnected, api.FindingCodeAntennaCovered, api.FindingCodeWeakMobileSignal,
	api.FindingCodeOldRecords,
}

// Controls are what a person changes while a tracker runs.
type Controls struct {
	IsKeyOn  bool `json:"isKeyOn"`
	IsPaused bool `json:"isPaused"`
	// Fault is "" for a healthy install.
	Fault api.FindingCode `json:"fault"`
}

// Tracker is one simulated device.
type Tracker struct {
	Serial   string `json:"serial"`
	Is24Volt bool   `json:"is24Volt"`
	Controls

	// faultReportCount counts the reports since Fault was last changed.
	faultReportCount int
	isEngineRunning  bool
}

// readings are the values of one report.
type readings struct {
	ignition               bool
	volts                  float64
	satellites, signalBars int
	clockError             time.Duration
}

// SetControls changes the key, the pause or the fault.
func (t *Tracker) SetControls(controls Controls) {
	if controls.Fault != t.Fault {
		t.faultReportCount = 0
	}
	t.Controls = controls
}

// BuildNextReport returns the body that Traccar would post now, or nil if the tracker is silent.
func (t *Tracker) BuildNextReport(now time.Time) []byte {
	if t.isSilent() {
		return nil
	}
	values := t.applyFault(t.readVehicle())
	t.faultReportCount++
	t.isEngineRunning = t.IsKeyOn

	deviceTime := now.Add(values.clockError).UTC().Format(traccarTimeLayout)
	return lo.Must(json.Marshal(map[string]any{
		"device": map[string]any{"id": 1, "name": t.Serial, "uniqueId": t.Serial, "status": "online"},
		"position": map[string]any{
			"id": 0, "deviceId": 1, "protocol": "teltonika", "network": nil,
			"serverTime": now.UTC().Format(traccarTimeLayout), "deviceTime": deviceTime, "fixTime": deviceTime,
			"valid": values.satellites >= 4, "latitude": 12.9716, "longitude": 77.5946, "altitude": 905.0, "speed": 0.0,
			"attributes": map[string]any{
				"priority": 0, "event": 0, "motion": false, "in1": false, "battery": 4.06,
				"sat": values.satellites, "rssi": values.signalBars, "ignition": values.ignition,
				"power": math.Round(values.volts*1000) / 1000,
			},
		},
	}))
}

func (t *Tracker) isSilent() bool {
	switch t.Fault {
	case api.FindingCodeNeverReported:
		return true
	case api.FindingCodeStoppedAfterPowerLoss, api.FindingCodeStoppedInWeakCoverage:
		return t.IsPaused || t.faultReportCount > 0
	case api.FindingCodeAsleep:
		return t.IsPaused || (t.faultReportCount > 0 && !t.IsKeyOn && !t.isEngineRunning)
	default:
		return t.IsPaused
	}
}

func (t *Tracker) readVehicle() readings {
	const restingVolts, crankingVolts, chargingVolts = 12.55, 9.8, 14.1
	volts := restingVolts
	if t.IsKeyOn && t.isEngineRunning {
		volts = chargingVolts
	} else if t.IsKeyOn {
		volts = crankingVolts
	}
	if t.Is24Volt {
		volts *= 2
	}
	ripple := 0.06 * math.Sin(float64(t.faultReportCount))
	return readings{ignition: t.IsKeyOn, volts: volts + ripple, satellites: 9, signalBars: 4}
}

func (t *Tracker) applyFault(values readings) readings {
	const leakageVolts = 0.2
	switch t.Fault {
	case api.FindingCodeStoppedAfterPowerLoss, api.FindingCodePowerLeadOpen:
		values.volts = leakageVolts
	case api.FindingCodeSwitchedSupply:
		if !t.IsKeyOn {
			values.volts = leakageVolts
		}
	case api.FindingCodeLoosePower:
		if t.faultReportCount%3 == 2 {
			values.volts = leakageVolts
		}
	case api.FindingCodeSupplyOutOfRange:
		values.volts = 5.1
	case api.FindingCodeIgnitionOnConstantPower:
		values.ignition = true
	case api.FindingCodeIgnitionNotConnected:
		values.ignition = false
	case api.FindingCodeAntennaCovered:
		values.satellites = 2
	case api.FindingCodeStoppedInWeakCoverage, api.FindingCodeWeakMobileSignal:
		values.signalBars = 1
	case api.FindingCodeOldRecords:
		values.clockError = -2 * time.Hour
	default:
	}
	return values
}
