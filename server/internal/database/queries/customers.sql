-- name: InsertCustomer :exec
INSERT INTO customers (id, name, mobile, email, company, sort_name, search_text, created_by)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: GetCustomers :many
-- Includes deleted customers, and keeps the order of ids.
SELECT sqlc.embed(c),
    (SELECT count(*) FROM vehicles v WHERE v.customer_id = c.id AND v.deleted_at IS NULL)::integer
        AS vehicle_count
FROM customers c WHERE c.id = ANY(@ids::uuid[])
ORDER BY array_position(@ids, c.id);

-- name: GetCustomer :one
SELECT * FROM customers WHERE id = $1 AND deleted_at IS NULL;

-- name: LockCustomer :one
SELECT * FROM customers WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE;

-- name: LockCustomerShared :one
SELECT * FROM customers WHERE id = $1 AND deleted_at IS NULL FOR SHARE;

-- name: GetCustomerByEmail :one
SELECT * FROM customers WHERE dealer_id = $1 AND email = $2 AND deleted_at IS NULL;

-- name: ListCustomerKeys :many
SELECT id, sort_name FROM customers
WHERE deleted_at IS NULL AND (sort_name, id) > (@after_name::text, @after_id::uuid)
    AND (strpos(search_text, @text::text) > 0 OR strpos(search_text, nullif(@curly_text::text, @text)) > 0
        OR strpos(mobile, nullif(@digits::text, '')) > 0)
ORDER BY sort_name, id LIMIT @row_limit::integer;

-- name: UpdateCustomer :exec
UPDATE customers
SET name = $2, mobile = $3, email = $4, company = $5, sort_name = $6, search_text = $7
WHERE id = $1;

-- name: SetCustomerActive :exec
UPDATE customers SET active = $2 WHERE id = $1;

-- name: SetCustomerPassword :exec
UPDATE customers SET password_hash = $2 WHERE id = $1;

-- name: SetInviteState :exec
UPDATE customers SET invite_state = $2 WHERE id = $1;

-- name: MarkInvitePending :one
UPDATE customers SET invite_state = 'pending', invite_sequence = invite_sequence + 1 WHERE id = $1
RETURNING invite_sequence;

-- name: DeleteCustomer :exec
UPDATE customers SET deleted_at = now(), password_hash = NULL WHERE id = $1;

-- name: DeleteCustomerSessions :exec
DELETE FROM customer_sessions WHERE customer_id = $1;

-- name: InsertInvitation :exec
INSERT INTO invitations (token_hash, customer_id, expires_at) VALUES ($1, $2, $3);

-- name: GetInvitation :one
SELECT i.dealer_id, i.customer_id, i.expires_at, i.used, c.email, d.name AS dealer_name
FROM invitations i
JOIN customers c ON (c.dealer_id, c.id) = (i.dealer_id, i.customer_id)
JOIN dealers d ON d.id = i.dealer_id
WHERE i.token_hash = $1;

-- name: MarkInvitationUsed :exec
UPDATE invitations SET used = true WHERE token_hash = $1;

-- name: ExpireInvitations :exec
UPDATE invitations SET expires_at = 'epoch' WHERE customer_id = $1;

-- name: ExpireEarlierInvitations :exec
UPDATE invitations SET expires_at = 'epoch' WHERE customer_id = $1 AND expires_at < $2;
