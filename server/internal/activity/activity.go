// Package activity records who changed what, and lists it for admins.
package activity

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/identity"
	"trackwright/internal/page"
)

// Record writes an entry in the transaction of the change that it describes.
func Record(
	ctx context.Context, tx *database.Tx, actor identity.Actor, action api.ActivityAction, details api.ActivityDetails,
) error {
	return tx.InsertActivityEntry(ctx, dbgen.InsertActivityEntryParams{
		DealerID: actor.DealerID, InstallerID: actor.InstallerID, Action: action, Details: details,
	})
}

// Service reads the log.
type Service struct{ DB *database.DB }

// List returns one page of entries, newest first.
func (s *Service) List(ctx context.Context, actor identity.Actor, params api.ListActivityParams) (api.ActivityList, error) {
	request, err := page.ParseRequest(params.Cursor, params.Limit)
	if err != nil {
		return api.ActivityList{}, err
	}
	if request.After.Time.IsZero() {
		request.After.Time = lo.FromPtr(params.To)
	}
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.ActivityList, error) {
		rows, err := listRows(ctx, tx, params, request)
		if err != nil {
			return api.ActivityList{}, err
		}
		rows, nextCursor := page.Trim(request, rows, func(row dbgen.ActivityEntry) page.Key {
			return page.Key{Time: row.CreatedAt, ID: row.ID}
		})
		entries, err := describeEntries(ctx, tx, rows)
		return api.ActivityList{Items: entries, NextCursor: nextCursor}, err
	})
}

func listRows(
	ctx context.Context, tx *database.Tx, params api.ListActivityParams, request page.Request,
) ([]dbgen.ActivityEntry, error) {
	if params.InstallerID == nil {
		return tx.ListActivity(ctx, dbgen.ListActivityParams{
			FromTime:   lo.FromPtr(params.From),
			BeforeTime: request.BeforeTime(), BeforeID: request.After.ID, RowLimit: request.RowLimit(),
		})
	}
	return tx.ListInstallerActivity(ctx, dbgen.ListInstallerActivityParams{
		InstallerID: *params.InstallerID, FromTime: lo.FromPtr(params.From),
		BeforeTime: request.BeforeTime(), BeforeID: request.After.ID, RowLimit: request.RowLimit(),
	})
}

func describeEntries(ctx context.Context, tx *database.Tx, rows []dbgen.ActivityEntry) ([]api.ActivityEntry, error) {
	installers, err := tx.GetInstallerNames(ctx,
		lo.Map(rows, func(row dbgen.ActivityEntry, _ int) uuid.UUID { return row.InstallerID }))
	if err != nil {
		return nil, err
	}
	installersByID := lo.KeyBy(installers, func(installer dbgen.GetInstallerNamesRow) uuid.UUID { return installer.ID })
	return lo.Map(rows, func(row dbgen.ActivityEntry, _ int) api.ActivityEntry {
		return api.ActivityEntry{
			ID: row.ID, Action: row.Action, Details: row.Details, CreatedAt: row.CreatedAt,
			InstallerID: row.InstallerID, InstallerName: installersByID[row.InstallerID].Name,
		}
	}), nil
}
