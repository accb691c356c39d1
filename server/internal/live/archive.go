package live

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/telemetry"
)

const (
	devicesPerChunk     = 200
	maxConcurrentMerges = 3
)

// ArchiveArgs is the periodic job that bounds the report history.
type ArchiveArgs struct{}

// Kind implements river.JobArgs.
func (ArchiveArgs) Kind() string { return "archive_reports" }

type deviceReports struct {
	DeviceID, DealerID uuid.UUID
	EncodedReports     [][]byte
}

// ArchiveReports works an ArchiveArgs job.
func (s *Service) ArchiveReports(ctx context.Context, _ *river.Job[ArchiveArgs]) error {
	slot, err := s.DB.SystemQueries().GetExpiredReportSlot(ctx)
	if err != nil {
		return err
	}
	return s.ArchiveSlot(ctx, slot)
}

// ArchiveSlot merges one partition's reports into their devices' snapshots, and empties it. It does
// nothing unless slot is the expired one.
func (s *Service) ArchiveSlot(ctx context.Context, slot int) error {
	partition := fmt.Sprintf("device_reports_%d", slot)
	return s.DB.WithSystemTx(ctx, func(tx *database.Tx) error {
		// This mode admits readers, and no writer whose report the TRUNCATE would lose.
		if _, err := tx.SQL.Exec(ctx, "LOCK TABLE "+partition+" IN EXCLUSIVE MODE"); err != nil {
			return err
		}
		// If the ring turned before the lock was granted, the partition now holds fresh reports.
		if expiredSlot, err := tx.GetExpiredReportSlot(ctx); err != nil || expiredSlot != slot {
			return err
		}
		deviceCount, err := s.mergePartition(ctx, tx, partition)
		if err != nil || deviceCount == 0 {
			return err
		}
		// Readers queue behind a waiting TRUNCATE, so it times out if a backup holds the partition.
		_, err = tx.SQL.Exec(ctx, "SET LOCAL lock_timeout = '1s'; TRUNCATE "+partition)
		return err
	})
}

// mergePartition commits each chunk outside tx, so that no mapping stays locked for the whole job.
// A report that is merged again after a failure changes nothing.
func (s *Service) mergePartition(ctx context.Context, tx *database.Tx, partition string) (deviceCount int, err error) {
	merges, ctx := errgroup.WithContext(ctx)
	merges.SetLimit(maxConcurrentMerges)
	afterDeviceID := uuid.Nil
	for {
		chunk, err := readChunk(ctx, tx, partition, afterDeviceID)
		if err != nil || len(chunk) == 0 {
			return deviceCount, errors.Join(merges.Wait(), err)
		}
		merges.Go(func() error { return mergeChunk(ctx, s.DB.SystemQueries(), chunk) })
		deviceCount, afterDeviceID = deviceCount+len(chunk), chunk[len(chunk)-1].DeviceID
	}
}

func readChunk(ctx context.Context, tx *database.Tx, partition string, afterDeviceID uuid.UUID) ([]deviceReports, error) {
	rows, err := tx.SQL.Query(ctx, `
		SELECT device_id, (array_agg(dealer_id))[1], array_agg(report ORDER BY sequence)
		FROM `+partition+` WHERE device_id > $1
		GROUP BY device_id ORDER BY device_id LIMIT $2`, afterDeviceID, devicesPerChunk)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[deviceReports])
}

func mergeChunk(ctx context.Context, queries *dbgen.Queries, chunk []deviceReports) error {
	params := dbgen.UpsertArchivedSnapshotsParams{
		DeviceIds: lo.Map(chunk, func(device deviceReports, _ int) uuid.UUID { return device.DeviceID }),
		DealerIds: lo.Map(chunk, func(device deviceReports, _ int) uuid.UUID { return device.DealerID }),
	}
	archived, err := queries.GetArchivedSnapshots(ctx, params.DeviceIds)
	if err != nil {
		return err
	}
	archivedByDevice := lo.KeyBy(archived, func(row dbgen.GetArchivedSnapshotsRow) uuid.UUID { return row.DeviceID })

	for _, device := range chunk {
		timeline, err := telemetry.DecodeTimeline(archivedByDevice[device.DeviceID].Snapshot, device.EncodedReports)
		if err != nil {
			return err
		}
		snapshot := timeline.GetSnapshot()
		encodedSnapshot, err := snapshot.Encode()
		if err != nil {
			return err
		}
		params.ReceivedTimes = append(params.ReceivedTimes, snapshot.ReceivedAt)
		params.Snapshots = append(params.Snapshots, encodedSnapshot)
	}
	return queries.UpsertArchivedSnapshots(ctx, params)
}
