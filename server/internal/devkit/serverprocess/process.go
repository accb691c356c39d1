package serverprocess

import (
	"bufio"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"strings"
	"sync"
	"syscall"
)

// Process is a running serve command.
type Process struct {
	// BaseURL is the address of the API. MetricsURL is empty unless METRICS_ADDRESS is set.
	BaseURL, MetricsURL string

	command           *exec.Cmd
	listening, exited chan struct{}
	exitErr           error

	logMutex sync.Mutex
	log      strings.Builder
}

// StartServer runs the serve command, and returns once it listens. The process is killed when ctx ends.
func (p Program) StartServer(ctx context.Context) (*Process, error) {
	process := &Process{command: p.newCommand(ctx, "serve"), listening: make(chan struct{}), exited: make(chan struct{})}
	stderr, err := process.command.StderrPipe()
	if err != nil {
		return nil, err
	}
	if err := process.command.Start(); err != nil {
		return nil, err
	}
	go func() {
		process.readLog(stderr)
		process.exitErr = process.command.Wait()
		close(process.exited)
	}()

	select {
	case <-process.listening:
		return process, nil
	case <-process.exited:
		return nil, fmt.Errorf("serve ended with %s before it listened:\n%s", process.command.ProcessState, process.GetLog())
	}
}

// GetLog returns what the process has written to standard error so far.
func (p *Process) GetLog() string {
	p.logMutex.Lock()
	defer p.logMutex.Unlock()
	return p.log.String()
}

// Stop sends SIGTERM and waits for the exit. It returns an error unless the exit code is 0.
func (p *Process) Stop() error {
	p.signalAndWait(syscall.SIGTERM)
	return p.exitErr
}

// Kill sends SIGKILL and waits for the exit.
func (p *Process) Kill() { p.signalAndWait(os.Kill) }

func (p *Process) signalAndWait(signal os.Signal) {
	_ = p.command.Process.Signal(signal) // This fails only if the process has already exited.
	<-p.exited
}

func (p *Process) readLog(stderr io.Reader) {
	for reader := bufio.NewReader(stderr); ; {
		line, err := reader.ReadBytes('\n')
		p.logMutex.Lock()
		p.log.Write(line)
		p.logMutex.Unlock()
		if err != nil {
			return
		}
		if p.BaseURL == "" {
			p.parseStartupLine(line)
		}
	}
}

// parseStartupLine takes the listeners' addresses from the log, since their ports are chosen at start-up.
func (p *Process) parseStartupLine(line []byte) {
	var entry struct {
		Msg, Address string
		TLS          bool
	}
	if json.Unmarshal(line, &entry) != nil {
		return
	}
	scheme := "http://"
	if entry.TLS {
		scheme = "https://"
	}
	switch entry.Msg {
	case "serving metrics":
		p.MetricsURL = scheme + entry.Address
	case "listening":
		p.BaseURL = scheme + entry.Address
		close(p.listening)
	}
}
