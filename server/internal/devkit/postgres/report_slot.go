package postgres

import (
	"context"
	"fmt"

	"trackwright/internal/database"
)

// ReportSlotCount is the number of partitions of device_reports.
const ReportSlotCount = 5

// PinReportSlot detaches the ring of report partitions from the clock, so that nobody has to wait
// for it to turn. From then on writeSlot takes the writes, and the slot after it is the expired one.
func PinReportSlot(ctx context.Context, db *database.DB, writeSlot int) error {
	return db.WithSystemTx(ctx, func(tx *database.Tx) error {
		_, err := tx.SQL.Exec(ctx, fmt.Sprintf(`
			CREATE OR REPLACE FUNCTION get_report_slot(stored_at timestamptz) RETURNS smallint LANGUAGE sql STABLE
			RETURN (%d + floor(date_part('epoch', stored_at - now()) / 360)::bigint) %% %d`, writeSlot, ReportSlotCount))
		return err
	})
}

// ExpireReportSlot pins the ring so that the archive job takes slot.
func ExpireReportSlot(ctx context.Context, db *database.DB, slot int) error {
	return PinReportSlot(ctx, db, (slot+ReportSlotCount-1)%ReportSlotCount)
}
