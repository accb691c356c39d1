package httpapi

import (
	"context"

	"trackwright/internal/api"
)

// ListCustomers handles GET /customers.
func (s *Server) ListCustomers(ctx context.Context, request api.ListCustomersRequestObject) (api.ListCustomersResponseObject, error) {
	list, err := s.Customers.List(ctx, getActor(ctx), request.Params)
	return api.ListCustomers200JSONResponse(list), err
}

// CreateCustomer handles POST /customers.
func (s *Server) CreateCustomer(ctx context.Context, request api.CreateCustomerRequestObject) (api.CreateCustomerResponseObject, error) {
	customer, err := s.Customers.Create(ctx, getActor(ctx), *request.Body)
	return api.CreateCustomer201JSONResponse(customer), err
}

// GetCustomer handles GET /customers/{id}.
func (s *Server) GetCustomer(ctx context.Context, request api.GetCustomerRequestObject) (api.GetCustomerResponseObject, error) {
	customer, err := s.Customers.Get(ctx, getActor(ctx), request.ID)
	return api.GetCustomer200JSONResponse(customer), err
}

// UpdateCustomer handles PATCH /customers/{id}.
func (s *Server) UpdateCustomer(ctx context.Context, request api.UpdateCustomerRequestObject) (api.UpdateCustomerResponseObject, error) {
	customer, err := s.Customers.Update(ctx, getActor(ctx), request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.UpdateCustomer200JSONResponse(customer), err
}

// DeleteCustomer handles DELETE /customers/{id}.
func (s *Server) DeleteCustomer(ctx context.Context, request api.DeleteCustomerRequestObject) (api.DeleteCustomerResponseObject, error) {
	return api.DeleteCustomer204Response{}, s.Customers.Delete(ctx, getActor(ctx), request.ID)
}

// ResendInvitation handles POST /customers/{id}/invitation.
func (s *Server) ResendInvitation(ctx context.Context, request api.ResendInvitationRequestObject) (api.ResendInvitationResponseObject, error) {
	customer, err := s.Customers.ResendInvitation(ctx, getActor(ctx), request.ID)
	return api.ResendInvitation200JSONResponse(customer), err
}

// DeactivateCustomer handles POST /customers/{id}/deactivate.
func (s *Server) DeactivateCustomer(ctx context.Context, request api.DeactivateCustomerRequestObject) (api.DeactivateCustomerResponseObject, error) {
	customer, err := s.Customers.Deactivate(ctx, getActor(ctx), request.ID)
	return api.DeactivateCustomer200JSONResponse(customer), err
}

// ReactivateCustomer handles POST /customers/{id}/reactivate.
func (s *Server) ReactivateCustomer(ctx context.Context, request api.ReactivateCustomerRequestObject) (api.ReactivateCustomerResponseObject, error) {
	customer, err := s.Customers.Reactivate(ctx, getActor(ctx), request.ID)
	return api.ReactivateCustomer200JSONResponse(customer), err
}
