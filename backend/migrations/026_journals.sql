CREATE TABLE journals (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  owner_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  visibility TEXT NOT NULL CHECK (visibility IN ('private', 'shared', 'descendants')),
  template TEXT NOT NULL CHECK (template IN ('blank', 'recipe', 'travelLog', 'familyHistory')),
  revision INTEGER NOT NULL,
  -- Set on the copy that a save from a stale revision creates.
  is_conflict_copy INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  body_text TEXT NOT NULL,
  -- Sanitized. A photo is <img data-media-id="…" />.
  body_html TEXT NOT NULL
) STRICT;
CREATE INDEX journals_by_family ON journals (family_id, updated_at, seq);
CREATE INDEX journals_by_owner ON journals (owner_id);
CREATE INDEX journals_by_owner_person ON journals (owner_person_id, updated_at, seq);
CREATE INDEX journals_for_descendants ON journals (family_id) WHERE visibility = 'descendants';

CREATE TRIGGER journals_detach_media AFTER DELETE ON journals BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'journal' AND resource_id = old.id;
END;

-- Parent edges added since the owner's last save by someone who was neither the owner nor a reader.
CREATE TABLE journal_ignored_edges (
  journal_id TEXT NOT NULL REFERENCES journals (id) ON DELETE CASCADE,
  relationship_id TEXT NOT NULL REFERENCES relationships (id) ON DELETE CASCADE,
  PRIMARY KEY (journal_id, relationship_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX journal_ignored_edges_by_relationship ON journal_ignored_edges (relationship_id);

-- Keeps a journal's readers as they were before two people were merged, until the owner's next save.
CREATE TABLE journal_reader_overrides (
  journal_id TEXT NOT NULL REFERENCES journals (id) ON DELETE CASCADE,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  is_reader INTEGER NOT NULL,
  PRIMARY KEY (journal_id, person_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX journal_reader_overrides_by_person ON journal_reader_overrides (person_id);
