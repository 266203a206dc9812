CREATE TABLE answers (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  prompt_id TEXT NOT NULL,
  theme TEXT NOT NULL CHECK (theme IN ('childhood', 'school', 'work', 'love', 'parenting')),
  subject_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  author_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  author_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX answers_by_family ON answers (family_id, created_at, seq);
CREATE INDEX answers_by_prompt ON answers (family_id, prompt_id, created_at, seq);
CREATE INDEX answers_by_subject ON answers (subject_person_id, prompt_id, author_id);
CREATE INDEX answers_by_author ON answers (author_id);
CREATE INDEX answers_by_author_person ON answers (author_person_id);

CREATE TRIGGER answers_detach_media AFTER DELETE ON answers BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'answer' AND resource_id = old.id;
END;

-- Derived from answers by the triggers below, which also follow cascades and merges; hence no foreign keys.
CREATE TABLE answer_counts (
  family_id TEXT NOT NULL,
  subject_person_id TEXT NOT NULL,
  author_id TEXT NOT NULL,
  answer_count INTEGER NOT NULL,
  PRIMARY KEY (family_id, subject_person_id, author_id)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER answers_count_insert AFTER INSERT ON answers BEGIN
  INSERT INTO answer_counts VALUES (new.family_id, new.subject_person_id, new.author_id, 1)
  ON CONFLICT DO UPDATE SET answer_count = answer_count + 1;
END;
CREATE TRIGGER answers_count_delete AFTER DELETE ON answers BEGIN
  UPDATE answer_counts SET answer_count = answer_count - 1
  WHERE (family_id, subject_person_id, author_id) = (old.family_id, old.subject_person_id, old.author_id);
END;
CREATE TRIGGER answers_count_update AFTER UPDATE OF subject_person_id ON answers BEGIN
  UPDATE answer_counts SET answer_count = answer_count - 1
  WHERE (family_id, subject_person_id, author_id) = (old.family_id, old.subject_person_id, old.author_id);
  INSERT INTO answer_counts VALUES (new.family_id, new.subject_person_id, new.author_id, 1)
  ON CONFLICT DO UPDATE SET answer_count = answer_count + 1;
END;
CREATE TRIGGER answer_counts_delete_empty AFTER UPDATE ON answer_counts WHEN new.answer_count = 0 BEGIN
  DELETE FROM answer_counts
  WHERE (family_id, subject_person_id, author_id) = (new.family_id, new.subject_person_id, new.author_id);
END;

-- "Ask a relative". The row goes when the recipient answers.
CREATE TABLE prompt_requests (
  seq INTEGER PRIMARY KEY,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  prompt_id TEXT NOT NULL,
  author_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  recipient_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  UNIQUE (recipient_id, family_id, prompt_id, author_id)
) STRICT;
CREATE INDEX prompt_requests_by_family ON prompt_requests (family_id);
CREATE INDEX prompt_requests_by_author ON prompt_requests (author_id);

-- A chapter without a row follows the answers. Its first edit, or the start of the review, stores it.
CREATE TABLE biography_chapters (
  id TEXT PRIMARY KEY,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  theme TEXT NOT NULL,
  title TEXT NOT NULL,
  revision INTEGER NOT NULL DEFAULT 1,
  is_in_review INTEGER NOT NULL DEFAULT 0,
  UNIQUE (person_id, theme)
) STRICT;

-- An answer's copy in a stored chapter. An answer without a row is offered for inclusion.
CREATE TABLE biography_sections (
  answer_id TEXT PRIMARY KEY REFERENCES answers (id) ON DELETE CASCADE,
  chapter_id TEXT NOT NULL REFERENCES biography_chapters (id) ON DELETE CASCADE,
  is_included INTEGER NOT NULL,
  text TEXT NOT NULL,
  -- The answer's text when it was copied. It differs from `text` after an edit here.
  source_text TEXT NOT NULL
) STRICT;
CREATE INDEX biography_sections_by_chapter ON biography_sections (chapter_id, is_included);

CREATE TABLE chapter_reviews (
  seq INTEGER PRIMARY KEY,
  chapter_id TEXT NOT NULL REFERENCES biography_chapters (id) ON DELETE CASCADE,
  author_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  author_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  -- Whether the reviewer was the subject or a guardian at the time.
  is_editor INTEGER NOT NULL,
  decision TEXT NOT NULL CHECK (decision IN ('approved', 'flagged')),
  note TEXT NOT NULL,
  UNIQUE (chapter_id, author_id)
) STRICT;
CREATE INDEX chapter_reviews_by_author ON chapter_reviews (author_id);
CREATE INDEX chapter_reviews_by_author_person ON chapter_reviews (author_person_id);

CREATE TRIGGER biography_chapters_reset_reviews AFTER UPDATE OF revision ON biography_chapters BEGIN
  DELETE FROM chapter_reviews WHERE chapter_id = new.id;
END;

CREATE TRIGGER biography_sections_revise_chapter AFTER DELETE ON biography_sections WHEN old.is_included BEGIN
  UPDATE biography_chapters SET revision = revision + 1 WHERE id = old.chapter_id;
END;
