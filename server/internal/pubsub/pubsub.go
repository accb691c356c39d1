// Package pubsub wakes subscribers on every instance when a transaction that names their topic
// commits. It carries no data: a woken subscriber reads the database.
package pubsub

import (
	"context"
	"log/slog"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"trackwright/internal/database"
)

const (
	topicSeparator = ","
	// NOTIFY takes under 8,000 bytes, and a device's identifier has at most 32.
	topicsPerPayload = 200
	reconnectDelay   = 500 * time.Millisecond
)

// IngestKeysTopic is published when an ingest key is revoked.
const IngestKeysTopic = "ingest-keys"

// DeviceTopic is published when a device's check window moves. A report is published under the
// serial or tracker id that it arrived with.
func DeviceTopic(deviceID uuid.UUID) string { return "device:" + deviceID.String() }

// InstallerTopic is published when one of the installer's sessions ends.
func InstallerTopic(installerID uuid.UUID) string { return "installer:" + installerID.String() }

// EncodePayloads packs device identifiers into NOTIFY payloads.
func EncodePayloads(identifiers []string) []string {
	var payloads []string
	for chunk := range slices.Chunk(identifiers, topicsPerPayload) {
		payloads = append(payloads, strings.Join(chunk, topicSeparator))
	}
	return payloads
}

// Hub routes one connection's notifications to this instance's subscribers.
type Hub struct {
	db     *database.DB
	logger *slog.Logger

	mutex       sync.RWMutex
	subscribers map[string][]chan struct{}
}

// NewHub returns a hub, which delivers nothing until Run is called.
func NewHub(db *database.DB, logger *slog.Logger) *Hub {
	return &Hub{db: db, logger: logger, subscribers: map[string][]chan struct{}{}}
}

// Subscribe returns a channel that is signalled when any of the topics is published. Signals
// coalesce, so a slow subscriber delays nobody.
func (h *Hub) Subscribe(topics ...string) (signals <-chan struct{}, unsubscribe func()) {
	subscriber := make(chan struct{}, 1)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range topics {
		h.subscribers[topic] = append(h.subscribers[topic], subscriber)
	}
	return subscriber, func() { h.removeSubscriber(subscriber, topics) }
}

func (h *Hub) removeSubscriber(subscriber chan struct{}, topics []string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range topics {
		h.subscribers[topic] = slices.DeleteFunc(h.subscribers[topic],
			func(other chan struct{}) bool { return other == subscriber })
		if len(h.subscribers[topic]) == 0 {
			delete(h.subscribers, topic)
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
	if _, err := connection.Exec(ctx, "LISTEN trackwright"); err != nil {
		return err
	}
	// Any topic may have been published while there was no listener.
	h.signalAll()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		h.signalTopics(notification.Payload)
	}
}

func (h *Hub) signalTopics(payload string) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for topic := range strings.SplitSeq(payload, topicSeparator) {
		signalSubscribers(h.subscribers[topic])
	}
}

func (h *Hub) signalAll() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, subscribers := range h.subscribers {
		signalSubscribers(subscribers)
	}
}

func signalSubscribers(subscribers []chan struct{}) {
	for _, subscriber := range subscribers {
		select {
		case subscriber <- struct{}{}:
		default: // A signal is already waiting.
		}
	}
}
