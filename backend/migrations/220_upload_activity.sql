-- When an unfinished upload last received bytes, to the minute. NULL stands for created_at.
ALTER TABLE media ADD COLUMN received_at TEXT;
