-- One contentless FTS5 index for each searchable table. format_search_terms (db/searchTerms.ts) starts every term
-- with the first 8 characters of the family's id, so a query reads no other family's entries. The prefix indexes of
-- 9 to 16 characters let a query of 1 to 8 letters stop at its last result. "secure-delete" removes a deleted row's
-- words at once.

-- A placeholder's rowid is its seq plus 2^40, so that matches come out with the profiles first.
DROP TRIGGER people_search_insert;
DROP TRIGGER people_search_delete;
DROP TRIGGER people_search_update;
DROP TABLE people_search;
CREATE VIRTUAL TABLE people_search USING fts5 (
  terms, content = '', columnsize = 0, detail = none, tokenize = ascii, prefix = '9 10 11 12 13 14 15 16'
);
INSERT INTO people_search (people_search, rank) VALUES ('secure-delete', 1);
INSERT INTO people_search (rowid, terms)
SELECT people.seq + iif(people.kind = 'placeholder', 1 << 40, 0), format_search_terms(people.family_id, people.name)
FROM people ORDER BY 1;

CREATE TRIGGER people_search_insert AFTER INSERT ON people BEGIN
  INSERT INTO people_search (rowid, terms)
  VALUES (new.seq + iif(new.kind = 'placeholder', 1 << 40, 0), format_search_terms(new.family_id, new.name));
END;
CREATE TRIGGER people_search_delete AFTER DELETE ON people BEGIN
  INSERT INTO people_search (people_search, rowid, terms)
  VALUES ('delete', old.seq + iif(old.kind = 'placeholder', 1 << 40, 0), format_search_terms(old.family_id, old.name));
END;
CREATE TRIGGER people_search_update AFTER UPDATE OF name, kind, family_id ON people
WHEN (old.name, old.kind, old.family_id) <> (new.name, new.kind, new.family_id) BEGIN
  INSERT INTO people_search (people_search, rowid, terms)
  VALUES ('delete', old.seq + iif(old.kind = 'placeholder', 1 << 40, 0), format_search_terms(old.family_id, old.name));
  INSERT INTO people_search (rowid, terms)
  VALUES (new.seq + iif(new.kind = 'placeholder', 1 << 40, 0), format_search_terms(new.family_id, new.name));
END;

DROP TRIGGER posts_search_insert;
DROP TRIGGER posts_search_delete;
DROP TRIGGER posts_search_update;
DROP TABLE posts_search;
CREATE VIRTUAL TABLE posts_search USING fts5 (
  terms, content = '', columnsize = 0, detail = none, tokenize = ascii, prefix = '9 10 11 12 13 14 15 16'
);
INSERT INTO posts_search (posts_search, rank) VALUES ('secure-delete', 1);
INSERT INTO posts_search (rowid, terms)
SELECT posts.seq, format_search_terms(posts.family_id, posts.text)
FROM posts ORDER BY seq;

CREATE TRIGGER posts_search_insert AFTER INSERT ON posts BEGIN
  INSERT INTO posts_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.text));
END;
CREATE TRIGGER posts_search_delete AFTER DELETE ON posts BEGIN
  INSERT INTO posts_search (posts_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.text));
END;
CREATE TRIGGER posts_search_update AFTER UPDATE OF text, family_id ON posts
WHEN (old.text, old.family_id) <> (new.text, new.family_id) BEGIN
  INSERT INTO posts_search (posts_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.text));
  INSERT INTO posts_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.text));
END;

DROP TRIGGER answers_search_insert;
DROP TRIGGER answers_search_delete;
DROP TRIGGER answers_search_update;
DROP TABLE answers_search;
CREATE VIRTUAL TABLE answers_search USING fts5 (
  terms, content = '', columnsize = 0, detail = none, tokenize = ascii, prefix = '9 10 11 12 13 14 15 16'
);
INSERT INTO answers_search (answers_search, rank) VALUES ('secure-delete', 1);
INSERT INTO answers_search (rowid, terms)
SELECT answers.seq, format_search_terms(answers.family_id, answers.text)
FROM answers ORDER BY seq;

CREATE TRIGGER answers_search_insert AFTER INSERT ON answers BEGIN
  INSERT INTO answers_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.text));
END;
CREATE TRIGGER answers_search_delete AFTER DELETE ON answers BEGIN
  INSERT INTO answers_search (answers_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.text));
END;
CREATE TRIGGER answers_search_update AFTER UPDATE OF text, family_id ON answers
WHEN (old.text, old.family_id) <> (new.text, new.family_id) BEGIN
  INSERT INTO answers_search (answers_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.text));
  INSERT INTO answers_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.text));
END;

-- Journals are few and long, and every save indexes one again, so they have fewer prefix indexes.
DROP TRIGGER journals_search_insert;
DROP TRIGGER journals_search_delete;
DROP TRIGGER journals_search_update;
DROP TABLE journals_search;
CREATE VIRTUAL TABLE journals_search USING fts5 (
  terms, content = '', columnsize = 0, detail = none, tokenize = ascii, prefix = '9 10 11'
);
INSERT INTO journals_search (journals_search, rank) VALUES ('secure-delete', 1);
INSERT INTO journals_search (rowid, terms)
SELECT journals.seq, format_search_terms(journals.family_id, journals.title, journals.body_text)
FROM journals ORDER BY seq;

CREATE TRIGGER journals_search_insert AFTER INSERT ON journals BEGIN
  INSERT INTO journals_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.title, new.body_text));
END;
CREATE TRIGGER journals_search_delete AFTER DELETE ON journals BEGIN
  INSERT INTO journals_search (journals_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.title, old.body_text));
END;
CREATE TRIGGER journals_search_update AFTER UPDATE OF title, body_text, family_id ON journals
WHEN (old.title, old.body_text, old.family_id) <> (new.title, new.body_text, new.family_id) BEGIN
  INSERT INTO journals_search (journals_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.title, old.body_text));
  INSERT INTO journals_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.title, new.body_text));
END;

DROP TRIGGER events_search_insert;
DROP TRIGGER events_search_delete;
DROP TRIGGER events_search_update;
DROP TABLE events_search;
CREATE VIRTUAL TABLE events_search USING fts5 (
  terms, content = '', columnsize = 0, detail = none, tokenize = ascii, prefix = '9 10 11 12 13 14 15 16'
);
INSERT INTO events_search (events_search, rank) VALUES ('secure-delete', 1);
INSERT INTO events_search (rowid, terms)
SELECT events.seq, format_search_terms(events.family_id, events.title, events.place, events.notes)
FROM events ORDER BY seq;

CREATE TRIGGER events_search_insert AFTER INSERT ON events BEGIN
  INSERT INTO events_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.title, new.place, new.notes));
END;
CREATE TRIGGER events_search_delete AFTER DELETE ON events BEGIN
  INSERT INTO events_search (events_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.title, old.place, old.notes));
END;
CREATE TRIGGER events_search_update AFTER UPDATE OF title, place, notes, family_id ON events
WHEN (old.title, old.place, old.notes, old.family_id) <> (new.title, new.place, new.notes, new.family_id) BEGIN
  INSERT INTO events_search (events_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.title, old.place, old.notes));
  INSERT INTO events_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.title, new.place, new.notes));
END;

DROP TRIGGER trips_search_insert;
DROP TRIGGER trips_search_delete;
DROP TRIGGER trips_search_update;
DROP TABLE trips_search;
CREATE VIRTUAL TABLE trips_search USING fts5 (
  terms, content = '', columnsize = 0, detail = none, tokenize = ascii, prefix = '9 10 11 12 13 14 15 16'
);
INSERT INTO trips_search (trips_search, rank) VALUES ('secure-delete', 1);
INSERT INTO trips_search (rowid, terms)
SELECT trips.seq, format_search_terms(trips.family_id, trips.title)
FROM trips ORDER BY seq;

CREATE TRIGGER trips_search_insert AFTER INSERT ON trips BEGIN
  INSERT INTO trips_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.title));
END;
CREATE TRIGGER trips_search_delete AFTER DELETE ON trips BEGIN
  INSERT INTO trips_search (trips_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.title));
END;
CREATE TRIGGER trips_search_update AFTER UPDATE OF title, family_id ON trips
WHEN (old.title, old.family_id) <> (new.title, new.family_id) BEGIN
  INSERT INTO trips_search (trips_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms(old.family_id, old.title));
  INSERT INTO trips_search (rowid, terms)
  VALUES (new.seq, format_search_terms(new.family_id, new.title));
END;

DROP TRIGGER messages_search_insert;
DROP TRIGGER messages_search_delete;
DROP TRIGGER messages_search_update;
DROP TABLE messages_search;
CREATE VIRTUAL TABLE messages_search USING fts5 (
  terms, content = '', columnsize = 0, detail = none, tokenize = ascii, prefix = '9 10 11 12 13 14 15 16'
);
INSERT INTO messages_search (messages_search, rank) VALUES ('secure-delete', 1);
INSERT INTO messages_search (rowid, terms)
SELECT messages.seq, format_search_terms((SELECT family_id FROM conversations WHERE id = messages.conversation_id), messages.text)
FROM messages ORDER BY seq;

CREATE TRIGGER messages_search_insert AFTER INSERT ON messages BEGIN
  INSERT INTO messages_search (rowid, terms)
  VALUES (new.seq, format_search_terms((SELECT family_id FROM conversations WHERE id = new.conversation_id), new.text));
END;
CREATE TRIGGER messages_search_delete AFTER DELETE ON messages BEGIN
  INSERT INTO messages_search (messages_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms((SELECT family_id FROM conversations WHERE id = old.conversation_id), old.text));
END;
CREATE TRIGGER messages_search_update AFTER UPDATE OF text, conversation_id ON messages
WHEN (old.text, old.conversation_id) <> (new.text, new.conversation_id) BEGIN
  INSERT INTO messages_search (messages_search, rowid, terms)
  VALUES ('delete', old.seq, format_search_terms((SELECT family_id FROM conversations WHERE id = old.conversation_id), old.text));
  INSERT INTO messages_search (rowid, terms)
  VALUES (new.seq, format_search_terms((SELECT family_id FROM conversations WHERE id = new.conversation_id), new.text));
END;

-- The cascade would delete the messages after their conversation, which messages_search_delete reads.
CREATE TRIGGER conversations_delete_messages BEFORE DELETE ON conversations BEGIN
  DELETE FROM messages WHERE conversation_id = old.id;
END;
