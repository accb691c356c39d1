package stockfile

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

var (
	delimiters = []rune{',', ';', '\t', '|'}
	// Excel reads a first line such as "sep=;" as a setting, and gives it no row number.
	delimiterHintPattern = regexp.MustCompile(`^sep=.\n`)
	lineEndingReplacer   = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readCSV(content []byte) (table, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	if err != nil {
		return table{}, fmt.Errorf("decode text: %w", err)
	}
	text := lineEndingReplacer.Replace(string(decoded))
	text = strings.TrimPrefix(text, delimiterHintPattern.FindString(text))

	records, err := readCSVRecords(text, detectDelimiter(text))
	if err != nil {
		return table{}, err
	}
	return newTable(records)
}

// detectDelimiter returns the delimiter that yields a header. Failing that, it returns one that
// yields a serial column, so that the error can name the missing column, or else a comma.
func detectDelimiter(text string) rune {
	bestDelimiter := ','
	for _, delimiter := range delimiters {
		reader := newCSVReader(text, delimiter)
		reader.LazyQuotes = true
		for range headerSearchLimit {
			cells, err := reader.Read()
			if err != nil {
				break
			}
			if !hasColumn(record{cells: cells}, serialNames) {
				continue
			}
			if hasColumn(record{cells: cells}, modelNames) {
				return delimiter
			}
			bestDelimiter = delimiter
		}
	}
	return bestDelimiter
}

// readCSVRecords parses quotes strictly: with LazyQuotes, an unclosed quote in an ignored column
// would hide every row after it.
func readCSVRecords(text string, delimiter rune) ([]record, error) {
	// The text formula ="0123" is invalid CSV. Without its equals sign it is a quoted field.
	separator := string(delimiter)
	text = strings.NewReplacer(separator+`="`, separator+`"`, "\n=\"", "\n\"").Replace("\n" + text)[1:]

	reader := newCSVReader(text, delimiter)
	var records []record
	// A line break within a quoted field starts a new line but not a new spreadsheet row.
	embeddedLineCount := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return records, nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			return nil, RowErrors{{
				Number: parseError.StartLine - embeddedLineCount,
				Cause:  `a quotation mark (") is unclosed or misplaced: remove it, or quote the cell and double it`,
			}}
		}
		if err != nil {
			return nil, fmt.Errorf("read CSV: %w", err)
		}
		line, _ := reader.FieldPos(0)
		records = append(records, record{number: line - embeddedLineCount, cells: cells})
		for _, cell := range cells {
			embeddedLineCount += strings.Count(cell, "\n")
		}
	}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// With a tab delimiter, trimming would also remove empty fields.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
