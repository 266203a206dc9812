import type { Context } from '../../context.js';
import { filterViewers } from '../../db/access/index.js';
import { findVisibleConversation, type ConversationRow } from '../../db/repositories/conversations.js';
import { listMemberIds } from '../../db/repositories/families.js';
import { createNotFoundError } from '../../errors.js';
import type { Resource } from '../../schemas/resources.js';

export function requireConversation({ database }: Context, viewerId: string, id: string): ConversationRow {
  const conversation = findVisibleConversation(database, { viewerId, id });
  if (!conversation) throw createNotFoundError('conversation', id);
  return conversation;
}

/** The user ids of everyone in the conversation. No visibility rule is applied. */
export function listParticipantIds({ database }: Context, conversation: ConversationRow): string[] {
  if (conversation.kind === 'family') return listMemberIds(database, conversation.familyId);
  return [conversation.firstUserId, conversation.secondUserId].filter((userId) => userId !== null);
}

/** The participants who have an open socket and may see `resource` at this moment. */
export function listConnectedViewerIds(context: Context, conversation: ConversationRow, resource: Resource): string[] {
  const connectedIds = listParticipantIds(context, conversation).filter(context.realtime.isConnected);
  return connectedIds.length === 0 ? [] : filterViewers(context.database, connectedIds, resource);
}
