import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import { listHiddenUserIds } from '../../db/repositories/blocks.js';
import {
  advanceReadMarker,
  countActiveParticipants,
  findConversationSummary,
  listConversationSummaries,
  listReadReceipts,
  updateMuted,
  upsertDirectConversation,
  type ConversationRow,
  type ConversationSummaryRow,
} from '../../db/repositories/conversations.js';
import { findMember } from '../../db/repositories/families.js';
import { findLatestMessageId, findVisibleMessage, listMessagesByIds } from '../../db/repositories/messages.js';
import { createInvalidInputError, createNotFoundError } from '../../errors.js';
import type { Conversation, ConversationDetail, Message, ConversationActivity } from '../../schemas/messages.js';
import { requireMember } from '../families/members.js';
import { markMergedRead } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { presentMessage } from './presentMessage.js';
import { listConnectedViewerIds, requireConversation } from './readers.js';

function loadLastMessages(context: Context, rows: ConversationSummaryRow[]): Message[] {
  const messageIds = rows.flatMap((row) => row.lastMessageId ?? []);
  return listMessagesByIds(context.database, messageIds).map((row) => presentMessage(context, row));
}

function presentConversation(row: ConversationSummaryRow, lastMessages: Message[]): Conversation {
  return {
    id: row.id,
    familyId: row.familyId,
    kind: row.kind,
    otherUserId: row.otherUserId,
    otherPersonId: row.otherPersonId,
    lastMessage: lastMessages.find((message) => message.id === row.lastMessageId) ?? null,
    unreadCount: row.unreadCount,
    isMuted: Boolean(row.isMuted),
  };
}

/** The user's sockets, and those of everyone else who may see both the conversation and the user. */
function listObserverIds(context: Context, userId: string, conversation: ConversationRow): string[] {
  const hiddenUserIds = listHiddenUserIds(context.database, userId);
  return listConnectedViewerIds(context, conversation, { type: 'conversation', id: conversation.id }).filter(
    (viewerId) => !hiddenUserIds.includes(viewerId),
  );
}

function describeActivity(context: Context, userId: string, conversation: ConversationRow): ConversationActivity {
  return { conversationId: conversation.id, personId: requireMember(context, userId, conversation.familyId).personId };
}

export function isConversationClosed({ database }: Context, conversation: ConversationRow): boolean {
  return conversation.kind === 'direct' && countActiveParticipants(database, conversation) < 2;
}

export function listConversations(context: Context, userId: string, familyId: string): Conversation[] {
  requireMember(context, userId, familyId);
  const rows = listConversationSummaries(context.database, { viewerId: userId, familyId });
  const lastMessages = loadLastMessages(context, rows);
  return rows.map((row) => presentConversation(row, lastMessages));
}

export function getConversation(context: Context, userId: string, conversationId: string): ConversationDetail {
  const row = findConversationSummary(context.database, { viewerId: userId, id: conversationId });
  if (!row) throw createNotFoundError('conversation', conversationId);
  return {
    ...presentConversation(row, loadLastMessages(context, [row])),
    isClosed: isConversationClosed(context, row),
    readReceipts: listReadReceipts(context.database, { viewerId: userId, conversationId, familyId: row.familyId }),
  };
}

/** Returns the pair's conversation, creating it if needed. It is listed only once it has a message. */
export function startConversation(
  context: Context,
  userId: string,
  familyId: string,
  otherUserId: string,
  newId: string = randomUUID(),
): ConversationDetail {
  const { database } = context;
  const member = requireMember(context, userId, familyId);
  if (otherUserId === userId) throw createInvalidInputError(`userId "${otherUserId}" is the caller's own.`);
  const otherMember = findMember(database, { userId: otherUserId, familyId });
  if (!otherMember || listHiddenUserIds(database, userId).includes(otherUserId)) {
    throw createNotFoundError('member', otherUserId);
  }
  const [first, second] = userId < otherUserId ? [member, otherMember] : [otherMember, member];
  const [conversationId = newId] = upsertDirectConversation(database, newId, first, second);
  return getConversation(context, userId, conversationId);
}

export function setConversationMuted(
  context: Context,
  userId: string,
  conversationId: string,
  isMuted: boolean,
): ConversationDetail {
  return context.database.transaction(() => {
    requireConversation(context, userId, conversationId);
    announceChange(context, { type: 'conversation', id: conversationId }, { isRecipient: (id) => id === userId });
    updateMuted(context.database, { conversationId, userId, isMuted: Number(isMuted) });
    return getConversation(context, userId, conversationId);
  });
}

export function markConversationRead(
  context: Context,
  userId: string,
  { conversationId, messageId, sentAt }: { conversationId: string; messageId: string; sentAt?: string },
): void {
  const { database } = context;
  database.transaction(() => {
    requireConversation(context, userId, conversationId);
    const message = findVisibleMessage(database, { viewerId: userId, id: messageId });
    const isListed = message?.conversationId === conversationId;
    if (!isListed && !sentAt) throw createNotFoundError('message', messageId);
    const markedId = isListed ? messageId : sentAt && findLatestMessageId(database, { conversationId, sentAt });

    markMergedRead(context, userId, getMergeKeyPrefix(conversationId));
    if (markedId && advanceReadMarker(database, { userId, messageId: markedId })) {
      announceChange(context, { type: 'conversation', id: conversationId }, { actorId: userId });
    }
  });
}

/** A new member can scroll back through the family's conversation, but starts with nothing unread. */
export function markHistoryRead({ database }: Context, userId: string, familyId: string): void {
  const summaries = listConversationSummaries(database, { viewerId: userId, familyId });
  const messageId = summaries.find((summary) => summary.kind === 'family')?.lastMessageId;
  if (messageId) advanceReadMarker(database, { userId, messageId });
}

export function announceTyping(context: Context, userId: string, conversationId: string): void {
  const conversation = requireConversation(context, userId, conversationId);
  const recipientIds = listObserverIds(context, userId, conversation).filter((observerId) => observerId !== userId);
  context.realtime.emitToUsers(recipientIds, 'typing', describeActivity(context, userId, conversation));
}

/** A conversation's notifications merge by author, under keys that start with this. */
export function getMergeKeyPrefix(conversationId: string): string {
  return `messages:${conversationId}:`;
}
