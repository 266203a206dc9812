import type { AccessGrant } from '../../schemas/accessGrants.js';
import {
  CAN_DECIDE_GRANT,
  CAN_SCHEDULE_GRANT,
  IS_ACCESS_GRANT_VISIBLE,
  IS_SECRET_VISIBLE,
} from '../access/accessGrants.js';
import type { Database } from '../database.js';
import { isAfterCursor, LIMIT_CLAUSE, type PageParameters } from '../pagination.js';

export interface GrantRow extends Pick<AccessGrant, 'id' | 'personId' | 'status' | 'reason' | 'approvesAt'> {
  familyId: string;
  ownerId: string;
  journalId: string | null;
  timeCapsuleId: string | null;
  actorId: string | null;
  deciderId: string | null;
}

export interface VisibleGrantRow extends Omit<AccessGrant, 'isOwner' | 'hasAccount'> {
  isOwner: number;
  hasAccount: number;
}

const SELECT_GRANTS = `SELECT id, family_id AS familyId, owner_id AS ownerId, journal_id AS journalId,
    time_capsule_id AS timeCapsuleId, person_id AS personId, status, reason, actor_id AS actorId,
    decider_id AS deciderId, approves_at AS approvesAt
  FROM access_grants`;

function selectMemberName(userIdColumn: string): string {
  return `(SELECT name FROM people AS named WHERE named.user_id = ${userIdColumn} AND named.family_id = access_grants.family_id
    UNION ALL SELECT name FROM people AS named
    WHERE named.former_user_id = ${userIdColumn} AND named.family_id = access_grants.family_id)`;
}

const SELECT_VISIBLE_GRANTS = `SELECT access_grants.id, iif(journal_id IS NULL, 'timeCapsule', 'journal') AS secretType,
    iif(${IS_SECRET_VISIBLE}, coalesce((SELECT title FROM journals WHERE id = journal_id),
      (SELECT title FROM time_capsules WHERE id = time_capsule_id)), NULL) AS title,
    ${selectMemberName('access_grants.owner_id')} AS ownerName, owner_id = :viewerId AS isOwner,
    person_id AS personId, grantee.name AS personName, grantee.user_id IS NOT NULL AS hasAccount, status, reason,
    ${selectMemberName('access_grants.actor_id')} AS actorName, approves_at AS approvesAt,
    CASE WHEN ${CAN_DECIDE_GRANT} THEN 'immediate' WHEN ${CAN_SCHEDULE_GRANT} THEN 'delayed' ELSE 'none' END AS approval,
    access_grants.created_at AS createdAt
  FROM access_grants JOIN people AS grantee ON grantee.id = person_id
  WHERE ${IS_ACCESS_GRANT_VISIBLE}`;

const PAGE_CLAUSE = `${isAfterCursor('access_grants')} ORDER BY access_grants.created_at, access_grants.seq ${LIMIT_CLAUSE}`;

export function findVisibleGrant(
  database: Database,
  parameters: { viewerId: string; id: string },
): VisibleGrantRow | undefined {
  return database.get(`${SELECT_VISIBLE_GRANTS} AND access_grants.id = :id`, parameters);
}

export function listVisibleJournalGrants(
  database: Database,
  parameters: PageParameters & { viewerId: string; journalId: string },
): VisibleGrantRow[] {
  return database.all(`${SELECT_VISIBLE_GRANTS} AND journal_id = :journalId AND ${PAGE_CLAUSE}`, parameters);
}

export function listVisibleUnapprovedGrants(
  database: Database,
  parameters: PageParameters & { viewerId: string; familyId: string },
): VisibleGrantRow[] {
  return database.all(
    `${SELECT_VISIBLE_GRANTS} AND access_grants.family_id = :familyId
       AND status IN ('pending', 'scheduled', 'declined') AND ${PAGE_CLAUSE}`,
    parameters,
  );
}

export function findGrant(database: Database, id: string): GrantRow | undefined {
  return database.get(`${SELECT_GRANTS} WHERE id = :id`, { id });
}

export function listJournalGrants(database: Database, journalId: string): GrantRow[] {
  return database.all(`${SELECT_GRANTS} WHERE journal_id = :journalId`, { journalId });
}

export function listPersonGrants(database: Database, personId: string): GrantRow[] {
  return database.all(`${SELECT_GRANTS} WHERE person_id = :personId`, { personId });
}

export function listOwnerGrants(database: Database, parameters: { ownerId: string; familyId: string }): GrantRow[] {
  return database.all(`${SELECT_GRANTS} WHERE owner_id = :ownerId AND +family_id = :familyId`, parameters);
}

/** The capsules that are addressed to `personId`. */
export function listAddressedCapsules(
  database: Database,
  personId: string,
): Pick<GrantRow, 'familyId' | 'ownerId' | 'timeCapsuleId'>[] {
  return database.all(
    `SELECT family_id AS familyId, owner_id AS ownerId, id AS timeCapsuleId
     FROM time_capsule_recipients JOIN time_capsules ON time_capsules.id = time_capsule_id WHERE person_id = :personId`,
    { personId },
  );
}

/** Keeps an existing grant of the same Person for the same secret. */
export function insertGrant(database: Database, grant: GrantRow & { createdAt: string }): void {
  database.run(
    `INSERT INTO access_grants (id, family_id, owner_id, journal_id, time_capsule_id, person_id, status, reason, actor_id,
       decider_id, approves_at, created_at)
     VALUES (:id, :familyId, :ownerId, :journalId, :timeCapsuleId, :personId, :status, :reason, :actorId,
       :deciderId, :approvesAt, :createdAt)
     ON CONFLICT DO NOTHING`,
    grant,
  );
}

export function updateGrant(database: Database, grant: GrantRow): void {
  database.run(
    `UPDATE access_grants SET status = :status, reason = :reason, actor_id = :actorId, decider_id = :deciderId,
       approves_at = :approvesAt
     WHERE id = :id`,
    grant,
  );
}

export function deleteGrant(database: Database, id: string): void {
  database.run('DELETE FROM access_grants WHERE id = :id', { id });
}

export function deleteJournalGrants(database: Database, journalId: string): void {
  database.run('DELETE FROM access_grants WHERE journal_id = :journalId', { journalId });
}

export function deleteFormerRecipientGrants(database: Database, timeCapsuleId: string): void {
  database.run(
    `DELETE FROM access_grants WHERE time_capsule_id = :timeCapsuleId
       AND person_id NOT IN (SELECT person_id FROM time_capsule_recipients WHERE time_capsule_id = :timeCapsuleId)`,
    { timeCapsuleId },
  );
}

/** Deletes each pending journal grant of `keptId` for which `duplicateId` has a grant that is not declined. */
export function deleteSupersededGrants(database: Database, pair: { keptId: string; duplicateId: string }): void {
  database.run(
    `DELETE FROM access_grants WHERE person_id = :keptId AND status = 'pending'
       AND journal_id IN (SELECT journal_id FROM access_grants WHERE person_id = :duplicateId AND status <> 'declined')`,
    pair,
  );
}
