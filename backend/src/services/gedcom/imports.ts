import { randomUUID } from 'node:crypto';
import { serializeJsonArray } from '../../chunkedJson.js';
import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { findMember } from '../../db/repositories/families.js';
import {
  deleteImport,
  findImport,
  insertImport,
  listCommittedImports,
  listImportedPeople,
  listImportRecordSeqs,
  listPreviewIds,
  type GedcomImportRow,
} from '../../db/repositories/gedcomImports.js';
import { runInTimeSlices } from '../../db/timeSlices.js';
import { createNotFoundError } from '../../errors.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import { defineJob } from '../../jobs/definitions.js';
import { LIMITS } from '../../limits.js';
import type { GedcomImport } from '../../schemas/gedcom.js';
import { requireMember } from '../families/members.js';
import { formatTreeJson } from '../people/treeJson.js';
import { withTreeLock } from '../people/treeLock.js';
import { formatGedcomTask } from './export.js';
import { buildPreviewTask } from './previewTask.js';

export const expirePreviewJob = defineJob<{ importId: string }>('gedcom.expirePreview');

/** A preview is visible only to its `createdBy`; a committed import is visible to every member. */
export function requireImport({ database }: Context, userId: string, id: string): GedcomImportRow {
  const row = findImport(database, id);
  const isMember = row && findMember(database, { userId, familyId: row.familyId });
  if (!isMember || (row.committedAt === null && row.createdBy !== userId)) throw createNotFoundError('import', id);
  return row;
}

/** Returns a `GedcomPreview` as JSON. */
export async function createPreview(
  context: Context,
  userId: string,
  familyId: string,
  file: Uint8Array,
): Promise<Buffer> {
  const { database, clock } = context;
  requireMember(context, userId, familyId);
  const candidates = await withTreeLock(context, familyId, async () => {
    const records = serializeJsonArray(listImportRecordSeqs(database, familyId), (seqs) =>
      listImportedPeople(database, seqs),
    );
    return {
      importedPeopleJson: await runInTimeSlices(database, records),
      treeJson: await runInTimeSlices(database, formatTreeJson(database, familyId)),
    };
  });
  const id = randomUUID();
  const t = getUserTranslator(database, userId);
  const currentYear = clock.now().getUTCFullYear();
  const { previewJson, contentGzip } = await context.workers.run(buildPreviewTask, {
    id,
    file,
    currentYear,
    unknownName: t('people.unknownImportedName'),
    ...candidates,
  });

  database.transaction(() => {
    // The membership of `userId` may have ended while `buildPreviewTask` ran.
    requireMember(context, userId, familyId);
    insertImport(database, { id, familyId, createdBy: userId, contentGzip });
    context.jobs.enqueue(expirePreviewJob, { importId: id }, { runAt: getTimestamp(clock, DAY_MS) });
    for (const importId of listPreviewIds(database, userId).slice(LIMITS.gedcomPreviewCount)) {
      context.jobs.enqueue(expirePreviewJob, { importId });
    }
  });
  return Buffer.from(previewJson);
}

/** `withTreeLock` prevents the deletion of a preview during `commitImport`. */
export async function expirePreview(context: Context, importId: string): Promise<void> {
  const { database } = context;
  const familyId = findImport(database, importId)?.familyId;
  if (!familyId) return;
  await withTreeLock(context, familyId, () => {
    if (findImport(database, importId)?.committedAt === null) deleteImport(database, importId);
  });
}

export function listImports(context: Context, userId: string, familyId: string): GedcomImport[] {
  requireMember(context, userId, familyId);
  return listCommittedImports(context.database, familyId);
}

export async function exportGedcom(context: Context, userId: string, familyId: string): Promise<string> {
  const { database } = context;
  requireMember(context, userId, familyId);
  const treeJson = await withTreeLock(context, familyId, () =>
    runInTimeSlices(database, formatTreeJson(database, familyId)),
  );
  return context.workers.run(formatGedcomTask, treeJson);
}
