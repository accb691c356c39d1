package testserver

import (
	"sync/atomic"
	"time"
)

// Clock is the real time plus an offset that a test controls.
type Clock struct{ offset atomic.Int64 }

// Now returns the server's time.
func (c *Clock) Now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }

// Set moves the clock to a time, from which it keeps running.
func (c *Clock) Set(now time.Time) { c.offset.Store(int64(time.Until(now))) }
