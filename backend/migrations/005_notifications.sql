-- The source is the content that a notification concerns. Its visibility rule and its preview apply at read time.
CREATE TABLE notifications (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  family_id TEXT REFERENCES families (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  notification_group TEXT NOT NULL,
  actor_id TEXT REFERENCES users (id) ON DELETE CASCADE,
  person_id TEXT REFERENCES people (id) ON DELETE SET NULL,
  source_type TEXT NOT NULL,
  source_id TEXT NOT NULL,
  target_type TEXT NOT NULL,
  target_id TEXT NOT NULL,
  parameters TEXT NOT NULL,
  is_memory INTEGER NOT NULL,
  merge_key TEXT,
  count INTEGER NOT NULL DEFAULT 1,
  created_at TEXT NOT NULL,
  read_at TEXT
) STRICT;
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, seq);

CREATE TABLE disabled_notification_groups (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  notification_group TEXT NOT NULL,
  PRIMARY KEY (user_id, notification_group)
) STRICT, WITHOUT ROWID;
