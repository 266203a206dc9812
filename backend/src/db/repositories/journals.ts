import type { JournalSummary } from '../../schemas/journals.js';
import { IS_JOURNAL_VISIBLE } from '../access/journals.js';
import type { Database } from '../database.js';
import { isBeforeCursor, type PageParameters, LIMIT_CLAUSE } from '../pagination.js';

export interface JournalSummaryRow extends Omit<JournalSummary, 'coverPhoto' | 'isConflictCopy'> {
  familyId: string;
  isConflictCopy: number;
}

export interface JournalRow extends JournalSummaryRow {
  revision: number;
  bodyHtml: string;
}

export type JournalOwner = Pick<JournalRow, 'id' | 'familyId' | 'ownerId' | 'ownerPersonId'>;

type JournalContent = Pick<JournalRow, 'id' | 'title' | 'visibility' | 'bodyHtml' | 'updatedAt'> & { bodyText: string };

const SUMMARY_COLUMNS = `id, family_id AS familyId, owner_id AS ownerId, owner_person_id AS ownerPersonId, title,
  substr(body_text, 1, 200) AS excerpt, visibility, template, is_conflict_copy AS isConflictCopy,
  updated_at AS updatedAt`;

export function listVisibleJournals(
  database: Database,
  parameters: PageParameters & { viewerId: string; familyId: string; ownerPersonId?: string },
): JournalSummaryRow[] {
  return database.all(
    `SELECT ${SUMMARY_COLUMNS} FROM journals
     WHERE ${parameters.ownerPersonId ? 'owner_person_id = :ownerPersonId' : 'family_id = :familyId'}
       AND ${isBeforeCursor('journals', 'updated_at')} AND ${IS_JOURNAL_VISIBLE}
     ORDER BY updated_at DESC, seq DESC ${LIMIT_CLAUSE}`,
    parameters,
  );
}

export function findVisibleJournal(
  database: Database,
  parameters: { viewerId: string; id: string },
): JournalRow | undefined {
  return database.get(
    `SELECT ${SUMMARY_COLUMNS}, revision, body_html AS bodyHtml FROM journals WHERE id = :id AND ${IS_JOURNAL_VISIBLE}`,
    parameters,
  );
}

/** Applies no visibility rule. */
export function listDescendantJournals(database: Database, familyId: string): JournalOwner[] {
  return database.all(
    `SELECT id, family_id AS familyId, owner_id AS ownerId, owner_person_id AS ownerPersonId
     FROM journals WHERE family_id = :familyId AND visibility = 'descendants'`,
    { familyId },
  );
}

/**
 * The living people among the `rowLimit` nearest descendants of `personId`, nearest first. Without the unary plus,
 * SQLite builds a temporary index on `type` from every family's relationships.
 */
export function listLivingDescendants(
  database: Database,
  parameters: { personId: string; rowLimit: number },
): { id: string; generation: number }[] {
  return database.all(
    `WITH RECURSIVE lineage (id, generation) AS (
       SELECT :personId, 0
       UNION SELECT edge.to_person_id, generation + 1 FROM lineage JOIN relationships AS edge ON edge.seq IN (
         SELECT seq FROM relationships WHERE from_person_id = lineage.id AND +type = 'parent' ${LIMIT_CLAUSE})
       ${LIMIT_CLAUSE} + 1)
     SELECT people.id, min(generation) AS generation FROM lineage CROSS JOIN people ON people.id = lineage.id
     WHERE generation > 0 AND NOT is_deceased AND kind <> 'pet'
     GROUP BY people.id ORDER BY 2, people.seq`,
    parameters,
  );
}

export function insertJournal(
  database: Database,
  journal: JournalContent & Pick<JournalRow, 'familyId' | 'ownerId' | 'ownerPersonId' | 'template' | 'isConflictCopy'>,
): void {
  database.run(
    `INSERT INTO journals (id, family_id, owner_id, owner_person_id, title, visibility, template, revision,
       is_conflict_copy, created_at, updated_at, body_text, body_html)
     VALUES (:id, :familyId, :ownerId, :ownerPersonId, :title, :visibility, :template, 1,
       :isConflictCopy, :updatedAt, :updatedAt, :bodyText, :bodyHtml)`,
    journal,
  );
}

export function updateJournalContent(database: Database, content: JournalContent): void {
  database.run(
    `UPDATE journals SET title = :title, visibility = :visibility, body_text = :bodyText, body_html = :bodyHtml,
       updated_at = :updatedAt, revision = revision + 1, is_conflict_copy = is_conflict_copy AND :visibility = 'private'
     WHERE id = :id`,
    content,
  );
}

export function deleteJournalRow(database: Database, id: string): void {
  database.run('DELETE FROM journals WHERE id = :id', { id });
}
