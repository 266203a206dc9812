-- Set by the claimer of a gift idea. The owner of a wish item sets wish_items.is_received instead.
ALTER TABLE gift_claims ADD COLUMN is_given INTEGER NOT NULL DEFAULT 0;

-- A wish that is not received can be thanked for.
UPDATE wish_items SET thanked_at = NULL WHERE NOT is_received;
