package api_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"trackwright/internal/api"
)

func TestRandomMappingChangesKeepEveryRecordConsistent(t *testing.T) {
	f := newFixture(t)

	rapid.Check(t, func(t *rapid.T) {
		model := newFleetModel(f.addDealer())
		t.Repeat(map[string]func(*rapid.T){
			"map or move": func(t *rapid.T) { model.mapDevice(t, nil) },
			"replace":     func(t *rapid.T) { model.mapDevice(t, new("Faulty")) },
			"service":     model.sendForService,
			"return":      model.returnFromService,
			"remove":      model.removeDevice,
			"retire":      model.retireDevice,
			"":            model.checkCurrentState,
		})
		model.checkHistories(t)
		model.checkLog(t)
	})
}

// fleetModel is the state that the server should have. Its lists are newest first, like the API's.
type fleetModel struct {
	fixture  fixture
	devices  []*deviceModel
	vehicles []api.Vehicle
	log      []logEntry
}

type deviceModel struct {
	id       uuid.UUID
	serial   string
	status   api.DeviceStatus
	mappings []mappingModel
	tickets  []uuid.UUID
}

type mappingModel struct {
	id, vehicleID uuid.UUID
	reason        api.MappingReason
	endReason     api.MappingEndReason
}

type logEntry struct {
	action api.ActivityAction
	serial string
}

func newFleetModel(f fixture) *fleetModel {
	devices := lo.Map(f.createDevices(4), func(device api.Device, _ int) *deviceModel {
		return &deviceModel{id: device.ID, serial: device.Serial, status: api.DeviceStatusUnassigned}
	})
	return &fleetModel{fixture: f, devices: devices, vehicles: f.createVehicles(3), log: []logEntry{}}
}

func (d *deviceModel) getOpenMappingID() *uuid.UUID {
	if d == nil || d.status != api.DeviceStatusInstalled {
		return nil
	}
	return new(d.mappings[0].id)
}

func (m *fleetModel) drawDevice(t *rapid.T) *deviceModel {
	return m.devices[rapid.IntRange(0, len(m.devices)-1).Draw(t, "device index")]
}

// findFittedDevice returns nil for a vehicle without a device.
func (m *fleetModel) findFittedDevice(vehicleID uuid.UUID) *deviceModel {
	return lo.FindOrElse(m.devices, nil, func(device *deviceModel) bool {
		return device.status == api.DeviceStatusInstalled && device.mappings[0].vehicleID == vehicleID
	})
}

// postChange requires a success if isAllowed, and a 409 otherwise. It returns isAllowed.
func (m *fleetModel) postChange(t *rapid.T, path string, body any, isAllowed bool) bool {
	response := m.fixture.Post(path, body)
	expectedStatuses := lo.Ternary(isAllowed, []int{http.StatusOK, http.StatusCreated}, []int{http.StatusConflict})
	require.Contains(t, expectedStatuses, response.Status, "%s: %s", path, response.Body)
	return isAllowed
}

func (m *fleetModel) recordChange(device *deviceModel, status api.DeviceStatus, action api.ActivityAction) {
	device.status = status
	m.log = slices.Insert(m.log, 0, logEntry{action, device.serial})
}

func (m *fleetModel) recordTicket(device *deviceModel, ticketID uuid.UUID) {
	device.mappings[0].endReason = api.MappingEndReasonService
	device.tickets = slices.Insert(device.tickets, 0, ticketID)
	m.recordChange(device, api.DeviceStatusInService, api.ActivityActionDeviceSentForService)
}

func (m *fleetModel) recordRemoval(device *deviceModel, endReason api.MappingEndReason) {
	device.mappings[0].endReason = endReason
	m.recordChange(device, api.DeviceStatusUnassigned, api.ActivityActionDeviceRemoved)
}

func (m *fleetModel) recordMapping(device *deviceModel, input api.NewMapping) {
	reason, action := api.MappingReasonInstall, api.ActivityActionDeviceInstalled
	if device.status == api.DeviceStatusInstalled {
		reason, action = api.MappingReasonMove, api.ActivityActionDeviceMoved
		device.mappings[0].endReason = api.MappingEndReasonMoved
	} else if lo.FirstOrEmpty(device.mappings).endReason == api.MappingEndReasonService {
		reason = api.MappingReasonServiceReturn
	}
	device.mappings = slices.Insert(device.mappings, 0, mappingModel{id: input.ID, vehicleID: input.VehicleID, reason: reason})
	m.recordChange(device, api.DeviceStatusInstalled, action)
}

func (m *fleetModel) mapDevice(t *rapid.T, serviceReason *string) {
	device := m.drawDevice(t)
	vehicleID := m.vehicles[rapid.IntRange(0, len(m.vehicles)-1).Draw(t, "vehicle index")].ID
	displaced := m.findFittedDevice(vehicleID)
	input := api.NewMapping{
		ID: uuid.New(), DeviceID: device.id, VehicleID: vehicleID, ServiceReason: serviceReason,
		ExpectedDeviceMappingID: device.getOpenMappingID(), ExpectedVehicleMappingID: displaced.getOpenMappingID(),
	}
	isAvailable := device.status == api.DeviceStatusUnassigned || device.status == api.DeviceStatusInstalled
	if !m.postChange(t, "/mappings", input, isAvailable && displaced != device) {
		return
	}
	if displaced != nil && serviceReason != nil {
		m.recordTicket(displaced, lo.FromPtr(m.fixture.getDevice(displaced.serial).Ticket).ID)
	} else if displaced != nil {
		m.recordRemoval(displaced, api.MappingEndReasonReplaced)
	}
	m.recordMapping(device, input)
}

func (m *fleetModel) sendForService(t *rapid.T) {
	device := m.drawDevice(t)
	input := api.NewTicket{ID: uuid.New(), DeviceID: device.id, ExpectedDeviceMappingID: device.getOpenMappingID(), Reason: "Faulty"}
	if m.postChange(t, "/tickets", input, device.status == api.DeviceStatusInstalled) {
		m.recordTicket(device, input.ID)
	}
}

func (m *fleetModel) returnFromService(t *rapid.T) {
	device := m.drawDevice(t)
	if len(device.tickets) == 0 {
		return
	}
	m.postChange(t, fmt.Sprintf("/tickets/%s/close", device.tickets[0]), nil, true)
	if device.status == api.DeviceStatusInService {
		m.recordChange(device, api.DeviceStatusUnassigned, api.ActivityActionDeviceReturned)
	}
}

func (m *fleetModel) removeDevice(t *rapid.T) {
	device := m.drawDevice(t)
	if len(device.mappings) == 0 {
		return
	}
	m.postChange(t, fmt.Sprintf("/mappings/%s/end", device.mappings[0].id), nil, true)
	if device.status == api.DeviceStatusInstalled {
		m.recordRemoval(device, api.MappingEndReasonRemoved)
	}
}

// retireDevice excludes the first two devices, so that a long sequence still has some to move.
func (m *fleetModel) retireDevice(t *rapid.T) {
	device := m.devices[rapid.IntRange(2, len(m.devices)-1).Draw(t, "device index")]
	isAllowed := device.status != api.DeviceStatusInstalled
	if m.postChange(t, "/devices/"+device.serial+"/retire", nil, isAllowed) && device.status != api.DeviceStatusRetired {
		m.recordChange(device, api.DeviceStatusRetired, api.ActivityActionDeviceRetired)
	}
}

func (m *fleetModel) checkCurrentState(t *rapid.T) {
	for index, stored := range listAll[api.Device](m.fixture.Client, "/devices") {
		expected := m.devices[index]
		require.Equal(t, expected.status, stored.Status)
		require.Equal(t, lo.FromPtr(expected.getOpenMappingID()), lo.FromPtr(stored.Mapping).ID)
		require.Equal(t, expected.status == api.DeviceStatusInService, stored.Ticket != nil)
	}
	for _, stored := range listAll[api.Vehicle](m.fixture.Client, "/vehicles") {
		require.Equal(t, lo.FromPtr(m.findFittedDevice(stored.ID).getOpenMappingID()), lo.FromPtr(stored.FittedDevice).MappingID)
	}
}

func (m *fleetModel) checkHistories(t *rapid.T) {
	for _, device := range m.devices {
		history := m.fixture.getDeviceHistory(device.serial)
		require.Len(t, history.Mappings, len(device.mappings))
		for index, stored := range history.Mappings {
			require.Equal(t, device.mappings[index], mappingModel{stored.ID, stored.VehicleID, stored.Reason, lo.FromPtr(stored.EndReason)})
		}
		require.Len(t, history.Tickets, len(device.tickets))
		for index, stored := range history.Tickets {
			require.Equal(t, device.tickets[index], stored.ID)
			require.Equal(t, index == 0 && device.status == api.DeviceStatusInService, stored.ClosedAt == nil)
		}
	}
}

func (m *fleetModel) checkLog(t *rapid.T) {
	require.Equal(t, m.log, lo.FilterMap(m.fixture.listActivity(""), func(entry api.ActivityEntry, _ int) (logEntry, bool) {
		return logEntry{entry.Action, entry.Details.DeviceSerial}, entry.Details.DeviceSerial != ""
	}))
}
