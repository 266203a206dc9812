-- The users who have edited a chapter. Their archive keeps it after a guardianship ends.
CREATE TABLE chapter_editors (
  chapter_id TEXT NOT NULL REFERENCES biography_chapters (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  PRIMARY KEY (chapter_id, user_id)
) STRICT;
CREATE INDEX chapter_editors_by_user ON chapter_editors (user_id);

INSERT INTO chapter_editors (chapter_id, user_id)
SELECT id, user_id FROM biography_chapters JOIN guardians USING (person_id) WHERE revision > 1;

CREATE INDEX archive_snapshots_by_record ON archive_snapshots (section, record_id);
