import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import type { ReplySource } from '../../db/access/assistant.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import { clearAssistantQuestion } from '../../db/repositories/assistant.js';
import { findVisibleConversation, type ConversationRow } from '../../db/repositories/conversations.js';
import {
  deleteMessageRow,
  findLatestSentAt,
  findMessageByClientId,
  findVisibleMessage,
  insertMessage,
  listMessagesAfterCursor,
  listMessagesBeforeCursor,
  listReplyIds,
  type NewMessage,
} from '../../db/repositories/messages.js';
import { ApiError, createForbiddenError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import type { Message, MessageInput, MessageLink } from '../../schemas/messages.js';
import { extractAssistantQuestion } from '../../shared/assistantMention.js';
import { requireMember } from '../families/members.js';
import { attachMedia } from '../media/attachments.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { isConversationClosed } from './conversations.js';
import { assistantAsked, messageSent } from './events.js';
import { presentMessage } from './presentMessage.js';
import { listConnectedViewerIds, requireConversation } from './readers.js';

type MessageContent = Omit<NewMessage, 'conversationId' | 'sentAt'>;

/** Stores a message and sends it to the open sockets after the commit. */
function publishMessage(
  context: Context,
  conversation: ConversationRow,
  content: MessageContent,
  { mediaId, sources, questionId }: { mediaId?: string; sources?: ReplySource[]; questionId?: string },
): Message {
  const { database } = context;
  const now = getTimestamp(context.clock);
  const latestSentAt = findLatestSentAt(database, conversation.id) ?? now;
  // Clients catch up by time, so a clock that steps back must not place a message before an earlier one.
  const sentAt = latestSentAt > now ? latestSentAt : now;
  const row: NewMessage = { ...content, conversationId: conversation.id, sentAt };
  insertMessage(database, row, {
    sources: sources?.length ? JSON.stringify(sources) : null,
    questionId: questionId ?? null,
  });

  const resource = { type: 'message', id: row.id } as const;
  if (mediaId)
    attachMedia(context, {
      userId: row.authorId,
      resource,
      mediaIds: [mediaId],
      allowedKinds: ['photo', 'video', 'audio'],
    });
  const message = presentMessage(context, { ...row, mediaId: mediaId ?? null });
  const viewerIds = listConnectedViewerIds(context, conversation, resource);
  database.afterCommit(() => context.realtime.emitToUsers(viewerIds, 'message:new', message));
  return message;
}

/** "newestFirst" pages back through history; "oldestFirst" returns what came after the cursor. */
export function listMessages(
  context: Context,
  userId: string,
  conversationId: string,
  { order, ...request }: PageRequest & { order: 'newestFirst' | 'oldestFirst' },
): Page<Message> {
  requireConversation(context, userId, conversationId);
  const listRows = order === 'newestFirst' ? listMessagesBeforeCursor : listMessagesAfterCursor;
  const rows = listRows(context.database, { viewerId: userId, conversationId, ...toPageParameters(request, order) });
  const page = toPage(rows, request, (row) => row.sentAt);
  return { ...page, items: page.items.map((row) => presentMessage(context, row)) };
}

export function sendMessage(
  context: Context,
  userId: string,
  conversationId: string,
  input: MessageInput,
  id: string = randomUUID(),
): Message {
  const { database, jobs } = context;
  const { text, mediaId, clientId = null } = input;
  return database.transaction(() => {
    const conversation = requireConversation(context, userId, conversationId);
    const earlierRow = clientId === null ? undefined : findMessageByClientId(database, { authorId: userId, clientId });
    if (earlierRow?.conversationId === conversationId) return presentMessage(context, earlierRow);
    if (earlierRow) throw createInvalidInputError(`clientId "${clientId}" was used in another conversation.`);
    if (text === '' && !mediaId) throw createInvalidInputError('A message needs text or a mediaId.');
    if (isConversationClosed(context, conversation)) {
      throw new ApiError(409, 'CONVERSATION_CLOSED', `Conversation "${conversationId}" has no other active member.`);
    }

    const { familyId, personId } = requireMember(context, userId, conversation.familyId);
    const content = { id, authorId: userId, authorPersonId: personId, isAssistant: 0, clientId, text, link: null };
    const message = publishMessage(context, conversation, content, { mediaId });
    jobs.raise(messageSent, { messageId: message.id, authorId: userId });
    const question = extractAssistantQuestion(text);
    if (question !== undefined) {
      jobs.raise(assistantAsked, { familyId, conversationId, messageId: message.id, askerId: userId, text: question });
    }
    return message;
  });
}

/** The reply is shown only to readers who can see all of its `sources`. Does nothing if the asker has lost access to the conversation since asking. */
export function postAssistantReply(
  context: Context,
  reply: {
    conversationId: string;
    askerId: string;
    questionId?: string;
    text: string;
    link?: MessageLink;
    sources?: ReplySource[];
  },
): void {
  const conversation = findVisibleConversation(context.database, { viewerId: reply.askerId, id: reply.conversationId });
  if (!conversation) return;
  const content = {
    id: randomUUID(),
    authorId: reply.askerId,
    authorPersonId: null,
    isAssistant: 1,
    clientId: null,
    text: reply.text,
    link: reply.link ? JSON.stringify(reply.link) : null,
  };
  publishMessage(context, conversation, content, { sources: reply.sources, questionId: reply.questionId });
}

/** Deletes the message and the assistant's reply to it, without a permission check. */
export function removeMessage(context: Context, messageId: string): void {
  context.database.transaction(() => {
    const replyIds = listReplyIds(context.database, messageId);
    for (const id of [messageId, ...replyIds]) announceChange(context, { type: 'message', id });
    if (replyIds.length > 0) clearAssistantQuestion(context.database, messageId);
    deleteMessageRow(context.database, messageId);
    withdrawNotifications(context, { type: 'message', id: messageId });
  });
}

export function getMessage(context: Context, userId: string, messageId: string): Message {
  const row = findVisibleMessage(context.database, { viewerId: userId, id: messageId });
  if (!row) throw createNotFoundError('message', messageId);
  return presentMessage(context, row);
}

export function deleteMessage(context: Context, userId: string, messageId: string): void {
  const message = findVisibleMessage(context.database, { viewerId: userId, id: messageId });
  if (!message) throw createNotFoundError('message', messageId);
  const { familyId } = requireConversation(context, userId, message.conversationId);
  if (message.authorId !== userId && !requireMember(context, userId, familyId).isAdmin) {
    throw createForbiddenError(`The caller is neither the sender of message "${messageId}" nor an admin.`);
  }
  removeMessage(context, messageId);
}
