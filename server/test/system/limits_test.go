package system_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/devkit/testserver"
)

const (
	maxConcurrentPublicRequests   = 128
	maxConcurrentSnapshotRequests = 32
	maxJSONBodyBytes              = 64 << 10
)

func TestStalledBodyGets408(t *testing.T) {
	d := createDeployment(t)
	server, admin := d.startWithAdmin()
	requests := map[string]partialRequest{
		"JSON":      startStalledRequest(t, server.Client, "/auth/login", "application/json"),
		"ingestion": startStalledRequest(t, server.WithToken(d.createIngestKey()), "/ingest/traccar", "application/json"),
		"upload":    startStalledRequest(t, admin, "/documents", "multipart/form-data; boundary=part"),
	}

	// Parallel pauses this test, so the server's timeouts elapse while the earlier tests run.
	t.Parallel()

	for name, request := range requests {
		assert.Equal(t, http.StatusRequestTimeout, request.readStatus(), name)
	}
}

func TestOverloadedRouteGets503(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	ingest := d.startInstance().WithToken(d.createIngestKey())
	for range maxConcurrentSnapshotRequests {
		startStalledRequest(t, ingest, "/ingest/snapshots", "application/json")
	}

	response := ingest.Post("/ingest/snapshots", buildVoltageReport(12))

	requireUnavailable(t, response)
}

func TestSignInOverloadLeavesOtherRoutesAvailable(t *testing.T) {
	t.Parallel()
	server, admin := createDeployment(t).startWithAdmin()
	for range maxConcurrentPublicRequests {
		startStalledRequest(t, server.Client, "/auth/login", "application/json")
	}
	requireUnavailable(t, postLogin(server.Client, adminPassword))

	for _, path := range []string{"/devices", "/healthz", "/readyz"} {
		assert.Equal(t, http.StatusOK, admin.Get(path).Status, path)
	}
}

func TestOversizedBodyGets413BeforeItIsSent(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	server, admin := d.startWithAdmin()
	ingest := server.WithToken(d.createIngestKey())

	for _, test := range []struct {
		client       testserver.Client
		path         string
		maxBodyBytes int
	}{
		{server.Client, "/auth/login", maxJSONBodyBytes},
		{admin, "/customers", maxJSONBodyBytes},
		{admin, "/documents", 11 << 20},
		{ingest, "/ingest/traccar", 256 << 10},
		{ingest, "/ingest/snapshots", 4 << 20},
	} {
		request := sendHeaders(t, test.client, test.path, fmt.Sprintf("Content-Length: %d", test.maxBodyBytes+1), "Expect: 100-continue")

		assert.Equal(t, http.StatusRequestEntityTooLarge, request.readStatus(), test.path)
	}
}

func TestOversizedBodyWithoutALengthGets413(t *testing.T) {
	t.Parallel()
	request := startStalledRequest(t, createDeployment(t).startInstance().Client, "/auth/login", "application/json")

	request.sendBody(bytes.Repeat([]byte(" "), maxJSONBodyBytes+1))

	assert.Equal(t, http.StatusRequestEntityTooLarge, request.readStatus())
}

func TestOversizedHeaderGets431(t *testing.T) {
	t.Parallel()
	server := createDeployment(t).startInstance()

	response := server.WithHeader("Cookie", strings.Repeat("a", 32<<10)).Get("/healthz")

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, response.Status)
}
