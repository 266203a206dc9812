-- The type of a photo's "full" file. NULL for other media, and for a photo that was stored re-encoded as mime_type.
ALTER TABLE media ADD COLUMN original_mime_type TEXT;
-- The wall-clock time of the photo, possibly partial. taken_at has the instant.
ALTER TABLE media ADD COLUMN taken_local_time TEXT;
ALTER TABLE media ADD COLUMN caption TEXT;
