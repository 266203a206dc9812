-- A report of an account holder's death. The row outlives the waiting period, so that the holder can reverse it.
CREATE TABLE death_reports (
  person_id TEXT PRIMARY KEY REFERENCES people (id) ON DELETE CASCADE,
  reporter_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  confirmer_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  death_date TEXT NOT NULL,
  objection_token_hash TEXT NOT NULL UNIQUE,
  objection_deadline TEXT NOT NULL
) STRICT;
CREATE INDEX death_reports_by_reporter ON death_reports (reporter_id);
CREATE INDEX death_reports_by_confirmer ON death_reports (confirmer_id);
