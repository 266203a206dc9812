import { randomUUID } from 'node:crypto';
import { Temporal } from 'temporal-polyfill';
import type { Context } from '../../context.js';
import {
  deleteMonthPhoto,
  findChosenMonthPhoto,
  findMonthPhotoId,
  findNewestWholeFamilyPhoto,
  insertMonthPhoto,
  isWholeFamilyPhoto,
} from '../../db/repositories/calendar.js';
import type { MonthPhoto } from '../../schemas/calendar.js';
import { requireMember } from '../families/members.js';
import { presentMedia, requireOwnUpload, storeAttachments } from '../media/attachments.js';
import { announceChange } from '../writes/announceChange.js';
import { getAccountTimeZone, toInstantInZone } from './dates.js';

/** The chosen photo of `month` (YYYY-MM), or else the newest one posted to the whole family during it. */
export function getMonthPhoto(context: Context, userId: string, familyId: string, month: string): MonthPhoto {
  const { database } = context;
  requireMember(context, userId, familyId);
  const chosenPhoto = findChosenMonthPhoto(database, { viewerId: userId, familyId, month });
  if (chosenPhoto) return { month, photo: presentMedia(context, chosenPhoto), isChosen: true };

  const timeZone = getAccountTimeZone(context, userId);
  const nextMonth = Temporal.PlainYearMonth.from(month).add({ months: 1 }).toString();
  const newestPhoto = findNewestWholeFamilyPhoto(database, {
    viewerId: userId,
    familyId,
    startsAt: toInstantInZone(`${month}-01`, timeZone),
    endsAt: toInstantInZone(`${nextMonth}-01`, timeZone),
  });
  return { month, photo: newestPhoto ? presentMedia(context, newestPhoto) : null, isChosen: false };
}

function removeMonthPhoto(context: Context, familyId: string, month: string): void {
  const id = findMonthPhotoId(context.database, { familyId, month });
  if (id) announceChange(context, { type: 'monthPhoto', id });
  deleteMonthPhoto(context.database, { familyId, month });
}

/** `mediaId` is a photo of a whole-family post, or the caller's new upload. */
export function setMonthPhoto(
  context: Context,
  userId: string,
  familyId: string,
  { month, mediaId }: { month: string; mediaId: string },
): MonthPhoto {
  const { database } = context;
  return database.transaction(() => {
    const current = getMonthPhoto(context, userId, familyId, month);
    if (current.isChosen && current.photo?.id === mediaId) return current;

    const id = randomUUID();
    const isOwnUpload = !isWholeFamilyPhoto(database, { viewerId: userId, familyId, mediaId });
    if (isOwnUpload) requireOwnUpload(context, userId, mediaId, ['photo']);
    removeMonthPhoto(context, familyId, month);
    insertMonthPhoto(database, { id, familyId, month, authorId: userId, mediaId });
    if (isOwnUpload) storeAttachments(context, { type: 'monthPhoto', id }, [mediaId]);
    announceChange(context, { type: 'monthPhoto', id });
    return getMonthPhoto(context, userId, familyId, month);
  });
}

export function clearMonthPhoto(context: Context, userId: string, familyId: string, month: string): MonthPhoto {
  requireMember(context, userId, familyId);
  removeMonthPhoto(context, familyId, month);
  return getMonthPhoto(context, userId, familyId, month);
}
