-- name: InsertActivityEntry :exec
INSERT INTO activity_entries (dealer_id, installer_id, action, details) VALUES ($1, $2, $3, $4);

-- name: ListActivity :many
SELECT * FROM activity_entries
WHERE created_at >= @from_time AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT @row_limit::integer;

-- name: ListInstallerActivity :many
SELECT * FROM activity_entries
WHERE installer_id = @installer_id AND created_at >= @from_time
    AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC LIMIT @row_limit::integer;

-- name: GetInstallerNames :many
SELECT id, name FROM installers WHERE id = ANY(@ids::uuid[]);
