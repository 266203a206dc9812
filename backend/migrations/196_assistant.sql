-- ISO numbering: 1 is Monday and 7 is Sunday. The app keeps it equal to its calendar's.
ALTER TABLE users ADD COLUMN first_weekday INTEGER NOT NULL DEFAULT 7 CHECK (first_weekday BETWEEN 1 AND 7);

-- An assistant's reply can repeat its question's words, so it is deleted with the question.
ALTER TABLE messages ADD COLUMN question_id TEXT REFERENCES messages (id) ON DELETE CASCADE;
CREATE INDEX messages_by_question ON messages (question_id) WHERE question_id IS NOT NULL;

UPDATE messages AS reply SET question_id = (
  SELECT iif(text LIKE '@wren%' OR text LIKE '@ wren%', id, NULL) FROM messages AS question
  WHERE question.author_id = reply.author_id AND question.conversation_id = reply.conversation_id
    AND question.seq < reply.seq AND NOT question.is_assistant
  ORDER BY question.seq DESC LIMIT 1)
WHERE is_assistant;
