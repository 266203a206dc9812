import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { Schemas } from '../../api/types';
import { useWrite } from '../useWrite';

/** Queues a read marker at `message` while the conversation's screen is focused and the app is active. */
export function useReadMarker(conversationId: string, message: Schemas['Message'] | undefined): void {
  const { enqueue } = useWrite('markConversationRead');
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const canMark = useIsFocused() && isAppActive;
  const messageId = message?.id;
  const markRead = useEffectEvent((id: string) =>
    enqueue({ path: { conversationId }, body: { messageId: id, sentAt: message?.sentAt } }, { summary: '' }),
  );

  useEffect(() => {
    if (canMark && messageId) markRead(messageId);
  }, [canMark, messageId]);
}
