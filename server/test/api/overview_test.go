package api_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/device"
	"trackwright/internal/devkit/testserver"
)

func (f fixture) getSummary() api.Summary {
	return testserver.Decode[api.Summary](f.Installer.Get("/summary"))
}

// searchRecords returns the serials, registrations and customer names that match.
func (f fixture) searchRecords(query string) (matches []string) {
	results := testserver.Decode[api.SearchResults](f.Installer.Get("/search?query=" + url.QueryEscape(query)))
	for _, device := range results.Devices {
		matches = append(matches, device.Serial)
	}
	for _, vehicle := range results.Vehicles {
		matches = append(matches, vehicle.Registration)
	}
	for _, customer := range results.Customers {
		matches = append(matches, customer.Name)
	}
	return matches
}

func TestNewDealersSummaryIsEmpty(t *testing.T) {
	assert.Zero(t, newFixture(t).getSummary())
}

func TestSummaryCountsDevicesByStatus(t *testing.T) {
	f := newFixture(t)
	f.createDeviceOfEachStatus()
	f.CreateDevice()

	assert.Equal(t, api.DeviceCounts{Unassigned: 2, Installed: 1, InService: 1, Retired: 1}, f.getSummary().DeviceCounts)
}

func TestSummaryDoesNotCountDeletedCustomers(t *testing.T) {
	f := newFixture(t)
	f.CreateCustomer()

	f.Delete("/customers/" + f.CreateCustomer().ID.String()).RequireSuccess()

	assert.Equal(t, 1, f.getSummary().CustomerCount)
}

func TestSummaryCountsUncheckedInstallsAndNamesTheNewest(t *testing.T) {
	f := newFixture(t)
	f.createMapping()
	newest := f.createMapping()
	f.passCheck(f.createMapping())

	summary := f.getSummary()

	assert.Equal(t, 2, summary.UncheckedCount)
	assert.Equal(t, &newest.Vehicle.Registration, summary.NewestUncheckedRegistration)
}

func TestSummaryCountsSilentDevices(t *testing.T) {
	f := newFixture(t)
	f.createMapping()
	reporting := f.createMapping()

	f.server.Clock.Advance(day)
	f.sendHealthyReport(reporting.DeviceSerial, true)

	assert.Equal(t, 1, f.getSummary().SilentCount)
}

func TestDeviceOverTheRecheckLimitLeavesTheSilentCountAfterTheRefreshJob(t *testing.T) {
	f := newFixture(t)
	f.createMapping()
	reporting := f.createMapping()
	f.server.Clock.Advance(day)
	f.sendHealthyReport(reporting.DeviceSerial, true)

	f.runJob(device.RefreshContactsArgs{})

	silentCount, err := database.ReadAsDealer(t.Context(), f.server.DB, f.AdminSession.Dealer.ID, func(tx *database.Tx) (int, error) {
		return tx.CountSilentDevices(t.Context(), dbgen.CountSilentDevicesParams{SilentSince: f.server.Clock.Now().Add(-day), RecheckLimit: 0})
	})
	require.NoError(t, err)
	assert.Equal(t, 1, silentCount)
}

func TestSummaryDatesTheOldestOpenTicket(t *testing.T) {
	f := newFixture(t)
	f.closeTicket(f.createTicket(f.createMapping()).ID)
	oldest := f.createTicket(f.createMapping())
	f.createTicket(f.createMapping())

	assert.Equal(t, &oldest.OpenedAt, f.getSummary().OldestTicketOpenedAt)
}

func TestSearchFindsDevicesVehiclesAndCustomers(t *testing.T) {
	f := newFixture(t)
	f.requireImported(buildRow(firstSerial))
	vehicle := f.createRegisteredVehicle("KA01AB7788")
	f.requireMapped(buildMapping(f.getDevice(firstSerial).ID, vehicle.ID))
	f.Patch("/customers/"+vehicle.CustomerID.String(), object{"name": "Fleet Manager", "mobile": "+919876500321"}).RequireSuccess()

	for query, expected := range map[string][]string{
		"441013":      {firstSerial},
		"ka 01 ab":    {firstSerial, "KA01AB7788"},
		"manager":     {"Fleet Manager"},
		"98765 00321": {"Fleet Manager"},
		"unknown":     nil,
	} {
		assert.Equal(t, expected, f.searchRecords(query), query)
	}
}

func TestSearchForOnlySeparatorsFindsNothing(t *testing.T) {
	f := newFixture(t)
	f.createMapping()

	for _, query := range []string{" ", "-"} {
		assert.Empty(t, f.searchRecords(query), "query %q", query)
	}
}

func TestSearchReturnsAtMostTenOfAKind(t *testing.T) {
	f := newFixture(t)
	f.requireImported(buildRows(11)...)

	assert.Len(t, f.searchRecords("3563"), 10)
}
