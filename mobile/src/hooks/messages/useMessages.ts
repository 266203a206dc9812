import { EMPTY_MESSAGE_DRAFT, mergeDrafts, type MessageDraft } from '../../stores/messageDrafts';
import type { QueuedWrite } from '../../stores/writeStore';
import { useDraft, type Draft } from '../useDraft';
import { useRuntime } from '../useRuntime';
import { useWrite, type Write } from '../useWrite';

export function useMessageDraft(conversationId: string): Draft<MessageDraft> {
  return useDraft<MessageDraft>(`message:${conversationId}`, EMPTY_MESSAGE_DRAFT);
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
