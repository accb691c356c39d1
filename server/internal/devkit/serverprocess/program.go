// Package serverprocess builds the production binary and runs it, for the system tests and the benchmark.
package serverprocess

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"io"
	"maps"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
)

// Settings are environment variables by name.
type Settings map[string]string

// Program is a built binary with the settings and the working directory that it runs with.
type Program struct {
	BinaryPath       string
	WorkingDirectory string
	Settings         Settings
	// Stderr, if set, gets a copy of what RunCommand's commands write to standard error.
	Stderr io.Writer
}

// Build compiles cmd/trackwright into outputDirectory, and returns the binary's path. The current
// directory must be inside the server's module.
func Build(ctx context.Context, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "trackwright")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "trackwright/cmd/trackwright").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("go build: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// NewSettings returns the settings of a server on a free loopback port.
func NewSettings(databaseURL, smtpURL, storageDirectory string) Settings {
	return Settings{
		"DATABASE_URL":   databaseURL,
		"LISTEN_ADDRESS": "127.0.0.1:0",
		"PUBLIC_URL":     "https://trackwright.example",
		"JWT_SECRET":     rand.Text() + rand.Text(),
		"SMTP_URL":       smtpURL,
		"MAIL_FROM":      "no-reply@trackwright.example",
		"STORAGE_URL":    (&url.URL{Scheme: "file", Path: storageDirectory}).String(),
	}
}

// WithSettings returns a copy of the program with some settings replaced.
func (p Program) WithSettings(overrides Settings) Program {
	p.Settings = maps.Clone(p.Settings)
	maps.Copy(p.Settings, overrides)
	return p
}

// RunCommand runs an operator command with input as its standard input, and returns its standard
// output. If the command fails, the error holds its standard error.
func (p Program) RunCommand(ctx context.Context, input string, args ...string) (string, error) {
	var stderr strings.Builder
	command := p.newCommand(ctx, args...)
	command.Stdin, command.Stderr = strings.NewReader(input), io.MultiWriter(&stderr, cmp.Or(p.Stderr, io.Discard))
	stdout, err := command.Output()
	if err != nil {
		return string(stdout), fmt.Errorf("%w: %s", err, stderr.String())
	}
	return string(stdout), nil
}

func (p Program) newCommand(ctx context.Context, args ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, p.BinaryPath, args...)
	command.Dir = p.WorkingDirectory
	// Only what completes DATABASE_URL is inherited, so that a developer's cloud or proxy settings have no effect.
	command.Env = slices.DeleteFunc(os.Environ(), func(variable string) bool {
		return !strings.HasPrefix(variable, "PG") && !strings.HasPrefix(variable, "HOME=")
	})
	for name, value := range p.Settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}
