import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ApiError } from '../../src/errors.js';
import { findCycleEdges } from '../../src/services/gedcom/cycles.js';
import { parseGedcomFile } from '../../src/services/gedcom/parse.js';
import { SMALL_FAMILY_FILE } from './support.js';

const pointer = fc.constantFrom('@I1@', '@I2@', '@I3@', '@F1@', '@F2@', '@VOID@', '@@', '@');
const tag = fc.constantFrom(
  ...'INDI FAM NAME GIVN SURN BIRT DEAT DATE HUSB WIFE CHIL FAMC MARR DIV CONC CONT CHAR HEAD TRLR'.split(' '),
);
const value = fc.oneof(pointer, fc.constantFrom('ANSEL', 'UNICODE', '1 JAN 1900', '/'), fc.string({ unit: 'binary' }));
const line = fc
  .tuple(
    fc.constantFrom('0', '1', '1', '2', '3', '01', '99', ''),
    fc.option(pointer, { freq: 2 }),
    tag,
    fc.option(value),
  )
  .map((fields) => fields.filter((field) => field !== null).join(' '));

const fileWithInsertedLines = fc.array(fc.tuple(fc.nat(), line), { maxLength: 30 }).map((insertions) => {
  const lines = SMALL_FAMILY_FILE.split('\n');
  for (const [index, text] of insertions) lines.splice(index % lines.length, 0, text);
  return Buffer.from(lines.join('\n'));
});

const fileWithChangedBytes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 20 }).map((changes) => {
  const bytes = Buffer.from(SMALL_FAMILY_FILE);
  for (const [index, byte] of changes) bytes[index % bytes.length] = byte;
  return bytes;
});

function isValidTree({ people, edges }) {
  return (
    people.every(({ name }) => name.trim() !== '') &&
    edges.every(({ from, to }) => from !== to && people[from] && people[to]) &&
    findCycleEdges(edges.filter(({ type }) => type === 'parent')).size === 0
  );
}

describe('a damaged GEDCOM file', () => {
  it.each([
    ['inserted lines', fileWithInsertedLines],
    ['changed bytes', fileWithChangedBytes],
  ])('with %s gives a valid tree or a refusal', async (_title, files) => {
    await fc.assert(
      fc.asyncProperty(files, async (file) => {
        const result = await parseGedcomFile({ file, currentYear: 2027, unknownName: 'Unknown' }).catch(
          (error) => error,
        );

        expect(result).toSatisfy(() => (result instanceof Error ? result instanceof ApiError : isValidTree(result)));
      }),
      { numRuns: 1000 },
    );
  });
});
