// Package installcheck stores install checks, with their photos and certificates.
package installcheck

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/clock"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/device"
	"trackwright/internal/filestore"
	"trackwright/internal/identity"
	"trackwright/internal/limiter"
	"trackwright/internal/live"
	"trackwright/internal/mail"
	"trackwright/internal/mapping"
	"trackwright/internal/page"
	"trackwright/internal/telemetry"
)

// Service holds the operations on install checks.
type Service struct {
	DB     *database.DB
	Files  *filestore.Store
	Mailer *mail.Sender
	// RenderLimiter bounds the memory that certificates' decoded photos take.
	RenderLimiter *limiter.Limiter
	Now           clock.Clock
}

// Run judges an open mapping's device, and stores the attempt.
func (s *Service) Run(ctx context.Context, actor identity.Actor, mappingID uuid.UUID) (api.InstallCheck, error) {
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.InstallCheck, error) {
		checked, err := mapping.Lock(ctx, tx, mappingID)
		if err != nil {
			return api.InstallCheck{}, err
		}
		if checked.EndedAt != nil {
			return api.InstallCheck{}, apperror.New(api.ErrorCodeMappingEnded, "the mapping has ended")
		}
		deviceRow, err := device.FindRow(ctx, tx, checked.DeviceSerial)
		if err != nil {
			return api.InstallCheck{}, err
		}
		feed, err := live.LoadFeed(ctx, tx, deviceRow)
		if err != nil {
			return api.InstallCheck{}, err
		}
		facts, err := loadFacts(ctx, tx, actor, checked.VehicleID, deviceRow)
		if err != nil {
			return api.InstallCheck{}, err
		}
		return storeAttempt(ctx, tx, actor, checked, telemetry.GetCheckResult(feed.Evaluate(s.Now())), facts)
	})
}

// Get returns a stored attempt.
func (s *Service) Get(ctx context.Context, actor identity.Actor, id uuid.UUID) (api.InstallCheck, error) {
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.InstallCheck, error) {
		return loadCheck(ctx, tx, id)
	})
}

// List returns one page of a mapping's attempts, newest first.
func (s *Service) List(
	ctx context.Context, actor identity.Actor, mappingID uuid.UUID, params api.ListInstallChecksParams,
) (api.InstallCheckList, error) {
	request, err := page.ParseRequest(params.Cursor, params.Limit)
	if err != nil {
		return api.InstallCheckList{}, err
	}
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.InstallCheckList, error) {
		if _, err := mapping.Load(ctx, tx, mappingID); err != nil {
			return api.InstallCheckList{}, err
		}
		rows, err := tx.ListInstallChecks(ctx, dbgen.ListInstallChecksParams{
			MappingID: mappingID, BeforeTime: request.BeforeTime(), BeforeID: request.After.ID, RowLimit: request.RowLimit(),
		})
		rows, nextCursor := page.Trim(request, rows, func(row dbgen.InstallCheck) page.Key {
			return page.Key{Time: row.CreatedAt, ID: row.ID}
		})
		checks := lo.Map(rows, func(row dbgen.InstallCheck, _ int) api.InstallCheck { return describeCheck(row) })
		return api.InstallCheckList{Items: checks, NextCursor: nextCursor}, err
	})
}

func loadFacts(ctx context.Context, tx *database.Tx, actor identity.Actor, vehicleID uuid.UUID, fitted dbgen.Device) (api.InstallFacts, error) {
	installer, err := tx.GetInstaller(ctx, actor.InstallerID)
	if err != nil {
		return api.InstallFacts{}, err
	}
	row, err := tx.GetInstallFacts(ctx, vehicleID)
	vehicle := row.Vehicle
	return api.InstallFacts{
		DealerName: row.DealerName, InstallerName: installer.Name,
		CustomerID: vehicle.CustomerID, CustomerName: row.CustomerName, CustomerCompany: row.CustomerCompany,
		VehicleID: vehicle.ID, Registration: vehicle.Registration, Make: vehicle.Make, Model: vehicle.Model,
		Year: vehicle.Year, VehicleType: vehicle.Type, ChassisNo: vehicle.ChassisNo, EngineNo: vehicle.EngineNo,
		DeviceSerial: fitted.Serial, DeviceModel: fitted.Model,
	}, err
}

func storeAttempt(
	ctx context.Context, tx *database.Tx, actor identity.Actor, checked api.Mapping, result api.CheckResult, facts api.InstallFacts,
) (api.InstallCheck, error) {
	row, err := tx.InsertInstallCheck(ctx, dbgen.InsertInstallCheckParams{
		MappingID: checked.ID, InstallerID: actor.InstallerID, Result: result, Facts: facts,
	})
	if err != nil {
		return api.InstallCheck{}, err
	}
	action := api.ActivityActionCheckFailed
	if result.Passed {
		action = api.ActivityActionCheckPassed
		if err := tx.MarkMappingPassed(ctx, checked.ID); err != nil {
			return api.InstallCheck{}, err
		}
	}
	check := describeCheck(row)
	return check, recordActivity(ctx, tx, actor, action, check)
}

func recordActivity(ctx context.Context, tx *database.Tx, actor identity.Actor, action api.ActivityAction, check api.InstallCheck) error {
	return activity.Record(ctx, tx, actor, action, api.ActivityDetails{
		InstallCheckID: &check.ID, DeviceSerial: check.Facts.DeviceSerial, CustomerName: check.Facts.CustomerName,
		VehicleID: &check.Facts.VehicleID, Registration: check.Facts.Registration,
	})
}

func loadCheck(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.InstallCheck, error) {
	row, err := tx.GetInstallCheck(ctx, id)
	return describeCheck(row), apperror.MapNoRows(err, "install check")
}

func describeCheck(row dbgen.InstallCheck) api.InstallCheck {
	return api.InstallCheck{
		ID: row.ID, MappingID: row.MappingID, InstallerID: row.InstallerID, Facts: row.Facts,
		Passed: row.Result.Passed, CheckedAt: row.Result.CheckedAt, Criteria: row.Result.Criteria,
		Findings: row.Result.Findings, Position: row.Result.Position,
	}
}
