import { describe, expect, it } from 'vitest';
import { ARCHIVE_SECTIONS } from '../../src/db/repositories/archiveSections.js';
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
    'answer_counts',
  ],
  'exported as the files of other sections': ['media', 'media_attachments'],
  'preferences and read state': [
    'blocks',
    'disabled_notification_groups',
    'conversation_states',
    'assistant_states',
    'yearbook_edits',
  ],
  'made by the server': [
    'notifications',
    'notification_events',
    'digest_items',
    'archives',
    'cards',
    'conversations',
    'biography_chapters',
  ],
  'lists of other people': [
    'families',
    'guardians',
    'post_viewers',
    'event_hosts',
    'event_guests',
    'trip_travellers',
    'trip_item_people',
    'time_capsule_recipients',
    'prompt_requests',
    'death_reports',
    'journal_ignored_edges',
    'journal_reader_overrides',
  ],
  'secret from the user': ['gift_draws', 'gift_matches'],
  'records of the stores and the card processor': ['billing_accounts', 'store_purchases', 'keepsake_payments'],
};

/** Archived tables whose rows no foreign key deletes with the account, and what happens to them. */
const KEPT_AFTER_DELETION = {
  users: 'deleted directly',
  people: 'the card keeps its name',
  relationships: 'the tree keeps its shape',
  events: 'deleted with the last host',
  rsvps: 'keyed by the Person',
  trips: 'deleted unless another traveller has an account',
};

function isDeletedWithUser(database, table) {
  const parents = database.pluck(`SELECT "table" FROM pragma_foreign_key_list(:table) WHERE on_delete = 'CASCADE'`, {
    table,
  });
  return parents.some((parent) => parent === 'users' || isDeletedWithUser(database, parent));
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
