package httpapi

import (
	"context"

	"trackwright/internal/api"
)

// ListInstallers handles GET /installers.
func (s *Server) ListInstallers(ctx context.Context, request api.ListInstallersRequestObject) (api.ListInstallersResponseObject, error) {
	list, err := s.Team.List(ctx, getActor(ctx).DealerID, request.Params)
	return api.ListInstallers200JSONResponse(list), err
}

// CreateInstaller handles POST /installers.
func (s *Server) CreateInstaller(ctx context.Context, request api.CreateInstallerRequestObject) (api.CreateInstallerResponseObject, error) {
	installer, err := s.Team.Create(ctx, getActor(ctx), *request.Body)
	return api.CreateInstaller201JSONResponse(installer), err
}

// UpdateInstaller handles PATCH /installers/{id}.
func (s *Server) UpdateInstaller(ctx context.Context, request api.UpdateInstallerRequestObject) (api.UpdateInstallerResponseObject, error) {
	installer, err := s.Team.Update(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateInstaller200JSONResponse(installer), err
}
