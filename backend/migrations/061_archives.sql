CREATE TABLE archives (
  id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL UNIQUE REFERENCES users (id) ON DELETE CASCADE,
  progress REAL NOT NULL DEFAULT 0,
  -- A JSON array with the plaintext size of each part.
  part_sizes TEXT NOT NULL DEFAULT '[]',
  -- NULL while the archive is being built.
  expires_at TEXT
) STRICT;

-- Expiry, replacement and account deletion all remove the row, and this removes the files.
CREATE TRIGGER archives_remove_files AFTER DELETE ON archives BEGIN
  INSERT INTO jobs (type, payload, run_at) VALUES ('archives.removeFiles', json_object('archiveId', old.id), '');
END;
