import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useWrite } from '../useWrite';

/** Queues a read marker at `messageId` while the conversation's screen is focused and the app is active. */
export function useReadMarker(conversationId: string, messageId: string | undefined): void {
  const { enqueue } = useWrite('markConversationRead');
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const canMark = useIsFocused() && isAppActive;
  const markRead = useEffectEvent((id: string) =>
    enqueue({ path: { conversationId }, body: { messageId: id } }, { summary: '' }),
  );

  useEffect(() => {
    if (canMark && messageId) markRead(messageId);
  }, [canMark, messageId]);
}
