import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  deleteImportChange,
  findImportContent,
  insertImportedPeople,
  insertImportedRelationships,
  markImportCommitted,
  upsertImportChange,
  type ImportOrigin,
} from '../../db/repositories/gedcomImports.js';
import { hasPendingHandover } from '../../db/repositories/invites.js';
import { runInTimeSlices, type Steps } from '../../db/timeSlices.js';
import { ApiError } from '../../errors.js';
import type { GedcomImport, GedcomMatch } from '../../schemas/gedcom.js';
import { lineageChanged } from '../people/events.js';
import { mergePeople } from '../people/merge.js';
import { requireTreeCapacity } from '../people/profiles.js';
import { formatTreeJson } from '../people/treeJson.js';
import { withTreeLock } from '../people/treeLock.js';
import { announceChange } from '../writes/announceChange.js';
import { applyUnlessRefused } from '../writes/applyUnlessRefused.js';
import { planCommitTask, type CommitPlan } from './commitPlan.js';
import { requireImport } from './imports.js';
import { completeImportRemovalsJob } from '../people/importRemoval.js';

/**
 * The import's change row exists until its rows are all inserted, so after an interruption `withTreeLock` rolls these rows back.
 */
function* insertPlannedRows(context: Context, origin: ImportOrigin, plan: CommitPlan): Steps<GedcomImport> {
  const { database } = context;
  const { importId, familyId, createdBy, createdAt } = origin;
  // The membership of `createdBy` may have ended while `planCommitTask` ran.
  requireImport(context, createdBy, importId);
  requireTreeCapacity(context, familyId, plan.addedPersonCount);
  upsertImportChange(database, { importId, kind: 'commit' });
  context.jobs.enqueue(completeImportRemovalsJob, { familyId });

  for (const recordsJson of plan.recordBatches) {
    insertImportedPeople(database, origin, recordsJson);
    yield;
  }
  for (const edgesJson of plan.edgeBatches) {
    insertImportedRelationships(database, origin, edgesJson);
    yield;
  }

  const gedcomImport = { id: importId, createdBy, committedAt: createdAt, addedPersonCount: plan.addedPersonCount };
  markImportCommitted(database, gedcomImport);
  deleteImportChange(database, importId);
  context.jobs.raise(lineageChanged, { familyId });
  announceChange(context, { type: 'family', id: familyId });

  // A merge cannot be rolled back with the import's rows, so it runs once they are final.
  for (const { parentId, unknownParentId } of plan.replacements) {
    // The invite would move to `parentId`, who may be the other parent.
    if (hasPendingHandover(database, unknownParentId)) continue;
    applyUnlessRefused(context, () =>
      mergePeople(context, createdBy, parentId, { duplicatePersonId: unknownParentId }),
    );
    context.jobs.raise(lineageChanged, { familyId });
    yield;
  }
  return gedcomImport;
}

/** Adds every unmatched record as a placeholder. Matched people keep their own names and dates. */
export async function commitImport(
  context: Context,
  userId: string,
  importId: string,
  matches: GedcomMatch[],
): Promise<GedcomImport> {
  const { database } = context;
  const { familyId } = requireImport(context, userId, importId);
  return withTreeLock(context, familyId, async () => {
    const contentGzip = findImportContent(database, importId);
    if (!contentGzip) throw new ApiError(409, 'GEDCOM_ALREADY_IMPORTED', `Import "${importId}" is committed.`);
    const treeJson = await runInTimeSlices(database, formatTreeJson(database, familyId));
    const plan = await context.workers.run(planCommitTask, { contentGzip, treeJson, matches });
    const origin = { importId, familyId, createdBy: userId, createdAt: getTimestamp(context.clock) };
    return runInTimeSlices(database, insertPlannedRows(context, origin, plan));
  });
}
