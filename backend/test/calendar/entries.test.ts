import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { describe, expect, it } from 'vitest';
import { toDateInZone } from '../../src/services/calendar/dates.js';
import { addManagedProfile, createEvent, createTrip } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

async function listEntries(member, from = '2027-06-01', to = '2027-06-30', timeZone = 'UTC') {
  return (await member.get(`${member.familyPath}/calendar-entries?from=${from}&to=${to}&timeZone=${timeZone}`)).body
    .items;
}

describe('calendar entries', () => {
  it('dates an event at 23:30 in America/Los_Angeles on the next day in Europe/London', async () => {
    const { ann } = await createTestFamily();
    await createEvent(ann, {
      startsAt: '2027-06-30T23:30:00-07:00',
      endsAt: '2027-06-30T23:45:00-07:00',
      timeZone: 'America/Los_Angeles',
    });

    expect(await listEntries(ann, '2027-06-01', '2027-06-30', 'Europe/London')).toEqual([]);
    expect(await listEntries(ann, '2027-07-01', '2027-07-31', 'Europe/London')).toMatchObject([
      { startDate: '2027-07-01' },
    ]);
  });

  it.each(['Pacific/Kiritimati', 'Europe/London', 'Pacific/Pago_Pago'])(
    'keeps the dates of an all-day event and a trip in %s',
    async (timeZone) => {
      const { ann } = await createTestFamily();
      const midnight = '2027-06-10T00:00:00+09:00';
      await createEvent(ann, { isAllDay: true, startsAt: midnight, endsAt: midnight, timeZone: 'Asia/Tokyo' });
      await createTrip(ann);

      expect(await listEntries(ann, '2027-06-01', '2027-06-30', timeZone)).toMatchObject([
        { startDate: '2027-06-10', endDate: '2027-06-10' },
        { startDate: '2027-06-18', endDate: '2027-06-21' },
      ]);
    },
  );

  it('excludes the next day for an event that ends at 00:00', async () => {
    const { ann } = await createTestFamily();
    await createEvent(ann, { endsAt: '2027-06-21T00:00:00Z' });

    expect(await listEntries(ann)).toMatchObject([{ endDate: '2027-06-20' }]);
  });

  it('lists a trip that spans the whole range', async () => {
    const { ann } = await createTestFamily();
    await createTrip(ann, [ann], { startDate: '2027-05-01', endDate: '2028-04-30' });

    expect(await listEntries(ann)).toHaveLength(1);
  });

  it.each([
    ['1956-02-29', '2027', [{ startDate: '2027-02-28', yearCount: 71 }]],
    ['1956-02-29', '2028', [{ startDate: '2028-02-29', yearCount: 72 }]],
    ['1956-02', '2027', []],
    ['2027-02-10', '2027', []],
  ])('lists the birth date %s in %s as %o', async (birthDate, year, expectedEntries) => {
    const { app, ann } = await createTestFamily();
    addManagedProfile(app, ann, 'Lily', { birthDate });

    expect(await listEntries(ann, `${year}-01-01`, `${year}-12-31`)).toMatchObject(expectedEntries);
  });

  it('gives no age for a birthday without a year', async () => {
    const { app, ann } = await createTestFamily();
    addManagedProfile(app, ann, 'Lily', { birthDate: '--06-15' });

    expect((await listEntries(ann))[0]).not.toHaveProperty('yearCount');
  });

  it('lists a memorial’s birthday and death as remembrance days', async () => {
    const { app, ann } = await createTestFamily();
    addManagedProfile(app, ann, 'Rose', {
      kind: 'memorial',
      isDeceased: 1,
      birthDate: '1931-06-03',
      deathDate: '2024-06-09',
    });

    expect((await listEntries(ann)).map((entry) => entry.kind)).toEqual(['memorialBirthday', 'deathAnniversary']);
  });

  it('omits an event with audience "selected" and a trip with isTravellersOnly', async () => {
    const { ann, ben } = await createTestFamily();
    await createEvent(ben, { audience: 'selected' });
    await createTrip(ben, [ben], { isTravellersOnly: true });

    expect(await listEntries(ann)).toEqual([]);
    expect(await listEntries(ben)).toHaveLength(2);
  });

  it('rejects a range past the limit', async () => {
    const { ann, familyPath } = await createTestFamily();

    const response = await ann.get(`${familyPath}/calendar-entries?from=2020-01-01&to=2027-01-01`);

    expect(response.body.code).toBe('LIMIT_EXCEEDED');
  });
});

describe('toDateInZone', () => {
  it('agrees with Temporal for any instant and zone', () => {
    const instants = fc.date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(instants, fc.constantFrom(...Intl.supportedValuesOf('timeZone')), (date, timeZone) => {
        const expected = Temporal.Instant.from(date.toISOString()).toZonedDateTimeISO(timeZone).toPlainDate();
        expect(toDateInZone(date, timeZone)).toBe(expected.toString());
      }),
    );
  });
});
