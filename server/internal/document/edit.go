package document

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/filestore"
	"trackwright/internal/identity"
)

// An expiry outside these years is a typing error, such as 0030 for 2030.
const minExpiryYear, maxExpiryYear = 1980, 2199

// NewDocument is an upload request.
type NewDocument struct {
	ID, VehicleID      uuid.UUID
	Kind               api.DocumentKind
	ExpiresOn          *time.Time
	ReplacesDocumentID *uuid.UUID
	File               filestore.Upload
}

// Create stores a document, and deletes the one that it replaces.
func (s *Service) Create(ctx context.Context, actor identity.Actor, input NewDocument) (api.VehicleDocument, error) {
	if err := validateExpiry(input.Kind, input.ExpiresOn); err != nil {
		return api.VehicleDocument{}, err
	}
	return filestore.CreateWithFile(ctx, s.Files, actor.DealerID, input.ID, input.File, loadDocument,
		func(tx *database.Tx, fileKey string) error { return insertDocument(ctx, tx, actor, input, fileKey) })
}

func insertDocument(ctx context.Context, tx *database.Tx, actor identity.Actor, input NewDocument, fileKey string) error {
	vehicle, err := tx.LockVehicle(ctx, input.VehicleID)
	if err != nil {
		return apperror.MapNoRows(err, "vehicle")
	}
	action := api.ActivityActionDocumentAdded
	if input.ReplacesDocumentID != nil {
		action = api.ActivityActionDocumentReplaced
		if err := deleteReplacedRow(ctx, tx, *input.ReplacesDocumentID, vehicle.ID); err != nil {
			return err
		}
	}
	err = tx.InsertDocument(ctx, dbgen.InsertDocumentParams{
		ID: input.ID, VehicleID: vehicle.ID, Kind: input.Kind, ExpiresOn: input.ExpiresOn,
		FileKey: fileKey, Mime: input.File.Mime, SizeBytes: input.File.Size,
	})
	if err != nil {
		return err
	}
	return finishChange(ctx, tx, actor, action, vehicle, input.Kind)
}

// SetExpiry changes a document's expiry date.
func (s *Service) SetExpiry(
	ctx context.Context, actor identity.Actor, id uuid.UUID, expiresOn *time.Time, idempotencyKey *string,
) (api.VehicleDocument, error) {
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.VehicleDocument, error) {
		row, vehicle, err := lockDocument(ctx, tx, id)
		if err != nil {
			return api.VehicleDocument{}, err
		}
		if isReplay, err := tx.RegisterEdit(ctx, id, idempotencyKey); err != nil || isReplay {
			return describeDocument(row), err
		}
		if err := validateExpiry(row.Kind, expiresOn); err != nil {
			return api.VehicleDocument{}, err
		}
		if lo.FromPtr(expiresOn).Equal(lo.FromPtr(row.ExpiresOn)) {
			return describeDocument(row), nil
		}
		if row, err = tx.SetDocumentExpiry(ctx, dbgen.SetDocumentExpiryParams{ID: id, ExpiresOn: expiresOn}); err != nil {
			return api.VehicleDocument{}, err
		}
		return describeDocument(row), finishChange(ctx, tx, actor, api.ActivityActionDocumentUpdated, vehicle, row.Kind)
	})
}

// Delete removes a document and its file.
func (s *Service) Delete(ctx context.Context, actor identity.Actor, id uuid.UUID) error {
	return s.DB.WithDealerTx(ctx, actor.DealerID, func(tx *database.Tx) error {
		row, vehicle, err := lockDocument(ctx, tx, id)
		if row.DeletedAt != nil {
			return nil
		}
		if err != nil {
			return err
		}
		if err := deleteRow(ctx, tx, id, vehicle.ID); err != nil {
			return err
		}
		return finishChange(ctx, tx, actor, api.ActivityActionDocumentDeleted, vehicle, row.Kind)
	})
}

// lockDocument locks the document's vehicle, since a change to one document decides which of the
// vehicle's others raise reminders.
func lockDocument(ctx context.Context, tx *database.Tx, id uuid.UUID) (dbgen.VehicleDocument, dbgen.Vehicle, error) {
	row, err := getCurrentRow(ctx, tx, id)
	if err != nil {
		return row, dbgen.Vehicle{}, err
	}
	vehicle, err := tx.LockVehicle(ctx, row.VehicleID)
	if err != nil {
		return row, vehicle, apperror.MapNoRows(err, "document")
	}
	row, err = getCurrentRow(ctx, tx, id)
	return row, vehicle, err
}

func validateExpiry(kind api.DocumentKind, expiresOn *time.Time) error {
	if expiresOn == nil && (kind == api.DocumentKindInsurance || kind == api.DocumentKindPermit) {
		return apperror.Invalid("expiresOn", "is required for kind %s", kind)
	}
	if expiresOn != nil && (expiresOn.Year() < minExpiryYear || expiresOn.Year() > maxExpiryYear) {
		return apperror.Invalid("expiresOn", "must be in a year from %d to %d", minExpiryYear, maxExpiryYear)
	}
	return nil
}

// deleteReplacedRow accepts a document that a colleague has already deleted or replaced.
func deleteReplacedRow(ctx context.Context, tx *database.Tx, id, vehicleID uuid.UUID) error {
	row, err := tx.GetDocument(ctx, id)
	if database.IsNotFound(err) || (err == nil && row.VehicleID != vehicleID) {
		return apperror.NotFound("document").WithField("replacesDocumentId")
	}
	if err != nil {
		return err
	}
	return deleteRow(ctx, tx, id, vehicleID)
}

func deleteRow(ctx context.Context, tx *database.Tx, id, vehicleID uuid.UUID) error {
	fileKeys, err := tx.DeleteDocument(ctx, dbgen.DeleteDocumentParams{ID: id, VehicleID: vehicleID})
	if err != nil {
		return err
	}
	return filestore.ReleaseFiles(ctx, tx, fileKeys)
}

func finishChange(
	ctx context.Context, tx *database.Tx, actor identity.Actor, action api.ActivityAction, vehicle dbgen.Vehicle, kind api.DocumentKind,
) error {
	if err := tx.RefreshVehicleRenewals(ctx, vehicle.ID); err != nil {
		return err
	}
	return activity.Record(ctx, tx, actor, action,
		api.ActivityDetails{VehicleID: &vehicle.ID, Registration: vehicle.Registration, DocumentKind: &kind})
}
