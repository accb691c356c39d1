package limiter_test

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/limiter"
)

const timeout = time.Second

func newFullLimiter(t *testing.T) *limiter.Limiter {
	full := limiter.New(1, timeout)
	require.NoError(t, full.Acquire(t.Context()))
	return full
}

func TestFullLimiterRefusesAfterItsTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()

		err := newFullLimiter(t).Acquire(t.Context())

		assert.True(t, apperror.HasCode(err, api.ErrorCodeUnavailable), err)
		assert.Equal(t, timeout, time.Since(startedAt))
	})
}

func TestReleaseAdmitsAWaitingCaller(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		full := newFullLimiter(t)
		time.AfterFunc(timeout/2, full.Release)

		assert.NoError(t, full.Acquire(t.Context()))
	})
}

func TestCancellationEndsTheWait(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.ErrorIs(t, newFullLimiter(t).Acquire(ctx), context.Canceled)
}
