import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../people/useDirectory';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';

export function useConversations(): PagedQuery<Schemas['Conversation']> {
  const { familyId } = useMembership();
  return useApiPages('listConversations', { path: { familyId } }, { isAvailableOffline: true });
}

export function useConversation(conversationId: string): ApiQuery<'getConversation'> {
  return useApiQuery('getConversation', { path: { conversationId } }, { isAvailableOffline: true, staleTime: 0 });
}

/** The id of the direct conversation with a member: from the list, which works offline, or else from the server. */
export function useDirectConversationId(userId: string): UseQueryResult<string> {
  const { api } = useRuntime();
  const { familyId } = useMembership();
  const personId = useDirectory().findByUserId(userId)?.id;
  const listedId = useConversations().data?.find(({ otherPersonId }) => personId && otherPersonId === personId)?.id;
  const request = { path: { familyId }, body: { userId } };
  return useQuery({
    queryKey: ['startConversation', request],
    queryFn: async () => (await api.call('startConversation', request)).id,
    initialData: listedId,
    staleTime: Infinity,
  });
}

export function useUpdateConversation(): ApiMutation<'updateConversation'> {
  return useApiMutation('updateConversation', ['getConversation', 'listConversations']);
}

export function useAssistantSuggestions(conversationId: string): ApiQuery<'listAssistantSuggestions'> {
  return useApiQuery('listAssistantSuggestions', { path: { conversationId } });
}
