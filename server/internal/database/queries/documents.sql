-- name: InsertDocument :exec
INSERT INTO vehicle_documents (id, vehicle_id, kind, file_key, mime, size_bytes, expires_on)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: GetDocument :one
-- Includes a deleted document.
SELECT * FROM vehicle_documents WHERE id = $1;

-- name: ListVehicleDocuments :many
SELECT * FROM vehicle_documents WHERE vehicle_id = $1 AND deleted_at IS NULL
ORDER BY expires_on, uploaded_at;

-- name: SetDocumentExpiry :one
UPDATE vehicle_documents SET expires_on = $2 WHERE id = $1 RETURNING *;

-- name: DeleteDocument :many
UPDATE vehicle_documents SET deleted_at = now(), raises_reminders = false
WHERE id = $1 AND vehicle_id = $2 AND deleted_at IS NULL RETURNING file_key;

-- name: DeleteVehicleDocuments :many
UPDATE vehicle_documents SET deleted_at = now(), raises_reminders = false
WHERE vehicle_id = $1 AND deleted_at IS NULL RETURNING file_key;

-- name: RefreshVehicleRenewals :exec
UPDATE vehicle_documents d
SET raises_reminders = d.expires_on IS NOT NULL AND (d.kind = 'other' OR NOT EXISTS (
    SELECT 1 FROM vehicle_documents later
    WHERE later.vehicle_id = d.vehicle_id AND later.kind = d.kind AND later.deleted_at IS NULL
        AND (later.expires_on, later.id) > (d.expires_on, d.id)))
WHERE d.vehicle_id = $1 AND d.deleted_at IS NULL;

-- name: IsFileReferenced :one
SELECT EXISTS (
    SELECT 1 FROM vehicle_documents d WHERE d.file_key = @file_key AND d.deleted_at IS NULL
    UNION ALL
    SELECT 1 FROM install_photos p WHERE p.file_key = @file_key AND p.deleted_at IS NULL);
