import { applyListEdit, type ListEdit } from '../shared/listEdits.generated';
import type { QueuedWrite } from '../stores/writeStore';
import { getWriteDefinition } from './definitions';
import { omitFields } from './edits';
import { appendWrite, dependsOn, editsResultOf, hasSameTarget, isNarrowing } from './writeOrder';

type Body = Record<string, unknown>;

function removeIds(list: ListEdit, remove: string[]): ListEdit {
  return Array.isArray(list)
    ? applyListEdit(list, { remove })
    : { ...list, add: applyListEdit(list.add ?? [], { remove }) };
}

/** `body` with its audience `fields` changed so that they admit nobody whom `narrowing` excludes. */
function restrictBody(body: Body, narrowing: Body, fields: string[]): Body {
  const narrowedFields = fields.filter((field) => narrowing[field] !== undefined);
  if (!narrowedFields.some((field) => field in body)) return body;
  const changes = narrowedFields.flatMap((field): [string, unknown][] => {
    const value = narrowing[field] as ListEdit | string | boolean;
    if (typeof value !== 'object' || Array.isArray(value)) return [[field, value]];
    // In a narrowing, `add` is the whole selection that replaces the audience "all".
    if (!value.remove?.length) return [[field, value.add ?? []]];
    return field in body ? [[field, removeIds(body[field] as ListEdit, value.remove)]] : [];
  });
  return { ...body, ...Object.fromEntries(changes) };
}

/** The server ignores the body of a repeated idempotency key, so an unconfirmed write can be changed too. */
function restrictWrite(write: QueuedWrite, narrowing: QueuedWrite): QueuedWrite {
  const isEdit = hasSameTarget(write, narrowing);
  if (!isEdit && !editsResultOf(narrowing, write)) return write;
  const fields = getWriteDefinition(narrowing).audience?.fields ?? [];
  const body = write.request.body as Body;
  // A refused edit is not shown, so the author of `narrowing` did not see its audience.
  const restrictedBody =
    isEdit && write.errorCode ? omitFields(body, fields) : restrictBody(body, narrowing.request.body as Body, fields);
  return { ...write, request: { ...write.request, body: restrictedBody } } as QueuedWrite;
}

/**
 * Adds `narrowing` ahead of the unsent edits of its resource, so that no upload delays it, and restricts those edits
 * and the resource's create, so that neither sending nor retrying them widens the audience.
 */
export function insertNarrowing(writes: QueuedWrite[], narrowing: QueuedWrite): QueuedWrite[] {
  const restrictedWrites = writes.map((write) => restrictWrite(write, narrowing));
  const appendedWrites = appendWrite(restrictedWrites, narrowing, true);
  const isFolded = !appendedWrites.includes(narrowing);
  if (isFolded) return appendedWrites;

  const isPrerequisite = (write: QueuedWrite): boolean =>
    dependsOn(narrowing, write) || (hasSameTarget(write, narrowing) && (!!write.isUnconfirmed || isNarrowing(write)));
  const firstIndex = restrictedWrites.map(isPrerequisite).lastIndexOf(true) + 1;
  const index = appendedWrites.findIndex((write, each) => each >= firstIndex && hasSameTarget(write, narrowing));
  return [...restrictedWrites.slice(0, index), narrowing, ...restrictedWrites.slice(index)];
}
