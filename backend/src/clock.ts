export interface Clock {
  now(): Date;
  /** True if the last `now` did not follow the system time, because that had jumped. */
  isSystemTimeIgnored?(): boolean;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const systemClock: Clock = { now: () => new Date() };

/** The clock's instant plus `offsetMs`, as ISO 8601 in UTC: the form that the database stores. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.now().getTime() + offsetMs).toISOString();
}
