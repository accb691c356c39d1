package live

import (
	"context"
	"time"

	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/device"
	"trackwright/internal/identity"
	"trackwright/internal/pubsub"
)

const heartbeatInterval = 15 * time.Second

// Stream calls send with the device's snapshot now, after each report and every 15 s. It returns
// when ctx ends, the actor's session ends or send fails. While send blocks, reports coalesce.
func (s *Service) Stream(ctx context.Context, actor identity.Actor, watched api.Device, send func(api.LiveSnapshot) error) error {
	reports, unsubscribeReports := s.Hub.Subscribe(lo.Compact([]string{watched.Serial, lo.FromPtr(watched.TrackerID)})...)
	defer unsubscribeReports()
	changes, unsubscribeChanges := s.Hub.Subscribe(pubsub.DeviceTopic(watched.ID), pubsub.InstallerTopic(actor.InstallerID))
	defer unsubscribeChanges()
	// A ticker would fire twice in quick succession after a slow send, which compact forbids.
	heartbeat := time.NewTimer(heartbeatInterval)
	defer heartbeat.Stop()

	// A session that ended after the handshake and before the subscription sends no signal.
	if err := s.checkSession(ctx, s.DB.SystemQueries(), actor); err != nil {
		return err
	}
	feed, err := s.loadFeed(ctx, actor, watched.Serial)
	for err == nil {
		if err := send(feed.Evaluate(s.Now())); err != nil {
			return err
		}
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-reports:
			err = s.addNewReports(ctx, feed)
		case <-changes:
			err = s.refreshFeed(ctx, actor, feed)
		case <-heartbeat.C:
			err = s.refreshFeed(ctx, actor, feed)
			feed.compact(s.Now())
			heartbeat.Reset(heartbeatInterval)
		}
	}
	return err
}

// addNewReports runs once per report, so it is one statement and not a dealer's transaction. It
// reads by the id of a device that loadFeed found under the row policies.
func (s *Service) addNewReports(ctx context.Context, feed *Feed) error {
	reports, err := feed.readNewReports(ctx, s.DB.SystemQueries())
	feed.timeline.Add(reports...)
	return err
}

// refreshFeed checks that the session is still valid, and reads the device's settings again.
func (s *Service) refreshFeed(ctx context.Context, actor identity.Actor, feed *Feed) error {
	err := s.DB.WithDealerTx(ctx, actor.DealerID, func(tx *database.Tx) (err error) {
		if err := s.checkSession(ctx, tx.Queries, actor); err != nil {
			return err
		}
		feed.device, err = device.FindRow(ctx, tx, feed.device.Serial)
		return err
	})
	if err != nil {
		return err
	}
	return s.addNewReports(ctx, feed)
}

func (s *Service) checkSession(ctx context.Context, queries *dbgen.Queries, actor identity.Actor) error {
	_, err := queries.GetInstallerSession(ctx, dbgen.GetInstallerSessionParams{ID: actor.SessionID, Now: s.Now()})
	if database.IsNotFound(err) {
		return apperror.New(api.ErrorCodeUnauthenticated, "the session has ended")
	}
	return err
}
