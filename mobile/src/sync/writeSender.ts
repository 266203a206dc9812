import { ApiError, getErrorCode, isRetryable } from '../api/errors';
import type { OutgoingWrite } from '../api/sendWrite';
import type { LocalFile, UploadOptions } from '../api/upload';
import type { QueuedWrite, WriteState, WriteStore } from '../stores/writeStore';
import { getWriteDefinition } from './definitions';
import { replaceIds } from './requestIds';
import { deletesResultOf, mustFollow } from './writeOrder';

export interface SenderDependencies {
  store: WriteStore;
  getAccountId(): string | undefined;
  isOnline(): boolean;
  upload(file: LocalFile, options: UploadOptions): Promise<string>;
  /** False while `send` would fail before anything leaves the phone. */
  canSend(write: QueuedWrite): boolean;
  send(write: OutgoingWrite): Promise<unknown>;
  /** Resolves to true if the write was applied. Otherwise the server refuses it from then on. */
  cancel(writeId: string): Promise<boolean>;
}

export interface SenderEvents {
  /** `response` is undefined if the write was applied and its result is unknown. */
  onApplied(write: QueuedWrite, response: unknown): Promise<void>;
  onRefused(write: QueuedWrite, error: unknown, file: LocalFile | undefined): void;
  onCancelled(write: QueuedWrite): void;
  /** The write cannot be sent now: the phone is offline, an attempt failed, or it follows an upload. */
  onDelayed(write: QueuedWrite): void;
}

export interface WriteSender {
  /** Starts every upload that can start, and the next request. */
  advance(): void;
  /** As `advance`, without waiting out any backoff. */
  flush(): void;
}

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export function getMediaIds({ uploads }: QueuedWrite): Record<string, string> {
  return Object.fromEntries(Object.entries(uploads).map(([fileId, { mediaId }]) => [fileId, mediaId]));
}

function findUnsentFile({ files, uploads }: QueuedWrite): LocalFile | undefined {
  return files.find(({ id }) => !uploads[id]?.isComplete);
}

/** An answer without the server's `code`, such as a proxy's 404 during a restart, says nothing about the write. */
function isProxyFailure(error: unknown): boolean {
  // A proxy refuses a body that is too large every time.
  return error instanceof ApiError && error.code === 'UNEXPECTED' && error.status !== 413;
}

function isApplied(write: QueuedWrite, error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'RESULT_UNAVAILABLE' || (code === 'NOT_FOUND' && getWriteDefinition(write).action === 'delete');
}

/** Sends one request at a time, oldest first. Uploads run beside it, and delay only the writes that `mustFollow` theirs. */
export function createWriteSender(dependencies: SenderDependencies, events: SenderEvents): WriteSender {
  const { store, getAccountId, isOnline, upload, canSend, send, cancel } = dependencies;
  const runningIds = new Set<string>();
  const retryDelays = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const reuploadedIds = new Set<string>();
  let isSending = false;

  const listWrites = (): QueuedWrite[] =>
    store.getState().writes.filter(({ accountId }) => accountId === getAccountId());
  const findWrite = (writeId: string): QueuedWrite | undefined =>
    store.getState().writes.find(({ id }) => id === writeId);

  function updateWrite(writeId: string, changes: Partial<WriteState>): void {
    store.setState(({ writes }) => ({
      writes: writes.map((write) => (write.id === writeId ? { ...write, ...changes } : write)),
    }));
  }

  function setProgress(writeId: string, fraction: number | null): void {
    store.setState(({ progress: { [writeId]: _previous, ...others } }) => ({
      progress: fraction === null ? others : { ...others, [writeId]: fraction },
    }));
  }

  function getUploadedFraction({ files, uploads }: QueuedWrite, sentBytes = 0): number {
    const sumBytes = (summed: LocalFile[]): number => summed.reduce((sum, { bytes }) => sum + bytes, 0);
    const finishedBytes = sumBytes(files.filter(({ id }) => uploads[id]?.isComplete));
    return (finishedBytes + sentBytes) / Math.max(1, sumBytes(files));
  }

  async function uploadFile(write: QueuedWrite, file: LocalFile): Promise<void> {
    const saveUpload = (mediaId: string, isComplete: boolean): void =>
      updateWrite(write.id, { uploads: { ...findWrite(write.id)?.uploads, [file.id]: { mediaId, isComplete } } });
    const mediaId = await upload(file, {
      mediaId: write.uploads[file.id]?.mediaId,
      onCreated: (createdId) => saveUpload(createdId, false),
      onProgress(sentBytes) {
        const isStillQueued = listWrites().some(({ id, files }) => id === write.id && files.includes(file));
        if (!isStillQueued) throw new ApiError('NETWORK_ERROR', `The upload of file "${file.id}" was interrupted.`);
        setProgress(write.id, getUploadedFraction(write, sentBytes));
      },
    });
    saveUpload(mediaId, true);
  }

  /** A create whose deletion is queued is cancelled, because sending it could show it to its audience for a moment. */
  function isWithdrawn(write: QueuedWrite): boolean {
    return Boolean(write.isUnconfirmed) && listWrites().some((later) => deletesResultOf(later, write));
  }

  async function sendRequest(write: QueuedWrite): Promise<void> {
    // An applied create is repeated, because its deletion needs the id in the response.
    if (isWithdrawn(write) && !(await cancel(write.id))) return events.onCancelled(write);
    updateWrite(write.id, { isUnconfirmed: true });
    const request = replaceIds(write.request, getMediaIds(write)) as OutgoingWrite['request'];
    const response = await send({ idempotencyKey: write.id, operationId: write.operationId, request });
    if (findWrite(write.id)) await events.onApplied(write, response);
  }

  function scheduleRetry(writeId: string): void {
    const delayMs = Math.min(2 * (retryDelays.get(writeId) ?? FIRST_RETRY_DELAY_MS / 2), MAX_RETRY_DELAY_MS);
    const endBackoff = (): void => {
      retryTimers.delete(writeId);
      advance();
    };
    retryDelays.set(writeId, delayMs);
    retryTimers.set(writeId, setTimeout(endBackoff, delayMs));
  }

  async function handleFailure(write: QueuedWrite, error: unknown, file: LocalFile | undefined): Promise<void> {
    if (isRetryable(error) || (!file && isProxyFailure(error))) return scheduleRetry(write.id);
    if (isApplied(write, error)) return events.onApplied(write, undefined);
    // The server removes uploads that stay unattached, so those of an earlier attempt may have expired.
    if (getErrorCode(error) === 'MEDIA_NOT_FOUND' && write.files.length > 0 && !reuploadedIds.has(write.id)) {
      reuploadedIds.add(write.id);
      return updateWrite(write.id, { uploads: {}, isUnconfirmed: false });
    }
    events.onRefused(write, error, file);
  }

  async function runStep(write: QueuedWrite, file: LocalFile | undefined): Promise<void> {
    runningIds.add(write.id);
    if (!file) isSending = true;
    setProgress(write.id, getUploadedFraction(write));
    try {
      await (file ? uploadFile(write, file) : sendRequest(write));
      retryDelays.delete(write.id);
    } catch (error) {
      const current = findWrite(write.id);
      // An edit may have removed the file meanwhile.
      if (current && (!file || current.files.includes(file))) await handleFailure(current, error, file);
    }
    if (!file) isSending = false;
    runningIds.delete(write.id);
    setProgress(write.id, null);
    advance();
  }

  function advance(): void {
    const writes = listWrites();
    const delayedWrites: QueuedWrite[] = [];
    const uploadingWrites: QueuedWrite[] = [];
    for (const [index, write] of writes.entries()) {
      const file = findUnsentFile(write);
      const followedWrites = writes.slice(0, index).filter((earlier) => mustFollow(write, earlier));
      const isBehindDelay = followedWrites.some((earlier) => [...delayedWrites, ...uploadingWrites].includes(earlier));
      const isDelayed = write.errorCode || !isOnline() || retryTimers.has(write.id) || isBehindDelay || !canSend(write);
      if (file) uploadingWrites.push(write);
      if (runningIds.has(write.id)) continue;
      if (isDelayed) delayedWrites.push(write);
      else if (followedWrites.length === 0 && (file || !isSending)) void runStep(write, file);
    }
    delayedWrites.forEach(events.onDelayed);
  }

  return {
    advance,
    flush() {
      retryTimers.forEach((timer) => clearTimeout(timer));
      retryTimers.clear();
      advance();
    },
  };
}
