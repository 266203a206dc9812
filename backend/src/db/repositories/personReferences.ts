import type { Database } from '../database.js';

interface PersonReference {
  tableName: string;
  columnName: string;
  isCascading: number;
}

/** Rows that describe a person's position in the family, and hold nothing that anyone wrote. */
const STRUCTURE_TABLES = ['relationships', 'guardians'];

/** Every column with a foreign key to `people`, read from the schema so that a new table is never missed. */
function listPersonReferences(database: Database): PersonReference[] {
  return database.all(
    `SELECT tables.name AS tableName, keys."from" AS columnName, keys.on_delete = 'CASCADE' AS isCascading
     FROM sqlite_schema AS tables JOIN pragma_foreign_key_list(tables.name) AS keys
     WHERE tables.type = 'table' AND keys."table" = 'people'`,
  );
}

/** True when deleting the person would delete something other than their position in the family. */
export function hasPersonContent(database: Database, personId: string): boolean {
  return listPersonReferences(database)
    .filter(({ tableName, isCascading }) => isCascading && !STRUCTURE_TABLES.includes(tableName))
    .some(({ tableName, columnName }) =>
      database.get(`SELECT 1 FROM ${tableName} WHERE ${columnName} = :personId`, { personId }),
    );
}
