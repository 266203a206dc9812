import type { Context } from '../../context.js';
import { findFamily } from '../../db/repositories/families.js';
import { findFirstWholeFamilyPostTime } from '../../db/repositories/familyPhotos.js';
import { findYearbookEdits, upsertYearbookEdits, type YearbookEdits } from '../../db/repositories/yearbooks.js';
import { createNotFoundError } from '../../errors.js';
import type { PrintedPage } from '../../schemas/printedPages.js';
import type { Media } from '../../schemas/media.js';
import type { Yearbook, YearbookChanges, YearbookSummary } from '../../schemas/yearbooks.js';
import { getAccountTimeZone, toDateInZone, toInstantInZone } from '../calendar/dates.js';
import { requireMember } from '../families/members.js';
import type { PrintedPagesDocument } from '../pdf/documents.js';
import { requirePremium } from '../accounts/requirePremium.js';
import { createNotePages, createPhotoPages } from './printedPages.js';
import { findFamilyPhotos, listMostLikedPhotos } from './familyPhotos.js';
import { compileSections, type YearbookScope } from './sections.js';

const PHOTOS_PER_PAGE = 4;

function requireScope(context: Context, viewerId: string, familyId: string, year: number): YearbookScope {
  requireMember(context, viewerId, familyId);
  requirePremium(context, viewerId);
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

/** One for each year since the family's first post, the current year first. */
export function listYearbooks(context: Context, userId: string, familyId: string): YearbookSummary[] {
  const now = context.clock.now();
  const timeZone = getAccountTimeZone(context, userId);
  const firstPostTime = findFirstWholeFamilyPostTime(context.database, { viewerId: userId, familyId });
  const currentYear = parseInt(toDateInZone(now, timeZone));
  const firstYear = Math.min(currentYear, parseInt(toDateInZone(firstPostTime ?? now, timeZone)));
  return Array.from({ length: currentYear - firstYear + 1 }, (_year, index) =>
    loadSummary(context, requireScope(context, userId, familyId, currentYear - index)),
  );
}

export function getYearbook(context: Context, userId: string, familyId: string, year: number): Yearbook {
  const scope = requireScope(context, userId, familyId, year);
  const { title, cover, hiddenItemIds } = loadSummary(context, scope);
  const isShown = ({ id }: { id: string }): boolean => !hiddenItemIds.includes(id);
  const coverPage: PrintedPage = { layout: 'cover', title, subtitle: String(year), photo: cover };
  const pages = compileSections(context, scope).flatMap(
    ({ title: heading, photos = [], notes = [], notesPerPage = 1 }) => [
      ...createPhotoPages(heading, photos.filter(isShown), PHOTOS_PER_PAGE),
      ...createNotePages(heading, notes.filter(isShown), notesPerPage),
    ],
  );
  return { year, title, cover, hiddenItemIds, pages: [coverPage, ...pages] };
}

/** Stores `changes` for `userId` only; other members' yearbooks are unaffected. */
export function updateYearbook(
  context: Context,
  userId: string,
  familyId: string,
  year: number,
  changes: YearbookChanges,
): void {
  requireScope(context, userId, familyId, year);
  const { coverMediaId } = changes;
  if (coverMediaId && !findFamilyPhotos(context, userId, familyId, [coverMediaId]).has(coverMediaId)) {
    throw createNotFoundError('whole-family photo', coverMediaId);
  }
  const key = { ownerId: userId, familyId, year };
  upsertYearbookEdits(context.database, key, { ...findYearbookEdits(context.database, key), ...changes });
}

export function buildYearbookDocument(
  context: Context,
  userId: string,
  familyId: string,
  year: number,
): PrintedPagesDocument {
  const { title, pages } = getYearbook(context, userId, familyId, year);
  return { type: 'photoBook', title: `${title} ${year}`, pages };
}
