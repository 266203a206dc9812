import type { FastifyPluginAsync } from 'fastify';
import { findVisibleConversation, listMutedUserIds } from '../db/repositories/conversations.js';
import { findVisibleMessage } from '../db/repositories/messages.js';
import { memberJoined } from '../services/families/events.js';
import { getMergeKeyPrefix, markHistoryRead } from '../services/messages/conversations.js';
import { messageSent } from '../services/messages/events.js';
import { listParticipantIds } from '../services/messages/readers.js';
import { notifyUsers } from '../services/notifications/notify.js';

const messageSubscribers: FastifyPluginAsync = async ({ context }) => {
  const { database, jobs } = context;

  jobs.subscribe(messageSent, 'notifyParticipants', ({ messageId, authorId }) => {
    const message = findVisibleMessage(database, { viewerId: authorId, id: messageId });
    const conversation =
      message && findVisibleConversation(database, { viewerId: authorId, id: message.conversationId });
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
  });

  jobs.subscribe(memberJoined, 'markHistoryRead', ({ userId, familyId }) => markHistoryRead(context, userId, familyId));
};

export default messageSubscribers;
