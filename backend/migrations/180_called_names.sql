-- Replaces the first name wherever one is shown. NULL derives it from name.
ALTER TABLE people ADD COLUMN called_name TEXT;
