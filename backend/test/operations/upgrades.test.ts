import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { DEMO_PASSWORD } from '../../dev/demo/logins.js';
import { canView } from '../../src/db/access/index.js';
import { openDatabase } from '../../src/db/database.js';
import { applyMigrations } from '../../src/db/migrations.js';
import { buildMatchExpression } from '../../src/db/searchTerms.js';
import { listTables } from '../support/demoApp.js';
import { createTemporaryDirectory } from '../support/directories.js';
import { createTestApp } from '../support/testApp.js';

const RELEASES_URL = new URL('./releases/', import.meta.url);

function openRelease(fileName) {
  const path = join(createTemporaryDirectory(), 'linden.sqlite');
  writeFileSync(path, gunzipSync(readFileSync(new URL(fileName, RELEASES_URL))));
  return openDatabase(path);
}

const describeSchema = (database) =>
  database.pluck('SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name');

describe.each(readdirSync(RELEASES_URL))('the database of release %s', (fileName) => {
  it('keeps every value of every row through the migrations', () => {
    const database = openRelease(fileName);
    const hasRows = (table) => database.get(`SELECT 1 FROM ${table}`) !== undefined;
    const releasedTables = listTables(database)
      .filter(hasRows)
      .map((table) => {
        const columns = database.pluck(`SELECT '"' || name || '"' FROM pragma_table_info(:table)`, { table });
        return { table, sql: `SELECT ${columns.join()} FROM ${table}` };
      });
    const listRows = () =>
      releasedTables.flatMap(({ table, sql }) => database.all(sql).map((row) => table + JSON.stringify(row)));
    const rowsBefore = listRows();

    applyMigrations(database);

    const rowsAfter = new Set(listRows());
    expect(rowsBefore.length).toBeGreaterThan(500);
    expect(rowsBefore.filter((row) => !rowsAfter.has(row))).toEqual([]);
    expect(database.connection.pragma('foreign_key_check')).toEqual([]);
  });

  it('ends with the schema of a new database, so no released migration was edited', () => {
    const databases = [openRelease(fileName), openDatabase(':memory:')];

    databases.forEach((database) => applyMigrations(database));

    expect(describeSchema(databases[0])).toEqual(describeSchema(databases[1]));
  });

  it('has every post and message in the search index', () => {
    const database = openRelease(fileName);

    applyMigrations(database);

    const rows = database.all(
      `SELECT 'posts' AS tableName, seq, family_id AS familyId, text FROM posts WHERE text <> '' UNION ALL
       SELECT 'messages', seq, family_id, text FROM messages JOIN conversations ON conversations.id = conversation_id
       WHERE text <> ''`,
    );
    const isFound = ({ tableName, seq, familyId, text }) =>
      database
        .pluck(`SELECT rowid FROM ${tableName}_search(:match)`, { match: buildMatchExpression(familyId, [text]) })
        .includes(seq);
    expect(rows.length).toBeGreaterThan(10);
    expect(rows.filter((row) => !isFound(row))).toEqual([]);
  });

  it('has no word left in the search indexes once its family is deleted', () => {
    const database = openRelease(fileName);
    applyMigrations(database);

    database.run('DELETE FROM families');

    const indexes = database.pluck(`SELECT name FROM pragma_table_list WHERE type = 'virtual'`);
    const terms = indexes.flatMap((index) => {
      database.connection.exec(`CREATE VIRTUAL TABLE ${index}_terms USING fts5vocab (${index}, row)`);
      return database.pluck(`SELECT term FROM ${index}_terms`);
    });
    expect([indexes.length, terms]).toEqual([8, []]);
  });

  it('lets a member sign in and read the feed', async () => {
    const database = openRelease(fileName);
    applyMigrations(database);
    const app = await createTestApp({ overrides: { database } });

    const { body: session } = await app.anonymous.post('/api/auth/sign-in', {
      email: 'emma@example.com',
      password: DEMO_PASSWORD,
    });
    const client = app.createClient(session.token);
    const { body: account } = await client.get('/api/account');

    expect(
      (await client.get(`/api/families/${account.memberships[0].familyId}/posts`)).body.items.length,
    ).toBeGreaterThan(5);
  });
});

describe('a report stored by release 1.0.0', () => {
  it('is kept by the migrations', () => {
    const database = openRelease('1.0.0.sqlite.gz');
    database.run(`INSERT INTO reports (id, family_id, reporter_id, reported_user_id, resource_type, resource_id, reason, created_at)
      SELECT 'report', family_id, author_id, author_id, 'post', id, 'Unkind', created_at FROM posts LIMIT 1`);
    const expectedRows = database.all('SELECT * FROM reports');

    applyMigrations(database);

    expect(database.all('SELECT * FROM reports')).toEqual(expectedRows);
  });
});

describe('an account deletion that release 1.2.0 left unfinished', () => {
  it('keeps the account’s posts hidden after the migrations', () => {
    const database = openRelease('1.2.0.sqlite.gz');
    const post = database.get(`SELECT id, author_id AS authorId FROM posts WHERE audience = 'all'`);
    const viewerId = database.get(
      `SELECT user_id AS id FROM people WHERE user_id <> :authorId AND family_id = (SELECT family_id FROM posts WHERE id = :id)`,
      post,
    ).id;
    database.run('UPDATE users SET is_deleted = 1 WHERE id = :authorId', post);
    database.run('INSERT INTO blocks (blocker_id, blocked_id) VALUES (:authorId, :viewerId)', { ...post, viewerId });

    applyMigrations(database);

    expect(canView(database, viewerId, { type: 'post', id: post.id })).toBe(false);
  });
});

describe('an idempotency record stored by release 1.2.0', () => {
  it('keeps its result id and loses its response', () => {
    const database = openRelease('1.2.0.sqlite.gz');
    database.run(`INSERT INTO idempotency_records
      SELECT id, 'key', 'hash', 200, '{"id":"post","text":"Secret"}', created_at FROM users LIMIT 1`);

    applyMigrations(database);

    expect(database.all('SELECT * FROM idempotency_records')).toEqual([
      {
        user_id: expect.any(String),
        key: 'key',
        request_hash: 'hash',
        result_id: 'post',
        created_at: expect.any(String),
      },
    ]);
  });
});
