-- Visibility rules read users.is_deleted, so a deleted account needs no blocks to hide its content.
DROP INDEX users_deleted;
CREATE INDEX users_deleted ON users (is_deleted, id) WHERE is_deleted = 1;
DELETE FROM blocks WHERE blocker_id IN (SELECT id FROM users WHERE is_deleted = 1);
