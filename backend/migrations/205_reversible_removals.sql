-- The report from which the admin who removed this member had that role. Its reversal restores the membership.
ALTER TABLE people ADD COLUMN removal_death_report_id TEXT REFERENCES death_reports (person_id) ON DELETE SET NULL;
CREATE INDEX people_by_removal_death_report ON people (removal_death_report_id) WHERE removal_death_report_id IS NOT NULL;

-- The guardianships that such a removal ended.
CREATE TABLE suspended_guardians (
  death_report_id TEXT NOT NULL REFERENCES death_reports (person_id) ON DELETE CASCADE,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  provisional_until TEXT,
  PRIMARY KEY (death_report_id, person_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX suspended_guardians_by_person ON suspended_guardians (person_id);
CREATE INDEX suspended_guardians_by_user ON suspended_guardians (user_id);

-- Releases up to 1.2.0 did not record where an admin role came from. That of the reporter or the confirmer of an admin's
-- memorial counts as inherited, unless they founded the family. After a reversal the holder can promote them again.
UPDATE people SET admin_death_report_id = report.person_id
FROM death_reports AS report JOIN people AS holder ON holder.id = report.person_id
WHERE holder.kind = 'memorial' AND holder.is_admin AND people.family_id = holder.family_id
  AND people.is_admin AND people.admin_death_report_id IS NULL AND people.user_id IN (report.reporter_id, report.confirmer_id)
  AND people.seq > (SELECT min(seq) FROM people AS founder WHERE founder.family_id = holder.family_id);
