package system_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/mailbox"
	"trackwright/internal/devkit/testserver"
)

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	server, _ := d.startWithAdmin()
	request := startStalledRequest(t, server.WithToken(d.createIngestKey()), "/ingest/snapshots", "application/json")

	stopped := lo.Async(server.Stop)
	testserver.WaitUntil(t, "new connections are refused", func() bool {
		_, err := server.API.Send(http.MethodGet, "/healthz", nil)
		return err != nil
	})
	request.sendBody(lo.Must(json.Marshal(buildVoltageReport(12))))

	assert.Equal(t, http.StatusOK, request.readStatus())
	assert.Equal(t, 1, d.countRows("device_reports"))
	assert.NoError(t, <-stopped)
}

func TestShutdownTellsEveryStreamToReconnect(t *testing.T) {
	t.Parallel()
	server, admin := createDeployment(t).startWithAdmin()
	sockets := lo.Times(200, func(int) *websocket.Conn { return openStream(t, admin) })

	require.NoError(t, server.Stop())

	for _, socket := range sockets {
		require.Equal(t, websocket.CloseTryAgainLater, readCloseCode(t, socket))
	}
}

func TestJobThatShutdownCancelsIsRetriedByTheNextInstance(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	server, _ := d.startWithAdmin()
	d.mailbox.SetMode(mailbox.Hang)
	server.Post("/auth/code/request", api.CodeRequest{Email: adminEmail}).RequireSuccess()
	testserver.WaitUntil(t, "the job is running", func() bool { return d.countRows("sign_in_codes") == 1 })

	require.NoError(t, server.Stop())
	d.mailbox.SetMode(mailbox.Accept)
	d.startInstance()

	testserver.WaitUntil(t, "the code is mailed", func() bool { return len(d.mailbox.ListMessages(adminEmail)) == 1 })
}
