-- Marks the placeholder that joins two siblings until a real parent replaces it.
ALTER TABLE people ADD COLUMN is_unknown_parent INTEGER NOT NULL DEFAULT 0;

UPDATE people SET is_unknown_parent = 1
WHERE kind = 'placeholder' AND name = 'Unknown parent' AND id NOT IN (SELECT person_id FROM gedcom_records);
