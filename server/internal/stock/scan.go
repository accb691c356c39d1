package stock

import (
	"context"
	"errors"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/device"
	"trackwright/internal/field"
	"trackwright/internal/identity"
	"trackwright/internal/serial"
	"trackwright/internal/stockfile"
)

// AddDevice adds one scanned device, or returns it unchanged if the dealer already owns it.
func (s *Service) AddDevice(ctx context.Context, actor identity.Actor, input api.NewDevice) (added api.Device, isNew bool, err error) {
	var parser field.Parser
	row := stockfile.Row{Serial: serial.Normalize(input.Serial), Model: parser.ParseText("model", input.Model)}
	parser.Require(serial.IsValid(row.Serial), "serial", "must have %d to %d letters and digits", serial.MinLength, serial.MaxLength)
	if parser.Err() != nil {
		return api.Device{}, false, parser.Err()
	}
	added, err = database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Device, error) {
		if err := requirePermission(ctx, tx, actor); err != nil {
			return api.Device{}, err
		}
		if err := tx.LockKey(ctx, row.Serial); err != nil {
			return api.Device{}, err
		}
		stored, err := device.FindRow(ctx, tx, row.Serial)
		if isNew = database.IsNotFound(err); isNew {
			stored, err = insertDevice(ctx, tx, actor, row)
		}
		if err != nil {
			return api.Device{}, err
		}
		return device.Load(ctx, tx, stored.ID)
	})
	return added, isNew, err
}

// requirePermission leaves the decision with the operator, since owning a serial shows its position.
func requirePermission(ctx context.Context, tx *database.Tx, actor identity.Actor) error {
	dealer, err := tx.GetDealer(ctx, actor.DealerID)
	if err == nil && !dealer.CanAddStock {
		return apperror.New(api.ErrorCodeStockAddingDisabled, "the operator has not allowed this dealer to add stock")
	}
	return err
}

func insertDevice(ctx context.Context, tx *database.Tx, actor identity.Actor, row stockfile.Row) (dbgen.Device, error) {
	err := tx.WithoutRowPolicies(ctx, func() error {
		_, err := importRows(ctx, tx, actor.DealerID, []stockfile.Row{row}, ImportOptions{})
		return err
	})
	if _, isConflict := errors.AsType[stockfile.RowErrors](err); isConflict {
		return dbgen.Device{}, apperror.New(api.ErrorCodeSerialUnavailable, "the serial cannot be added").WithField("serial")
	}
	if err != nil {
		return dbgen.Device{}, err
	}
	if err := activity.Record(ctx, tx, actor, api.ActivityActionDeviceAdded, api.ActivityDetails{DeviceSerial: row.Serial}); err != nil {
		return dbgen.Device{}, err
	}
	return device.FindRow(ctx, tx, row.Serial)
}
