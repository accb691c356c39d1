package stockfile

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"trackwright/internal/api"
)

var (
	inputNamePattern = regexp.MustCompile(`^[a-z][a-z0-9_]{0,31}$`)

	// labelReplacer keeps the app's two-word labels from being split at their space.
	labelReplacer = strings.NewReplacer(
		"sos button", "sos", "main power", "mainpower", "main voltage", "mainvoltage", "gsm signal", "gsmsignal")

	// builtInSignalNames are never reported as inputs, so requiring one would block every check.
	builtInSignalNames = []string{
		"connection", "gps", "satellites", "ignition", "mainpower", "mainvoltage", "gsm", "gsmsignal",
	}

	// stopWords match inputNamePattern, but come from a cell that was filled in as an answer or a sentence.
	stopWords = []string{
		"yes", "no", "true", "false", "all", "any", "na", "nil", "none", "null",
		"required", "optional", "mandatory", "and", "or", "not", "only", "with", "the",
	}

	unsupportedSignalsByName = map[string]api.UnsupportedSignal{
		"satellites":  api.UnsupportedSignalSatellites,
		"sats":        api.UnsupportedSignalSatellites,
		"sat":         api.UnsupportedSignalSatellites,
		"mainvoltage": api.UnsupportedSignalMainVoltage,
		"mainpower":   api.UnsupportedSignalMainVoltage,
		"power":       api.UnsupportedSignalMainVoltage,
		"gsmsignal":   api.UnsupportedSignalGsmSignal,
		"gsm":         api.UnsupportedSignalGsmSignal,
	}
)

// parseRequiredSignals returns the distinct input names in cell. The slice is not nil.
func parseRequiredSignals(cell string) ([]string, error) {
	names := []string{}
	for _, name := range splitSignalNames(cell) {
		if !inputNamePattern.MatchString(name) || slices.Contains(stopWords, name) {
			return nil, fmt.Errorf("required signal %.40q must be an input name such as in1 or sos", name)
		}
		if slices.Contains(builtInSignalNames, normalizeName(name)) {
			return nil, fmt.Errorf("required signal %q is part of every check: list only inputs such as in1 or sos", name)
		}
		if !slices.Contains(names, name) {
			names = append(names, name)
		}
	}
	return names, nil
}

// parseUnsupportedSignals returns the distinct signals in cell. The slice is not nil.
func parseUnsupportedSignals(cell string) ([]api.UnsupportedSignal, error) {
	signals := []api.UnsupportedSignal{}
	for _, name := range splitSignalNames(cell) {
		signal, isKnown := unsupportedSignalsByName[normalizeName(name)]
		if !isKnown {
			return nil, fmt.Errorf("unsupported signal %.40q must be satellites, mainVoltage or gsmSignal", name)
		}
		if !slices.Contains(signals, signal) {
			signals = append(signals, signal)
		}
	}
	return signals, nil
}

func splitSignalNames(cell string) []string {
	return strings.FieldsFunc(labelReplacer.Replace(strings.ToLower(cell)), func(character rune) bool {
		return unicode.IsSpace(character) || strings.ContainsRune(",;|", character)
	})
}
