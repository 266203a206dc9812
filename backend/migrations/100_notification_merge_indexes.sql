-- Ordered by time, so the notifications of one event share a page of the index.
DROP INDEX notifications_by_merge_key;
CREATE INDEX notifications_by_merge_key ON notifications (merge_key, started_at) WHERE merge_key IS NOT NULL;

DROP INDEX notifications_unread;
CREATE INDEX notifications_unread ON notifications (user_id, merge_key) WHERE read_at IS NULL;
