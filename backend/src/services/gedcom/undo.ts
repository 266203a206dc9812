import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { upsertImportChange, type GedcomImportRow } from '../../db/repositories/gedcomImports.js';
import { runInTimeSlices, type Steps } from '../../db/timeSlices.js';
import { LIMITS } from '../../limits.js';
import type { GedcomUndoPreview } from '../../schemas/gedcom.js';
import { requireAdmin } from '../families/members.js';
import { completeImportRemovalsJob, planImportRemoval } from '../people/importRemoval.js';
import { withTreeLock } from '../people/treeLock.js';
import { announceChange } from '../writes/announceChange.js';
import { requireImport } from './imports.js';

function requireUndoableImport(context: Context, userId: string, importId: string): GedcomImportRow {
  const row = requireImport(context, userId, importId);
  if (row.createdBy !== userId) requireAdmin(context, userId, row.familyId);
  return row;
}

function appendItems<Item>(list: { count: number; items: Item[] }, items: Item[]): void {
  list.count += items.length;
  list.items.push(...items.slice(0, LIMITS.pageSize - list.items.length));
}

function* summarizeRemoval(database: Database, importId: string): Steps<GedcomUndoPreview> {
  const preview: GedcomUndoPreview = {
    removedPeople: { count: 0, items: [] },
    keptPeople: { count: 0, items: [] },
    removedLinks: { count: 0, items: [] },
  };
  for (const { removedPeople, keptPeople, removedLinks } of planImportRemoval(database, importId)) {
    appendItems(preview.removedPeople, removedPeople);
    appendItems(preview.removedLinks, removedLinks);
    appendItems(
      preview.keptPeople,
      keptPeople.map((record) => ({ ...record, reason: record.keepReason ?? ('edited' as const) })),
    );
    yield;
  }
  return preview;
}

export function previewUndo(context: Context, userId: string, importId: string): Promise<GedcomUndoPreview> {
  const { database } = context;
  const { familyId } = requireUndoableImport(context, userId, importId);
  return withTreeLock(context, familyId, () => runInTimeSlices(database, summarizeRemoval(database, importId)));
}

/** A job deletes the rows; `withTreeLock` makes every reader of the tree wait until they are deleted. */
export function undoImport(context: Context, userId: string, importId: string): void {
  context.database.transaction(() => {
    const { familyId } = requireUndoableImport(context, userId, importId);
    upsertImportChange(context.database, { importId, kind: 'undo' });
    context.jobs.enqueue(completeImportRemovalsJob, { familyId });
    announceChange(context, { type: 'family', id: familyId });
  });
}
