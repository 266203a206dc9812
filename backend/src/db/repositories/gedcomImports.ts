import type { GedcomImport } from '../../schemas/gedcom.js';
import type { Database } from '../database.js';

export interface GedcomImportRow {
  id: string;
  familyId: string;
  createdBy: string | null;
  committedAt: string | null;
  addedPersonCount: number;
  content: string | null;
}

const COLUMNS = 'id, created_by AS createdBy, committed_at AS committedAt, added_person_count AS addedPersonCount';

export function findImport(database: Database, id: string): GedcomImportRow | undefined {
  return database.get(`SELECT ${COLUMNS}, family_id AS familyId, content FROM gedcom_imports WHERE id = :id`, { id });
}

export function listCommittedImports(database: Database, familyId: string): GedcomImport[] {
  return database.all(
    `SELECT ${COLUMNS} FROM gedcom_imports WHERE family_id = :familyId AND committed_at IS NOT NULL ORDER BY seq DESC`,
    { familyId },
  );
}

export function insertImport(
  database: Database,
  row: Pick<GedcomImportRow, 'id' | 'familyId' | 'createdBy' | 'content'>,
): void {
  database.run(
    'INSERT INTO gedcom_imports (id, family_id, created_by, content) VALUES (:id, :familyId, :createdBy, :content)',
    row,
  );
}

export function markImportCommitted(database: Database, gedcomImport: GedcomImport): void {
  database.run(
    `UPDATE gedcom_imports SET committed_at = :committedAt, added_person_count = :addedPersonCount, content = NULL
     WHERE id = :id`,
    gedcomImport,
  );
}

export function deleteImport(database: Database, id: string): void {
  database.run('DELETE FROM gedcom_imports WHERE id = :id', { id });
}

export function insertImportRecord(
  database: Database,
  record: { importId: string; recordKey: string; personId: string; isAdded: number },
): void {
  database.run(
    `INSERT INTO gedcom_records (import_id, record_key, person_id, is_added)
     VALUES (:importId, :recordKey, :personId, :isAdded)`,
    record,
  );
}

export function insertImportEdge(database: Database, edge: { importId: string; relationshipId: string }): void {
  database.run('INSERT INTO gedcom_edges (import_id, relationship_id) VALUES (:importId, :relationshipId)', edge);
}

export function listImportRecords(database: Database, familyId: string): { recordKey: string; personId: string }[] {
  return database.all(
    `SELECT record_key AS recordKey, person_id AS personId
     FROM gedcom_imports JOIN gedcom_records ON import_id = id WHERE family_id = :familyId ORDER BY seq`,
    { familyId },
  );
}

/** The people whom the import added and who are still placeholders without a photo or a bio. */
export function listUnchangedAddedIds(database: Database, importId: string): string[] {
  return database.pluck(
    `SELECT person_id FROM gedcom_records JOIN people ON people.id = person_id
     WHERE import_id = :importId AND is_added AND kind = 'placeholder' AND bio = ''
       AND NOT EXISTS (SELECT 1 FROM media_attachments WHERE resource_type = 'person' AND resource_id = people.id)
       AND NOT EXISTS (SELECT 1 FROM gedcom_records AS later WHERE later.person_id = people.id AND NOT later.is_added)`,
    { importId },
  );
}

export function deleteImportedRelationships(database: Database, importId: string): void {
  database.run(
    'DELETE FROM relationships WHERE id IN (SELECT relationship_id FROM gedcom_edges WHERE import_id = :importId)',
    { importId },
  );
}

/** Undoing an import then keeps this person. */
export function markRecordsMatched(database: Database, personId: string): void {
  database.run('UPDATE gedcom_records SET is_added = 0 WHERE person_id = :personId', { personId });
}
