import type { Context } from '../../context.js';
import { findMember, type Member } from '../../db/repositories/families.js';
import { insertIgnoredEdges, listJournalLineages, upsertReaderOverride } from '../../db/repositories/journalReaders.js';
import { type RelationshipRow } from '../../db/repositories/relationships.js';

/**
 * Call before inserting edges, and pass them to the returned function afterward. A parent edge then counts toward a
 * descendants journal only if one of `endorserIds` was the journal's owner or reader beforehand.
 */
export function prepareEndorsement(
  { database }: Context,
  { familyId, endorserIds }: { familyId: string; endorserIds: string[] },
): (edges: RelationshipRow[]) => void {
  const endorserPersonIds = endorserIds.map((userId) => findMember(database, { userId, familyId })?.personId);
  const unendorsedJournals = listJournalLineages(database, familyId).filter(
    ({ personIds }) => !personIds.some((personId) => endorserPersonIds.includes(personId)),
  );
  return (edges) => {
    const parentEdgeIds = edges.filter((edge) => edge.type === 'parent').map((edge) => edge.id);
    for (const { journalId } of unendorsedJournals) insertIgnoredEdges(database, journalId, parentEdgeIds);
  };
}

/**
 * Runs `merge`, after which no descendants journal has lost a reader. A journal gains readers only if
 * `merger` was its owner or reader. Refusing the merge instead would reveal that the journal exists.
 */
export function preserveJournalReaders(
  { database }: Context,
  {
    merger,
    duplicateId,
    keptId,
    hasKeptAccount,
  }: { merger: Member; duplicateId: string; keptId: string; hasKeptAccount: boolean },
  merge: () => void,
): void {
  const lineagesBefore = listJournalLineages(database, merger.familyId);
  merge();
  for (const { journalId, personIds } of lineagesBefore) {
    const expectedIds = new Set(personIds);
    if (expectedIds.delete(duplicateId) && !hasKeptAccount) expectedIds.add(keptId);
    const listCurrentIds = (): Set<string> =>
      new Set(listJournalLineages(database, merger.familyId).find((row) => row.journalId === journalId)?.personIds);

    const remainingIds = listCurrentIds();
    for (const personId of expectedIds) {
      if (!remainingIds.has(personId)) upsertReaderOverride(database, { journalId, personId, isReader: 1 });
    }
    if (personIds.includes(merger.personId)) continue;
    for (const personId of listCurrentIds()) {
      if (!expectedIds.has(personId)) upsertReaderOverride(database, { journalId, personId, isReader: 0 });
    }
  }
}
