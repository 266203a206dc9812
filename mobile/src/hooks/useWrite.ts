import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiRequest } from '../api/types';
import { isLocalFile, type MediaItem } from '../api/upload';
import type { NewWrite } from '../stores/writeStore';
import { getWriteDefinition, type WriteId } from '../sync/definitions';
import { applyEdit, diffBodies, hasFields } from '../sync/edits';
import { containsId } from '../sync/requestIds';
import type { WriteOutcome } from '../sync/writeQueue';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

interface WriteDetails {
  /** Describes the write while it waits, such as the post's text. */
  summary: string;
  /** The request names each item by its `id`; local files are uploaded first. */
  media?: (MediaItem | null | undefined)[];
}

export interface Write<Id extends WriteId> {
  /** For a form: resolves once the write is sent or queued, and rejects if the server refuses it. */
  submit(request: ApiRequest<Id>, details: WriteDetails): Promise<WriteOutcome>;
  /** For content that shows a `PendingTag`: returns the `createdId` at once. */
  enqueue(request: ApiRequest<Id>, details: WriteDetails): string;
  isPending: boolean;
  error: Error | null;
}

/** A write that goes through the offline queue. */
export function useWrite<Id extends WriteId>(operationId: Id): Write<Id> {
  const { writeQueue } = useRuntime();
  const { showToast } = useFeedback();
  const { t } = useTranslation();
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  const submission = useMutation({
    // An upload takes long enough for the user to leave the form.
    mutationFn: (write: NewWrite) => writeQueue.submit(write, () => write.files.length > 0 && !isMounted.current),
    onSuccess({ status }, write) {
      // The deletion of an unsent create leaves nothing to send.
      const isWaiting = writeQueue.store.getState().writes.length > 0 || getWriteDefinition(write).action !== 'delete';
      if (status === 'queued' && isWaiting) showToast(t('common.queuedToast'));
    },
  });

  function createWrite(request: ApiRequest<Id>, { summary, media = [] }: WriteDetails): NewWrite {
    const files = media.filter((item) => item != null).filter(isLocalFile);
    return { operationId, request, files, summary } as NewWrite;
  }

  return {
    submit: (request, details) => submission.mutateAsync(createWrite(request, details)),
    enqueue: (request, details) => writeQueue.enqueue(createWrite(request, details)),
    isPending: submission.isPending,
    error: submission.error,
  };
}

export interface Edit<Body> {
  /** Submits the difference between the initial body and `editedBody`, if there is one. */
  save(editedBody: Body, details: WriteDetails): Promise<unknown>;
  isPending: boolean;
  error: Error | null;
}

/**
 * For a form that edits a resource with the PATCH `operationId`. `initialBody` holds the values that the form opened
 * with, lists as arrays; only its value at the first render is used.
 */
export function useEdit<Id extends WriteId, Body extends object>(
  operationId: Id,
  path: ApiRequest<Id>['path'],
  initialBody: Body,
): Edit<Body> {
  const { submit, isPending, error } = useWrite(operationId);
  const savedBody = useRef(initialBody);
  const { textFields, audience } = getWriteDefinition({ operationId });

  async function save(editedBody: Body, { summary, media = [] }: WriteDetails): Promise<unknown> {
    const body = diffBodies(savedBody.current, editedBody, textFields);
    if (!hasFields(body)) return undefined;
    // A file of an earlier unsent write is uploaded by that write.
    const addedMedia = media.filter((item) => item && !containsId(savedBody.current, item.id));
    // The narrowing is applied even if the rest is refused.
    savedBody.current = applyEdit(savedBody.current, audience?.split(body as never).narrowing ?? {});
    const outcome = await submit({ path, body } as unknown as ApiRequest<Id>, { summary, media: addedMedia });
    savedBody.current = editedBody;
    return outcome;
  }

  return { save, isPending, error };
}
