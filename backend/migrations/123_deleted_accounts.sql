-- Set from the time that an account is deleted until a job has removed its rows.
ALTER TABLE users ADD COLUMN is_deleted INTEGER NOT NULL DEFAULT 0;
CREATE INDEX users_deleted ON users (id) WHERE is_deleted;
