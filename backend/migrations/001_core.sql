-- Instants are ISO 8601 text in UTC, so they sort as text. `seq` records insertion order and never leaves the server.

CREATE TABLE credentials (
  id TEXT PRIMARY KEY,
  password_hash TEXT
) STRICT;

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  auth_id TEXT NOT NULL UNIQUE REFERENCES credentials (id),
  email TEXT NOT NULL UNIQUE,
  time_zone TEXT NOT NULL,
  theme TEXT NOT NULL DEFAULT 'classic' CHECK (theme IN ('classic', 'warm')),
  discoverable_by_email INTEGER NOT NULL DEFAULT 0,
  digest_mode INTEGER NOT NULL DEFAULT 0,
  is_digest_mail_enabled INTEGER NOT NULL DEFAULT 1,
  premium_until TEXT,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  token_hash TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  device_name TEXT NOT NULL,
  identity_confirmed_at TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE blocks (
  blocker_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  blocked_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

CREATE TABLE families (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  -- Maintained by the triggers on people.
  person_count INTEGER NOT NULL DEFAULT 0,
  created_by TEXT REFERENCES users (id) ON DELETE SET NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE INDEX families_by_creator ON families (created_by);

-- A row with a user_id is that account's membership of the family.
CREATE TABLE people (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  user_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  former_user_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  is_admin INTEGER NOT NULL DEFAULT 0,
  kind TEXT NOT NULL CHECK (kind IN ('member', 'child', 'pet', 'memorial', 'placeholder')),
  name TEXT NOT NULL,
  bio TEXT NOT NULL DEFAULT '',
  birth_date TEXT,
  death_date TEXT,
  is_deceased INTEGER NOT NULL DEFAULT 0,
  -- Set while a report of the account holder's death awaits confirmation; pauses cards and reminders.
  death_reported_at TEXT,
  is_pet_card_enabled INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX people_by_family ON people (family_id, kind);
CREATE UNIQUE INDEX people_by_user ON people (user_id, family_id) WHERE user_id IS NOT NULL;
CREATE INDEX people_members ON people (family_id, user_id) WHERE user_id IS NOT NULL;
CREATE INDEX people_by_former_user ON people (former_user_id, family_id) WHERE former_user_id IS NOT NULL;

CREATE TRIGGER people_count_insert AFTER INSERT ON people BEGIN
  UPDATE families SET person_count = person_count + 1 WHERE id = new.family_id;
END;
CREATE TRIGGER people_count_delete AFTER DELETE ON people BEGIN
  UPDATE families SET person_count = person_count - 1 WHERE id = old.family_id;
END;

CREATE TABLE guardians (
  seq INTEGER PRIMARY KEY,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  UNIQUE (person_id, user_id)
) STRICT;
CREATE INDEX guardians_by_user ON guardians (user_id);

CREATE TABLE relationships (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('parent', 'partner')),
  from_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  to_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  couple_status TEXT CHECK (couple_status IN ('married', 'partnered', 'former')),
  created_by TEXT REFERENCES users (id) ON DELETE SET NULL,
  created_at TEXT NOT NULL,
  UNIQUE (from_person_id, to_person_id, type)
) STRICT;
CREATE INDEX relationships_by_family ON relationships (family_id);
CREATE INDEX relationships_by_creator ON relationships (created_by);
CREATE INDEX relationships_by_to_person ON relationships (to_person_id);

CREATE TABLE jobs (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  type TEXT NOT NULL,
  payload TEXT NOT NULL,
  key TEXT,
  -- The empty string sorts before every instant and means "due immediately".
  run_at TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX jobs_by_run_at ON jobs (run_at);
CREATE INDEX jobs_failing ON jobs (attempt_count) WHERE attempt_count >= 3;
CREATE UNIQUE INDEX jobs_by_key ON jobs (key) WHERE key IS NOT NULL;

CREATE TABLE idempotency_records (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  key TEXT NOT NULL,
  request_hash TEXT NOT NULL,
  status_code INTEGER NOT NULL,
  response TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (user_id, key)
) STRICT;
CREATE INDEX idempotency_records_by_age ON idempotency_records (created_at);
