import type { RequestBody, Schemas } from '../../api/types';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useEdit, useWrite } from '../useWrite';

type GiftIdea = Schemas['GiftIdea'];

export function useGiftIdeas(personId: string): ApiQuery<'listGiftIdeas'> {
  const { familyId } = useMembership();
  return useApiQuery(
    'listGiftIdeas',
    { path: { familyId }, query: { personId } },
    { isAvailableOffline: true, staleTime: 0 },
  );
}

/** Returns a function that saves the changes to `initialBody`, or without `giftIdeaId` shares an idea. It resolves to the id. */
export function useSaveGiftIdea(
  giftIdeaId: string | undefined,
  initialBody: RequestBody<'createGiftIdea'>,
): (body: RequestBody<'createGiftIdea'>) => Promise<string> {
  const { familyId } = useMembership();
  const creation = useWrite('createGiftIdea');
  const edit = useEdit('updateGiftIdea', { giftIdeaId: giftIdeaId ?? '' }, initialBody);
  return async (body) => {
    const details = { summary: body.title };
    if (!giftIdeaId) return (await creation.submit({ path: { familyId }, body }, details)).createdId;
    await edit.save(body, details);
    return giftIdeaId;
  };
}

export function useDeleteGiftIdea(): (idea: GiftIdea) => Promise<unknown> {
  const write = useWrite('deleteGiftIdea');
  return (idea) => write.submit({ path: { giftIdeaId: idea.id } }, { summary: idea.title });
}
