import type { Database } from '../database.js';

// The rows that a merge cannot simply point at the kept person.

interface MergePair {
  duplicateId: string;
  keptId: string;
}

/** The duplicate's partner edges that join the pair, or that repeat one of the kept person's in either direction. */
export function deleteRedundantPartnerEdges(database: Database, pair: MergePair): void {
  database.run(
    `WITH partners (id) AS (
       SELECT :keptId
       UNION SELECT to_person_id FROM relationships WHERE from_person_id = :keptId AND type = 'partner'
       UNION SELECT from_person_id FROM relationships WHERE to_person_id = :keptId AND type = 'partner')
     DELETE FROM relationships WHERE type = 'partner' AND (
       (from_person_id = :duplicateId AND to_person_id IN partners)
       OR (to_person_id = :duplicateId AND from_person_id IN partners))`,
    pair,
  );
}

/** Such an invite would hand over the kept person, which its sender may have no right to. */
export function revokeHandoverInvites(database: Database, personId: string): void {
  database.run(
    `UPDATE invites SET status = 'revoked'
     WHERE related_person_id = :personId AND relation_type = 'self' AND status = 'pending'`,
    { personId },
  );
}

/** A person has one undelivered card at most. */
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

/** Where both have a chapter on one theme, the kept one holds the duplicate's sections as left out, with their edits. */
export function moveSectionsToKeptChapters(database: Database, pair: MergePair): void {
  database.run(
    `UPDATE biography_sections SET chapter_id = kept.id, is_included = 0
     FROM biography_chapters AS duplicate JOIN biography_chapters AS kept USING (theme)
     WHERE chapter_id = duplicate.id AND duplicate.person_id = :duplicateId AND kept.person_id = :keptId`,
    pair,
  );
}

export function movePhotoIfMissing(database: Database, pair: MergePair): void {
  database.run(
    `INSERT OR IGNORE INTO media_attachments (resource_type, resource_id, position, media_id)
     SELECT resource_type, :keptId, position, media_id FROM media_attachments
     WHERE resource_type = 'person' AND resource_id = :duplicateId`,
    pair,
  );
}
