-- Releases up to 1.2.0 appointed no successor when an event's last host left or died.
INSERT INTO jobs (type, payload, run_at)
SELECT 'event.appointHost', json_object('eventId', id), '' FROM events
WHERE NOT EXISTS (SELECT 1 FROM event_hosts JOIN people AS host USING (user_id)
  WHERE event_id = events.id AND host.family_id = events.family_id AND host.kind = 'member');
