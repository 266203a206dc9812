import { intervalToDuration } from 'date-fns';

const UNITS = ['years', 'months', 'days', 'hours', 'minutes'] as const;
const SHOWN_UNIT_COUNT = 3;

export interface CountdownPart {
  unit: (typeof UNITS)[number];
  count: number;
}

/** Returns three consecutive units of the time from `now` to `unlockAt`, starting at the largest non-zero unit. */
export function computeCountdown(now: Date, unlockAt: Date): CountdownPart[] {
  const duration = unlockAt > now ? intervalToDuration({ start: now, end: unlockAt }) : {};
  const parts = UNITS.map((unit) => ({ unit, count: duration[unit] ?? 0 }));
  const lastStartIndex = UNITS.length - SHOWN_UNIT_COUNT;
  const startIndex = parts.findIndex(({ count }, index) => count > 0 || index === lastStartIndex);
  return parts.slice(startIndex, startIndex + SHOWN_UNIT_COUNT);
}
