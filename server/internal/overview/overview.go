// Package overview serves Home's summary and search, which span several kinds of record.
package overview

import (
	"context"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"trackwright/internal/api"
	"trackwright/internal/clock"
	"trackwright/internal/customer"
	"trackwright/internal/database"
	"trackwright/internal/dealer"
	"trackwright/internal/device"
	"trackwright/internal/document"
	"trackwright/internal/identity"
	"trackwright/internal/serial"
	"trackwright/internal/vehicle"
)

const matchesPerKind = 10

// Service holds the summary and the search.
type Service struct {
	DB        *database.DB
	Devices   *device.Service
	Vehicles  *vehicle.Service
	Customers *customer.Service
	Now       clock.Clock
}

// GetSummary counts the dealer's records and the work that needs attention.
func (s *Service) GetSummary(ctx context.Context, actor identity.Actor, viewerDate *api.Today) (api.Summary, error) {
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Summary, error) {
		today, err := dealer.ResolveToday(ctx, tx, actor.DealerID, viewerDate, s.Now)
		if err != nil {
			return api.Summary{}, err
		}
		devices, err := tx.CountDevices(ctx)
		if err != nil {
			return api.Summary{}, err
		}
		counts, err := tx.CountAttentionItems(ctx, document.GetDueDate(today))
		if err != nil {
			return api.Summary{}, err
		}
		silentCount, err := s.Devices.CountSilent(ctx, tx)
		if err != nil {
			return api.Summary{}, err
		}
		newestUnchecked, err := tx.GetNewestUncheckedRegistration(ctx)
		if err != nil && !database.IsNotFound(err) {
			return api.Summary{}, err
		}
		oldestTicketTime, err := tx.GetOldestTicketTime(ctx)
		if err != nil && !database.IsNotFound(err) {
			return api.Summary{}, err
		}
		return api.Summary{
			DeviceCounts: api.DeviceCounts{
				Unassigned: devices.Unassigned, Installed: devices.Installed, InService: devices.InService, Retired: devices.Retired,
			},
			CustomerCount: counts.CustomerCount, UncheckedCount: counts.UncheckedCount,
			SilentCount: silentCount, RenewalCount: counts.RenewalCount,
			NewestUncheckedRegistration: lo.EmptyableToPtr(newestUnchecked),
			OldestTicketOpenedAt:        lo.EmptyableToPtr(oldestTicketTime),
		}, nil
	})
}

// Search runs one query against devices, vehicles and customers at the same time.
func (s *Service) Search(ctx context.Context, actor identity.Actor, query string) (api.SearchResults, error) {
	results := api.SearchResults{Devices: []api.Device{}, Vehicles: []api.Vehicle{}, Customers: []api.Customer{}}
	// The lists would read a query of only spaces and dashes as no filter, and return everything.
	if serial.Normalize(query) == "" {
		return results, nil
	}
	limit := matchesPerKind
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		list, err := s.Devices.List(ctx, actor, api.ListDevicesParams{Search: &query, Limit: &limit})
		results.Devices = list.Items
		return err
	})
	group.Go(func() error {
		list, err := s.Vehicles.List(ctx, actor.DealerID, api.ListVehiclesParams{Search: &query, Limit: &limit})
		results.Vehicles = list.Items
		return err
	})
	group.Go(func() error {
		list, err := s.Customers.List(ctx, actor, api.ListCustomersParams{Search: &query, Limit: &limit})
		results.Customers = list.Items
		return err
	})
	err := group.Wait()
	return results, err
}
