import type { RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import type { QueuedWrite } from '../../stores/writeStore';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useQueuedWrites, useWrite } from '../useWrite';

export interface CapsuleItemContent {
  text: string;
  media: MediaItem | null;
}

interface CapsuleItemSaving {
  save(content: CapsuleItemContent): Promise<unknown>;
  isPending: boolean;
  error: Error | null;
}

const CAPSULE_QUERIES = ['listTimeCapsules', 'getTimeCapsule'] as const;

export function useTimeCapsules(): PagedQuery<Schemas['TimeCapsuleSummary']> {
  const { familyId } = useMembership();
  return useApiPages('listTimeCapsules', { path: { familyId } }, { isAvailableOffline: true, staleTime: 0 });
}

/** Omits `isAvailableOffline`, because the persisted cache would retain a draft's items after sealing. */
export function useTimeCapsule(timeCapsuleId: string): ApiQuery<'getTimeCapsule'> {
  return useApiQuery('getTimeCapsule', { path: { timeCapsuleId } }, { staleTime: 0 });
}

/** Returns a function that updates the capsule, or without `timeCapsuleId` creates one. */
export function useSaveTimeCapsule(
  timeCapsuleId: string | undefined,
): (body: RequestBody<'createTimeCapsule'>) => Promise<Schemas['TimeCapsuleSummary']> {
  const { familyId } = useMembership();
  const creation = useApiMutation('createTimeCapsule', CAPSULE_QUERIES);
  const update = useApiMutation('updateTimeCapsule', CAPSULE_QUERIES);
  return (body) =>
    timeCapsuleId
      ? update.mutateAsync({ path: { timeCapsuleId }, body })
      : creation.mutateAsync({ path: { familyId }, body });
}

export function useSealTimeCapsule(): ApiMutation<'sealTimeCapsule'> {
  return useApiMutation('sealTimeCapsule', CAPSULE_QUERIES);
}

export function useDeleteTimeCapsule(): ApiMutation<'deleteTimeCapsule'> {
  return useApiMutation('deleteTimeCapsule', ['listTimeCapsules']);
}

/** Adds an item, or with `timeCapsuleItemId` changes that one. */
export function useSaveCapsuleItem(timeCapsuleId: string, timeCapsuleItemId?: string): CapsuleItemSaving {
  const addition = useWrite('addTimeCapsuleItem');
  const update = useWrite('updateTimeCapsuleItem');
  const { isPending, error } = timeCapsuleItemId ? update : addition;
  return {
    isPending,
    error,
    save({ text, media }) {
      const body = { text, mediaId: media?.id };
      const details = { summary: text, media: [media] };
      return timeCapsuleItemId
        ? update.submit({ path: { timeCapsuleItemId }, body }, details)
        : addition.submit({ path: { timeCapsuleId }, body }, details);
    },
  };
}

export function useDeleteCapsuleItem(): ApiMutation<'deleteTimeCapsuleItem'> {
  return useApiMutation('deleteTimeCapsuleItem', ['getTimeCapsule']);
}

export function useQueuedCapsuleItems({ id, items }: Schemas['TimeCapsule']): QueuedWrite[] {
  const additions = useQueuedWrites('addTimeCapsuleItem').filter(({ request }) => request.path.timeCapsuleId === id);
  const updates = useQueuedWrites('updateTimeCapsuleItem').filter(({ request }) =>
    items.some((item) => item.id === request.path.timeCapsuleItemId),
  );
  return [...updates, ...additions] as QueuedWrite[];
}
