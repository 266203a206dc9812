import type { OperationId } from '../api/types';
import { ACCOUNT_QUERIES, ACCOUNT_WRITES } from './features/accounts';
import { ARCHIVE_QUERIES } from './features/archives';
import { CALENDAR_QUERIES, CALENDAR_WRITES } from './features/calendar';
import { CARD_QUERIES, CARD_WRITES } from './features/cards';
import { EVENT_QUERIES, EVENT_WRITES } from './features/events';
import { GEDCOM_QUERIES } from './features/gedcom';
import { GIFT_IDEA_QUERIES, GIFT_IDEA_WRITES } from './features/giftIdeas';
import { INVITE_QUERIES, INVITE_WRITES } from './features/invites';
import { JOURNAL_QUERIES, JOURNAL_WRITES } from './features/journals';
import { KEEPSAKE_QUERIES } from './features/keepsakes';
import { MEDIA_QUERIES } from './features/media';
import { MESSAGE_QUERIES, MESSAGE_WRITES } from './features/messages';
import { NOTIFICATION_QUERIES, NOTIFICATION_WRITES } from './features/notifications';
import { PERSON_QUERIES, PERSON_WRITES } from './features/people';
import { POST_QUERIES, POST_WRITES } from './features/posts';
import { PREMIUM_QUERIES } from './features/premium';
import { REPORT_QUERIES, REPORT_WRITES } from './features/reports';
import { SEARCH_QUERIES } from './features/search';
import { STORY_QUERIES, STORY_WRITES } from './features/stories';
import { TIME_CAPSULE_QUERIES, TIME_CAPSULE_WRITES } from './features/timeCapsules';
import { TRIP_QUERIES, TRIP_WRITES } from './features/trips';
import { VAULT_QUERIES } from './features/vault';
import { WISH_LIST_QUERIES, WISH_LIST_WRITES } from './features/wishLists';
import { YEARBOOK_QUERIES } from './features/yearbooks';
import type { QueryDefinition, QueryDefinitions, WriteDefinition, WriteDefinitions } from './types';

const WRITES = {
  ...ACCOUNT_WRITES,
  ...CALENDAR_WRITES,
  ...CARD_WRITES,
  ...EVENT_WRITES,
  ...JOURNAL_WRITES,
  ...MESSAGE_WRITES,
  ...NOTIFICATION_WRITES,
  ...PERSON_WRITES,
  ...INVITE_WRITES,
  ...POST_WRITES,
  ...REPORT_WRITES,
  ...STORY_WRITES,
  ...TIME_CAPSULE_WRITES,
  ...TRIP_WRITES,
  ...GIFT_IDEA_WRITES,
  ...WISH_LIST_WRITES,
};

const QUERIES = {
  ...ACCOUNT_QUERIES,
  ...ARCHIVE_QUERIES,
  ...CALENDAR_QUERIES,
  ...CARD_QUERIES,
  ...EVENT_QUERIES,
  ...GEDCOM_QUERIES,
  ...INVITE_QUERIES,
  ...JOURNAL_QUERIES,
  ...KEEPSAKE_QUERIES,
  ...MEDIA_QUERIES,
  ...MESSAGE_QUERIES,
  ...NOTIFICATION_QUERIES,
  ...PERSON_QUERIES,
  ...POST_QUERIES,
  ...PREMIUM_QUERIES,
  ...REPORT_QUERIES,
  ...SEARCH_QUERIES,
  ...STORY_QUERIES,
  ...TIME_CAPSULE_QUERIES,
  ...TRIP_QUERIES,
  ...VAULT_QUERIES,
  ...GIFT_IDEA_QUERIES,
  ...WISH_LIST_QUERIES,
  ...YEARBOOK_QUERIES,
};

/** The operations that `useWrite` accepts. */
export type WriteId = keyof typeof WRITES;

/** The operations that `useApiQuery` and `useApiPages` accept. */
export type QueryId = keyof typeof QUERIES;

export function getWriteDefinition({ operationId }: { operationId: OperationId }): WriteDefinition {
  const definition = (WRITES as WriteDefinitions)[operationId];
  if (!definition) throw new Error(`Operation "${operationId}" has no WriteDefinition.`);
  return definition as WriteDefinition;
}

/** The create whose `deletedBy` is the operation `deletionId`. */
export function findCreateDefinition(deletionId: OperationId): WriteDefinition | undefined {
  return (Object.values(WRITES) as WriteDefinition[]).find(({ deletedBy }) => deletedBy?.operationId === deletionId);
}

export function findQueryDefinition<Id extends OperationId>(operationId: Id): QueryDefinition<Id> | undefined {
  return (QUERIES as QueryDefinitions)[operationId];
}
