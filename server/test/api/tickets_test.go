package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

func (f fixture) retireDevice(serial string) testserver.Response {
	return f.Post("/devices/"+serial+"/retire", nil)
}

func TestTicketTakesTheDeviceOffItsVehicleAndIntoService(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()

	ticket := f.createTicket(mapping)

	device := f.getDevice(mapping.DeviceSerial)
	assert.Equal(t, api.DeviceStatusInService, device.Status)
	assert.Equal(t, &ticket, device.Ticket)
	assert.Nil(t, ticket.ClosedAt)
	assert.Equal(t, mapping.VehicleID, ticket.FromVehicleID)
	assert.Nil(t, f.getVehicle(mapping.VehicleID).FittedDevice)
}

func TestReturnFromServiceClosesTheTicketAndUnassignsTheDevice(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()

	closed := f.closeTicket(f.createTicket(mapping).ID)

	assert.NotNil(t, closed.ClosedAt)
	assert.Equal(t, api.DeviceStatusUnassigned, f.getDevice(mapping.DeviceSerial).Status)
}

func TestOnlyTheFirstMappingAfterATicketIsAServiceReturn(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()
	f.closeTicket(f.createTicket(mapping).ID)

	first := f.requireMapped(buildMapping(mapping.DeviceID, mapping.VehicleID))
	f.endMapping(first.ID)
	second := f.requireMapped(buildMapping(mapping.DeviceID, mapping.VehicleID))

	assert.Equal(t, api.MappingReasonServiceReturn, first.Reason)
	assert.Equal(t, api.MappingReasonInstall, second.Reason)
}

func TestTicketMustNameTheCurrentMapping(t *testing.T) {
	f := newFixture(t)
	outdated := f.createMapping()
	input := buildTicket(f.requireMapped(buildMove(outdated, f.CreateVehicle().ID)))

	for _, mappingID := range []*uuid.UUID{nil, &outdated.ID} {
		input.ExpectedDeviceMappingID = mappingID

		f.requireDeviceConflict(f.Post("/tickets", input), api.ErrorCodeDeviceInstalled, outdated.DeviceSerial)
	}
}

func TestTicketNeedsAReason(t *testing.T) {
	f := newFixture(t)
	input := buildTicket(f.createMapping())
	input.Reason = " \n"

	requireInvalidField(t, f.Post("/tickets", input), "reason")
}

func TestClosingAClosedTicketLeavesTheCurrentOneOpen(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()
	closed := f.closeTicket(f.createTicket(mapping).ID)
	current := f.createTicket(f.requireMapped(buildMapping(mapping.DeviceID, mapping.VehicleID)))

	assert.Equal(t, closed, f.closeTicket(closed.ID))
	assert.Equal(t, &current, f.getDevice(mapping.DeviceSerial).Ticket)
}

func TestInstalledDeviceCannotBeRetired(t *testing.T) {
	f := newFixture(t)
	serial := f.createMapping().DeviceSerial

	f.requireDeviceConflict(f.retireDevice(serial), api.ErrorCodeDeviceInstalled, serial)
}

func TestRetiringADeviceClosesItsTicket(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()
	ticket := f.createTicket(mapping)

	f.retireDevice(mapping.DeviceSerial).RequireSuccess()

	assert.NotNil(t, f.getTicket(ticket.ID).ClosedAt)
}

func TestLateReturnFromServiceLeavesADeviceRetired(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()
	ticket := f.createTicket(mapping)
	f.retireDevice(mapping.DeviceSerial).RequireSuccess()

	f.closeTicket(ticket.ID)

	assert.Equal(t, api.DeviceStatusRetired, f.getDevice(mapping.DeviceSerial).Status)
}
