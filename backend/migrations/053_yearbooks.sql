-- A yearbook is compiled when it is read. Only one member's own edits to it are stored.
CREATE TABLE yearbook_edits (
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  year INTEGER NOT NULL,
  -- Looked up among the year's photos at read time, so it may name one that is gone.
  cover_media_id TEXT,
  -- A JSON array.
  hidden_item_ids TEXT NOT NULL,
  PRIMARY KEY (owner_id, family_id, year)
) STRICT;
CREATE INDEX yearbook_edits_by_family ON yearbook_edits (family_id);
