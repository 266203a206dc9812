import { LIMITS } from '../../api/limits.generated';
import { invalidateOperations } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';
import { useSocketEvent } from '../useSocketEvent';
import { findThreadQuery, insertMessages, removeMessages, updateThread } from './messageCache';

/** Applies socket events to every cached conversation. */
export function useMessageEvents(): void {
  const { queryClient } = useRuntime();
  const { personId } = useMembership();
  const refreshConversations = (): void => void invalidateOperations(queryClient, ['listConversations']);

  useSocketEvent<Schemas['Message']>('message:new', (message) => {
    updateThread(queryClient, message.conversationId, (thread) => insertMessages(thread, [message]));
    refreshConversations();
  });

  useSocketEvent<Schemas['ResourceChange']>('resource:changed', ({ type, id: messageId, parentId: conversationId }) => {
    if (type !== 'message' || !conversationId) return;
    updateThread(queryClient, conversationId, (thread) => removeMessages(thread, [messageId]));
    refreshConversations();
  });

  useSocketEvent<Schemas['ConversationActivity']>('conversation:read', (activity) => {
    void invalidateOperations(queryClient, ['getConversation']);
    if (activity.personId === personId) refreshConversations();
  });

  useSocketEvent('connect', () => void invalidateOperations(queryClient, ['listConversations', 'getConversation']));
}

/**
 * After each reconnection, fetches the messages that the open thread missed, then reloads its pages, which drops those
 * that were deleted meanwhile. A closed thread loads again when it opens.
 */
export function useMissedMessages(conversationId: string): void {
  const { api, queryClient } = useRuntime();
  const reloadThreads = (): Promise<void> => invalidateOperations(queryClient, ['listMessages']);

  async function fetchMissedMessages(): Promise<void> {
    const latest = findThreadQuery(queryClient, conversationId)?.state.data?.pages[0]?.items[0];
    const { items, nextCursor } = await api.call('listMessages', {
      path: { conversationId },
      query: { order: 'oldestFirst', cursor: latest && `${latest.sentAt}_${latest.id}`, limit: LIMITS.pageSize },
    });
    if (nextCursor !== null) return;
    const missedMessages = items.reverse();
    updateThread(queryClient, conversationId, (thread) => insertMessages(thread, missedMessages, latest?.id));
  }

  useSocketEvent('connect', () => void fetchMissedMessages().then(reloadThreads, reloadThreads));
}
