import { useRef } from 'react';
import { splitAssistantMention } from '../../shared/assistantMention.generated';
import type { MessageDraft } from '../../stores/messageDrafts';
import type { Draft } from '../useDraft';
import { useSocketEvent } from '../useSocketEvent';

/**
 * Sets an empty `draft` to the assistant's mention when the assistant replies to the user with a question. Call the
 * returned function with each `sentText`.
 */
export function useAssistantFollowUp(conversationId: string, draft: Draft<MessageDraft>): (sentText: string) => void {
  const isAwaitingReply = useRef(false);

  useSocketEvent('message:new', ({ senderId, text, link, ...message }) => {
    if (message.conversationId !== conversationId || senderId !== 'assistant' || !isAwaitingReply.current) return;
    isAwaitingReply.current = false;
    if (text.endsWith('?') && !link && !draft.isSaved) draft.update({ text: '@Wren ' });
  });

  return (sentText) => {
    isAwaitingReply.current = splitAssistantMention(sentText) !== undefined;
  };
}
