package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/devkit/testserver"
	"trackwright/internal/stockfile"
)

// editCheckedRecords changes every record that the check names.
func (f fixture) editCheckedRecords(check api.InstallCheck) {
	facts := check.Facts
	f.updateDealer(dbgen.UpdateDealerParams{Name: new("Renamed Telematics")})
	f.requireImported(stockfile.Row{Serial: facts.DeviceSerial, Model: "FMC130"})
	f.Patch("/customers/"+facts.CustomerID.String(), object{"name": "Renamed Customer"}).RequireSuccess()
	f.Patch("/vehicles/"+facts.VehicleID.String(),
		object{"registration": "TN09ZZ7788", "make": "Eicher", "customerId": f.CreateCustomer().ID}).RequireSuccess()
	f.endMapping(check.MappingID)
	f.Delete("/vehicles/" + facts.VehicleID.String()).RequireSuccess()
}

func TestCheckResultIsStoredOnTheMapping(t *testing.T) {
	f := newFixture(t)
	failed, passed := f.createMapping(), f.createMapping()

	f.runCheck(failed.ID)
	f.passCheck(passed)

	assert.False(t, f.getMapping(failed.ID).InstallCheckPassed)
	assert.True(t, f.getMapping(passed.ID).InstallCheckPassed)
}

func TestLaterFailureKeepsTheMappingPassed(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()
	f.passCheck(mapping)
	f.server.Clock.Advance(time.Hour)

	require.False(t, f.runCheck(mapping.ID).Passed)

	assert.True(t, f.getMapping(mapping.ID).InstallCheckPassed)
}

func TestReadingsFromThePreviousVehicleDoNotPassACheck(t *testing.T) {
	f := newFixture(t)
	previous := f.createMapping()
	f.passCheck(previous)

	moved := f.requireMapped(buildMove(previous, f.CreateVehicle().ID))

	assert.False(t, f.runCheck(moved.ID).Passed)
}

func TestEndedMappingCannotBeChecked(t *testing.T) {
	f := newFixture(t)
	ended := f.endMapping(f.createMapping().ID)

	response := f.Post(fmt.Sprintf("/mappings/%s/install-checks", ended.ID), nil)

	response.RequireError(http.StatusConflict, api.ErrorCodeMappingEnded)
}

func TestChecksArePagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()
	first, second, third := f.runCheck(mapping.ID), f.runCheck(mapping.ID), f.passCheck(mapping)

	checks := listAll[api.InstallCheck](f.Client, fmt.Sprintf("/mappings/%s/install-checks?limit=2", mapping.ID))

	assert.Equal(t, []api.InstallCheck{third, second, first}, checks)
}

func TestCheckRecordsTheFactsOfTheInstall(t *testing.T) {
	f := newFixture(t)
	mapping := f.Installer.InstallDevice(f.CreateDevice())

	check := f.passCheck(mapping)

	assert.Equal(t, api.InstallFacts{
		DealerName: f.AdminSession.Dealer.Name, InstallerName: "Test Admin",
		CustomerID: mapping.Vehicle.CustomerID, CustomerName: mapping.Vehicle.CustomerName,
		VehicleID: mapping.VehicleID, Registration: mapping.Vehicle.Registration,
		Make: "Tata", Model: "Ace", Year: 2024, VehicleType: api.VehicleTypeTruck,
		DeviceSerial: mapping.DeviceSerial, DeviceModel: "FMB920",
	}, check.Facts)
}

func TestStoredCheckIsUnchangedByLaterEdits(t *testing.T) {
	f := newFixture(t)
	check := f.passCheck(f.createMapping())

	f.editCheckedRecords(check)

	assert.Equal(t, check, testserver.Decode[api.InstallCheck](f.Get("/install-checks/"+check.ID.String())))
}
