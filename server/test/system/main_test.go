// Package system_test runs the production binary as an operator does, and injects faults around it.
package system_test

import (
	"context"
	"flag"
	"log"
	"os"
	"testing"
	"time"

	"trackwright/internal/devkit/serverprocess"
)

const (
	// maxParallelTests keeps the package within 40 database connections. The -parallel flag overrides it.
	maxParallelTests = "3"
	// waitTimeout only ends a test that has failed, so it can be long enough for any machine.
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

var binaryPath string

func TestMain(m *testing.M) {
	exitCode, err := buildAndRunTests(m)
	if err != nil {
		log.Fatal(err)
	}
	os.Exit(exitCode)
}

func buildAndRunTests(m *testing.M) (exitCode int, err error) {
	if err := flag.Set("test.parallel", maxParallelTests); err != nil {
		return 0, err
	}
	outputDirectory, err := os.MkdirTemp("", "trackwright-system-test")
	if err != nil {
		return 0, err
	}
	defer os.RemoveAll(outputDirectory)
	if binaryPath, err = serverprocess.Build(context.Background(), outputDirectory); err != nil {
		return 0, err
	}
	return m.Run(), nil
}

// waitUntil polls on the test's own goroutine, so condition may use require.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		if time.Now().After(deadline) {
			t.Fatalf("timeout after %s waiting until %s", waitTimeout, description)
		}
	}
}
