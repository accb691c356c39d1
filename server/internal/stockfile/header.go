package stockfile

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode"
)

const (
	// headerSearchLimit is the number of leading records that can hold the header.
	headerSearchLimit = 100
	absentColumn      = -1
)

// The accepted names of each column, as normalizeColumnName returns them, in order of precedence.
// IMEI precedes the other serial names because trackers report under it, and S/N comes last
// because it is often a line counter.
var (
	serialNames      = []string{"imei", "imei1", "imeiserial", "serialimei", "imeisn", "snimei", "serial", "sn"}
	modelNames       = []string{"model", "modelname", "productmodel", "product", "productname"}
	trackerIDNames   = []string{"trackerid"}
	requiredNames    = []string{"requiredsignals", "requiredsignal", "requiredinputs"}
	unsupportedNames = []string{"unsupportedsignals", "unsupportedsignal", "unsupported"}
)

var errNoHeader = errors.New(
	"no header row found: the list needs a column named Serial, IMEI or S/N, and one named Model")

// header is the header record with the index of each column, or absentColumn.
type header struct {
	record
	serial, model, trackerID, required, unsupported int
}

// findHeader returns the index of the first record that names a serial and a model column, or -1.
func findHeader(records []record) int {
	return slices.IndexFunc(records[:min(len(records), headerSearchLimit)], func(current record) bool {
		return hasColumn(current, serialNames) && hasColumn(current, modelNames)
	})
}

// newTable splits records at their header, and drops the records above it.
func newTable(records []record) (table, error) {
	headerIndex := findHeader(records)
	if headerIndex < 0 {
		return table{}, explainMissingHeader(records)
	}
	columns, err := parseHeader(records[headerIndex])
	if err != nil {
		return table{}, err
	}
	return table{header: columns, records: records[headerIndex+1:]}, nil
}

func explainMissingHeader(records []record) error {
	for _, current := range records[:min(len(records), headerSearchLimit)] {
		if hasColumn(current, serialNames) {
			return RowErrors{{Number: current.number, Cause: "the header has no Model column"}}
		}
	}
	return errNoHeader
}

func parseHeader(source record) (header, error) {
	names := getColumnNames(source)
	columns := header{
		record:      source,
		serial:      findColumn(names, serialNames),
		model:       findColumn(names, modelNames),
		trackerID:   findColumn(names, trackerIDNames),
		required:    findColumn(names, requiredNames),
		unsupported: findColumn(names, unsupportedNames),
	}
	for _, index := range []int{columns.serial, columns.model, columns.trackerID, columns.required, columns.unsupported} {
		if index != absentColumn && slices.Contains(names[index+1:], names[index]) {
			cause := fmt.Sprintf("the header has more than one %q column", cleanCell(source.cells[index]))
			return header{}, RowErrors{{Number: source.number, Cause: cause}}
		}
	}
	return columns, nil
}

func hasColumn(source record, acceptedNames []string) bool {
	return findColumn(getColumnNames(source), acceptedNames) != absentColumn
}

func findColumn(names, acceptedNames []string) int {
	for _, accepted := range acceptedNames {
		if index := slices.Index(names, accepted); index >= 0 {
			return index
		}
	}
	return absentColumn
}

func getColumnNames(source record) []string {
	names := make([]string, len(source.cells))
	for index, cell := range source.cells {
		names[index] = normalizeColumnName(cell)
	}
	return names
}

// normalizeColumnName reduces a spelling such as "Device Serial No. (15 digits)" to "serial".
func normalizeColumnName(cell string) string {
	name, _, _ := strings.Cut(cell, "(")
	name = strings.TrimPrefix(normalizeName(name), "device")
	for _, suffix := range []string{"number", "num", "no", "nr"} {
		name = strings.TrimSuffix(name, suffix)
	}
	return name
}

// normalizeName returns the letters and digits of text, in lower case.
func normalizeName(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, text)
}
