// Package mapping changes where a device is: in a vehicle, in stock, in service or retired.
package mapping

import (
	"context"

	"github.com/google/uuid"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/clock"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/device"
	"trackwright/internal/identity"
)

// Service holds every operation that changes a device's status.
type Service struct {
	DB  *database.DB
	Now clock.Clock
}

// Get returns a mapping, open or ended.
func (s *Service) Get(ctx context.Context, actor identity.Actor, id uuid.UUID) (api.Mapping, error) {
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Mapping, error) {
		return Load(ctx, tx, id)
	})
}

// End takes the device off its vehicle and puts it back in stock.
func (s *Service) End(ctx context.Context, actor identity.Actor, id uuid.UUID) (api.Mapping, error) {
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Mapping, error) {
		mapping, err := Lock(ctx, tx, id)
		if err != nil || mapping.EndedAt != nil {
			return mapping, err
		}
		if err := s.returnToStock(ctx, tx, actor, mapping, api.MappingEndReasonRemoved); err != nil {
			return api.Mapping{}, err
		}
		return Load(ctx, tx, id)
	})
}

// Load returns a mapping, open or ended.
func Load(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.Mapping, error) {
	row, err := tx.GetMapping(ctx, id)
	return device.DescribeMapping(row), apperror.MapNoRows(err, "mapping")
}

// Lock returns a mapping that cannot change until the transaction ends, by locking its device.
func Lock(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.Mapping, error) {
	mapping, err := Load(ctx, tx, id)
	if err != nil {
		return api.Mapping{}, err
	}
	if err := tx.LockDevices(ctx, []uuid.UUID{mapping.DeviceID}); err != nil {
		return api.Mapping{}, err
	}
	return Load(ctx, tx, id)
}

// GetActivityDetails names a mapping's device and vehicle for the log.
func GetActivityDetails(mapping api.Mapping) api.ActivityDetails {
	return api.ActivityDetails{
		DeviceSerial: mapping.DeviceSerial, VehicleID: &mapping.VehicleID, Registration: mapping.Vehicle.Registration,
	}
}

func (s *Service) returnToStock(
	ctx context.Context, tx *database.Tx, actor identity.Actor, mapping api.Mapping, reason api.MappingEndReason,
) error {
	if err := s.closeMapping(ctx, tx, mapping, reason); err != nil {
		return err
	}
	if err := setUnmappedStatus(ctx, tx, mapping.DeviceID, api.DeviceStatusUnassigned); err != nil {
		return err
	}
	return activity.Record(ctx, tx, actor, api.ActivityActionDeviceRemoved, GetActivityDetails(mapping))
}

// closeMapping also restarts the check window: readings from one vehicle say nothing of the next.
func (s *Service) closeMapping(ctx context.Context, tx *database.Tx, mapping api.Mapping, reason api.MappingEndReason) error {
	if err := tx.EndMapping(ctx, dbgen.EndMappingParams{ID: mapping.ID, EndReason: &reason}); err != nil {
		return err
	}
	return device.RestartCheckWindow(ctx, tx, mapping.DeviceID, s.Now())
}

func setUnmappedStatus(ctx context.Context, tx *database.Tx, deviceID uuid.UUID, status api.DeviceStatus) error {
	return tx.SetDeviceStatus(ctx, dbgen.SetDeviceStatusParams{ID: deviceID, Status: status, Registration: nil})
}

// isExpectedMapping reports whether the client named the open mapping that it is about to end.
func isExpectedMapping(open *api.Mapping, expectedID *uuid.UUID) bool {
	return open != nil && expectedID != nil && open.ID == *expectedID
}
