import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import {
  deleteImport,
  deleteImportChange,
  deleteImportedRelationships,
  deleteImportRecords,
  listImportChanges,
  listUnchangedPlaceholderIds,
  type ImportChange,
} from '../../db/repositories/gedcomImports.js';
import { deletePeople } from '../../db/repositories/people.js';
import { listPeopleWithContent } from '../../db/repositories/personReferences.js';
import { repeatUntilUnchanged, runInTimeSlices, type Steps } from '../../db/timeSlices.js';
import { defineJob } from '../../jobs/definitions.js';

/** Finishes an undo, or rolls back a commit that was interrupted. */
export const completeImportRemovalsJob = defineJob<{ familyId: string }>('gedcom.settleImports');

const RELATIONSHIPS_PER_STEP = 100;
const PEOPLE_PER_STEP = 25;

/** Keeps the people that were edited or have content. Returns the number of records processed. */
function removeImportedPeople(database: Database, importId: string): number {
  const records = deleteImportRecords(database, { importId, rowLimit: PEOPLE_PER_STEP });
  const addedIds = records.filter((record) => record.isAdded).map((record) => record.personId);
  const personIds = listUnchangedPlaceholderIds(database, addedIds);
  const keptIds = listPeopleWithContent(database, personIds);
  deletePeople(
    database,
    personIds.filter((id) => !keptIds.has(id)),
  );
  return records.length;
}

/** With `kind` 'undo' the import row is deleted; otherwise it reverts to a preview. */
function* removeImportedRows(database: Database, { importId, kind }: ImportChange): Steps {
  yield* repeatUntilUnchanged(() =>
    deleteImportedRelationships(database, { importId, rowLimit: RELATIONSHIPS_PER_STEP }),
  );
  yield* repeatUntilUnchanged(() => removeImportedPeople(database, importId));
  if (kind === 'undo') deleteImport(database, importId);
  else deleteImportChange(database, importId);
}

/** The caller holds the tree lock, so no commit is running. */
export async function completeImportRemovals({ database }: Context, familyId: string): Promise<void> {
  for (const change of listImportChanges(database, familyId)) {
    await runInTimeSlices(database, removeImportedRows(database, change));
  }
}
