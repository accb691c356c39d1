package system_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

func TestRequestsGet503WhileDatabaseConnectionsAreCut(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	proxy := d.startDatabaseProxy()
	server, admin := d.startWithAdmin()
	ingest := server.WithToken(d.createIngestKey())
	ingest.Post("/ingest/snapshots", buildVoltageReport(12)).RequireSuccess()

	proxy.cutConnections()

	requireUnavailable(t, ingest.Post("/ingest/snapshots", buildVoltageReport(12)))
	requireUnavailable(t, admin.Get("/devices"))
	requireUnavailable(t, admin.Post("/customers", testserver.BuildCustomer()))
	requireUnavailable(t, admin.Get("/telemetry/"+deviceSerial))
	requireUnavailable(t, postLogin(server.Client, adminPassword))
	requireUnavailable(t, server.Get("/readyz"))
}

func TestRequestGets503WhenItsTransactionIsCut(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	proxy := d.startDatabaseProxy()
	_, admin := d.startWithAdmin()

	response, err := d.interruptBeforeCommit(admin, "/customers", testserver.BuildCustomer(), proxy.cutConnections)

	require.NoError(t, err)
	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
}

func TestInvitationLinkShowsAnErrorPageWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	proxy := d.startDatabaseProxy()
	server := d.startInstance()
	proxy.cutConnections()

	response := server.Get("/invitations/ABCDEF")

	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
	assert.Contains(t, string(response.Body), "<h1>Something went wrong</h1>")
}

func TestHealthRouteSucceedsWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	proxy := d.startDatabaseProxy()
	server := d.startInstance()

	proxy.cutConnections()

	server.Get("/healthz").RequireSuccess()
}

func TestRequestsSucceedAfterADatabaseOutage(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	proxy := d.startDatabaseProxy()
	server, admin := d.startWithAdmin()

	simulateOutage(t, proxy, server)

	admin.Post("/customers", testserver.BuildCustomer()).RequireSuccess()
}

func TestStreamResumesAfterADatabaseOutage(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	proxy := d.startDatabaseProxy()
	server, admin := d.startWithAdmin()
	ingest, socket := server.WithToken(d.createIngestKey()), openStream(t, admin)

	simulateOutage(t, proxy, server)

	// Heartbeats alone would need longer than WaitTimeout to deliver this many reports.
	for voltage := 10.0; voltage < 20; voltage++ {
		ingest.Post("/ingest/snapshots", buildVoltageReport(voltage)).RequireSuccess()
		err := readUntilVoltage(socket, voltage)
		if websocket.IsCloseError(err, websocket.CloseTryAgainLater) {
			socket = openStream(t, admin)
		} else {
			require.NoError(t, err)
		}
	}
}

func TestJobsRunAfterADatabaseOutage(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	proxy := d.startDatabaseProxy()
	server, _ := d.startWithAdmin()

	simulateOutage(t, proxy, server)

	server.Post("/auth/code/request", api.CodeRequest{Email: adminEmail}).RequireSuccess()
	testserver.WaitUntil(t, "the code is mailed", func() bool { return len(d.mailbox.ListMessages(adminEmail)) == 1 })
}

// simulateOutage cuts the connections until the server has found each of them closed.
func simulateOutage(t *testing.T, proxy *databaseProxy, server instance) {
	t.Helper()
	proxy.cutConnections()
	for range poolSize {
		requireUnavailable(t, server.Get("/readyz"))
	}
	proxy.allowConnections()
	testserver.WaitUntil(t, "the server is ready", func() bool { return server.Get("/readyz").Status == http.StatusOK })
}
