-- name: InsertInstaller :one
INSERT INTO installers (id, name, email, role, password_hash) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (email) DO NOTHING
RETURNING *;

-- name: GetInstaller :one
SELECT * FROM installers WHERE id = $1;

-- name: LockInstaller :one
SELECT * FROM installers WHERE id = $1 FOR NO KEY UPDATE;

-- name: GetInstallerByEmail :one
SELECT * FROM installers WHERE email = $1;

-- name: ListInstallers :many
SELECT * FROM installers
WHERE (lower(name), id) > (lower(@after_name::text), @after_id::uuid)
ORDER BY lower(name), id LIMIT @row_limit::integer;

-- name: ListActiveAdminIDs :many
SELECT id FROM installers WHERE role = 'admin' AND active;

-- name: UpdateInstaller :one
UPDATE installers SET role = $2, active = $3 WHERE id = $1 RETURNING *;

-- name: SetInstallerPassword :exec
UPDATE installers SET password_hash = $2 WHERE id = $1;
