package pubsub

import "sync"

// maxQueuedBodies bounds the memory that a slow subscriber holds.
const maxQueuedBodies = 64

// Subscription queues what is published on its topics, so that a slow subscriber delays nobody.
type Subscription struct {
	ready chan struct{}

	mutex         sync.Mutex
	bodies        [][]byte
	hasMissedBody bool
}

func newSubscription() *Subscription { return &Subscription{ready: make(chan struct{}, 1)} }

// Ready is signalled once for everything that has been published since the last TakeBodies.
func (s *Subscription) Ready() <-chan struct{} { return s.ready }

// TakeBodies empties the queue, and returns it in commit order. isComplete is false if a topic came
// without a body or a body was dropped, and the subscriber must then read the database instead.
func (s *Subscription) TakeBodies() (bodies [][]byte, isComplete bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	select {
	case <-s.ready: // That signal is for a body that this call returns.
	default:
	}
	bodies, isComplete = s.bodies, !s.hasMissedBody
	s.bodies, s.hasMissedBody = nil, false
	return bodies, isComplete
}

// enqueueBody takes "" for a missing body.
func (s *Subscription) enqueueBody(body string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if body == "" || len(s.bodies) == maxQueuedBodies {
		s.hasMissedBody = true
	} else {
		s.bodies = append(s.bodies, []byte(body))
	}
	select {
	case s.ready <- struct{}{}:
	default: // A signal is already waiting.
	}
}
