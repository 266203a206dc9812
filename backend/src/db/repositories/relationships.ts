import { LIMITS } from '../../limits.js';
import type { CoupleStatus } from '../../schemas/people.js';
import type { Database } from '../database.js';
import { LIMIT_CLAUSE } from '../pagination.js';

export interface RelationshipRow {
  id: string;
  type: 'parent' | 'partner';
  /** With `type` 'parent', the parent's id. */
  fromPersonId: string;
  toPersonId: string;
  coupleStatus: CoupleStatus | null;
}

const COLUMNS = 'id, type, from_person_id AS fromPersonId, to_person_id AS toPersonId, couple_status AS coupleStatus';

export function listRelationshipSeqs(database: Database, familyId: string): number[] {
  return database.pluck('SELECT seq FROM relationships WHERE family_id = :familyId ORDER BY seq', { familyId });
}

export function listRelationshipsBySeqs(database: Database, familyId: string, seqs: number[]): RelationshipRow[] {
  return database.all(
    `SELECT ${COLUMNS} FROM relationships
     WHERE seq IN (SELECT value FROM json_each(:seqs)) AND +family_id = :familyId ORDER BY seq`,
    { familyId, seqs: JSON.stringify(seqs) },
  );
}

/** At most `rowLimit` of the relationships with one of `personIds` at either end, in insertion order. */
export function listAdjacentRelationships(
  database: Database,
  personIds: string[],
  rowLimit: number = LIMITS.personLinkCount,
): RelationshipRow[] {
  return database.all(
    `WITH ids AS (SELECT value FROM json_each(:personIds))
     SELECT ${COLUMNS} FROM relationships WHERE seq IN (
       SELECT seq FROM relationships WHERE to_person_id IN ids
       UNION ALL SELECT seq FROM relationships WHERE from_person_id IN ids AND +to_person_id NOT IN ids ${LIMIT_CLAUSE})
     ORDER BY seq`,
    { personIds: JSON.stringify(personIds), rowLimit },
  );
}

export function countLinks(database: Database, personId: string): number {
  const sql = `SELECT (SELECT count(*) FROM relationships WHERE from_person_id = :personId)
    + (SELECT count(*) FROM relationships WHERE to_person_id = :personId)`;
  return database.pluck<number>(sql, { personId })[0] ?? 0;
}

export function findRelationship(database: Database, id: string): (RelationshipRow & { familyId: string }) | undefined {
  return database.get(`SELECT ${COLUMNS}, family_id AS familyId FROM relationships WHERE id = :id`, { id });
}

/** A partner relationship counts in either direction. */
export function hasRelationship(
  database: Database,
  ends: Pick<RelationshipRow, 'type' | 'fromPersonId' | 'toPersonId'>,
): boolean {
  const row = database.get(
    `SELECT 1 FROM relationships WHERE type = :type AND (
       (from_person_id = :fromPersonId AND to_person_id = :toPersonId)
       OR (type = 'partner' AND from_person_id = :toPersonId AND to_person_id = :fromPersonId))`,
    ends,
  );
  return row !== undefined;
}

export function listParentIds(database: Database, personId: string): string[] {
  return database.pluck(
    "SELECT from_person_id FROM relationships WHERE to_person_id = :personId AND type = 'parent' ORDER BY seq",
    { personId },
  );
}

export function listChildIds(database: Database, personId: string): string[] {
  return database.pluck("SELECT to_person_id FROM relationships WHERE from_person_id = :personId AND type = 'parent'", {
    personId,
  });
}

/** `personId` and their descendants, nearest first. */
export function listDescendantLine(database: Database, parameters: { personId: string; rowLimit: number }): string[] {
  return database.pluck(
    `WITH RECURSIVE lineage (id) AS (
       SELECT :personId
       UNION SELECT to_person_id FROM lineage JOIN relationships ON from_person_id = lineage.id AND type = 'parent'
       ${LIMIT_CLAUSE})
     SELECT id FROM lineage`,
    parameters,
  );
}

/** `personId` and their ancestors, nearest first. */
export function listAncestorLine(database: Database, parameters: { personId: string; rowLimit: number }): string[] {
  return database.pluck(
    `WITH RECURSIVE lineage (id) AS (
       SELECT :personId
       UNION SELECT from_person_id FROM lineage JOIN relationships ON to_person_id = lineage.id AND type = 'parent'
       ${LIMIT_CLAUSE})
     SELECT id FROM lineage`,
    parameters,
  );
}

export function insertRelationship(
  database: Database,
  relationship: RelationshipRow & { familyId: string; createdBy: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO relationships (id, family_id, type, from_person_id, to_person_id, couple_status, created_by, created_at)
     VALUES (:id, :familyId, :type, :fromPersonId, :toPersonId, :coupleStatus, :createdBy, :createdAt)`,
    relationship,
  );
}

export function updateCoupleStatus(database: Database, parameters: { id: string; coupleStatus: CoupleStatus }): void {
  database.run('UPDATE relationships SET couple_status = :coupleStatus WHERE id = :id', parameters);
}

export function deleteRelationshipRow(database: Database, id: string): void {
  database.run('DELETE FROM relationships WHERE id = :id', { id });
}
