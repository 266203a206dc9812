import type { CoupleStatus } from '../../schemas/people.js';
import type { Database } from '../database.js';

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

/** The relationships with one of `personIds` at either end. */
export function listAdjacentRelationships(database: Database, personIds: string[]): RelationshipRow[] {
  return database.all(
    `SELECT ${COLUMNS} FROM relationships
     WHERE from_person_id IN (SELECT value FROM json_each(:personIds))
       OR to_person_id IN (SELECT value FROM json_each(:personIds))
     ORDER BY seq`,
    { personIds: JSON.stringify(personIds) },
  );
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

export function listDescendantIds(database: Database, personId: string): string[] {
  return database.pluck(
    `WITH RECURSIVE lineage (id) AS (
       SELECT :personId
       UNION SELECT to_person_id FROM lineage JOIN relationships ON from_person_id = lineage.id AND type = 'parent')
     SELECT id FROM lineage WHERE id <> :personId`,
    { personId },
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
