import { IS_MESSAGE_CONTENT_VISIBLE, IS_MESSAGE_VISIBLE } from '../access/messages.js';
import type { Database } from '../database.js';
import { isAfterCursor, isBeforeCursor, type PageParameters, LIMIT_CLAUSE } from '../pagination.js';

export interface NewMessage {
  id: string;
  conversationId: string;
  authorId: string;
  authorPersonId: string | null;
  isAssistant: number;
  clientId: string | null;
  text: string;
  /** A `MessageLink`, serialized as JSON. */
  link: string | null;
  sentAt: string;
}

export interface MessageRow extends NewMessage {
  mediaId: string | null;
}

type MessagePageParameters = PageParameters & { viewerId: string; conversationId: string };

const SELECT_MESSAGES = `SELECT id, conversation_id AS conversationId, author_id AS authorId,
    author_person_id AS authorPersonId, is_assistant AS isAssistant, client_id AS clientId, text, link,
    sent_at AS sentAt,
    (SELECT media_id FROM media_attachments WHERE resource_type = 'message' AND resource_id = messages.id) AS mediaId
  FROM messages`;

const SELECT_THREAD = `${SELECT_MESSAGES} WHERE conversation_id = :conversationId AND ${IS_MESSAGE_CONTENT_VISIBLE}`;
const LIST_BEFORE_CURSOR = `${SELECT_THREAD} AND ${isBeforeCursor('messages', 'sent_at')}
  ORDER BY sent_at DESC, seq DESC ${LIMIT_CLAUSE}`;
const LIST_AFTER_CURSOR = `${SELECT_THREAD} AND ${isAfterCursor('messages', 'sent_at')}
  ORDER BY sent_at, seq ${LIMIT_CLAUSE}`;
const FIND_VISIBLE = `${SELECT_MESSAGES} WHERE id = :id AND ${IS_MESSAGE_VISIBLE}`;

/** Newest first. The caller has checked that the conversation is visible. */
export function listMessagesBeforeCursor(database: Database, parameters: MessagePageParameters): MessageRow[] {
  return database.all(LIST_BEFORE_CURSOR, parameters);
}

/** Oldest first. The caller has checked that the conversation is visible. */
export function listMessagesAfterCursor(database: Database, parameters: MessagePageParameters): MessageRow[] {
  return database.all(LIST_AFTER_CURSOR, parameters);
}

export function listMessagesByIds(database: Database, ids: string[]): MessageRow[] {
  return database.all(`${SELECT_MESSAGES} WHERE id IN (SELECT value FROM json_each(:ids))`, {
    ids: JSON.stringify(ids),
  });
}

export function findVisibleMessage(
  database: Database,
  parameters: { viewerId: string; id: string },
): MessageRow | undefined {
  return database.get(FIND_VISIBLE, parameters);
}

export function findMessageByClientId(
  database: Database,
  parameters: { authorId: string; clientId: string },
): MessageRow | undefined {
  return database.get(`${SELECT_MESSAGES} WHERE client_id = :clientId AND author_id = :authorId`, parameters);
}

export function findLatestSentAt(database: Database, conversationId: string): string | undefined {
  return database.pluck<string>(
    'SELECT sent_at FROM messages WHERE conversation_id = :conversationId ORDER BY sent_at DESC LIMIT 1',
    { conversationId },
  )[0];
}

/** The conversation's last message at or before `sentAt`. */
export function findLatestMessageId(
  database: Database,
  parameters: { conversationId: string; sentAt: string },
): string | undefined {
  return database.pluck<string>(
    `SELECT id FROM messages WHERE conversation_id = :conversationId AND sent_at <= :sentAt
     ORDER BY sent_at DESC, seq DESC LIMIT 1`,
    parameters,
  )[0];
}

export function insertMessage(
  database: Database,
  message: NewMessage,
  origin: { sources: string | null; questionId: string | null } = { sources: null, questionId: null },
): void {
  database.run(
    `INSERT INTO messages (id, conversation_id, author_id, author_person_id, is_assistant, client_id, text, link,
       sources, question_id, sent_at)
     VALUES (:id, :conversationId, :authorId, :authorPersonId, :isAssistant, :clientId, :text, :link, :sources,
       :questionId, :sentAt)`,
    { ...message, ...origin },
  );
}

export function deleteMessageRow(database: Database, id: string): void {
  database.run('DELETE FROM messages WHERE id = :id', { id });
}

export function listReplyIds(database: Database, questionId: string): string[] {
  return database.pluck('SELECT id FROM messages WHERE question_id = :questionId', { questionId });
}
