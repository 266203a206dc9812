-- What the assistant remembers of one member in one conversation, as JSON, so that it understands a follow-up.
CREATE TABLE assistant_states (
  conversation_id TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  state TEXT NOT NULL,
  PRIMARY KEY (conversation_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX assistant_states_by_user ON assistant_states (user_id);
