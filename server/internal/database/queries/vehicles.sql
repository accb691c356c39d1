-- name: InsertVehicle :exec
INSERT INTO vehicles (id, customer_id, registration, make, model, year, type, chassis_no, engine_no)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: GetVehicles :many
-- Includes deleted vehicles, and keeps the order of ids.
SELECT sqlc.embed(v), c.name AS customer_name
FROM vehicles v
JOIN customers c ON (c.dealer_id, c.id) = (v.dealer_id, v.customer_id)
WHERE v.id = ANY(@ids::uuid[])
ORDER BY array_position(@ids, v.id);

-- name: GetFittedDevices :many
SELECT m.vehicle_id, m.id AS mapping_id, m.install_check_passed, m.device_id, d.serial, d.model
FROM mappings m
JOIN devices d ON (d.dealer_id, d.id) = (m.dealer_id, m.device_id)
WHERE m.vehicle_id = ANY(@vehicle_ids::uuid[]) AND m.ended_at IS NULL;

-- name: GetVehicle :one
SELECT * FROM vehicles WHERE id = $1 AND deleted_at IS NULL;

-- name: LockVehicle :one
SELECT * FROM vehicles WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE;

-- name: GetVehicleIDByRegistration :one
SELECT id FROM vehicles WHERE registration = $1 AND deleted_at IS NULL;

-- name: ListVehicleIDs :many
SELECT id FROM vehicles
WHERE deleted_at IS NULL AND registration > @after_registration
    AND strpos(registration, @search::text) > 0
ORDER BY registration LIMIT @row_limit::integer;

-- name: ListCustomerVehicleIDs :many
SELECT id FROM vehicles
WHERE deleted_at IS NULL AND customer_id = @customer_id AND registration > @after_registration
    AND strpos(registration, @search::text) > 0
ORDER BY registration LIMIT @row_limit::integer;

-- name: UpdateVehicle :exec
UPDATE vehicles SET customer_id = $2, registration = $3, make = $4, model = $5, year = $6, type = $7,
    chassis_no = $8, engine_no = $9
WHERE id = $1;

-- name: RenameDeviceRegistration :exec
UPDATE devices SET registration = @registration::text
WHERE reversed_registration = reverse(@previous_registration::text);

-- name: DeleteVehicle :exec
UPDATE vehicles SET deleted_at = now() WHERE id = $1;
