package stockfile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"trackwright/internal/stockfile"
)

var (
	headerCells = []any{"IMEI", "Model"}
	deviceCells = []any{imei, "FMB920"}
)

// newNumberWorkbook returns a list whose serial is a number cell with storedValue in its XML.
func newNumberWorkbook(t *testing.T, storedValue, numberFormat string) *excelize.File {
	t.Helper()
	workbook := newWorkbook(t, headerCells, deviceCells)
	require.NoError(t, workbook.SetCellDefault(firstSheet, "A2", storedValue))
	style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle(firstSheet, "A2", "A2", style))
	return workbook
}

func readSingleWorkbookRow(t *testing.T, workbook *excelize.File) stockfile.Row {
	t.Helper()
	rows, err := readWorkbook(t, workbook)
	require.NoError(t, err)
	require.Len(t, rows, 1)
	return rows[0]
}

func TestReadCountsTitleAndEmptyRowsOfSheet(t *testing.T) {
	workbook := newWorkbook(t, []any{"Packing list"}, nil, headerCells, nil, deviceCells)

	assert.Equal(t, stockfile.Row{Number: 5, Serial: imei, Model: "FMB920"}, readSingleWorkbookRow(t, workbook))
}

func TestReadRecoversEveryDigitOfNumberCell(t *testing.T) {
	for _, testCase := range []struct{ storedValue, numberFormat, expected string }{
		{"356307042417529", "General", imei},
		{"356307042417529", "0.00E+00", imei},
		{"356307042417529", "#,##0.00", imei},
		{"3.56307042417529E14", "0", imei},
		{"12345678901", "000000000000", "012345678901"},
		{"12345678", `"GT"00000000`, "GT12345678"},
	} {
		t.Run(testCase.numberFormat, func(t *testing.T) {
			workbook := newNumberWorkbook(t, testCase.storedValue, testCase.numberFormat)

			assert.Equal(t, testCase.expected, readSingleWorkbookRow(t, workbook).Serial)
		})
	}
}

func TestReadRejectsNumberCellThatLostDigits(t *testing.T) {
	for _, storedValue := range []string{"356307000000000", "1234567890123450", "8.99110120000320E+18"} {
		t.Run(storedValue, func(t *testing.T) {
			_, err := readWorkbook(t, newNumberWorkbook(t, storedValue, "0"))

			assertRowError(t, err, 2, "cut the digits off")
		})
	}
}

func TestReadRejectsUnformattedNumberCellThatLostDigits(t *testing.T) {
	for _, value := range []int{356307000000000, 1234567890123450} {
		_, err := readWorkbook(t, newWorkbook(t, headerCells, []any{value, "FMB920"}))

		assertRowError(t, err, 2, "cut the digits off")
	}
}

func TestReadKeepsNumericTextCell(t *testing.T) {
	for _, text := range []string{"0012345678", "12345678901234500000", "12345678E2"} {
		workbook := newWorkbook(t, headerCells, []any{text, "GT06N"})

		assert.Equal(t, text, readSingleWorkbookRow(t, workbook).Serial)
	}
}

func TestReadIgnoresNotesRightOfSheetHeader(t *testing.T) {
	workbook := newWorkbook(t, headerCells, []any{imei, "FMB920", "box dented"})

	assert.Equal(t, imei, readSingleWorkbookRow(t, workbook).Serial)
}

func TestReadFindsListAfterCoverSheet(t *testing.T) {
	workbook := newWorkbook(t, []any{"Invoice 1042"})
	addSheet(t, workbook, "Devices", headerCells, deviceCells)

	assert.Equal(t, imei, readSingleWorkbookRow(t, workbook).Serial)
}

func TestReadIgnoresHiddenSheet(t *testing.T) {
	workbook := newWorkbook(t, headerCells, deviceCells)
	addSheet(t, workbook, "Old", headerCells, []any{"356307042448820", "GV57"})
	require.NoError(t, workbook.SetSheetVisible("Old", false))

	assert.Equal(t, imei, readSingleWorkbookRow(t, workbook).Serial)
}

func TestReadRejectsTwoSheetsOfDevices(t *testing.T) {
	workbook := newWorkbook(t, headerCells, deviceCells)
	addSheet(t, workbook, "Carton 2", headerCells, []any{"356307042448820", "GV57"})

	_, err := readWorkbook(t, workbook)

	assert.ErrorContains(t, err, `sheets "Sheet1" and "Carton 2" both list devices`)
}

func TestReadRejectsTruncatedWorkbook(t *testing.T) {
	content := encodeWorkbook(t, newWorkbook(t, headerCells, deviceCells))

	_, err := stockfile.Read("stock.xlsx", content[:len(content)/2])

	assert.ErrorContains(t, err, "damaged")
}
