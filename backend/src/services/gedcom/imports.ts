import { randomUUID } from 'node:crypto';
import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { findMember } from '../../db/repositories/families.js';
import {
  deleteImport,
  deleteImportedRelationships,
  findImport,
  insertImport,
  listCommittedImports,
  listImportRecords,
  listUnchangedAddedIds,
  type GedcomImportRow,
} from '../../db/repositories/gedcomImports.js';
import { deletePeople, listTreePeople } from '../../db/repositories/people.js';
import { listPeopleWithContent } from '../../db/repositories/personReferences.js';
import { createNotFoundError } from '../../errors.js';
import { defineJob } from '../../jobs/definitions.js';
import type { GedcomImport, GedcomPreview } from '../../schemas/gedcom.js';
import { requireAdmin, requireMember } from '../families/members.js';
import { emitPeopleChanged } from '../people/events.js';
import { buildPreviewTask } from './previewTask.js';

export const expirePreviewJob = defineJob<{ importId: string }>('gedcom.expirePreview');

/** A preview is its author's alone; a committed import is the family's. */
export function requireImport({ database }: Context, userId: string, id: string): GedcomImportRow {
  const row = findImport(database, id);
  const isMember = row && findMember(database, { userId, familyId: row.familyId });
  if (!isMember || (row.committedAt === null && row.createdBy !== userId)) throw createNotFoundError('import', id);
  return row;
}

export async function createPreview(
  context: Context,
  userId: string,
  familyId: string,
  file: Uint8Array,
): Promise<GedcomPreview> {
  const { database, clock } = context;
  requireMember(context, userId, familyId);
  const candidates = {
    treePeople: listTreePeople(database, familyId).filter((person) => person.kind !== 'pet'),
    importedPersonIds: new Map(listImportRecords(database, familyId).map((row) => [row.recordKey, row.personId])),
  };
  const currentYear = clock.now().getUTCFullYear();
  const { preview, contentJson } = await context.workers.run(buildPreviewTask, { file, currentYear, candidates });

  const id = randomUUID();
  database.transaction(() => {
    // The caller may have been removed while the file was parsed.
    requireMember(context, userId, familyId);
    insertImport(database, { id, familyId, createdBy: userId, content: contentJson });
    context.jobs.enqueue(expirePreviewJob, { importId: id }, { runAt: getTimestamp(clock, DAY_MS) });
  });
  return { id, ...preview };
}

export function expirePreview({ database }: Context, importId: string): void {
  if (findImport(database, importId)?.committedAt === null) deleteImport(database, importId);
}

export function listImports(context: Context, userId: string, familyId: string): GedcomImport[] {
  requireMember(context, userId, familyId);
  return listCommittedImports(context.database, familyId);
}

/** Removes the import's relationships, and its people except those that the family has since built on. */
export function undoImport(context: Context, userId: string, importId: string): void {
  const { database } = context;
  const { familyId, createdBy } = requireImport(context, userId, importId);
  if (createdBy !== userId) requireAdmin(context, userId, familyId);
  const personIds = listUnchangedAddedIds(database, importId);
  const keptIds = listPeopleWithContent(database, personIds);
  deleteImportedRelationships(database, importId);
  deleteImport(database, importId);
  deletePeople(
    database,
    personIds.filter((id) => !keptIds.has(id)),
  );
  emitPeopleChanged(context, familyId);
}
