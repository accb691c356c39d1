package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

const racingRequestCount = 50

var oneSuccess = map[int]int{http.StatusCreated: 1, http.StatusConflict: racingRequestCount - 1}

func (f fixture) createDevices(deviceCount int) []api.Device {
	f.requireImported(buildRows(deviceCount)...)
	return listAll[api.Device](f.Client, "/devices?status=unassigned")
}

func TestOneOfFiftyRacingInstallsOfADeviceSucceeds(t *testing.T) {
	f := newFixture(t)
	device, vehicles := f.CreateDevice(), f.createVehicles(racingRequestCount)

	statuses := f.postConcurrently(racingRequestCount, "/mappings", func(index int) any {
		return buildMapping(device.ID, vehicles[index].ID)
	})

	assert.Equal(t, oneSuccess, statuses)
	assert.Len(t, f.getDeviceHistory(device.Serial).Mappings, 1)
}

func TestOneOfFiftyRacingInstallsOnAVehicleSucceeds(t *testing.T) {
	f := newFixture(t)
	devices, vehicle := f.createDevices(racingRequestCount), f.CreateVehicle()

	statuses := f.postConcurrently(racingRequestCount, "/mappings", func(index int) any {
		return buildMapping(devices[index].ID, vehicle.ID)
	})

	assert.Equal(t, oneSuccess, statuses)
	assert.Len(t, f.listSerials("status=installed"), 1)
}

func TestOneOfFiftyRacingChangesToAMappingSucceeds(t *testing.T) {
	f := newFixture(t)
	current, devices, vehicle := f.createMapping(), f.createDevices(racingRequestCount), f.CreateVehicle()

	statuses := sendConcurrently(t, racingRequestCount, func(index int) (apiclient.Response, error) {
		requests := []createRequest{
			{"/mappings", buildReplacement(current, devices[index].ID)},
			{"/mappings", buildMove(current, vehicle.ID)},
			{"/tickets", buildTicket(current)},
		}
		request := requests[index%len(requests)]
		return f.API.Send(http.MethodPost, request.path, request.body)
	})

	assert.Equal(t, oneSuccess, statuses)
}

func TestRacingMovesOntoEachOthersVehicleDoNotDeadlock(t *testing.T) {
	f := newFixture(t)
	mappings := []api.Mapping{f.createMapping(), f.createMapping()}

	statuses := f.postConcurrently(racingRequestCount, "/mappings", func(index int) any {
		source, target := mappings[index%2], mappings[(index+1)%2]
		input := buildMove(source, target.VehicleID)
		input.ExpectedVehicleMappingID = &target.ID
		return input
	})

	assert.Equal(t, oneSuccess, statuses)
}

func TestVehicleIsNeverBothMappedAndDeleted(t *testing.T) {
	const roundCount = 10
	f := newFixture(t)
	devices := f.createDevices(roundCount)

	for round, vehicle := range f.createVehicles(roundCount) {
		statuses := sendConcurrently(t, 2, func(index int) (apiclient.Response, error) {
			if index == 0 {
				return f.API.Send(http.MethodDelete, "/vehicles/"+vehicle.ID.String(), nil)
			}
			return f.API.Send(http.MethodPost, "/mappings", buildMapping(devices[round].ID, vehicle.ID))
		})

		assert.Equal(t, 1, statuses[http.StatusCreated]+statuses[http.StatusNoContent], statuses)
	}
}

func TestDeviceReadDuringARemovalKeepsItsMapping(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()
	expected := f.getDevice(mapping.DeviceSerial)
	var actual api.Device
	var reader errgroup.Group

	// The lock stops the read between its query of the device and its query of the mapping.
	require.NoError(t, f.server.DB.WithSystemTx(t.Context(), func(tx *database.Tx) error {
		if _, err := tx.SQL.Exec(t.Context(), "LOCK TABLE mappings"); err != nil {
			return err
		}
		reader.Go(func() (err error) {
			actual, err = apiclient.Call[api.Device](f.API, http.MethodGet, "/devices/"+mapping.DeviceSerial, nil)
			return err
		})
		// A start-up job can wait for the same lock, so the read is identified by its query.
		testserver.WaitUntil(t, "the read waits for the lock", func() bool {
			return len(queryColumn[int](f, `
				SELECT pid FROM pg_stat_activity
				WHERE datname = current_database() AND wait_event = 'relation' AND query LIKE '-- name: ListOpenMappings %'`)) > 0
		})
		return tx.EndMapping(t.Context(), dbgen.EndMappingParams{ID: mapping.ID, EndReason: new(api.MappingEndReasonRemoved)})
	}))

	require.NoError(t, reader.Wait())
	assert.Equal(t, expected, actual)
}
