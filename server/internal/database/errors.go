package database

import (
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
)

// IsNotFound reports whether err means that a record does not exist.
func IsNotFound(err error) bool {
	return errors.Is(err, pgx.ErrNoRows) || apperror.HasCode(err, api.ErrorCodeNotFound)
}

// IsInvalidText reports whether PostgreSQL refused a NUL character or bytes that are not UTF-8.
func IsInvalidText(err error) bool {
	state := getSQLState(err)
	return state == pgerrcode.CharacterNotInRepertoire || state == pgerrcode.UntranslatableCharacter
}

// IsUnavailable reports whether err is a lost connection or another fault that a retry can clear.
func IsUnavailable(err error) bool {
	state := getSQLState(err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	return isConnectError || isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		pgerrcode.IsConnectionException(state) || pgerrcode.IsOperatorIntervention(state) ||
		pgerrcode.IsInsufficientResources(state) || pgerrcode.IsTransactionRollback(state)
}

func getSQLState(err error) string {
	if postgresErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresErr.Code
	}
	return ""
}
