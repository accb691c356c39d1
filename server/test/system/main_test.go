// Package system_test runs the production binary as an operator does, and injects faults around it.
package system_test

import (
	"context"
	"flag"
	"log"
	"os"
	"testing"

	"trackwright/internal/devkit/serverprocess"
)

// maxParallelTests keeps the package within about 40 database connections. The -parallel flag overrides it.
const maxParallelTests = "3"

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
