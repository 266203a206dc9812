import { describe, expect, it, vi } from 'vitest';
import { listIds, listTables, seedDemoFamily } from '../support/demoApp.js';
import { listReadRequests, sendRequest } from '../support/operations.js';
import { createTestApp } from '../support/testApp.js';

function listScannedTables(connection, sql, tables) {
  const parameters = Object.fromEntries([...sql.matchAll(/:(\w+)/g)].map(([, name]) => [name, null]));
  const steps = connection.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(parameters);
  // The plan names a table by its alias, and a subquery's alias can look like a table.
  const resolveAlias = (name) => new RegExp(`(?:FROM|JOIN) (\\w+) AS ${name}\\b`).exec(sql)?.[1] ?? name;
  // Building an automatic index reads the whole table too.
  const scannedNames = steps.flatMap(({ detail }) => /^(?:SCAN|SEARCH(?=.* AUTOMATIC )) (\w+)/.exec(detail)?.[1] ?? []);
  return scannedNames.map(resolveAlias).filter((name) => tables.includes(name));
}

const listCalledStatements = (spies) => spies.flatMap((spy) => spy.mock.calls.map(([sql]) => sql));

describe('query plans', () => {
  it('scan no whole table for any read operation, or any write that makes the demo', { timeout: 300_000 }, async () => {
    const app = await createTestApp({ now: null });
    const spies = ['get', 'all', 'pluck', 'run'].map((method) => vi.spyOn(app.database, method));
    const emma = await seedDemoFamily(app);
    const statements = new Set(listCalledStatements(spies));
    const requests = listReadRequests((table) => listIds(app.database, table).slice(0, 3));
    const tables = listTables(app.database);
    spies.forEach((spy) => spy.mockClear());

    for (const { operation, request } of requests) await sendRequest(emma, operation, request);

    listCalledStatements(spies).forEach((sql) => statements.add(sql));
    const scans = [...statements].flatMap((sql) =>
      listScannedTables(app.database.connection, sql, tables).map((table) => `${table}: ${sql.slice(0, 200)}`),
    );
    expect([...statements].filter((sql) => sql.includes(':rowLimit')).length).toBeGreaterThan(5);
    expect(scans).toEqual([]);
  });

  it('have an index for every foreign key, so that a deletion scans nothing', async () => {
    const { database } = await createTestApp();

    const unindexedKeys = database.pluck(
      `SELECT tables.name || '.' || keys."from" FROM pragma_table_list AS tables, pragma_foreign_key_list(tables.name) AS keys
       WHERE NOT EXISTS (SELECT 1 FROM pragma_index_list(tables.name) AS indexes, pragma_index_info(indexes.name) AS columns
                         WHERE columns.seqno = 0 AND columns.name = keys."from")`,
    );

    expect(unindexedKeys).toEqual([]);
  });
});
