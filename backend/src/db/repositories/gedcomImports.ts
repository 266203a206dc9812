import type { GedcomImport } from '../../schemas/gedcom.js';
import type { Database } from '../database.js';

export interface GedcomImportRow {
  id: string;
  familyId: string;
  createdBy: string | null;
  committedAt: string | null;
  addedPersonCount: number;
}

export interface ImportChange {
  importId: string;
  kind: 'commit' | 'undo';
}

export interface ImportedPerson {
  recordKey: string;
  personId: string;
}

const COLUMNS = 'id, created_by AS createdBy, committed_at AS committedAt, added_person_count AS addedPersonCount';

export function findImport(database: Database, id: string): GedcomImportRow | undefined {
  return database.get(`SELECT ${COLUMNS}, family_id AS familyId FROM gedcom_imports WHERE id = :id`, { id });
}

/** The parsed file as gzipped JSON. Null once the import is committed. */
export function findImportContent(database: Database, id: string): Buffer | null {
  return database.pluck<Buffer | null>('SELECT content FROM gedcom_imports WHERE id = :id', { id })[0] ?? null;
}

export function listCommittedImports(database: Database, familyId: string): GedcomImport[] {
  return database.all(
    `SELECT ${COLUMNS} FROM gedcom_imports WHERE family_id = :familyId AND committed_at IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM gedcom_changes WHERE import_id = id) ORDER BY seq DESC`,
    { familyId },
  );
}

/** The uncommitted imports of `userId`, the newest first. */
export function listPreviewIds(database: Database, userId: string): string[] {
  const sql = 'SELECT id FROM gedcom_imports WHERE created_by = :userId AND committed_at IS NULL ORDER BY seq DESC';
  return database.pluck(sql, { userId });
}

export function insertImport(
  database: Database,
  row: Pick<GedcomImportRow, 'id' | 'familyId' | 'createdBy'> & { contentGzip: Uint8Array | null },
): void {
  database.run(
    'INSERT INTO gedcom_imports (id, family_id, created_by, content) VALUES (:id, :familyId, :createdBy, :contentGzip)',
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

export function upsertImportChange(database: Database, change: ImportChange): void {
  database.run('INSERT OR REPLACE INTO gedcom_changes (import_id, kind) VALUES (:importId, :kind)', change);
}

export function listImportChanges(database: Database, familyId: string): ImportChange[] {
  return database.all(
    `SELECT import_id AS importId, kind FROM gedcom_imports CROSS JOIN gedcom_changes ON import_id = id
     WHERE family_id = :familyId`,
    { familyId },
  );
}

export function deleteImportChange(database: Database, importId: string): void {
  database.run('DELETE FROM gedcom_changes WHERE import_id = :importId', { importId });
}

/** The values that every row inserted by one commit shares. */
export interface ImportOrigin {
  importId: string;
  familyId: string;
  createdBy: string;
  createdAt: string;
}

export interface ImportRecord {
  personId: string;
  key: string;
  /** False for a record that was matched to an existing person. */
  isAdded: boolean;
  name: string;
  birthDate: string | null;
  deathDate: string | null;
  isDeceased: boolean;
}

// `recordsJson` is bound as one JSON array, because one statement per row takes over twice as long.
export function insertImportedPeople(database: Database, origin: ImportOrigin, recordsJson: string): void {
  const parameters = { ...origin, records: recordsJson };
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

export function insertImportedRelationships(database: Database, origin: ImportOrigin, edgesJson: string): void {
  const parameters = { ...origin, edges: edgesJson };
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

/** The records of the family's imports, the oldest import first. */
export function listImportRecordSeqs(database: Database, familyId: string): number[] {
  return database.pluck(
    `SELECT gedcom_records.rowid FROM gedcom_imports JOIN gedcom_records ON import_id = id
     WHERE family_id = :familyId ORDER BY seq`,
    { familyId },
  );
}

export function listImportedPeople(database: Database, recordSeqs: number[]): ImportedPerson[] {
  return database.all(
    `SELECT record_key AS recordKey, person_id AS personId
     FROM json_each(:recordSeqs) CROSS JOIN gedcom_records ON gedcom_records.rowid = value`,
    { recordSeqs: JSON.stringify(recordSeqs) },
  );
}
