package testserver

import (
	"testing"
	"time"
)

const (
	// WaitTimeout only ends a test that has failed, so it can be long enough for any machine.
	WaitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// WaitUntil polls on the test's own goroutine, so condition may use require.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(WaitTimeout); !condition(); time.Sleep(pollInterval) {
		if time.Now().After(deadline) {
			t.Fatalf("timeout after %s waiting until %s", WaitTimeout, description)
		}
	}
}
