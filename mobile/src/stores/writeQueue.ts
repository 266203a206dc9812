import { randomUUID } from 'expo-crypto';
import { ApiError, getErrorCode, isRetryable } from '../api/errors';
import type { OutgoingWrite } from '../api/sendWrite';
import type { LocalFile, UploadOptions } from '../api/upload';
import type { NewWrite, QueuedWrite, WriteLane, WriteStore } from './writeStore';

export type WriteOutcome<Response = unknown> = { status: 'sent'; response: Response } | { status: 'queued' };

export interface WriteQueue {
  store: WriteStore;
  /** Queues the write and returns at once. A refusal stays in the queue with its `errorCode`. */
  enqueue(write: NewWrite): void;
  /** Queues the write and waits for the first attempt. A refusal rejects and leaves the queue, for the form to show. */
  submit(write: NewWrite): Promise<WriteOutcome>;
  retry(writeId: string): void;
  discard(writeId: string): void;
  /** Sends what is waiting now, without waiting out the backoff. */
  flush(): void;
}

interface WriteQueueDependencies {
  store: WriteStore;
  getAccountId(): string | undefined;
  isOnline(): boolean;
  upload(file: LocalFile, options: UploadOptions): Promise<string>;
  send(write: OutgoingWrite): Promise<unknown>;
  onSent(write: QueuedWrite): Promise<void>;
}

interface Submission {
  lane: WriteLane;
  resolve(outcome: WriteOutcome): void;
  reject(error: unknown): void;
}

const LANES: WriteLane[] = ['default', 'messages'];
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export function createWriteQueue({
  store,
  getAccountId,
  isOnline,
  upload,
  send,
  onSent,
}: WriteQueueDependencies): WriteQueue {
  const submissions = new Map<string, Submission>();
  const runningLanes = new Set<WriteLane>();
  const retries = new Map<WriteLane, { delayMs: number; timer: ReturnType<typeof setTimeout> }>();

  function updateWrite(id: string, changes: Partial<QueuedWrite>): void {
    store.setState(({ writes }) => ({
      writes: writes.map((write) => (write.id === id ? { ...write, ...changes } : write)),
    }));
  }

  function removeWrite(id: string): void {
    store.setState(({ writes }) => ({ writes: writes.filter((write) => write.id !== id) }));
  }

  function setProgress(id: string, fraction: number | null): void {
    store.setState(({ progress: { [id]: _previous, ...others } }) => ({
      progress: fraction === null ? others : { ...others, [id]: fraction },
    }));
  }

  /** Stops a write that was discarded, or whose account signed out, during its uploads. */
  function assertStillQueued({ id, accountId }: QueuedWrite): void {
    if (accountId !== getAccountId() || !store.getState().writes.some((write) => write.id === id)) {
      throw new ApiError('NETWORK_ERROR', `Write "${id}" was interrupted.`);
    }
  }

  /** Returns the request with each file's id replaced by its media id. */
  async function uploadFiles(write: QueuedWrite): Promise<QueuedWrite['request']> {
    const totalBytes = write.files.reduce((sum, file) => sum + file.bytes, 0);
    let { uploads } = write;
    let finishedBytes = 0;
    let requestJson = JSON.stringify(write.request);

    for (const file of write.files) {
      const saveUpload = (mediaId: string, isComplete: boolean): void => {
        uploads = { ...uploads, [file.id]: { mediaId, isComplete } };
        updateWrite(write.id, { uploads });
      };
      const earlierUpload = uploads[file.id];
      const mediaId = earlierUpload?.isComplete
        ? earlierUpload.mediaId
        : await upload(file, {
            mediaId: earlierUpload?.mediaId,
            onCreated: (createdId) => saveUpload(createdId, false),
            onProgress(sentBytes) {
              assertStillQueued(write);
              setProgress(write.id, (finishedBytes + sentBytes) / totalBytes);
            },
          });
      saveUpload(mediaId, true);
      assertStillQueued(write);
      finishedBytes += file.bytes;
      requestJson = requestJson.replaceAll(file.id, mediaId);
    }
    return JSON.parse(requestJson);
  }

  async function uploadAndSend(write: QueuedWrite): Promise<unknown> {
    const request = write.files.length > 0 ? await uploadFiles(write) : write.request;
    updateWrite(write.id, { isUnconfirmed: true });
    try {
      return await send({ idempotencyKey: write.id, operationId: write.operationId, request });
    } catch (error) {
      // The server removes uploads that stay unattached, so those of an earlier attempt may have expired.
      const hasEarlierUploads = Object.keys(write.uploads).length > 0;
      if (getErrorCode(error) === 'MEDIA_NOT_FOUND' && hasEarlierUploads)
        return uploadAndSend({ ...write, uploads: {} });
      throw error;
    }
  }

  /** Resolves to false when the write has to be tried again later. */
  async function attemptWrite(write: QueuedWrite): Promise<boolean> {
    setProgress(write.id, 0);
    try {
      const response = await uploadAndSend(write);
      await onSent(write);
      removeWrite(write.id);
      submissions.get(write.id)?.resolve({ status: 'sent', response });
    } catch (error) {
      if (isRetryable(error)) return false;
      const submission = submissions.get(write.id);
      if (submission) removeWrite(write.id);
      else updateWrite(write.id, { errorCode: getErrorCode(error), isUnconfirmed: false });
      submission?.reject(error);
    } finally {
      setProgress(write.id, null);
    }
    submissions.delete(write.id);
    return true;
  }

  function findNextWrite(lane: WriteLane): QueuedWrite | undefined {
    if (!isOnline()) return undefined;
    return store
      .getState()
      .writes.find((write) => write.lane === lane && write.accountId === getAccountId() && !write.errorCode);
  }

  function scheduleRetry(lane: WriteLane): void {
    const delayMs = Math.min(2 * (retries.get(lane)?.delayMs ?? FIRST_RETRY_DELAY_MS / 2), MAX_RETRY_DELAY_MS);
    retries.set(lane, { delayMs, timer: setTimeout(() => void drainLane(lane), delayMs) });
  }

  async function drainLane(lane: WriteLane): Promise<void> {
    if (runningLanes.has(lane)) return;
    runningLanes.add(lane);
    clearTimeout(retries.get(lane)?.timer);
    for (let write = findNextWrite(lane); write; write = findNextWrite(lane)) {
      if (!(await attemptWrite(write))) {
        scheduleRetry(lane);
        break;
      }
      retries.delete(lane);
    }
    runningLanes.delete(lane);
    for (const [id, submission] of submissions) {
      if (submission.lane !== lane) continue;
      submissions.delete(id);
      submission.resolve({ status: 'queued' });
    }
  }

  function addWrite(write: NewWrite): string {
    const accountId = getAccountId();
    if (!accountId) throw new Error(`Write "${write.operationId}" needs a signed-in account.`);
    const queuedWrite = {
      ...write,
      id: randomUUID(),
      accountId,
      createdAt: new Date().toISOString(),
      uploads: {},
      errorCode: null,
    };
    store.setState(({ writes }) => ({ writes: [...writes, queuedWrite] }));
    return queuedWrite.id;
  }

  function flush(): void {
    LANES.forEach((lane) => void drainLane(lane));
  }

  return {
    store,
    flush,
    discard: removeWrite,
    enqueue(write) {
      addWrite(write);
      void drainLane(write.lane);
    },
    submit: (write) =>
      new Promise((resolve, reject) => {
        const isBehindUpload = (findNextWrite(write.lane)?.files.length ?? 0) > 0;
        const id = addWrite(write);
        if (isBehindUpload) resolve({ status: 'queued' });
        else submissions.set(id, { lane: write.lane, resolve, reject });
        void drainLane(write.lane);
      }),
    retry(writeId) {
      updateWrite(writeId, { errorCode: null, uploads: {} });
      flush();
    },
  };
}
