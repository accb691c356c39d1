package device

import (
	"trackwright/internal/api"
	"trackwright/internal/apperror"
)

var conflictCodes = map[api.DeviceStatus]api.ErrorCode{
	api.DeviceStatusUnassigned: api.ErrorCodeDeviceUnassigned,
	api.DeviceStatusInstalled:  api.ErrorCodeDeviceInstalled,
	api.DeviceStatusInService:  api.ErrorCodeDeviceInService,
	api.DeviceStatusRetired:    api.ErrorCodeDeviceRetired,
}

// NewStatusConflict tells a client that a device is not in the state that its request assumed.
func NewStatusConflict(current api.Device) error {
	conflict := apperror.New(conflictCodes[current.Status],
		"device %s has status %s, and the request does not match its current state", current.Serial, current.Status)
	conflict.Body.Device = &current
	return conflict
}
