import type { RequestBody, Schemas } from '../../api/types';
import type { WriteOutcome } from '../../sync/writeQueue';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useWrite } from '../useWrite';

type GiftIdea = Schemas['GiftIdea'];

export function useGiftIdeas(personId: string): ApiQuery<'listGiftIdeas'> {
  const { familyId } = useMembership();
  return useApiQuery(
    'listGiftIdeas',
    { path: { familyId }, query: { personId } },
    { isAvailableOffline: true, staleTime: 0 },
  );
}

/** Returns a function that updates the idea, or without `giftIdeaId` shares a new one. */
export function useSaveGiftIdea(
  personId: string,
  giftIdeaId: string | undefined,
): (gift: Omit<RequestBody<'createGiftIdea'>, 'personId'>) => Promise<WriteOutcome> {
  const { familyId } = useMembership();
  const creation = useWrite('createGiftIdea');
  const update = useWrite('updateGiftIdea');
  return (gift) =>
    giftIdeaId
      ? update.submit({ path: { giftIdeaId }, body: gift }, { summary: gift.title })
      : creation.submit({ path: { familyId }, body: { ...gift, personId } }, { summary: gift.title });
}

export function useDeleteGiftIdea(): (idea: GiftIdea) => Promise<unknown> {
  const write = useWrite('deleteGiftIdea');
  return (idea) => write.submit({ path: { giftIdeaId: idea.id } }, { summary: idea.title });
}
