-- What happened, stored once for all recipients. The source is the content concerned: its visibility
-- rule and its preview apply at read time.
CREATE TABLE notification_events (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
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
  merge_key TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX notification_events_by_source ON notification_events (source_id);
CREATE INDEX notification_events_by_merge_key ON notification_events (merge_key) WHERE merge_key IS NOT NULL;
CREATE INDEX notification_events_by_actor ON notification_events (actor_id);
CREATE INDEX notification_events_by_person ON notification_events (person_id);
CREATE INDEX notification_events_by_family ON notification_events (family_id);

-- A merged notification covers the events with its merge key from first_event_seq to event_seq, and shows the last.
CREATE TABLE notifications (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  event_seq INTEGER NOT NULL REFERENCES notification_events (seq) ON DELETE CASCADE,
  first_event_seq INTEGER NOT NULL,
  merge_key TEXT,
  count INTEGER NOT NULL DEFAULT 1,
  is_memory INTEGER NOT NULL,
  started_at TEXT NOT NULL,
  created_at TEXT NOT NULL,
  read_at TEXT
) STRICT;
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, seq);
CREATE INDEX notifications_memories ON notifications (user_id, created_at, seq) WHERE is_memory = 1;
CREATE INDEX notifications_unread ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_by_event ON notifications (event_seq);
CREATE INDEX notifications_by_merge_key ON notifications (merge_key, user_id) WHERE merge_key IS NOT NULL;

CREATE TABLE disabled_notification_groups (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  notification_group TEXT NOT NULL,
  PRIMARY KEY (user_id, notification_group)
) STRICT, WITHOUT ROWID;

CREATE TABLE digest_items (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  event_seq INTEGER NOT NULL REFERENCES notification_events (seq) ON DELETE CASCADE,
  category TEXT NOT NULL CHECK (category IN ('posts', 'likes')),
  PRIMARY KEY (user_id, event_seq)
) STRICT, WITHOUT ROWID;
CREATE INDEX digest_items_by_event ON digest_items (event_seq);
