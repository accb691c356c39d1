-- name: LockKey :exec
-- Serializes a dealer's transactions that name the same key, where there is no row to lock.
SELECT pg_advisory_xact_lock(hashtextextended(current_dealer_id()::text || sqlc.arg(key)::text, 0));

-- name: InsertAppliedEdit :execrows
INSERT INTO applied_edits (record_id, idempotency_key) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: PublishTopic :exec
-- Wakes the topic's subscribers on every instance when the transaction commits.
SELECT pg_notify('trackwright', @topic::text);
