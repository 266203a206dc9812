import type { Context } from '../../context.js';
import { findFirstPostTime, listVisiblePostsBetween, type PostRow } from '../../db/repositories/posts.js';
import type { Post } from '../../schemas/posts.js';
import { getAnniversaryDate } from '../calendar/anniversaries.js';
import { addDays, getAccountTimeZone, toDateInZone, toInstantInZone } from '../calendar/dates.js';
import { requireMember } from '../families/members.js';
import { presentPosts } from './feed.js';

const POST_COUNT = 10;

/**
 * At most `POST_COUNT` posts from today's date in earlier years, in the user's time zone, newest first. Each year
 * gets an equal share, and the oldest years choose first, so the share of a quiet year passes to the later ones.
 */
export function listPostsOnThisDay(context: Context, userId: string, familyId: string): Post[] {
  const { database, clock } = context;
  requireMember(context, userId, familyId);
  const timeZone = getAccountTimeZone(context, userId);
  const today = toDateInZone(clock.now(), timeZone);
  const currentYear = parseInt(today);
  const firstYear = parseInt(toDateInZone(findFirstPostTime(database, familyId) ?? clock.now(), timeZone));
  const rows: PostRow[] = [];
  for (let year = firstYear; year < currentYear && rows.length < POST_COUNT; year++) {
    const date = getAnniversaryDate(today.slice('YYYY-'.length), year);
    const range = { from: toInstantInZone(date, timeZone), until: toInstantInZone(addDays(date, 1), timeZone) };
    const rowLimit = Math.ceil((POST_COUNT - rows.length) / (currentYear - year));
    rows.unshift(...listVisiblePostsBetween(database, { viewerId: userId, familyId, ...range, rowLimit }));
  }
  return presentPosts(context, rows);
}
