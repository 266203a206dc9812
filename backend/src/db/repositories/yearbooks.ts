import { IS_CARD_ENTRY_VISIBLE, IS_CARD_VISIBLE } from '../access/cards.js';
import { isUserVisible } from '../access/conditions.js';
import { IS_ANSWER_VISIBLE } from '../access/stories.js';
import type { Database } from '../database.js';
import { LIMIT_CLAUSE } from '../pagination.js';
import type { PeriodParameters } from './familyPhotos.js';

interface YearbookKey {
  ownerId: string;
  familyId: string;
  year: number;
}

export interface YearbookEdits {
  coverMediaId: string | null;
  hiddenItemIds: string[];
}

export function findYearbookEdits(database: Database, key: YearbookKey): YearbookEdits {
  const row = database.get<{ coverMediaId: string | null; hiddenItemIds: string }>(
    `SELECT cover_media_id AS coverMediaId, hidden_item_ids AS hiddenItemIds FROM yearbook_edits
     WHERE owner_id = :ownerId AND family_id = :familyId AND year = :year`,
    key,
  );
  return { coverMediaId: row?.coverMediaId ?? null, hiddenItemIds: JSON.parse(row?.hiddenItemIds ?? '[]') };
}

export function upsertYearbookEdits(database: Database, key: YearbookKey, edits: YearbookEdits): void {
  database.run(
    `INSERT OR REPLACE INTO yearbook_edits (owner_id, family_id, year, cover_media_id, hidden_item_ids)
     VALUES (:ownerId, :familyId, :year, :coverMediaId, :hiddenItemIds)`,
    { ...key, ...edits, hiddenItemIds: JSON.stringify(edits.hiddenItemIds) },
  );
}

/** The earlier of the family's creation and its first visible answer. */
export function findFirstRecordTime(
  database: Database,
  parameters: { viewerId: string; familyId: string },
): string | undefined {
  return database.pluck<string>(
    `SELECT min(families.created_at, coalesce((SELECT answers.created_at FROM answers
       WHERE family_id = :familyId AND ${IS_ANSWER_VISIBLE} ORDER BY answers.created_at LIMIT 1), families.created_at))
     FROM families WHERE families.id = :familyId`,
    parameters,
  )[0];
}

/** Each delivered birthday card, with its longest written entry. */
export function listCardExcerpts(
  database: Database,
  parameters: PeriodParameters,
): { id: string; recipientName: string; age: number | null; text: string | null; authorName: string | null }[] {
  return database.all(
    `SELECT cards.id, celebrant.name AS recipientName, age, excerpt.text,
       coalesce(signer.name, excerpt.signer_name, excerpt.guest_name) AS authorName
     FROM cards
     JOIN people AS celebrant ON celebrant.id = cards.recipient_person_id
     LEFT JOIN card_entries AS excerpt ON excerpt.seq = (SELECT seq FROM card_entries
       WHERE card_entries.card_id = cards.id AND card_entries.kind <> 'assistant' AND card_entries.text <> ''
         AND ${IS_CARD_ENTRY_VISIBLE}
       ORDER BY length(card_entries.text) DESC LIMIT 1)
     LEFT JOIN people AS signer ON signer.id = excerpt.author_person_id
     WHERE cards.family_id = :familyId AND delivers_at >= :startsAt AND delivers_at < :endsAt
       AND cards.status = 'delivered' AND cards.kind = 'birthday' AND ${IS_CARD_VISIBLE}
     ORDER BY delivers_at`,
    parameters,
  );
}

export function listNewProfiles(
  database: Database,
  parameters: PeriodParameters,
): { id: string; name: string; createdAt: string }[] {
  return database.all(
    `SELECT id, name, created_at AS createdAt FROM people
     WHERE family_id = :familyId AND kind IN ('member', 'child', 'pet') AND (kind <> 'member' OR user_id IS NOT NULL)
       AND created_at >= :startsAt AND created_at < :endsAt AND ${isUserVisible('user_id')}
     ORDER BY seq`,
    parameters,
  );
}

export function listLongestAnswers(
  database: Database,
  parameters: PeriodParameters & { rowLimit: number },
): { id: string; promptId: string; text: string; authorName: string; subjectName: string }[] {
  return database.all(
    `SELECT answers.id, prompt_id AS promptId, text, author.name AS authorName, subject.name AS subjectName
     FROM answers
     CROSS JOIN people AS author ON author.id = author_person_id
     CROSS JOIN people AS subject ON subject.id = subject_person_id
     WHERE answers.family_id = :familyId AND answers.created_at >= :startsAt AND answers.created_at < :endsAt
       AND text <> '' AND ${IS_ANSWER_VISIBLE}
     ORDER BY octet_length(text) DESC, answers.seq ${LIMIT_CLAUSE}`,
    parameters,
  );
}
