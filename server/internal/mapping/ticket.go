package mapping

import (
	"context"

	"github.com/google/uuid"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/device"
	"trackwright/internal/field"
	"trackwright/internal/identity"
)

// GetTicket returns a ticket, open or closed.
func (s *Service) GetTicket(ctx context.Context, actor identity.Actor, id uuid.UUID) (api.ServiceTicket, error) {
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.ServiceTicket, error) {
		return loadTicket(ctx, tx, id)
	})
}

// CreateTicket takes an installed device off its vehicle and sends it for service.
func (s *Service) CreateTicket(ctx context.Context, actor identity.Actor, input api.NewTicket) (api.ServiceTicket, error) {
	var parser field.Parser
	reason := parser.ParseText("reason", input.Reason)
	if parser.Err() != nil {
		return api.ServiceTicket{}, parser.Err()
	}
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.ServiceTicket, error) {
		return database.CreateOnce(ctx, tx, input.ID, loadTicket, func() error {
			current, err := device.Lock(ctx, tx, input.DeviceID)
			if err != nil {
				return err
			}
			if !isExpectedMapping(current.Mapping, input.ExpectedDeviceMappingID) {
				return device.NewStatusConflict(current)
			}
			return s.sendForService(ctx, tx, actor, *current.Mapping, input.ID, reason)
		})
	})
}

// CloseTicket returns a device from service to stock.
func (s *Service) CloseTicket(ctx context.Context, actor identity.Actor, id uuid.UUID) (api.ServiceTicket, error) {
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.ServiceTicket, error) {
		ticket, err := loadTicket(ctx, tx, id)
		if err != nil {
			return api.ServiceTicket{}, err
		}
		current, err := device.Lock(ctx, tx, ticket.DeviceID)
		if err != nil {
			return api.ServiceTicket{}, err
		}
		if current.Ticket != nil && current.Ticket.ID == id {
			err := changeUnmappedDevice(ctx, tx, actor, current, api.DeviceStatusUnassigned, api.ActivityActionDeviceReturned)
			if err != nil {
				return api.ServiceTicket{}, err
			}
		}
		return loadTicket(ctx, tx, id)
	})
}

func (s *Service) sendForService(
	ctx context.Context, tx *database.Tx, actor identity.Actor, mapping api.Mapping, ticketID uuid.UUID, reason string,
) error {
	if err := s.closeMapping(ctx, tx, mapping, api.MappingEndReasonService); err != nil {
		return err
	}
	err := tx.InsertTicket(ctx, dbgen.InsertTicketParams{
		ID: ticketID, DeviceID: mapping.DeviceID, FromVehicleID: mapping.VehicleID, InstallerID: actor.InstallerID, Reason: reason,
	})
	if err != nil {
		return err
	}
	if err := setUnmappedStatus(ctx, tx, mapping.DeviceID, api.DeviceStatusInService); err != nil {
		return err
	}
	details := GetActivityDetails(mapping)
	details.ServiceReason = reason
	return activity.Record(ctx, tx, actor, api.ActivityActionDeviceSentForService, details)
}

// changeUnmappedDevice gives a device a new status, and closes its open ticket if it has one.
func changeUnmappedDevice(
	ctx context.Context, tx *database.Tx, actor identity.Actor, current api.Device, status api.DeviceStatus, action api.ActivityAction,
) error {
	if current.Ticket != nil {
		if err := tx.CloseTicket(ctx, current.Ticket.ID); err != nil {
			return err
		}
	}
	if err := setUnmappedStatus(ctx, tx, current.ID, status); err != nil {
		return err
	}
	return activity.Record(ctx, tx, actor, action, api.ActivityDetails{DeviceSerial: current.Serial})
}

func loadTicket(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.ServiceTicket, error) {
	row, err := tx.GetTicket(ctx, id)
	return device.DescribeTicket(row), apperror.MapNoRows(err, "ticket")
}
