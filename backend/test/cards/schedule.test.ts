import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { describe, expect, it } from 'vitest';
import { parseAnniversaryDate } from '../../src/services/calendar/anniversaries.js';
import {
  computeCardSchedule,
  computeFirstRemembranceYear,
  findNextSchedule,
} from '../../src/services/cards/schedule.js';

const birthdayArbitrary = fc
  .integer({ min: 0, max: 365 })
  .map((days) => parseAnniversaryDate(Temporal.PlainDate.from('1956-01-01').add({ days }).toString()));
const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const yearArbitrary = fc.integer({ min: 2025, max: 2060 });

describe('computeCardSchedule', () => {
  it('schedules across a year boundary in Pacific/Auckland', () => {
    expect(computeCardSchedule(parseAnniversaryDate('1990-01-03'), 2027, 'Pacific/Auckland')).toMatchObject({
      opensAt: '2026-12-26T11:00:00.000Z',
      deliversAt: '2027-01-02T19:00:00.000Z',
    });
  });

  it('opens at the first instant of a day whose midnight is skipped', () => {
    const { opensAt } = computeCardSchedule(parseAnniversaryDate('--03-21'), 2027, 'America/Havana');

    expect(Temporal.Instant.from(opensAt).toZonedDateTimeISO('America/Havana').toPlainDateTime().toString()).toBe(
      '2027-03-14T01:00:00',
    );
  });

  it.each([
    [2027, '2027-02-28'],
    [2028, '2028-02-29'],
  ])('schedules 29 February of %i on %s', (year, expectedDate) => {
    expect(computeCardSchedule(parseAnniversaryDate('2000-02-29'), year, 'UTC').birthday).toBe(expectedDate);
  });

  it('delivers at 08:00 local time, seven calendar days after the opening', () => {
    fc.assert(
      fc.property(birthdayArbitrary, yearArbitrary, timeZoneArbitrary, (birthday, year, timeZone) => {
        const schedule = computeCardSchedule(birthday, year, timeZone);
        const getZonedDateTime = (instant) => Temporal.Instant.from(instant).toZonedDateTimeISO(timeZone);

        expect(getZonedDateTime(schedule.deliversAt).toPlainDateTime().toString()).toBe(
          `${schedule.birthday}T08:00:00`,
        );
        expect(getZonedDateTime(schedule.opensAt).toPlainDate().add({ days: 7 }).toString()).toBe(schedule.birthday);
      }),
    );
  });
});

describe('parseAnniversaryDate', () => {
  it.each([null, '1955', '1955-01'])('finds no birthday in %s', (birthDate) => {
    expect(parseAnniversaryDate(birthDate)).toBeUndefined();
  });
});

describe('findNextSchedule', () => {
  it('finds a delivery within the next 366 days', () => {
    const instantArbitrary = fc.date({ min: new Date('2025-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(birthdayArbitrary, timeZoneArbitrary, instantArbitrary, (birthday, timeZone, now) => {
        const limits = { deliveredAfter: now.toISOString(), firstYear: null, isUsed: () => false };
        const dayCount =
          (Date.parse(findNextSchedule(birthday, timeZone, limits).deliversAt) - now.getTime()) / 86_400_000;

        expect(dayCount).toBeGreaterThan(0);
        expect(dayCount).toBeLessThan(366.1);
      }),
    );
  });

  it('schedules no card on the birth date itself', () => {
    const limits = { deliveredAfter: '2027-06-01T00:00:00.000Z', firstYear: null, isUsed: () => false };

    expect(findNextSchedule(parseAnniversaryDate('2027-06-01'), 'UTC', limits).age).toBe(1);
  });
});

describe('computeFirstRemembranceYear', () => {
  it.each([
    ['2026-11-20', 2028],
    ['2027-03-14', 2028],
    ['2027-03-15', 2029],
    ['2027-03', 2029],
    ['2027', 2029],
    ['--11-20', null],
    [null, null],
  ])('for a birthday on 15 March and a death on %s is %s', (deathDate, expectedYear) => {
    expect(computeFirstRemembranceYear(parseAnniversaryDate('1940-03-15'), deathDate)).toBe(expectedYear);
  });
});
