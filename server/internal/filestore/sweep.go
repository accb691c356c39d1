package filestore

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gocloud.dev/blob"

	"trackwright/internal/database"
)

// orphanDelay is longer than any upload request can take.
const orphanDelay = 15 * time.Minute

// SweepArgs is the job that removes a file unless a document or a photo names it.
type SweepArgs struct {
	Key string `json:"key"`
}

// Kind implements river.JobArgs.
func (SweepArgs) Kind() string { return "sweep_file" }

// ReleaseFiles has the files removed once the transaction that deleted their rows commits.
func ReleaseFiles(ctx context.Context, tx *database.Tx, keys []string) error {
	for _, key := range keys {
		if err := tx.EnqueueJob(ctx, SweepArgs{Key: key}, nil); err != nil {
			return err
		}
	}
	return nil
}

// SweepFile works a SweepArgs job.
func (s *Store) SweepFile(ctx context.Context, job *river.Job[SweepArgs]) error {
	isReferenced, err := s.db.SystemQueries().IsFileReferenced(ctx, job.Args.Key)
	if err != nil || isReferenced {
		return err
	}
	// The prefix also matches the temporary file that a crash during the write leaves in a directory.
	const maxFileCount = 10
	files, _, err := s.bucket.ListPage(ctx, blob.FirstPageToken, maxFileCount, &blob.ListOptions{Prefix: job.Args.Key})
	if err != nil {
		return err
	}
	for _, file := range files {
		if err := s.bucket.Delete(ctx, file.Key); err != nil {
			return err
		}
	}
	return nil
}

func (s *Store) scheduleSweep(ctx context.Context, dealerID uuid.UUID, key string) error {
	return s.db.WithDealerTx(ctx, dealerID, func(tx *database.Tx) error {
		return tx.EnqueueJob(ctx, SweepArgs{Key: key}, &river.InsertOpts{ScheduledAt: time.Now().Add(orphanDelay)})
	})
}
