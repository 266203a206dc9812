CREATE TABLE posts (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  author_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  author_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  audience TEXT NOT NULL CHECK (audience IN ('all', 'selected')),
  is_memory INTEGER NOT NULL,
  has_media INTEGER NOT NULL DEFAULT 0,
  -- Maintained by the triggers on likes. It ignores blocks, so it ranks posts and is never shown.
  like_count INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  edited_at TEXT
) STRICT;
CREATE INDEX posts_by_family ON posts (family_id, created_at, seq);
CREATE INDEX posts_with_media ON posts (family_id, created_at, seq) WHERE has_media;
CREATE INDEX posts_by_like_count ON posts (family_id, like_count DESC, created_at, seq) WHERE has_media;
CREATE INDEX posts_memories ON posts (family_id, created_at, seq) WHERE is_memory;
CREATE INDEX posts_by_author ON posts (author_id);
CREATE INDEX posts_by_author_person ON posts (author_person_id, created_at, seq);

CREATE TABLE post_viewers (
  post_id TEXT NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX post_viewers_by_user ON post_viewers (user_id);

CREATE TABLE likes (
  post_id TEXT NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
  author_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  author_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  PRIMARY KEY (post_id, author_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX likes_by_author ON likes (author_id);
CREATE INDEX likes_by_author_person ON likes (author_person_id);

CREATE TRIGGER likes_count_insert AFTER INSERT ON likes BEGIN
  UPDATE posts SET like_count = like_count + 1 WHERE id = new.post_id;
END;
CREATE TRIGGER likes_count_delete AFTER DELETE ON likes BEGIN
  UPDATE posts SET like_count = like_count - 1 WHERE id = old.post_id;
END;

CREATE TABLE comments (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  post_id TEXT NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
  author_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  author_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  created_at TEXT NOT NULL,
  edited_at TEXT
) STRICT;
-- author_id lets the feed count a viewer's visible comments from the index alone.
CREATE INDEX comments_by_post ON comments (post_id, created_at, seq, author_id);
CREATE INDEX comments_by_author ON comments (author_id);
CREATE INDEX comments_by_author_person ON comments (author_person_id);

CREATE TRIGGER posts_detach_media AFTER DELETE ON posts BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'post' AND resource_id = old.id;
END;
