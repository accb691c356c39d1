package mapping

import (
	"context"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/device"
	"trackwright/internal/identity"
)

// Retire takes a device that is not installed out of use for good.
func (s *Service) Retire(ctx context.Context, actor identity.Actor, identifier string) (api.Device, error) {
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Device, error) {
		row, err := device.FindRow(ctx, tx, identifier)
		if err != nil {
			return api.Device{}, err
		}
		current, err := device.Lock(ctx, tx, row.ID)
		if err != nil || current.Status == api.DeviceStatusRetired {
			return current, err
		}
		if current.Status == api.DeviceStatusInstalled {
			return api.Device{}, device.NewStatusConflict(current)
		}
		if err := changeUnmappedDevice(ctx, tx, actor, current, api.DeviceStatusRetired, api.ActivityActionDeviceRetired); err != nil {
			return api.Device{}, err
		}
		return device.Load(ctx, tx, row.ID)
	})
}
