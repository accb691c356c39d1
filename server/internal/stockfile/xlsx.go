package stockfile

import (
	"bytes"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"trackwright/internal/serial"
)

const (
	maxUnzippedBytes = 512 << 20
	// spreadsheetPrecision is the number of significant digits that a number cell stores.
	spreadsheetPrecision = 15
)

var exactIntegerPattern = regexp.MustCompile(`^\d{1,15}$`)

type sheet struct {
	workbook         *excelize.File
	name             string
	records          []record
	hasCustomFormats bool
}

func readXLSX(content []byte) (table, error) {
	// Equal limits keep excelize from writing large sheets to temporary files.
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		UnzipSizeLimit:    maxUnzippedBytes,
		UnzipXMLSizeLimit: maxUnzippedBytes,
	})
	if err != nil {
		return table{}, fmt.Errorf("the file is damaged, password-protected or not an XLSX workbook: %w", err)
	}
	defer workbook.Close()

	stockSheet, err := findStockSheet(workbook)
	if err != nil {
		return table{}, err
	}
	stockSheet.hasCustomFormats = hasCustomNumberFormats(workbook)
	stock, err := newTable(stockSheet.records)
	if err != nil {
		return table{}, err
	}
	for index, current := range stock.records {
		// Cells right of the header are notes. Unlike in CSV, they cannot result from shifted columns.
		stock.records[index].cells = current.cells[:min(len(current.cells), len(stock.header.cells))]
		for _, column := range []int{stock.header.serial, stock.header.model, stock.header.trackerID} {
			if err := stockSheet.convertNumberCell(current, column); err != nil {
				return table{}, fmt.Errorf("read row %d: %w", current.number, err)
			}
		}
	}
	return stock, nil
}

// findStockSheet returns the only visible sheet that has a header.
func findStockSheet(workbook *excelize.File) (sheet, error) {
	var stockSheets []sheet
	var otherRecords []record
	for _, name := range workbook.GetSheetList() {
		records, err := readVisibleSheet(workbook, name)
		if err != nil {
			return sheet{}, fmt.Errorf("read sheet %q: %w", name, err)
		}
		if findHeader(records) >= 0 {
			stockSheets = append(stockSheets, sheet{workbook: workbook, name: name, records: records})
		} else {
			otherRecords = append(otherRecords, records...)
		}
	}
	switch len(stockSheets) {
	case 0:
		return sheet{}, explainMissingHeader(otherRecords)
	case 1:
		return stockSheets[0], nil
	default:
		return sheet{}, fmt.Errorf("sheets %q and %q both list devices: merge them, or hide all but one",
			stockSheets[0].name, stockSheets[1].name)
	}
}

// readVisibleSheet returns the unformatted cells of each non-empty row, or nil for a hidden sheet.
func readVisibleSheet(workbook *excelize.File, name string) ([]record, error) {
	isVisible, err := workbook.GetSheetVisible(name)
	if err != nil || !isVisible {
		return nil, err
	}
	rows, err := workbook.Rows(name)
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var records []record
	for number := 1; rows.Next(); number++ {
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return nil, err
		}
		if len(cells) > 0 {
			records = append(records, record{number: number, cells: cells})
		}
	}
	return records, rows.Error()
}

// convertNumberCell replaces the cell of target at column with its text, if it is a number cell.
func (s sheet) convertNumberCell(target record, column int) error {
	cell := getCell(target, column)
	value, isNumeric := parseNumber(cell)
	if !isNumeric {
		return nil
	}
	// GetCellType parses the sheet a second time, so skip it where text and number read the same.
	if !s.hasCustomFormats && exactIntegerPattern.MatchString(cell) && !roundedNumberPattern.MatchString(cell) {
		return nil
	}
	reference, err := excelize.CoordinatesToCellName(column+1, target.number)
	if err != nil {
		return err
	}
	cellType, err := s.workbook.GetCellType(s.name, reference)
	if err != nil {
		return err
	}
	// A cell without a type is a number.
	if cellType != excelize.CellTypeNumber && cellType != excelize.CellTypeUnset {
		return nil
	}
	displayed, err := s.workbook.GetCellValue(s.name, reference)
	if err != nil {
		return err
	}
	target.cells[column] = formatNumberCell(value, displayed)
	return nil
}

func hasCustomNumberFormats(workbook *excelize.File) bool {
	for index := 0; ; index++ {
		// GetStyle fails for the first index past the last style.
		style, err := workbook.GetStyle(index)
		if err != nil {
			return false
		}
		if style.CustomNumFmt != nil {
			return true
		}
	}
}

func parseNumber(text string) (float64, bool) {
	value, err := strconv.ParseFloat(text, 64)
	return value, err == nil
}

// formatNumberCell returns every digit of value, with the leading zeros or prefix that its number
// format adds in displayed. A value that lost digits is returned in scientific notation, which
// the row parser rejects.
func formatNumberCell(value float64, displayed string) string {
	digits := strconv.FormatFloat(value, 'f', -1, 64)
	if len(digits) > spreadsheetPrecision || roundedNumberPattern.MatchString(digits) {
		return strconv.FormatFloat(value, 'E', -1, 64)
	}
	normalized := serial.Normalize(displayed)
	if strings.HasSuffix(normalized, digits) && serial.IsIdentifier(normalized) {
		return displayed
	}
	return digits
}
