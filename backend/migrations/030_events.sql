-- An event outlives its author's account while it has another host.
CREATE TABLE events (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  author_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  title TEXT NOT NULL,
  place TEXT NOT NULL,
  notes TEXT NOT NULL,
  starts_at TEXT NOT NULL,
  ends_at TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  is_all_day INTEGER NOT NULL,
  -- The first and the last day, in time_zone.
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL,
  audience TEXT NOT NULL CHECK (audience IN ('all', 'selected')),
  is_cancelled INTEGER NOT NULL DEFAULT 0,
  is_gift_exchange INTEGER NOT NULL,
  budget_note TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX events_by_family ON events (family_id, end_date, start_date);
CREATE INDEX events_by_author ON events (author_id);

CREATE TABLE event_hosts (
  seq INTEGER PRIMARY KEY,
  event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  UNIQUE (event_id, user_id)
) STRICT;
CREATE INDEX event_hosts_by_user ON event_hosts (user_id);

-- Only for the audience "selected", where it includes the hosts.
CREATE TABLE event_guests (
  event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  PRIMARY KEY (event_id, person_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX event_guests_by_person ON event_guests (person_id);

CREATE TABLE rsvps (
  event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  answer TEXT NOT NULL CHECK (answer IN ('yes', 'no', 'maybe', 'none')),
  set_by TEXT REFERENCES users (id) ON DELETE SET NULL,
  PRIMARY KEY (event_id, person_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX rsvps_by_person ON rsvps (person_id);
CREATE INDEX rsvps_by_setter ON rsvps (set_by);

CREATE TRIGGER events_delete_without_host AFTER DELETE ON event_hosts
WHEN NOT EXISTS (SELECT 1 FROM event_hosts WHERE event_id = old.event_id) BEGIN
  DELETE FROM events WHERE id = old.event_id;
END;

CREATE TRIGGER events_detach_media AFTER DELETE ON events BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'event' AND resource_id = old.id;
END;
