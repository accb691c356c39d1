package stockfile

import (
	"errors"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// maxCountLength is the longest device count expected in the serial column of a totals row.
const maxCountLength = 6

var (
	totalLabelPattern = regexp.MustCompile(
		`(?i)^(grand |sub)?total( (qty|quantity|devices|units))?[ :]*\d{0,6}( ?(pcs|devices|units))?$`)

	errExtraCells = errors.New("more cells than the header has: put quotes around a cell that contains the delimiter")
)

// cleanCell removes surrounding space, invisible formatting characters, and the ="…" or leading
// apostrophe that makes a spreadsheet treat digits as text.
func cleanCell(cell string) string {
	cell = strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, cell))
	if formula, isFormula := strings.CutPrefix(cell, `="`); isFormula {
		cell = strings.TrimSuffix(formula, `"`)
	}
	return strings.TrimSpace(strings.TrimLeft(cell, "'‘’"))
}

// getCell returns "" for absentColumn and for a column past the end of a short record.
func getCell(source record, column int) string {
	if column == absentColumn || column >= len(source.cells) {
		return ""
	}
	return source.cells[column]
}

func hasText(cell string) bool {
	return cell != ""
}

func isDeviceRecord(source record, columns header) bool {
	return slices.ContainsFunc(source.cells, hasText) && !isRepeatedHeader(source, columns) && !isTotal(source, columns)
}

func isRepeatedHeader(source record, columns header) bool {
	for index, name := range columns.cells {
		if getCell(source, index) != cleanCell(name) {
			return false
		}
	}
	return true
}

// isTotal reports whether source has a label such as "Total:" and nothing that could be a serial.
func isTotal(source record, columns header) bool {
	serialCell := getCell(source, columns.serial)
	if len(serialCell) > maxCountLength {
		return totalLabelPattern.MatchString(serialCell)
	}
	return slices.ContainsFunc(source.cells, totalLabelPattern.MatchString)
}

// parseRow returns the device in source, and one error for each invalid cell.
func parseRow(source record, columns header) (Row, []error) {
	columnCount := len(columns.cells)
	if len(source.cells) > columnCount && slices.ContainsFunc(source.cells[columnCount:], hasText) {
		return Row{}, []error{errExtraCells}
	}

	row := Row{Number: source.number}
	var causes []error
	var err error
	if row.Serial, err = parseSerial(getCell(source, columns.serial)); err != nil {
		causes = append(causes, err)
	}
	if row.Model, err = parseModel(getCell(source, columns.model)); err != nil {
		causes = append(causes, err)
	}
	if columns.trackerID != absentColumn {
		trackerID, err := parseTrackerID(getOptionalCell(source, columns.trackerID), row.Serial)
		if err != nil {
			causes = append(causes, err)
		}
		row.TrackerID = &trackerID
	}
	if columns.required != absentColumn {
		if row.RequiredSignals, err = parseRequiredSignals(getOptionalCell(source, columns.required)); err != nil {
			causes = append(causes, err)
		}
	}
	if columns.unsupported != absentColumn {
		if row.UnsupportedSignals, err = parseUnsupportedSignals(getOptionalCell(source, columns.unsupported)); err != nil {
			causes = append(causes, err)
		}
	}
	return row, causes
}

// getOptionalCell is getCell, with "" in place of a placeholder such as "N/A".
func getOptionalCell(source record, column int) string {
	cell := getCell(source, column)
	switch strings.ToLower(cell) {
	case "-", "–", "—", "n/a", "na", "nil", "none", "null":
		return ""
	default:
		return cell
	}
}
