package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

func (f fixture) allowAddingStock() fixture {
	f.updateDealer(dbgen.UpdateDealerParams{CanAddStock: new(true)})
	return f
}

func (f fixture) scanDevice(serial string) testserver.Response {
	return f.Post("/devices", api.NewDevice{Serial: serial, Model: "FMC130"})
}

func TestAddingStockIsOffByDefault(t *testing.T) {
	newFixture(t).scanDevice(firstSerial).RequireError(http.StatusForbidden, api.ErrorCodeStockAddingDisabled)
}

func TestScanAddsAnUnassignedDevice(t *testing.T) {
	f := newFixture(t).allowAddingStock()

	response := f.scanDevice("tw-1234 5678-ab")

	assert.Equal(t, http.StatusCreated, response.Status)
	assert.Equal(t, []string{"TW12345678AB"}, f.listSerials("status=unassigned"))
}

func TestScanOfAnOwnedDeviceReturnsItUnchanged(t *testing.T) {
	f := newFixture(t).allowAddingStock()
	f.requireImported(buildTrackedRow(firstSerial, firstTrackerID))
	expected := f.getDevice(firstSerial)

	for _, identifier := range []string{firstSerial, firstTrackerID} {
		response := f.scanDevice(identifier)

		assert.Equal(t, http.StatusOK, response.Status)
		assert.Equal(t, expected, testserver.Decode[api.Device](response))
	}
}

func TestScanOfAnotherDealersDeviceIsRefusedWithoutDetails(t *testing.T) {
	f := newFixture(t).allowAddingStock()
	f.addDealer().requireImported(buildTrackedRow(firstSerial, firstTrackerID))

	for _, identifier := range []string{firstSerial, firstTrackerID} {
		body := f.scanDevice(identifier).RequireError(http.StatusConflict, api.ErrorCodeSerialUnavailable)

		assert.Equal(t, api.Error{Code: body.Code, Message: "the serial cannot be added", Field: new("serial")}, body)
	}
}

func TestScanOfAMalformedSerialIsRefused(t *testing.T) {
	f := newFixture(t).allowAddingStock()

	for _, serial := range []string{"", "123456789", strings.Repeat("1", 21), "3.56307E+14"} {
		requireInvalidField(t, f.scanDevice(serial), "serial")
	}
}

func TestOneOfTwoDealersScanningASerialConcurrentlyGetsIt(t *testing.T) {
	f := newFixture(t).allowAddingStock()
	clients := []apiclient.Client{f.API, f.addDealer().allowAddingStock().API}

	statuses := sendConcurrently(t, 10, func(index int) (apiclient.Response, error) {
		return clients[index%2].Send(http.MethodPost, "/devices", api.NewDevice{Serial: firstSerial, Model: "FMB920"})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 4, http.StatusConflict: 5}, statuses)
}
