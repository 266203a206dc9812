import { useConversations } from './useConversations';

/** Muted conversations do not count. */
export function useUnreadMessageCount(): number {
  const conversations = useConversations().data ?? [];
  return conversations.reduce((sum, { isMuted, unreadCount }) => sum + (isMuted ? 0 : unreadCount), 0);
}
