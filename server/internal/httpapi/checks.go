package httpapi

import (
	"bytes"
	"context"

	"trackwright/internal/api"
	"trackwright/internal/filestore"
	"trackwright/internal/installcheck"
)

// RunInstallCheck handles POST /mappings/{id}/install-checks.
func (s *Server) RunInstallCheck(ctx context.Context, request api.RunInstallCheckRequestObject) (api.RunInstallCheckResponseObject, error) {
	check, err := s.InstallChecks.Run(ctx, getActor(ctx), request.ID)
	return api.RunInstallCheck201JSONResponse(check), err
}

// ListInstallChecks handles GET /mappings/{id}/install-checks.
func (s *Server) ListInstallChecks(ctx context.Context, request api.ListInstallChecksRequestObject) (api.ListInstallChecksResponseObject, error) {
	list, err := s.InstallChecks.List(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListInstallChecks200JSONResponse(list), err
}

// GetInstallCheck handles GET /install-checks/{id}.
func (s *Server) GetInstallCheck(ctx context.Context, request api.GetInstallCheckRequestObject) (api.GetInstallCheckResponseObject, error) {
	check, err := s.InstallChecks.Get(ctx, getActor(ctx), request.ID)
	return api.GetInstallCheck200JSONResponse(check), err
}

// GetCertificate handles GET /install-checks/{id}/certificate.
func (s *Server) GetCertificate(ctx context.Context, request api.GetCertificateRequestObject) (api.GetCertificateResponseObject, error) {
	pdf, err := s.InstallChecks.RenderCertificate(ctx,
		installcheck.CertificateArgs{DealerID: getActor(ctx).DealerID, CheckID: request.ID, TimeZone: request.Params.TimeZone})
	return api.GetCertificate200AsteriskResponse{FileAsteriskResponse: api.FileAsteriskResponse{
		Body: bytes.NewReader(pdf), ContentType: filestore.MimePDF, ContentLength: int64(len(pdf)),
	}}, err
}

// EmailCertificate handles POST /install-checks/{id}/certificate/email.
func (s *Server) EmailCertificate(ctx context.Context, request api.EmailCertificateRequestObject) (api.EmailCertificateResponseObject, error) {
	actor := getActor(ctx)
	email, err := s.InstallChecks.QueueCertificateMail(ctx, actor,
		installcheck.CertificateArgs{DealerID: actor.DealerID, CheckID: request.ID, TimeZone: request.Params.TimeZone})
	return api.EmailCertificate202JSONResponse{Email: email}, err
}
