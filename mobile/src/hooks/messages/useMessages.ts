import type { Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import type { QueuedWrite } from '../../stores/writeStore';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiPages, type PagedQuery } from '../useApiQuery';
import { useDraft, type Draft } from '../useDraft';
import { useRuntime } from '../useRuntime';
import { useQueuedWrites, useWrite } from '../useWrite';
import { createThreadRequest } from './messageCache';

export interface MessageDraft {
  text: string;
  media: MediaItem[];
}

export function mergeDrafts(first: MessageDraft, second: MessageDraft): MessageDraft {
  const texts = new Set([first.text, second.text].filter(Boolean));
  const addedMedia = second.media.filter(({ id }) => !first.media.some((item) => item.id === id));
  return { text: [...texts].join('\n'), media: [...first.media, ...addedMedia] };
}

/** Newest first. Socket events keep it current; see `useMessageEvents`. */
export function useMessages(conversationId: string): PagedQuery<Schemas['Message']> {
  return useApiPages('listMessages', createThreadRequest(conversationId), { isAvailableOffline: true, staleTime: 0 });
}

/** Oldest first. */
export function useQueuedMessages(conversationId: string): QueuedWrite<'sendMessage'>[] {
  return useQueuedWrites('sendMessage').filter(({ request }) => request.path.conversationId === conversationId);
}

export function useMessageDraft(conversationId: string): Draft<MessageDraft> {
  return useDraft<MessageDraft>(`message:${conversationId}`, { text: '', media: [] });
}

/** Each attachment becomes a message of its own, and the first one carries the text. */
export function useSendMessage(conversationId: string): (draft: MessageDraft) => void {
  const write = useWrite('sendMessage', [], 'messages');
  return ({ text, media }) => {
    const attachments = media.length > 0 ? media : [undefined];
    attachments.forEach((item, index) => {
      const body = { text: index === 0 ? text.trim() : '', mediaId: item?.id };
      write.enqueue({ path: { conversationId }, body }, { summary: body.text, media: [item] });
    });
  };
}

/** Moves an unsent message out of the queue and back into the composer. */
export function useEditQueuedMessage(conversationId: string): (write: QueuedWrite<'sendMessage'>) => void {
  const { writeQueue } = useRuntime();
  const draft = useMessageDraft(conversationId);
  return (write) => {
    draft.update(mergeDrafts({ text: write.summary, media: write.files }, draft.value));
    writeQueue.discard(write.id);
  };
}

export function useDeleteMessage(): ApiMutation<'deleteMessage'> {
  return useApiMutation('deleteMessage', ['listMessages', 'listConversations']);
}
