import type { Database } from '../database.js';
import { LIMIT_CLAUSE } from '../pagination.js';

export interface RecordRow {
  seq: number;
  personId: string;
  name: string;
  birthDate: string | null;
  deathDate: string | null;
  isAdded: number;
  /** Why undoing the import keeps the Person, not counting content. Null if nothing does. */
  keepReason: 'joined' | 'edited' | 'invited' | 'reimported' | 'linked' | null;
}

export interface MatchedLinkRow {
  id: string;
  type: 'parent' | 'partner';
  fromName: string;
  toName: string;
}

interface ImportBatch {
  importId: string;
  rowLimit: number;
}

export function listRecords(database: Database, parameters: ImportBatch & { afterSeq: number }): RecordRow[] {
  return database.all(
    `SELECT record.rowid AS seq, people.id AS personId, name, birth_date AS birthDate, death_date AS deathDate,
       is_added AS isAdded,
       CASE
         WHEN coalesce(user_id, former_user_id) IS NOT NULL THEN 'joined'
         WHEN is_edited OR kind <> 'placeholder' OR bio <> ''
           OR EXISTS (SELECT 1 FROM media_attachments WHERE resource_type = 'person' AND resource_id = people.id)
           THEN 'edited'
         WHEN EXISTS (SELECT 1 FROM invites WHERE related_person_id = people.id AND status = 'pending')
           OR EXISTS (
             SELECT 1 FROM invite_parent_links CROSS JOIN invites ON invites.id = coalesce(parent_invite_id, child_invite_id)
             WHERE (parent_person_id = people.id OR child_person_id = people.id) AND +status = 'pending')
           THEN 'invited'
         WHEN EXISTS (SELECT 1 FROM gedcom_records WHERE person_id = people.id AND import_id <> :importId)
           THEN 'reimported'
         WHEN EXISTS (
           SELECT 1 FROM relationships LEFT JOIN gedcom_edges AS edge ON relationship_id = relationships.id
           WHERE (from_person_id = people.id OR to_person_id = people.id) AND edge.import_id IS NOT :importId)
           THEN 'linked'
       END AS keepReason
     FROM gedcom_records AS record CROSS JOIN people ON people.id = record.person_id
     WHERE record.import_id = :importId AND record.rowid > :afterSeq ORDER BY record.rowid ${LIMIT_CLAUSE}`,
    parameters,
  );
}

/**
 * The import's relationships from `personIds` whose ends were both matched and are unedited, and that no later import
 * has both ends of.
 */
export function listMatchedLinks(database: Database, importId: string, personIds: string[]): MatchedLinkRow[] {
  return database.all(
    `SELECT relationships.id, relationships.type,
       (SELECT name FROM people WHERE people.id = from_person_id) AS fromName,
       (SELECT name FROM people WHERE people.id = to_person_id) AS toName
     FROM json_each(:personIds) CROSS JOIN relationships ON from_person_id = value
     CROSS JOIN gedcom_edges AS edge ON relationship_id = relationships.id
     CROSS JOIN gedcom_records AS origin ON origin.person_id = from_person_id AND +origin.import_id = :importId
     CROSS JOIN gedcom_records AS target ON target.person_id = to_person_id AND +target.import_id = :importId
     WHERE +edge.import_id = :importId
       AND NOT (origin.is_added OR origin.is_edited OR target.is_added OR target.is_edited)
       AND NOT EXISTS (
         SELECT 1 FROM gedcom_records AS later CROSS JOIN gedcom_records AS other ON other.person_id = to_person_id
         WHERE later.person_id = from_person_id AND later.rowid > origin.rowid AND +other.import_id = later.import_id)`,
    { importId, personIds: JSON.stringify(personIds) },
  );
}

export function deleteAdjacentRelationships(database: Database, personIds: string[], rowLimit: number): number {
  return database.run(
    `DELETE FROM relationships WHERE from_person_id IN (SELECT value FROM json_each(:personIds))
       OR to_person_id IN (SELECT value FROM json_each(:personIds)) ${LIMIT_CLAUSE}`,
    { personIds: JSON.stringify(personIds), rowLimit },
  );
}

export function deleteImportRecords(database: Database, batch: ImportBatch): number {
  return database.run(`DELETE FROM gedcom_records WHERE import_id = :importId ${LIMIT_CLAUSE}`, batch);
}

export function deleteImportEdges(database: Database, batch: ImportBatch): number {
  return database.run(`DELETE FROM gedcom_edges WHERE import_id = :importId ${LIMIT_CLAUSE}`, batch);
}

export function markRecordsEdited(database: Database, personId: string): void {
  database.run('UPDATE gedcom_records SET is_edited = 1 WHERE person_id = :personId', { personId });
}

/** Makes the relationships count as made by hand, so that no undo removes them or their ends. */
export function detachFromImports(database: Database, relationships: { id: string }[]): void {
  database.run('DELETE FROM gedcom_edges WHERE relationship_id IN (SELECT value FROM json_each(:ids))', {
    ids: JSON.stringify(relationships.map(({ id }) => id)),
  });
}

export function isImportedRelationship(database: Database, id: string): boolean {
  return database.get('SELECT 1 FROM gedcom_edges WHERE relationship_id = :id', { id }) !== undefined;
}
