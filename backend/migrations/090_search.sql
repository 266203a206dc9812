-- One external-content FTS5 index for each searchable table. The first column scopes a query to one family or
-- conversation. Results are ordered by age, never by bm25, whose statistics would depend on hidden rows; so no
-- column sizes are kept. "secure-delete" removes a deleted row's words from the index at once.

CREATE VIRTUAL TABLE people_search USING fts5 (
  family_id, name,
  content = 'people', content_rowid = 'seq', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2'
);
INSERT INTO people_search (people_search, rank) VALUES ('secure-delete', 1);
INSERT INTO people_search (people_search) VALUES ('rebuild');

CREATE TRIGGER people_search_insert AFTER INSERT ON people BEGIN
  INSERT INTO people_search (rowid, family_id, name) VALUES (new.seq, new.family_id, new.name);
END;
CREATE TRIGGER people_search_delete AFTER DELETE ON people BEGIN
  INSERT INTO people_search (people_search, rowid, family_id, name)
  VALUES ('delete', old.seq, old.family_id, old.name);
END;
CREATE TRIGGER people_search_update AFTER UPDATE OF family_id, name ON people
WHEN old.name <> new.name OR old.family_id <> new.family_id BEGIN
  INSERT INTO people_search (people_search, rowid, family_id, name)
  VALUES ('delete', old.seq, old.family_id, old.name);
  INSERT INTO people_search (rowid, family_id, name) VALUES (new.seq, new.family_id, new.name);
END;

CREATE VIRTUAL TABLE posts_search USING fts5 (
  family_id, text,
  content = 'posts', content_rowid = 'seq', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2'
);
INSERT INTO posts_search (posts_search, rank) VALUES ('secure-delete', 1);
INSERT INTO posts_search (posts_search) VALUES ('rebuild');

CREATE TRIGGER posts_search_insert AFTER INSERT ON posts BEGIN
  INSERT INTO posts_search (rowid, family_id, text) VALUES (new.seq, new.family_id, new.text);
END;
CREATE TRIGGER posts_search_delete AFTER DELETE ON posts BEGIN
  INSERT INTO posts_search (posts_search, rowid, family_id, text)
  VALUES ('delete', old.seq, old.family_id, old.text);
END;
CREATE TRIGGER posts_search_update AFTER UPDATE OF family_id, text ON posts BEGIN
  INSERT INTO posts_search (posts_search, rowid, family_id, text)
  VALUES ('delete', old.seq, old.family_id, old.text);
  INSERT INTO posts_search (rowid, family_id, text) VALUES (new.seq, new.family_id, new.text);
END;

CREATE VIRTUAL TABLE answers_search USING fts5 (
  family_id, text,
  content = 'answers', content_rowid = 'seq', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2'
);
INSERT INTO answers_search (answers_search, rank) VALUES ('secure-delete', 1);
INSERT INTO answers_search (answers_search) VALUES ('rebuild');

CREATE TRIGGER answers_search_insert AFTER INSERT ON answers BEGIN
  INSERT INTO answers_search (rowid, family_id, text) VALUES (new.seq, new.family_id, new.text);
END;
CREATE TRIGGER answers_search_delete AFTER DELETE ON answers BEGIN
  INSERT INTO answers_search (answers_search, rowid, family_id, text)
  VALUES ('delete', old.seq, old.family_id, old.text);
END;
CREATE TRIGGER answers_search_update AFTER UPDATE OF family_id, text ON answers BEGIN
  INSERT INTO answers_search (answers_search, rowid, family_id, text)
  VALUES ('delete', old.seq, old.family_id, old.text);
  INSERT INTO answers_search (rowid, family_id, text) VALUES (new.seq, new.family_id, new.text);
END;

CREATE VIRTUAL TABLE journals_search USING fts5 (
  family_id, title, body_text,
  content = 'journals', content_rowid = 'seq', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2'
);
INSERT INTO journals_search (journals_search, rank) VALUES ('secure-delete', 1);
INSERT INTO journals_search (journals_search) VALUES ('rebuild');

CREATE TRIGGER journals_search_insert AFTER INSERT ON journals BEGIN
  INSERT INTO journals_search (rowid, family_id, title, body_text) VALUES (new.seq, new.family_id, new.title, new.body_text);
END;
CREATE TRIGGER journals_search_delete AFTER DELETE ON journals BEGIN
  INSERT INTO journals_search (journals_search, rowid, family_id, title, body_text)
  VALUES ('delete', old.seq, old.family_id, old.title, old.body_text);
END;
CREATE TRIGGER journals_search_update AFTER UPDATE OF family_id, title, body_text ON journals BEGIN
  INSERT INTO journals_search (journals_search, rowid, family_id, title, body_text)
  VALUES ('delete', old.seq, old.family_id, old.title, old.body_text);
  INSERT INTO journals_search (rowid, family_id, title, body_text) VALUES (new.seq, new.family_id, new.title, new.body_text);
END;

CREATE VIRTUAL TABLE events_search USING fts5 (
  family_id, title, place, notes,
  content = 'events', content_rowid = 'seq', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2'
);
INSERT INTO events_search (events_search, rank) VALUES ('secure-delete', 1);
INSERT INTO events_search (events_search) VALUES ('rebuild');

CREATE TRIGGER events_search_insert AFTER INSERT ON events BEGIN
  INSERT INTO events_search (rowid, family_id, title, place, notes) VALUES (new.seq, new.family_id, new.title, new.place, new.notes);
END;
CREATE TRIGGER events_search_delete AFTER DELETE ON events BEGIN
  INSERT INTO events_search (events_search, rowid, family_id, title, place, notes)
  VALUES ('delete', old.seq, old.family_id, old.title, old.place, old.notes);
END;
CREATE TRIGGER events_search_update AFTER UPDATE OF family_id, title, place, notes ON events BEGIN
  INSERT INTO events_search (events_search, rowid, family_id, title, place, notes)
  VALUES ('delete', old.seq, old.family_id, old.title, old.place, old.notes);
  INSERT INTO events_search (rowid, family_id, title, place, notes) VALUES (new.seq, new.family_id, new.title, new.place, new.notes);
END;

CREATE VIRTUAL TABLE trips_search USING fts5 (
  family_id, title,
  content = 'trips', content_rowid = 'seq', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2'
);
INSERT INTO trips_search (trips_search, rank) VALUES ('secure-delete', 1);
INSERT INTO trips_search (trips_search) VALUES ('rebuild');

CREATE TRIGGER trips_search_insert AFTER INSERT ON trips BEGIN
  INSERT INTO trips_search (rowid, family_id, title) VALUES (new.seq, new.family_id, new.title);
END;
CREATE TRIGGER trips_search_delete AFTER DELETE ON trips BEGIN
  INSERT INTO trips_search (trips_search, rowid, family_id, title)
  VALUES ('delete', old.seq, old.family_id, old.title);
END;
CREATE TRIGGER trips_search_update AFTER UPDATE OF family_id, title ON trips BEGIN
  INSERT INTO trips_search (trips_search, rowid, family_id, title)
  VALUES ('delete', old.seq, old.family_id, old.title);
  INSERT INTO trips_search (rowid, family_id, title) VALUES (new.seq, new.family_id, new.title);
END;

CREATE VIRTUAL TABLE messages_search USING fts5 (
  conversation_id, text,
  content = 'messages', content_rowid = 'seq', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2'
);
INSERT INTO messages_search (messages_search, rank) VALUES ('secure-delete', 1);
INSERT INTO messages_search (messages_search) VALUES ('rebuild');

CREATE TRIGGER messages_search_insert AFTER INSERT ON messages BEGIN
  INSERT INTO messages_search (rowid, conversation_id, text) VALUES (new.seq, new.conversation_id, new.text);
END;
CREATE TRIGGER messages_search_delete AFTER DELETE ON messages BEGIN
  INSERT INTO messages_search (messages_search, rowid, conversation_id, text)
  VALUES ('delete', old.seq, old.conversation_id, old.text);
END;
CREATE TRIGGER messages_search_update AFTER UPDATE OF conversation_id, text ON messages BEGIN
  INSERT INTO messages_search (messages_search, rowid, conversation_id, text)
  VALUES ('delete', old.seq, old.conversation_id, old.text);
  INSERT INTO messages_search (rowid, conversation_id, text) VALUES (new.seq, new.conversation_id, new.text);
END;
