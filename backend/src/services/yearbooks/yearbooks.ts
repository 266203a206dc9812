import type { Context } from '../../context.js';
import { findFamily } from '../../db/repositories/families.js';
import { findFirstWholeFamilyPostTime } from '../../db/repositories/familyPhotos.js';
import {
  findFirstRecordTime,
  findYearbookEdits,
  upsertYearbookEdits,
  type YearbookEdits,
} from '../../db/repositories/yearbooks.js';
import { createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { PrintedPage } from '../../schemas/printedPages.js';
import type { Media } from '../../schemas/media.js';
import type { Yearbook, YearbookChanges, YearbookSummary } from '../../schemas/yearbooks.js';
import { applyListEdit } from '../../shared/listEdits.js';
import { getAccountTimeZone, toDateInZone, toInstantInZone } from '../calendar/dates.js';
import { requireMember } from '../families/members.js';
import type { PrintedPagesDocument } from '../pdf/documents.js';
import { requirePremium } from '../accounts/requirePremium.js';
import { announceChange } from '../writes/announceChange.js';
import { assertListWithinLimit } from '../writes/listEdits.js';
import { createNotePages, createPhotoPages, type PhotoItem } from './printedPages.js';
import { findFamilyPhotos, listMostLikedPhotos } from './familyPhotos.js';
import { compileSections, type YearbookScope } from './sections.js';

const PHOTOS_PER_PAGE = 4;

function requireAccess(context: Context, userId: string, familyId: string): void {
  requireMember(context, userId, familyId);
  requirePremium(context, userId);
}

function createScope(context: Context, viewerId: string, familyId: string, year: number): YearbookScope {
  const timeZone = getAccountTimeZone(context, viewerId);
  const startsAt = toInstantInZone(`${year}-01-01`, timeZone);
  return { viewerId, familyId, year, timeZone, startsAt, endsAt: toInstantInZone(`${year + 1}-01-01`, timeZone) };
}

/** Returns `coverMediaId` while it is visible to every member, or else the year's most liked photo. */
function findCover(
  context: Context,
  scope: YearbookScope,
  { coverMediaId, hiddenItemIds }: YearbookEdits,
): Media | null {
  const chosenPhoto =
    coverMediaId && findFamilyPhotos(context, scope.viewerId, scope.familyId, [coverMediaId]).get(coverMediaId);
  if (chosenPhoto && !hiddenItemIds.includes(chosenPhoto.id)) return chosenPhoto.photo;
  const candidates = listMostLikedPhotos(context, scope, hiddenItemIds.length + 1);
  return candidates.find(({ id }) => !hiddenItemIds.includes(id))?.photo ?? null;
}

function loadSummary(context: Context, scope: YearbookScope): YearbookSummary & YearbookEdits {
  const { viewerId: ownerId, familyId, year } = scope;
  const edits = findYearbookEdits(context.database, { ownerId, familyId, year });
  const title = findFamily(context.database, familyId)?.name ?? '';
  return { ...edits, year, title, cover: findCover(context, scope, edits) };
}

/** One for each year since the family's creation, first post or first answer, the current year first. */
export function listYearbooks(context: Context, userId: string, familyId: string): YearbookSummary[] {
  requireAccess(context, userId, familyId);
  const now = context.clock.now();
  const timeZone = getAccountTimeZone(context, userId);
  const parameters = { viewerId: userId, familyId };
  const startTimes = [
    findFirstWholeFamilyPostTime(context.database, parameters),
    findFirstRecordTime(context.database, parameters),
  ];
  const currentYear = parseInt(toDateInZone(now, timeZone));
  const firstYear = Math.min(currentYear, ...startTimes.map((time) => parseInt(toDateInZone(time ?? now, timeZone))));
  return Array.from({ length: currentYear - firstYear + 1 }, (_year, index) =>
    loadSummary(context, createScope(context, userId, familyId, currentYear - index)),
  );
}

/** Of consecutive photos with one caption, only the first shows it. */
function omitRepeatedCaptions(photos: PhotoItem[]): PhotoItem[] {
  return photos.map(({ id, photo, caption }, index) => ({
    id,
    photo,
    caption: caption === photos[index - 1]?.caption ? '' : caption,
  }));
}

/** Does not require premium, so that an order outlives it. The caller has checked the membership. */
export function compileYearbook(context: Context, userId: string, familyId: string, year: number): Yearbook {
  const scope = createScope(context, userId, familyId, year);
  const { title, cover, hiddenItemIds } = loadSummary(context, scope);
  const isShown = ({ id }: { id: string }): boolean => !hiddenItemIds.includes(id);
  const coverPage: PrintedPage = { layout: 'cover', title, subtitle: String(year), photo: cover };
  const pages = compileSections(context, scope).flatMap(
    ({ title: heading, photos = [], notes = [], notesPerPage = 1 }) => [
      ...createPhotoPages(heading, omitRepeatedCaptions(photos.filter(isShown)), PHOTOS_PER_PAGE),
      ...createNotePages(heading, notes.filter(isShown), notesPerPage),
    ],
  );
  return { year, title, cover, hiddenItemIds, pages: [coverPage, ...pages] };
}

export function getYearbook(context: Context, userId: string, familyId: string, year: number): Yearbook {
  requireAccess(context, userId, familyId);
  return compileYearbook(context, userId, familyId, year);
}

/** Stores `changes` for `userId` only; other members' yearbooks are unaffected. */
export function updateYearbook(
  context: Context,
  userId: string,
  familyId: string,
  year: number,
  changes: YearbookChanges,
): void {
  requireAccess(context, userId, familyId);
  const { coverMediaId } = changes;
  if (coverMediaId && !findFamilyPhotos(context, userId, familyId, [coverMediaId]).has(coverMediaId)) {
    throw createNotFoundError('whole-family photo', coverMediaId);
  }
  const key = { ownerId: userId, familyId, year };
  const edits = findYearbookEdits(context.database, key);
  const hiddenItemIds = applyListEdit(edits.hiddenItemIds, changes.hiddenItemIds);
  assertListWithinLimit('hiddenItemIds', hiddenItemIds, LIMITS.hiddenYearbookItemCount);
  announceChange(context, { type: 'user', id: userId });
  upsertYearbookEdits(context.database, key, { coverMediaId: coverMediaId ?? edits.coverMediaId, hiddenItemIds });
}

export function buildYearbookDocument({ title, year, pages }: Yearbook): PrintedPagesDocument {
  return { type: 'photoBook', title: `${title} ${year}`, pages };
}
