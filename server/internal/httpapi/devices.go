package httpapi

import (
	"context"

	"trackwright/internal/api"
)

// ListDevices handles GET /devices.
func (s *Server) ListDevices(ctx context.Context, request api.ListDevicesRequestObject) (api.ListDevicesResponseObject, error) {
	list, err := s.Devices.List(ctx, getActor(ctx), request.Params)
	return api.ListDevices200JSONResponse(list), err
}

// CreateDevice handles POST /devices.
func (s *Server) CreateDevice(ctx context.Context, request api.CreateDeviceRequestObject) (api.CreateDeviceResponseObject, error) {
	device, isNew, err := s.Stock.AddDevice(ctx, getActor(ctx), *request.Body)
	if isNew {
		return api.CreateDevice201JSONResponse(device), err
	}
	return api.CreateDevice200JSONResponse(device), err
}

// GetDevice handles GET /devices/{serial}.
func (s *Server) GetDevice(ctx context.Context, request api.GetDeviceRequestObject) (api.GetDeviceResponseObject, error) {
	device, err := s.Devices.Get(ctx, getActor(ctx), request.Serial)
	return api.GetDevice200JSONResponse(device), err
}

// GetDeviceHistory handles GET /devices/{serial}/history.
func (s *Server) GetDeviceHistory(ctx context.Context, request api.GetDeviceHistoryRequestObject) (api.GetDeviceHistoryResponseObject, error) {
	history, err := s.Devices.GetHistory(ctx, getActor(ctx), request.Serial)
	return api.GetDeviceHistory200JSONResponse(history), err
}

// RetireDevice handles POST /devices/{serial}/retire.
func (s *Server) RetireDevice(ctx context.Context, request api.RetireDeviceRequestObject) (api.RetireDeviceResponseObject, error) {
	device, err := s.Mappings.Retire(ctx, getActor(ctx), request.Serial)
	return api.RetireDevice200JSONResponse(device), err
}
