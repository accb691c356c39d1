package stockfile

import (
	"fmt"
	"strings"
)

const maxPrintedErrors = 50

// RowError is one problem of one row.
type RowError struct {
	Number int
	Cause  string
}

func (e RowError) Error() string {
	return fmt.Sprintf("row %d: %s", e.Number, e.Cause)
}

// RowErrors holds every row problem of a file. A row can have several.
type RowErrors []RowError

// Error returns one line for each of the first 50 problems, then a count of the rest.
func (e RowErrors) Error() string {
	var lines []string
	for _, rowError := range e[:min(len(e), maxPrintedErrors)] {
		lines = append(lines, rowError.Error())
	}
	if len(e) > maxPrintedErrors {
		lines = append(lines, fmt.Sprintf("and %d more", len(e)-maxPrintedErrors))
	}
	return strings.Join(lines, "\n")
}
