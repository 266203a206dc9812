-- Set for a guest who became a host because no living member hosted the event.
ALTER TABLE event_hosts ADD COLUMN is_appointed INTEGER NOT NULL DEFAULT 0;
