package simulator

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"trackwright/internal/devkit/apiclient"
)

const reportInterval = 3 * time.Second

// Fleet runs trackers in real time, reporting through the real ingest route.
type Fleet struct {
	// Ingest must have an ingest key as its token.
	Ingest apiclient.Client

	mutex    sync.Mutex
	trackers []Tracker
}

// AddTrackers starts simulating more devices.
func (f *Fleet) AddTrackers(trackers ...Tracker) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.trackers = append(f.trackers, trackers...)
}

// ListTrackers returns the current state of every tracker.
func (f *Fleet) ListTrackers() []Tracker {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return slices.Clone(f.trackers)
}

// SetControls changes one tracker, which reports the change at once, as a real one does.
func (f *Fleet) SetControls(serial string, controls Controls) error {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	index := slices.IndexFunc(f.trackers, func(tracker Tracker) bool { return tracker.Serial == serial })
	if index < 0 {
		return fmt.Errorf("no simulated tracker has serial %s", serial)
	}
	f.trackers[index].SetControls(controls)
	return f.sendReport(&f.trackers[index])
}

// Run sends every tracker's reports until ctx ends.
func (f *Fleet) Run(ctx context.Context, logger *slog.Logger) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(reportInterval):
			if err := f.sendAllReports(); err != nil && ctx.Err() == nil {
				logger.Warn("a simulated report failed", "error", err)
			}
		}
	}
}

func (f *Fleet) sendAllReports() (err error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for index := range f.trackers {
		err = errors.Join(err, f.sendReport(&f.trackers[index]))
	}
	return err
}

func (f *Fleet) sendReport(tracker *Tracker) error {
	body := tracker.BuildNextReport(time.Now())
	if body == nil {
		return nil
	}
	_, err := apiclient.Call[any](f.Ingest, http.MethodPost, "/ingest/traccar", body)
	return err
}
