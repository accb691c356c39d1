package stockfile_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"trackwright/internal/stockfile"
)

const (
	imei       = "356307042417529"
	firstSheet = "Sheet1"
)

func readCSV(text string) ([]stockfile.Row, error) {
	return stockfile.Read("stock.csv", []byte(text))
}

func readSingleRow(t *testing.T, text string) stockfile.Row {
	t.Helper()
	rows, err := readCSV(text)
	require.NoError(t, err)
	require.Len(t, rows, 1)
	return rows[0]
}

func assertRowError(t *testing.T, err error, expectedNumber int, expectedCause string) {
	t.Helper()
	var rowErrors stockfile.RowErrors
	require.ErrorAs(t, err, &rowErrors)
	require.Len(t, rowErrors, 1)
	assert.Equal(t, expectedNumber, rowErrors[0].Number)
	assert.Contains(t, rowErrors[0].Cause, expectedCause)
}

func newWorkbook(tb testing.TB, rows ...[]any) *excelize.File {
	tb.Helper()
	workbook := excelize.NewFile()
	tb.Cleanup(func() { require.NoError(tb, workbook.Close()) })
	addSheet(tb, workbook, firstSheet, rows...)
	return workbook
}

func addSheet(tb testing.TB, workbook *excelize.File, name string, rows ...[]any) {
	tb.Helper()
	_, err := workbook.NewSheet(name)
	require.NoError(tb, err)
	for index, row := range rows {
		require.NoError(tb, workbook.SetSheetRow(name, fmt.Sprintf("A%d", index+1), &row))
	}
}

func encodeWorkbook(tb testing.TB, workbook *excelize.File) []byte {
	tb.Helper()
	buffer, err := workbook.WriteToBuffer()
	require.NoError(tb, err)
	return buffer.Bytes()
}

func readWorkbook(t *testing.T, workbook *excelize.File) ([]stockfile.Row, error) {
	t.Helper()
	return stockfile.Read("stock.xlsx", encodeWorkbook(t, workbook))
}
