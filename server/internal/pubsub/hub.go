// Package pubsub tells subscribers on every instance when a transaction that publishes their topic
// commits. A topic can come with a body, which saves its subscribers a query.
package pubsub

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"

	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
)

const reconnectDelay = 500 * time.Millisecond

// PostgreSQL keeps every notification until each listener has read it, and refuses NOTIFY once it
// holds 8 GB. The timeout disconnects the listener of a stalled instance long before that.
const listenFormat = "SET tcp_user_timeout = '30s'; LISTEN trackwright; LISTEN %s"

// Hub routes one connection's notifications to this instance's subscribers.
type Hub struct {
	db     *database.DB
	logger *slog.Logger

	mutex         sync.RWMutex
	subscriptions map[string][]*Subscription
}

// NewHub returns a hub, which delivers nothing until Run is called.
func NewHub(db *database.DB, logger *slog.Logger) *Hub {
	return &Hub{db: db, logger: logger, subscriptions: map[string][]*Subscription{}}
}

// Subscribe starts to queue whatever is published on any of the topics.
func (h *Hub) Subscribe(topics ...string) (subscription *Subscription, unsubscribe func()) {
	subscription = newSubscription()
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range topics {
		h.subscriptions[topic] = append(h.subscriptions[topic], subscription)
	}
	return subscription, func() { h.removeSubscription(subscription, topics) }
}

func (h *Hub) removeSubscription(subscription *Subscription, topics []string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range topics {
		h.subscriptions[topic] = slices.DeleteFunc(h.subscriptions[topic],
			func(other *Subscription) bool { return other == subscription })
		if len(h.subscriptions[topic]) == 0 {
			delete(h.subscriptions, topic)
		}
	}
}

// Run delivers notifications until ctx ends, and reconnects when its connection is lost.
func (h *Hub) Run(ctx context.Context) {
	for {
		err := h.listen(ctx)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			h.logger.Warn("notification listener is reconnecting", "error", err)
		}
	}
}

func (h *Hub) listen(ctx context.Context) error {
	connection, err := h.db.Connect(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	reportChannel, err := dbgen.New(connection).GetReportChannel(ctx)
	if err != nil {
		return err
	}
	if _, err := connection.Exec(ctx, fmt.Sprintf(listenFormat, pgx.Identifier{reportChannel}.Sanitize())); err != nil {
		return err
	}
	h.reportMissedBodies()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		h.deliverPayload(notification.Payload)
	}
}

func (h *Hub) deliverPayload(payload string) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for topic, body := range decodePayload(payload) {
		for _, subscription := range h.subscriptions[topic] {
			subscription.enqueueBody(body)
		}
	}
}

// reportMissedBodies covers the time without a listener, in which any topic may have been published.
func (h *Hub) reportMissedBodies() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, subscriptions := range h.subscriptions {
		for _, subscription := range subscriptions {
			subscription.enqueueBody("")
		}
	}
}
