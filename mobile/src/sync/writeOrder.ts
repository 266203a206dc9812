import type { QueuedWrite } from '../stores/writeStore';
import { findCreateDefinition, getWriteDefinition } from './definitions';
import { applyEdit, hasFields } from './edits';
import { containsId, listPathIds } from './requestIds';

export function isCreate(write: QueuedWrite): boolean {
  return getWriteDefinition(write).action === 'create';
}

/** The ids of the resources that the write names in its path or creates. */
export function listResourceIds(write: QueuedWrite): string[] {
  return [...(isCreate(write) ? [write.createdId] : []), ...listPathIds(write.request)];
}

/** True for an edit that narrows an audience and changes nothing else. */
export function isNarrowing(write: QueuedWrite): boolean {
  const parts = getWriteDefinition(write).audience?.split(write.request.body as never);
  return parts !== undefined && hasFields(parts.narrowing) && !hasFields(parts.rest);
}

/** True if `write` names the resource that `earlier` creates, or was written for the audience that `earlier` narrows. */
export function dependsOn(write: QueuedWrite, earlier: QueuedWrite): boolean {
  if (isCreate(earlier)) return containsId(write.request, earlier.createdId);
  const isLaterEdit = hasSameTarget(write, earlier) && write.createdAt >= earlier.createdAt;
  return isLaterEdit && isNarrowing(earlier) && !isNarrowing(write);
}

export function hasSameTarget(first: QueuedWrite, second: QueuedWrite): boolean {
  return (
    first.accountId === second.accountId &&
    first.operationId === second.operationId &&
    JSON.stringify(first.request.path) === JSON.stringify(second.request.path)
  );
}

/** True if `write` has to be sent after `earlier`: it needs its result, or both concern one resource or one list. */
export function mustFollow(write: QueuedWrite, earlier: QueuedWrite): boolean {
  if (dependsOn(write, earlier)) return true;
  if (earlier.errorCode) return false;
  const earlierIds = listResourceIds(earlier);
  return hasSameTarget(write, earlier) || listResourceIds(write).some((id) => earlierIds.includes(id));
}

/** `writes` without `removed`, and without every write that depends on it, directly or not. */
export function removeWithDependents(writes: QueuedWrite[], removed: QueuedWrite): QueuedWrite[] {
  const remainingWrites = writes.filter(({ id }) => id !== removed.id);
  return remainingWrites.filter((write) => dependsOn(write, removed)).reduce(removeWithDependents, remainingWrites);
}

/** True if `write` deletes the resource that `creation` creates. */
export function deletesResultOf(write: QueuedWrite, creation: QueuedWrite): boolean {
  return getWriteDefinition(creation).deletedBy?.operationId === write.operationId && dependsOn(write, creation);
}

/** True if `write` edits the resource that `creation` creates, with the same field names. */
export function editsResultOf(write: QueuedWrite, creation: QueuedWrite): boolean {
  return (
    getWriteDefinition(creation).editedBy === write.operationId &&
    listPathIds(write.request).includes(creation.createdId)
  );
}

/** `writes` without the edits of the resource that `deletion` deletes, whose uploads would otherwise delay it. */
export function removeObsoleteEdits(writes: QueuedWrite[], deletion: QueuedWrite): QueuedWrite[] {
  const editId = findCreateDefinition(deletion.operationId)?.editedBy;
  const editTarget = { ...deletion, operationId: editId } as QueuedWrite;
  return writes.filter((write) => !hasSameTarget(write, editTarget));
}

function mergeInto(earlier: QueuedWrite, later: QueuedWrite, request: QueuedWrite['request']): QueuedWrite {
  const files = [...new Map([...earlier.files, ...later.files].map((file) => [file.id, file])).values()];
  // A file's id can also be part of a text, as in a journal's HTML.
  const requestJson = JSON.stringify(request);
  const usedFiles = files
    .filter(({ id }) => requestJson.includes(id))
    .sort((first, second) => requestJson.indexOf(first.id) - requestJson.indexOf(second.id));
  return { ...earlier, request, files: usedFiles, summary: later.summary || earlier.summary } as QueuedWrite;
}

/** The write that replaces both `earlier` and `later`, if there is one. */
function foldPair(earlier: QueuedWrite, later: QueuedWrite): QueuedWrite | undefined {
  const { combine } = getWriteDefinition(earlier);
  if (editsResultOf(later, earlier)) {
    const body = applyEdit(earlier.request.body ?? {}, later.request.body ?? {});
    return mergeInto(earlier, later, { ...earlier.request, body } as QueuedWrite['request']);
  }
  const request = hasSameTarget(earlier, later)
    ? combine?.(earlier.request as never, later.request as never)
    : undefined;
  return request && mergeInto(earlier, later, request as QueuedWrite['request']);
}

/**
 * Appends `write`, or folds it into an earlier write that the server cannot have. So a post that was created and then
 * narrowed or deleted offline never reaches its first audience. `isRetried` clears a refusal of the earlier write.
 */
export function appendWrite(writes: QueuedWrite[], write: QueuedWrite, isRetried: boolean): QueuedWrite[] {
  for (const [index, earlier] of [...writes.entries()].reverse()) {
    const isUnsent = !earlier.isUnconfirmed && !write.isUnconfirmed && !write.errorCode;
    if (isUnsent && deletesResultOf(write, earlier)) return removeWithDependents(writes, earlier);
    const isOrderKept = writes
      .slice(index + 1)
      .every((between) => !dependsOn(write, between) && !hasSameTarget(write, between));
    const folded = isUnsent && isOrderKept ? foldPair(earlier, write) : undefined;
    if (folded)
      return writes.map((each) => (each === earlier ? { ...folded, ...(isRetried && { errorCode: null }) } : each));
  }
  return [...writes, write];
}
