package httpapi

import (
	"context"
	"sync"

	"trackwright/internal/limiter"
)

const maxOpenStreams = 10_000

// StreamGroup limits and ends the open sockets, which outlive the requests that opened them.
type StreamGroup struct {
	ctx     context.Context
	cancel  context.CancelFunc
	slots   *limiter.Limiter
	running sync.WaitGroup
}

// NewStreamGroup returns an empty group.
func NewStreamGroup() *StreamGroup {
	ctx, cancel := context.WithCancel(context.Background())
	return &StreamGroup{ctx: ctx, cancel: cancel, slots: limiter.New(maxOpenStreams, slotTimeout)}
}

// Close ends every stream, and waits until each has closed its socket.
func (g *StreamGroup) Close() {
	g.cancel()
	g.running.Wait()
}

func (g *StreamGroup) acquireSlot(ctx context.Context) error {
	if err := g.slots.Acquire(ctx); err != nil {
		return err
	}
	g.running.Add(1)
	return nil
}

func (g *StreamGroup) releaseSlot() {
	g.slots.Release()
	g.running.Done()
}
