import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ApiRequest, ApiResponse, OperationId } from '../api/types';
import { isLocalFile, type MediaItem } from '../api/upload';
import type { WriteOutcome } from '../stores/writeQueue';
import type { NewWrite, QueuedWrite, WriteLane } from '../stores/writeStore';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';
import { useAccount } from './useSession';

interface WriteDetails {
  /** Describes the write while it waits, such as the post's text. */
  summary: string;
  /** The request names each item by its `id`; local files are uploaded first. */
  media?: (MediaItem | null | undefined)[];
}

export interface Write<Id extends OperationId> {
  /** For a form: resolves once the write is sent or queued, and rejects if the server refuses it. */
  submit(request: ApiRequest<Id>, details: WriteDetails): Promise<WriteOutcome<ApiResponse<Id>>>;
  /** For content that shows its own queued state (see `useQueuedWrites`): returns at once. */
  enqueue(request: ApiRequest<Id>, details: WriteDetails): void;
  isPending: boolean;
  error: Error | null;
}

/** A write that goes through the offline queue. */
export function useWrite<Id extends OperationId>(
  operationId: Id,
  invalidates: readonly OperationId[],
  lane: WriteLane = 'default',
): Write<Id> {
  const { writeQueue } = useRuntime();
  const { showToast } = useFeedback();
  const { t } = useTranslation();
  const submission = useMutation({
    mutationFn: writeQueue.submit,
    onSuccess: (outcome) => outcome.status === 'queued' && showToast(t('common.queuedToast')),
  });

  function createWrite(request: ApiRequest<Id>, { summary, media = [] }: WriteDetails): NewWrite {
    const files = media.filter((item) => item != null).filter(isLocalFile);
    return { operationId, request, files, invalidates, summary, lane } as NewWrite;
  }

  return {
    submit: (request, details) =>
      submission.mutateAsync(createWrite(request, details)) as Promise<WriteOutcome<ApiResponse<Id>>>,
    enqueue: (request, details) => writeQueue.enqueue(createWrite(request, details)),
    isPending: submission.isPending,
    error: submission.error,
  };
}

/** The account's unsent writes, oldest first: those of one operation, or all. */
export function useQueuedWrites<Id extends OperationId = OperationId>(operationId?: Id): QueuedWrite<Id>[] {
  const accountId = useAccount().id;
  const isIncluded = (write: QueuedWrite): boolean =>
    write.accountId === accountId && (!operationId || write.operationId === operationId);
  return useStore(
    useRuntime().writeQueue.store,
    useShallow(({ writes }) => writes.filter(isIncluded)),
  ) as QueuedWrite<Id>[];
}

/** The uploaded fraction of a write that is being sent; undefined while it waits. */
export function useWriteProgress(writeId: string): number | undefined {
  return useStore(useRuntime().writeQueue.store, ({ progress }) => progress[writeId]);
}
