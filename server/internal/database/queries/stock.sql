-- These run without row policies, since identifiers are unique across dealers.

-- name: LockDeviceIdentifiers :exec
LOCK TABLE device_identifiers IN SHARE ROW EXCLUSIVE MODE;

-- name: GetIdentifierOwners :many
SELECT i.identifier, sqlc.embed(d) FROM device_identifiers i
JOIN devices d ON (d.dealer_id, d.id) = (i.dealer_id, i.device_id)
WHERE i.identifier = ANY(@identifiers::text[]);

-- name: DeleteDeviceIdentifiers :exec
DELETE FROM device_identifiers WHERE identifier = ANY(@identifiers::text[]);

-- name: UpsertDevices :exec
WITH stored AS (
    INSERT INTO devices (dealer_id, serial, tracker_id, model, required_signals, unsupported_signals)
    SELECT @dealer_id, serial, tracker_id, model, required_signals, unsupported_signals
    FROM jsonb_populate_recordset(NULL::devices, @devices::jsonb)
    ON CONFLICT (dealer_id, serial) DO UPDATE SET
        tracker_id = excluded.tracker_id, model = excluded.model,
        required_signals = excluded.required_signals,
        unsupported_signals = excluded.unsupported_signals
    RETURNING dealer_id, id, serial, tracker_id
)
INSERT INTO device_identifiers (identifier, dealer_id, device_id)
SELECT stored.serial, stored.dealer_id, stored.id FROM stored
UNION ALL
SELECT stored.tracker_id, stored.dealer_id, stored.id FROM stored WHERE stored.tracker_id IS NOT NULL
ON CONFLICT DO NOTHING;
