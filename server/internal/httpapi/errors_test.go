package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
)

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)

	codes := lo.Map(spec.Components.Schemas["ErrorCode"].Value.Enum, func(code any, _ int) api.ErrorCode {
		return api.ErrorCode(code.(string))
	})

	assert.ElementsMatch(t, codes, lo.Keys(statusByCode))
}

func TestTransientDatabaseErrorIsClassifiedAsUnavailable(t *testing.T) {
	for _, cause := range []error{
		&pgconn.PgError{Code: pgerrcode.AdminShutdown},
		&pgconn.PgError{Code: pgerrcode.TooManyConnections},
		&pgconn.PgError{Code: pgerrcode.DiskFull},
		&pgconn.PgError{Code: pgerrcode.DeadlockDetected},
		pgconn.ErrConnClosed,
		io.ErrUnexpectedEOF,
		context.DeadlineExceeded,
	} {
		assert.Equal(t, api.ErrorCodeUnavailable, classifyError(fmt.Errorf("query: %w", cause)).Body.Code, cause)
	}
}

func TestUnexpectedErrorsTextIsHiddenFromTheClient(t *testing.T) {
	body := classifyError(errors.New(`relation "devices" does not exist`)).Body

	assert.Equal(t, api.Error{Code: api.ErrorCodeInternal, Message: "internal error"}, body)
}
