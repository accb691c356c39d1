package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

func (f fixture) requireMapped(input api.NewMapping) api.Mapping {
	return testserver.Decode[api.Mapping](f.Installer.Post("/mappings", input))
}

// requireDeviceConflict checks that the response is a 409 with the current state of that device.
func (f fixture) requireDeviceConflict(response testserver.Response, code api.ErrorCode, serial string) {
	f.t.Helper()
	assert.Equal(f.t, new(f.getDevice(serial)), response.RequireError(http.StatusConflict, code).Device)
}

func TestMappingInstallsTheDeviceOnTheVehicle(t *testing.T) {
	f := newFixture(t)

	mapping := f.requireMapped(buildMapping(f.CreateDevice().ID, f.CreateVehicle().ID))

	device := f.getDevice(mapping.DeviceSerial)
	assert.Equal(t, api.MappingReasonInstall, mapping.Reason)
	assert.Equal(t, f.InstallerSession.Installer.ID, mapping.InstallerID)
	assert.Equal(t, api.DeviceStatusInstalled, device.Status)
	assert.Equal(t, &mapping, device.Mapping)
	assert.Equal(t, mapping.ID, f.getVehicle(mapping.VehicleID).FittedDevice.MappingID)
}

func TestMoveEndsTheOldMappingAndKeepsTheDeviceInstalled(t *testing.T) {
	f := newFixture(t)
	previous := f.createMapping()

	moved := f.requireMapped(buildMove(previous, f.CreateVehicle().ID))

	ended := (*f.getVehicle(previous.VehicleID).Mappings)[0]
	assert.NotNil(t, ended.EndedAt)
	assert.Equal(t, new(api.MappingEndReasonMoved), ended.EndReason)
	assert.Equal(t, api.MappingReasonMove, moved.Reason)
	assert.Equal(t, moved.ID, f.getVehicle(moved.VehicleID).FittedDevice.MappingID)
	assert.Equal(t, api.DeviceStatusInstalled, f.getDevice(moved.DeviceSerial).Status)
}

func TestOnlyAnUnassignedDeviceCanBeInstalled(t *testing.T) {
	f := newFixture(t)
	serials, vehicle := f.createDeviceOfEachStatus(), f.CreateVehicle()

	for status, expectedCode := range map[api.DeviceStatus]api.ErrorCode{
		api.DeviceStatusInstalled: api.ErrorCodeDeviceInstalled,
		api.DeviceStatusInService: api.ErrorCodeDeviceInService,
		api.DeviceStatusRetired:   api.ErrorCodeDeviceRetired,
	} {
		response := f.Post("/mappings", buildMapping(f.getDevice(serials[status]).ID, vehicle.ID))

		f.requireDeviceConflict(response, expectedCode, serials[status])
	}
}

func TestMoveOfADeviceThatWasMovedMeanwhileIsRefused(t *testing.T) {
	f := newFixture(t)
	outdated := f.createMapping()
	f.requireMapped(buildMove(outdated, f.CreateVehicle().ID))

	response := f.Post("/mappings", buildMove(outdated, f.CreateVehicle().ID))

	f.requireDeviceConflict(response, api.ErrorCodeDeviceInstalled, outdated.DeviceSerial)
}

func TestMoveOfADeviceThatWasRemovedMeanwhileIsRefused(t *testing.T) {
	f := newFixture(t)
	outdated := f.endMapping(f.createMapping().ID)

	response := f.Post("/mappings", buildMove(outdated, f.CreateVehicle().ID))

	f.requireDeviceConflict(response, api.ErrorCodeDeviceUnassigned, outdated.DeviceSerial)
}

func TestMoveToTheSameVehicleIsRefused(t *testing.T) {
	f := newFixture(t)
	current := f.createMapping()
	input := buildMove(current, current.VehicleID)
	input.ExpectedVehicleMappingID = &current.ID

	f.requireDeviceConflict(f.Post("/mappings", input), api.ErrorCodeDeviceInstalled, current.DeviceSerial)
}

func TestVehicleWithADeviceNeedsConfirmation(t *testing.T) {
	f := newFixture(t)
	current := f.createMapping()

	response := f.Post("/mappings", buildMapping(f.CreateDevice().ID, current.VehicleID))

	f.requireDeviceConflict(response, api.ErrorCodeVehicleHasDevice, current.DeviceSerial)
}

func TestReplacementReturnsTheDisplacedDeviceToStock(t *testing.T) {
	f := newFixture(t)
	displaced := f.createMapping()

	f.requireMapped(buildReplacement(displaced, f.CreateDevice().ID))

	assert.Equal(t, api.DeviceStatusUnassigned, f.getDevice(displaced.DeviceSerial).Status)
	assert.Equal(t, new(api.MappingEndReasonReplaced), f.getMapping(displaced.ID).EndReason)
}

func TestReplacementWithAReasonSendsTheDisplacedDeviceForService(t *testing.T) {
	f := newFixture(t)
	displaced := f.createMapping()
	input := buildReplacement(displaced, f.CreateDevice().ID)
	input.ServiceReason = new("Water damage")

	f.requireMapped(input)

	device := f.getDevice(displaced.DeviceSerial)
	assert.Equal(t, api.DeviceStatusInService, device.Status)
	assert.Equal(t, "Water damage", device.Ticket.Reason)
}

func TestRefusedReplacementStoresNothing(t *testing.T) {
	f := newFixture(t)
	input := buildReplacement(f.createMapping(), f.createMapping().DeviceID)
	input.ServiceReason = new("Water damage")
	before := f.dumpTables()

	f.Post("/mappings", input).RequireError(http.StatusConflict, api.ErrorCodeDeviceInstalled)

	assert.Equal(t, before, f.dumpTables())
}

func TestReplacementOfADeviceThatWasReplacedMeanwhileIsRefused(t *testing.T) {
	f := newFixture(t)
	outdated := f.createMapping()
	current := f.requireMapped(buildReplacement(outdated, f.CreateDevice().ID))

	response := f.Post("/mappings", buildReplacement(outdated, f.CreateDevice().ID))

	f.requireDeviceConflict(response, api.ErrorCodeVehicleHasDevice, current.DeviceSerial)
}

func TestReplacementOfADeviceThatWasRemovedMeanwhileIsRefused(t *testing.T) {
	f := newFixture(t)
	outdated := f.endMapping(f.createMapping().ID)

	response := f.Post("/mappings", buildReplacement(outdated, f.CreateDevice().ID))

	response.RequireError(http.StatusConflict, api.ErrorCodeMappingEnded)
}

func TestRemovalReturnsTheDeviceToStockWithoutATicket(t *testing.T) {
	f := newFixture(t)

	ended := f.endMapping(f.createMapping().ID)

	assert.Equal(t, new(api.MappingEndReasonRemoved), ended.EndReason)
	assert.Equal(t, api.DeviceStatusUnassigned, f.getDevice(ended.DeviceSerial).Status)
	assert.Empty(t, f.getDeviceHistory(ended.DeviceSerial).Tickets)
}

func TestEndingAnEndedMappingLeavesTheCurrentOneOpen(t *testing.T) {
	f := newFixture(t)
	previous := f.createMapping()
	current := f.requireMapped(buildMove(previous, f.CreateVehicle().ID))

	f.endMapping(previous.ID)

	assert.Equal(t, &current, f.getDevice(current.DeviceSerial).Mapping)
}
