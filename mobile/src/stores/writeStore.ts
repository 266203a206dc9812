import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ApiRequest, OperationId } from '../api/types';
import type { LocalFile } from '../api/upload';
import type { KeyValueStorage } from '../services/types';
import { migrateWrites, WRITE_FORMAT_VERSION } from './writeMigrations';

export interface WriteContent<Id extends OperationId> {
  operationId: Id;
  /** A string in it that equals the `id` of one of `files` is sent as the uploaded media's id. */
  request: ApiRequest<Id>;
  files: LocalFile[];
  /** Describes the write to the user while it waits. */
  summary: string;
}

export interface WriteState {
  /** Also the idempotency key. */
  id: string;
  /** The id that the server gives the resource, if the write creates one. */
  createdId: string;
  accountId: string;
  /** Null for a write that belongs to the account. */
  familyId: string | null;
  createdAt: string;
  /** By file id, so that an upload resumes after a restart. */
  uploads: Record<string, { mediaId: string; isComplete: boolean }>;
  /** True from the first send until the server answers: the write may have been applied. */
  isUnconfirmed?: boolean;
  /** Set when the server refused the write. It then waits to be retried, edited or discarded. */
  errorCode: string | null;
  /** With `errorCode`: the file whose upload was refused. */
  refusedFileId?: string;
}

/** A union that `operationId` narrows. */
export type NewWrite<Id extends OperationId = OperationId> = { [Each in Id]: WriteContent<Each> }[Id];
export type QueuedWrite<Id extends OperationId = OperationId> = NewWrite<Id> & WriteState;

interface WriteStoreState {
  writes: QueuedWrite[];
  /** The uploaded fraction, from 0 to 1, of each write that is uploading or being sent. */
  progress: Record<string, number>;
  /** The server's id for each file id or `createdId` that differs from it, for forms that still hold the local one. */
  serverIds: Record<string, string>;
}

export type WriteStore = Mutate<StoreApi<WriteStoreState>, [['zustand/persist', unknown]]>;

export function createWriteStore(storage: KeyValueStorage): WriteStore {
  return createStore<WriteStoreState>()(
    persist((): WriteStoreState => ({ writes: [], progress: {}, serverIds: {} }), {
      name: 'writeQueue',
      version: WRITE_FORMAT_VERSION,
      migrate: (stored, version) => ({ writes: migrateWrites((stored as { writes: never[] }).writes, version) }),
      storage: createJSONStorage(() => storage),
      partialize: ({ writes }) => ({ writes }),
      skipHydration: true,
    }),
  );
}
