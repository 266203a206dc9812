import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import {
  deleteImport,
  deleteImportChange,
  listImportChanges,
  type ImportChange,
} from '../../db/repositories/gedcomImports.js';
import {
  deleteAdjacentRelationships,
  deleteImportEdges,
  deleteImportRecords,
  listMatchedLinks,
  listRecords,
  type MatchedLinkRow,
  type RecordRow,
} from '../../db/repositories/gedcomUndo.js';
import { deletePeople } from '../../db/repositories/people.js';
import { listPeopleWithContent } from '../../db/repositories/personReferences.js';
import { deleteRelationshipRow } from '../../db/repositories/relationships.js';
import { repeatUntilUnchanged, runInTimeSlices, type Steps } from '../../db/timeSlices.js';
import { defineJob } from '../../jobs/definitions.js';

/** Finishes an undo, or rolls back a commit that was interrupted. */
export const completeImportRemovalsJob = defineJob<{ familyId: string }>('gedcom.settleImports');

const ROWS_PER_STEP = 100;
const PEOPLE_PER_STEP = 25;

interface RemovalBatch {
  removedPeople: RecordRow[];
  keptPeople: RecordRow[];
  /** The links that go although both of their ends stay. The links of `removedPeople` go with them. */
  removedLinks: MatchedLinkRow[];
}

const listPersonIds = (records: RecordRow[]): string[] => records.map((record) => record.personId);

/** What undoing the import does, lazily. Applying one batch changes none of the later ones. */
export function* planImportRemoval(database: Database, importId: string): Generator<RemovalBatch> {
  let afterSeq: number | undefined = 0;
  while (afterSeq !== undefined) {
    const records = listRecords(database, { importId, afterSeq, rowLimit: PEOPLE_PER_STEP });
    const addedRecords = records.filter((record) => record.isAdded);
    const matchedRecords = records.filter((record) => !record.isAdded);
    const idsWithContent = listPeopleWithContent(database, listPersonIds(addedRecords));
    const isKept = (record: RecordRow): boolean => record.keepReason !== null || idsWithContent.has(record.personId);
    yield {
      removedPeople: addedRecords.filter((record) => !isKept(record)),
      keptPeople: addedRecords.filter(isKept),
      removedLinks: listMatchedLinks(database, importId, listPersonIds(matchedRecords)),
    };
    afterSeq = records.at(-1)?.seq;
  }
}

/** With `kind` 'undo' the import row is deleted; otherwise it reverts to a preview. */
function* removeImportedRows(database: Database, { importId, kind }: ImportChange): Steps {
  for (const { removedPeople, removedLinks } of planImportRemoval(database, importId)) {
    const personIds = listPersonIds(removedPeople);
    for (const link of removedLinks) deleteRelationshipRow(database, link.id);
    while (deleteAdjacentRelationships(database, personIds, ROWS_PER_STEP) === ROWS_PER_STEP) yield;
    deletePeople(database, personIds);
    yield;
  }
  yield* repeatUntilUnchanged(() => deleteImportRecords(database, { importId, rowLimit: ROWS_PER_STEP }));
  yield* repeatUntilUnchanged(() => deleteImportEdges(database, { importId, rowLimit: ROWS_PER_STEP }));
  if (kind === 'undo') deleteImport(database, importId);
  else deleteImportChange(database, importId);
}

/** The caller holds the tree lock, so no commit is running. */
export async function completeImportRemovals({ database }: Context, familyId: string): Promise<void> {
  for (const change of listImportChanges(database, familyId)) {
    await runInTimeSlices(database, removeImportedRows(database, change));
  }
}
