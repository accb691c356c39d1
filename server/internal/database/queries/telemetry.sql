-- name: InsertReports :one
-- Stores a batch and publishes it in one statement. Returns the unknown identifiers.
WITH incoming AS MATERIALIZED (
    SELECT r.identifier, r.received_at, r.report, i.dealer_id, i.device_id
    FROM (
        SELECT unnest(@identifiers::text[]) AS identifier,
            unnest(@received_times::timestamptz[]) AS received_at,
            unnest(@reports::bytea[]) AS report
    ) r
    -- LIMIT forces a lookup per row, which keeps the arrival order that `sequence` records.
    LEFT JOIN LATERAL (
        SELECT known.dealer_id, known.device_id FROM device_identifiers known
        WHERE known.identifier = r.identifier LIMIT 1
    ) i ON true
), inserted AS (
    INSERT INTO device_reports (dealer_id, device_id, received_at, slot, report)
    SELECT dealer_id, device_id, received_at, (SELECT get_report_slot(now())), report
    FROM incoming WHERE device_id IS NOT NULL
)
SELECT array(SELECT identifier FROM incoming WHERE device_id IS NULL)::text[] AS unknown_identifiers,
    (SELECT count(pg_notify((SELECT name FROM report_channel), payload))
        FROM unnest(@payloads::text[]) AS payload) AS notification_count;

-- name: GetReportChannel :one
SELECT name FROM report_channel;

-- name: ListDeviceReports :many
SELECT report FROM device_reports WHERE device_id = $1 ORDER BY sequence;

-- name: GetArchivedSnapshots :many
SELECT device_id, snapshot FROM device_snapshots WHERE device_id = ANY(@device_ids::uuid[]);

-- name: GetExpiredReportSlot :one
SELECT get_report_slot(statement_timestamp() + interval '6 minutes')::integer;

-- name: UpsertArchivedSnapshots :exec
WITH stored AS (
    INSERT INTO device_snapshots (device_id, dealer_id, received_at, snapshot)
    SELECT unnest(@device_ids::uuid[]), unnest(@dealer_ids::uuid[]),
        unnest(@received_times::timestamptz[]), unnest(@snapshots::bytea[])
    ON CONFLICT (device_id) DO UPDATE
    SET received_at = excluded.received_at, snapshot = excluded.snapshot
    RETURNING dealer_id, device_id, received_at
)
UPDATE mappings m SET contact_lower_bound = stored.received_at FROM stored
WHERE (m.dealer_id, m.device_id) = (stored.dealer_id, stored.device_id) AND m.ended_at IS NULL
    AND m.contact_lower_bound < stored.received_at - interval '12 hours';

-- name: InsertIngestKey :exec
INSERT INTO ingest_keys (name, key_hash) VALUES ($1, $2);

-- name: IsIngestKeyActive :one
SELECT EXISTS (SELECT 1 FROM ingest_keys WHERE key_hash = $1 AND revoked_at IS NULL);

-- name: ListIngestKeys :many
SELECT id, name, created_at, revoked_at FROM ingest_keys ORDER BY created_at;

-- name: RevokeIngestKey :execrows
UPDATE ingest_keys SET revoked_at = coalesce(revoked_at, now()) WHERE id = $1;
