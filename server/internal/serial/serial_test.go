package serial_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"trackwright/internal/serial"
)

func TestNormalizeConvertsToUpperCase(t *testing.T) {
	assert.Equal(t, "AB12CD34EF", serial.Normalize("ab12Cd34eF"))
}

func TestNormalizeRemovesSpacesAndDashes(t *testing.T) {
	for name, text := range map[string]string{
		"spaces":          " 35 630704 241752 9\t",
		"no-break spaces": "35\u00a0630704\u00a0241752\u00a09",
		"hyphens":         "35-630704-241752-9",
		"en dashes":       "35–630704–241752–9",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "356307042417529", serial.Normalize(text))
		})
	}
}

func TestNormalizeKeepsInvalidCharacters(t *testing.T) {
	assert.Equal(t, "3.5E+14ı", serial.Normalize("3.5e+14ı"))
}

func TestNormalizeIsIdempotent(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		normalized := serial.Normalize(rapid.String().Draw(t, "text"))

		assert.Equal(t, normalized, serial.Normalize(normalized))
	})
}

func TestNormalizeDoesNotAllocateForNormalizedText(t *testing.T) {
	allocationCount := testing.AllocsPerRun(100, func() { _ = serial.Normalize("AB6307042417529") })

	assert.Zero(t, allocationCount)
}

func TestIsValidRequires10To20Characters(t *testing.T) {
	for text, expected := range map[string]bool{
		"":                      false,
		"123456789":             false,
		"123456789A":            true,
		"1234567890123456789Z":  true,
		"123456789012345678901": false,
	} {
		assert.Equal(t, expected, serial.IsValid(text), text)
	}
}

func TestIsValidRejectsOtherCharacters(t *testing.T) {
	for _, text := range []string{"12345abcde", "12345 67890", "3.56307E+14", "12345678É9"} {
		assert.False(t, serial.IsValid(text), text)
	}
}
