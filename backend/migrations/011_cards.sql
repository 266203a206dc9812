CREATE TABLE cards (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  recipient_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('birthday', 'remembrance')),
  -- 'closed': the recipient died first. 'suspended': it has entries, and its recipient gets no cards at present.
  status TEXT NOT NULL CHECK (status IN ('scheduled', 'open', 'delivered', 'closed', 'suspended')),
  year INTEGER NOT NULL,
  -- The calendar date of the celebration, in the recipient's time zone.
  birthday TEXT NOT NULL,
  age INTEGER,
  opens_at TEXT NOT NULL,
  delivers_at TEXT NOT NULL,
  is_reminded INTEGER NOT NULL DEFAULT 0,
  guest_token TEXT NOT NULL UNIQUE
) STRICT;
CREATE INDEX cards_by_family ON cards (family_id, delivers_at, seq);
CREATE INDEX cards_by_recipient ON cards (recipient_person_id, delivers_at, seq);

CREATE TABLE card_entries (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  card_id TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('text', 'photo', 'voice', 'video', 'assistant')),
  author_id TEXT REFERENCES users (id) ON DELETE CASCADE,
  -- Whose entry it is: the author's own Person, or a profile that the author is a guardian of.
  author_person_id TEXT REFERENCES people (id) ON DELETE SET NULL,
  guest_name TEXT,
  guest_device_id TEXT,
  text TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX card_entries_by_card ON card_entries (card_id);
CREATE INDEX card_entries_by_author ON card_entries (author_id);
CREATE INDEX card_entries_by_author_person ON card_entries (author_person_id);
CREATE UNIQUE INDEX card_entries_assistant ON card_entries (card_id) WHERE kind = 'assistant';

CREATE TABLE card_thanks (
  card_id TEXT PRIMARY KEY REFERENCES cards (id) ON DELETE CASCADE,
  author_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX card_thanks_by_author ON card_thanks (author_id);

-- A guest has no account, so the link owns the upload.
CREATE TABLE card_guest_uploads (
  media_id TEXT PRIMARY KEY REFERENCES media (id) ON DELETE CASCADE,
  guest_token_hash TEXT NOT NULL
) STRICT;
CREATE INDEX card_guest_uploads_by_link ON card_guest_uploads (guest_token_hash);

CREATE TRIGGER card_entries_detach_media AFTER DELETE ON card_entries BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'cardEntry' AND resource_id = old.id;
END;
