-- Who added the Person by hand. Earlier rows take the author of their first link.
ALTER TABLE people ADD COLUMN added_by TEXT REFERENCES users (id) ON DELETE SET NULL;
CREATE INDEX people_by_adder ON people (added_by) WHERE added_by IS NOT NULL;

UPDATE people SET added_by = (
  SELECT created_by FROM relationships WHERE from_person_id = people.id OR to_person_id = people.id ORDER BY seq LIMIT 1)
WHERE kind <> 'member' AND id NOT IN (SELECT person_id FROM gedcom_records WHERE is_added);

-- The archive's records that other members can change, as they were when the user last left a family.
CREATE TABLE archive_snapshots (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  section TEXT NOT NULL,
  record_id TEXT NOT NULL,
  -- A JSON object.
  record TEXT NOT NULL,
  PRIMARY KEY (user_id, section, record_id)
) STRICT, WITHOUT ROWID;

INSERT INTO archive_snapshots (user_id, section, record_id, record)
SELECT former_user_id, 'profiles', id, json_object('id', id, 'title', name, 'text', bio, 'born', birth_date)
FROM people WHERE former_user_id IS NOT NULL;
