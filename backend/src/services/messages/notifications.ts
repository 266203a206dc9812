import type { Context } from '../../context.js';
import { findVisibleConversation, listMutedUserIds } from '../../db/repositories/conversations.js';
import { findVisibleMessage } from '../../db/repositories/messages.js';
import type { EventPayload } from '../../jobs/definitions.js';
import { getMergeKeyPrefix } from './conversations.js';
import { messageSent } from './events.js';
import { listParticipantIds } from './readers.js';
import { notifyUsers } from '../notifications/notify.js';

export function notifyParticipants(context: Context, { messageId, authorId }: EventPayload<typeof messageSent>): void {
  const { database } = context;
  const message = findVisibleMessage(database, { viewerId: authorId, id: messageId });
  const conversation = message && findVisibleConversation(database, { viewerId: authorId, id: message.conversationId });
  if (!message || !conversation) return;
  const mutedIds = listMutedUserIds(database, conversation.id);
  notifyUsers(context, {
    kind: conversation.kind === 'family' ? 'familyMessageSent' : 'directMessageSent',
    group: 'messages',
    familyId: conversation.familyId,
    recipientIds: listParticipantIds(context, conversation).filter((userId) => !mutedIds.includes(userId)),
    actorId: authorId,
    personId: message.authorPersonId ?? undefined,
    source: { type: 'message', id: messageId },
    target: { type: 'conversation', id: conversation.id },
    merge: { key: getMergeKeyPrefix(conversation.id) + authorId },
  });
}
