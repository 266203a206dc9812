import { getAnniversaryDate, type AnniversaryDate } from '../calendar/anniversaries.js';
import { addDays, toInstantInZone } from '../calendar/dates.js';

export const OPEN_DAY_COUNT = 7;
const DELIVERY_HOUR = 8;

export interface CardSchedule {
  year: number;
  birthday: string;
  age: number | null;
  opensAt: string;
  remindsAt: string;
  deliversAt: string;
}

export function computeCardSchedule(birthday: AnniversaryDate, year: number, timeZone: string): CardSchedule {
  const date = getAnniversaryDate(birthday.monthDay, year);
  return {
    year,
    birthday: date,
    age: birthday.firstYear === undefined ? null : year - birthday.firstYear,
    opensAt: toInstantInZone(addDays(date, -OPEN_DAY_COUNT), timeZone),
    remindsAt: toInstantInZone(addDays(date, -1), timeZone, DELIVERY_HOUR),
    deliversAt: toInstantInZone(date, timeZone, DELIVERY_HOUR),
  };
}

/**
 * The year of the second birthday after the death. A partial date counts as its last possible day, so
 * that no card comes too early. Null when the year of death is unknown.
 */
export function computeFirstRemembranceYear(birthday: AnniversaryDate, deathDate: string | null): number | null {
  if (deathDate === null || deathDate.startsWith('-')) return null;
  const [, month = '12', day = '31'] = deathDate.split('-');
  const year = parseInt(deathDate);
  const isBirthdayAhead = getAnniversaryDate(birthday.monthDay, year) > `${year}-${month}-${day}`;
  return year + (isBirthdayAhead ? 1 : 2);
}

/** The first card that is delivered after `deliveredAfter`, in a year from `firstYear` on, for which `isUsed` is false. */
export function findNextSchedule(
  birthday: AnniversaryDate,
  timeZone: string,
  limits: { deliveredAfter: string; firstYear: number | null; isUsed(schedule: CardSchedule): boolean },
): CardSchedule {
  const { deliveredAfter, firstYear, isUsed } = limits;
  // In a time zone west of UTC, 31 December of the previous UTC year can be after `deliveredAfter`.
  const earliestYear = Math.max(
    new Date(deliveredAfter).getUTCFullYear() - 1,
    (birthday.firstYear ?? 0) + 1,
    firstYear ?? 0,
  );
  for (let year = earliestYear; ; year++) {
    const schedule = computeCardSchedule(birthday, year, timeZone);
    if (Date.parse(schedule.deliversAt) > Date.parse(deliveredAfter) && !isUsed(schedule)) return schedule;
  }
}
