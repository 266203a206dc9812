import type { RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import { listResourceIds } from '../../sync/writeOrder';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useEdit, useWrite } from '../useWrite';
import { useUnsentWrites } from '../writes/useUnsentWrites';

type CapsuleBody = RequestBody<'createTimeCapsule'>;

export interface CapsuleItemContent {
  text: string;
  media: MediaItem | null;
}

interface CapsuleItemSaving {
  save(content: CapsuleItemContent): Promise<unknown>;
  isPending: boolean;
  error: Error | null;
}

export function useTimeCapsules(): PagedQuery<Schemas['TimeCapsuleSummary']> {
  const { familyId } = useMembership();
  return useApiPages('listTimeCapsules', { path: { familyId } }, { isAvailableOffline: true, staleTime: 0 });
}

/** Omits `isAvailableOffline`, because the persisted cache would retain a draft's items after sealing. */
export function useTimeCapsule(timeCapsuleId: string): ApiQuery<'getTimeCapsule'> {
  return useApiQuery('getTimeCapsule', { path: { timeCapsuleId } }, { staleTime: 0 });
}

/** Returns a function that edits the capsule, or without `timeCapsuleId` creates one, and resolves to its id. */
export function useSaveTimeCapsule(
  timeCapsuleId: string | undefined,
  initialBody: CapsuleBody,
): (body: CapsuleBody) => Promise<string> {
  const { familyId } = useMembership();
  const creation = useWrite('createTimeCapsule');
  const edit = useEdit('updateTimeCapsule', { timeCapsuleId: timeCapsuleId ?? '' }, initialBody);
  return async (body) => {
    const details = { summary: body.title };
    if (!timeCapsuleId) return (await creation.submit({ path: { familyId }, body }, details)).createdId;
    await edit.save(body, details);
    return timeCapsuleId;
  };
}

export function useSealTimeCapsule(): ApiMutation<'sealTimeCapsule'> {
  return useApiMutation('sealTimeCapsule', ['listTimeCapsules', 'getTimeCapsule']);
}

/** Adds an item, or changes `item`. */
export function useSaveCapsuleItem(timeCapsuleId: string, item?: Schemas['TimeCapsuleItem']): CapsuleItemSaving {
  const addition = useWrite('addTimeCapsuleItem');
  const initialBody = { text: item?.text ?? '', mediaId: item?.media?.id ?? null };
  const edit = useEdit('updateTimeCapsuleItem', { timeCapsuleItemId: item?.id ?? '' }, initialBody);
  const { isPending, error } = item ? edit : addition;
  return {
    isPending,
    error,
    save({ text, media }) {
      const body = { text, mediaId: media?.id ?? null };
      const details = { summary: text, media: [media] };
      return item ? edit.save(body, details) : addition.submit({ path: { timeCapsuleId }, body }, details);
    },
  };
}

/** An item whose deletion is unsent is no longer in `items`, so any such deletion counts. */
export function useHasUnsentChanges({ id, items }: Schemas['TimeCapsule']): boolean {
  const ids = [id, ...items.map((item) => item.id)];
  return useUnsentWrites().some(
    (write) =>
      write.operationId === 'deleteTimeCapsuleItem' || listResourceIds(write).some((each) => ids.includes(each)),
  );
}
