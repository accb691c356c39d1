package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

func (f fixture) signInCustomer(email, password string) testserver.Response {
	return f.anonymous.Post("/fleet/auth/login", api.CustomerCredentials{DealerID: f.AdminSession.Dealer.ID, Email: email, Password: password})
}

// startCustomerSession accepts the customer's invitation and signs them in.
func (f fixture) startCustomerSession(customer api.Customer) testserver.Client {
	f.submitPassword(f.getInvitationPath(customer.Email), customerPassword).RequireSuccess()
	return f.WithToken(testserver.Decode[api.CustomerSession](f.signInCustomer(customer.Email, customerPassword)).Token)
}

func (f fixture) requireCustomerAccessEnded(client testserver.Client, email string) {
	client.Get("/fleet/vehicles").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	f.signInCustomer(email, customerPassword).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestCustomerSeesOnlyTheirOwnVehicles(t *testing.T) {
	f := newFixture(t)
	own, other := f.CreateVehicle(), f.CreateVehicle()
	client := f.startCustomerSession(f.getCustomer(own.CustomerID))

	vehicles := listAll[api.Vehicle](client, "/fleet/vehicles?customerId="+other.CustomerID.String())

	require.Len(t, vehicles, 1)
	assert.Equal(t, own.ID, vehicles[0].ID)
}

func TestCustomerCannotSignInBeforeAcceptingTheInvitation(t *testing.T) {
	f := newFixture(t)

	response := f.signInCustomer(f.CreateCustomer().Email, customerPassword)

	response.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestCustomerPasswordWorksOnlyAtItsDealer(t *testing.T) {
	f := newFixture(t)
	customer, other := f.CreateCustomer(), f.addDealer()
	f.startCustomerSession(customer)
	other.Post("/customers", buildCustomerWithEmail(customer.Email)).RequireSuccess()

	response := other.signInCustomer(customer.Email, customerPassword)

	response.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestCustomerCannotSignInAsAnInstaller(t *testing.T) {
	f := newFixture(t)
	customer := f.CreateCustomer()
	f.startCustomerSession(customer)

	f.signIn(customer.Email, customerPassword).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestCustomerSessionEndsAfterThirtyDays(t *testing.T) {
	f := newFixture(t)
	client := f.startCustomerSession(f.CreateCustomer())

	f.server.Clock.Advance(30 * day)

	client.Get("/fleet/vehicles").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestEmailChangeEndsTheSessionAndThePassword(t *testing.T) {
	f := newFixture(t)
	customer := f.CreateCustomer()
	client := f.startCustomerSession(customer)

	f.Patch("/customers/"+customer.ID.String(), object{"email": "desk@lakeside.example"}).RequireSuccess()

	f.requireCustomerAccessEnded(client, customer.Email)
	f.requireCustomerAccessEnded(client, "desk@lakeside.example")
}

func TestDeactivationEndsACustomersAccess(t *testing.T) {
	f := newFixture(t)
	customer := f.CreateCustomer()
	client := f.startCustomerSession(customer)

	f.deactivateCustomer(customer.ID)

	f.requireCustomerAccessEnded(client, customer.Email)
}

func TestDeletionEndsACustomersAccess(t *testing.T) {
	f := newFixture(t)
	customer := f.CreateCustomer()
	client := f.startCustomerSession(customer)

	f.Delete("/customers/" + customer.ID.String()).RequireSuccess()

	f.requireCustomerAccessEnded(client, customer.Email)
}

func TestReactivatedCustomerKeepsTheirPassword(t *testing.T) {
	f := newFixture(t)
	customer := f.CreateCustomer()
	f.startCustomerSession(customer)
	f.deactivateCustomer(customer.ID)

	f.reactivateCustomer(customer.ID)

	f.signInCustomer(customer.Email, customerPassword).RequireSuccess()
}

func TestResentInvitationReplacesAForgottenPassword(t *testing.T) {
	f := newFixture(t)
	customer := f.CreateCustomer()
	client := f.startCustomerSession(customer)
	f.resendInvitation(customer.ID)

	f.submitPassword(f.getInvitationPath(customer.Email), newPassword).RequireSuccess()

	f.requireCustomerAccessEnded(client, customer.Email)
	f.signInCustomer(customer.Email, newPassword).RequireSuccess()
}
