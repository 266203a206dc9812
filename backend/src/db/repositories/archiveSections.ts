import type { ResourceType } from '../access/accessRule.js';
import type { Database } from '../database.js';

/** One table's share of a user's archive. */
export interface ArchiveSection {
  table: string;
  /** SQL that selects the rows that `:userId` created. */
  condition: string;
  /** Named one by one, so that a column added later is never exported by accident. */
  columns: string;
  /** Identifies a row among those selected. The default is `id`. */
  key?: string;
  resourceType?: ResourceType;
}

/** `title`, `date`, `text` and `html` are shown on the archive's page, and other fields as details. */
export type ArchiveRecord = { id: string } & Record<string, string | number | null>;

const BY_AUTHOR = 'author_id = :userId';
const BY_OWNER = 'owner_id = :userId';
const FAMILY = '(SELECT name FROM families WHERE families.id = family_id) AS family';

function selectName(personIdColumn: string): string {
  return `(SELECT name FROM people WHERE people.id = ${personIdColumn})`;
}

function selectCardRecipient(): string {
  return `(SELECT ${selectName('recipient_person_id')} FROM cards WHERE cards.id = card_id)`;
}

export const ARCHIVE_SECTIONS = {
  account: {
    table: 'users',
    condition: 'id = :userId',
    columns: 'email AS title, created_at AS date, time_zone AS timeZone, theme',
  },
  profiles: {
    table: 'people',
    condition: `user_id = :userId OR id IN (SELECT person_id FROM guardians WHERE user_id = :userId)`,
    columns: `name AS title, bio AS text, kind, birth_date AS born, death_date AS died, ${FAMILY}`,
    resourceType: 'person',
  },
  relationships: {
    table: 'relationships',
    condition: `created_by = :userId AND family_id IN (SELECT family_id FROM people WHERE user_id = :userId)`,
    columns: `${selectName('from_person_id')} || iif(type = 'parent', ', parent of ', ', partner of ') || ${selectName('to_person_id')} AS title,
      couple_status AS status`,
  },
  posts: {
    table: 'posts',
    condition: BY_AUTHOR,
    columns: `created_at AS date, text, audience, ${FAMILY}`,
    resourceType: 'post',
  },
  comments: { table: 'comments', condition: BY_AUTHOR, columns: 'created_at AS date, text, post_id AS postId' },
  likes: { table: 'likes', condition: BY_AUTHOR, key: 'post_id', columns: 'created_at AS date' },
  messages: {
    table: 'messages',
    condition: `${BY_AUTHOR} AND NOT is_assistant`,
    columns: 'sent_at AS date, text, conversation_id AS conversationId',
    resourceType: 'message',
  },
  cardEntries: {
    table: 'card_entries',
    condition: BY_AUTHOR,
    columns: `${selectCardRecipient()} AS title, created_at AS date, text`,
    resourceType: 'cardEntry',
  },
  cardThanks: { table: 'card_thanks', condition: BY_AUTHOR, key: 'card_id', columns: 'created_at AS date, text' },
  answers: {
    table: 'answers',
    condition: BY_AUTHOR,
    columns: `prompt_id AS promptId, ${selectName('subject_person_id')} AS about, created_at AS date, text`,
    resourceType: 'answer',
  },
  biographyEdits: {
    table: 'biography_sections',
    key: 'answer_id',
    condition: `text <> source_text AND chapter_id IN (
      SELECT id FROM biography_chapters WHERE person_id IN (SELECT id FROM people WHERE user_id = :userId))`,
    columns: '(SELECT title FROM biography_chapters WHERE id = chapter_id) AS title, text',
  },
  chapterReviews: {
    table: 'chapter_reviews',
    condition: BY_AUTHOR,
    key: 'chapter_id',
    columns: 'decision, note AS text',
  },
  journals: {
    table: 'journals',
    condition: BY_OWNER,
    columns: 'title, updated_at AS date, body_html AS html, visibility',
    resourceType: 'journal',
  },
  events: {
    table: 'events',
    condition: BY_AUTHOR,
    columns: 'title, starts_at AS date, ends_at AS ends, time_zone AS timeZone, place, notes AS text',
    resourceType: 'event',
  },
  rsvps: {
    table: 'rsvps',
    condition: `set_by = :userId AND person_id IN (SELECT id FROM people WHERE user_id = :userId)`,
    key: 'event_id',
    columns: 'answer',
  },
  trips: {
    table: 'trips',
    condition: BY_AUTHOR,
    columns: 'title, start_date AS starts, end_date AS ends',
    resourceType: 'trip',
  },
  tripItems: {
    table: 'trip_items',
    condition: BY_AUTHOR,
    columns: `title, starts_at AS date, start_time_zone AS timeZone, ends_at AS ends, kind, detail AS text, flight_number AS flight,
      departure_airport AS departure, arrival_airport AS arrival, address, confirmation_code AS confirmation, trip_id AS tripId`,
  },
  monthPhotos: {
    table: 'month_photos',
    condition: BY_AUTHOR,
    columns: `month AS title, ${FAMILY}`,
    resourceType: 'monthPhoto',
  },
  wishLists: {
    table: 'wish_lists',
    condition: `${BY_OWNER} OR created_by = :userId`,
    columns: 'title, created_at AS date, occasion',
  },
  wishItems: {
    table: 'wish_items',
    condition:
      'wish_list_id IN (SELECT id FROM wish_lists WHERE owner_id = :userId OR (owner_id IS NULL AND created_by = :userId))',
    columns: 'title, created_at AS date, note AS text, link, price_cents AS priceCents, wish_list_id AS wishListId',
    resourceType: 'wishItem',
  },
  giftIdeas: {
    table: 'gift_ideas',
    condition: BY_AUTHOR,
    columns: `title, ${selectName('person_id')} AS "for", created_at AS date, note AS text, link, price_cents AS priceCents`,
  },
  giftClaims: {
    table: 'gift_claims',
    condition: 'claimer_id = :userId AND family_id IN (SELECT family_id FROM people WHERE user_id = :userId)',
    key: 'coalesce(wish_item_id, gift_idea_id)',
    columns: `coalesce((SELECT title FROM wish_items WHERE id = wish_item_id), (SELECT title FROM gift_ideas WHERE id = gift_idea_id)) AS title`,
  },
  timeCapsules: { table: 'time_capsules', condition: BY_OWNER, columns: 'title, unlock_at AS opens' },
  timeCapsuleItems: {
    table: 'time_capsule_items',
    condition: BY_OWNER,
    columns: 'text, time_capsule_id AS timeCapsuleId',
    resourceType: 'timeCapsuleItem',
  },
  vault: {
    table: 'vault_items',
    condition: BY_OWNER,
    columns: 'title, created_at AS date, extension',
    resourceType: 'vaultItem',
  },
  orders: {
    table: 'keepsake_orders',
    condition: BY_OWNER,
    columns:
      'title, created_at AS date, product, status, subtotal_cents AS subtotalCents, discount_cents AS discountCents, address, tracking_number AS tracking',
  },
  invites: {
    table: 'invites',
    condition: 'inviter_id = :userId',
    columns: 'email AS title, created_at AS date, status',
  },
  reports: { table: 'reports', condition: 'reporter_id = :userId', columns: 'created_at AS date, reason AS text' },
} satisfies Record<string, ArchiveSection>;

export type ArchiveSectionName = keyof typeof ARCHIVE_SECTIONS;

export function listArchiveKeys(
  database: Database,
  { table, condition, key = 'id' }: ArchiveSection,
  userId: string,
): string[] {
  return database.pluck(`SELECT ${key} FROM ${table} WHERE ${condition}`, { userId });
}

export function listArchiveRecords(
  database: Database,
  { table, condition, columns, key = 'id' }: ArchiveSection,
  userId: string,
  keys: string[],
): ArchiveRecord[] {
  return database.all(
    `SELECT ${key} AS id, ${columns} FROM (SELECT value AS requested_key FROM json_each(:keys))
     CROSS JOIN ${table} ON ${key} = requested_key WHERE ${condition}`,
    { userId, keys: JSON.stringify(keys) },
  );
}
