-- A trip outlives its author's account while another traveller has one.
CREATE TABLE trips (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  author_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  title TEXT NOT NULL,
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL,
  is_travellers_only INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX trips_by_family ON trips (family_id, end_date, start_date);
CREATE INDEX trips_by_author ON trips (author_id);

CREATE TABLE trip_travellers (
  seq INTEGER PRIMARY KEY,
  trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  UNIQUE (trip_id, person_id)
) STRICT;
CREATE INDEX trip_travellers_by_person ON trip_travellers (person_id);

CREATE TABLE trip_items (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
  author_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('flight', 'lodging', 'activity')),
  -- The airline of a flight, or the name of the lodging or activity.
  title TEXT NOT NULL,
  -- Local times are stored as they were typed, so they read the same under any version of the time zone rules.
  -- The instants are derived from them, for order and duration.
  local_start TEXT NOT NULL,
  start_time_zone TEXT NOT NULL,
  starts_at TEXT NOT NULL,
  local_end TEXT,
  end_time_zone TEXT NOT NULL,
  ends_at TEXT,
  detail TEXT NOT NULL,
  flight_number TEXT NOT NULL,
  departure_airport TEXT NOT NULL,
  departure_city TEXT NOT NULL,
  arrival_airport TEXT NOT NULL,
  arrival_city TEXT NOT NULL,
  address TEXT NOT NULL,
  confirmation_code TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX trip_items_by_trip ON trip_items (trip_id, starts_at);
CREATE INDEX trip_items_by_author ON trip_items (author_id);

-- Whose flight or lodging an item is. An activity has no rows: it belongs to every traveller.
CREATE TABLE trip_item_people (
  trip_item_id TEXT NOT NULL REFERENCES trip_items (id) ON DELETE CASCADE,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  PRIMARY KEY (trip_item_id, person_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX trip_item_people_by_person ON trip_item_people (person_id);

CREATE TRIGGER trips_delete_with_only_account BEFORE DELETE ON users BEGIN
  DELETE FROM trips WHERE author_id = old.id AND NOT EXISTS (
    SELECT 1 FROM trip_travellers JOIN people ON people.id = person_id
    WHERE trip_id = trips.id AND people.user_id <> old.id);
END;

CREATE TRIGGER trips_detach_media AFTER DELETE ON trips BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'trip' AND resource_id = old.id;
END;
