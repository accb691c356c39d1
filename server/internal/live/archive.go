package live

import (
	"context"
	"fmt"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/telemetry"
)

const devicesPerChunk = 200

// ArchiveArgs is the periodic job that bounds the report history.
type ArchiveArgs struct{}

// Kind implements river.JobArgs.
func (ArchiveArgs) Kind() string { return "archive_reports" }

// ArchiveReports works an ArchiveArgs job.
func (s *Service) ArchiveReports(ctx context.Context, _ *river.Job[ArchiveArgs]) error {
	slot, err := s.DB.SystemQueries().GetExpiredReportSlot(ctx)
	if err != nil {
		return err
	}
	return s.ArchiveSlot(ctx, slot)
}

// ArchiveSlot merges one partition's reports into their devices' snapshots, and empties it.
func (s *Service) ArchiveSlot(ctx context.Context, slot int) error {
	partition := fmt.Sprintf("device_reports_%d", slot)
	return s.DB.WithSystemTx(ctx, func(tx *database.Tx) error {
		// This mode admits readers, and no writer whose report the TRUNCATE would lose.
		if _, err := tx.SQL.Exec(ctx, "LOCK TABLE "+partition+" IN EXCLUSIVE MODE"); err != nil {
			return err
		}
		deviceCount, err := mergePartition(ctx, tx, partition)
		if err != nil || deviceCount == 0 {
			return err
		}
		// Readers queue behind a waiting TRUNCATE, so it gives up if a backup holds the partition.
		_, err = tx.SQL.Exec(ctx, "SET LOCAL lock_timeout = '1s'; TRUNCATE "+partition)
		return err
	})
}

func mergePartition(ctx context.Context, tx *database.Tx, partition string) (deviceCount int, err error) {
	afterDeviceID := uuid.Nil
	for {
		chunk, err := readChunk(ctx, tx, partition, afterDeviceID)
		if err != nil || len(chunk) == 0 {
			return deviceCount, err
		}
		if err := mergeChunk(ctx, tx, chunk); err != nil {
			return deviceCount, err
		}
		deviceCount, afterDeviceID = deviceCount+len(chunk), chunk[len(chunk)-1].DeviceID
	}
}

type deviceReports struct {
	DeviceID, DealerID uuid.UUID
	EncodedReports     [][]byte
}

// snapshotRecord has the column names that UpsertArchivedSnapshots reads.
type snapshotRecord struct {
	DeviceID   uuid.UUID          `json:"device_id"`
	DealerID   uuid.UUID          `json:"dealer_id"`
	ReceivedAt time.Time          `json:"received_at"`
	Snapshot   telemetry.Snapshot `json:"snapshot"`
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

func mergeChunk(ctx context.Context, tx *database.Tx, chunk []deviceReports) error {
	archived, err := tx.GetArchivedSnapshots(ctx, lo.Map(chunk, func(device deviceReports, _ int) uuid.UUID { return device.DeviceID }))
	if err != nil {
		return err
	}
	archivedByDevice := lo.KeyBy(archived, func(row dbgen.GetArchivedSnapshotsRow) uuid.UUID { return row.DeviceID })

	records := make([]snapshotRecord, len(chunk))
	for index, device := range chunk {
		reports, err := lo.MapErr(device.EncodedReports, func(encoded []byte, _ int) (*telemetry.Report, error) {
			return telemetry.DecodeReport(encoded)
		})
		if err != nil {
			return err
		}
		timeline := telemetry.NewTimeline(archivedByDevice[device.DeviceID].Snapshot)
		timeline.Add(reports...)
		snapshot := timeline.GetSnapshot()
		// pgx truncated the report's received_at, and PostgreSQL would round this one.
		receivedAt := snapshot.ReceivedAt.Truncate(time.Microsecond)
		records[index] = snapshotRecord{device.DeviceID, device.DealerID, receivedAt, snapshot}
	}
	encodedRecords, err := json.Marshal(records)
	if err != nil {
		return err
	}
	return tx.UpsertArchivedSnapshots(ctx, encodedRecords)
}
