package pubsub

import (
	"iter"
	"strings"
)

// A NOTIFY payload is a line of topics, then a line for each topic's body if they have bodies.
const (
	topicSeparator = ","
	lineSeparator  = "\n"
	// maxPayloadBytes is PostgreSQL's limit.
	maxPayloadBytes = 7999
)

// EncodePayloads packs topics, each with a body of one line, into NOTIFY payloads. It leaves out a
// body that is too large for any payload.
func EncodePayloads(topics []string, bodies [][]byte) (payloads []string) {
	for len(topics) > 0 {
		payload, topicCount := encodeNextPayload(topics, bodies)
		payloads, topics, bodies = append(payloads, payload), topics[topicCount:], bodies[topicCount:]
	}
	return payloads
}

func encodeNextPayload(topics []string, bodies [][]byte) (payload string, topicCount int) {
	payloadSize := 0
	for ; topicCount < len(topics); topicCount++ {
		entrySize := len(topics[topicCount]) + len(topicSeparator) + len(bodies[topicCount]) + len(lineSeparator)
		if payloadSize+entrySize > maxPayloadBytes {
			break
		}
		payloadSize += entrySize
	}
	if topicCount == 0 {
		return topics[0], 1
	}

	var builder strings.Builder
	builder.Grow(payloadSize)
	builder.WriteString(strings.Join(topics[:topicCount], topicSeparator))
	for _, body := range bodies[:topicCount] {
		builder.WriteString(lineSeparator)
		builder.Write(body)
	}
	return builder.String(), topicCount
}

// decodePayload yields each topic with its body, which is "" if it has none.
func decodePayload(payload string) iter.Seq2[string, string] {
	return func(yield func(topic, body string) bool) {
		topics, bodies, _ := strings.Cut(payload, lineSeparator)
		for topic := range strings.SplitSeq(topics, topicSeparator) {
			var body string
			body, bodies, _ = strings.Cut(bodies, lineSeparator)
			if !yield(topic, body) {
				return
			}
		}
	}
}
