import { Temporal } from 'temporal-polyfill';

const OPEN_DAY_COUNT = 7;
const DELIVERY_TIME = '08:00';

export interface Birthday {
  month: number;
  day: number;
  /** The year of birth, if it is known. */
  year: number | null;
}

export interface CardSchedule {
  year: number;
  birthday: string;
  age: number | null;
  opensAt: string;
  remindsAt: string;
  deliversAt: string;
}

/** Undefined for a date without a month and a day. */
export function parseBirthday(birthDate: string | null): Birthday | undefined {
  const [, year, month, day] = /^(\d{4}|-)-(\d\d)-(\d\d)$/.exec(birthDate ?? '') ?? [];
  return year ? { year: year === '-' ? null : Number(year), month: Number(month), day: Number(day) } : undefined;
}

/** 29 February becomes 28 February in a common year. */
function getCelebrationDate({ month, day }: Birthday, year: number): Temporal.PlainDate {
  return Temporal.PlainDate.from({ year, month, day }, { overflow: 'constrain' });
}

export function computeCardSchedule(birthday: Birthday, year: number, timeZone: string): CardSchedule {
  const date = getCelebrationDate(birthday, year);
  // Without a time this gives the day's first instant, which is 01:00 where daylight saving skips midnight.
  const toInstant = (daysBefore: number, plainTime?: string): string =>
    new Date(date.subtract({ days: daysBefore }).toZonedDateTime({ timeZone, plainTime }).epochMilliseconds).toJSON();
  return {
    year,
    birthday: date.toString(),
    age: birthday.year === null ? null : year - birthday.year,
    opensAt: toInstant(OPEN_DAY_COUNT),
    remindsAt: toInstant(1, DELIVERY_TIME),
    deliversAt: toInstant(0, DELIVERY_TIME),
  };
}

/**
 * The year of the second birthday after the death. A partial date counts as its last possible day, so
 * that no card comes too early. Null when the year of death is unknown.
 */
export function computeFirstRemembranceYear(birthday: Birthday, deathDate: string | null): number | null {
  if (deathDate === null || deathDate.startsWith('-')) return null;
  const [year = 0, month = 12, day = 31] = deathDate.split('-').map(Number);
  const latestDeathDate = Temporal.PlainDate.from({ year, month, day }, { overflow: 'constrain' });
  const isBirthdayAhead = Temporal.PlainDate.compare(getCelebrationDate(birthday, year), latestDeathDate) > 0;
  return year + (isBirthdayAhead ? 1 : 2);
}

/** The first card that is delivered after `deliveredAfter`, in a year from `firstYear` on that has none yet. */
export function findNextSchedule(
  birthday: Birthday,
  timeZone: string,
  limits: { deliveredAfter: string; firstYear: number | null; usedYears: number[] },
): CardSchedule {
  const { deliveredAfter, firstYear, usedYears } = limits;
  // West of UTC, last year's 31 December can still be ahead.
  const earliestYear = Math.max(
    new Date(deliveredAfter).getUTCFullYear() - 1,
    (birthday.year ?? 0) + 1,
    firstYear ?? 0,
  );
  for (let year = earliestYear; ; year++) {
    if (usedYears.includes(year)) continue;
    const schedule = computeCardSchedule(birthday, year, timeZone);
    if (Date.parse(schedule.deliversAt) > Date.parse(deliveredAfter)) return schedule;
  }
}
