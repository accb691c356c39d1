package auth

import (
	"context"

	"github.com/riverqueue/river"
)

// CleanupArgs is the periodic job that deletes expired sessions, codes and rate limits.
type CleanupArgs struct{}

// Kind implements river.JobArgs.
func (CleanupArgs) Kind() string { return "delete_expired_credentials" }

// DeleteExpiredCredentials works a CleanupArgs job.
func (s *Service) DeleteExpiredCredentials(ctx context.Context, _ *river.Job[CleanupArgs]) error {
	return s.DB.SystemQueries().DeleteExpiredCredentials(ctx, s.Now())
}
