import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { toPageParameters } from '../../db/pagination.js';
import { listMemoryPhotoPosts, listRecentPhotoPosts } from '../../db/repositories/familyPhotos.js';
import type { FamilyPhoto, Slideshow, SlideshowSource } from '../../schemas/yearbooks.js';
import { addDays, getAccountTimeZone, toDateInZone } from '../calendar/dates.js';
import { listCalendarEntries } from '../calendar/entries.js';
import { requireMember } from '../families/members.js';
import { listMostLikedPhotos, loadPhotosByPost } from './familyPhotos.js';
import { requirePremium } from '../accounts/requirePremium.js';

const SLIDE_COUNT = 100;
const MOST_LIKED_PERIOD_MS = 365 * DAY_MS;
const BIRTHDAY_LOOKAHEAD_DAYS = 30;

function listSlides(context: Context, viewerId: string, familyId: string, source: SlideshowSource): FamilyPhoto[] {
  if (source === 'bestLoved') {
    const period = {
      startsAt: getTimestamp(context.clock, -MOST_LIKED_PERIOD_MS),
      endsAt: getTimestamp(context.clock, DAY_MS),
    };
    return listMostLikedPhotos(context, { viewerId, familyId, ...period }, SLIDE_COUNT);
  }
  const listPosts = source === 'memories' ? listMemoryPhotoPosts : listRecentPhotoPosts;
  const posts = listPosts(context.database, { viewerId, familyId, ...toPageParameters({ limit: SLIDE_COUNT }) });
  return loadPhotosByPost(context, posts).flat().slice(0, SLIDE_COUNT);
}

/** Returns the slides of the Family TV screen for `source`. */
export function getSlideshow(context: Context, userId: string, familyId: string, source: SlideshowSource): Slideshow {
  requireMember(context, userId, familyId);
  requirePremium(context, userId);
  const today = toDateInZone(context.clock.now(), getAccountTimeZone(context, userId));
  const entries = listCalendarEntries(context, userId, familyId, {
    from: today,
    to: addDays(today, BIRTHDAY_LOOKAHEAD_DAYS),
  });
  return {
    slides: listSlides(context, userId, familyId, source),
    birthdays: entries
      .filter(({ kind }) => kind === 'birthday')
      .map(({ title, calledName, startDate }) => ({ name: title, calledName, date: startDate })),
  };
}
