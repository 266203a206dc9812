import { cpSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '../../src/db/database.js';
import { applyMigrations } from '../../src/db/migrations.js';
import { createTemporaryDirectory } from './directories.js';

const MEMBER_NAMES = ['ann', 'ben', 'cleo', 'dan'];

/** Runs `sql` on the schema of 1.2.0, with a family of `MEMBER_NAMES` as user and person ids, and then migrates. */
export function migrateRows(sql) {
  const directory = createTemporaryDirectory();
  const isReleased = (path) => !path.endsWith('.sql') || basename(path) < '131';
  cpSync(fileURLToPath(new URL('../../migrations', import.meta.url)), directory, {
    recursive: true,
    filter: isReleased,
  });
  const database = openDatabase(':memory:');
  applyMigrations(database, directory);
  database.connection.exec(`
    CREATE TEMP TABLE names AS SELECT value AS name FROM json_each('${JSON.stringify(MEMBER_NAMES)}');
    INSERT INTO families (id, name, created_at) VALUES ('family', 'Family', '');
    INSERT INTO credentials (id) SELECT name FROM names;
    INSERT INTO users (id, auth_id, email, time_zone, created_at) SELECT name, name, name, 'UTC', '' FROM names;
    INSERT INTO people (id, family_id, user_id, kind, name, created_at)
      SELECT name, 'family', name, 'member', name, '2027-01-01T00:00:00.000Z' FROM names;
    ${sql}`);
  applyMigrations(database);
  return database;
}
