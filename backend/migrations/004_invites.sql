CREATE TABLE invites (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  inviter_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  email TEXT,
  token_hash TEXT NOT NULL UNIQUE,
  -- The invitee is this to the related person; 'self' hands over that Person.
  relation_type TEXT NOT NULL CHECK (relation_type IN ('partner', 'parent', 'child', 'self')),
  related_person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  -- A pending invite past expires_at is reported as expired.
  status TEXT NOT NULL CHECK (status IN ('pending', 'accepted', 'revoked')),
  expires_at TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX invites_by_family ON invites (family_id, status);
CREATE INDEX invites_by_email ON invites (email, status);
CREATE INDEX invites_by_inviter ON invites (inviter_id);
CREATE INDEX invites_by_related_person ON invites (related_person_id);
