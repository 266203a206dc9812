-- A direct conversation names its two members, the lower user id first. The family's own names nobody.
CREATE TABLE conversations (
  id TEXT PRIMARY KEY,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('direct', 'family')),
  first_user_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  first_person_id TEXT REFERENCES people (id) ON DELETE SET NULL,
  second_user_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  second_person_id TEXT REFERENCES people (id) ON DELETE SET NULL,
  UNIQUE (first_user_id, family_id, second_user_id)
) STRICT;
CREATE INDEX conversations_by_family ON conversations (family_id, kind);
CREATE INDEX conversations_by_second_user ON conversations (second_user_id, family_id);
CREATE INDEX conversations_by_first_person ON conversations (first_person_id);
CREATE INDEX conversations_by_second_person ON conversations (second_person_id);

INSERT INTO conversations (id, family_id, kind) SELECT lower(hex(randomblob(16))), id, 'family' FROM families;

CREATE TRIGGER families_create_conversation AFTER INSERT ON families BEGIN
  INSERT INTO conversations (id, family_id, kind) VALUES (lower(hex(randomblob(16))), new.id, 'family');
END;

-- An assistant's reply has the asker as its author, so blocking and account deletion treat it like the question.
-- AUTOINCREMENT keeps a new message from reusing the `seq` of a deleted one that a read marker points at.
CREATE TABLE messages (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  conversation_id TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
  author_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  author_person_id TEXT REFERENCES people (id) ON DELETE SET NULL,
  is_assistant INTEGER NOT NULL,
  client_id TEXT,
  text TEXT NOT NULL,
  link TEXT,
  -- For an assistant's reply: the resources that it was made from, as JSON.
  sources TEXT,
  sent_at TEXT NOT NULL
) STRICT;
CREATE INDEX messages_by_conversation ON messages (conversation_id, sent_at, seq);
CREATE INDEX messages_by_author ON messages (author_id, conversation_id);
CREATE INDEX messages_by_author_person ON messages (author_person_id);
CREATE UNIQUE INDEX messages_by_client_id ON messages (client_id, author_id) WHERE client_id IS NOT NULL;

CREATE TRIGGER messages_detach_media AFTER DELETE ON messages BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'message' AND resource_id = old.id;
END;

-- The read marker is the position (sent_at, seq) of the last message read.
CREATE TABLE conversation_states (
  conversation_id TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  read_sent_at TEXT NOT NULL DEFAULT '',
  read_seq INTEGER NOT NULL DEFAULT 0,
  is_muted INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (conversation_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX conversation_states_by_user ON conversation_states (user_id);
