package document

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/dealer"
	"trackwright/internal/identity"
	"trackwright/internal/page"
)

const (
	noticeDays       = 30
	calendarDayCount = 100
)

// GetDueDate returns the last expiry date that counts as due today.
func GetDueDate(today time.Time) time.Time { return today.AddDate(0, 0, noticeDays) }

// ListRenewals returns one page of the documents that are expired or due, soonest first.
func (s *Service) ListRenewals(ctx context.Context, actor identity.Actor, params api.ListRenewalsParams) (api.RenewalList, error) {
	request, err := page.ParseRequest(params.Cursor, params.Limit)
	if err != nil {
		return api.RenewalList{}, err
	}
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.RenewalList, error) {
		today, err := dealer.ResolveToday(ctx, tx, actor.DealerID, params.Today, s.Now)
		if err != nil {
			return api.RenewalList{}, err
		}
		rows, err := tx.ListRenewals(ctx, dbgen.ListRenewalsParams{
			DueBy: GetDueDate(today), AfterDate: request.After.Time, AfterID: request.After.ID, RowLimit: request.RowLimit(),
		})
		rows, nextCursor := page.Trim(request, rows, func(row dbgen.Renewal) page.Key {
			return page.Key{Time: row.ExpiresOn, ID: row.DocumentID}
		})
		renewals := lo.Map(rows, func(row dbgen.Renewal, _ int) api.Renewal { return describeRenewal(row) })
		return api.RenewalList{Items: renewals, NextCursor: nextCursor}, err
	})
}

// GetCalendar counts the renewals on each of the next expiry dates.
func (s *Service) GetCalendar(ctx context.Context, actor identity.Actor, viewerDate *api.Today) (api.RenewalCalendar, error) {
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.RenewalCalendar, error) {
		today, err := dealer.ResolveToday(ctx, tx, actor.DealerID, viewerDate, s.Now)
		if err != nil {
			return api.RenewalCalendar{}, err
		}
		rows, err := tx.ListRenewalDays(ctx, dbgen.ListRenewalDaysParams{Today: today, RowLimit: calendarDayCount})
		return api.RenewalCalendar{Days: lo.Map(rows, func(row dbgen.ListRenewalDaysRow, _ int) api.RenewalDay {
			first := describeRenewal(row.Renewal)
			return api.RenewalDay{
				ExpiresOn: first.ExpiresOn, DocumentCount: row.DocumentCount, VehicleCount: row.VehicleCount, FirstRenewal: first,
			}
		})}, err
	})
}

func describeRenewal(row dbgen.Renewal) api.Renewal {
	return api.Renewal{
		DocumentID: row.DocumentID, Kind: row.Kind, ExpiresOn: types.Date{Time: row.ExpiresOn},
		VehicleID: row.VehicleID, Registration: row.Registration, CustomerName: row.CustomerName,
	}
}
