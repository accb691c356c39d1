package httpapi

import (
	"context"

	"trackwright/internal/api"
)

// GetSummary handles GET /summary.
func (s *Server) GetSummary(ctx context.Context, request api.GetSummaryRequestObject) (api.GetSummaryResponseObject, error) {
	summary, err := s.Overview.GetSummary(ctx, getActor(ctx), request.Params.Today)
	return api.GetSummary200JSONResponse(summary), err
}

// SearchRecords handles GET /search.
func (s *Server) SearchRecords(ctx context.Context, request api.SearchRecordsRequestObject) (api.SearchRecordsResponseObject, error) {
	results, err := s.Overview.Search(ctx, getActor(ctx), request.Params.Query)
	return api.SearchRecords200JSONResponse(results), err
}

// ListActivity handles GET /activity.
func (s *Server) ListActivity(ctx context.Context, request api.ListActivityRequestObject) (api.ListActivityResponseObject, error) {
	list, err := s.Activity.List(ctx, getActor(ctx), request.Params)
	return api.ListActivity200JSONResponse(list), err
}
