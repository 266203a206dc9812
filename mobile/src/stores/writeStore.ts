import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ApiRequest, OperationId } from '../api/types';
import type { LocalFile } from '../api/upload';
import type { KeyValueStorage } from '../services/types';

/** Each lane sends in order; a slow upload in one does not delay the other. */
export type WriteLane = 'default' | 'messages';

export interface NewWrite<Id extends OperationId = OperationId> {
  operationId: Id;
  /** Wherever the request holds the id of one of `files`, the uploaded media id is sent instead. */
  request: ApiRequest<Id>;
  files: LocalFile[];
  /** The queries that the write outdates. */
  invalidates: readonly OperationId[];
  /** Describes the write to the user while it waits. */
  summary: string;
  lane: WriteLane;
}

export interface QueuedWrite<Id extends OperationId = OperationId> extends NewWrite<Id> {
  /** Also the idempotency key. */
  id: string;
  accountId: string;
  createdAt: string;
  /** By file id, so that an upload resumes after a restart. */
  uploads: Record<string, { mediaId: string; isComplete: boolean }>;
  /** The request was sent and got no answer, so the server may have it: sending an edited copy could post twice. */
  isUnconfirmed?: boolean;
  /** Set when the server refused the write. It then waits to be edited or discarded. */
  errorCode: string | null;
}

interface WriteState {
  writes: QueuedWrite[];
  /** The uploaded fraction, from 0 to 1, of each write that is being sent. */
  progress: Record<string, number>;
}

export type WriteStore = Mutate<StoreApi<WriteState>, [['zustand/persist', unknown]]>;

export function createWriteStore(storage: KeyValueStorage): WriteStore {
  return createStore<WriteState>()(
    persist((): WriteState => ({ writes: [], progress: {} }), {
      name: 'writeQueue',
      storage: createJSONStorage(() => storage),
      partialize: ({ writes }) => ({ writes }),
      skipHydration: true,
    }),
  );
}
