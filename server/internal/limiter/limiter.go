// Package limiter bounds concurrent work, and refuses the excess instead of queuing it without end.
package limiter

import (
	"context"
	"time"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
)

// Limiter is a semaphore with a timeout.
type Limiter struct {
	slots   chan struct{}
	timeout time.Duration
}

// New returns a limiter of capacity slots, each waited for up to timeout.
func New(capacity int, timeout time.Duration) *Limiter {
	return &Limiter{slots: make(chan struct{}, capacity), timeout: timeout}
}

// Acquire takes a slot, or returns an unavailable error.
func (l *Limiter) Acquire(ctx context.Context) error {
	select {
	case l.slots <- struct{}{}:
		return nil
	default: // Only a full limiter allocates a timer.
	}
	select {
	case l.slots <- struct{}{}:
		return nil
	case <-time.After(l.timeout):
		return apperror.New(api.ErrorCodeUnavailable, "the server is overloaded")
	case <-ctx.Done():
		return ctx.Err()
	}
}

// Release frees a slot taken by Acquire.
func (l *Limiter) Release() { <-l.slots }
