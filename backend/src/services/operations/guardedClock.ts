import { DAY_MS, HOUR_MS, MINUTE_MS, type Clock } from '../../clock.js';
import type { Database } from '../../db/database.js';
import { findTrustedTime } from '../../db/repositories/trustedTime.js';

/** A smaller step of the system time is a correction, and is followed immediately. */
const CORRECTION_LIMIT_MS = 5 * MINUTE_MS;
/** A larger step is followed after it has lasted this long, as after a suspension of the machine. */
const CONFIRMATION_DURATION_MS = HOUR_MS;
/** A step larger than this needs the operator's `accept-clock` command. */
const IMPLAUSIBLE_STEP_MS = 30 * DAY_MS;

/** Throws if the time of `clock` is implausibly far from the time at which a server last ran on `database`. */
export function assertPlausibleTime(database: Database, clock: Clock): void {
  const trustedTime = findTrustedTime(database);
  const now = clock.now();
  if (!trustedTime || Math.abs(now.getTime() - Date.parse(trustedTime)) <= IMPLAUSIBLE_STEP_MS) return;
  throw new Error(
    `The system time is ${now.toISOString()}, but the server last ran at ${trustedTime}. ` +
      'Correct the system time or, if it is right, run: npm run admin -- accept-clock',
  );
}

/**
 * Follows `systemClock`, except across a large step, during which it advances by `getMonotonicMs`. Delivering a card or
 * opening a time capsule cannot be undone, so a wrong system time must not reach the jobs.
 */
export function createGuardedClock(systemClock: Clock, getMonotonicMs: () => number): Required<Clock> {
  let offsetMs = systemClock.now().getTime() - getMonotonicMs();
  let stepStartMs: number | undefined;

  function getTime(): Date {
    const systemTime = systemClock.now();
    const monotonicMs = getMonotonicMs();
    const stepMs = Math.abs(systemTime.getTime() - monotonicMs - offsetMs);
    if (stepMs > CORRECTION_LIMIT_MS) {
      stepStartMs ??= monotonicMs;
      const isConfirmed = stepMs <= IMPLAUSIBLE_STEP_MS && monotonicMs - stepStartMs >= CONFIRMATION_DURATION_MS;
      if (!isConfirmed) return new Date(monotonicMs + offsetMs);
    }
    stepStartMs = undefined;
    offsetMs = systemTime.getTime() - monotonicMs;
    return systemTime;
  }

  return { now: getTime, isSystemTimeIgnored: () => stepStartMs !== undefined };
}
