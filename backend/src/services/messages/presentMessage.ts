import type { Context } from '../../context.js';
import type { MessageRow } from '../../db/repositories/messages.js';
import type { Media } from '../../schemas/media.js';
import type { Message } from '../../schemas/messages.js';
import { loadMediaByResource } from '../media/attachments.js';

export function presentMessage(row: MessageRow, media: Media[] = []): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    senderId: row.isAssistant ? 'assistant' : row.authorId,
    senderPersonId: row.authorPersonId,
    clientId: row.clientId,
    text: row.text,
    media: media[0] ?? null,
    link: row.link === null ? null : JSON.parse(row.link),
    sentAt: row.sentAt,
  };
}

export function presentMessages(context: Context, rows: MessageRow[]): Message[] {
  const mediaByMessage = loadMediaByResource(
    context,
    'message',
    rows.map((row) => row.id),
  );
  return rows.map((row) => presentMessage(row, mediaByMessage.get(row.id)));
}
