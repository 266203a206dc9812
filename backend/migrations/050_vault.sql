-- Each user's age identity, encrypted under the master key.
CREATE TABLE user_keys (
  user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  wrapped_identity BLOB NOT NULL
) STRICT;

CREATE TABLE vault_items (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  extension TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX vault_items_by_owner ON vault_items (owner_id, created_at, seq);

CREATE TRIGGER vault_items_detach_media AFTER DELETE ON vault_items BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'vaultItem' AND resource_id = old.id;
END;

-- The device key lets one session unlock the vault after the phone's own biometric check.
CREATE TABLE vault_sessions (
  session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  device_key_hash TEXT NOT NULL,
  unlocked_until TEXT NOT NULL
) STRICT;
