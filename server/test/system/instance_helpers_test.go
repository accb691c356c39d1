package system_test

import (
	"io/fs"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/serverprocess"
	"trackwright/internal/devkit/testserver"
)

var documentContent = []byte("%PDF-1.7\nregistration certificate")

// instance is a running server, with a client that sends no token.
type instance struct {
	*serverprocess.Process
	testserver.Client
}

func (d *deployment) startInstance() instance {
	d.t.Helper()
	started, err := d.tryStartInstance()
	require.NoError(d.t, err)
	return started
}

func (d *deployment) tryStartInstance() (instance, error) {
	process, err := d.program.StartServer(d.t.Context())
	if err != nil {
		return instance{}, err
	}
	d.t.Cleanup(func() {
		process.Kill()
		if d.t.Failed() {
			d.t.Logf("server log:\n%s", process.GetLog())
		}
	})
	return instance{Process: process, Client: testserver.NewClient(d.t, process.BaseURL)}, nil
}

// startWithAdmin provisions a dealer, starts an instance and signs the dealer's admin in.
func (d *deployment) startWithAdmin() (server instance, admin testserver.Client) {
	d.t.Helper()
	d.provisionDealer()
	server = d.startInstance()
	return server, signInAdmin(server.Client)
}

func postLogin(client testserver.Client, password string) testserver.Response {
	return client.Post("/auth/login", api.PasswordCredentials{Email: adminEmail, Password: password})
}

func signInAdmin(client testserver.Client) testserver.Client {
	return client.WithToken(testserver.Decode[api.Session](postLogin(client, adminPassword)).Token)
}

func buildVoltageReport(mainVoltage float64) []api.TelemetrySnapshot {
	return []api.TelemetrySnapshot{{DeviceSerial: deviceSerial, MainVoltage: &mainVoltage}}
}

func buildDocumentForm(vehicleID uuid.UUID) apiclient.Form {
	return apiclient.Form{
		Fields: map[string]string{"id": uuid.NewString(), "vehicleId": vehicleID.String(), "kind": "registration"},
		File:   documentContent,
	}
}

func uploadDocument(client testserver.Client) api.VehicleDocument {
	return testserver.Decode[api.VehicleDocument](client.Post("/documents", buildDocumentForm(client.CreateVehicle().ID)))
}

// listFileKeys returns the path of every file in the storage directory, relative to it.
func (d *deployment) listFileKeys() (keys []string) {
	require.NoError(d.t, fs.WalkDir(os.DirFS(d.storageDirectory), ".", func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			keys = append(keys, path)
		}
		return err
	}))
	return keys
}

// interruptBeforeCommit posts a change, and calls interrupt while its transaction waits for a lock
// to write the activity entry, which follows the change itself.
func (d *deployment) interruptBeforeCommit(client testserver.Client, path string, body any, interrupt func()) (apiclient.Response, error) {
	d.t.Helper()
	d.executeSQL("BEGIN; LOCK TABLE activity_entries")
	defer d.executeSQL("ROLLBACK")
	result := lo.Async2(func() (apiclient.Response, error) { return client.API.Send(http.MethodPost, path, body) })
	testserver.WaitUntil(d.t, "the transaction waits for the lock", func() bool {
		return d.countRows("pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))") > 0
	})
	interrupt()
	return (<-result).Unpack()
}

func requireUnavailable(t *testing.T, response testserver.Response) {
	t.Helper()
	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	assert.Equal(t, "1", response.Header.Get("Retry-After"))
}

// openStream returns the device's socket after its first message, which shows that it is subscribed.
func openStream(t *testing.T, client testserver.Client) *websocket.Conn {
	t.Helper()
	socket, err := client.API.OpenStream(deviceSerial)
	require.NoError(t, err)
	t.Cleanup(func() { socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(testserver.WaitTimeout)))
	require.NoError(t, socket.ReadJSON(&api.LiveSnapshot{}))
	return socket
}

func readUntilVoltage(socket *websocket.Conn, expectedVoltage float64) error {
	for {
		var snapshot api.LiveSnapshot
		if err := socket.ReadJSON(&snapshot); err != nil || lo.FromPtr(snapshot.MainVoltage) == expectedVoltage {
			return err
		}
	}
}

func readCloseCode(t *testing.T, socket *websocket.Conn) int {
	t.Helper()
	for {
		if _, _, err := socket.ReadMessage(); err != nil {
			var closeErr *websocket.CloseError
			require.ErrorAs(t, err, &closeErr)
			return closeErr.Code
		}
	}
}
