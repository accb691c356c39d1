package system_test

import (
	"bytes"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

func TestKillDuringIngestionKeepsEveryAcknowledgedBatchWhole(t *testing.T) {
	t.Parallel()
	const batchSize = 50
	d := createDeployment(t)
	server, _ := d.startWithAdmin()
	ingest := server.API.WithToken(d.createIngestKey())
	startedAt := time.Now().UTC().Truncate(time.Second)
	var batchCount atomic.Int64

	// A batch is identified by its receivedAt.
	acknowledgedTimes := killDuringWrites(t, server, 8, func() (string, error) {
		receivedAt := startedAt.Add(-time.Duration(batchCount.Add(1)) * time.Millisecond)
		batch := slices.Repeat([]api.TelemetrySnapshot{{DeviceSerial: deviceSerial, ReceivedAt: &receivedAt}}, batchSize)
		_, err := apiclient.Call[api.IngestResult](ingest, http.MethodPost, "/ingest/snapshots", batch)
		return receivedAt.Format("04:05.000"), err
	})

	assert.Subset(t, d.queryColumn("SELECT DISTINCT to_char(received_at AT TIME ZONE 'UTC', 'MI:SS.MS') FROM device_reports"), acknowledgedTimes)
	assert.Zero(t, d.countRows("(SELECT FROM device_reports GROUP BY received_at HAVING count(*) <> $1) AS partial_batches", batchSize))
}

func TestKillDuringMovesKeepsEveryAcknowledgedMove(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	server, admin := d.startWithAdmin()
	current := admin.InstallDevice(testserver.Decode[api.Device](admin.Get("/devices/" + deviceSerial)))
	freeVehicleID := admin.CreateVehicle().ID

	acknowledgedIDs := killDuringWrites(t, server, 1, func() (_ string, err error) {
		move := api.NewMapping{ID: uuid.New(), DeviceID: current.DeviceID, VehicleID: freeVehicleID, ExpectedDeviceMappingID: new(current.ID)}
		freeVehicleID = current.VehicleID
		current, err = apiclient.Call[api.Mapping](admin.API, http.MethodPost, "/mappings", move)
		return move.ID.String(), err
	})

	assert.Subset(t, d.queryColumn("SELECT id::text FROM mappings"), acknowledgedIDs)
}

func TestKillInsideAMoveLeavesTheDeviceOnItsVehicle(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	server, admin := d.startWithAdmin()
	installed := admin.InstallDevice(testserver.Decode[api.Device](admin.Get("/devices/" + deviceSerial)))
	move := api.NewMapping{ID: uuid.New(), DeviceID: installed.DeviceID, VehicleID: admin.CreateVehicle().ID, ExpectedDeviceMappingID: &installed.ID}

	_, err := d.interruptBeforeCommit(admin, "/mappings", move, server.Kill)
	require.Error(t, err)

	restarted := d.startInstance().WithToken(admin.API.Token)
	history := testserver.Decode[api.DeviceHistory](restarted.Get("/devices/" + deviceSerial + "/history"))
	assert.Equal(t, []api.Mapping{installed}, history.Mappings)
}

func TestKillDuringUploadsKeepsEveryAcknowledgedDocumentWithItsFile(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	server, admin := d.startWithAdmin()
	vehicleID, content := admin.CreateVehicle().ID, bytes.Repeat(documentContent, 10_000)

	acknowledgedIDs := killDuringWrites(t, server, 4, func() (string, error) {
		form := buildDocumentForm(vehicleID)
		form.File = content
		document, err := apiclient.Call[api.VehicleDocument](admin.API, http.MethodPost, "/documents", form)
		return document.ID.String(), err
	})

	restarted := d.startInstance().WithToken(admin.API.Token)
	for _, id := range lo.Union(acknowledgedIDs, d.queryColumn("SELECT id::text FROM vehicle_documents")) {
		response := restarted.Get("/documents/" + id + "/file")
		response.RequireSuccess()
		assert.True(t, bytes.Equal(content, response.Body), "the file of document %s differs from the upload", id)
	}
}

func TestKillInsideAnUploadLeavesAFileThatIsSwept(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	server, admin := d.startWithAdmin()
	_, err := d.interruptBeforeCommit(admin, "/documents", buildDocumentForm(admin.CreateVehicle().ID), server.Kill)
	require.Error(t, err)
	require.Len(t, d.listFileKeys(), 1)

	d.startInstance()
	d.runQueuedJobs("sweep_file")

	assert.Empty(t, d.listFileKeys())
}

// killDuringWrites calls write in a loop on writerCount goroutines, and kills the server while they
// run. It returns the id of each write that succeeded.
func killDuringWrites(t *testing.T, server instance, writerCount int, write func() (id string, err error)) (acknowledgedIDs []string) {
	t.Helper()
	const writesBeforeKill = 30
	var mutex sync.Mutex
	var writeCount atomic.Int64
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			for id, err := write(); err == nil; id, err = write() {
				mutex.Lock()
				acknowledgedIDs = append(acknowledgedIDs, id)
				mutex.Unlock()
				writeCount.Add(1)
			}
		})
	}
	testserver.WaitUntil(t, "enough writes are acknowledged", func() bool { return writeCount.Load() >= writesBeforeKill })
	server.Kill()
	writers.Wait()
	return acknowledgedIDs
}
