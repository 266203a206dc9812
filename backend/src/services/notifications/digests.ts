import { Temporal } from 'temporal-polyfill';
import type { Context } from '../../context.js';
import { hasDigestItems, insertDigestItem, type DigestCategory } from '../../db/repositories/digests.js';
import { defineJob } from '../../jobs/definitions.js';
import { requireUser } from '../accounts/accounts.js';

const DIGEST_TIME = '18:00';

export const sendDigestJob = defineJob<{ userId: string }>('notifications.sendDigest');

/** The first 18:00 in `timeZone` after `now`, as an ISO instant. */
export function computeNextDigestTime(now: Date, timeZone: string): string {
  const today = Temporal.Instant.fromEpochMilliseconds(now.getTime()).toZonedDateTimeISO(timeZone).toPlainDate();
  const getDigestMs = (date: Temporal.PlainDate): number =>
    date.toZonedDateTime({ timeZone, plainTime: DIGEST_TIME }).epochMilliseconds;
  return new Date(getDigestMs(getDigestMs(today) > now.getTime() ? today : today.add({ days: 1 }))).toISOString();
}

function scheduleDigest(context: Context, userId: string): void {
  const runAt = computeNextDigestTime(context.clock.now(), requireUser(context, userId).timeZone);
  context.jobs.enqueue(sendDigestJob, { userId }, { key: `digest:${userId}`, runAt });
}

/** The day's first item schedules the summary, so an empty day costs and sends nothing. */
export function addToDigest(
  context: Context,
  item: { userId: string; eventSeq: number; category: DigestCategory },
): void {
  if (!hasDigestItems(context.database, item.userId)) scheduleDigest(context, item.userId);
  insertDigestItem(context.database, item);
}

export function rescheduleDigest(context: Context, userId: string): void {
  if (hasDigestItems(context.database, userId)) scheduleDigest(context, userId);
}
