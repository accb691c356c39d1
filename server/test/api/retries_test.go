package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/customer"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

type createRequest struct {
	path string
	body any
}

// buildCreateRequests returns a request that will succeed, by the name of each collection.
func (f fixture) buildCreateRequests() map[string]createRequest {
	mapping := f.createMapping()
	return map[string]createRequest{
		"installers": {"/installers", buildInstaller("Field Engineer")},
		"customers":  {"/customers", testserver.BuildCustomer()},
		"vehicles":   {"/vehicles", testserver.BuildVehicle(mapping.Vehicle.CustomerID)},
		"documents":  {"/documents", buildDocument(mapping.VehicleID, api.DocumentKindPermit, "2020-03-31")},
		"photos":     {fmt.Sprintf("/mappings/%s/photos", mapping.ID), buildPhoto(api.PhotoKindWiring)},
		"mappings":   {"/mappings", buildMapping(f.CreateDevice().ID, f.CreateVehicle().ID)},
		"tickets":    {"/tickets", buildTicket(mapping)},
	}
}

func TestRepeatedCreateReturnsTheStoredRecord(t *testing.T) {
	f := newFixture(t)

	for collection, request := range f.buildCreateRequests() {
		f.runSubtest(collection, func(t *testing.T, f fixture) {
			created := testserver.Decode[object](f.Post(request.path, request.body))
			before := f.dumpTables()

			repeated := testserver.Decode[object](f.Post(request.path, request.body))

			assert.Equal(t, created, repeated)
			assert.Equal(t, before, f.dumpTables())
		})
	}
}

func TestConcurrentRepeatsOfACreateApplyItOnce(t *testing.T) {
	f := newFixture(t)

	for collection, request := range f.buildCreateRequests() {
		f.runSubtest(collection, func(t *testing.T, f fixture) {
			entryCount := len(f.listActivity(""))

			statuses := f.postConcurrently(8, request.path, func(int) any { return request.body })

			assert.Equal(t, map[int]int{http.StatusCreated: 8}, statuses)
			assert.Len(t, f.listActivity(""), entryCount+1)
		})
	}
}

func TestRepeatedCreateSendsOneInvitation(t *testing.T) {
	f := newFixture(t)
	input := testserver.BuildCustomer()

	f.postConcurrently(8, "/customers", func(int) any { return input })
	f.Post("/customers", input).RequireSuccess()
	f.runScheduledJobs(customer.InvitationArgs{})

	assert.Len(t, f.listMail(input.Email), 1)
}

func TestRepeatedCreateRestoresNothingDeleted(t *testing.T) {
	f := newFixture(t)
	requests := f.buildCreateRequests()

	for _, collection := range []string{"customers", "vehicles", "documents", "photos"} {
		f.runSubtest(collection, func(t *testing.T, f fixture) {
			request := requests[collection]
			created := testserver.Decode[object](f.Post(request.path, request.body))
			f.Delete(fmt.Sprintf("/%s/%s", collection, created["id"])).RequireSuccess()
			before := f.dumpTables()

			f.Post(request.path, request.body).RequireSuccess()

			assert.Equal(t, before, f.dumpTables())
		})
	}
}

func TestRepeatedDeleteSucceedsAndChangesNothing(t *testing.T) {
	f := newFixture(t)
	requests := f.buildCreateRequests()

	for _, collection := range []string{"customers", "vehicles", "documents", "photos"} {
		f.runSubtest(collection, func(t *testing.T, f fixture) {
			created := testserver.Decode[object](f.Post(requests[collection].path, requests[collection].body))
			entryCount := len(f.listActivity(""))

			statuses := sendConcurrently(t, 8, func(int) (apiclient.Response, error) {
				return f.API.Send(http.MethodDelete, fmt.Sprintf("/%s/%s", collection, created["id"]), nil)
			})

			assert.Equal(t, map[int]int{http.StatusNoContent: 8}, statuses)
			assert.Len(t, f.listActivity(""), entryCount+1)
		})
	}
}

func TestRepeatedMappingDoesNotRefitARemovedDevice(t *testing.T) {
	f := newFixture(t)
	device := f.CreateDevice()
	input := buildMapping(device.ID, f.CreateVehicle().ID)
	f.Post("/mappings", input).RequireSuccess()
	ended := f.endMapping(input.ID)

	repeated := testserver.Decode[api.Mapping](f.Post("/mappings", input))

	assert.Equal(t, ended, repeated)
	assert.Equal(t, api.DeviceStatusUnassigned, f.getDevice(device.Serial).Status)
}

func TestReplayedEditDoesNotUndoALaterEdit(t *testing.T) {
	f := newFixture(t)
	vehicle := f.CreateVehicle()
	document := f.createDocument(vehicle.ID, api.DocumentKindPermit, "2030-01-31")

	for _, test := range []struct{ path, field, first, later string }{
		{"/customers/" + vehicle.CustomerID.String(), "email", "first@lakeside.example", "later@lakeside.example"},
		{"/vehicles/" + vehicle.ID.String(), "make", "Eicher", "Mahindra"},
		{"/documents/" + document.ID.String(), "expiresOn", "2031-01-31", "2032-01-31"},
	} {
		keyed := f.WithHeader("Idempotency-Key", "action-1")
		keyed.Patch(test.path, object{test.field: test.first}).RequireSuccess()
		f.Installer.Patch(test.path, object{test.field: test.later}).RequireSuccess()

		replayed := testserver.Decode[object](keyed.Patch(test.path, object{test.field: test.first}))

		assert.Equal(t, test.later, replayed[test.field])
	}
}

func TestRefusedEditDoesNotUseUpItsKey(t *testing.T) {
	f := newFixture(t)
	path := "/vehicles/" + f.CreateVehicle().ID.String()
	keyed := f.WithHeader("Idempotency-Key", "action-1")
	requireInvalidField(t, keyed.Patch(path, object{"registration": "ab 12"}), "registration")

	updated := testserver.Decode[api.Vehicle](keyed.Patch(path, object{"registration": "AB12"}))

	assert.Equal(t, "AB12", updated.Registration)
}

func TestTwoInstallersEditingDifferentFieldsKeepBothEdits(t *testing.T) {
	f := newFixture(t)
	expected := f.CreateVehicle()
	clients, edits := []apiclient.Client{f.API, f.Installer.API}, []object{{"make": "Eicher"}, {"year": 2019}}

	sendConcurrently(t, len(edits), func(index int) (apiclient.Response, error) {
		return clients[index].Send(http.MethodPatch, "/vehicles/"+expected.ID.String(), edits[index])
	})

	expected.Make, expected.Year = "Eicher", 2019
	assert.Equal(t, expected, f.getVehicle(expected.ID))
}
