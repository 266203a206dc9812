import type { QueuedWrite } from '../stores/writeStore';
import { getWriteDefinition } from './definitions';
import { applyEdit, omitFields } from './edits';
import { containsId, listPathIds } from './requestIds';

export function isCreate(write: QueuedWrite): boolean {
  return getWriteDefinition(write).action === 'create';
}

/** The ids of the resources that the write names in its path or creates. */
export function listResourceIds(write: QueuedWrite): string[] {
  return [...(isCreate(write) ? [write.createdId] : []), ...listPathIds(write.request)];
}

/** True if `write` names the resource that `creation` creates. */
export function dependsOn(write: QueuedWrite, creation: QueuedWrite): boolean {
  return isCreate(creation) && containsId(write.request, creation.createdId);
}

function hasSameTarget(first: QueuedWrite, second: QueuedWrite): boolean {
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
  const { editedBy, combine } = getWriteDefinition(earlier);
  if (editedBy === later.operationId && listPathIds(later.request).includes(earlier.createdId)) {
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

/** Removes the audience fields from the refused edits of the resource that `narrowing` edits. */
export function supersedeRefusedAudiences(writes: QueuedWrite[], narrowing: QueuedWrite): QueuedWrite[] {
  const fields = getWriteDefinition(narrowing).audience?.fields ?? [];
  return writes.map((write) => {
    if (!write.errorCode || !hasSameTarget(write, narrowing)) return write;
    return {
      ...write,
      request: { ...write.request, body: omitFields(write.request.body ?? {}, fields) },
    } as QueuedWrite;
  });
}
