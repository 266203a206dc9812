import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { openDatabase } from '../../src/db/database.js';
import { applyMigrations } from '../../src/db/migrations.js';
import { createTemporaryDirectory } from '../support/directories.js';
import { createTestApp, createTestFamily } from '../support/testApp.js';

const PARENT_AND_CHILD_SQL = `CREATE TABLE parents (id TEXT PRIMARY KEY);
  CREATE TABLE children (parent_id TEXT REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES ('parent'); INSERT INTO children VALUES ('parent');`;

function createMigrationDirectory(...statements) {
  const directory = createTemporaryDirectory();
  statements.forEach((sql, index) => writeFileSync(join(directory, `${index}.sql`), sql));
  return directory;
}

describe('applyMigrations', () => {
  it('keeps the child rows when a migration rebuilds their parent table', () => {
    const directory = createMigrationDirectory(
      PARENT_AND_CHILD_SQL,
      `CREATE TABLE new_parents (id TEXT PRIMARY KEY); INSERT INTO new_parents SELECT id FROM parents;
       DROP TABLE parents; ALTER TABLE new_parents RENAME TO parents;`,
    );
    const database = openDatabase(':memory:');

    applyMigrations(database, directory);

    expect(database.pluck('SELECT parent_id FROM children')).toEqual(['parent']);
  });

  it('rolls back a migration that fails foreign_key_check', () => {
    const directory = createMigrationDirectory(PARENT_AND_CHILD_SQL, 'DELETE FROM parents');
    const database = openDatabase(':memory:');

    expect(() => applyMigrations(database, directory)).toThrow('"children" without its row in "parents"');
    expect(database.pluck('SELECT id FROM parents')).toEqual(['parent']);
  });

  it('leaves foreign_keys on', () => {
    const database = openDatabase(':memory:');

    applyMigrations(database, createMigrationDirectory(PARENT_AND_CHILD_SQL));

    expect(database.connection.pragma('foreign_keys', { simple: true })).toBe(1);
  });
});

describe('the database', () => {
  it('uses WAL with full synchronization and foreign keys', () => {
    const { connection } = openDatabase(join(createTemporaryDirectory(), 'test.sqlite'));

    const values = ['journal_mode', 'synchronous', 'foreign_keys'].map((name) =>
      connection.pragma(name, { simple: true }),
    );

    expect(values).toEqual(['wal', 2, 1]);
  });

  it('returns rows and first columns from the same SQL text, in any order', () => {
    const database = openDatabase(':memory:');
    const sql = "SELECT 1 AS id, 'Ann' AS name";

    const results = [database.pluck(sql), database.all(sql), database.pluck(sql), database.get(sql)];

    expect(results).toEqual([[1], [{ id: 1, name: 'Ann' }], [1], { id: 1, name: 'Ann' }]);
  });

  it('has only STRICT tables', async () => {
    const { database } = await createTestApp();

    expect(
      database.pluck(
        `SELECT name FROM pragma_table_list WHERE type = 'table' AND NOT strict AND name NOT LIKE 'sqlite_%'`,
      ),
    ).toEqual([]);
  });

  it('rolls back every statement of a failed migration', () => {
    const directory = createMigrationDirectory('CREATE TABLE first (id TEXT); NOT SQL;');
    const database = openDatabase(':memory:');

    expect(() => applyMigrations(database, directory)).toThrow('syntax error');
    expect(database.get(`SELECT 1 FROM sqlite_schema WHERE name = 'first'`)).toBeUndefined();
  });

  it('is refused when it is newer than the server', async () => {
    const { database } = await createTestApp();
    database.run(`INSERT INTO schema_migrations (name) VALUES ('999_future.sql')`);

    expect(() => applyMigrations(database)).toThrow('newer than this server');
  });

  it('stores nothing when a write fails with STORAGE_FULL', async () => {
    const { app, ann, familyPath } = await createTestFamily({ config: { logLevel: 'silent' } });
    const { connection } = app.database;
    connection.pragma(`max_page_count = ${connection.pragma('page_count', { simple: true })}`);

    const response = await ann.post(`${familyPath}/posts`, { text: '🌳'.repeat(5000), audience: 'all' });

    expect(response.body.code).toBe('STORAGE_FULL');
    expect((await ann.get(`${familyPath}/posts`)).body.items).toEqual([]);
  });
});
