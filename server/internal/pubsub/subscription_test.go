package pubsub

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func newSubscriptionWith(bodies ...string) *Subscription {
	subscription := newSubscription()
	for _, body := range bodies {
		subscription.enqueueBody(body)
	}
	return subscription
}

func TestBodiesAreTakenInOrder(t *testing.T) {
	bodies, isComplete := newSubscriptionWith("first", "second").TakeBodies()

	assert.True(t, isComplete)
	assert.Equal(t, [][]byte{[]byte("first"), []byte("second")}, bodies)
}

func TestBodiesAreIncompleteAfterOneIsMissed(t *testing.T) {
	for name, bodies := range map[string][]string{
		"topic without a body": {"first", "", "third"},
		"full queue":           slices.Repeat([]string{"body"}, maxQueuedBodies+1),
	} {
		_, isComplete := newSubscriptionWith(bodies...).TakeBodies()

		assert.False(t, isComplete, name)
	}
}

func TestMissedBodyIsReportedOnce(t *testing.T) {
	subscription := newSubscriptionWith("")
	subscription.TakeBodies()
	subscription.enqueueBody("body")

	_, isComplete := subscription.TakeBodies()

	assert.True(t, isComplete)
}

func TestSubscriptionIsNotReadyAfterItsBodiesAreTaken(t *testing.T) {
	subscription := newSubscriptionWith("body")

	subscription.TakeBodies()

	assert.Empty(t, subscription.Ready())
}
