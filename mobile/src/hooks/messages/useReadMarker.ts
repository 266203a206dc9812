import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useApiMutation } from '../useApiMutation';
import { useIsOnline } from '../useIsOnline';

/** Marks the conversation read up to `messageId` while its screen is in front of the user. */
export function useReadMarker(conversationId: string, messageId: string | undefined): void {
  const { mutate } = useApiMutation('markConversationRead', ['listConversations', 'listNotifications']);
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isScreenFocused = useIsFocused();
  const canMark = useIsOnline() && isAppActive && isScreenFocused;

  useEffect(() => {
    if (canMark && messageId) mutate({ path: { conversationId }, body: { messageId } });
  }, [canMark, conversationId, messageId, mutate]);
}
