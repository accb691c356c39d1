package httpapi

import (
	"context"
	"time"

	"trackwright/internal/api"
	"trackwright/internal/document"
	"trackwright/internal/filestore"
)

// CreateDocument handles POST /documents.
func (s *Server) CreateDocument(ctx context.Context, request api.CreateDocumentRequestObject) (api.CreateDocumentResponseObject, error) {
	form, err := readUploadForm(request.Body)
	if err != nil {
		return nil, err
	}
	defer form.Close()
	input := document.NewDocument{
		ID:                 form.parseID("id"),
		VehicleID:          form.parseID("vehicleId"),
		Kind:               api.DocumentKind(form.getText("kind")),
		ExpiresOn:          form.parseOptionalDate("expiresOn"),
		ReplacesDocumentID: form.parseOptionalID("replacesDocumentId"),
	}
	form.Require(input.Kind.Valid(), "kind", "must be registration, insurance, permit, fitness, pollution or other")
	if input.File, err = form.inspectFile(filestore.MimeJPEG, filestore.MimePNG, filestore.MimePDF); err != nil {
		return nil, err
	}
	created, err := s.Documents.Create(ctx, getActor(ctx), input)
	return api.CreateDocument201JSONResponse(created), err
}

// UpdateDocument handles PATCH /documents/{id}.
func (s *Server) UpdateDocument(ctx context.Context, request api.UpdateDocumentRequestObject) (api.UpdateDocumentResponseObject, error) {
	var expiresOn *time.Time
	if request.Body.ExpiresOn != nil {
		expiresOn = &request.Body.ExpiresOn.Time
	}
	updated, err := s.Documents.SetExpiry(ctx, getActor(ctx), request.ID, expiresOn, request.Params.IdempotencyKey)
	return api.UpdateDocument200JSONResponse(updated), err
}

// DeleteDocument handles DELETE /documents/{id}.
func (s *Server) DeleteDocument(ctx context.Context, request api.DeleteDocumentRequestObject) (api.DeleteDocumentResponseObject, error) {
	return api.DeleteDocument204Response{}, s.Documents.Delete(ctx, getActor(ctx), request.ID)
}

// GetDocumentFile handles GET /documents/{id}/file.
func (s *Server) GetDocumentFile(ctx context.Context, request api.GetDocumentFileRequestObject) (api.GetDocumentFileResponseObject, error) {
	file, err := s.Documents.OpenFile(ctx, getActor(ctx), request.ID)
	return api.GetDocumentFile200AsteriskResponse{FileAsteriskResponse: toFileResponse(file)}, err
}

// ListRenewals handles GET /renewals.
func (s *Server) ListRenewals(ctx context.Context, request api.ListRenewalsRequestObject) (api.ListRenewalsResponseObject, error) {
	list, err := s.Documents.ListRenewals(ctx, getActor(ctx), request.Params)
	return api.ListRenewals200JSONResponse(list), err
}

// GetRenewalCalendar handles GET /renewals/calendar.
func (s *Server) GetRenewalCalendar(ctx context.Context, request api.GetRenewalCalendarRequestObject) (api.GetRenewalCalendarResponseObject, error) {
	calendar, err := s.Documents.GetCalendar(ctx, getActor(ctx), request.Params.Today)
	return api.GetRenewalCalendar200JSONResponse(calendar), err
}

func toFileResponse(file filestore.File) api.FileAsteriskResponse {
	return api.FileAsteriskResponse{Body: file.Content, ContentType: file.Mime, ContentLength: file.Size}
}
