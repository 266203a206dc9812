import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { partialDateSchema } from '../../src/schemas/common.js';
import { formatGedcomDate, parseGedcomDate } from '../../src/services/gedcom/dates.js';

describe('parseGedcomDate', () => {
  it.each([
    ['27 JUN 1885', '1885-06-27'],
    ['27 June 1885', '1885-06-27'],
    ['27th Sept. 1885', '1885-09-27'],
    ['June 27, 1885', '1885-06-27'],
    ['27-Jun-1885', '1885-06-27'],
    ['1885-06-27', '1885-06-27'],
    ['@#DGREGORIAN@ 2 APR 742', '0742-04-02'],
    ['MAR 1900', '1900-03'],
    ['15 JAN', '--01-15'],
    ['ABT 1900', '1900'],
    ['Abt. 1809', '1809'],
    ['ABT 12 MAR 1900', '1900'],
  ])('reads "%s" as %s without a warning', (text, expected) => {
    const { date, warning } = parseGedcomDate(text);

    expect({ date, warning }).toEqual({ date: expected, warning: undefined });
  });

  it.each(['03/04/1900', '30 FEB 1900', '12 mai 1900', '12 FEB 1900/01', 'BET MAR 1900 AND MAY 1900'])(
    'keeps the year of "%s" and warns',
    (text) => {
      expect(parseGedcomDate(text)).toMatchObject({ date: '1900', warning: 'inexactDate' });
    },
  );

  it.each([
    'BEF 1900',
    'Aft 3 MAY 1900',
    'BET 1900 AND 1905',
    '44 B.C.',
    '@#DHEBREW@ 1 TSH 1700',
    'Deceased',
    '27-Jun-85',
  ])('returns a null date and a warning for "%s"', (text) => {
    expect(parseGedcomDate(text)).toMatchObject({ date: null, warning: 'unreadableDate' });
  });

  it('returns only valid partial dates', () => {
    const word = fc.oneof(fc.nat(2100).map(String), fc.constantFrom('FEB', 'June', 'ABT', 'BET', 'AND', '00', '31'));
    const separator = fc.constantFrom(' ', '-', '/');
    fc.assert(
      fc.property(fc.array(word, { maxLength: 4 }), separator, (words, text) => {
        expect(partialDateSchema.nullable().safeParse(parseGedcomDate(words.join(text)).date).success).toBe(true);
      }),
    );
  });

  it('inverts formatGedcomDate', () => {
    const fullDate = fc.date({ min: new Date('0100-01-01'), max: new Date('2026-12-31'), noInvalidDate: true });
    const partialDate = fullDate
      .map((date) => date.toISOString().slice(0, 10))
      .chain((date) => fc.constantFrom(date, date.slice(0, 7), date.slice(0, 4), `-${date.slice(4)}`));
    fc.assert(
      fc.property(partialDate, (date) => {
        expect(parseGedcomDate(formatGedcomDate(date)).date).toBe(date);
      }),
    );
  });
});
