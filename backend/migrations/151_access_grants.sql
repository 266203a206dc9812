-- Whether a Person may read a descendants journal or a time capsule. A journal's readers are its approved rows.
-- A capsule's recipient reads it unless they have a row with another status.
CREATE TABLE access_grants (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  journal_id TEXT REFERENCES journals (id) ON DELETE CASCADE,
  time_capsule_id TEXT REFERENCES time_capsules (id) ON DELETE CASCADE,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  status TEXT NOT NULL CHECK (status IN ('pending', 'scheduled', 'approved', 'declined')),
  reason TEXT NOT NULL CHECK (reason IN ('descendant', 'invite', 'merge', 'guardianship')),
  -- The member whose invite, merge or guardianship needs approval.
  actor_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  decider_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  -- With status 'scheduled', the end of the objection period.
  approves_at TEXT,
  created_at TEXT NOT NULL,
  CHECK ((journal_id IS NULL) <> (time_capsule_id IS NULL)),
  UNIQUE (journal_id, person_id),
  UNIQUE (time_capsule_id, person_id)
) STRICT;
CREATE INDEX access_grants_by_family ON access_grants (family_id, status);
CREATE INDEX access_grants_by_journal ON access_grants (journal_id, created_at, seq);
CREATE INDEX access_grants_by_owner ON access_grants (owner_id);
CREATE INDEX access_grants_by_person ON access_grants (person_id);
CREATE INDEX access_grants_by_actor ON access_grants (actor_id);
CREATE INDEX access_grants_by_decider ON access_grants (decider_id);

-- Each journal keeps the living readers that its edges, ignored edges and overrides gave it.
WITH RECURSIVE lineage (journal_id, person_id) AS (
  SELECT id, owner_person_id FROM journals WHERE visibility = 'descendants'
  UNION SELECT journal_id, person_id FROM journal_reader_overrides WHERE is_reader
  UNION SELECT lineage.journal_id, edge.to_person_id FROM lineage
    JOIN relationships AS edge ON edge.from_person_id = lineage.person_id AND +edge.type = 'parent'
    WHERE NOT EXISTS (SELECT 1 FROM journal_ignored_edges AS ignored
      WHERE ignored.journal_id = lineage.journal_id AND ignored.relationship_id = edge.id))
INSERT INTO access_grants (id, family_id, owner_id, journal_id, person_id, status, reason, decider_id, created_at)
SELECT lower(hex(randomblob(16))), journals.family_id, journals.owner_id, journals.id, reader.id, 'approved',
  'descendant', journals.owner_id, journals.updated_at
FROM lineage
  JOIN journals ON journals.id = lineage.journal_id AND journals.visibility = 'descendants'
  JOIN people AS reader ON reader.id = lineage.person_id AND reader.id <> journals.owner_person_id
WHERE (NOT reader.is_deceased OR reader.user_id IS NOT NULL) AND reader.kind <> 'pet'
  AND NOT EXISTS (SELECT 1 FROM journal_reader_overrides AS override
    WHERE override.journal_id = journals.id AND override.person_id = reader.id AND NOT override.is_reader);

-- The job asks for a decision on every other descendant.
INSERT INTO jobs (type, payload, run_at)
SELECT 'journals.reviewReaders',
  json_object('id', id, 'familyId', family_id, 'ownerId', owner_id, 'ownerPersonId', owner_person_id), ''
FROM journals WHERE visibility = 'descendants';

DROP TABLE journal_ignored_edges;
DROP TABLE journal_reader_overrides;
