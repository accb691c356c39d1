// Package stockfile reads suppliers' device lists from CSV and XLSX files.
package stockfile

import (
	"bytes"
	"fmt"
	"path/filepath"
	"slices"
	"strings"

	"trackwright/internal/api"
)

// Row is one device of a stock file. An optional field is nil when the file has no such column,
// and empty but not nil when its cell is empty.
type Row struct {
	// Number is the row number that a spreadsheet shows, starting at 1.
	Number             int
	Serial             string
	Model              string
	TrackerID          *string
	RequiredSignals    []string
	UnsupportedSignals []api.UnsupportedSignal
}

// record is an unparsed row.
type record struct {
	number int
	cells  []string
}

// table is a header and the records below it.
type table struct {
	header  header
	records []record
}

var (
	zipSignature          = []byte("PK\x03\x04")
	unsupportedExtensions = []string{".xls", ".xlsb", ".ods", ".numbers", ".pdf"}
)

// Read returns the devices in content, in file order and without repeated rows. If any row is
// invalid, it returns no rows and a RowErrors with every problem. Any other error concerns the
// whole file.
func Read(fileName string, content []byte) ([]Row, error) {
	stock, err := readTable(fileName, content)
	if err != nil {
		return nil, err
	}
	return parseTable(stock)
}

func readTable(fileName string, content []byte) (table, error) {
	extension := strings.ToLower(filepath.Ext(fileName))
	switch {
	case slices.Contains(unsupportedExtensions, extension):
		return table{}, fmt.Errorf("%s files are not supported: save the list as XLSX or CSV", extension)
	case extension == ".xlsx" || bytes.HasPrefix(content, zipSignature):
		return readXLSX(content)
	default:
		return readCSV(content)
	}
}

func parseTable(stock table) ([]Row, error) {
	devices := newDeviceSet(len(stock.records))
	var rowErrors RowErrors
	for _, current := range stock.records {
		for index, cell := range current.cells {
			current.cells[index] = cleanCell(cell)
		}
		if !isDeviceRecord(current, stock.header) {
			continue
		}
		row, causes := parseRow(current, stock.header)
		for _, cause := range causes {
			rowErrors = append(rowErrors, RowError{Number: current.number, Cause: cause.Error()})
		}
		if len(causes) > 0 {
			continue
		}
		if err := devices.add(row); err != nil {
			rowErrors = append(rowErrors, RowError{Number: current.number, Cause: err.Error()})
		}
	}
	if len(rowErrors) > 0 {
		return nil, rowErrors
	}
	if len(devices.rows) == 0 {
		return nil, fmt.Errorf("no devices below the header in row %d", stock.header.number)
	}
	return devices.rows, nil
}
