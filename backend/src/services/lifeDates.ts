import { DAY_MS, getTimestamp, type Clock } from '../clock.js';
import { ApiError } from '../errors.js';
import { isLaterDate } from '../shared/partialDates.js';

export function validateLifeDates(clock: Clock, birthDate: string | null, deathDate: string | null): void {
  // Time zones east of UTC are up to a day ahead.
  const latestDate = getTimestamp(clock, DAY_MS).slice(0, 10);
  const futureDate = [birthDate, deathDate].find((date) => date && isLaterDate(date, latestDate));
  if (futureDate) throw new ApiError(400, 'DATE_IN_FUTURE', `The date "${futureDate}" is in the future.`);
  if (birthDate && deathDate && isLaterDate(birthDate, deathDate)) {
    throw new ApiError(400, 'DEATH_BEFORE_BIRTH', `deathDate "${deathDate}" is before birthDate "${birthDate}".`);
  }
}
