-- name: InsertMapping :exec
INSERT INTO mappings (id, device_id, vehicle_id, installer_id, reason, contact_lower_bound)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: GetMapping :one
SELECT * FROM mapping_details WHERE id = $1;

-- name: ListOpenMappings :many
SELECT * FROM mapping_details WHERE device_id = ANY(@device_ids::uuid[]) AND ended_at IS NULL;

-- name: ListDeviceMappings :many
SELECT * FROM mapping_details WHERE device_id = $1 ORDER BY started_at DESC;

-- name: ListVehicleMappings :many
SELECT * FROM mapping_details WHERE vehicle_id = $1 ORDER BY started_at DESC;

-- name: EndMapping :exec
UPDATE mappings SET ended_at = clock_timestamp(), end_reason = $2 WHERE id = $1;

-- name: MarkMappingPassed :exec
UPDATE mappings SET install_check_passed = true WHERE id = $1;

-- name: InsertTicket :exec
INSERT INTO service_tickets (id, device_id, from_vehicle_id, installer_id, reason)
VALUES ($1, $2, $3, $4, $5);

-- name: GetTicket :one
SELECT * FROM ticket_details WHERE id = $1;

-- name: ListOpenTickets :many
SELECT * FROM ticket_details WHERE device_id = ANY(@device_ids::uuid[]) AND closed_at IS NULL;

-- name: ListDeviceTickets :many
SELECT * FROM ticket_details WHERE device_id = $1 ORDER BY opened_at DESC;

-- name: CloseTicket :exec
UPDATE service_tickets SET closed_at = clock_timestamp() WHERE id = $1;
