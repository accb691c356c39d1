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
	maxRecordLag  = 5 * time.Minute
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
	// maxMarginalVolts is further above minChargingVolts than a reading's noise.
	maxMarginalVolts = 13.6
	min24VoltSystem  = 18.0
)

// voltageLevel is the band that a main voltage falls in.
type voltageLevel int

const (
	levelNearZero voltageLevel = iota + 1
	levelLow
	levelResting
	levelIntermediate
	levelMarginalCharging
	levelCharging
	levelHigh
)

func classifyVoltage(volts float64) voltageLevel {
	voltsPerBattery := volts
	if is24VoltSystem(volts) {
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
	case voltsPerBattery <= minChargingVolts:
		return levelIntermediate
	case voltsPerBattery <= maxMarginalVolts:
		return levelMarginalCharging
	default:
		return levelCharging
	}
}

func is24VoltSystem(volts float64) bool { return volts >= min24VoltSystem }

func isResting(volts float64) bool { return classifyVoltage(volts) == levelResting }

func isBelowCharging(volts float64) bool {
	return isResting(volts) || classifyVoltage(volts) == levelIntermediate
}

// isRiseToCharging excludes noise around minChargingVolts, and a 24 V system's cranking dip, which
// can land on a 12 V system's charging level.
func isRiseToCharging(fromVolts, toVolts float64) bool {
	switch classifyVoltage(toVolts) {
	case levelMarginalCharging:
		return toVolts > fromVolts && isResting(fromVolts)
	case levelCharging:
		return toVolts > fromVolts && isBelowCharging(fromVolts)
	default:
		return false
	}
}

func isSupplyInRange(volts float64) bool { return volts >= minMainVolts && volts <= maxMainVolts }

func isUnderRange(volts float64) bool { return volts < minMainVolts }

func isNearZero(volts float64) bool { return volts < nearZeroVolts }

func isWeakGSM(signal int) bool { return signal != GSMUnknown && signal < minGSMSignal }

func isGoodGSM(signal int) bool { return signal >= minGSMSignal }

func hasEnoughSatellites(count int) bool { return count >= minSatellites }

func hasTooFewSatellites(count int) bool { return count < minSatellites }

func isTrue(value bool) bool { return value }

func isFalse(value bool) bool { return !value }

func isZero(value float64) bool { return value == 0 }
