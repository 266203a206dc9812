import { differenceInMinutes, isSameDay } from 'date-fns';
import type { Schemas } from '../../api/types';

type Message = Schemas['Message'];

export interface ThreadRow {
  id: string;
  message: Message;
  /** The first message of a day, or the first after a long pause. */
  hasTimeSeparator: boolean;
  /** Among consecutive messages of one sender, the first shows the name and the last the face. */
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

const SEPARATOR_GAP_MINUTES = 60;

function isSeparated(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later) return true;
  return (
    !isSameDay(earlier.sentAt, later.sentAt) ||
    differenceInMinutes(later.sentAt, earlier.sentAt) >= SEPARATOR_GAP_MINUTES
  );
}

/** `messages` and the rows are newest first. */
export function buildThreadRows(messages: Message[]): ThreadRow[] {
  return messages.map((message, index) => {
    const earlier = messages[index + 1];
    const later = messages[index - 1];
    const hasTimeSeparator = isSeparated(earlier, message);
    return {
      id: message.id,
      message,
      hasTimeSeparator,
      isFirstInGroup: hasTimeSeparator || earlier?.senderId !== message.senderId,
      isLastInGroup: isSeparated(message, later) || later?.senderId !== message.senderId,
    };
  });
}
