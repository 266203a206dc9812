CREATE TABLE posts (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  author_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  author_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  audience TEXT NOT NULL CHECK (audience IN ('all', 'selected')),
  is_memory INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX posts_by_family ON posts (family_id, created_at, seq);
CREATE INDEX posts_by_author ON posts (author_id);
CREATE INDEX posts_by_author_person ON posts (author_person_id, created_at, seq);

CREATE TABLE post_viewers (
  post_id TEXT NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER posts_detach_media AFTER DELETE ON posts BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'post' AND resource_id = old.id;
END;
