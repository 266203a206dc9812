import type { Context } from '../../context.js';
import type { MessageRow } from '../../db/repositories/messages.js';
import type { Message } from '../../schemas/messages.js';

export function presentMessage({ mediaCache }: Context, row: MessageRow): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    senderId: row.isAssistant ? 'assistant' : row.authorId,
    askerId: row.isAssistant ? row.authorId : undefined,
    senderPersonId: row.authorPersonId,
    clientId: row.clientId,
    text: row.text,
    media: row.mediaId === null ? null : mediaCache.getMedia(row.mediaId),
    link: row.link === null ? null : JSON.parse(row.link),
    sentAt: row.sentAt,
  };
}
