package telemetry

import "time"

// MaxGSMSignal is the top of the GSM signal scale.
const MaxGSMSignal = 31

const (
	checkWindowLength = 15 * time.Minute
	connectedTimeout  = 120 * time.Second
	staleTimeout      = 15 * time.Minute
	// settlingTime is how long a condition must hold before it counts as a fault.
	settlingTime  = 3 * time.Minute
	unsetClockAge = 365 * 24 * time.Hour

	minSatellites   = 4
	minGSMSignal    = 10
	minMainVolts    = 9.0
	maxMainVolts    = 32.0
	nearZeroVolts   = 3.0
	minBatteryVolts = 3.5

	maxPossibleVolts      = 200.0
	maxPossibleSatellites = 99

	// These describe a 12 V battery. A 24 V system has two in series.
	maxRestingVolts  = 13.0
	minChargingVolts = 13.3
	min24VoltSystem  = 18.0
)

// voltageLevel is the band that a main voltage falls in.
type voltageLevel int

const (
	levelNearZero voltageLevel = iota + 1
	levelLow
	levelResting
	levelIntermediate
	levelCharging
	levelHigh
)

func classifyVoltage(volts float64) voltageLevel {
	voltsPerBattery := volts
	if volts >= min24VoltSystem {
		voltsPerBattery = volts / 2
	}
	switch {
	case volts < nearZeroVolts:
		return levelNearZero
	case volts < minMainVolts:
		return levelLow
	case volts > maxMainVolts:
		return levelHigh
	case voltsPerBattery < maxRestingVolts:
		return levelResting
	case voltsPerBattery > minChargingVolts:
		return levelCharging
	default:
		return levelIntermediate
	}
}

func isSupplyInRange(volts float64) bool { return volts >= minMainVolts && volts <= maxMainVolts }

func isNearZero(volts float64) bool { return volts < nearZeroVolts }

func isWeakGSM(signal int) bool { return signal != GSMUnknown && signal < minGSMSignal }

func isGoodGSM(signal int) bool { return signal >= minGSMSignal }

func hasEnoughSatellites(count int) bool { return count >= minSatellites }

func isTrue(value bool) bool { return value }

func isFalse(value bool) bool { return !value }

func isZero(value float64) bool { return value == 0 }
