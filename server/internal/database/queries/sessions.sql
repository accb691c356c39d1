-- name: InsertInstallerSession :one
INSERT INTO installer_sessions (installer_id, code_verified_at, expires_at) VALUES ($1, $2, $3)
RETURNING id;

-- name: GetInstallerSession :one
SELECT s.code_verified_at, sqlc.embed(i)
FROM installer_sessions s
JOIN installers i ON (i.dealer_id, i.id) = (s.dealer_id, s.installer_id)
WHERE s.id = @id AND s.expires_at > @now AND i.active;

-- name: DeleteInstallerSession :exec
DELETE FROM installer_sessions WHERE id = $1;

-- name: DeleteInstallerSessions :exec
DELETE FROM installer_sessions WHERE installer_id = $1;

-- name: InsertCustomerSession :one
INSERT INTO customer_sessions (customer_id, expires_at) VALUES ($1, $2) RETURNING id;

-- name: GetCustomerSession :one
SELECT dealer_id, customer_id FROM customer_sessions WHERE id = @id AND expires_at > @now;

-- name: UpsertSignInCode :exec
INSERT INTO sign_in_codes (installer_id, code_hash, expires_at) VALUES ($1, $2, $3)
ON CONFLICT (dealer_id, installer_id) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountSignInCodeAttempt :one
UPDATE sign_in_codes SET attempt_count = attempt_count + 1
WHERE installer_id = @installer_id AND expires_at > @now AND attempt_count < @max_attempts
RETURNING code_hash;

-- name: DeleteSignInCode :exec
DELETE FROM sign_in_codes WHERE installer_id = $1;

-- name: CountAttempt :one
INSERT INTO rate_limits AS r (key_hash, attempt_count, expires_at) VALUES (@key_hash, 1, @expires_at)
ON CONFLICT (key_hash) DO UPDATE SET
    attempt_count = CASE WHEN r.expires_at > @now::timestamptz THEN r.attempt_count + 1 ELSE 1 END,
    expires_at = CASE WHEN r.expires_at > @now THEN r.expires_at ELSE excluded.expires_at END
RETURNING attempt_count, expires_at;

-- name: DiscountAttempt :exec
UPDATE rate_limits SET attempt_count = attempt_count - 1 WHERE key_hash = $1 AND attempt_count > 0;

-- name: DeleteExpiredCredentials :exec
WITH installer_rows AS (DELETE FROM installer_sessions s WHERE s.expires_at < @now),
    customer_rows AS (DELETE FROM customer_sessions s WHERE s.expires_at < @now),
    code_rows AS (DELETE FROM sign_in_codes c WHERE c.expires_at < @now)
DELETE FROM rate_limits r WHERE r.expires_at < @now;
