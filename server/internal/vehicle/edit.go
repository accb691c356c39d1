package vehicle

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/customer"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/field"
	"trackwright/internal/identity"
)

// maxZoneOffset lets a phone that is already in the new year enter the year after it.
const maxZoneOffset = 14 * time.Hour

// Create adds a vehicle to an active customer.
func (s *Service) Create(ctx context.Context, actor identity.Actor, input api.NewVehicle) (api.Vehicle, error) {
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Vehicle, error) {
		return database.CreateOnce(ctx, tx, input.ID, loadDetail, func() error { return s.insertVehicle(ctx, tx, actor, input) })
	})
}

func (s *Service) insertVehicle(ctx context.Context, tx *database.Tx, actor identity.Actor, input api.NewVehicle) error {
	row, err := s.parseFields(dbgen.UpdateVehicleParams{
		ID: input.ID, CustomerID: input.CustomerID, Registration: input.Registration, Make: input.Make,
		Model: input.Model, Year: input.Year, Type: input.Type, ChassisNo: input.ChassisNo, EngineNo: input.EngineNo,
	})
	if err != nil {
		return err
	}
	owner, err := customer.RequireActive(ctx, tx, row.CustomerID)
	if err != nil {
		return err
	}
	if err := reserveRegistration(ctx, tx, row.Registration); err != nil {
		return err
	}
	if err := tx.InsertVehicle(ctx, dbgen.InsertVehicleParams(row)); err != nil {
		return err
	}
	return activity.Record(ctx, tx, actor, api.ActivityActionVehicleCreated, api.ActivityDetails{
		VehicleID: &row.ID, Registration: row.Registration, CustomerID: &owner.ID, CustomerName: owner.Name,
	})
}

// Update changes the given fields. A new customer id transfers the vehicle.
func (s *Service) Update(
	ctx context.Context, actor identity.Actor, id uuid.UUID, changes api.VehicleChanges, idempotencyKey *string,
) (api.Vehicle, error) {
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Vehicle, error) {
		before, err := tx.LockVehicle(ctx, id)
		if err != nil {
			return api.Vehicle{}, apperror.MapNoRows(err, "vehicle")
		}
		isReplay, err := tx.RegisterEdit(ctx, id, idempotencyKey)
		if err == nil && !isReplay {
			err = s.storeChanges(ctx, tx, actor, before, changes)
		}
		if err != nil {
			return api.Vehicle{}, err
		}
		return loadDetail(ctx, tx, id)
	})
}

func (s *Service) storeChanges(
	ctx context.Context, tx *database.Tx, actor identity.Actor, before dbgen.Vehicle, changes api.VehicleChanges,
) error {
	after, err := s.parseFields(dbgen.UpdateVehicleParams{
		ID:           before.ID,
		CustomerID:   lo.FromPtrOr(changes.CustomerID, before.CustomerID),
		Registration: lo.FromPtrOr(changes.Registration, before.Registration),
		Make:         lo.FromPtrOr(changes.Make, before.Make),
		Model:        lo.FromPtrOr(changes.Model, before.Model),
		Year:         lo.FromPtrOr(changes.Year, before.Year),
		Type:         lo.FromPtrOr(changes.Type, before.Type),
		ChassisNo:    field.ApplyNullable(changes.ChassisNo, before.ChassisNo),
		EngineNo:     field.ApplyNullable(changes.EngineNo, before.EngineNo),
	})
	if err != nil {
		return err
	}
	if after.CustomerID != before.CustomerID {
		if err := recordTransfer(ctx, tx, actor, before.CustomerID, after); err != nil {
			return err
		}
	}
	if after.Registration != before.Registration {
		if err := switchRegistration(ctx, tx, before.Registration, after.Registration); err != nil {
			return err
		}
	}
	if err := tx.UpdateVehicle(ctx, after); err != nil {
		return err
	}
	return recordEdit(ctx, tx, actor, before, after)
}

func (s *Service) parseFields(row dbgen.UpdateVehicleParams) (dbgen.UpdateVehicleParams, error) {
	var parser field.Parser
	row.Registration = parser.ParseRegistration("registration", row.Registration)
	row.Make = parser.ParseText("make", row.Make)
	row.Model = parser.ParseText("model", row.Model)
	maxYear := s.Now().UTC().Add(maxZoneOffset).Year() + 1
	parser.Require(row.Year <= maxYear, "year", "must be at most %d", maxYear)
	row.ChassisNo = parser.ParseOptionalText("chassisNo", row.ChassisNo)
	row.EngineNo = parser.ParseOptionalText("engineNo", row.EngineNo)
	return row, parser.Err()
}

func switchRegistration(ctx context.Context, tx *database.Tx, previous, registration string) error {
	if err := reserveRegistration(ctx, tx, registration); err != nil {
		return err
	}
	return tx.RenameDeviceRegistration(ctx,
		dbgen.RenameDeviceRegistrationParams{PreviousRegistration: previous, Registration: registration})
}

// reserveRegistration fails if a vehicle has the registration, and keeps it free until the
// transaction ends. The unique index alone could not tell the client which vehicle has it.
func reserveRegistration(ctx context.Context, tx *database.Tx, registration string) error {
	if err := tx.LockKey(ctx, registration); err != nil {
		return err
	}
	existingID, err := tx.GetVehicleIDByRegistration(ctx, registration)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return err
	}
	conflict := apperror.New(api.ErrorCodeVehicleExists, "a vehicle with this registration exists").WithField("registration")
	conflict.Body.VehicleID = &existingID
	return conflict
}

func recordTransfer(
	ctx context.Context, tx *database.Tx, actor identity.Actor, previousCustomerID uuid.UUID, after dbgen.UpdateVehicleParams,
) error {
	owner, err := customer.RequireActive(ctx, tx, after.CustomerID)
	if err != nil {
		return err
	}
	previousOwner, err := tx.GetCustomer(ctx, previousCustomerID)
	if err != nil {
		return err
	}
	return activity.Record(ctx, tx, actor, api.ActivityActionVehicleTransferred, api.ActivityDetails{
		VehicleID: &after.ID, Registration: after.Registration,
		CustomerID: &owner.ID, CustomerName: owner.Name, PreviousCustomerName: previousOwner.Name,
	})
}

func recordEdit(ctx context.Context, tx *database.Tx, actor identity.Actor, before dbgen.Vehicle, after dbgen.UpdateVehicleParams) error {
	changedFields := activity.ListChangedFields(map[string]bool{
		"registration": after.Registration != before.Registration,
		"make":         after.Make != before.Make,
		"model":        after.Model != before.Model,
		"year":         after.Year != before.Year,
		"type":         after.Type != before.Type,
		"chassisNo":    lo.FromPtr(after.ChassisNo) != lo.FromPtr(before.ChassisNo),
		"engineNo":     lo.FromPtr(after.EngineNo) != lo.FromPtr(before.EngineNo),
	})
	if len(changedFields) == 0 {
		return nil
	}
	return activity.Record(ctx, tx, actor, api.ActivityActionVehicleUpdated,
		api.ActivityDetails{VehicleID: &after.ID, Registration: after.Registration, ChangedFields: changedFields})
}
