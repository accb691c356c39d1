-- name: GetDevices :many
-- Keeps the order of ids.
SELECT * FROM devices WHERE id = ANY(@ids::uuid[]) ORDER BY array_position(@ids, id);

-- name: GetDeviceByIdentifier :one
SELECT d.* FROM device_identifiers i
JOIN devices d ON (d.dealer_id, d.id) = (i.dealer_id, i.device_id)
WHERE i.identifier = $1;

-- name: GetLastContacts :many
-- Under the row policies, device_contacts would read and sort all of a device's reports.
SELECT requested.id::uuid AS device_id, latest.received_at
FROM unnest(@device_ids::uuid[]) AS requested (id)
CROSS JOIN LATERAL (
    SELECT s.received_at FROM device_snapshots s WHERE s.device_id = requested.id
    UNION ALL (
        SELECT r.received_at FROM device_reports r WHERE r.device_id = requested.id
        ORDER BY r.received_at DESC LIMIT 1)
    ORDER BY 1 DESC LIMIT 1
) latest;

-- name: LockDevices :exec
SELECT 1 FROM devices WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: ListDeviceIDs :many
SELECT id FROM devices WHERE serial > @after_serial ORDER BY serial LIMIT @row_limit::integer;

-- name: ListDeviceIDsByStatus :many
SELECT id FROM devices WHERE status = @status AND serial > @after_serial
ORDER BY serial LIMIT @row_limit::integer;

-- name: SearchDeviceIDsBySuffix :many
-- '~' sorts after every letter and digit.
WITH matches AS MATERIALIZED (
    SELECT d.id, d.serial, d.status FROM devices d
    WHERE d.reversed_serial >= reverse(@suffix::text) AND d.reversed_serial < reverse(@suffix) || '~'
    UNION
    SELECT d.id, d.serial, d.status FROM devices d
    WHERE d.reversed_registration >= reverse(@suffix)
        AND d.reversed_registration < reverse(@suffix) || '~'
)
SELECT id FROM matches
WHERE serial > @after_serial::text AND @status::text IN ('', status)
ORDER BY serial LIMIT @row_limit::integer;

-- name: SearchDeviceIDs :many
SELECT id FROM devices
WHERE serial > @after_serial AND @status::text IN ('', status)
    AND (strpos(serial, @search::text) > 0 OR strpos(registration, @search) > 0
        OR strpos(tracker_id, @search) > 0)
ORDER BY serial LIMIT @row_limit::integer;

-- name: ListUncheckedDevices :many
SELECT device_id, started_at FROM mappings
WHERE ended_at IS NULL AND NOT install_check_passed
    AND (started_at, device_id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY started_at DESC, device_id DESC LIMIT @row_limit::integer;

-- name: ListSilentDevices :many
SELECT m.device_id, m.contact_lower_bound FROM mappings m
WHERE m.ended_at IS NULL AND m.contact_lower_bound < @silent_since
    AND NOT EXISTS (
        SELECT 1 FROM device_contacts c
        WHERE c.device_id = m.device_id AND c.received_at >= @silent_since)
    AND (m.contact_lower_bound, m.device_id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY m.contact_lower_bound DESC, m.device_id DESC LIMIT @row_limit::integer;

-- name: CountSilentDevices :one
WITH candidates AS NOT MATERIALIZED (
    SELECT m.device_id, m.contact_lower_bound FROM mappings m
    WHERE m.ended_at IS NULL AND m.contact_lower_bound < @silent_since
), newest AS (
    SELECT device_id FROM candidates ORDER BY contact_lower_bound DESC LIMIT @recheck_limit::integer
)
SELECT ((SELECT count(*) FROM candidates) - count(*))::integer AS silent_count FROM newest
WHERE EXISTS (
    SELECT 1 FROM device_contacts c
    WHERE c.device_id = newest.device_id AND c.received_at >= @silent_since);

-- name: RaiseContactLowerBounds :exec
-- Archiving keeps a bound within 12 hours of the archived contact. An older bound can therefore be
-- outdated only by a new report, so a long-silent device costs one index lookup instead of six.
WITH candidates AS MATERIALIZED (
    SELECT m.dealer_id, m.device_id FROM mappings m
    WHERE m.dealer_id = ANY(array(SELECT id FROM dealers))
        AND m.ended_at IS NULL AND m.contact_lower_bound < sqlc.arg(silent_since)::timestamptz
        AND (m.contact_lower_bound >= sqlc.arg(silent_since)::timestamptz - interval '12 hours' OR (
            SELECT true FROM device_reports r
            WHERE r.device_id = m.device_id AND r.slot IN (
                (SELECT get_report_slot(now())), (SELECT get_report_slot(now() - interval '2 minutes')))
            LIMIT 1))
), contacts AS MATERIALIZED (
    SELECT dealer_id, device_id,
        (SELECT max(c.received_at) FROM device_contacts c WHERE c.device_id = candidates.device_id) AS received_at
    FROM candidates
)
UPDATE mappings m SET contact_lower_bound = contacts.received_at FROM contacts
WHERE (m.dealer_id, m.device_id) = (contacts.dealer_id, contacts.device_id) AND m.ended_at IS NULL
    AND contacts.received_at >= sqlc.arg(silent_since)::timestamptz;

-- name: SetDeviceStatus :exec
UPDATE devices SET status = $2, registration = $3 WHERE id = $1;

-- name: SetCheckWindowStart :exec
UPDATE devices SET check_window_started_at = $2 WHERE id = $1;
