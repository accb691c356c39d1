package api_test

import (
	"net/http"
	"testing"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

func TestAnotherDealersVehicleIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	vehicle := server.CreateDealer().CreateVehicle()

	response := server.CreateDealer().Get("/vehicles/" + vehicle.ID.String())

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
