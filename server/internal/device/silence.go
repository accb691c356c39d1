package device

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
)

const (
	// silenceThreshold is how long an installed device can go without a report before it needs attention.
	silenceThreshold = 24 * time.Hour
	// silenceRecheckLimit bounds the cost of a count: each recheck is six index lookups.
	silenceRecheckLimit = 300
)

// RefreshContactsArgs is the periodic job that finds the silent devices that have reported again.
type RefreshContactsArgs struct{}

// Kind implements river.JobArgs.
func (RefreshContactsArgs) Kind() string { return "refresh_contacts" }

// RefreshContacts works a RefreshContactsArgs job.
func (s *Service) RefreshContacts(ctx context.Context, _ *river.Job[RefreshContactsArgs]) error {
	return s.DB.SystemQueries().RaiseContactLowerBounds(ctx, s.getSilenceStart())
}

// CountSilent is exact up to silenceRecheckLimit. Over that, one of the longest-silent devices still
// counts after it reports, until the next RefreshContacts.
func (s *Service) CountSilent(ctx context.Context, tx *database.Tx) (int, error) {
	return tx.CountSilentDevices(ctx, dbgen.CountSilentDevicesParams{SilentSince: s.getSilenceStart(), RecheckLimit: silenceRecheckLimit})
}

func (s *Service) getSilenceStart() time.Time { return s.Now().Add(-silenceThreshold) }
