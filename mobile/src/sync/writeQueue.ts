import { randomUUID } from 'expo-crypto';
import { getErrorCode } from '../api/errors';
import type { LocalFile } from '../api/upload';
import { deriveResourceId } from '../shared/ids.generated';
import type { NewWrite, QueuedWrite, WriteStore } from '../stores/writeStore';
import { getWriteDefinition } from './definitions';
import { hasFields, omitFields } from './edits';
import { insertNarrowing } from './narrowing';
import { replaceIds } from './requestIds';
import {
  appendWrite,
  deletesResultOf,
  dependsOn,
  isCreate,
  isNarrowing,
  removeObsoleteEdits,
  removeWithDependents,
} from './writeOrder';
import { createWriteSender, getMediaIds, type SenderDependencies } from './writeSender';

/** `createdId` is the id of the resource that a create makes. The app can open and edit it while the write waits. */
export interface WriteOutcome {
  status: 'sent' | 'queued' | 'refused';
  createdId: string;
}

export interface WriteQueue {
  store: WriteStore;
  /** Queues the write and returns its `createdId` at once. A refusal stays in the queue with its `errorCode`. */
  enqueue(write: NewWrite): string;
  /**
   * Queues the write and waits for the first attempt. A refusal rejects and leaves the queue, for the form to show. If
   * `isFormClosed` by then, the write resolves as refused and stays, with its reason.
   */
  submit(write: NewWrite, isFormClosed?: () => boolean): Promise<WriteOutcome>;
  retry(writeId: string): void;
  /**
   * Makes sure that the write has no effect. A create that the server may have is deleted. For any other write that it
   * may have, this needs a connection, and resolves to false if the write was applied.
   */
  discard(write: QueuedWrite): Promise<boolean>;
  /** Sends what is waiting now, without waiting out the backoff. */
  flush(): void;
}

interface WriteQueueDependencies extends SenderDependencies {
  getFamilyId(): string | undefined;
  /** The write stays in the store until this resolves, so that shown data never lacks it, even after a restart. */
  onApplied(write: QueuedWrite, response: unknown): Promise<void>;
}

interface Submission {
  resolve(outcome: WriteOutcome): void;
  reject(error: unknown): void;
  isFormClosed?(): boolean;
}

/** `write` has a wide type, because the compiler cannot compare a spread of every operation's request with `NewWrite`. */
function replaceBody(write: { request: object }, body: object, files: LocalFile[]): NewWrite {
  const changedWrite: object = { ...write, request: { ...write.request, body }, files };
  return changedWrite as NewWrite;
}

export function createWriteQueue(dependencies: WriteQueueDependencies): WriteQueue {
  const { store, getAccountId, getFamilyId, cancel } = dependencies;
  const submissions = new Map<string, Submission>();
  const sender = createWriteSender(dependencies, {
    onApplied: completeWrite,
    onRefused: refuseWrite,
    onCancelled: removeCancelledCreate,
    onDelayed: (write) => resolveSubmission(write, 'queued'),
  });

  const findWrite = (writeId: string): QueuedWrite | undefined =>
    store.getState().writes.find(({ id }) => id === writeId);

  function changeWrites(change: (writes: QueuedWrite[]) => QueuedWrite[]): void {
    store.setState(({ writes }) => ({ writes: change(writes) }));
  }

  function resolveSubmission({ id, createdId }: QueuedWrite, status: WriteOutcome['status']): void {
    submissions.get(id)?.resolve({ status, createdId: store.getState().serverIds[createdId] ?? createdId });
    submissions.delete(id);
  }

  function removeWrite(write: QueuedWrite): void {
    changeWrites((writes) => removeWithDependents(writes, write));
    resolveSubmission(write, 'queued');
  }

  /** Its deletion is still sent, because the server also reports a create as not applied once its key has expired. */
  function removeCancelledCreate(write: QueuedWrite): void {
    changeWrites((writes) => [
      ...removeWithDependents(writes, write),
      ...writes.filter((each) => deletesResultOf(each, write)),
    ]);
    resolveSubmission(write, 'queued');
  }

  /** A write uploads its own `files` again, so their ids stay. */
  function applyServerIds(write: QueuedWrite, serverIds: Record<string, string>): QueuedWrite {
    const replacements = omitFields(
      serverIds,
      write.files.map(({ id }) => id),
    );
    return { ...write, request: replaceIds(write.request, replacements) } as QueuedWrite;
  }

  function recordServerIds(addedIds: Record<string, string>): void {
    if (!hasFields(addedIds)) return;
    store.setState(({ writes, serverIds }) => ({
      writes: writes.map((write) => applyServerIds(write, addedIds)),
      serverIds: { ...serverIds, ...addedIds },
    }));
  }

  async function completeWrite(write: QueuedWrite, response: unknown): Promise<void> {
    const { id: resultId = write.createdId } = (isCreate(write) && response ? response : {}) as { id?: string };
    await dependencies.onApplied(write, response);
    recordServerIds({ ...getMediaIds(write), ...(resultId !== write.createdId && { [write.createdId]: resultId }) });
    changeWrites((writes) => writes.filter(({ id }) => id !== write.id));
    resolveSubmission(write, 'sent');
  }

  function refuseWrite(write: QueuedWrite, error: unknown, file: LocalFile | undefined): void {
    // A form that waits for the rest of its edit shows why the narrowing was refused.
    store
      .getState()
      .writes.filter((each) => submissions.has(each.id) && isNarrowing(write) && dependsOn(each, write))
      .forEach((each) => refuseWrite(each, error, undefined));
    if (submissions.get(write.id)?.isFormClosed?.()) resolveSubmission(write, 'refused');
    const submission = submissions.get(write.id);
    submissions.delete(write.id);
    submission?.reject(error);
    if (submission || getWriteDefinition(write).isSilent)
      return changeWrites((writes) => writes.filter(({ id }) => id !== write.id));
    const refusal = { errorCode: getErrorCode(error), refusedFileId: file?.id, isUnconfirmed: false };
    // The edits that waited for this write's answer can now be folded into it.
    changeWrites((writes) =>
      writes
        .map((each) => (each.id === write.id ? { ...each, ...refusal } : each))
        .reduce<QueuedWrite[]>((folded, each) => appendWrite(folded, each, false), []),
    );
  }

  function createQueuedWrite(write: NewWrite): QueuedWrite {
    const accountId = getAccountId();
    if (!accountId) throw new Error(`Write "${write.operationId}" needs a signed-in account.`);
    const id = randomUUID();
    const { familyId = getFamilyId() ?? null } = (write.request.path ?? {}) as { familyId?: string };
    const state = {
      id,
      createdId: deriveResourceId(accountId, id),
      accountId,
      familyId: getWriteDefinition(write).isAccountWide ? null : familyId,
      createdAt: new Date().toISOString(),
      uploads: {},
      errorCode: null,
    };
    return applyServerIds({ ...write, ...state }, store.getState().serverIds);
  }

  function storeWrite(write: NewWrite): QueuedWrite {
    const queuedWrite = createQueuedWrite(write);
    changeWrites((writes) => appendWrite(removeObsoleteEdits(writes, queuedWrite), queuedWrite, true));
    return queuedWrite;
  }

  /** Stores the write, after the part of it that narrows an audience. Returns the last write that it stored. */
  function addWrite(write: NewWrite): QueuedWrite {
    const parts = getWriteDefinition(write).audience?.split(write.request.body as never);
    if (!parts || !hasFields(parts.narrowing)) return storeWrite(write);
    const narrowing = createQueuedWrite(replaceBody(write, parts.narrowing, []));
    changeWrites((writes) => insertNarrowing(writes, narrowing));
    if (!hasFields(parts.rest)) return narrowing;
    return storeWrite(replaceBody(write, parts.rest, write.files));
  }

  function enqueue(write: NewWrite): string {
    const { createdId } = addWrite(write);
    sender.advance();
    return createdId;
  }

  async function discard(write: QueuedWrite): Promise<boolean> {
    const { deletedBy } = getWriteDefinition(write);
    const current = findWrite(write.id);
    if (deletedBy && (!current || current.isUnconfirmed)) {
      const request = { path: { [deletedBy.parameter]: write.createdId } };
      enqueue({ operationId: deletedBy.operationId, request, files: [], summary: '' } as unknown as NewWrite);
      return true;
    }
    if (!current) return false;
    const wasApplied = current.isUnconfirmed && (await cancel(write.id));
    if (!wasApplied) removeWrite(current);
    else if (findWrite(write.id)) await completeWrite(current, undefined);
    sender.advance();
    return !wasApplied;
  }

  function retry(writeId: string): void {
    const write = findWrite(writeId);
    if (!write) return;
    // The server refuses a cancelled key for good.
    const id = write.errorCode === 'WRITE_CANCELLED' ? randomUUID() : write.id;
    changeWrites((writes) =>
      writes.map((each) => (each === write ? { ...each, id, errorCode: null, uploads: {} } : each)),
    );
    sender.flush();
  }

  return {
    store,
    enqueue,
    discard,
    retry,
    flush: sender.flush,
    submit: (write, isFormClosed) =>
      new Promise((resolve, reject) => {
        const queuedWrite = addWrite(write);
        submissions.set(queuedWrite.id, { resolve, reject, isFormClosed });
        const isFolded = !findWrite(queuedWrite.id);
        if (isFolded) resolveSubmission(queuedWrite, 'queued');
        sender.advance();
      }),
  };
}
