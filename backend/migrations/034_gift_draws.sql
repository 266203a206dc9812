CREATE TABLE gift_draws (
  event_id TEXT PRIMARY KEY REFERENCES events (id) ON DELETE CASCADE,
  are_partners_excluded INTEGER NOT NULL,
  -- Set by the first reveal, which ends redrawing.
  is_locked INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE gift_matches (
  event_id TEXT NOT NULL REFERENCES gift_draws (event_id) ON DELETE CASCADE,
  giver_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  -- NULL after the receiver's profile is deleted; the giver's next reveal assigns another.
  receiver_person_id TEXT REFERENCES people (id) ON DELETE SET NULL,
  -- "changed" still counts as revealed for the hosts, so their count does not show whose match changed.
  state TEXT NOT NULL DEFAULT 'unrevealed' CHECK (state IN ('unrevealed', 'revealed', 'changed')),
  PRIMARY KEY (event_id, giver_person_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX gift_matches_by_giver ON gift_matches (giver_person_id);
CREATE INDEX gift_matches_by_receiver ON gift_matches (receiver_person_id);
