import type { Database } from '../database.js';
import { repeatUntilUnchanged, type Steps } from '../timeSlices.js';

/** Changes one row per step, because its deletion can cascade to many rows and to their search terms. */
function* repeatStatement(database: Database, sql: string, id: string): Steps {
  yield* repeatUntilUnchanged(() => database.run(`${sql} LIMIT 1`, { id }));
}

/**
 * Deletes the rows that reference `id` in `parentTable` with ON DELETE CASCADE, except in `skippedTables`. Reads the
 * foreign keys from the schema.
 */
function* deleteDependentRows(
  database: Database,
  parentTable: string,
  id: string,
  skippedTables: string[] = [],
): Steps {
  const references = database.all<{ tableName: string; columnName: string }>(
    `SELECT tables.name AS tableName, keys."from" AS columnName
     FROM sqlite_schema AS tables JOIN pragma_foreign_key_list(tables.name) AS keys
     WHERE tables.type = 'table' AND keys."table" = :parentTable AND keys.on_delete = 'CASCADE'`,
    { parentTable },
  );
  for (const { tableName, columnName } of references) {
    if (skippedTables.includes(tableName)) continue;
    yield* repeatStatement(database, `DELETE FROM ${tableName} WHERE ${columnName} = :id`, id);
  }
}

/** `removeUnusedMedia` deletes the files of the detached rows. */
function* detachOwnedMedia(database: Database, userId: string): Steps {
  for (const mediaId of database.pluck<string>('SELECT id FROM media WHERE owner_id = :userId', { userId })) {
    database.run('DELETE FROM media_attachments WHERE media_id = :mediaId', { mediaId });
    database.run(`UPDATE media SET state = 'detached', owner_id = NULL WHERE id = :mediaId`, { mediaId });
    yield;
  }
}

export function* deleteUserRows(database: Database, userId: string): Steps {
  yield* detachOwnedMedia(database, userId);
  yield* deleteDependentRows(database, 'users', userId);
  yield* repeatStatement(database, 'UPDATE relationships SET created_by = NULL WHERE created_by = :id', userId);
  const [authId] = database.pluck<string>('DELETE FROM users WHERE id = :userId RETURNING auth_id', { userId });
  database.run('DELETE FROM credentials WHERE id = :authId', { authId: authId ?? null });
}

export function* deleteFamilyRows(database: Database, familyId: string): Steps {
  // A card's guest token needs no session, so `cards` is deleted first.
  yield* repeatStatement(database, 'DELETE FROM cards WHERE family_id = :id', familyId);
  yield* repeatStatement(
    database,
    'DELETE FROM messages WHERE conversation_id IN (SELECT id FROM conversations WHERE family_id = :id)',
    familyId,
  );
  // A row of `people` or `gedcom_imports` can have thousands of dependent rows, so those are deleted before it.
  yield* deleteDependentRows(database, 'families', familyId, ['people', 'gedcom_imports']);
  yield* repeatStatement(database, 'DELETE FROM people WHERE family_id = :id', familyId);
  database.run('DELETE FROM families WHERE id = :familyId', { familyId });
}
