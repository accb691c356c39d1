package live

import (
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/auth"
	"trackwright/internal/identity"
	"trackwright/internal/pubsub"
)

const heartbeatInterval = 15 * time.Second

// Stream calls send with the device's snapshot now, after each report and every 15 s. While send
// blocks, reports coalesce. It returns when ctx ends, the actor's session ends, send fails or the
// device gets another tracker id.
func (s *Service) Stream(ctx context.Context, actor identity.Actor, watched api.Device, send func(api.LiveSnapshot) error) error {
	topics := lo.Compact([]string{watched.Serial, lo.FromPtr(watched.TrackerID), pubsub.InstallerTopic(actor.InstallerID)})
	subscription, unsubscribe := s.Hub.Subscribe(topics...)
	defer unsubscribe()
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()

	feed, err := s.openFeed(ctx, actor, watched)
	for err == nil {
		if err := send(feed.Evaluate(s.Now())); err != nil {
			return err
		}
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-heartbeat.C:
			feed.compact(s.Now())
			err = s.checkSession(ctx, actor)
		case <-subscription.Ready():
			if encodedReports, isComplete := subscription.TakeBodies(); isComplete {
				err = feed.timeline.AddEncoded(encodedReports)
			} else {
				feed, err = s.openFeed(ctx, actor, watched)
			}
		}
	}
	return err
}

// openFeed can read a report that the subscription then delivers too. A duplicate changes nothing.
func (s *Service) openFeed(ctx context.Context, actor identity.Actor, watched api.Device) (*Feed, error) {
	if err := s.checkSession(ctx, actor); err != nil {
		return nil, err
	}
	feed, err := s.loadFeed(ctx, actor, watched.Serial)
	if err != nil {
		return nil, err
	}
	// The subscribed tracker id may by now be that of another dealer's device.
	if lo.FromPtr(feed.device.TrackerID) != lo.FromPtr(watched.TrackerID) {
		return nil, fmt.Errorf("the tracker id of device %s has changed", watched.ID)
	}
	feed.compact(s.Now())
	return feed, nil
}

func (s *Service) checkSession(ctx context.Context, actor identity.Actor) error {
	_, err := auth.LoadSession(ctx, s.DB.SystemQueries(), actor.SessionID, s.Now())
	return err
}
