-- Set by the most recent failed attempt. After the last attempt, run_at is '~', which sorts after every instant.
ALTER TABLE jobs ADD COLUMN last_error TEXT;

-- The last instant that a running server trusted. See services/operations/guardedClock.ts.
CREATE TABLE trusted_time (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  recorded_at TEXT NOT NULL
) STRICT;

-- The family, or for a vault file the user, whose storage limit the file counts toward. Set at its first attachment.
ALTER TABLE media ADD COLUMN storage_owner_id TEXT;
CREATE INDEX media_pending_by_owner ON media (owner_id) WHERE state IN ('uploading', 'uploaded');

-- The sum of media.bytes over the attached media of each storage_owner_id.
CREATE TABLE storage_usage (
  owner_id TEXT PRIMARY KEY,
  bytes INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TRIGGER media_update_storage_usage AFTER UPDATE OF state, storage_owner_id ON media BEGIN
  UPDATE storage_usage SET bytes = bytes - old.bytes WHERE owner_id = old.storage_owner_id AND old.state = 'attached';
  DELETE FROM storage_usage WHERE owner_id = old.storage_owner_id AND bytes = 0;
  INSERT INTO storage_usage (owner_id, bytes)
  SELECT new.storage_owner_id, new.bytes WHERE new.storage_owner_id IS NOT NULL AND new.state = 'attached'
  ON CONFLICT (owner_id) DO UPDATE SET bytes = bytes + excluded.bytes;
END;

CREATE TRIGGER media_delete_storage_usage AFTER DELETE ON media WHEN old.state = 'attached' BEGIN
  UPDATE storage_usage SET bytes = bytes - old.bytes WHERE owner_id = old.storage_owner_id;
  DELETE FROM storage_usage WHERE owner_id = old.storage_owner_id AND bytes = 0;
END;

-- A deleted account's id does not stay on its vault files while they wait for removal.
CREATE TRIGGER media_clear_storage_owner AFTER UPDATE OF owner_id ON media WHEN old.storage_owner_id = old.owner_id BEGIN
  UPDATE media SET storage_owner_id = new.owner_id WHERE id = new.id;
END;

UPDATE media SET storage_owner_id = (
  SELECT CASE resource_type
    WHEN 'person' THEN (SELECT family_id FROM people WHERE id = resource_id)
    WHEN 'post' THEN (SELECT family_id FROM posts WHERE id = resource_id)
    WHEN 'answer' THEN (SELECT family_id FROM answers WHERE id = resource_id)
    WHEN 'journal' THEN (SELECT family_id FROM journals WHERE id = resource_id)
    WHEN 'event' THEN (SELECT family_id FROM events WHERE id = resource_id)
    WHEN 'trip' THEN (SELECT family_id FROM trips WHERE id = resource_id)
    WHEN 'monthPhoto' THEN (SELECT family_id FROM month_photos WHERE id = resource_id)
    WHEN 'vaultItem' THEN (SELECT owner_id FROM vault_items WHERE id = resource_id)
    WHEN 'message' THEN (
      SELECT conversations.family_id FROM messages JOIN conversations ON conversations.id = conversation_id
      WHERE messages.id = resource_id)
    WHEN 'cardEntry' THEN (
      SELECT cards.family_id FROM card_entries JOIN cards ON cards.id = card_id WHERE card_entries.id = resource_id)
    WHEN 'wishItem' THEN (
      SELECT wish_lists.family_id FROM wish_items JOIN wish_lists ON wish_lists.id = wish_list_id
      WHERE wish_items.id = resource_id)
    WHEN 'timeCapsuleItem' THEN (
      SELECT time_capsules.family_id FROM time_capsule_items JOIN time_capsules ON time_capsules.id = time_capsule_id
      WHERE time_capsule_items.id = resource_id)
  END FROM media_attachments WHERE media_id = media.id
) WHERE state = 'attached';
