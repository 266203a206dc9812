import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../api/types';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useWrite, type Write } from '../useWrite';

/** It includes a direct conversation that was started offline and has no `lastMessage` yet. */
export function useConversations(): PagedQuery<Schemas['Conversation']> {
  const { familyId } = useMembership();
  return useApiPages('listConversations', { path: { familyId } }, { isAvailableOffline: true });
}

/** Until its own request answers, `data` comes from the list, so a thread that was never opened works offline. */
export function useConversation(conversationId: string): ApiQuery<'getConversation'> {
  const listed = useConversations().data?.find(({ id }) => id === conversationId);
  const fallbackData = listed && { ...listed, isClosed: false, readReceipts: [] };
  return useApiQuery(
    'getConversation',
    { path: { conversationId } },
    { isAvailableOffline: true, staleTime: 0, fallbackData },
  );
}

/** The id of the direct conversation with `userId`: the listed one, or the `createdId` of a queued `startConversation`. */
export function useDirectConversationId(userId: string): UseQueryResult<string> {
  const { familyId } = useMembership();
  const { enqueue } = useWrite('startConversation');
  return useQuery({
    queryKey: ['directConversationId', familyId, userId],
    queryFn: () => enqueue({ path: { familyId }, body: { userId } }, { summary: '' }),
    initialData: useConversations().data?.find(({ otherUserId }) => otherUserId === userId)?.id,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useUpdateConversation(): Write<'updateConversation'> {
  return useWrite('updateConversation');
}
