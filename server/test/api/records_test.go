package api_test

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

var pdfFile = []byte("%PDF-1.4\n%%EOF\n")

func encodePNG() []byte {
	var content bytes.Buffer
	lo.Must0(png.Encode(&content, image.NewGray(image.Rect(0, 0, 40, 30))))
	return content.Bytes()
}

func encodeJPEG() []byte {
	var content bytes.Buffer
	lo.Must0(jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 40, 30)), nil))
	return content.Bytes()
}

func (f fixture) listStoredFiles() []string {
	return lo.Must(filepath.Glob(filepath.Join(f.server.StorageDirectory, "*", "*", "*")))
}

func (f fixture) getCustomer(id uuid.UUID) api.Customer {
	return testserver.Decode[api.Customer](f.Get("/customers/" + id.String()))
}

func (f fixture) getVehicle(id uuid.UUID) api.Vehicle {
	return testserver.Decode[api.Vehicle](f.Get("/vehicles/" + id.String()))
}

func (f fixture) getDevice(serial string) api.Device {
	return testserver.Decode[api.Device](f.Get("/devices/" + serial))
}

func (f fixture) getDeviceHistory(serial string) api.DeviceHistory {
	return testserver.Decode[api.DeviceHistory](f.Get("/devices/" + serial + "/history"))
}

func (f fixture) getMapping(id uuid.UUID) api.Mapping {
	return testserver.Decode[api.Mapping](f.Get("/mappings/" + id.String()))
}

func (f fixture) getTicket(id uuid.UUID) api.ServiceTicket {
	return testserver.Decode[api.ServiceTicket](f.Get("/tickets/" + id.String()))
}

func (f fixture) listActivity(query string) []api.ActivityEntry {
	return listAll[api.ActivityEntry](f.Client, "/activity?"+query)
}

func (f fixture) createNamedCustomer(name string) api.Customer {
	input := testserver.BuildCustomer()
	input.Name = name
	return testserver.Decode[api.Customer](f.Post("/customers", input))
}

func (f fixture) deactivateCustomer(id uuid.UUID) {
	f.Post(fmt.Sprintf("/customers/%s/deactivate", id), nil).RequireSuccess()
}

func (f fixture) reactivateCustomer(id uuid.UUID) api.Customer {
	return testserver.Decode[api.Customer](f.Post(fmt.Sprintf("/customers/%s/reactivate", id), nil))
}

func (f fixture) createRegisteredVehicle(registration string) api.Vehicle {
	input := testserver.BuildVehicle(f.CreateCustomer().ID)
	input.Registration = registration
	return testserver.Decode[api.Vehicle](f.Post("/vehicles", input))
}

// createVehicles adds vehicles to one new customer.
func (f fixture) createVehicles(vehicleCount int) []api.Vehicle {
	customer := f.CreateCustomer()
	return lo.Times(vehicleCount, func(int) api.Vehicle {
		return testserver.Decode[api.Vehicle](f.Post("/vehicles", testserver.BuildVehicle(customer.ID)))
	})
}

// buildDocument returns a valid upload. expiresOn is "" for no date.
func buildDocument(vehicleID uuid.UUID, kind api.DocumentKind, expiresOn string) apiclient.Form {
	return apiclient.Form{File: pdfFile, Fields: map[string]string{
		"id": uuid.NewString(), "vehicleId": vehicleID.String(), "kind": string(kind), "expiresOn": expiresOn,
	}}
}

func (f fixture) createDocument(vehicleID uuid.UUID, kind api.DocumentKind, expiresOn string) api.VehicleDocument {
	return testserver.Decode[api.VehicleDocument](f.Post("/documents", buildDocument(vehicleID, kind, expiresOn)))
}

func buildPhoto(kind api.PhotoKind) apiclient.Form {
	return apiclient.Form{File: encodeJPEG(), Fields: map[string]string{"id": uuid.NewString(), "kind": string(kind)}}
}

func (f fixture) postPhoto(mappingID uuid.UUID, form apiclient.Form) testserver.Response {
	return f.Post(fmt.Sprintf("/mappings/%s/photos", mappingID), form)
}

func (f fixture) createPhoto(mappingID uuid.UUID, kind api.PhotoKind) api.InstallPhoto {
	return testserver.Decode[api.InstallPhoto](f.postPhoto(mappingID, buildPhoto(kind)))
}

func buildMapping(deviceID, vehicleID uuid.UUID) api.NewMapping {
	return api.NewMapping{ID: uuid.New(), DeviceID: deviceID, VehicleID: vehicleID}
}

func buildMove(current api.Mapping, vehicleID uuid.UUID) api.NewMapping {
	return api.NewMapping{ID: uuid.New(), DeviceID: current.DeviceID, VehicleID: vehicleID, ExpectedDeviceMappingID: &current.ID}
}

func buildReplacement(current api.Mapping, deviceID uuid.UUID) api.NewMapping {
	return api.NewMapping{ID: uuid.New(), DeviceID: deviceID, VehicleID: current.VehicleID, ExpectedVehicleMappingID: &current.ID}
}

// createMapping fits a new device to a new vehicle.
func (f fixture) createMapping() api.Mapping { return f.InstallDevice(f.CreateDevice()) }

func (f fixture) endMapping(id uuid.UUID) api.Mapping {
	return testserver.Decode[api.Mapping](f.Post(fmt.Sprintf("/mappings/%s/end", id), nil))
}

func buildTicket(current api.Mapping) api.NewTicket {
	return api.NewTicket{ID: uuid.New(), DeviceID: current.DeviceID, ExpectedDeviceMappingID: &current.ID, Reason: "No GPS fix"}
}

func (f fixture) createTicket(current api.Mapping) api.ServiceTicket {
	return testserver.Decode[api.ServiceTicket](f.Post("/tickets", buildTicket(current)))
}

func (f fixture) closeTicket(id uuid.UUID) api.ServiceTicket {
	return testserver.Decode[api.ServiceTicket](f.Post(fmt.Sprintf("/tickets/%s/close", id), nil))
}

func (f fixture) sendHealthyReport(serial string, ignition bool) {
	f.server.Ingest.WithTest(f.t).Post("/ingest/snapshots", []object{{
		"deviceSerial": serial, "ignition": ignition, "mainVoltage": 12.4, "gsmSignal": 18,
		"gps": object{"lat": 12.9716, "lon": 77.5946, "fix": true, "sats": 6},
	}}).RequireSuccess()
}

func (f fixture) runCheck(mappingID uuid.UUID) api.InstallCheck {
	return testserver.Decode[api.InstallCheck](f.Post(fmt.Sprintf("/mappings/%s/install-checks", mappingID), nil))
}

func (f fixture) passCheck(mapping api.Mapping) api.InstallCheck {
	f.sendHealthyReport(mapping.DeviceSerial, true)
	f.sendHealthyReport(mapping.DeviceSerial, false)
	check := f.runCheck(mapping.ID)
	require.True(f.t, check.Passed, "criteria: %+v", check.Criteria)
	return check
}
