-- name: CountDevices :one
SELECT (SELECT count(*) FROM devices WHERE status = 'unassigned')::integer AS unassigned,
    (SELECT count(*) FROM devices WHERE status = 'installed')::integer AS installed,
    (SELECT count(*) FROM devices WHERE status = 'in_service')::integer AS in_service,
    (SELECT count(*) FROM devices WHERE status = 'retired')::integer AS retired;

-- name: CountAttentionItems :one
SELECT
    (SELECT count(*) FROM customers c WHERE c.deleted_at IS NULL)::integer AS customer_count,
    (SELECT count(*) FROM mappings m WHERE m.ended_at IS NULL AND NOT m.install_check_passed)::integer
        AS unchecked_count,
    (SELECT count(*) FROM vehicle_documents d
        WHERE d.raises_reminders AND d.expires_on <= @due_by::date)::integer AS renewal_count;

-- name: GetNewestUncheckedRegistration :one
SELECT v.registration FROM mappings m
JOIN vehicles v ON (v.dealer_id, v.id) = (m.dealer_id, m.vehicle_id)
WHERE m.ended_at IS NULL AND NOT m.install_check_passed
ORDER BY m.started_at DESC LIMIT 1;

-- name: GetOldestTicketTime :one
SELECT opened_at FROM service_tickets WHERE closed_at IS NULL ORDER BY opened_at LIMIT 1;
