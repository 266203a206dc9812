import { useEffect, useEffectEvent } from 'react';
import type { MediaItem } from '../../api/upload';
import type { QueuedWrite } from '../../stores/writeStore';
import { useDraft, type Draft } from '../useDraft';
import { useRuntime } from '../useRuntime';
import { useWrite, type Write } from '../useWrite';

export interface MessageDraft {
  text: string;
  media: MediaItem[];
}

export function mergeDrafts(first: MessageDraft, second: MessageDraft): MessageDraft {
  const texts = new Set([first.text, second.text].filter(Boolean));
  const addedMedia = second.media.filter(({ id }) => !first.media.some((item) => item.id === id));
  return { text: [...texts].join('\n'), media: [...first.media, ...addedMedia] };
}

export function useMessageDraft(conversationId: string): Draft<MessageDraft> {
  return useDraft<MessageDraft>(`message:${conversationId}`, { text: '', media: [] });
}

/** Each attachment becomes a message of its own, and the first one carries the text. */
export function useSendMessage(conversationId: string): (draft: MessageDraft) => void {
  const write = useWrite('sendMessage');
  return ({ text, media }) => {
    const attachments = media.length > 0 ? media : [undefined];
    attachments.forEach((item, index) => {
      const body = { text: index === 0 ? text.trim() : '', mediaId: item?.id };
      write.enqueue({ path: { conversationId }, body }, { summary: body.text, media: [item] });
    });
  };
}

/** Moves the draft that was typed under `localId` once the server has answered with another `conversationId`. */
export function useDraftHandover(localId: string, conversationId: string): void {
  const localDraft = useMessageDraft(localId);
  const draft = useMessageDraft(conversationId);
  const moveDraft = useEffectEvent(() => {
    draft.update(mergeDrafts(draft.value, localDraft.value));
    localDraft.clear();
  });
  const isMoved = localId !== conversationId && localDraft.isSaved;
  useEffect(() => {
    if (isMoved) moveDraft();
  }, [isMoved]);
}

/** Returns a function that withdraws an unsent message, and puts its text and file back into the composer. */
export function useStopSending(conversationId: string): (write: QueuedWrite) => void {
  const { writeQueue } = useRuntime();
  const draft = useMessageDraft(conversationId);
  return (write) => {
    draft.update(mergeDrafts({ text: write.summary, media: write.files }, draft.value));
    void writeQueue.discard(write);
  };
}

export function useDeleteMessage(): Write<'deleteMessage'> {
  return useWrite('deleteMessage');
}
