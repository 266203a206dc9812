import { describe, expect, it } from 'vitest';
import { getTranslator } from '../../src/i18n/index.js';
import { formatDetails } from '../../src/pages/archiveDetails.js';

const formatInToronto = (fields) => formatDetails(getTranslator('en'), { id: 'a', ...fields }, 'America/Toronto');

describe('the details of an archive entry', () => {
  it('include a post’s audience label and family name', () => {
    expect(formatInToronto({ date: '2027-06-01T12:00:00.000Z', audience: 'all', family: 'The McKays' })).toBe(
      '1 June 2027 at 08:00 · Whole family · The McKays',
    );
  });

  it('show an event’s times in its own time zone', () => {
    const event = { date: '2027-06-20T16:00:00.000Z', ends: '2027-06-20T19:00:00.000Z', timeZone: 'Europe/Paris' };

    expect(formatInToronto(event)).toBe(
      '20 June 2027 at 18:00 · Ends: 20 June 2027 at 21:00 · Time zone: Europe/Paris',
    );
  });

  it('do not shift a calendar date by the time zone', () => {
    expect(formatInToronto({ starts: '2027-06-18' })).toBe('Starts: 18 June 2027');
  });

  it('format an order’s amount as currency', () => {
    expect(formatInToronto({ product: 'photoBook', subtotalCents: 4999 })).toBe(
      'Product: photo book · Subtotal: $49.99',
    );
  });
});
