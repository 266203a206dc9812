import type { Database } from '../database.js';

// The statements in this file handle the rows that `movePersonReferences` cannot reassign to `keptId`.

interface MergePair {
  duplicateId: string;
  keptId: string;
}

/**
 * After a merge, a 'self' invite for `personId` would link the kept person, which its inviter may not be authorized
 * for.
 */
export function revokeHandoverInvites(database: Database, personId: string): void {
  database.run(
    `UPDATE invites SET status = 'revoked'
     WHERE related_person_id = :personId AND relation_type = 'self' AND status = 'pending'`,
    { personId },
  );
}

/** Moves the entries instead of the card, because a person has at most one undelivered card. */
export function moveUndeliveredCardEntries(database: Database, pair: MergePair): void {
  database.run(
    `UPDATE card_entries SET card_id = kept.id FROM cards AS duplicate, cards AS kept
     WHERE card_id = duplicate.id AND card_entries.kind <> 'assistant'
       AND duplicate.recipient_person_id = :duplicateId AND duplicate.status IN ('scheduled', 'open', 'suspended')
       AND kept.recipient_person_id = :keptId AND kept.status IN ('scheduled', 'open', 'suspended')`,
    pair,
  );
}

export function deleteUnsignedCards(database: Database, personId: string): void {
  database.run(
    `DELETE FROM cards WHERE recipient_person_id = :personId
       AND NOT EXISTS (SELECT 1 FROM card_entries WHERE card_id = cards.id AND kind <> 'assistant')`,
    { personId },
  );
}

export function returnChaptersToDraft(database: Database, personId: string): void {
  database.run('UPDATE biography_chapters SET is_in_review = 0, revision = revision + 1 WHERE person_id = :personId', {
    personId,
  });
}

/**
 * For a theme on which both have a chapter, moves the sections of `duplicateId`, excluded and with their edits, to the
 * chapter of `keptId`.
 */
export function moveSectionsToKeptChapters(database: Database, pair: MergePair): void {
  database.run(
    `UPDATE biography_sections SET chapter_id = kept.id, is_included = 0
     FROM biography_chapters AS duplicate JOIN biography_chapters AS kept USING (theme)
     WHERE chapter_id = duplicate.id AND duplicate.person_id = :duplicateId AND kept.person_id = :keptId`,
    pair,
  );
}
