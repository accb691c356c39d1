package mapping

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/customer"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/device"
	"trackwright/internal/field"
	"trackwright/internal/identity"
)

// Create fits a device to a vehicle, ending the mappings of both that the request names.
func (s *Service) Create(ctx context.Context, actor identity.Actor, input api.NewMapping) (api.Mapping, error) {
	var parser field.Parser
	if input.ServiceReason != nil {
		input.ServiceReason = new(parser.ParseText("serviceReason", *input.ServiceReason))
	}
	if parser.Err() != nil {
		return api.Mapping{}, parser.Err()
	}
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Mapping, error) {
		return database.CreateOnce(ctx, tx, input.ID, Load, func() error {
			records, err := lockRecords(ctx, tx, input)
			if err != nil {
				return err
			}
			if err := checkPreconditions(records, input); err != nil {
				return err
			}
			if err := s.displaceDevice(ctx, tx, actor, records.displaced, input.ServiceReason); err != nil {
				return err
			}
			return s.startMapping(ctx, tx, actor, input.ID, records)
		})
	})
}

// lockedRecords is what a new mapping changes.
type lockedRecords struct {
	vehicle dbgen.Vehicle
	device  api.Device
	// displaced is the device that the vehicle has now, if any.
	displaced *api.Device
}

func lockRecords(ctx context.Context, tx *database.Tx, input api.NewMapping) (records lockedRecords, err error) {
	if records.vehicle, err = tx.LockVehicle(ctx, input.VehicleID); err != nil {
		return records, apperror.MapNoRows(err, "vehicle")
	}
	if _, err := customer.RequireActive(ctx, tx, records.vehicle.CustomerID); err != nil {
		return records, err
	}
	fitted, err := tx.GetFittedDevices(ctx, []uuid.UUID{input.VehicleID})
	if err != nil {
		return records, err
	}
	fittedIDs := lo.Map(fitted, func(row dbgen.GetFittedDevicesRow, _ int) uuid.UUID { return row.DeviceID })
	if records.device, err = device.Lock(ctx, tx, input.DeviceID, fittedIDs...); err != nil || len(fitted) == 0 {
		return records, err
	}

	// The fitted device may have left the vehicle while this transaction waited for its lock.
	displaced, err := device.Load(ctx, tx, fitted[0].DeviceID)
	if displaced.Mapping != nil && displaced.Mapping.VehicleID == input.VehicleID {
		records.displaced = &displaced
	}
	return records, err
}

func checkPreconditions(records lockedRecords, input api.NewMapping) error {
	current := records.device
	isNewInstall := current.Status == api.DeviceStatusUnassigned && input.ExpectedDeviceMappingID == nil
	isMove := isExpectedMapping(current.Mapping, input.ExpectedDeviceMappingID) && current.Mapping.VehicleID != input.VehicleID
	switch {
	case !isNewInstall && !isMove:
		return device.NewStatusConflict(current)
	case records.displaced == nil && input.ExpectedVehicleMappingID != nil:
		return apperror.New(api.ErrorCodeMappingEnded, "expectedVehicleMappingId is outdated: the vehicle has no device")
	case records.displaced != nil && !isExpectedMapping(records.displaced.Mapping, input.ExpectedVehicleMappingID):
		conflict := apperror.New(api.ErrorCodeVehicleHasDevice,
			"the vehicle has device %s; name its mapping in expectedVehicleMappingId to replace it", records.displaced.Serial)
		conflict.Body.Device = records.displaced
		return conflict
	}
	return nil
}

func (s *Service) displaceDevice(
	ctx context.Context, tx *database.Tx, actor identity.Actor, displaced *api.Device, serviceReason *string,
) error {
	switch {
	case displaced == nil:
		return nil
	case serviceReason != nil:
		return s.sendForService(ctx, tx, actor, *displaced.Mapping, uuid.New(), *serviceReason)
	default:
		return s.returnToStock(ctx, tx, actor, *displaced.Mapping, api.MappingEndReasonReplaced)
	}
}

func (s *Service) startMapping(ctx context.Context, tx *database.Tx, actor identity.Actor, id uuid.UUID, records lockedRecords) error {
	fitted, vehicle := records.device, records.vehicle
	reason, err := deriveReason(ctx, tx, fitted)
	if err != nil {
		return err
	}
	action := api.ActivityActionDeviceInstalled
	details := api.ActivityDetails{DeviceSerial: fitted.Serial, VehicleID: &vehicle.ID, Registration: vehicle.Registration}
	if previous := fitted.Mapping; previous != nil {
		action, details.PreviousRegistration = api.ActivityActionDeviceMoved, previous.Vehicle.Registration
		if err := s.closeMapping(ctx, tx, *previous, api.MappingEndReasonMoved); err != nil {
			return err
		}
	}

	err = tx.InsertMapping(ctx, dbgen.InsertMappingParams{
		ID: id, DeviceID: fitted.ID, VehicleID: vehicle.ID, InstallerID: actor.InstallerID, Reason: reason,
		ContactLowerBound: lo.FromPtrOr(fitted.LastSeenAt, s.Now()),
	})
	if err != nil {
		return err
	}
	err = tx.SetDeviceStatus(ctx, dbgen.SetDeviceStatusParams{
		ID: fitted.ID, Status: api.DeviceStatusInstalled, Registration: &vehicle.Registration,
	})
	if err != nil {
		return err
	}
	return activity.Record(ctx, tx, actor, action, details)
}

func deriveReason(ctx context.Context, tx *database.Tx, fitted api.Device) (api.MappingReason, error) {
	if fitted.Mapping != nil {
		return api.MappingReasonMove, nil
	}
	history, err := tx.ListDeviceMappings(ctx, fitted.ID)
	if len(history) > 0 && *history[0].EndReason == api.MappingEndReasonService {
		return api.MappingReasonServiceReturn, nil
	}
	return api.MappingReasonInstall, err
}
