import type { Database } from '../database.js';

interface PersonReference {
  tableName: string;
  columnName: string;
  isCascading: number;
}

/** Tables whose rows say where a person stands in the family, and hold nothing that anyone wrote. */
const STRUCTURE_TABLES = ['relationships', 'guardians', 'gedcom_records', 'journal_reader_overrides'];

/** Every column with a foreign key to `people`, read from the schema so that a new table is never missed. */
function listPersonReferences(database: Database): PersonReference[] {
  return database.all(
    `SELECT tables.name AS tableName, keys."from" AS columnName, keys.on_delete = 'CASCADE' AS isCascading
     FROM sqlite_schema AS tables JOIN pragma_foreign_key_list(tables.name) AS keys
     WHERE tables.type = 'table' AND keys."table" = 'people'`,
  );
}

/** Those of these people whose deletion would take content with it. */
export function listPeopleWithContent(database: Database, personIds: string[]): Set<string> {
  const references = listPersonReferences(database).filter(
    ({ tableName, isCascading }) => isCascading && !STRUCTURE_TABLES.includes(tableName),
  );
  const parameters = { personIds: JSON.stringify(personIds) };
  return new Set(
    references.flatMap(({ tableName, columnName }) =>
      database.pluck<string>(
        `SELECT ${columnName} FROM ${tableName} WHERE ${columnName} IN (SELECT value FROM json_each(:personIds))`,
        parameters,
      ),
    ),
  );
}
