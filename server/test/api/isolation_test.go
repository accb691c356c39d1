package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/database"
)

// queryIDsAsDealer runs a statement under the dealer's row policies.
func (f fixture) queryIDsAsDealer(query string, args ...any) ([]uuid.UUID, error) {
	return database.QueryAsDealer(f.t.Context(), f.server.DB, f.AdminSession.Dealer.ID, func(tx *database.Tx) ([]uuid.UUID, error) {
		rows, _ := tx.SQL.Query(f.t.Context(), query, args...) // CollectRows returns the error.
		return pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	})
}

func TestAnotherDealersVehicleIsNotFound(t *testing.T) {
	f := newFixture(t)
	vehicle := f.addDealer().CreateVehicle()

	response := f.Get("/vehicles/" + vehicle.ID.String())

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestNewDealerStartsWithEmptyLists(t *testing.T) {
	f := newFixture(t)

	for _, path := range []string{"/devices", "/customers", "/vehicles", "/renewals", "/activity"} {
		assert.JSONEq(t, `{"items": [], "nextCursor": null}`, string(f.Get(path).Body), path)
	}
}

func TestAnotherDealersRecordsChangeNoListOrCount(t *testing.T) {
	f := newFixture(t)
	readCollections := func() map[string]string {
		bodies := map[string]string{}
		for _, route := range listRoutes(installerScheme, adminScheme) {
			if route.method == http.MethodGet && !strings.Contains(route.pattern, "{") {
				response := f.Get(route.pattern + "?query=0&today=2020-03-15")
				response.RequireSuccess()
				bodies[route.pattern] = string(response.Body)
			}
		}
		return bodies
	}
	before := readCollections()

	f.addDealer().createOneOfEachRecord()

	assert.Equal(t, before, readCollections())
}

func TestQueryWithoutADealerFilterReturnsOnlyOwnVehicles(t *testing.T) {
	f := newFixture(t)
	own := f.CreateVehicle()
	f.addDealer().CreateVehicle()

	ids, err := f.queryIDsAsDealer("SELECT id FROM vehicles")

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{own.ID}, ids)
}

func TestNoTableShowsAnotherDealersRows(t *testing.T) {
	f := newFixture(t)
	other := f.addDealer()
	other.createOneOfEachRecord()

	for _, table := range f.listDealerTables() {
		dealerIDs, err := f.queryIDsAsDealer(fmt.Sprintf("SELECT dealer_id FROM %s", table))

		require.NoError(t, err)
		assert.NotContains(t, dealerIDs, other.AdminSession.Dealer.ID, table)
	}
}

func TestRowPolicyRefusesAnInsertForAnotherDealer(t *testing.T) {
	f := newFixture(t)

	_, err := f.queryIDsAsDealer("INSERT INTO devices (dealer_id, serial, model) VALUES ($1, '356307042441013', 'FMB920')",
		f.addDealer().AdminSession.Dealer.ID)

	assert.ErrorContains(t, err, pgerrcode.InsufficientPrivilege)
}

func TestForeignKeyRefusesAnotherDealersRow(t *testing.T) {
	f := newFixture(t)
	f.CreateVehicle()

	_, err := f.queryIDsAsDealer("UPDATE vehicles SET customer_id = $1", f.addDealer().CreateCustomer().ID)

	assert.ErrorContains(t, err, pgerrcode.ForeignKeyViolation)
}

func TestEveryTableWithADealerIDHasARowPolicy(t *testing.T) {
	f := newFixture(t)

	protectedTables := queryColumn[string](f, `
		SELECT relname::text FROM pg_class c JOIN pg_policy p ON p.polrelid = c.oid WHERE c.relrowsecurity`)

	assert.ElementsMatch(t, append(f.listDealerTables(), "dealers"), protectedTables)
}

func TestTenantRoleReadsNoRelationThatBypassesRowPolicies(t *testing.T) {
	f := newFixture(t)

	relations := queryColumn[string](f, `
		SELECT relname::text FROM pg_class
		WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')
			AND has_table_privilege('trackwright_tenant', oid, 'SELECT')
			AND NOT relrowsecurity AND NOT coalesce(reloptions @> '{security_invoker=true}', false)`)

	assert.Empty(t, relations)
}
