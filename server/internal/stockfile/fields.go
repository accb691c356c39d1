package stockfile

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"trackwright/internal/serial"
)

// maxModelLength matches the limit of the API's model field.
const maxModelLength = 60

var (
	scientificPattern   = regexp.MustCompile(`^\d+([.,]\d+)?[Ee]\+?\d+$`)
	formulaErrorPattern = regexp.MustCompile(`^#(N/A|[A-Z/0]+[!?])$`)
	// roundedNumberPattern matches a number such as 3.56307E+14 after its conversion back to digits.
	roundedNumberPattern = regexp.MustCompile(`^[1-9]\d{5}0{6,}$`)
	// phrasePattern matches text such as "AUTHORISED SIGNATORY", "Carton 1 of 20" or "IMEI 356307042417529",
	// which would be a valid identifier without its spaces.
	phrasePattern = regexp.MustCompile(`^\D+\s\D+$|\b([A-Z][a-z]{3,}|IMEI|TOTAL)\s`)
)

func parseSerial(cell string) (string, error) {
	normalized := serial.Normalize(cell)
	switch {
	case phrasePattern.MatchString(cell):
		return "", fmt.Errorf("serial %.40q has words in it: remove them, or the row if it is not a device", cell)
	case serial.IsValid(normalized):
		return normalized, nil
	case cell == "":
		return "", errors.New("the serial is empty")
	case scientificPattern.MatchString(cell):
		return "", newLostDigitsError("serial", cell)
	default:
		return "", fmt.Errorf("serial %.40q must be %d to %d letters and digits", cell, serial.MinLength, serial.MaxLength)
	}
}

// parseTrackerID returns "" for a cell that repeats deviceSerial, under which reports match anyway.
func parseTrackerID(cell, deviceSerial string) (string, error) {
	normalized := serial.Normalize(cell)
	switch {
	case normalized == "" || normalized == deviceSerial:
		return "", nil
	case phrasePattern.MatchString(cell):
		return "", fmt.Errorf("tracker id %.40q has words in it: remove them", cell)
	case serial.IsIdentifier(normalized):
		return normalized, nil
	case scientificPattern.MatchString(cell):
		return "", newLostDigitsError("tracker id", cell)
	default:
		return "", fmt.Errorf("tracker id %.40q must be 1 to %d letters and digits", cell, serial.MaxIdentifierLength)
	}
}

func newLostDigitsError(fieldName, value string) error {
	return fmt.Errorf("%s %s: a spreadsheet cut the digits off; "+
		"format the column as text and copy them again from the original list", fieldName, value)
}

func parseModel(cell string) (string, error) {
	model := strings.Join(strings.Fields(cell), " ")
	switch {
	case model == "":
		return "", errors.New("the model is empty")
	case utf8.RuneCountInString(model) > maxModelLength:
		return "", fmt.Errorf("the model is longer than %d characters", maxModelLength)
	case strings.ContainsRune(model, utf8.RuneError) || strings.ContainsFunc(model, unicode.IsControl):
		return "", fmt.Errorf("model %q has an unreadable character: save the list as CSV UTF-8 or XLSX", model)
	case formulaErrorPattern.MatchString(model):
		return "", fmt.Errorf("model %q is a spreadsheet formula error", model)
	default:
		return model, nil
	}
}
