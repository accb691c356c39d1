package httpapi

import (
	"context"

	"trackwright/internal/api"
)

// CreateMapping handles POST /mappings.
func (s *Server) CreateMapping(ctx context.Context, request api.CreateMappingRequestObject) (api.CreateMappingResponseObject, error) {
	mapping, err := s.Mappings.Create(ctx, getActor(ctx), *request.Body)
	return api.CreateMapping201JSONResponse(mapping), err
}

// GetMapping handles GET /mappings/{id}.
func (s *Server) GetMapping(ctx context.Context, request api.GetMappingRequestObject) (api.GetMappingResponseObject, error) {
	mapping, err := s.Mappings.Get(ctx, getActor(ctx), request.ID)
	return api.GetMapping200JSONResponse(mapping), err
}

// EndMapping handles POST /mappings/{id}/end.
func (s *Server) EndMapping(ctx context.Context, request api.EndMappingRequestObject) (api.EndMappingResponseObject, error) {
	mapping, err := s.Mappings.End(ctx, getActor(ctx), request.ID)
	return api.EndMapping200JSONResponse(mapping), err
}

// CreateTicket handles POST /tickets.
func (s *Server) CreateTicket(ctx context.Context, request api.CreateTicketRequestObject) (api.CreateTicketResponseObject, error) {
	ticket, err := s.Mappings.CreateTicket(ctx, getActor(ctx), *request.Body)
	return api.CreateTicket201JSONResponse(ticket), err
}

// GetTicket handles GET /tickets/{id}.
func (s *Server) GetTicket(ctx context.Context, request api.GetTicketRequestObject) (api.GetTicketResponseObject, error) {
	ticket, err := s.Mappings.GetTicket(ctx, getActor(ctx), request.ID)
	return api.GetTicket200JSONResponse(ticket), err
}

// CloseTicket handles POST /tickets/{id}/close.
func (s *Server) CloseTicket(ctx context.Context, request api.CloseTicketRequestObject) (api.CloseTicketResponseObject, error) {
	ticket, err := s.Mappings.CloseTicket(ctx, getActor(ctx), request.ID)
	return api.CloseTicket200JSONResponse(ticket), err
}
