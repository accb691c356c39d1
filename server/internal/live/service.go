// Package live serves a device's current signals, and archives its old reports.
package live

import (
	"context"

	"trackwright/internal/api"
	"trackwright/internal/clock"
	"trackwright/internal/database"
	"trackwright/internal/device"
	"trackwright/internal/identity"
	"trackwright/internal/pubsub"
	"trackwright/internal/telemetry"
)

// Service holds the operations on a device's signals.
type Service struct {
	DB  *database.DB
	Hub *pubsub.Hub
	Now clock.Clock
}

// GetSnapshot returns a device's merged signals with their judgement.
func (s *Service) GetSnapshot(ctx context.Context, actor identity.Actor, identifier string) (api.LiveSnapshot, error) {
	feed, err := s.loadFeed(ctx, actor, identifier)
	if err != nil {
		return api.LiveSnapshot{}, err
	}
	return feed.Evaluate(s.Now()), nil
}

// GetHistory returns each of a device's signals over the last 15 minutes.
func (s *Service) GetHistory(ctx context.Context, actor identity.Actor, identifier string) (api.SignalHistory, error) {
	feed, err := s.loadFeed(ctx, actor, identifier)
	if err != nil {
		return api.SignalHistory{}, err
	}
	return feed.timeline.GetHistory(s.Now()), nil
}

// RestartCheck starts a device's check window now.
func (s *Service) RestartCheck(ctx context.Context, actor identity.Actor, identifier string) error {
	return s.DB.WithDealerTx(ctx, actor.DealerID, func(tx *database.Tx) error {
		row, err := device.FindRow(ctx, tx, identifier)
		if err != nil {
			return err
		}
		return device.RestartCheckWindow(ctx, tx, row.ID, s.Now())
	})
}

// RunBenchTest judges an unmapped device, then restarts its window so that the bench's readings
// cannot pass an install.
func (s *Service) RunBenchTest(ctx context.Context, actor identity.Actor, identifier string) (api.CheckResult, error) {
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.CheckResult, error) {
		row, err := device.FindRow(ctx, tx, identifier)
		if err != nil {
			return api.CheckResult{}, err
		}
		current, err := device.Lock(ctx, tx, row.ID)
		if err != nil {
			return api.CheckResult{}, err
		}
		if current.Status == api.DeviceStatusInstalled {
			return api.CheckResult{}, device.NewStatusConflict(current)
		}
		feed, err := LoadFeed(ctx, tx, row)
		if err != nil {
			return api.CheckResult{}, err
		}
		return telemetry.GetCheckResult(feed.Evaluate(s.Now())), device.RestartCheckWindow(ctx, tx, row.ID, s.Now())
	})
}

// loadFeed avoids ReadAsDealer: TRUNCATE hides reports from an earlier snapshot too, which may not
// yet hold their merge.
func (s *Service) loadFeed(ctx context.Context, actor identity.Actor, identifier string) (*Feed, error) {
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (*Feed, error) {
		row, err := device.FindRow(ctx, tx, identifier)
		if err != nil {
			return nil, err
		}
		return LoadFeed(ctx, tx, row)
	})
}
