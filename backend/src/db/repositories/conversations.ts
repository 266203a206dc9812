import { isUserVisible } from '../access/conditions.js';
import { IS_CONVERSATION_VISIBLE, IS_MESSAGE_CONTENT_VISIBLE } from '../access/messages.js';
import type { Database } from '../database.js';
import type { Member } from './families.js';

export interface ConversationRow {
  id: string;
  familyId: string;
  kind: 'direct' | 'family';
  firstUserId: string | null;
  secondUserId: string | null;
}

export interface ConversationSummaryRow extends ConversationRow {
  otherUserId: string | null;
  otherPersonId: string | null;
  lastMessageId: string | null;
  unreadCount: number;
  isMuted: number;
}

/** The cap of `unreadCount`, which bounds the rows that counting reads. */
const MAX_UNREAD_COUNT = 100;

const CONVERSATION_COLUMNS = `conversations.id, conversations.family_id AS familyId, conversations.kind,
  first_user_id AS firstUserId, second_user_id AS secondUserId`;

const SELECT_SUMMARIES = `SELECT ${CONVERSATION_COLUMNS}, coalesce(state.is_muted, 0) AS isMuted,
    iif(first_user_id = :viewerId, second_user_id, first_user_id) AS otherUserId,
    iif(first_user_id = :viewerId, second_person_id, first_person_id) AS otherPersonId,
    last_message.id AS lastMessageId,
    (SELECT count(*) FROM (SELECT 1 FROM messages
      WHERE messages.conversation_id = conversations.id
        AND (messages.sent_at, messages.seq) > (coalesce(state.read_sent_at, ''), coalesce(state.read_seq, 0))
        AND (messages.author_id <> :viewerId OR messages.is_assistant) AND ${IS_MESSAGE_CONTENT_VISIBLE}
      LIMIT ${MAX_UNREAD_COUNT})) AS unreadCount
  FROM conversations
  LEFT JOIN conversation_states AS state ON state.conversation_id = conversations.id AND state.user_id = :viewerId
  LEFT JOIN messages AS last_message ON last_message.seq = (SELECT seq FROM messages
    WHERE messages.conversation_id = conversations.id AND ${IS_MESSAGE_CONTENT_VISIBLE}
    ORDER BY sent_at DESC, seq DESC LIMIT 1)`;

const LIST_SUMMARIES = `${SELECT_SUMMARIES}
  WHERE conversations.rowid IN (
      SELECT rowid FROM conversations WHERE family_id = :familyId AND kind = 'family'
      UNION ALL SELECT rowid FROM conversations WHERE first_user_id = :viewerId AND family_id = :familyId
      UNION ALL SELECT rowid FROM conversations WHERE second_user_id = :viewerId AND family_id = :familyId)
    AND ${IS_CONVERSATION_VISIBLE} AND (conversations.kind = 'family' OR last_message.id IS NOT NULL)
  ORDER BY conversations.kind = 'family' DESC, last_message.sent_at DESC, last_message.seq DESC`;

const FIND_SUMMARY = `${SELECT_SUMMARIES} WHERE conversations.id = :id AND ${IS_CONVERSATION_VISIBLE}`;

const FIND_VISIBLE = `SELECT ${CONVERSATION_COLUMNS} FROM conversations WHERE id = :id AND ${IS_CONVERSATION_VISIBLE}`;

/** The family's conversation, then the viewer's direct ones that have a message, the latest first. */
export function listConversationSummaries(
  database: Database,
  parameters: { viewerId: string; familyId: string },
): ConversationSummaryRow[] {
  return database.all(LIST_SUMMARIES, parameters);
}

export function findConversationSummary(
  database: Database,
  parameters: { viewerId: string; id: string },
): ConversationSummaryRow | undefined {
  return database.get(FIND_SUMMARY, parameters);
}

export function findVisibleConversation(
  database: Database,
  parameters: { viewerId: string; id: string },
): ConversationRow | undefined {
  return database.get(FIND_VISIBLE, parameters);
}

/** Returns the id of the conversation between `first` and `second`, which is `id` only if it was inserted. */
export function upsertDirectConversation(database: Database, id: string, first: Member, second: Member): string[] {
  return database.pluck(
    `INSERT INTO conversations (id, family_id, kind, first_user_id, first_person_id, second_user_id, second_person_id)
     VALUES (:id, :familyId, 'direct', :userId, :personId, :secondUserId, :secondPersonId)
     ON CONFLICT (first_user_id, family_id, second_user_id)
       DO UPDATE SET first_person_id = :personId, second_person_id = :secondPersonId
     RETURNING id`,
    { ...first, id, secondUserId: second.userId, secondPersonId: second.personId },
  );
}

/** The members of a direct conversation who are alive and still in the family. */
export function countActiveParticipants(database: Database, conversation: ConversationRow): number {
  return database.pluck(
    `SELECT user_id FROM people
     WHERE user_id IN (:firstUserId, :secondUserId) AND family_id = :familyId AND kind = 'member'`,
    conversation,
  ).length;
}

export function updateMuted(
  database: Database,
  state: { conversationId: string; userId: string; isMuted: number },
): void {
  database.run(
    `INSERT INTO conversation_states (conversation_id, user_id, is_muted) VALUES (:conversationId, :userId, :isMuted)
     ON CONFLICT DO UPDATE SET is_muted = :isMuted`,
    state,
  );
}

export function listMutedUserIds(database: Database, conversationId: string): string[] {
  return database.pluck(
    'SELECT user_id FROM conversation_states WHERE conversation_id = :conversationId AND is_muted',
    { conversationId },
  );
}

/** Sets the read marker of `userId` to `messageId`. Returns false if it was already at or after that message. */
export function advanceReadMarker(database: Database, marker: { userId: string; messageId: string }): boolean {
  const changeCount = database.run(
    `INSERT INTO conversation_states (conversation_id, user_id, read_sent_at, read_seq)
     SELECT conversation_id, :userId, sent_at, seq FROM messages WHERE id = :messageId
     ON CONFLICT DO UPDATE SET read_sent_at = excluded.read_sent_at, read_seq = excluded.read_seq
       WHERE excluded.read_seq > read_seq`,
    marker,
  );
  return changeCount > 0;
}

/** The viewer's latest message in the conversation, once for each Person who has read it. */
export function listReadReceipts(
  database: Database,
  parameters: { viewerId: string; conversationId: string; familyId: string },
): { messageId: string; personId: string }[] {
  return database.all(
    `SELECT messages.id AS messageId, people.id AS personId
     FROM messages
     JOIN conversation_states AS state ON state.conversation_id = :conversationId AND state.read_seq >= messages.seq
     JOIN people ON people.user_id = state.user_id AND people.family_id = :familyId
     WHERE messages.seq = (SELECT seq FROM messages
         WHERE author_id = :viewerId AND conversation_id = :conversationId AND NOT is_assistant
         ORDER BY seq DESC LIMIT 1)
       AND state.user_id <> :viewerId AND ${isUserVisible('state.user_id')}
     ORDER BY people.seq`,
    parameters,
  );
}
