package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"trackwright/internal/database/dbgen"
)

const setTenantRole = "SET LOCAL ROLE trackwright_tenant"

// Tx is a transaction with the generated queries.
type Tx struct {
	*dbgen.Queries
	// SQL runs the few statements that sqlc cannot express.
	SQL         pgx.Tx
	jobInserter *river.Client[pgx.Tx]
}

// WithoutRowPolicies lifts the policies of a dealer's transaction while work runs.
func (tx *Tx) WithoutRowPolicies(ctx context.Context, work func() error) error {
	if _, err := tx.SQL.Exec(ctx, "SET LOCAL ROLE NONE"); err != nil {
		return err
	}
	if err := work(); err != nil {
		return err
	}
	_, err := tx.SQL.Exec(ctx, setTenantRole)
	return err
}

// EnqueueJob adds a job that runs only if the dealer's transaction commits. The tenant role has no
// grant on River's table, which holds every dealer's jobs.
func (tx *Tx) EnqueueJob(ctx context.Context, args river.JobArgs, options *river.InsertOpts) error {
	return tx.WithoutRowPolicies(ctx, func() error {
		_, err := tx.jobInserter.InsertTx(ctx, tx.SQL, args, options)
		return err
	})
}

// RegisterEdit stores an edit's idempotency key, and reports whether the edit is a replay.
func (tx *Tx) RegisterEdit(ctx context.Context, recordID uuid.UUID, key *string) (isReplay bool, err error) {
	if key == nil {
		return false, nil
	}
	rowCount, err := tx.InsertAppliedEdit(ctx, dbgen.InsertAppliedEditParams{RecordID: recordID, IdempotencyKey: *key})
	return rowCount == 0, err
}

// CreateOnce makes a create idempotent. It returns the stored record with that id, and calls insert
// first only if load finds none.
func CreateOnce[Record any](
	ctx context.Context, tx *Tx, id uuid.UUID,
	load func(context.Context, *Tx, uuid.UUID) (Record, error), insert func() error,
) (Record, error) {
	var zero Record
	if err := tx.LockKey(ctx, id.String()); err != nil {
		return zero, err
	}
	if stored, err := load(ctx, tx, id); !IsNotFound(err) {
		return stored, err
	}
	if err := insert(); err != nil {
		return zero, err
	}
	return load(ctx, tx, id)
}
