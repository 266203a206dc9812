import { useRef } from 'react';
import type { Schemas } from '../../api/types';
import type { MessageDraft } from '../messages/useMessages';
import type { Draft } from '../useDraft';
import { useSocketEvent } from '../useSocketEvent';

/**
 * When the assistant answers the user with a question of its own, starts the empty draft with the
 * mention that the answer needs. Returns a function to call with each text that the user sends.
 */
export function useAssistantFollowUp(conversationId: string, draft: Draft<MessageDraft>): (sentText: string) => void {
  const isAwaitingReply = useRef(false);

  useSocketEvent<Schemas['Message']>('message:new', ({ senderId, text, link, ...message }) => {
    if (message.conversationId !== conversationId || senderId !== 'assistant' || !isAwaitingReply.current) return;
    isAwaitingReply.current = false;
    if (text.endsWith('?') && !link && !draft.isSaved) draft.update({ text: '@Wren ' });
  });

  return (sentText) => {
    isAwaitingReply.current = /^\s*@wren\b/i.test(sentText);
  };
}
