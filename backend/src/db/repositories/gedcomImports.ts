import type { GedcomImport } from '../../schemas/gedcom.js';
import type { Database } from '../database.js';
import type { RelationshipRow } from './relationships.js';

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

/** Who commits an import, and when. */
interface ImportOrigin {
  importId: string;
  familyId: string;
  createdBy: string;
  createdAt: string;
}

interface ImportRecord {
  personId: string;
  key: string;
  /** False for a record that was matched to someone in the tree. */
  isAdded: boolean;
  name: string;
  birthDate: string | null;
  deathDate: string | null;
  isDeceased: boolean;
}

// Rows go in as one JSON array, because a statement for each row takes over twice as long.
export function insertImportedPeople(database: Database, origin: ImportOrigin, records: ImportRecord[]): void {
  const parameters = { ...origin, records: JSON.stringify(records) };
  database.run(
    `INSERT INTO people (id, family_id, kind, name, birth_date, death_date, is_deceased, created_at)
     SELECT value ->> 'personId', :familyId, 'placeholder', value ->> 'name', value ->> 'birthDate',
       value ->> 'deathDate', value ->> 'isDeceased', :createdAt
     FROM json_each(:records) WHERE value ->> 'isAdded'`,
    parameters,
  );
  database.run(
    `INSERT INTO gedcom_records (import_id, record_key, person_id, is_added)
     SELECT :importId, value ->> 'key', value ->> 'personId', value ->> 'isAdded' FROM json_each(:records)`,
    parameters,
  );
}

export function insertImportedRelationships(database: Database, origin: ImportOrigin, edges: RelationshipRow[]): void {
  const parameters = { ...origin, edges: JSON.stringify(edges) };
  database.run(
    `INSERT INTO relationships (id, family_id, type, from_person_id, to_person_id, couple_status, created_by, created_at)
     SELECT value ->> 'id', :familyId, value ->> 'type', value ->> 'fromPersonId', value ->> 'toPersonId',
       value ->> 'coupleStatus', :createdBy, :createdAt
     FROM json_each(:edges)`,
    parameters,
  );
  database.run(
    `INSERT INTO gedcom_edges (import_id, relationship_id) SELECT :importId, value ->> 'id' FROM json_each(:edges)`,
    parameters,
  );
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
