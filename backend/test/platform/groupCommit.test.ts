import { describe, expect, it } from 'vitest';
import { openDatabase } from '../../src/db/database.js';
import { createGroupCommit } from '../../src/db/groupCommit.js';

/** Starts one write for each value in the same turn, and resolves to their outcomes and the stored rows. */
async function insertTogether(values, maxPageCount = 1000) {
  const database = openDatabase(':memory:');
  database.connection.exec(`CREATE TABLE notes (text TEXT NOT NULL); PRAGMA max_page_count = ${maxPageCount}`);
  const commit = createGroupCommit(database);
  const outcomes = await Promise.allSettled(
    values.map((text) => commit(() => database.run('INSERT INTO notes VALUES (:text)', { text }))),
  );
  return {
    acknowledged: values.filter((_value, index) => outcomes[index].status === 'fulfilled'),
    stored: database.pluck('SELECT text FROM notes'),
  };
}

describe('group commit', () => {
  it('keeps the other writes when one is refused', async () => {
    expect(await insertTogether(['first', null, 'third'])).toEqual({
      acknowledged: ['first', 'third'],
      stored: ['first', 'third'],
    });
  });

  it('acknowledges exactly what is stored when the disk fills up', async () => {
    const { acknowledged, stored } = await insertTogether(['first', 'x'.repeat(100_000), 'third'], 2);

    expect(acknowledged).toEqual(stored);
  });
});
