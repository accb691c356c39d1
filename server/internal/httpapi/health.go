package httpapi

import (
	"context"

	"trackwright/internal/api"
)

// GetHealth handles GET /healthz.
func (s *Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{HealthJSONResponse: api.HealthJSONResponse{Status: "ok"}}, nil
}

// GetReadiness handles GET /readyz.
func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	return api.GetReadiness200JSONResponse{HealthJSONResponse: api.HealthJSONResponse{Status: "ok"}}, s.DB.Ping(ctx)
}
