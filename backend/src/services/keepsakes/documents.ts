import { Temporal } from 'temporal-polyfill';
import type { Context } from '../../context.js';
import { findFamily } from '../../db/repositories/families.js';
import type { OrderRow } from '../../db/repositories/keepsakes.js';
import { findPerson } from '../../db/repositories/people.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { formatCalendarDate } from '../../i18n/formats.js';
import type { Translator } from '../../i18n/index.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import { LIMITS } from '../../limits.js';
import type { PrintedPage } from '../../schemas/printedPages.js';
import type { CardEntry } from '../../schemas/cards.js';
import type { KeepsakeContent, Product } from '../../schemas/keepsakes.js';
import { requirePremium } from '../accounts/requirePremium.js';
import { listCalendarEntries } from '../calendar/entries.js';
import { getMonthPhoto } from '../calendar/monthPhotos.js';
import { getCard } from '../cards/cards.js';
import { getCalledName } from '../../shared/names.js';
import { requireFamilyPerson, requireMember } from '../families/members.js';
import { loadMedia } from '../media/attachments.js';
import type { PrintedPagesDocument, PdfDocument } from '../pdf/documents.js';
import { getBiography } from '../stories/biographies.js';
import { buildBiographyBook } from '../stories/biographyBook.js';
import { createNote, createNotePages, createPhotoPages, type NoteItem } from '../yearbooks/printedPages.js';
import { findFamilyPhotos, listFamilyPhotos } from '../yearbooks/familyPhotos.js';
import { buildYearbookDocument, compileYearbook } from '../yearbooks/yearbooks.js';

export const PRODUCT_BY_SOURCE: Record<KeepsakeContent['source'], Product> = {
  photos: 'photoBook',
  yearbook: 'photoBook',
  biography: 'bioBook',
  card: 'card',
  calendar: 'calendar',
};

const CALENDAR_MONTH_COUNT = 12;
const HANDWRITING_LENGTH = 180;

/** Leaves out the `mediaIds` that are deleted or hidden. */
function buildPhotoBook(
  context: Context,
  userId: string,
  familyId: string,
  title: string,
  mediaIds: string[],
): PrintedPagesDocument {
  const photosById = findFamilyPhotos(context, userId, familyId, mediaIds);
  const photos = [...new Set(mediaIds)].flatMap((mediaId) => photosById.get(mediaId) ?? []);
  if (photos.length === 0) throw createNotFoundError('whole-family photo', String(mediaIds[0]));
  const cover: PrintedPage = { layout: 'cover', title, subtitle: '', photo: photos[0]?.photo ?? null };
  return { type: 'photoBook', title, pages: [cover, ...createPhotoPages('', photos, 1)] };
}

function buildApprovedBiography(context: Context, userId: string, familyId: string, personId: string): PdfDocument {
  requireFamilyPerson(context, familyId, personId);
  if (getBiography(context, userId, personId).status !== 'approved') {
    throw new ApiError(409, 'BIOGRAPHY_NOT_APPROVED', `The biography of person "${personId}" is not approved.`);
  }
  return buildBiographyBook(context, userId, personId);
}

function createCardNote(
  { database }: Context,
  t: Translator,
  { id, kind, text, media, guestName, signerName, authorPersonId }: CardEntry,
): NoteItem {
  const name =
    kind === 'assistant'
      ? t('keepsakes.card.assistantName')
      : (guestName ?? signerName ?? findPerson(database, authorPersonId ?? '')?.name);
  const attribution = [name, (kind === 'voice' || kind === 'video') && t(`keepsakes.card.${kind}`)]
    .filter(Boolean)
    .join(', ');
  return createNote(id, {
    text,
    attribution,
    isHandwritten: text.length <= HANDWRITING_LENGTH,
    photo: kind === 'photo' ? media : null,
  });
}

function buildCard(context: Context, userId: string, familyId: string, cardId: string): PrintedPagesDocument {
  const card = getCard(context, userId, cardId);
  const recipient = requireFamilyPerson(context, familyId, card.recipientPersonId);
  if (card.status !== 'delivered') throw new ApiError(409, 'CARD_NOT_DELIVERED', `Card "${cardId}" is ${card.status}.`);
  const t = getUserTranslator(context.database, userId);
  const notes = card.entries.map((entry) => createCardNote(context, t, entry));
  const title =
    card.kind === 'birthday'
      ? t('keepsakes.card.birthdayTitle', { name: getCalledName(recipient) })
      : t('keepsakes.card.remembranceTitle', { name: recipient.name });
  const photo =
    notes.find((note) => note.photo)?.photo ?? loadMedia(context, { type: 'person', id: recipient.id })[0] ?? null;
  const cover: PrintedPage = {
    layout: 'cover',
    title,
    subtitle: t('keepsakes.card.subtitle', { year: card.year }),
    photo,
  };
  return { type: 'card', title, pages: [cover, ...createNotePages('', notes, LIMITS.cardEntryCount)] };
}

/** A month without a photo falls back to the same month of the previous year, then to a recent photo. */
function buildCalendar(context: Context, userId: string, familyId: string, startMonth: string): PrintedPagesDocument {
  const t = getUserTranslator(context.database, userId);
  const firstMonth = Temporal.PlainYearMonth.from(startMonth);
  const lastDay = firstMonth.add({ months: CALENDAR_MONTH_COUNT }).toPlainDate({ day: 1 }).subtract({ days: 1 });
  const entries = listCalendarEntries(context, userId, familyId, { from: `${startMonth}-01`, to: lastDay.toString() });
  const recentPhotos = listFamilyPhotos(context, userId, familyId, { limit: CALENDAR_MONTH_COUNT }).items;

  const monthPages = Array.from({ length: CALENDAR_MONTH_COUNT }, (_page, index): PrintedPage => {
    const month = firstMonth.add({ months: index }).toString();
    const photo =
      getMonthPhoto(context, userId, familyId, month).photo ??
      getMonthPhoto(context, userId, familyId, firstMonth.add({ months: index - 12 }).toString()).photo ??
      recentPhotos[index % recentPhotos.length]?.photo ??
      null;
    const birthdays = entries
      .filter(({ kind, startDate }) => kind === 'birthday' && startDate.startsWith(month))
      .map(({ title, startDate }) => ({ day: Number(startDate.slice(-2)), name: title }));
    return { layout: 'month', title: formatCalendarDate(t, month, 'monthAndYear'), month, photo, birthdays };
  });

  const title = findFamily(context.database, familyId)?.name ?? '';
  const subtitle = [startMonth, lastDay.toString()]
    .map((date) => formatCalendarDate(t, date, 'monthAndYear'))
    .join(' – ');
  const cover: PrintedPage = { layout: 'cover', title, subtitle, photo: recentPhotos[0]?.photo ?? null };
  return { type: 'calendar', title, pages: [cover, ...monthPages] };
}

/** Builds the `PdfDocument` for `content` from rows that are visible to `userId`. */
function buildDocument(context: Context, userId: string, familyId: string, content: KeepsakeContent): PdfDocument {
  switch (content.source) {
    case 'photos':
      return buildPhotoBook(context, userId, familyId, content.title, content.mediaIds);
    case 'yearbook':
      return buildYearbookDocument(compileYearbook(context, userId, familyId, content.year));
    case 'biography':
      return buildApprovedBiography(context, userId, familyId, content.personId);
    case 'card':
      return buildCard(context, userId, familyId, content.cardId);
    case 'calendar':
      return buildCalendar(context, userId, familyId, content.startMonth);
  }
}

/** For a preview or a new order. */
export function buildKeepsakeDocument(
  context: Context,
  userId: string,
  familyId: string,
  content: KeepsakeContent,
): PdfDocument {
  requireMember(context, userId, familyId);
  if (content.source === 'yearbook') requirePremium(context, userId);
  return buildDocument(context, userId, familyId, content);
}

/** The content of `order` as it is now. Null if the order stores no `content`. */
export function buildOrderDocument(context: Context, { id, ownerId, familyId, content }: OrderRow): PdfDocument | null {
  if (familyId === null || content === null) return null;
  try {
    requireMember(context, ownerId, familyId);
    return buildDocument(context, ownerId, familyId, JSON.parse(content));
  } catch (error) {
    if (!(error instanceof ApiError) || error.statusCode !== 404) throw error;
    throw new ApiError(409, 'ORDER_CONTENT_UNAVAILABLE', `The content of order "${id}" is deleted or hidden.`);
  }
}
