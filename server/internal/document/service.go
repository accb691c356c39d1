// Package document manages vehicles' documents and their renewals.
package document

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/clock"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/filestore"
	"trackwright/internal/identity"
	"trackwright/internal/mail"
)

// Service holds the operations on documents.
type Service struct {
	DB     *database.DB
	Files  *filestore.Store
	Mailer *mail.Sender
	Now    clock.Clock
}

// OpenFile opens the file of a document that has not been deleted.
func (s *Service) OpenFile(ctx context.Context, actor identity.Actor, id uuid.UUID) (filestore.File, error) {
	row, err := database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (dbgen.VehicleDocument, error) {
		return getCurrentRow(ctx, tx, id)
	})
	if err != nil {
		return filestore.File{}, err
	}
	return s.Files.OpenFile(ctx, row.FileKey, row.Mime)
}

// ListForVehicle returns a vehicle's documents, soonest expiry first.
func ListForVehicle(ctx context.Context, tx *database.Tx, vehicleID uuid.UUID) ([]api.VehicleDocument, error) {
	rows, err := tx.ListVehicleDocuments(ctx, vehicleID)
	return lo.Map(rows, func(row dbgen.VehicleDocument, _ int) api.VehicleDocument { return describeDocument(row) }), err
}

func getCurrentRow(ctx context.Context, tx *database.Tx, id uuid.UUID) (dbgen.VehicleDocument, error) {
	row, err := tx.GetDocument(ctx, id)
	if row.DeletedAt != nil {
		return row, apperror.NotFound("document")
	}
	return row, apperror.MapNoRows(err, "document")
}

// loadDocument returns a document, deleted or not.
func loadDocument(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.VehicleDocument, error) {
	row, err := tx.GetDocument(ctx, id)
	return describeDocument(row), apperror.MapNoRows(err, "document")
}

func describeDocument(row dbgen.VehicleDocument) api.VehicleDocument {
	document := api.VehicleDocument{
		ID: row.ID, VehicleID: row.VehicleID, Kind: row.Kind, FilePath: fmt.Sprintf("/documents/%s/file", row.ID),
		Mime: row.Mime, SizeBytes: row.SizeBytes, UploadedAt: row.UploadedAt,
	}
	if row.ExpiresOn != nil {
		document.ExpiresOn = &types.Date{Time: *row.ExpiresOn}
	}
	return document
}
