-- format_search_terms now folds more letters, joins words at apostrophes and splits scripts without spaces, so every
-- index is filled again. Posts, comments, answers and journals also store a term for their author.

INSERT INTO people_search (people_search) VALUES ('delete-all');
INSERT INTO people_search (rowid, terms)
SELECT people.seq + iif(people.kind = 'placeholder', 1 << 40, 0), format_search_terms(people.family_id, people.name)
FROM people ORDER BY 1;

INSERT INTO events_search (events_search) VALUES ('delete-all');
INSERT INTO events_search (rowid, terms)
SELECT events.seq, format_search_terms(events.family_id, events.title, events.place, events.notes)
FROM events ORDER BY 1;

INSERT INTO trips_search (trips_search) VALUES ('delete-all');
INSERT INTO trips_search (rowid, terms)
SELECT trips.seq, format_search_terms(trips.family_id, trips.title)
FROM trips ORDER BY 1;

INSERT INTO messages_search (messages_search) VALUES ('delete-all');
INSERT INTO messages_search (rowid, terms)
SELECT messages.seq, format_search_terms((SELECT family_id FROM conversations WHERE id = messages.conversation_id), messages.text)
FROM messages ORDER BY 1;

DROP TRIGGER posts_search_insert;
DROP TRIGGER posts_search_delete;
DROP TRIGGER posts_search_update;
INSERT INTO posts_search (posts_search) VALUES ('delete-all');
INSERT INTO posts_search (rowid, terms)
SELECT posts.seq, format_search_terms(posts.family_id, posts.text) || ' ' || format_author_term(posts.author_person_id)
FROM posts ORDER BY 1;
CREATE TRIGGER posts_search_insert AFTER INSERT ON posts BEGIN
  INSERT INTO posts_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.text) || ' ' || format_author_term(new.author_person_id));
END;
CREATE TRIGGER posts_search_delete AFTER DELETE ON posts BEGIN
  INSERT INTO posts_search (posts_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.text) || ' ' || format_author_term(old.author_person_id));
END;
CREATE TRIGGER posts_search_update AFTER UPDATE OF text, author_person_id, family_id ON posts
WHEN (old.text, old.author_person_id, old.family_id) IS NOT (new.text, new.author_person_id, new.family_id) BEGIN
  INSERT INTO posts_search (posts_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.text) || ' ' || format_author_term(old.author_person_id));
  INSERT INTO posts_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.text) || ' ' || format_author_term(new.author_person_id));
END;

DROP TRIGGER answers_search_insert;
DROP TRIGGER answers_search_delete;
DROP TRIGGER answers_search_update;
INSERT INTO answers_search (answers_search) VALUES ('delete-all');
INSERT INTO answers_search (rowid, terms)
SELECT answers.seq, format_search_terms(answers.family_id, answers.text) || ' ' || format_author_term(answers.author_person_id)
FROM answers ORDER BY 1;
CREATE TRIGGER answers_search_insert AFTER INSERT ON answers BEGIN
  INSERT INTO answers_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.text) || ' ' || format_author_term(new.author_person_id));
END;
CREATE TRIGGER answers_search_delete AFTER DELETE ON answers BEGIN
  INSERT INTO answers_search (answers_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.text) || ' ' || format_author_term(old.author_person_id));
END;
CREATE TRIGGER answers_search_update AFTER UPDATE OF text, author_person_id, family_id ON answers
WHEN (old.text, old.author_person_id, old.family_id) IS NOT (new.text, new.author_person_id, new.family_id) BEGIN
  INSERT INTO answers_search (answers_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.text) || ' ' || format_author_term(old.author_person_id));
  INSERT INTO answers_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.text) || ' ' || format_author_term(new.author_person_id));
END;

DROP TRIGGER journals_search_insert;
DROP TRIGGER journals_search_delete;
DROP TRIGGER journals_search_update;
INSERT INTO journals_search (journals_search) VALUES ('delete-all');
INSERT INTO journals_search (rowid, terms)
SELECT journals.seq, format_search_terms(journals.family_id, journals.title, journals.body_text) || ' ' || format_author_term(journals.owner_person_id)
FROM journals ORDER BY 1;
CREATE TRIGGER journals_search_insert AFTER INSERT ON journals BEGIN
  INSERT INTO journals_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.title, new.body_text) || ' ' || format_author_term(new.owner_person_id));
END;
CREATE TRIGGER journals_search_delete AFTER DELETE ON journals BEGIN
  INSERT INTO journals_search (journals_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.title, old.body_text) || ' ' || format_author_term(old.owner_person_id));
END;
CREATE TRIGGER journals_search_update AFTER UPDATE OF title, body_text, owner_person_id, family_id ON journals
WHEN (old.title, old.body_text, old.owner_person_id, old.family_id) IS NOT (new.title, new.body_text, new.owner_person_id, new.family_id) BEGIN
  INSERT INTO journals_search (journals_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.title, old.body_text) || ' ' || format_author_term(old.owner_person_id));
  INSERT INTO journals_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.title, new.body_text) || ' ' || format_author_term(new.owner_person_id));
END;

CREATE VIRTUAL TABLE comments_search USING fts5 (
  terms, content = '', columnsize = 0, detail = none, tokenize = ascii, prefix = '9 10 11 12 13 14 15 16'
);
INSERT INTO comments_search (comments_search, rank) VALUES ('secure-delete', 1);
INSERT INTO comments_search (rowid, terms)
SELECT comments.seq, format_search_terms((SELECT family_id FROM posts WHERE id = comments.post_id), comments.text) || ' ' || format_author_term(comments.author_person_id)
FROM comments ORDER BY 1;
CREATE TRIGGER comments_search_insert AFTER INSERT ON comments BEGIN
  INSERT INTO comments_search (rowid, terms)
  VALUES (new.seq, format_search_terms((SELECT family_id FROM posts WHERE id = new.post_id), new.text) || ' ' || format_author_term(new.author_person_id));
END;
CREATE TRIGGER comments_search_delete AFTER DELETE ON comments BEGIN
  INSERT INTO comments_search (comments_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms((SELECT family_id FROM posts WHERE id = old.post_id), old.text) || ' ' || format_author_term(old.author_person_id));
END;
CREATE TRIGGER comments_search_update AFTER UPDATE OF text, author_person_id, post_id ON comments
WHEN (old.text, old.author_person_id, old.post_id) IS NOT (new.text, new.author_person_id, new.post_id) BEGIN
  INSERT INTO comments_search (comments_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms((SELECT family_id FROM posts WHERE id = old.post_id), old.text) || ' ' || format_author_term(old.author_person_id));
  INSERT INTO comments_search (rowid, terms)
  VALUES (new.seq, format_search_terms((SELECT family_id FROM posts WHERE id = new.post_id), new.text) || ' ' || format_author_term(new.author_person_id));
END;

-- The cascade would delete the comments after their post, which comments_search_delete reads.
CREATE TRIGGER posts_delete_comments BEFORE DELETE ON posts BEGIN
  DELETE FROM comments WHERE post_id = old.id;
END;
