// Package team manages a dealer's installers.
package team

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/auth"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/field"
	"trackwright/internal/identity"
	"trackwright/internal/page"
)

// Service holds the admins' operations on installers.
type Service struct{ DB *database.DB }

// List returns one page of a dealer's installers, by name.
func (s *Service) List(ctx context.Context, dealerID uuid.UUID, params api.ListInstallersParams) (api.InstallerList, error) {
	request, err := page.ParseRequest(params.Cursor, params.Limit)
	if err != nil {
		return api.InstallerList{}, err
	}
	return database.ReadAsDealer(ctx, s.DB, dealerID, func(tx *database.Tx) (api.InstallerList, error) {
		rows, err := tx.ListInstallers(ctx, dbgen.ListInstallersParams{
			AfterName: request.After.Text, AfterID: request.After.ID, RowLimit: request.RowLimit(),
		})
		rows, nextCursor := page.Trim(request, rows, func(row dbgen.Installer) page.Key {
			return page.Key{Text: row.Name, ID: row.ID}
		})
		installers := lo.Map(rows, func(row dbgen.Installer, _ int) api.Installer { return auth.DescribeInstaller(row) })
		return api.InstallerList{Items: installers, NextCursor: nextCursor}, err
	})
}

// Create adds an installer without a password, who first signs in by code.
func (s *Service) Create(ctx context.Context, actor identity.Actor, input api.NewInstaller) (api.Installer, error) {
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Installer, error) {
		return database.CreateOnce(ctx, tx, input.ID, loadInstaller, func() error {
			row, err := insertInstaller(ctx, tx, input, nil)
			if err != nil {
				return err
			}
			return recordActivity(ctx, tx, actor, api.ActivityActionInstallerAdded, row)
		})
	})
}

// Update changes an installer's role or active state. It never leaves a dealer without an admin.
func (s *Service) Update(
	ctx context.Context, actor identity.Actor, id uuid.UUID, changes api.InstallerChanges,
) (api.Installer, error) {
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Installer, error) {
		// The lock serializes two admins who remove each other, so that the second sees the first's change.
		if err := tx.LockKey(ctx, "team"); err != nil {
			return api.Installer{}, err
		}
		before, err := tx.LockInstaller(ctx, id)
		if err != nil {
			return api.Installer{}, apperror.MapNoRows(err, "installer")
		}
		after, err := tx.UpdateInstaller(ctx, dbgen.UpdateInstallerParams{
			ID: id, Role: lo.FromPtrOr(changes.Role, before.Role), Active: lo.FromPtrOr(changes.Active, before.Active),
		})
		if err != nil {
			return api.Installer{}, err
		}
		if err := requireActiveAdmin(ctx, tx); err != nil {
			return api.Installer{}, err
		}
		return auth.DescribeInstaller(after), finishUpdate(ctx, tx, actor, before, after)
	})
}

func requireActiveAdmin(ctx context.Context, tx *database.Tx) error {
	adminIDs, err := tx.ListActiveAdminIDs(ctx)
	if err == nil && len(adminIDs) == 0 {
		return apperror.New(api.ErrorCodeLastAdmin, "the dealer must keep one active admin")
	}
	return err
}

func finishUpdate(ctx context.Context, tx *database.Tx, actor identity.Actor, before, after dbgen.Installer) error {
	if after.Role != before.Role {
		if err := recordActivity(ctx, tx, actor, api.ActivityActionInstallerRoleChanged, after); err != nil {
			return err
		}
	}
	if after.Active == before.Active {
		return nil
	}
	if after.Active {
		return recordActivity(ctx, tx, actor, api.ActivityActionInstallerReactivated, after)
	}
	if err := auth.EndSessions(ctx, tx, after.ID); err != nil {
		return err
	}
	return recordActivity(ctx, tx, actor, api.ActivityActionInstallerDeactivated, after)
}

func loadInstaller(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.Installer, error) {
	row, err := tx.GetInstaller(ctx, id)
	return auth.DescribeInstaller(row), err
}

func insertInstaller(ctx context.Context, tx *database.Tx, input api.NewInstaller, passwordHash *string) (dbgen.Installer, error) {
	var parser field.Parser
	params := dbgen.InsertInstallerParams{
		ID: input.ID, Name: parser.ParseText("name", input.Name), Email: parser.ParseEmail("email", input.Email),
		Role: input.Role, PasswordHash: passwordHash,
	}
	parser.Require(input.Role.Valid(), "role", "must be installer or admin")
	if parser.Err() != nil {
		return dbgen.Installer{}, parser.Err()
	}
	row, err := tx.InsertInstaller(ctx, params)
	if database.IsNotFound(err) {
		return row, apperror.New(api.ErrorCodeInstallerExists, "an installer with this email exists").WithField("email")
	}
	return row, err
}

func recordActivity(ctx context.Context, tx *database.Tx, actor identity.Actor, action api.ActivityAction, row dbgen.Installer) error {
	return activity.Record(ctx, tx, actor, action, api.ActivityDetails{MemberName: row.Name, MemberRole: &row.Role})
}
