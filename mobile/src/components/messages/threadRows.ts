import { differenceInMinutes, isSameDay } from 'date-fns';
import type { Schemas } from '../../api/types';
import type { QueuedWrite } from '../../stores/writeStore';

type Message = Schemas['Message'];

export interface MessageRowData {
  type: 'message';
  id: string;
  message: Message;
  /** The first message of a day, or the first after a long pause. */
  hasTimeSeparator: boolean;
  /** Among consecutive messages of one sender, the first shows the name and the last the face. */
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export type ThreadRow = MessageRowData | { type: 'queued'; id: string; write: QueuedWrite<'sendMessage'> };

const SEPARATOR_GAP_MINUTES = 60;

function isSeparated(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later) return true;
  return (
    !isSameDay(earlier.sentAt, later.sentAt) ||
    differenceInMinutes(later.sentAt, earlier.sentAt) >= SEPARATOR_GAP_MINUTES
  );
}

/** Rows, newest first, from messages (newest first) and the queue (oldest first). */
export function buildThreadRows(messages: Message[], writes: QueuedWrite<'sendMessage'>[]): ThreadRow[] {
  // A page repeats rows when the message at its cursor was deleted.
  const uniqueMessages = [...new Map(messages.map((message) => [message.id, message])).values()];
  const messageRows = uniqueMessages.map((message, index): ThreadRow => {
    const earlier = uniqueMessages[index + 1];
    const later = uniqueMessages[index - 1];
    const hasTimeSeparator = isSeparated(earlier, message);
    return {
      type: 'message',
      id: message.id,
      message,
      hasTimeSeparator,
      isFirstInGroup: hasTimeSeparator || earlier?.senderId !== message.senderId,
      isLastInGroup: isSeparated(message, later) || later?.senderId !== message.senderId,
    };
  });
  const storedClientIds = new Set(messages.map(({ clientId }) => clientId));
  const queuedRows = writes
    .filter(({ id }) => !storedClientIds.has(id))
    .map((write): ThreadRow => ({ type: 'queued', id: write.id, write }));
  return [...queuedRows.reverse(), ...messageRows];
}
