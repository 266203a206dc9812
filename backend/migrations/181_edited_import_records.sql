-- Set once a member has edited or merged the Person. Undoing the import then keeps it.
ALTER TABLE gedcom_records ADD COLUMN is_edited INTEGER NOT NULL DEFAULT 0;

-- Releases up to 1.2.0 recorded no edits. A merge cleared is_added, so it looks like a match. record_key ends with the
-- imported name and birth date, and an edit from the app left an idempotency record.
UPDATE gedcom_records SET is_edited = 1
FROM (SELECT id, ' ' || name || ' ' || coalesce(birth_date, '') AS suffix FROM people) AS person
WHERE person.id = person_id AND (
  NOT is_added OR substr(record_key, -length(suffix)) <> suffix
  OR person_id IN (SELECT result_id FROM idempotency_records));

-- A relationship without a row of gedcom_edges counts as made by hand. So do those of someone who has since joined.
WITH joined (import_id, person_id) AS (
  SELECT import_id, person_id FROM gedcom_records
  JOIN people ON people.id = person_id JOIN gedcom_imports ON gedcom_imports.id = import_id
  WHERE coalesce(user_id, former_user_id) IS NOT NULL AND (
    is_added OR people.created_at > committed_at OR EXISTS (
      SELECT 1 FROM invites WHERE related_person_id = person_id AND relation_type = 'self' AND status = 'accepted')))
DELETE FROM gedcom_edges WHERE (import_id, relationship_id) IN (
  SELECT import_id, relationships.id FROM joined
  JOIN relationships ON from_person_id = person_id OR to_person_id = person_id);
