package app

import (
	"runtime"
	"runtime/metrics"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func requireGCPercent(t *testing.T, expected uint64) {
	t.Helper()
	require.Eventually(t, func() bool {
		runtime.GC()
		percent := []metrics.Sample{{Name: "/gc/gogc:percent"}}
		metrics.Read(percent)
		return percent[0].Value.Uint64() == expected
	}, 10*time.Second, 10*time.Millisecond)
}

func TestGCPercentFallsToTheDefaultAsTheLiveHeapGrows(t *testing.T) {
	t.Setenv("GOGC", "")
	PaceGarbageCollector()
	requireGCPercent(t, maxGCPercent)

	liveBytes := make([]byte, minHeapGrowthBytes)

	requireGCPercent(t, defaultGCPercent)
	runtime.KeepAlive(liveBytes)
}
