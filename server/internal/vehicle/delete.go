package vehicle

import (
	"context"

	"github.com/google/uuid"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/device"
	"trackwright/internal/filestore"
	"trackwright/internal/identity"
)

// Delete removes an unmapped vehicle and its documents. The row stays, so that history can name it.
func (s *Service) Delete(ctx context.Context, actor identity.Actor, id uuid.UUID) error {
	return s.DB.WithDealerTx(ctx, actor.DealerID, func(tx *database.Tx) error {
		_, lockErr := tx.LockVehicle(ctx, id)
		isAbsent := database.IsNotFound(lockErr)
		if lockErr != nil && !isAbsent {
			return lockErr
		}
		// loadDetail also finds a deleted vehicle, so a repeat succeeds and an unknown id does not.
		record, err := loadDetail(ctx, tx, id)
		if err != nil || isAbsent {
			return err
		}
		if record.FittedDevice != nil {
			return newDeviceConflict(ctx, tx, record.FittedDevice.Serial)
		}
		if err := deleteRows(ctx, tx, id); err != nil {
			return err
		}
		return activity.Record(ctx, tx, actor, api.ActivityActionVehicleDeleted, api.ActivityDetails{
			Registration: record.Registration, CustomerID: &record.CustomerID, CustomerName: record.CustomerName,
		})
	})
}

func newDeviceConflict(ctx context.Context, tx *database.Tx, serial string) error {
	fitted, err := device.Find(ctx, tx, serial)
	if err != nil {
		return err
	}
	conflict := apperror.New(api.ErrorCodeVehicleHasDevice, "the vehicle has device %s", serial)
	conflict.Body.Device = &fitted
	return conflict
}

func deleteRows(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	fileKeys, err := tx.DeleteVehicleDocuments(ctx, id)
	if err != nil {
		return err
	}
	if err := filestore.ReleaseFiles(ctx, tx, fileKeys); err != nil {
		return err
	}
	return tx.DeleteVehicle(ctx, id)
}
