import { describe, expect, it } from 'vitest';
import { ARCHIVE_SECTIONS } from '../../src/db/repositories/archiveSections.js';
import { archive } from '../../src/i18n/en/archive.js';
import { listTables } from '../support/demoApp.js';
import { createTestApp } from '../support/testApp.js';

/** The tables that the archive leaves out, by reason. */
const NOT_ARCHIVED = {
  'credentials and keys': [
    'credentials',
    'sessions',
    'email_challenges',
    'pending_passwords',
    'user_keys',
    'vault_sessions',
    'death_report_tokens',
    'calendar_subscriptions',
  ],
  'server bookkeeping': [
    'schema_migrations',
    'jobs',
    'idempotency_records',
    'card_guest_uploads',
    'gedcom_imports',
    'gedcom_records',
    'gedcom_edges',
    'gedcom_changes',
    'invite_parent_links',
    'profile_offers',
    'answer_counts',
    'archive_snapshots',
    'member_mails',
    'storage_usage',
    'trusted_time',
  ],
  'exported as the files of other sections': ['media', 'media_attachments'],
  'preferences and read state': [
    'blocks',
    'disabled_notification_groups',
    'conversation_states',
    'assistant_states',
    'yearbook_edits',
  ],
  'made by the server': ['notifications', 'notification_events', 'digest_items', 'archives', 'cards', 'conversations'],
  'lists of other people': [
    'families',
    'guardians',
    'chapter_editors',
    'post_viewers',
    'event_hosts',
    'event_guests',
    'trip_travellers',
    'trip_item_people',
    'time_capsule_recipients',
    'prompt_requests',
    'death_reports',
    'death_report_confirmers',
    'suspended_guardians',
    'access_grants',
  ],
  'secret from the user': ['gift_draws', 'gift_matches'],
  'records of the stores and the card processor': ['billing_accounts', 'store_purchases', 'keepsake_payments'],
};

/** Row ids and references, which are exported only where a section resolves them. */
const IDENTIFIER_COLUMN_PATTERN = /^(seq|id|\w+_id|\w+_by)$/;

/** The other columns of archived tables that no section exports: settings, state and derived values. */
const NOT_ARCHIVED_COLUMNS = {
  users: [
    'first_weekday',
    'discoverable_by_email',
    'digest_mode',
    'is_digest_mail_enabled',
    'premium_until',
    'is_deleted',
    'locale',
    'removed_from_family_name',
  ],
  people: ['is_admin', 'death_reported_at', 'is_pet_card_enabled', 'is_unknown_parent', 'joined_at', 'created_at'],
  relationships: ['created_at'],
  posts: ['has_media', 'like_count', 'edited_at'],
  comments: ['edited_at'],
  messages: ['is_assistant', 'link', 'sources'],
  card_entries: ['kind', 'guest_name'],
  answers: ['theme'],
  biography_chapters: ['theme', 'revision', 'is_in_review'],
  biography_sections: ['is_included', 'source_text'],
  chapter_reviews: ['is_editor'],
  journals: ['template', 'revision', 'is_conflict_copy', 'created_at', 'body_text'],
  events: ['created_at'],
  trips: ['is_travellers_only', 'created_at'],
  trip_items: ['local_start', 'local_end', 'end_time_zone', 'created_at'],
  gift_claims: ['is_given'],
  wish_items: ['position', 'thanked_at'],
  time_capsules: ['status', 'unlock_date', 'sealed_at', 'created_at'],
  keepsake_orders: ['has_print_file', 'content', 'carrier', 'paid_at', 'shipped_at', 'delivered_at', 'cancelled_at'],
  invites: ['token_hash', 'relation_type', 'expires_at'],
  reports: ['resource_type'],
};

/** Archived tables whose rows no foreign key deletes with the account, and what happens to them. */
const KEPT_AFTER_DELETION = {
  users: 'deleted directly',
  people: 'the card keeps its name',
  relationships: 'the tree keeps its shape',
  events: 'deleted with the last host',
  biography_chapters: 'keyed by the Person',
  rsvps: 'keyed by the Person',
  trips: 'deleted unless another traveller has an account',
};

function isDeletedWithUser(database, table) {
  const parents = database.pluck(`SELECT "table" FROM pragma_foreign_key_list(:table) WHERE on_delete = 'CASCADE'`, {
    table,
  });
  return parents.some((parent) => parent === 'users' || (parent !== table && isDeletedWithUser(database, parent)));
}

const archivedTables = Object.values(ARCHIVE_SECTIONS).map(({ table }) => table);

describe('every table', () => {
  it('is in the archive or on the exclusion list', async () => {
    const { database } = await createTestApp();

    const knownTables = [...archivedTables, ...Object.values(NOT_ARCHIVED).flat()];

    expect(listTables(database).filter((table) => !knownTables.includes(table))).toEqual([]);
  });

  it('of user content is deleted with the account or on the exclusion list', async () => {
    const { database } = await createTestApp();

    expect(
      archivedTables.filter((table) => !isDeletedWithUser(database, table) && !(table in KEPT_AFTER_DELETION)),
    ).toEqual([]);
  });
});

describe('every column of an archived table', () => {
  it('is in a section or in NOT_ARCHIVED_COLUMNS', async () => {
    const { database } = await createTestApp();
    const isExported = (table, column) =>
      Object.values(ARCHIVE_SECTIONS).some(
        (section) => section.table === table && section.columns.split(/\W+/).includes(column),
      );

    const unlistedColumns = archivedTables.flatMap((table) =>
      database
        .pluck('SELECT name FROM pragma_table_info(:table)', { table })
        .filter((column) => !IDENTIFIER_COLUMN_PATTERN.test(column) && !isExported(table, column))
        .filter((column) => !NOT_ARCHIVED_COLUMNS[table]?.includes(column))
        .map((column) => `${table}.${column}`),
    );

    expect(unlistedColumns).toEqual([]);
  });
});

/** The fields that the page shows without a label, or turns into a title. */
const UNLABELLED_FIELD_PATTERN = /^(title|date|text|html|family|audience|relationshipType|fromName|toName|\w+Id)$/;

describe('every exported field', () => {
  it('has a label in the catalogue', async () => {
    const { database } = await createTestApp();

    const fields = Object.values(ARCHIVE_SECTIONS).flatMap(({ table, columns }) =>
      database.connection
        .prepare(`SELECT ${columns} FROM ${table}`)
        .columns()
        .map(({ name }) => name),
    );

    expect(fields.filter((field) => !UNLABELLED_FIELD_PATTERN.test(field) && !(field in archive.fields))).toEqual([]);
  });
});
