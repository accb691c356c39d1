package api_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

func (f fixture) listRegistrations(query string) []string {
	vehicles := listAll[api.Vehicle](f.Client, "/vehicles?"+query)
	return lo.Map(vehicles, func(vehicle api.Vehicle, _ int) string { return vehicle.Registration })
}

func TestIncompleteRegistrationIsRefused(t *testing.T) {
	f := newFixture(t)
	input := testserver.BuildVehicle(f.CreateCustomer().ID)
	input.Registration = "ab 12"

	requireInvalidField(t, f.Post("/vehicles", input), "registration")
}

func TestRegistrationIsStoredInUpperCaseWithoutSeparators(t *testing.T) {
	f := newFixture(t)

	created := f.createRegisteredVehicle("ka 01-ab 1234")

	assert.Equal(t, "KA01AB1234", f.getVehicle(created.ID).Registration)
}

func TestYearMustBeFrom1980ToNextYear(t *testing.T) {
	f := newFixture(t).addDealerAt("2030-06-15 12:00:00", "UTC")
	customer := f.CreateCustomer()

	for year, expectedStatus := range map[int]int{
		1979: http.StatusBadRequest, 1980: http.StatusCreated, 2031: http.StatusCreated, 2032: http.StatusBadRequest,
	} {
		input := testserver.BuildVehicle(customer.ID)
		input.Year = year

		assert.Equal(t, expectedStatus, f.Post("/vehicles", input).Status, "year %d", year)
	}
}

func TestDuplicateRegistrationNamesTheExistingVehicle(t *testing.T) {
	f := newFixture(t)
	existing, other := f.createRegisteredVehicle("KA01AB1234"), f.CreateVehicle()
	input := testserver.BuildVehicle(other.CustomerID)
	input.Registration = "ka 01 ab 1234"

	for _, response := range []testserver.Response{
		f.Post("/vehicles", input),
		f.Patch("/vehicles/"+other.ID.String(), object{"registration": input.Registration}),
	} {
		assert.Equal(t, &existing.ID, response.RequireError(http.StatusConflict, api.ErrorCodeVehicleExists).VehicleID)
	}
}

func TestConcurrentCreatesWithOneRegistrationStoreOneVehicle(t *testing.T) {
	f := newFixture(t)
	customer := f.CreateCustomer()

	statuses := f.postConcurrently(10, "/vehicles", func(int) any {
		input := testserver.BuildVehicle(customer.ID)
		input.Registration = "KA01AB1234"
		return input
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, statuses)
}

func TestTwoDealersCanHaveTheSameRegistration(t *testing.T) {
	f := newFixture(t)
	f.addDealer().createRegisteredVehicle("KA01AB1234")

	f.createRegisteredVehicle("KA01AB1234")

	assert.Equal(t, []string{"KA01AB1234"}, f.listRegistrations(""))
}

func TestNullClearsOnlyThatVehicleField(t *testing.T) {
	f := newFixture(t)
	path := "/vehicles/" + f.CreateVehicle().ID.String()
	f.Patch(path, object{"chassisNo": "MAT445056RZB12345", "engineNo": "275IDI07"}).RequireSuccess()

	updated := testserver.Decode[api.Vehicle](f.Patch(path, object{"chassisNo": nil}))

	assert.Nil(t, updated.ChassisNo)
	assert.Equal(t, new("275IDI07"), updated.EngineNo)
}

func TestVehiclesArePagedByRegistration(t *testing.T) {
	f := newFixture(t)
	for _, registration := range []string{"TN09C0001", "DL01A0003", "KA01B0002"} {
		f.createRegisteredVehicle(registration)
	}

	assert.Equal(t, []string{"DL01A0003", "KA01B0002", "TN09C0001"}, f.listRegistrations("limit=2"))
}

func TestVehicleSearchMatchesAnyPartOfTheRegistration(t *testing.T) {
	f := newFixture(t)
	f.createRegisteredVehicle("KA01AB1234")
	f.createRegisteredVehicle("KA01CD1234")

	assert.Equal(t, []string{"KA01AB1234"}, f.listRegistrations("search=01+ab-1"))
}

func TestTransferMovesTheVehicleWithItsDevice(t *testing.T) {
	f := newFixture(t)
	mapping, buyer := f.createMapping(), f.CreateCustomer()

	f.Installer.Patch("/vehicles/"+mapping.VehicleID.String(), object{"customerId": buyer.ID}).RequireSuccess()

	assert.Empty(t, f.listRegistrations("customerId="+mapping.Vehicle.CustomerID.String()))
	assert.Equal(t, 1, f.getCustomer(buyer.ID).VehicleCount)
	assert.Equal(t, buyer.ID, f.getDevice(mapping.DeviceSerial).Mapping.Vehicle.CustomerID)
}

func TestDeletedCustomerTakesNoVehicle(t *testing.T) {
	f := newFixture(t)
	deleted := f.CreateCustomer()
	f.Delete("/customers/" + deleted.ID.String()).RequireSuccess()

	for _, response := range []testserver.Response{
		f.Post("/vehicles", testserver.BuildVehicle(deleted.ID)),
		f.Patch("/vehicles/"+f.CreateVehicle().ID.String(), object{"customerId": deleted.ID}),
	} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestDeletingAMappedVehicleIsRefusedWithItsDevice(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()

	conflict := f.Delete("/vehicles/"+mapping.VehicleID.String()).RequireError(http.StatusConflict, api.ErrorCodeVehicleHasDevice)

	assert.Equal(t, new(f.getDevice(mapping.DeviceSerial)), conflict.Device)
}

func TestDeletedVehicleIsNotFound(t *testing.T) {
	f := newFixture(t)
	id := f.CreateVehicle().ID

	f.Installer.Delete("/vehicles/" + id.String()).RequireSuccess()

	for _, response := range []testserver.Response{
		f.Get("/vehicles/" + id.String()),
		f.Patch("/vehicles/"+id.String(), object{"make": "Eicher"}),
		f.Post("/documents", buildDocument(id, api.DocumentKindFitness, "")),
		f.Post("/mappings", buildMapping(f.CreateDevice().ID, id)),
	} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestDeletingAVehicleFreesTheRegistration(t *testing.T) {
	f := newFixture(t)
	f.Delete("/vehicles/" + f.createRegisteredVehicle("KA01AB1234").ID.String()).RequireSuccess()

	f.createRegisteredVehicle("KA01AB1234")

	assert.Equal(t, []string{"KA01AB1234"}, f.listRegistrations(""))
}

func TestDeletingAVehicleDeletesItsDocuments(t *testing.T) {
	f := newFixture(t)
	document := f.createDocument(f.CreateVehicle().ID, api.DocumentKindPermit, "2020-03-31")

	f.Delete("/vehicles/" + document.VehicleID.String()).RequireSuccess()

	assert.Empty(t, f.listRenewalDates(""))
	f.Get(document.FilePath).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	testserver.WaitUntil(t, "the file is removed", func() bool { return len(f.listStoredFiles()) == 0 })
}

func TestDeviceHistoryOutlivesTheVehicleAndTheCustomer(t *testing.T) {
	f := newFixture(t)
	expected := f.endMapping(f.createMapping().ID)

	f.Delete("/vehicles/" + expected.VehicleID.String()).RequireSuccess()
	f.Delete("/customers/" + expected.Vehicle.CustomerID.String()).RequireSuccess()

	expected.Vehicle.Deleted = true
	require.Equal(t, []api.Mapping{expected}, f.getDeviceHistory(expected.DeviceSerial).Mappings)
}
