package stockfile_test

import (
	"fmt"
	"strconv"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"trackwright/internal/serial"
	"trackwright/internal/stockfile"
)

func TestReadSkipsRowsThatAddNoDevice(t *testing.T) {
	for name, line := range map[string]string{
		"empty cells":          " , ,",
		"repeated header":      "Carton,IMEI,Model",
		"repeated device":      "2,356307042417529,FMB920",
		"total beside a count": "Total,1,",
		"total as the serial":  ",Grand Total,1",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, 2, readSingleRow(t, "Carton,IMEI,Model\n1,356307042417529,FMB920\n"+line).Number)
		})
	}
}

func TestReadKeepsDeviceBesideTheWordTotal(t *testing.T) {
	assert.Equal(t, imei, readSingleRow(t, "Customer,IMEI,Model\nTotal,356307042417529,FMB920").Serial)
}

func TestReadRejectsConflictingIdentifiers(t *testing.T) {
	for name, line := range map[string]string{
		"serial with another model": "356307042417529,GV57,9170000001",
		"tracker id twice":          "356307042448820,FMB920,9170000001",
		"tracker id is a serial":    "356307042448820,FMB920,356307042417529",
		"serial is a tracker id":    "9170000001,FMB920,",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := readCSV(fullHeader + "356307042417529,FMB920,9170000001\n" + line)

			assertRowError(t, err, 3, "in row 2")
		})
	}
}

func TestReadRejectsSerialsRoundedToOneValue(t *testing.T) {
	_, err := readCSV("IMEI,Model\n356307000000000,FMB920\n356307000000000,FMB920")

	assertRowError(t, err, 3, "cut the digits off")
}

func TestReadReturnsEveryProblemAndNoRows(t *testing.T) {
	rows, err := readCSV("serial,model\n,FMB920\n356307042417529,FMB920\n356307042448820,")

	assert.Nil(t, rows)
	assert.EqualError(t, err, "row 2: the serial is empty\nrow 4: the model is empty")
}

func TestReadRejectsFileWithoutDevices(t *testing.T) {
	_, err := readCSV("serial,model\n")

	assert.ErrorContains(t, err, "no devices")
}

func TestReadRejectsUnsupportedFormat(t *testing.T) {
	_, err := stockfile.Read("STOCK.XLS", []byte("\xd0\xcf\x11\xe0"))

	assert.ErrorContains(t, err, "save the list as XLSX or CSV")
}

func TestRowErrorsPrintsFirst50AndCountsTheRest(t *testing.T) {
	var rowErrors stockfile.RowErrors
	for index := range 53 {
		rowErrors = append(rowErrors, stockfile.RowError{Number: index + 1, Cause: "invalid"})
	}

	lines := strings.Split(rowErrors.Error(), "\n")

	assert.Equal(t, []string{"row 50: invalid", "and 3 more"}, lines[49:])
}

func FuzzRead(f *testing.F) {
	f.Add([]byte(fullHeader + "356307042417529,FMB920,917,in1 sos,gsmSignal\n"))
	f.Add([]byte("\ufeffPacking list\r\n\r\nS/N;Model\r\n=\"0012345678\";\"GT\n06\"\r\nTotal;1"))
	f.Add([]byte("sep=\t\nIMEI\tModel\n'356307042417529\tGV57\n3.56307E+14\tGV57"))
	f.Add(encodeWorkbook(f, newWorkbook(f, []any{"IMEI", "Model"}, []any{356307042417529, "FMB920"})))

	f.Fuzz(func(t *testing.T, content []byte) {
		rows, err := stockfile.Read("stock", content)

		require.Equal(t, err == nil, len(rows) > 0)
		serials := map[string]bool{}
		for _, row := range rows {
			require.True(t, serial.IsValid(row.Serial), row.Serial)
			require.False(t, serials[row.Serial], row.Serial)
			require.True(t, utf8.ValidString(row.Model), row.Model)
			require.NotContains(t, row.Model, "\x00")
			serials[row.Serial] = true
		}
	})
}

func BenchmarkRead100000Rows(b *testing.B) {
	csvContent := []byte("IMEI,Model,Required signals\n")
	textRows := [][]any{{"IMEI", "Model", "Required signals"}}
	numberRows := [][]any{textRows[0]}
	for index := range 100_000 {
		number := 356307042400000 + index
		csvContent = fmt.Appendf(csvContent, "%d,FMB920,in1 sos\n", number)
		textRows = append(textRows, []any{strconv.Itoa(number), "FMB920", "in1 sos"})
		numberRows = append(numberRows, []any{number, "FMB920", "in1 sos"})
	}
	formatted := newWorkbook(b, numberRows...)
	style, err := formatted.NewStyle(&excelize.Style{CustomNumFmt: new("000000000000000")})
	require.NoError(b, err)
	require.NoError(b, formatted.SetColStyle(firstSheet, "A", style))

	for fileName, content := range map[string][]byte{
		"stock.csv":      csvContent,
		"text.xlsx":      encodeWorkbook(b, newWorkbook(b, textRows...)),
		"numbers.xlsx":   encodeWorkbook(b, newWorkbook(b, numberRows...)),
		"formatted.xlsx": encodeWorkbook(b, formatted),
	} {
		b.Run(fileName, func(b *testing.B) {
			for b.Loop() {
				_, err := stockfile.Read(fileName, content)
				require.NoError(b, err)
			}
		})
	}
}
