import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { findImportContent } from '../../src/db/repositories/gedcomImports.js';
import { planImportRemoval } from '../../src/services/people/importRemoval.js';
import { migrateRows } from '../support/releasedSchema.js';

/** An import of Ida, her father Karl and her mother Rosa, with Ida matched to nobody. */
const IMPORT_SQL = `
  INSERT INTO gedcom_imports (id, family_id, committed_at) VALUES ('import', 'family', '2027-02-01T00:00:00.000Z');
  INSERT INTO people (id, family_id, kind, name, birth_date, created_at) VALUES
    ('ida', 'family', 'placeholder', 'Ida', '1960', ''), ('karl', 'family', 'placeholder', 'Karl', NULL, ''),
    ('rosa', 'family', 'placeholder', 'Rosa', NULL, '');
  INSERT INTO gedcom_records VALUES
    ('import', '@I1@ Ida 1960', 'ida', 1), ('import', '@I2@ Karl ', 'karl', 1), ('import', '@I3@ Rosa ', 'rosa', 1);
  INSERT INTO relationships (id, family_id, type, from_person_id, to_person_id, created_at) VALUES
    ('1', 'family', 'parent', 'karl', 'ida', ''), ('2', 'family', 'parent', 'rosa', 'karl', '');
  INSERT INTO gedcom_edges VALUES ('1', 'import'), ('2', 'import');`;

function listRemovals(changeSql) {
  const batches = [...planImportRemoval(migrateRows(IMPORT_SQL + changeSql), 'import')];
  return batches.flatMap((batch) => [
    ...batch.removedPeople.map(({ name }) => name),
    ...batch.removedLinks.map(({ id }) => id),
  ]);
}

describe('undoing an import of 1.2.0', () => {
  it.each([
    ['nothing changed', '', ['Ida', 'Karl', 'Rosa']],
    ['a corrected name', "UPDATE people SET name = 'Carl' WHERE id = 'karl'", ['Ida', 'Rosa']],
    ['a corrected birth date', "UPDATE people SET birth_date = '1961' WHERE id = 'ida'", ['Karl', 'Rosa']],
    [
      'an edit with an idempotency record',
      `INSERT INTO idempotency_records VALUES ('ann', 'key', '', 200, '{"id":"rosa"}', '')`,
      ['Ida', 'Karl'],
    ],
    ['two merged people', "UPDATE gedcom_records SET is_added = 0 WHERE person_id <> 'rosa'", ['Rosa']],
    [
      'a person who joined',
      "DELETE FROM people WHERE id = 'dan'; UPDATE people SET user_id = 'dan' WHERE id = 'ida'",
      ['Rosa'],
    ],
  ])('removes only the untouched rows after %s', (_title, changeSql, expectedRemovals) => {
    expect(listRemovals(changeSql)).toEqual(expectedRemovals);
  });
});

describe('an "Unknown parent" of 1.2.0', () => {
  it('gets is_unknown_parent', () => {
    const database = migrateRows(
      "INSERT INTO people (id, family_id, kind, name, created_at) VALUES ('unknown', 'family', 'placeholder', 'Unknown parent', '')",
    );

    expect(database.pluck('SELECT id FROM people WHERE is_unknown_parent')).toEqual(['unknown']);
  });
});

describe('a preview of 1.2.0', () => {
  it('keeps its parsed file', () => {
    const database = migrateRows(
      `INSERT INTO gedcom_imports (id, family_id, content) VALUES ('import', 'family', '{"people":["Søren"]}')`,
    );

    expect(String(gunzipSync(findImportContent(database, 'import')))).toBe('{"people":["Søren"]}');
  });
});
