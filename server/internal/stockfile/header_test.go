package stockfile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestReadAcceptsSerialHeaderSpellings(t *testing.T) {
	for _, name := range []string{
		"SERIAL", "Serial No.", "serial_number", "Serial #", "deviceSerial", "S/N", "sn",
		"imei", "IMEI No", "IMEI 1", "Device IMEI", "IMEI (15 digits)", "IMEI / Serial",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, imei, readSingleRow(t, "Model,"+name+"\nFMB920,356307042417529").Serial)
		})
	}
}

func TestReadPrefersIMEIThenSerialThenSN(t *testing.T) {
	for _, names := range []string{"S/N,IMEI", "Serial,IMEI", "S/N,Serial Number"} {
		t.Run(names, func(t *testing.T) {
			assert.Equal(t, imei, readSingleRow(t, names+",Model\n1102345678,356307042417529,FMB920").Serial)
		})
	}
}

func TestReadDoesNotSubstituteSNForEmptyIMEI(t *testing.T) {
	_, err := readCSV("S/N,IMEI,Model\n1102345678,,FMB920")

	assertRowError(t, err, 2, "serial is empty")
}

func TestReadRejectsDuplicateColumn(t *testing.T) {
	_, err := readCSV("IMEI,Model,IMEI,Model\n356307042417529,FMB920,356307042448820,FMB920")

	assertRowError(t, err, 1, `more than one "IMEI" column`)
}

func TestReadRejectsMissingModelColumn(t *testing.T) {
	_, err := readCSV("Packing list\nIMEI;Carton\n356307042417529;1")

	assertRowError(t, err, 2, "no Model column")
}

func TestReadRejectsMissingHeader(t *testing.T) {
	for _, text := range []string{"", "356307042417529,FMB920"} {
		_, err := readCSV(text)

		assert.ErrorContains(t, err, "no header row")
	}
}
