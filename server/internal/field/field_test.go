package field_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/apperror"
	"trackwright/internal/field"
)

type parseCase struct {
	Input string
	// Expected is nil for an input that must be refused.
	Expected *string
}

// loadSharedCases reads a file of cases that the app's tests also use.
func loadSharedCases(t *testing.T, fileName string) (cases []parseCase) {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "..", "testdata", fileName))
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)
	return cases
}

func requireInvalidField(t *testing.T, err error, expectedField string) {
	t.Helper()
	var fieldErr *apperror.Error
	require.ErrorAs(t, err, &fieldErr)
	require.Equal(t, &expectedField, fieldErr.Body.Field)
}

func runCases(t *testing.T, parse func(parser *field.Parser, name, value string) string, cases []parseCase) {
	t.Helper()
	for _, test := range cases {
		t.Run(test.Input, func(t *testing.T) {
			var parser field.Parser
			parsed := parse(&parser, "input", test.Input)
			if test.Expected == nil {
				requireInvalidField(t, parser.Err(), "input")
				return
			}
			require.NoError(t, parser.Err())
			assert.Equal(t, *test.Expected, parsed)
		})
	}
}

func TestRegistrationsParseAsInTheApp(t *testing.T) {
	runCases(t, (*field.Parser).ParseRegistration, loadSharedCases(t, "registrations.json"))
}

func TestEmailsParseAsInTheApp(t *testing.T) {
	runCases(t, (*field.Parser).ParseEmail, loadSharedCases(t, "emails.json"))
}

func TestMobileMustBeInternationalAndIsStoredAsE164(t *testing.T) {
	runCases(t, (*field.Parser).ParseMobile, []parseCase{
		{"+919876543210", new("+919876543210")},
		{" +91 98765-43210 ", new("+919876543210")},
		{"+1 (415) 555-0132", new("+14155550132")},
		{"+44 (0) 7700 900123", new("+447700900123")},
		{"9876543210", nil},
		{"+9198765", nil},
		{"+9198765432101234567", nil},
		{"+999123456789", nil},
		{"+1800FLOWERS", nil},
		{"+919876543210 ext. 4", nil},
		{"", nil},
	})
}

func TestTextMustBePrintableAndIsStoredOnOneLine(t *testing.T) {
	runCases(t, (*field.Parser).ParseText, []parseCase{
		{" Fleet \t\r\n Manager\u00a0", new("Fleet Manager")},
		{"ശ്രീ\u200dകുമാർ", new("ശ്രീ\u200dകുമാർ")},
		{" \n", nil},
		{"Manager\x00", nil},
		{"Manager\x1b", nil},
		{"Manager\xff", nil},
	})
}

func TestBlankOptionalTextIsNil(t *testing.T) {
	for _, value := range []*string{nil, new(""), new(" \t")} {
		var parser field.Parser

		assert.Nil(t, parser.ParseOptionalText("company", value))
		assert.NoError(t, parser.Err())
	}
}

func TestParserKeepsTheFirstError(t *testing.T) {
	var parser field.Parser

	parser.ParseText("name", "Manager")
	parser.ParseMobile("mobile", "")
	parser.ParseEmail("email", "")

	requireInvalidField(t, parser.Err(), "mobile")
}
