import { SELECT_JOURNAL_LINEAGE } from '../access/journals.js';
import type { Database } from '../database.js';

export interface JournalLineage {
  journalId: string;
  ownerPersonId: string;
  /** The person ids of the owner and the readers. */
  personIds: string[];
}

/** The journals of `familyId` with visibility 'descendants'. Applies no visibility rule. */
export function listJournalLineages(database: Database, familyId: string): JournalLineage[] {
  const rows = database.all<Omit<JournalLineage, 'personIds'> & { personIds: string }>(
    `SELECT id AS journalId, owner_person_id AS ownerPersonId,
       (SELECT json_group_array(person_id) FROM (${SELECT_JOURNAL_LINEAGE})) AS personIds
     FROM journals WHERE family_id = :familyId AND visibility = 'descendants'`,
    { familyId },
  );
  return rows.map((row) => ({ ...row, personIds: JSON.parse(row.personIds) }));
}

export function insertIgnoredEdges(database: Database, journalId: string, relationshipIds: string[]): void {
  database.run(
    `INSERT INTO journal_ignored_edges (journal_id, relationship_id)
     SELECT :journalId, value FROM json_each(:relationshipIds)`,
    { journalId, relationshipIds: JSON.stringify(relationshipIds) },
  );
}

export function upsertReaderOverride(
  database: Database,
  override: { journalId: string; personId: string; isReader: number },
): void {
  database.run(
    `INSERT OR REPLACE INTO journal_reader_overrides (journal_id, person_id, is_reader)
     VALUES (:journalId, :personId, :isReader)`,
    override,
  );
}

/**
 * Deletes the reader overrides and ignored edges of `journalId`, so that its readers are the owner's current
 * descendants.
 */
export function deleteReaderExceptions(database: Database, journalId: string): void {
  database.run('DELETE FROM journal_ignored_edges WHERE journal_id = :journalId', { journalId });
  database.run('DELETE FROM journal_reader_overrides WHERE journal_id = :journalId', { journalId });
}
