package stockfile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"trackwright/internal/stockfile"
)

func TestReadAcceptsCSVDialects(t *testing.T) {
	for name, text := range map[string]string{
		"commas":          "serial,model\n356307042417529,FMB920\n",
		"semicolons":      "serial;model\n356307042417529;FMB920",
		"tabs":            "serial\tnote\tmodel\n356307042417529\t\tFMB920",
		"pipes":           "serial|model\n356307042417529|FMB920",
		"quoted":          "\"serial\";\"model\"\n\"356307042417529\";\"FMB920\"",
		"text formulas":   "=\"serial\",=\"model\"\n=\"356307042417529\",=\"FMB920\"",
		"padded":          "serial , model\n 356307042417529 , \"FMB920\"",
		"byte-order mark": "\ufeff\"serial\",model\n356307042417529,FMB920",
		"CRLF":            "serial,model\r\n356307042417529,FMB920\r\n",
		"CR":              "serial,model\r356307042417529,FMB920\r",
		"delimiter hint":  "sep=;\nserial;model\n356307042417529;FMB920",
		"trailing commas": "serial,model\n356307042417529,FMB920,,",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, stockfile.Row{Number: 2, Serial: imei, Model: "FMB920"}, readSingleRow(t, text))
		})
	}
}

func TestReadDecodesUTF16(t *testing.T) {
	encoder := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder()
	text, err := encoder.String("serial\tmodel\r\n356307042417529\tTélé 4G")
	require.NoError(t, err)

	assert.Equal(t, "Télé 4G", readSingleRow(t, text).Model)
}

func TestReadNumbersRowsAsASpreadsheetDoes(t *testing.T) {
	row := readSingleRow(t, "\"Packing list,\nMarch\"\n\nIMEI;Model\n;\n\n356307042417529;FMB920")

	assert.Equal(t, 6, row.Number)
}

func TestReadRejectsUnclosedQuote(t *testing.T) {
	_, err := readCSV("serial,model,note\n356307042417529,FMB920,\"spare\n356307042448820,FMB920,\n")

	assertRowError(t, err, 2, "quotation mark")
}

func TestReadRejectsCellsPastTheHeader(t *testing.T) {
	_, err := readCSV("serial,model,required signals\n356307042417529,FMB920,in1,sos")

	assertRowError(t, err, 2, "more cells than the header")
}
