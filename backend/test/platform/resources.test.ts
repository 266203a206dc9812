import { describe, expect, it } from 'vitest';
import { findResourceScope } from '../../src/db/access/index.js';
import { listResourceTypes, listResourceTypesWith, RESOURCES } from '../../src/db/resources/index.js';
import { createDemoApp, listIds } from '../support/demoApp.js';
import { createTestApp } from '../support/testApp.js';

describe('RESOURCES', () => {
  it('has demo rows for every type, so that the authorization and secrecy tests reach it', async () => {
    const { app } = await createDemoApp();

    expect(listResourceTypes().filter((type) => listIds(app.database, RESOURCES[type].table).length === 0)).toEqual([]);
  });

  it('has a scope that SQLite can evaluate for every type', async () => {
    const { database } = await createTestApp();

    expect(listResourceTypes().flatMap((type) => findResourceScope(database, { type, id: 'missing' }) ?? [])).toEqual(
      [],
    );
  });

  it('names a mediaTrigger that deletes the attachments of its own type', async () => {
    const { database } = await createTestApp();

    const typesWithoutTrigger = listResourceTypesWith('mediaTrigger').filter((type) => {
      const { table, mediaTrigger } = RESOURCES[type];
      const [sql = ''] = database.pluck('SELECT sql FROM sqlite_schema WHERE name = :mediaTrigger', { mediaTrigger });
      const deletion = `DELETE FROM media_attachments WHERE resource_type = '${type}' AND resource_id = old.id`;
      return !sql.includes(`AFTER DELETE ON ${table} `) || !sql.includes(deletion);
    });

    expect(typesWithoutTrigger).toEqual([]);
  });

  it('has a search part for exactly the tables that have an FTS5 index', async () => {
    const { database } = await createTestApp();

    const expectedIndexes = listResourceTypesWith('search').map((type) => `${RESOURCES[type].table}_search`);

    expect(database.pluck(`SELECT name FROM pragma_table_list WHERE type = 'virtual'`).sort()).toEqual(
      expectedIndexes.sort(),
    );
  });
});
