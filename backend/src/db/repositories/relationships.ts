import type { CoupleStatus } from '../../schemas/people.js';
import type { Database } from '../database.js';

export interface RelationshipRow {
  id: string;
  type: 'parent' | 'partner';
  /** For `parent`, the parent. */
  fromPersonId: string;
  toPersonId: string;
  coupleStatus: CoupleStatus | null;
}

export function listRelationships(database: Database, familyId: string): RelationshipRow[] {
  return database.all(
    `SELECT id, type, from_person_id AS fromPersonId, to_person_id AS toPersonId, couple_status AS coupleStatus
     FROM relationships WHERE family_id = :familyId ORDER BY seq`,
    { familyId },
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
