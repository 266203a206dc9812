-- A row exists while the report is open.
CREATE TABLE reports (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  reporter_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  -- The account that wrote the content, or the reported member. NULL for a guest's card entry.
  reported_user_id TEXT REFERENCES users (id) ON DELETE CASCADE,
  resource_type TEXT NOT NULL CHECK (resource_type IN ('post', 'comment', 'message', 'cardEntry', 'person')),
  resource_id TEXT NOT NULL,
  reason TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (reporter_id, resource_id)
) STRICT;
CREATE INDEX reports_by_family ON reports (family_id);
CREATE INDEX reports_by_reported_user ON reports (reported_user_id);
