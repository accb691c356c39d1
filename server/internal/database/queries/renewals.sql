-- name: ListRenewals :many
SELECT * FROM renewals
WHERE expires_on <= @due_by::date AND (expires_on, document_id) > (@after_date::date, @after_id::uuid)
ORDER BY expires_on, document_id LIMIT @row_limit::integer;

-- name: ListRenewalDays :many
WITH days AS (
    SELECT (array_agg(d.id))[1] AS first_document_id, count(*) AS document_count,
        count(DISTINCT d.vehicle_id) AS vehicle_count
    FROM vehicle_documents d WHERE d.raises_reminders AND d.expires_on > @today::date
    GROUP BY d.expires_on ORDER BY d.expires_on LIMIT @row_limit::integer
)
SELECT sqlc.embed(r), days.document_count::integer AS document_count,
    days.vehicle_count::integer AS vehicle_count
FROM days JOIN renewals r ON r.document_id = days.first_document_id
ORDER BY r.expires_on;

-- name: InsertRenewalNotices :execrows
-- Notes each document that has reached a threshold since its last notice, unless the day has a digest.
INSERT INTO renewal_notices (document_id, expires_on, threshold_days, digest_date)
SELECT d.id, d.expires_on,
    CASE WHEN d.expires_on <= sqlc.arg(today)::date + 1 THEN 1 ELSE @notice_days::integer END, @today
FROM vehicle_documents d
WHERE d.raises_reminders AND d.expires_on >= @today
    AND d.expires_on <= sqlc.arg(today) + sqlc.arg(notice_days)
    AND NOT EXISTS (SELECT 1 FROM renewal_notices n WHERE n.digest_date = @today)
ON CONFLICT DO NOTHING;

-- name: ListDigestRenewals :many
SELECT r.* FROM renewal_notices n
JOIN renewals r ON r.document_id = n.document_id AND r.expires_on = n.expires_on
WHERE n.digest_date = $1
ORDER BY r.expires_on, r.registration;
