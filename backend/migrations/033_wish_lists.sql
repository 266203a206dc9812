CREATE TABLE wish_lists (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  -- The account of person_id; NULL for a managed profile.
  owner_id TEXT REFERENCES users (id) ON DELETE CASCADE,
  created_by TEXT REFERENCES users (id) ON DELETE SET NULL,
  title TEXT NOT NULL,
  is_for_birthday INTEGER NOT NULL,
  event_id TEXT REFERENCES events (id) ON DELETE SET NULL,
  occasion TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX wish_lists_by_family ON wish_lists (family_id);
CREATE INDEX wish_lists_by_person ON wish_lists (person_id);
CREATE INDEX wish_lists_by_owner ON wish_lists (owner_id);
CREATE INDEX wish_lists_by_creator ON wish_lists (created_by);
CREATE INDEX wish_lists_by_event ON wish_lists (event_id);

CREATE TRIGGER wish_lists_follow_account AFTER UPDATE OF user_id ON people WHEN new.user_id IS NOT NULL BEGIN
  UPDATE wish_lists SET owner_id = new.user_id WHERE person_id = new.id;
END;

CREATE TABLE wish_items (
  id TEXT PRIMARY KEY,
  wish_list_id TEXT NOT NULL REFERENCES wish_lists (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  title TEXT NOT NULL,
  link TEXT,
  price_cents INTEGER,
  note TEXT NOT NULL,
  is_received INTEGER NOT NULL DEFAULT 0,
  thanked_at TEXT,
  thanks_message TEXT NOT NULL DEFAULT '',
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX wish_items_by_list ON wish_items (wish_list_id, position);

CREATE TRIGGER wish_items_detach_media AFTER DELETE ON wish_items BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'wishItem' AND resource_id = old.id;
END;

CREATE TABLE gift_ideas (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  author_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  author_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  link TEXT,
  price_cents INTEGER,
  note TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX gift_ideas_by_family ON gift_ideas (family_id);
CREATE INDEX gift_ideas_by_person ON gift_ideas (person_id);
CREATE INDEX gift_ideas_by_author ON gift_ideas (author_id);
CREATE INDEX gift_ideas_by_author_person ON gift_ideas (author_person_id);

-- Claims have a table of their own, so that a claim changes no row that the owner can read.
CREATE TABLE gift_claims (
  seq INTEGER PRIMARY KEY,
  wish_item_id TEXT UNIQUE REFERENCES wish_items (id) ON DELETE CASCADE,
  gift_idea_id TEXT UNIQUE REFERENCES gift_ideas (id) ON DELETE CASCADE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  claimer_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  CHECK ((wish_item_id IS NULL) <> (gift_idea_id IS NULL))
) STRICT;
CREATE INDEX gift_claims_by_claimer ON gift_claims (claimer_id, family_id);
CREATE INDEX gift_claims_by_family ON gift_claims (family_id);
