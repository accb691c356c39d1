package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

// requireTokenRefused sends the token to each route, with ids of records that exist.
func (f fixture) requireTokenRefused(token string, routes []route, status int, code api.ErrorCode) {
	require.NotEmpty(f.t, routes)
	ids := f.createOneOfEachRecord()
	for _, route := range routes {
		f.runSubtest(route.OperationID, func(_ *testing.T, f fixture) {
			route.sendRequest(f.WithToken(token), ids).RequireError(status, code)
		})
	}
}

func TestOnlySignInHealthAndInvitationRoutesArePublic(t *testing.T) {
	operationIDs := lo.Map(listRoutes(publicScheme), func(route route, _ int) string { return route.OperationID })

	assert.ElementsMatch(t, []string{
		"getHealth", "getReadiness", "signIn", "requestCode", "verifyCode", "signInCustomer", "showInvitation", "acceptInvitation",
	}, operationIDs)
}

func TestProtectedRoutesRefuseAMissingToken(t *testing.T) {
	routes := listRoutes(installerScheme, adminScheme, customerScheme, ingestScheme)

	newFixture(t).requireTokenRefused("", routes, http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestCustomerTokenOpensOnlyFleetRoutes(t *testing.T) {
	f := newFixture(t)
	token := f.startCustomerSession(f.CreateCustomer()).API.Token

	f.requireTokenRefused(token, listRoutes(installerScheme, adminScheme, ingestScheme),
		http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestAdminTokenOpensNoFleetOrIngestRoute(t *testing.T) {
	f := newFixture(t)

	f.requireTokenRefused(f.AdminSession.Token, listRoutes(customerScheme, ingestScheme),
		http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestIngestKeyOpensOnlyIngestRoutes(t *testing.T) {
	f := newFixture(t)

	f.requireTokenRefused(f.server.Ingest.API.Token, listRoutes(installerScheme, adminScheme, customerScheme),
		http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestAdminRoutesRefuseAnInstaller(t *testing.T) {
	f := newFixture(t)

	f.requireTokenRefused(f.InstallerSession.Token, listRoutes(adminScheme), http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestAnotherDealersIDInAPathIsAnsweredLikeAnUnknownID(t *testing.T) {
	f := newFixture(t)
	foreignIDs := f.addDealer().createOneOfEachRecord()
	before := f.dumpTables()

	for _, route := range listRoutes(installerScheme, adminScheme) {
		if !strings.Contains(route.pattern, "{") {
			continue
		}
		f.runSubtest(route.OperationID, func(t *testing.T, f fixture) {
			foreign := route.sendRequest(f.Client, foreignIDs)
			unknown := route.sendRequest(f.Client, generateUnknownIDs(foreignIDs))

			body := foreign.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
			require.NotEqual(t, "route not found", body.Message)
			assert.Equal(t, string(unknown.Body), string(foreign.Body))
		})
	}
	assert.Equal(t, before, f.dumpTables())
}

func TestAnotherDealersIDInABodyIsAnsweredLikeAnUnknownID(t *testing.T) {
	collectionByField := map[string]string{
		"customerId": "customers", "vehicleId": "vehicles", "deviceId": "devices", "replacesDocumentId": "documents",
		"expectedDeviceMappingId": "mappings", "expectedVehicleMappingId": "mappings",
	}
	f := newFixture(t)
	ownIDs, foreignIDs := f.createOneOfEachRecord(), f.addDealer().createOneOfEachRecord()
	// Each request would succeed but for the foreign id, so a mapping needs records that are free.
	freeRecords := map[string]object{"createMapping": {"deviceId": f.CreateDevice().ID, "vehicleId": f.CreateVehicle().ID}}
	before := f.dumpTables()

	for _, route := range listRoutes(installerScheme, adminScheme) {
		fields := lo.Assign(route.buildFields(ownIDs), freeRecords[route.OperationID])
		for name, schema := range route.getTextProperties() {
			if schema.Value.Format != "uuid" || name == "id" {
				continue
			}
			f.runSubtest(route.OperationID+" "+name, func(t *testing.T, f fixture) {
				foreign := route.sendFields(f.Client, ownIDs, lo.Assign(fields, object{name: foreignIDs[collectionByField[name]]}))
				unknown := route.sendFields(f.Client, ownIDs, lo.Assign(fields, object{name: uuid.New()}))

				assert.Contains(t, []int{http.StatusNotFound, http.StatusConflict}, foreign.Status)
				assert.Equal(t, string(unknown.Body), string(foreign.Body))
			})
		}
	}
	assert.Equal(t, before, f.dumpTables())
}

func TestCreateWithAnotherDealersIDMakesASeparateRecord(t *testing.T) {
	f := newFixture(t)
	other := f.addDealer()
	foreign := other.CreateCustomer()
	input := testserver.BuildCustomer()
	input.ID = foreign.ID

	created := testserver.Decode[api.Customer](f.Post("/customers", input))

	assert.Equal(t, input.Email, created.Email)
	assert.Equal(t, foreign, other.getCustomer(foreign.ID))
}
