package system_test

import (
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

func TestInstallPassesOverHTTPSFromAnEmptyDirectoryAndDatabase(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	httpsClient := d.enableTLS()
	server := d.startInstance()
	server.API.HTTP = httpsClient
	require.Regexp(t, "^https://", server.BaseURL)

	check := d.runInstall(server)

	assert.True(t, check.Passed, "%+v", check.Criteria)
}

func TestInstallPassesForADatabaseOwnerWithoutSuperuser(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	ownerRole := d.useManagedOwner()
	server := d.startInstance()
	require.Equal(t, []string{ownerRole}, d.queryColumn("SELECT tableowner::text FROM pg_tables WHERE tablename = 'devices'"))

	check := d.runInstall(server)

	assert.True(t, check.Passed, "%+v", check.Criteria)
}

func TestDealersAreIsolatedForADatabaseOwnerWithoutSuperuser(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.useManagedOwner()
	_, admin := d.startWithAdmin()
	d.runCommand("device", "import", "--dealer", d.createDealer(), writeFile(t, "stock.csv", stockList))

	devices := testserver.Decode[api.DeviceList](admin.Get("/devices")).Items

	require.Len(t, devices, 1)
	assert.Equal(t, deviceSerial, devices[0].Serial)
}

// runInstall does the operator's set-up, then an installer's whole job.
func (d *deployment) runInstall(server instance) api.InstallCheck {
	d.provisionDealer()
	ingest, admin := server.WithToken(d.createIngestKey()), signInAdmin(server.Client)

	device := testserver.Decode[api.Device](admin.Get("/devices/" + deviceSerial))
	vehicleID := uploadDocument(admin).VehicleID
	mapping := testserver.Decode[api.Mapping](admin.Post("/mappings", api.NewMapping{ID: uuid.New(), DeviceID: device.ID, VehicleID: vehicleID}))
	for _, ignition := range []bool{false, true, false} {
		ingest.Post("/ingest/snapshots", []api.TelemetrySnapshot{{
			DeviceSerial: deviceSerial, Ignition: &ignition, MainVoltage: new(12.4), GsmSignal: new(18),
			Gps: &api.Gps{Lat: new(12.97), Lon: new(77.59), Fix: new(true), Sats: new(6)},
		}}).RequireSuccess()
	}
	return testserver.Decode[api.InstallCheck](admin.Post("/mappings/"+mapping.ID.String()+"/install-checks", nil))
}

// enableTLS gives later instances httptest's certificate, and returns an HTTP/2 client that trusts it.
func (d *deployment) enableTLS() *http.Client {
	source := httptest.NewUnstartedServer(nil)
	source.EnableHTTP2 = true
	source.StartTLS()
	d.t.Cleanup(source.Close)
	key, err := x509.MarshalPKCS8PrivateKey(source.TLS.Certificates[0].PrivateKey)
	require.NoError(d.t, err)

	writePEMFile := func(blockType string, content []byte) string {
		return writeFile(d.t, "tls.pem", string(pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: content})))
	}
	d.program.Settings["TLS_CERT_FILE"] = writePEMFile("CERTIFICATE", source.Certificate().Raw)
	d.program.Settings["TLS_KEY_FILE"] = writePEMFile("PRIVATE KEY", key)
	return source.Client()
}
