CREATE TABLE time_capsules (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  owner_person_id TEXT REFERENCES people (id) ON DELETE SET NULL,
  title TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('draft', 'sealed', 'open')),
  unlock_date TEXT NOT NULL,
  unlock_at TEXT NOT NULL,
  sealed_at TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX time_capsules_by_family ON time_capsules (family_id, created_at, seq);
CREATE INDEX time_capsules_by_owner ON time_capsules (owner_id);
CREATE INDEX time_capsules_by_owner_person ON time_capsules (owner_person_id);

CREATE TABLE time_capsule_recipients (
  time_capsule_id TEXT NOT NULL REFERENCES time_capsules (id) ON DELETE CASCADE,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  PRIMARY KEY (time_capsule_id, person_id)
) STRICT;
CREATE INDEX time_capsule_recipients_by_person ON time_capsule_recipients (person_id);

CREATE TABLE time_capsule_items (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  time_capsule_id TEXT NOT NULL REFERENCES time_capsules (id) ON DELETE CASCADE,
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  text TEXT NOT NULL
) STRICT;
CREATE INDEX time_capsule_items_by_capsule ON time_capsule_items (time_capsule_id);
CREATE INDEX time_capsule_items_by_owner ON time_capsule_items (owner_id);

CREATE TRIGGER time_capsule_items_detach_media AFTER DELETE ON time_capsule_items BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'timeCapsuleItem' AND resource_id = old.id;
END;
