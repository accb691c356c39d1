-- name: InsertDealer :one
INSERT INTO dealers (name, time_zone) VALUES ($1, $2) RETURNING id;

-- name: GetDealer :one
SELECT * FROM dealers WHERE id = $1;

-- name: ListDealers :many
SELECT * FROM dealers ORDER BY name, id;

-- name: UpdateDealer :execrows
UPDATE dealers SET
    name = coalesce(sqlc.narg(name), name),
    time_zone = coalesce(sqlc.narg(time_zone), time_zone),
    can_add_stock = coalesce(sqlc.narg(can_add_stock), can_add_stock)
WHERE id = @id;
