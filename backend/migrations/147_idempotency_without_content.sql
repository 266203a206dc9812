-- A record keeps the id of the write's result, and none of its content. A repeat reads that resource again.
CREATE TABLE new_idempotency_records (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  key TEXT NOT NULL,
  -- NULL for a key that was cancelled before its write arrived.
  request_hash TEXT,
  result_id TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (user_id, key)
) STRICT;

INSERT INTO new_idempotency_records
SELECT user_id, key, request_hash, coalesce(response ->> 'id', response ->> 'familyId', ''), created_at
FROM idempotency_records;

DROP TABLE idempotency_records;
ALTER TABLE new_idempotency_records RENAME TO idempotency_records;
CREATE INDEX idempotency_records_by_age ON idempotency_records (created_at);
