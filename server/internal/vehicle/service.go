// Package vehicle manages customers' vehicles.
package vehicle

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/clock"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/device"
	"trackwright/internal/document"
	"trackwright/internal/identity"
	"trackwright/internal/page"
	"trackwright/internal/serial"
)

// Service holds the operations on vehicles.
type Service struct {
	DB  *database.DB
	Now clock.Clock
}

// Get returns a vehicle that has not been deleted, with its documents and mappings.
func (s *Service) Get(ctx context.Context, actor identity.Actor, id uuid.UUID) (api.Vehicle, error) {
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Vehicle, error) {
		if _, err := tx.GetVehicle(ctx, id); err != nil {
			return api.Vehicle{}, apperror.MapNoRows(err, "vehicle")
		}
		return loadDetail(ctx, tx, id)
	})
}

// List returns one page of a dealer's vehicles, by registration.
func (s *Service) List(ctx context.Context, dealerID uuid.UUID, params api.ListVehiclesParams) (api.VehicleList, error) {
	request, err := page.ParseRequest(params.Cursor, params.Limit)
	if err != nil {
		return api.VehicleList{}, err
	}
	return database.ReadAsDealer(ctx, s.DB, dealerID, func(tx *database.Tx) (api.VehicleList, error) {
		ids, err := listIDs(ctx, tx, params, request)
		if err != nil {
			return api.VehicleList{}, err
		}
		vehicles, err := loadVehicles(ctx, tx, ids)
		vehicles, nextCursor := page.Trim(request, vehicles, func(last api.Vehicle) page.Key {
			return page.Key{Text: last.Registration}
		})
		return api.VehicleList{Items: vehicles, NextCursor: nextCursor}, err
	})
}

func listIDs(ctx context.Context, tx *database.Tx, params api.ListVehiclesParams, request page.Request) ([]uuid.UUID, error) {
	search := serial.Normalize(lo.FromPtr(params.Search))
	if params.CustomerID == nil {
		return tx.ListVehicleIDs(ctx, dbgen.ListVehicleIDsParams{
			Search: search, AfterRegistration: request.After.Text, RowLimit: request.RowLimit(),
		})
	}
	return tx.ListCustomerVehicleIDs(ctx, dbgen.ListCustomerVehicleIDsParams{
		CustomerID: *params.CustomerID, Search: search, AfterRegistration: request.After.Text, RowLimit: request.RowLimit(),
	})
}

// loadDetail returns a vehicle, deleted or not, with its documents and mappings.
func loadDetail(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.Vehicle, error) {
	vehicles, err := loadVehicles(ctx, tx, []uuid.UUID{id})
	if err != nil {
		return api.Vehicle{}, err
	}
	if len(vehicles) == 0 {
		return api.Vehicle{}, apperror.NotFound("vehicle")
	}
	documents, err := document.ListForVehicle(ctx, tx, id)
	if err != nil {
		return api.Vehicle{}, err
	}
	mappings, err := tx.ListVehicleMappings(ctx, id)
	vehicles[0].Documents, vehicles[0].Mappings = &documents, new(device.DescribeMappings(mappings))
	return vehicles[0], err
}

func loadVehicles(ctx context.Context, tx *database.Tx, ids []uuid.UUID) ([]api.Vehicle, error) {
	rows, err := tx.GetVehicles(ctx, ids)
	if err != nil {
		return nil, err
	}
	fittedDevices, err := loadFittedDevices(ctx, tx, ids)
	return lo.Map(rows, func(row dbgen.GetVehiclesRow, _ int) api.Vehicle {
		stored := row.Vehicle
		return api.Vehicle{
			ID: stored.ID, CustomerID: stored.CustomerID, CustomerName: row.CustomerName,
			Registration: stored.Registration, Make: stored.Make, Model: stored.Model, Year: stored.Year, Type: stored.Type,
			ChassisNo: stored.ChassisNo, EngineNo: stored.EngineNo, CreatedAt: stored.CreatedAt,
			FittedDevice: fittedDevices[stored.ID],
		}
	}), err
}

func loadFittedDevices(ctx context.Context, tx *database.Tx, vehicleIDs []uuid.UUID) (map[uuid.UUID]*api.FittedDevice, error) {
	rows, err := tx.GetFittedDevices(ctx, vehicleIDs)
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	lastSeenTimes, err := device.GetLastSeenTimes(ctx, tx,
		lo.Map(rows, func(row dbgen.GetFittedDevicesRow, _ int) uuid.UUID { return row.DeviceID }))
	return lo.SliceToMap(rows, func(row dbgen.GetFittedDevicesRow) (uuid.UUID, *api.FittedDevice) {
		return row.VehicleID, &api.FittedDevice{
			MappingID: row.MappingID, Serial: row.Serial, Model: row.Model,
			LastSeenAt: lastSeenTimes[row.DeviceID], InstallCheckPassed: row.InstallCheckPassed,
		}
	}), err
}
