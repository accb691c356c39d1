package app

import (
	"os"
	"runtime"
	"runtime/debug"
	"runtime/metrics"
)

const (
	defaultGCPercent = 100
	// maxGCPercent applies to the smallest heaps, so that goroutine stacks, which Go adds to the
	// live heap before it applies the percentage, cannot multiply the goal.
	maxGCPercent       = 300
	minHeapGrowthBytes = 32 << 20
)

// PaceGarbageCollector lets a small heap grow by minHeapGrowthBytes between collections, unless GOGC
// is set. Ingestion allocates quickly and retains little, so Go's default of doubling the live heap
// collects several times a second. A fixed higher GOGC would also multiply the heap of many sockets.
func PaceGarbageCollector() {
	if os.Getenv("GOGC") != "" {
		return
	}
	liveHeap := []metrics.Sample{{Name: "/gc/heap/live:bytes"}}
	metrics.Read(liveHeap)
	percent := 100 * minHeapGrowthBytes / max(liveHeap[0].Value.Uint64(), 1)
	debug.SetGCPercent(int(min(max(percent, defaultGCPercent), maxGCPercent)))

	// The object is unreachable at once, so its cleanup runs after the next collection.
	runtime.AddCleanup(new(*byte), func(struct{}) { PaceGarbageCollector() }, struct{}{})
}
