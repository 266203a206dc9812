import { describe, expect, it } from 'vitest';
import { migrateRows } from '../support/releasedSchema.js';

describe('a descendants journal of 1.2.0', () => {
  const JOURNAL_SQL = `
    INSERT INTO people (id, family_id, kind, name, is_deceased, created_at) VALUES ('late', 'family', 'placeholder', 'Late', 1, '');
    INSERT INTO relationships (id, family_id, type, from_person_id, to_person_id, created_at) VALUES
      ('1', 'family', 'parent', 'ann', 'late', ''), ('2', 'family', 'parent', 'late', 'ben', ''),
      ('3', 'family', 'parent', 'ann', 'cleo', '');
    INSERT INTO journals VALUES (1, 'journal', 'family', 'ann', 'ann', 'Title', 'descendants', 'blank', 1, 0, '', '', '', '');`;

  it.each([
    ['', ['ben', 'cleo']],
    [`INSERT INTO journal_ignored_edges VALUES ('journal', '3')`, ['ben']],
    [`INSERT INTO journal_reader_overrides VALUES ('journal', 'ben', 0), ('journal', 'dan', 1)`, ['cleo', 'dan']],
  ])('with the exceptions "%s" has the readers %j', (exceptionSql, expected) => {
    const database = migrateRows(JOURNAL_SQL + exceptionSql);

    expect(database.pluck(`SELECT person_id FROM access_grants WHERE status = 'approved' ORDER BY 1`)).toEqual(
      expected,
    );
  });
});

describe('a death report of 1.2.0', () => {
  const REPORT_SQL = `INSERT INTO death_reports VALUES ('ann', 'ben', 'cleo', '2027', 'hash', '2027-01-20T00:00:00.000Z');`;

  it('keeps its confirmer, its time and its mailed link', () => {
    const database = migrateRows(REPORT_SQL);

    expect(
      database.all('SELECT * FROM death_reports JOIN death_report_tokens ON death_report_id = person_id'),
    ).toMatchObject([{ confirmer_id: 'cleo', reported_at: '2027-01-13T00:00:00.000Z', token_hash: 'hash' }]);
  });

  it('loses a confirmer whom the reporter had just invited', () => {
    const database = migrateRows(`${REPORT_SQL}
      INSERT INTO invites VALUES (1, 'invite', 'family', 'ben', NULL, 'hash', 'self', 'cleo', 'accepted', '', '2027-01-10T00:00:00.000Z')`);

    expect(database.pluck('SELECT confirmer_id FROM death_reports')).toEqual([null]);
  });

  it.each([
    ['ben', ['ben']],
    ['ann', []],
  ])('with the reporter %s marks the admin roles of %j as inherited', (reporterId, expected) => {
    const database = migrateRows(`
      INSERT INTO death_reports VALUES ('dan', '${reporterId}', NULL, '2027', 'hash', '2027-01-20T00:00:00.000Z');
      UPDATE people SET kind = 'memorial' WHERE id = 'dan';
      UPDATE people SET is_admin = 1 WHERE id IN ('dan', '${reporterId}')`);

    expect(database.pluck(`SELECT id FROM people WHERE admin_death_report_id = 'dan'`)).toEqual(expected);
  });

  it('makes the guardianships that it passed on provisional', () => {
    const database = migrateRows(`${REPORT_SQL}
      UPDATE people SET kind = 'memorial' WHERE id = 'ann';
      INSERT INTO people (id, family_id, kind, name, created_at) VALUES ('child', 'family', 'child', 'Child', '');
      INSERT INTO guardians (person_id, user_id) VALUES ('child', 'ann'), ('ann', 'ben'), ('child', 'ben')`);

    expect(database.all('SELECT * FROM guardians WHERE provisional_until IS NOT NULL')).toMatchObject([
      { person_id: 'child', user_id: 'ben', death_report_id: 'ann' },
    ]);
  });
});

describe('an event of 1.2.0', () => {
  it.each([
    ['ben', ['event']],
    ['ann', []],
  ])('hosted by %s after ben has left enqueues appointHostJob for %j', (hostId, expected) => {
    const database = migrateRows(`
      INSERT INTO events VALUES (1, 'event', 'family', NULL, 'Picnic', '', '', '', '', 'UTC', 0, '', '', 'all', 0, 0, '', '');
      INSERT INTO event_hosts (event_id, user_id) VALUES ('event', '${hostId}');
      UPDATE people SET former_user_id = user_id, user_id = NULL WHERE id = 'ben'`);

    expect(database.pluck(`SELECT payload ->> 'eventId' FROM jobs WHERE type = 'event.appointHost'`)).toEqual(expected);
  });
});

describe('a child’s chapter of 1.2.0', () => {
  it.each([
    [1, []],
    [2, ['ann', 'ben']],
  ])('at revision %i has the editors %j', (revision, expected) => {
    const database = migrateRows(`
      INSERT INTO people (id, family_id, kind, name, created_at) VALUES ('child', 'family', 'child', 'Child', '');
      INSERT INTO guardians (person_id, user_id) VALUES ('child', 'ann'), ('child', 'ben');
      INSERT INTO biography_chapters VALUES ('chapter', 'child', 'childhood', 'Title', ${revision}, 0)`);

    expect(database.pluck(`SELECT user_id FROM chapter_editors WHERE chapter_id = 'chapter' ORDER BY 1`)).toEqual(
      expected,
    );
  });
});
