package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
	"trackwright/internal/stockfile"
)

func (f fixture) listSerials(query string) []string {
	devices := listAll[api.Device](f.Installer, "/devices?"+query)
	return lo.Map(devices, func(device api.Device, _ int) string { return device.Serial })
}

// createDeviceOfEachStatus returns the serial of one new device per status.
func (f fixture) createDeviceOfEachStatus() map[api.DeviceStatus]string {
	serviced, retired := f.createMapping(), f.CreateDevice()
	f.createTicket(serviced)
	f.retireDevice(retired.Serial).RequireSuccess()
	return map[api.DeviceStatus]string{
		api.DeviceStatusUnassigned: f.CreateDevice().Serial,
		api.DeviceStatusInstalled:  f.createMapping().DeviceSerial,
		api.DeviceStatusInService:  serviced.DeviceSerial,
		api.DeviceStatusRetired:    retired.Serial,
	}
}

func TestUnregisteredSerialIsNotFound(t *testing.T) {
	newFixture(t).Installer.Get("/devices/"+firstSerial).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeviceLookupIgnoresCaseSpacesAndDashes(t *testing.T) {
	f := newFixture(t)
	f.requireImported(buildRow("TW12345678AB"))

	assert.Equal(t, "TW12345678AB", f.getDevice("tw-1234%205678-ab").Serial)
}

func TestLastSeenTimeFollowsTheLatestReport(t *testing.T) {
	f := newFixture(t)
	device := f.CreateDevice()
	require.Nil(t, device.LastSeenAt)
	f.sendHealthyReport(device.Serial, true)
	f.server.Clock.Advance(time.Hour)

	f.sendHealthyReport(device.Serial, true)

	assert.WithinDuration(t, f.server.Clock.Now(), *f.getDevice(device.Serial).LastSeenAt, time.Minute)
}

func TestDevicesArePagedBySerial(t *testing.T) {
	f := newFixture(t)
	rows := buildRows(25)
	f.requireImported(rows...)
	expected := lo.Map(rows, func(row stockfile.Row, _ int) string { return row.Serial })

	for _, filter := range []string{"", "status=unassigned", "search=3563"} {
		assert.Equal(t, expected, f.listSerials("limit=10&"+filter), filter)
	}
}

func TestPageHasThirtyItemsByDefault(t *testing.T) {
	f := newFixture(t)
	f.requireImported(buildRows(31)...)

	assert.Len(t, testserver.Decode[api.DeviceList](f.Get("/devices")).Items, 30)
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	f := newFixture(t)
	f.requireImported(buildRows(2)...)

	assert.Nil(t, testserver.Decode[api.DeviceList](f.Get("/devices?limit=2")).NextCursor)
}

func TestInsertBeforeTheCursorDoesNotShiftTheNextPage(t *testing.T) {
	f := newFixture(t)
	rows := buildRows(3)
	f.requireImported(rows[1:]...)
	firstPage := testserver.Decode[api.DeviceList](f.Get("/devices?limit=1"))

	f.requireImported(rows[0])

	assert.Equal(t, []string{rows[2].Serial}, f.listSerials("cursor="+*firstPage.NextCursor))
}

func TestStatusFilterAppliesWithAndWithoutASearch(t *testing.T) {
	f := newFixture(t)

	for status, serial := range f.createDeviceOfEachStatus() {
		assert.Equal(t, []string{serial}, f.listSerials("status="+string(status)))
		assert.Equal(t, []string{serial}, f.listSerials("search=999&status="+string(status)))
	}
}

func TestDeviceSearchMatchesSerialTrackerIDOrRegistration(t *testing.T) {
	f := newFixture(t)
	f.requireImported(buildTrackedRow(firstSerial, "9170055501"), buildRow(secondSerial))
	f.Post("/mappings", buildMapping(f.getDevice(firstSerial).ID, f.createRegisteredVehicle("KA01AB7788").ID)).RequireSuccess()

	for _, search := range []string{firstSerial, "441013", "0424", "013", "55501", "7788", "ka+01-ab"} {
		assert.Equal(t, []string{firstSerial}, f.listSerials("search="+search), search)
	}
}

func TestDigitSearchPrefersSerialsThatEndWithThem(t *testing.T) {
	f := newFixture(t)

	f.requireImported(buildRow("1000004242"), buildRow("2000004242"), buildRow("3042420000"))

	assert.Equal(t, []string{"1000004242", "2000004242"}, f.listSerials("search=4242&limit=1"))
}

func TestDeviceSearchFollowsARegistrationEdit(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()

	f.Patch("/vehicles/"+mapping.VehicleID.String(), object{"registration": "TN09ZZ7788"}).RequireSuccess()

	assert.Equal(t, []string{mapping.DeviceSerial}, f.listSerials("search=TN09ZZ"))
	assert.Empty(t, f.listSerials("search="+mapping.Vehicle.Registration))
}

func TestDeviceSearchIgnoresTheRegistrationOfAnEndedMapping(t *testing.T) {
	f := newFixture(t)

	ended := f.endMapping(f.createMapping().ID)

	assert.Empty(t, f.listSerials("search="+ended.Vehicle.Registration))
}

func TestUncheckedListHasOpenInstallsWithoutAPassNewestFirst(t *testing.T) {
	f := newFixture(t)
	neverChecked, failed := f.createMapping(), f.createMapping()
	f.runCheck(failed.ID)
	f.passCheck(f.createMapping())
	f.endMapping(f.createMapping().ID)

	assert.Equal(t, []string{failed.DeviceSerial, neverChecked.DeviceSerial}, f.listSerials("attention=unchecked&limit=1"))
}

func TestSilentListHasInstalledDevicesWithoutAReportForADay(t *testing.T) {
	f := newFixture(t)
	neverReported, stopped, reporting := f.createMapping(), f.createMapping(), f.createMapping()
	f.sendHealthyReport(stopped.DeviceSerial, true)
	f.sendHealthyReport(f.CreateDevice().Serial, true)

	f.server.Clock.Advance(23 * time.Hour)
	f.sendHealthyReport(reporting.DeviceSerial, true)
	assert.Empty(t, f.listSerials("attention=silent"))

	f.server.Clock.Advance(time.Hour)
	assert.ElementsMatch(t, []string{neverReported.DeviceSerial, stopped.DeviceSerial}, f.listSerials("attention=silent&limit=1"))
}

func TestAttentionCannotBeCombinedWithAnotherFilter(t *testing.T) {
	f := newFixture(t)

	for _, filter := range []string{"search=1234", "status=installed"} {
		requireInvalidField(t, f.Get("/devices?attention=silent&"+filter), "attention")
	}
}
