import type { Database } from '../database.js';

interface PersonReference {
  tableName: string;
  columnName: string;
  isCascading: number;
}

/** Tables whose rows only reference a person and contain no user content. */
const LINK_TABLES = [
  ...['profile_offers', 'invite_parent_links'],
  ...['relationships', 'guardians', 'suspended_guardians', 'invites', 'gedcom_records', 'access_grants'],
  ...['event_guests', 'rsvps', 'trip_travellers', 'trip_item_people'],
];

/** For tables where only some rows are content. */
const CONTENT_CONDITIONS: Record<string, string> = {
  cards: "EXISTS (SELECT 1 FROM card_entries WHERE card_id = cards.id AND kind <> 'assistant')",
  biography_chapters: 'EXISTS (SELECT 1 FROM biography_sections WHERE chapter_id = biography_chapters.id)',
};

/** Every column with a foreign key to `people`, read from the schema so that a new table is never missed. */
function listPersonReferences(database: Database): PersonReference[] {
  return database.all(
    `SELECT tables.name AS tableName, keys."from" AS columnName, keys.on_delete = 'CASCADE' AS isCascading
     FROM sqlite_schema AS tables JOIN pragma_foreign_key_list(tables.name) AS keys
     WHERE tables.type = 'table' AND keys."table" = 'people'`,
  );
}

/** The subset of `personIds` whose deletion would cascade to user content. */
export function listPeopleWithContent(database: Database, personIds: string[]): Set<string> {
  const references = listPersonReferences(database).filter(
    ({ tableName, isCascading }) => isCascading && !LINK_TABLES.includes(tableName),
  );
  const parameters = { personIds: JSON.stringify(personIds) };
  return new Set(
    references.flatMap(({ tableName, columnName }) =>
      database.pluck<string>(
        `SELECT ${columnName} FROM ${tableName} WHERE ${columnName} IN (SELECT value FROM json_each(:personIds))
           AND ${CONTENT_CONDITIONS[tableName] ?? 'TRUE'}`,
        parameters,
      ),
    ),
  );
}

/**
 * Updates every foreign key from `duplicateId` to `keptId`. A row that would violate a unique constraint is left
 * unchanged.
 */
export function movePersonReferences(database: Database, pair: { duplicateId: string; keptId: string }): void {
  for (const { tableName, columnName } of listPersonReferences(database)) {
    database.run(`UPDATE OR IGNORE ${tableName} SET ${columnName} = :keptId WHERE ${columnName} = :duplicateId`, pair);
  }
}

export function hasSignedCards(database: Database, personId: string): boolean {
  const sql = `SELECT 1 FROM cards WHERE recipient_person_id = :personId AND ${CONTENT_CONDITIONS.cards}`;
  return database.get(sql, { personId }) !== undefined;
}

/** A placeholder is neither a guest nor a traveller, but keeps those rows of the account or the child that it was. */
export function deletePlaceholderParticipation(database: Database, personId: string): void {
  for (const tableName of ['event_guests', 'trip_travellers']) {
    database.run(
      `DELETE FROM ${tableName} WHERE person_id = (SELECT id FROM people WHERE id = :personId AND kind = 'placeholder')`,
      { personId },
    );
  }
}
