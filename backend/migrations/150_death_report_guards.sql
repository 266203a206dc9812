-- One row for each link that was mailed to the holder.
CREATE TABLE death_report_tokens (
  token_hash TEXT PRIMARY KEY,
  death_report_id TEXT NOT NULL REFERENCES death_reports (person_id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
CREATE INDEX death_report_tokens_by_report ON death_report_tokens (death_report_id);
INSERT INTO death_report_tokens SELECT objection_token_hash, person_id FROM death_reports;

CREATE TABLE new_death_reports (
  person_id TEXT PRIMARY KEY REFERENCES people (id) ON DELETE CASCADE,
  reporter_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  confirmer_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  death_date TEXT NOT NULL,
  reported_at TEXT NOT NULL
) STRICT;
INSERT INTO new_death_reports
SELECT person_id, reporter_id, confirmer_id, death_date, strftime('%Y-%m-%dT%H:%M:%fZ', objection_deadline, '-7 days')
FROM death_reports;
DROP TABLE death_reports;
ALTER TABLE new_death_reports RENAME TO death_reports;
CREATE INDEX death_reports_by_reporter ON death_reports (reporter_id);
CREATE INDEX death_reports_by_confirmer ON death_reports (confirmer_id);

-- The inviter and the time of the latest accepted invite.
ALTER TABLE people ADD COLUMN inviter_id TEXT REFERENCES users (id) ON DELETE SET NULL;
ALTER TABLE people ADD COLUMN joined_at TEXT;
CREATE INDEX people_by_inviter ON people (inviter_id) WHERE inviter_id IS NOT NULL;

UPDATE people SET inviter_id = invite.inviter_id, joined_at = invite.created_at
FROM invites AS invite
WHERE invite.status = 'accepted' AND invite.relation_type = 'self' AND invite.related_person_id = people.id;

-- Accepting any other invite creates the Person and an edge to related_person_id in one transaction.
UPDATE people SET inviter_id = invite.inviter_id, joined_at = people.created_at
FROM invites AS invite
  JOIN relationships AS edge ON edge.created_by = invite.inviter_id
    AND invite.related_person_id IN (edge.from_person_id, edge.to_person_id)
WHERE invite.status = 'accepted' AND invite.relation_type <> 'self' AND people.user_id IS NOT NULL
  AND people.id = iif(edge.from_person_id = invite.related_person_id, edge.to_person_id, edge.from_person_id)
  AND people.created_at >= invite.created_at
  AND abs(unixepoch(edge.created_at) - unixepoch(people.created_at)) <= 1;

-- The members who may confirm a report, fixed when it is made.
CREATE TABLE death_report_confirmers (
  death_report_id TEXT NOT NULL REFERENCES death_reports (person_id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  PRIMARY KEY (death_report_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX death_report_confirmers_by_user ON death_report_confirmers (user_id);

INSERT INTO death_report_confirmers (death_report_id, user_id)
SELECT report.person_id, member.user_id
FROM death_reports AS report
  JOIN people AS holder ON holder.id = report.person_id AND holder.kind = 'member'
  JOIN people AS member ON member.family_id = holder.family_id AND member.kind = 'member' AND member.id <> holder.id
WHERE member.user_id IS NOT NULL AND member.user_id IS NOT report.reporter_id
  AND coalesce(member.joined_at, member.created_at) <= strftime('%Y-%m-%dT%H:%M:%fZ', report.reported_at,
    iif(member.inviter_id = report.reporter_id, '-30 days', '-0 days'));

UPDATE death_reports SET confirmer_id = NULL
WHERE (SELECT kind FROM people WHERE id = person_id) = 'member'
  AND confirmer_id NOT IN (SELECT user_id FROM death_report_confirmers WHERE death_report_id = person_id);

UPDATE jobs SET key = 'deathReport:' || (payload ->> 'personId')
WHERE seq IN (SELECT max(seq) FROM jobs WHERE type = 'deathReport.finalize' GROUP BY payload);
DELETE FROM jobs WHERE type = 'deathReport.finalize' AND key IS NULL;

-- The report that a role derives from, directly or through the member who passed it on. Its reversal ends the role.
ALTER TABLE people ADD COLUMN admin_death_report_id TEXT REFERENCES death_reports (person_id) ON DELETE SET NULL;
CREATE INDEX people_by_admin_death_report ON people (admin_death_report_id) WHERE admin_death_report_id IS NOT NULL;
ALTER TABLE guardians ADD COLUMN death_report_id TEXT REFERENCES death_reports (person_id) ON DELETE SET NULL;
CREATE INDEX guardians_by_death_report ON guardians (death_report_id) WHERE death_report_id IS NOT NULL;

-- Set for a guardian who gained the role through a death or a removal. A job clears it at that instant.
ALTER TABLE guardians ADD COLUMN provisional_until TEXT;

-- Finalizing inserts the memorial's guardians first, and then the same users for the holder's profiles.
UPDATE guardians SET death_report_id = report.person_id,
  provisional_until = strftime('%Y-%m-%dT%H:%M:%fZ', report.reported_at, '+97 days')
FROM death_reports AS report
  JOIN people AS holder ON holder.id = report.person_id AND holder.kind = 'memorial'
  JOIN guardians AS heir ON heir.person_id = holder.id
  JOIN guardians AS predecessor ON predecessor.user_id = holder.user_id
WHERE guardians.person_id = predecessor.person_id AND guardians.user_id = heir.user_id AND guardians.seq > heir.seq
  AND (SELECT family_id FROM people WHERE id = guardians.person_id) = holder.family_id;

INSERT INTO jobs (type, payload, run_at)
SELECT DISTINCT 'guardians.endProvisionalPeriod', json_object('personId', person_id), provisional_until
FROM guardians WHERE provisional_until IS NOT NULL;

-- The name that the family had when an admin removed this user from it. Leaving a family clears it.
ALTER TABLE users ADD COLUMN removed_from_family_name TEXT;

-- The mail that members caused in the last day.
CREATE TABLE member_mails (
  sender_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  recipient_hash TEXT NOT NULL,
  sent_at TEXT NOT NULL
) STRICT;
CREATE INDEX member_mails_by_sender ON member_mails (sender_id, sent_at);
