CREATE TABLE media (
  id TEXT PRIMARY KEY,
  owner_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'video', 'audio', 'document')),
  state TEXT NOT NULL CHECK (state IN ('uploading', 'uploaded', 'attached', 'detached')),
  mime_type TEXT,
  upload_bytes INTEGER NOT NULL DEFAULT 0,
  -- The size of the stored original, before any encryption.
  bytes INTEGER NOT NULL,
  width INTEGER,
  height INTEGER,
  duration_sec REAL,
  thumbhash TEXT,
  taken_at TEXT,
  -- For a video: the photo that its thumbnail is copied from when the upload completes.
  poster_id TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX media_by_owner ON media (owner_id);
CREATE INDEX media_unattached ON media (created_at) WHERE state <> 'attached';

-- The only link between media and content. Each content table has a trigger that deletes its rows here.
CREATE TABLE media_attachments (
  resource_type TEXT NOT NULL,
  resource_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  media_id TEXT NOT NULL REFERENCES media (id) ON DELETE CASCADE,
  PRIMARY KEY (resource_type, resource_id, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX media_attachments_by_media ON media_attachments (media_id);

CREATE TRIGGER media_attachments_after_insert AFTER INSERT ON media_attachments BEGIN
  UPDATE media SET state = 'attached' WHERE id = new.media_id;
END;

CREATE TRIGGER media_attachments_after_delete AFTER DELETE ON media_attachments BEGIN
  UPDATE media SET state = 'detached'
  WHERE id = old.media_id AND NOT EXISTS (SELECT 1 FROM media_attachments WHERE media_id = old.media_id);
END;

CREATE TRIGGER people_detach_media AFTER DELETE ON people BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'person' AND resource_id = old.id;
END;
