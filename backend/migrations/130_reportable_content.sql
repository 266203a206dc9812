-- SQLite cannot drop a CHECK constraint in place. The API's schema now lists the types that can be reported.
CREATE TABLE new_reports (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  reporter_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  -- The account that wrote the content, or the reported member. NULL when no single account did.
  reported_user_id TEXT REFERENCES users (id) ON DELETE CASCADE,
  resource_type TEXT NOT NULL,
  resource_id TEXT NOT NULL,
  reason TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (reporter_id, resource_id)
) STRICT;

INSERT INTO new_reports SELECT * FROM reports;
DROP TABLE reports;
ALTER TABLE new_reports RENAME TO reports;

CREATE INDEX reports_by_family ON reports (family_id);
CREATE INDEX reports_by_reported_user ON reports (reported_user_id);
