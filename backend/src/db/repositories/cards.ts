import type { CardKind, CardSummary } from '../../schemas/cards.js';
import { IS_CARD_VISIBLE } from '../access/cards.js';
import { canActFor, isUserVisible } from '../access/conditions.js';
import type { Database } from '../database.js';
import { isBeforeCursor, type PageParameters, LIMIT_CLAUSE } from '../pagination.js';

export interface CardRow {
  id: string;
  familyId: string;
  recipientPersonId: string;
  kind: CardKind;
  status: CardSummary['status'] | 'scheduled' | 'suspended';
  year: number;
  birthday: string;
  age: number | null;
  opensAt: string;
  deliversAt: string;
  isReminded: number;
  guestToken: string;
}

/** A `CardRow` with the fields that depend on `:viewerId`. */
export interface VisibleCardRow extends CardRow {
  status: CardSummary['status'];
  signerCount: number;
  hasSigned: number;
  isForViewer: number;
  isPaused: number;
}

const CARD_COLUMNS = `id, family_id AS familyId, recipient_person_id AS recipientPersonId, kind, status, year, birthday,
  age, opens_at AS opensAt, delivers_at AS deliversAt, is_reminded AS isReminded, guest_token AS guestToken`;

const IS_PAUSED = `(status = 'open' AND (SELECT death_reported_at IS NOT NULL AND NOT is_deceased FROM people
  WHERE people.id = recipient_person_id))`;

const SELECT_VISIBLE_CARDS = `SELECT ${CARD_COLUMNS},
    (SELECT count(DISTINCT coalesce(author_person_id, signer_name, author_id, guest_name)) FROM card_entries
      WHERE card_id = cards.id AND ${isUserVisible('author_id')}) AS signerCount,
    EXISTS (SELECT 1 FROM card_entries WHERE card_id = cards.id AND +author_id = :viewerId) AS hasSigned,
    ${canActFor('recipient_person_id')} AS isForViewer,
    ${IS_PAUSED} AS isPaused
  FROM cards WHERE ${IS_CARD_VISIBLE}`;

function selectPage(condition: string): string {
  return `${SELECT_VISIBLE_CARDS} AND ${condition} AND ${isBeforeCursor('cards', 'delivers_at')}
    ORDER BY delivers_at DESC, seq DESC ${LIMIT_CLAUSE}`;
}

const SELECT_FAMILY_PAGE = selectPage('family_id = :familyId');
const SELECT_PERSON_PAGE = selectPage('recipient_person_id = :personId AND +family_id = :familyId');
const SELECT_CURRENT_PAGE = selectPage(
  `family_id = :familyId AND delivers_at > :deliveredAfter AND status <> 'closed' AND NOT ${IS_PAUSED}
   AND recipient_person_id = coalesce(:personId, recipient_person_id)`,
);
const SELECT_VISIBLE_CARD = `${SELECT_VISIBLE_CARDS} AND id = :id`;

type ListParameters = PageParameters & { viewerId: string; familyId: string; personId: string | null };

export function listVisibleCards(database: Database, parameters: ListParameters): VisibleCardRow[] {
  return database.all(parameters.personId ? SELECT_PERSON_PAGE : SELECT_FAMILY_PAGE, parameters);
}

export function listCurrentCards(
  database: Database,
  parameters: ListParameters & { deliveredAfter: string },
): VisibleCardRow[] {
  return database.all(SELECT_CURRENT_PAGE, parameters);
}

export function findVisibleCard(
  database: Database,
  parameters: { viewerId: string; id: string },
): VisibleCardRow | undefined {
  return database.get(SELECT_VISIBLE_CARD, parameters);
}

export function findCardByGuestToken(database: Database, guestToken: string): CardRow | undefined {
  return database.get(`SELECT ${CARD_COLUMNS} FROM cards WHERE guest_token = :guestToken`, { guestToken });
}

/** Every card whose recipient is `personId`, earliest first. */
export function listRecipientCards(database: Database, personId: string): CardRow[] {
  return database.all(`SELECT ${CARD_COLUMNS} FROM cards WHERE recipient_person_id = :personId ORDER BY delivers_at`, {
    personId,
  });
}

export function upsertCard(database: Database, card: CardRow): void {
  database.run(
    `INSERT INTO cards (id, family_id, recipient_person_id, kind, status, year, birthday, age, opens_at, delivers_at,
       is_reminded, guest_token)
     VALUES (:id, :familyId, :recipientPersonId, :kind, :status, :year, :birthday, :age, :opensAt, :deliversAt,
       :isReminded, :guestToken)
     ON CONFLICT (id) DO UPDATE SET kind = :kind, status = :status, year = :year, birthday = :birthday, age = :age,
       opens_at = :opensAt, delivers_at = :deliversAt, is_reminded = :isReminded, guest_token = :guestToken`,
    card,
  );
}

export function deleteCard(database: Database, id: string): void {
  database.run('DELETE FROM cards WHERE id = :id', { id });
}

export function findVisibleThanks(
  database: Database,
  parameters: { viewerId: string; cardId: string },
): { authorId: string; text: string } | undefined {
  return database.get(
    `SELECT author_id AS authorId, text FROM card_thanks WHERE card_id = :cardId AND ${isUserVisible('author_id')}`,
    parameters,
  );
}

/** Returns false if `card_thanks` already has a row for `cardId`. */
export function insertThanks(
  database: Database,
  thanks: { cardId: string; authorId: string; text: string; createdAt: string },
): boolean {
  const sql = `INSERT OR IGNORE INTO card_thanks (card_id, author_id, text, created_at)
    VALUES (:cardId, :authorId, :text, :createdAt)`;
  return database.run(sql, thanks) > 0;
}
