// Package device reads a dealer's devices, with their mappings and tickets.
package device

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/clock"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/field"
	"trackwright/internal/identity"
	"trackwright/internal/serial"
)

// Service holds the read operations on devices.
type Service struct {
	DB  *database.DB
	Now clock.Clock
}

// Get returns the device with that serial or tracker id.
func (s *Service) Get(ctx context.Context, actor identity.Actor, identifier string) (api.Device, error) {
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Device, error) {
		return Find(ctx, tx, identifier)
	})
}

// Find is Get inside a transaction.
func Find(ctx context.Context, tx *database.Tx, identifier string) (api.Device, error) {
	row, err := FindRow(ctx, tx, identifier)
	if err != nil {
		return api.Device{}, err
	}
	devices, err := describeDevices(ctx, tx, []dbgen.Device{row})
	return lo.FirstOrEmpty(devices), err
}

// FindRow returns the row of the device with that serial or tracker id.
func FindRow(ctx context.Context, tx *database.Tx, identifier string) (dbgen.Device, error) {
	var parser field.Parser
	parser.RequireValidText("serial", identifier)
	if parser.Err() != nil {
		return dbgen.Device{}, parser.Err()
	}
	row, err := tx.GetDeviceByIdentifier(ctx, serial.Normalize(identifier))
	return row, apperror.MapNoRows(err, "device")
}

// Load returns a device with its open mapping and ticket.
func Load(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.Device, error) {
	devices, err := loadDevices(ctx, tx, []uuid.UUID{id})
	if err == nil && len(devices) == 0 {
		err = apperror.NotFound("device")
	}
	return lo.FirstOrEmpty(devices), err
}

// Lock returns a device whose status, mapping and ticket cannot change until the transaction ends.
// To avoid deadlocks, a transaction locks its vehicle first, then all of its devices in one call.
func Lock(ctx context.Context, tx *database.Tx, id uuid.UUID, otherIDs ...uuid.UUID) (api.Device, error) {
	if err := tx.LockDevices(ctx, append(otherIDs, id)); err != nil {
		return api.Device{}, err
	}
	return Load(ctx, tx, id)
}

// RestartCheckWindow makes the install check ignore what the device recorded before now.
func RestartCheckWindow(ctx context.Context, tx *database.Tx, id uuid.UUID, now time.Time) error {
	return tx.SetCheckWindowStart(ctx, dbgen.SetCheckWindowStartParams{ID: id, CheckWindowStartedAt: &now})
}

// GetLastSeenTimes returns when each device last reported. One that never did maps to nil.
func GetLastSeenTimes(ctx context.Context, tx *database.Tx, ids []uuid.UUID) (map[uuid.UUID]*time.Time, error) {
	contacts, err := tx.GetLastContacts(ctx, ids)
	return lo.SliceToMap(contacts, func(contact dbgen.GetLastContactsRow) (uuid.UUID, *time.Time) {
		return contact.DeviceID, &contact.ReceivedAt
	}), err
}

func loadDevices(ctx context.Context, tx *database.Tx, ids []uuid.UUID) ([]api.Device, error) {
	rows, err := tx.GetDevices(ctx, ids)
	if err != nil {
		return nil, err
	}
	return describeDevices(ctx, tx, rows)
}

func describeDevices(ctx context.Context, tx *database.Tx, rows []dbgen.Device) ([]api.Device, error) {
	ids := lo.Map(rows, func(row dbgen.Device, _ int) uuid.UUID { return row.ID })
	lastSeenTimes, err := GetLastSeenTimes(ctx, tx, ids)
	if err != nil {
		return nil, err
	}
	mappings, err := tx.ListOpenMappings(ctx, ids)
	if err != nil {
		return nil, err
	}
	tickets, err := tx.ListOpenTickets(ctx, ids)
	if err != nil {
		return nil, err
	}
	mappingsByDevice := lo.SliceToMap(mappings, func(row dbgen.MappingDetail) (uuid.UUID, *api.Mapping) {
		return row.DeviceID, new(DescribeMapping(row))
	})
	ticketsByDevice := lo.SliceToMap(tickets, func(row dbgen.TicketDetail) (uuid.UUID, *api.ServiceTicket) {
		return row.DeviceID, new(DescribeTicket(row))
	})
	return lo.Map(rows, func(row dbgen.Device, _ int) api.Device {
		return api.Device{
			ID: row.ID, DealerID: row.DealerID, Serial: row.Serial, TrackerID: row.TrackerID, Model: row.Model,
			Status: row.Status, RequiredSignals: row.RequiredSignals, UnsupportedSignals: row.UnsupportedSignals,
			LastSeenAt: lastSeenTimes[row.ID], Mapping: mappingsByDevice[row.ID], Ticket: ticketsByDevice[row.ID],
		}
	}), nil
}
