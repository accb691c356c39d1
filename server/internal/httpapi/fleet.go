package httpapi

import (
	"context"

	"trackwright/internal/api"
)

// SignInCustomer handles POST /fleet/auth/login.
func (s *Server) SignInCustomer(ctx context.Context, request api.SignInCustomerRequestObject) (api.SignInCustomerResponseObject, error) {
	session, err := s.Auth.SignInCustomer(ctx, *request.Body, getCaller(ctx).address)
	return api.SignInCustomer200JSONResponse(session), err
}

// ListFleetVehicles handles GET /fleet/vehicles.
func (s *Server) ListFleetVehicles(ctx context.Context, request api.ListFleetVehiclesRequestObject) (api.ListFleetVehiclesResponseObject, error) {
	owner := getCaller(ctx).customer
	list, err := s.Vehicles.List(ctx, owner.DealerID, api.ListVehiclesParams{
		CustomerID: &owner.CustomerID, Cursor: request.Params.Cursor, Limit: request.Params.Limit,
	})
	return api.ListFleetVehicles200JSONResponse(list), err
}
