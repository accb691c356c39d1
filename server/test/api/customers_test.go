package api_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

func (f fixture) listCustomerNames(query string) []string {
	customers := listAll[api.Customer](f.Client, "/customers?"+query)
	return lo.Map(customers, func(customer api.Customer, _ int) string { return customer.Name })
}

func buildCustomerWithEmail(email string) api.NewCustomer {
	input := testserver.BuildCustomer()
	input.Email = email
	return input
}

func TestNewCustomerIsListedWithTheInvitationSent(t *testing.T) {
	f := newFixture(t)

	created := f.Installer.CreateCustomer()

	assert.Equal(t, api.InviteStateSent, created.InviteState)
	assert.Equal(t, []api.Customer{created}, listAll[api.Customer](f.Installer, "/customers"))
}

func TestCustomerFieldsAreStoredNormalized(t *testing.T) {
	f := newFixture(t)

	created := testserver.Decode[api.Customer](f.Post("/customers", api.NewCustomer{
		ID: uuid.New(), Name: " Fleet \n Manager ", Mobile: "+91 90000-00100", Email: " Fleet@Lakeside.example", Company: new(" "),
	}))

	assert.Equal(t, "Fleet Manager", created.Name)
	assert.Equal(t, "+919000000100", created.Mobile)
	assert.Equal(t, "fleet@lakeside.example", created.Email)
	assert.Nil(t, created.Company)
}

func TestInvalidCustomerFieldIsNamed(t *testing.T) {
	f := newFixture(t)
	valid := object{"id": uuid.New(), "name": "Fleet Manager", "mobile": "+919000000100", "email": "fleet@lakeside.example"}

	for name, value := range map[string]string{"name": "  ", "mobile": "9000000100", "email": "fleet@lakeside"} {
		requireInvalidField(t, f.Post("/customers", lo.Assign(valid, object{name: value})), name)
	}
}

func TestDuplicateEmailNamesTheExistingCustomer(t *testing.T) {
	f := newFixture(t)
	existing := f.CreateCustomer()
	email := strings.ToUpper(existing.Email)

	for _, response := range []testserver.Response{
		f.Post("/customers", buildCustomerWithEmail(email)),
		f.Patch("/customers/"+f.CreateCustomer().ID.String(), object{"email": email}),
	} {
		assert.Equal(t, &existing.ID, response.RequireError(http.StatusConflict, api.ErrorCodeCustomerExists).CustomerID)
	}
}

func TestConcurrentCreatesWithOneEmailStoreOneCustomer(t *testing.T) {
	f := newFixture(t)

	statuses := f.postConcurrently(10, "/customers", func(int) any { return buildCustomerWithEmail("fleet@lakeside.example") })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, statuses)
}

func TestTwoDealersCanHaveTheSameCustomerEmail(t *testing.T) {
	f := newFixture(t)

	f.Post("/customers", buildCustomerWithEmail(f.addDealer().CreateCustomer().Email)).RequireSuccess()
}

func TestCustomerEditChangesOnlyTheGivenFields(t *testing.T) {
	f := newFixture(t)
	expected := f.CreateCustomer()
	path := "/customers/" + expected.ID.String()

	f.Patch(path, object{"company": "Lakeside Logistics"}).RequireSuccess()
	f.Installer.Patch(path, object{"name": "Fleet Manager"}).RequireSuccess()

	expected.Name, expected.Company = "Fleet Manager", new("Lakeside Logistics")
	assert.Equal(t, expected, f.getCustomer(expected.ID))
}

func TestNullClearsTheCompany(t *testing.T) {
	f := newFixture(t)
	path := "/customers/" + f.CreateCustomer().ID.String()
	f.Patch(path, object{"company": "Lakeside Logistics"}).RequireSuccess()

	updated := testserver.Decode[api.Customer](f.Patch(path, object{"company": nil}))

	assert.Nil(t, updated.Company)
}

func TestCustomersArePagedByNameWhateverItsCaseOrAccents(t *testing.T) {
	f := newFixture(t)
	for _, name := range []string{"Zonal Depot", "Étoile Taxis", "airport desk", "Fleet Owner", "Étoile Taxis"} {
		f.createNamedCustomer(name)
	}

	assert.Equal(t, []string{"airport desk", "Étoile Taxis", "Étoile Taxis", "Fleet Owner", "Zonal Depot"}, f.listCustomerNames("limit=2"))
}

func TestCustomerSearchMatchesNameCompanyEmailOrMobile(t *testing.T) {
	f := newFixture(t)
	f.createNamedCustomer("Fleet Owner")
	f.Post("/customers", api.NewCustomer{
		ID: uuid.New(), Name: "Café Zürich", Company: new("श्री Logistics"), Email: "desk@lakeside.example", Mobile: "+919876500321",
	}).RequireSuccess()

	for _, search := range []string{"cafe  ZURICH", "श्री", "logist", "desk@lake", "00321", "098765 00321", "+91 98765-00321"} {
		assert.Equal(t, []string{"Café Zürich"}, f.listCustomerNames("search="+url.QueryEscape(search)), search)
	}
}

func TestCustomerSearchMatchesEitherApostrophe(t *testing.T) {
	f := newFixture(t)
	expected := []string{f.createNamedCustomer("Farmer's Freight").Name, f.createNamedCustomer("Farmer’s Taxis").Name}

	for _, search := range []string{"farmer's", "farmer’s"} {
		assert.Equal(t, expected, f.listCustomerNames("search="+url.QueryEscape(search)), search)
	}
}

func TestCustomerSearchHasNoWildcards(t *testing.T) {
	f := newFixture(t)
	f.CreateCustomer()

	for _, search := range []string{"%", "_", "+", "()"} {
		assert.Empty(t, f.listCustomerNames("search="+url.QueryEscape(search)), search)
	}
}

func TestDeletedCustomerCannotBeRead(t *testing.T) {
	f := newFixture(t)
	path := "/customers/" + f.CreateCustomer().ID.String()

	f.Installer.Delete(path).RequireSuccess()

	f.Get(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, f.listCustomerNames(""))
}

func TestDeletingACustomerFreesTheEmail(t *testing.T) {
	f := newFixture(t)
	deleted := f.CreateCustomer()

	f.Delete("/customers/" + deleted.ID.String()).RequireSuccess()

	f.Post("/customers", buildCustomerWithEmail(deleted.Email)).RequireSuccess()
}

func TestCustomerCanBeDeletedOnlyWithoutVehicles(t *testing.T) {
	f := newFixture(t)
	vehicle := f.CreateVehicle()
	path := "/customers/" + vehicle.CustomerID.String()

	f.Delete(path).RequireError(http.StatusConflict, api.ErrorCodeCustomerHasVehicles)

	f.Delete("/vehicles/" + vehicle.ID.String()).RequireSuccess()
	f.Delete(path).RequireSuccess()
}

func TestDeactivatedCustomerGetsNothingNew(t *testing.T) {
	f := newFixture(t)
	vehicle := f.CreateVehicle()

	f.deactivateCustomer(vehicle.CustomerID)

	for _, response := range []testserver.Response{
		f.Post("/vehicles", testserver.BuildVehicle(vehicle.CustomerID)),
		f.Patch("/vehicles/"+f.CreateVehicle().ID.String(), object{"customerId": vehicle.CustomerID}),
		f.Post("/mappings", buildMapping(f.CreateDevice().ID, vehicle.ID)),
		f.Post(fmt.Sprintf("/customers/%s/invitation", vehicle.CustomerID), nil),
	} {
		response.RequireError(http.StatusConflict, api.ErrorCodeCustomerInactive)
	}
}

func TestDeviceCanBeMovedAwayFromADeactivatedCustomer(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()

	f.deactivateCustomer(mapping.Vehicle.CustomerID)

	f.Post("/mappings", buildMove(mapping, f.CreateVehicle().ID)).RequireSuccess()
}

func TestReactivatedCustomerTakesVehiclesAgain(t *testing.T) {
	f := newFixture(t)
	id := f.CreateCustomer().ID
	f.deactivateCustomer(id)

	reactivated := f.reactivateCustomer(id)

	require.True(t, reactivated.Active)
	f.Post("/vehicles", testserver.BuildVehicle(id)).RequireSuccess()
}
