-- An order is built from these until it is paid. They are NULL for an order whose print file was rendered at once.
-- family_id has no foreign key, because the order belongs to the account and outlives the family.
ALTER TABLE keepsake_orders ADD COLUMN family_id TEXT;
-- A JSON object: the KeepsakeContent.
ALTER TABLE keepsake_orders ADD COLUMN content TEXT;

-- Cancelling an order fixes its discount.
UPDATE keepsake_orders
SET discount_cents = iif((SELECT premium_until FROM users WHERE id = owner_id) > cancelled_at, subtotal_cents / 10, 0)
WHERE status = 'cancelled' AND discount_cents IS NULL;
