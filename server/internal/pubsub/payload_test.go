package pubsub

import (
	"bytes"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// drawEntries returns topics with bodies that each fit a payload, some of them only just.
func drawEntries(t *rapid.T) (topics []string, bodies [][]byte) {
	bodySizes := rapid.OneOf(rapid.IntRange(1, 300), rapid.IntRange(3990, 4000), rapid.IntRange(7980, 7994))
	for index, size := range rapid.SliceOfN(bodySizes, 1, 100).Draw(t, "bodySizes") {
		topics = append(topics, fmt.Sprintf("T%02d", index))
		bodies = append(bodies, bytes.Repeat([]byte(topicSeparator), size))
	}
	return topics, bodies
}

func decodePayloads(payloads []string) (topics []string, bodies [][]byte) {
	for _, payload := range payloads {
		for topic, body := range decodePayload(payload) {
			topics, bodies = append(topics, topic), append(bodies, []byte(body))
		}
	}
	return topics, bodies
}

func TestPayloadsKeepEveryTopicAndBodyInOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		topics, bodies := drawEntries(t)

		decodedTopics, decodedBodies := decodePayloads(EncodePayloads(topics, bodies))

		require.Equal(t, topics, decodedTopics)
		require.Equal(t, bodies, decodedBodies)
	})
}

func TestEveryPayloadIsUnder8000Bytes(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		for _, payload := range EncodePayloads(drawEntries(t)) {
			require.Less(t, len(payload), 8000)
		}
	})
}

func TestOversizedBodyIsLeftOutAlone(t *testing.T) {
	payloads := EncodePayloads([]string{"A", "B", "C"}, [][]byte{[]byte("a"), bytes.Repeat([]byte("b"), 8000), []byte("c")})

	assert.Equal(t, []string{"A\na", "B", "C\nc"}, payloads)
}
