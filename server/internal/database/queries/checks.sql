-- name: InsertInstallCheck :one
INSERT INTO install_checks (mapping_id, installer_id, result, facts) VALUES ($1, $2, $3, $4)
RETURNING *;

-- name: GetInstallCheck :one
SELECT * FROM install_checks WHERE id = $1;

-- name: ListInstallChecks :many
SELECT * FROM install_checks
WHERE mapping_id = @mapping_id AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT @row_limit::integer;

-- name: GetInstallFacts :one
SELECT sqlc.embed(v), c.name AS customer_name, c.company AS customer_company, d.name AS dealer_name
FROM vehicles v
JOIN customers c ON (c.dealer_id, c.id) = (v.dealer_id, v.customer_id)
JOIN dealers d ON d.id = v.dealer_id
WHERE v.id = $1;

-- name: InsertInstallPhoto :exec
INSERT INTO install_photos (id, mapping_id, kind, file_key, mime) VALUES ($1, $2, $3, $4, $5);

-- name: GetInstallPhoto :one
-- Includes a deleted photo.
SELECT * FROM install_photos WHERE id = $1;

-- name: ListInstallPhotos :many
SELECT * FROM install_photos WHERE mapping_id = $1 AND deleted_at IS NULL ORDER BY kind;

-- name: DeleteInstallPhoto :many
UPDATE install_photos SET deleted_at = now()
WHERE mapping_id = $1 AND kind = $2 AND deleted_at IS NULL RETURNING file_key;
