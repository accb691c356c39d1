package telemetry

import (
	"fmt"
	"math"
	"strconv"
	"strings"
	"time"

	"trackwright/internal/api"
)

var signalTexts = map[api.SignalKind]struct{ label, unit, requirement string }{
	api.SignalKindConnection: {"Connection", "", "Needs a report in the last 2 minutes"},
	api.SignalKindGps:        {"GPS fix", "satellites", "Needs a fix with 4 or more satellites"},
	api.SignalKindMainPower:  {"Main power", "V", "Needs 9–32 V"},
	api.SignalKindGsm:        {"GSM signal", "of 31", "Needs 10 or more"},
	api.SignalKindIgnition:   {"Ignition", "", "Needs to be seen both on and off"},
	api.SignalKindInput:      {"", "", "Needs to report"},
	api.SignalKindBattery:    {"Backup battery", "V", "Good from 3.5 V. Never blocks the check"},
}

var inputLabels = map[string]string{"sos": "SOS button", chargeInput: "External power", "input": "Input bits"}

func getInputKey(name string) string { return "input:" + name }

func getInputLabel(name string) string {
	lowerName := strings.ToLower(name)
	prefix := strings.TrimRight(lowerName, "0123456789")
	number := lowerName[len(prefix):]
	switch {
	case inputLabels[lowerName] != "":
		return inputLabels[lowerName]
	case prefix == "in" && number != "":
		return "Input " + number
	case prefix == "adc" && number != "":
		return "Analog input " + number
	default:
		return name
	}
}

// formatVolts gives one decimal, or more where rounding would land on a limit that the value misses.
func formatVolts(volts float64) string {
	rounded := math.Round(volts*10) / 10
	hidesFailure := (rounded > volts && (rounded == minMainVolts || rounded == minBatteryVolts)) ||
		(rounded < volts && rounded == maxMainVolts)
	if hidesFailure {
		return formatNumber(volts)
	}
	return strconv.FormatFloat(rounded, 'f', 1, 64)
}

func formatNumber(value float64) string {
	return strconv.FormatFloat(math.Round(value*1000)/1000, 'f', -1, 64)
}

func formatSwitch(isOn bool) string {
	if isOn {
		return "On"
	}
	return "Off"
}

func formatFix(hasFix bool) string {
	if hasFix {
		return "Fix"
	}
	return "No fix"
}

func formatInput(input Input) string {
	if input.Binary {
		return formatSwitch(input.Value != 0)
	}
	return formatNumber(input.Value)
}

func formatConnection(silence time.Duration) string {
	switch {
	case silence <= connectedTimeout:
		return "Connected"
	case silence <= staleTimeout:
		return "Stale"
	default:
		return "Offline"
	}
}

// formatDuration formats a duration of two minutes or more.
func formatDuration(duration time.Duration) string {
	switch {
	case duration < 2*time.Hour:
		return fmt.Sprintf("%d minutes", int(duration.Minutes()))
	case duration < 48*time.Hour:
		return fmt.Sprintf("%d hours", int(duration.Hours()))
	default:
		return fmt.Sprintf("%d days", int(duration.Hours()/24))
	}
}
