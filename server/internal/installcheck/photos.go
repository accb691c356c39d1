package installcheck

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/filestore"
	"trackwright/internal/identity"
	"trackwright/internal/mapping"
)

// NewPhoto is an upload request.
type NewPhoto struct {
	ID, MappingID uuid.UUID
	Kind          api.PhotoKind
	File          filestore.Upload
}

// CreatePhoto stores a photo, which replaces the mapping's earlier one of that kind.
func (s *Service) CreatePhoto(ctx context.Context, actor identity.Actor, input NewPhoto) (api.InstallPhoto, error) {
	return filestore.CreateWithFile(ctx, s.Files, actor.DealerID, input.ID, input.File, loadPhoto,
		func(tx *database.Tx, fileKey string) error {
			owner, err := mapping.Lock(ctx, tx, input.MappingID)
			if err != nil {
				return err
			}
			if err := clearPhoto(ctx, tx, actor, owner, input.Kind, api.ActivityActionPhotoAdded); err != nil {
				return err
			}
			return tx.InsertInstallPhoto(ctx, dbgen.InsertInstallPhotoParams{
				ID: input.ID, MappingID: input.MappingID, Kind: input.Kind, FileKey: fileKey, Mime: input.File.Mime,
			})
		})
}

// DeletePhoto removes a photo and its file.
func (s *Service) DeletePhoto(ctx context.Context, actor identity.Actor, id uuid.UUID) error {
	return s.DB.WithDealerTx(ctx, actor.DealerID, func(tx *database.Tx) error {
		row, err := tx.GetInstallPhoto(ctx, id)
		if err != nil {
			return apperror.MapNoRows(err, "photo")
		}
		owner, err := mapping.Lock(ctx, tx, row.MappingID)
		if err != nil {
			return err
		}
		// The photo may have been replaced while this transaction waited for the lock.
		if row, err = tx.GetInstallPhoto(ctx, id); err != nil || row.DeletedAt != nil {
			return err
		}
		return clearPhoto(ctx, tx, actor, owner, row.Kind, api.ActivityActionPhotoDeleted)
	})
}

// ListPhotos returns a mapping's photos.
func (s *Service) ListPhotos(ctx context.Context, actor identity.Actor, mappingID uuid.UUID) (api.InstallPhotoList, error) {
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.InstallPhotoList, error) {
		if _, err := mapping.Load(ctx, tx, mappingID); err != nil {
			return api.InstallPhotoList{}, err
		}
		rows, err := tx.ListInstallPhotos(ctx, mappingID)
		photos := lo.Map(rows, func(row dbgen.InstallPhoto, _ int) api.InstallPhoto { return describePhoto(row) })
		return api.InstallPhotoList{Items: photos}, err
	})
}

// OpenPhotoFile opens the file of a photo that has not been deleted.
func (s *Service) OpenPhotoFile(ctx context.Context, actor identity.Actor, id uuid.UUID) (filestore.File, error) {
	row, err := database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (dbgen.InstallPhoto, error) {
		return tx.GetInstallPhoto(ctx, id)
	})
	if database.IsNotFound(err) || row.DeletedAt != nil {
		return filestore.File{}, apperror.NotFound("photo")
	}
	if err != nil {
		return filestore.File{}, err
	}
	return s.Files.OpenFile(ctx, row.FileKey, row.Mime)
}

// clearPhoto deletes a locked mapping's photo of one kind, if it has one, and logs the action.
func clearPhoto(
	ctx context.Context, tx *database.Tx, actor identity.Actor, owner api.Mapping, kind api.PhotoKind, action api.ActivityAction,
) error {
	fileKeys, err := tx.DeleteInstallPhoto(ctx, dbgen.DeleteInstallPhotoParams{MappingID: owner.ID, Kind: kind})
	if err != nil {
		return err
	}
	if err := filestore.ReleaseFiles(ctx, tx, fileKeys); err != nil {
		return err
	}
	return activity.Record(ctx, tx, actor, action, mapping.GetActivityDetails(owner))
}

// loadPhoto returns a photo, deleted or not.
func loadPhoto(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.InstallPhoto, error) {
	row, err := tx.GetInstallPhoto(ctx, id)
	return describePhoto(row), err
}

func describePhoto(row dbgen.InstallPhoto) api.InstallPhoto {
	return api.InstallPhoto{
		ID: row.ID, MappingID: row.MappingID, Kind: row.Kind,
		FilePath: fmt.Sprintf("/photos/%s/file", row.ID), Mime: row.Mime, UploadedAt: row.UploadedAt,
	}
}
