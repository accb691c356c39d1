package httpapi

import (
	"context"

	"trackwright/internal/api"
)

// GetLiveSnapshot handles GET /devices/{serial}/snapshot.
func (s *Server) GetLiveSnapshot(ctx context.Context, request api.GetLiveSnapshotRequestObject) (api.GetLiveSnapshotResponseObject, error) {
	snapshot, err := s.Live.GetSnapshot(ctx, getActor(ctx), request.Serial)
	return api.GetLiveSnapshot200JSONResponse(snapshot), err
}

// GetSignalHistory handles GET /devices/{serial}/signal-history.
func (s *Server) GetSignalHistory(ctx context.Context, request api.GetSignalHistoryRequestObject) (api.GetSignalHistoryResponseObject, error) {
	history, err := s.Live.GetHistory(ctx, getActor(ctx), request.Serial)
	return api.GetSignalHistory200JSONResponse(history), err
}

// RunBenchTest handles POST /devices/{serial}/bench-test.
func (s *Server) RunBenchTest(ctx context.Context, request api.RunBenchTestRequestObject) (api.RunBenchTestResponseObject, error) {
	result, err := s.Live.RunBenchTest(ctx, getActor(ctx), request.Serial)
	return api.RunBenchTest200JSONResponse(result), err
}

// RestartCheck handles POST /devices/{serial}/restart-check.
func (s *Server) RestartCheck(ctx context.Context, request api.RestartCheckRequestObject) (api.RestartCheckResponseObject, error) {
	return api.RestartCheck204Response{}, s.Live.RestartCheck(ctx, getActor(ctx), request.Serial)
}
