package httpapi

import (
	"context"

	"trackwright/internal/api"
)

// ListVehicles handles GET /vehicles.
func (s *Server) ListVehicles(ctx context.Context, request api.ListVehiclesRequestObject) (api.ListVehiclesResponseObject, error) {
	list, err := s.Vehicles.List(ctx, getActor(ctx).DealerID, request.Params)
	return api.ListVehicles200JSONResponse(list), err
}

// CreateVehicle handles POST /vehicles.
func (s *Server) CreateVehicle(ctx context.Context, request api.CreateVehicleRequestObject) (api.CreateVehicleResponseObject, error) {
	vehicle, err := s.Vehicles.Create(ctx, getActor(ctx), *request.Body)
	return api.CreateVehicle201JSONResponse(vehicle), err
}

// GetVehicle handles GET /vehicles/{id}.
func (s *Server) GetVehicle(ctx context.Context, request api.GetVehicleRequestObject) (api.GetVehicleResponseObject, error) {
	vehicle, err := s.Vehicles.Get(ctx, getActor(ctx), request.ID)
	return api.GetVehicle200JSONResponse(vehicle), err
}

// UpdateVehicle handles PATCH /vehicles/{id}.
func (s *Server) UpdateVehicle(ctx context.Context, request api.UpdateVehicleRequestObject) (api.UpdateVehicleResponseObject, error) {
	vehicle, err := s.Vehicles.Update(ctx, getActor(ctx), request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.UpdateVehicle200JSONResponse(vehicle), err
}

// DeleteVehicle handles DELETE /vehicles/{id}.
func (s *Server) DeleteVehicle(ctx context.Context, request api.DeleteVehicleRequestObject) (api.DeleteVehicleResponseObject, error) {
	return api.DeleteVehicle204Response{}, s.Vehicles.Delete(ctx, getActor(ctx), request.ID)
}
