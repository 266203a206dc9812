import type { CardEntry } from '../../schemas/cards.js';
import { IS_CARD_ENTRY_VISIBLE } from '../access/cards.js';
import { isUserVisible } from '../access/conditions.js';
import type { Database } from '../database.js';

export interface CardEntryRow {
  id: string;
  cardId: string;
  kind: CardEntry['kind'];
  authorUserId: string | null;
  authorPersonId: string | null;
  guestName: string | null;
  signerName: string | null;
  text: string;
  createdAt: string;
}

const SELECT_ENTRIES = `SELECT id, card_id AS cardId, kind, author_id AS authorUserId,
  author_person_id AS authorPersonId, guest_name AS guestName, signer_name AS signerName, text,
  created_at AS createdAt FROM card_entries`;

/** Ordered by `seq`, with the 'assistant' entry last. The caller has checked that `cardId` is visible. */
export function listVisibleEntries(
  database: Database,
  parameters: { viewerId: string; cardId: string },
): CardEntryRow[] {
  return database.all(
    `${SELECT_ENTRIES} WHERE card_id = :cardId AND ${isUserVisible('author_id')} ORDER BY kind = 'assistant', seq`,
    parameters,
  );
}

export function findVisibleEntry(
  database: Database,
  parameters: { viewerId: string; id: string },
): CardEntryRow | undefined {
  return database.get(`${SELECT_ENTRIES} WHERE id = :id AND ${IS_CARD_ENTRY_VISIBLE}`, parameters);
}

export function hasEntry(database: Database, id: string): boolean {
  return database.get('SELECT 1 FROM card_entries WHERE id = :id', { id }) !== undefined;
}

/** Excludes the entry of kind 'assistant'. */
export function countSignedEntries(database: Database, cardId: string): number {
  const sql = "SELECT count(*) FROM card_entries WHERE card_id = :cardId AND kind <> 'assistant'";
  return database.pluck<number>(sql, { cardId })[0] ?? 0;
}

/** Oldest first. */
export function listDeviceEntries(
  database: Database,
  parameters: { cardId: string; deviceId: string },
): CardEntryRow[] {
  return database.all(
    `${SELECT_ENTRIES} WHERE card_id = :cardId AND guest_device_id = :deviceId ORDER BY seq`,
    parameters,
  );
}

export function listSignerUserIds(database: Database, cardId: string): string[] {
  const sql = 'SELECT DISTINCT author_id FROM card_entries WHERE card_id = :cardId AND author_id IS NOT NULL';
  return database.pluck(sql, { cardId });
}

/** Ignores a second entry of kind 'assistant' for the same card. */
export function insertEntry(
  database: Database,
  entry: Omit<CardEntryRow, 'signerName'> & { guestDeviceId: string | null },
): void {
  database.run(
    `INSERT INTO card_entries (id, card_id, kind, author_id, author_person_id, guest_name, guest_device_id, text, created_at)
     VALUES (:id, :cardId, :kind, :authorUserId, :authorPersonId, :guestName, :guestDeviceId, :text, :createdAt)
     ON CONFLICT (card_id) WHERE kind = 'assistant' DO NOTHING`,
    entry,
  );
}

export function updateEntryContent(database: Database, entry: Pick<CardEntryRow, 'id' | 'kind' | 'text'>): void {
  database.run('UPDATE card_entries SET kind = :kind, text = :text WHERE id = :id', entry);
}

export function updateAssistantText(database: Database, parameters: { cardId: string; text: string }): void {
  database.run("UPDATE card_entries SET text = :text WHERE card_id = :cardId AND kind = 'assistant'", parameters);
}

export function moveSignedEntries(database: Database, parameters: { fromCardId: string; toCardId: string }): void {
  database.run(
    "UPDATE card_entries SET card_id = :toCardId WHERE card_id = :fromCardId AND kind <> 'assistant'",
    parameters,
  );
}

export function deleteEntryRow(database: Database, id: string): void {
  database.run('DELETE FROM card_entries WHERE id = :id', { id });
}

export function deleteAssistantEntry(database: Database, cardId: string): void {
  database.run("DELETE FROM card_entries WHERE card_id = :cardId AND kind = 'assistant'", { cardId });
}
