package device

import (
	"context"

	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/identity"
)

// GetHistory returns a device's mappings and tickets, newest first.
func (s *Service) GetHistory(ctx context.Context, actor identity.Actor, identifier string) (api.DeviceHistory, error) {
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.DeviceHistory, error) {
		row, err := FindRow(ctx, tx, identifier)
		if err != nil {
			return api.DeviceHistory{}, err
		}
		mappings, err := tx.ListDeviceMappings(ctx, row.ID)
		if err != nil {
			return api.DeviceHistory{}, err
		}
		tickets, err := tx.ListDeviceTickets(ctx, row.ID)
		return api.DeviceHistory{
			Mappings: DescribeMappings(mappings),
			Tickets:  lo.Map(tickets, func(ticket dbgen.TicketDetail, _ int) api.ServiceTicket { return DescribeTicket(ticket) }),
		}, err
	})
}

// DescribeMappings converts rows to their API form.
func DescribeMappings(rows []dbgen.MappingDetail) []api.Mapping {
	return lo.Map(rows, func(row dbgen.MappingDetail, _ int) api.Mapping { return DescribeMapping(row) })
}

// DescribeMapping converts a row to its API form.
func DescribeMapping(row dbgen.MappingDetail) api.Mapping {
	return api.Mapping{
		ID: row.ID, DeviceID: row.DeviceID, DeviceSerial: row.DeviceSerial, VehicleID: row.VehicleID,
		StartedAt: row.StartedAt, EndedAt: row.EndedAt, Reason: row.Reason, EndReason: row.EndReason,
		InstallerID: row.InstallerID, InstallerName: row.InstallerName, InstallCheckPassed: row.InstallCheckPassed,
		Vehicle: api.MappedVehicle{
			Registration: row.Registration, Make: row.Make, Model: row.Model, Type: row.Type,
			CustomerID: row.CustomerID, CustomerName: row.CustomerName, Deleted: row.VehicleDeletedAt != nil,
		},
	}
}

// DescribeTicket converts a row to its API form.
func DescribeTicket(row dbgen.TicketDetail) api.ServiceTicket {
	return api.ServiceTicket{
		ID: row.ID, DeviceID: row.DeviceID, FromVehicleID: row.FromVehicleID, FromRegistration: row.FromRegistration,
		Reason: row.Reason, OpenedAt: row.OpenedAt, ClosedAt: row.ClosedAt,
		InstallerID: row.InstallerID, InstallerName: row.InstallerName,
	}
}
