package httpapi

import (
	"context"

	"trackwright/internal/api"
	"trackwright/internal/filestore"
	"trackwright/internal/installcheck"
)

// CreateInstallPhoto handles POST /mappings/{id}/photos.
func (s *Server) CreateInstallPhoto(ctx context.Context, request api.CreateInstallPhotoRequestObject) (api.CreateInstallPhotoResponseObject, error) {
	form, err := readUploadForm(request.Body)
	if err != nil {
		return nil, err
	}
	defer form.Close()
	input := installcheck.NewPhoto{ID: form.parseID("id"), MappingID: request.ID, Kind: api.PhotoKind(form.getText("kind"))}
	form.Require(input.Kind.Valid(), "kind", "must be device, wiring or number_plate")
	if input.File, err = form.inspectFile(filestore.MimeJPEG, filestore.MimePNG); err != nil {
		return nil, err
	}
	photo, err := s.InstallChecks.CreatePhoto(ctx, getActor(ctx), input)
	return api.CreateInstallPhoto201JSONResponse(photo), err
}

// ListInstallPhotos handles GET /mappings/{id}/photos.
func (s *Server) ListInstallPhotos(ctx context.Context, request api.ListInstallPhotosRequestObject) (api.ListInstallPhotosResponseObject, error) {
	list, err := s.InstallChecks.ListPhotos(ctx, getActor(ctx), request.ID)
	return api.ListInstallPhotos200JSONResponse(list), err
}

// DeleteInstallPhoto handles DELETE /photos/{id}.
func (s *Server) DeleteInstallPhoto(ctx context.Context, request api.DeleteInstallPhotoRequestObject) (api.DeleteInstallPhotoResponseObject, error) {
	return api.DeleteInstallPhoto204Response{}, s.InstallChecks.DeletePhoto(ctx, getActor(ctx), request.ID)
}

// GetInstallPhotoFile handles GET /photos/{id}/file.
func (s *Server) GetInstallPhotoFile(ctx context.Context, request api.GetInstallPhotoFileRequestObject) (api.GetInstallPhotoFileResponseObject, error) {
	file, err := s.InstallChecks.OpenPhotoFile(ctx, getActor(ctx), request.ID)
	return api.GetInstallPhotoFile200AsteriskResponse{FileAsteriskResponse: toFileResponse(file)}, err
}
