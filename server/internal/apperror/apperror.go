// Package apperror defines the errors that clients may see.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"trackwright/internal/api"
)

// Error is a refusal with a code. Its body is safe to send to the client.
type Error struct {
	Body       api.Error
	RetryAfter time.Duration
}

func (e *Error) Error() string { return e.Body.Message }

// New returns an error with a code and a formatted message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Body: api.Error{Code: code, Message: fmt.Sprintf(format, args...)}}
}

// Invalid returns an invalid_request error that names the field at fault.
func Invalid(field, format string, args ...any) *Error {
	return New(api.ErrorCodeInvalidRequest, "%s: %s", field, fmt.Sprintf(format, args...)).WithField(field)
}

// NotFound returns the error for a record that is absent or belongs to another dealer.
func NotFound(resource string) *Error {
	return New(api.ErrorCodeNotFound, "%s not found", resource)
}

// MapNoRows turns a query's empty result into NotFound, and returns any other err unchanged.
func MapNoRows(err error, resource string) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return NotFound(resource)
	}
	return err
}

// WithField names the field at fault.
func (e *Error) WithField(field string) *Error {
	e.Body.Field = &field
	return e
}

// HasCode reports whether err is an Error with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	appErr, ok := errors.AsType[*Error](err)
	return ok && appErr.Body.Code == code
}
