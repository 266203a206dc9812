import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { parseGedcomFile } from '../../src/services/gedcom/parse.js';
import { buildGedcom, SMALL_FAMILY_FILE } from './support.js';

const parseFile = (file) => parseGedcomFile({ file: Buffer.from(file), currentYear: 2027, unknownName: 'Unknown' });
const parsePerson = async (...lines) => (await parseFile(buildGedcom(['0 @I1@ INDI', ...lines]))).people[0];
const buildNameFile = (name, charset?) => buildGedcom(['0 @I1@ INDI', `1 NAME ${name}`], { charset });
const listWarningCodes = (content) => content.warnings.map((warning) => warning.code);
const parseFamily = (...lines) =>
  parseFile(buildGedcom(['0 @I1@ INDI', '1 NAME A', '0 @I2@ INDI', '1 NAME B', '0 @F1@ FAM', ...lines]));
const createZip = (name, content) =>
  new JSZip()
    .file(name, content)
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE', compressionOptions: { level: 1 } });

describe('encodings', () => {
  it.each([
    ['Windows-1252 as ANSI', Buffer.from(buildNameFile('S\xF8ren', 'ANSI'), 'latin1')],
    ['Windows-1252 by name', Buffer.from(buildNameFile('S\xF8ren', 'WINDOWS-1252'), 'latin1')],
    ['ANSEL', Buffer.from(buildNameFile('S\xB2ren', 'ANSEL'), 'latin1')],
    ['UTF-16 LE', Buffer.from(`\uFEFF${buildNameFile('Søren', 'UNICODE')}`, 'utf16le')],
    ['UTF-16 BE without a byte order mark', Buffer.from(buildNameFile('Søren', 'UNICODE'), 'utf16le').swap16()],
    ['UTF-8 without CHAR', buildNameFile('Søren', null)],
    ['UTF-8 under a stale CHAR', buildNameFile('Søren', 'ANSEL')],
    ['a letter split across CONC', Buffer.from(buildNameFile('S\xC3\n2 CONC \xB8ren'), 'latin1')],
  ])('reads %s', async (_description, file) => {
    expect((await parseFile(file)).people[0].name).toBe('Søren');
  });

  it.each(['utf8', 'utf16le'])('keeps letters beyond Latin-1 in %s', async (encoding) => {
    const file = Buffer.from(`\uFEFF${buildNameFile('Łucja Иванова 𠮷田 à')}`, encoding);

    expect((await parseFile(file)).people[0].name).toBe('Łucja Иванова 𠮷田 à');
  });

  it('warns about a name whose bytes are not in the declared encoding', async () => {
    const content = await parseFile(Buffer.from(buildNameFile('Ren\xE9', 'UTF-8'), 'latin1'));

    expect(listWarningCodes(content)).toEqual(['unreadableName']);
  });
});

describe('file structure', () => {
  it.each([
    ['indented lines', SMALL_FAMILY_FILE.replace(/^(\d)/gm, '\t $1 ')],
    ['blank lines', `\n${SMALL_FAMILY_FILE.replaceAll('\n', '\r\n\r\n')}`],
    ['carriage returns', SMALL_FAMILY_FILE.replaceAll('\n', '\r')],
    ['trailing spaces', SMALL_FAMILY_FILE.replaceAll('\n', '  \n')],
    [
      'a note with a raw line break',
      SMALL_FAMILY_FILE.replace('1 BIRT', '1 NOTE They had\n0 children at first\n1 BIRT'),
    ],
  ])('gives the same result with %s', async (_description, file) => {
    expect(await parseFile(file)).toEqual(await parseFile(SMALL_FAMILY_FILE));
  });

  it('reads a file without TRLR and warns', async () => {
    const content = await parseFile(SMALL_FAMILY_FILE.replace('0 TRLR', ''));

    expect(content).toMatchObject({ people: { length: 3 }, warnings: [{ code: 'missingTrailer' }] });
  });

  it('reads a zipped file', async () => {
    expect((await parseFile(await createZip('Holm.ged', SMALL_FAMILY_FILE))).people).toHaveLength(3);
  });

  it.each(['', '%PDF-1.7\n1 0 obj', 'PK damaged'])('refuses %j', async (file) => {
    await expect(parseFile(file)).rejects.toMatchObject({ code: 'NOT_A_GEDCOM_FILE' });
  });

  it('refuses an archive that unpacks past the limit', async () => {
    const archive = await createZip('gedcom.ged', Buffer.alloc(LIMITS.gedcomBytes + 1));

    await expect(parseFile(archive)).rejects.toMatchObject({ code: 'LIMIT_EXCEEDED' });
  });

  it('refuses one person more than the limit', async () => {
    const file = buildGedcom(Array(LIMITS.gedcomPersonCount + 1).fill('0 INDI'));

    await expect(parseFile(file)).rejects.toMatchObject({ code: 'LIMIT_EXCEEDED' });
  });
});

describe('people', () => {
  it.each([[['1 DEAT']], [['1 DEAT Y']], [['1 BURI']], [['1 BIRT', '2 DATE BEF 1890']]])(
    'parses %j as deceased without a date',
    async (lines) => {
      expect(await parsePerson(...lines)).toMatchObject({ isDeceased: true, deathDate: null });
    },
  );

  it('parses a person born 90 years ago as living', async () => {
    expect((await parsePerson('1 BIRT', '2 DATE 1937')).isDeceased).toBe(false);
  });

  it('reads a name from its parts', async () => {
    expect((await parsePerson('1 NAME', '2 GIVN Ida', '2 SURN Holm')).name).toBe('Ida Holm');
  });
});

describe('edges', () => {
  it('reads two husbands as a couple', async () => {
    expect((await parseFamily('1 HUSB @I1@', '1 HUSB @I2@')).edges).toMatchObject([{ type: 'partner' }]);
  });

  it.each([
    [['1 MARR'], 'married'],
    [['1 MARR', '1 DIV'], 'former'],
    [['1 MARR', '1 DIV N'], 'married'],
    [['1 MARR', '2 DATE 1911', '1 DIV', '2 DATE 1912', '1 MARR', '2 DATE 1914'], 'married'],
    [[], 'partnered'],
  ])('reads %j as %s', async (lines, expected) => {
    expect((await parseFamily('1 HUSB @I1@', '1 WIFE @I2@', ...lines)).edges[0].coupleStatus).toBe(expected);
  });

  it.each(['@I9@', '@VOID@'])('skips the pointer %s with a warning', async (pointer) => {
    const content = await parseFamily('1 HUSB @I1@', `1 CHIL ${pointer}`);

    expect(content).toMatchObject({ edges: [], warnings: [{ code: 'missingPerson' }] });
  });

  it('skips the edge that closes a cycle with a warning', async () => {
    const content = await parseFamily('1 HUSB @I1@', '1 CHIL @I2@', '0 @F2@ FAM', '1 HUSB @I2@', '1 CHIL @I1@');

    expect(content).toMatchObject({ edges: [{ from: 0, to: 1 }], warnings: [{ code: 'ancestryCycle' }] });
  });
});
