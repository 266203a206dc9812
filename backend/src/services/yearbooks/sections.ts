import type { Context } from '../../context.js';
import { listVisibleEvents } from '../../db/repositories/events.js';
import type { PeriodParameters } from '../../db/repositories/familyPhotos.js';
import { listVisibleTrips } from '../../db/repositories/trips.js';
import { listCardExcerpts, listLongestAnswers, listNewProfiles } from '../../db/repositories/yearbooks.js';
import { formatCalendarDate } from '../../i18n/formats.js';
import type { Translator } from '../../i18n/index.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import { toDateInZone, toInstantInZone } from '../calendar/dates.js';
import { loadMediaByResource } from '../media/attachments.js';
import { getPromptText } from '../stories/prompts/index.js';
import { createExcerpt, createNote, type NoteItem, type PhotoItem } from './printedPages.js';
import { listMostLikedPhotos } from './familyPhotos.js';

export interface YearbookScope extends PeriodParameters {
  year: number;
  timeZone: string;
}

export interface YearbookSection {
  title: string;
  photos?: PhotoItem[];
  notes?: NoteItem[];
  notesPerPage?: number;
}

const PHOTOS_PER_MONTH = 8;
const STORY_COUNT = 6;
const CARD_EXCERPT_LENGTH = 160;
const STORY_EXCERPT_LENGTH = 450;
const LIST_ITEMS_PER_PAGE = 7;

function compileMonths(context: Context, t: Translator, scope: YearbookScope): YearbookSection[] {
  const months = Array.from({ length: 12 }, (_month, index) => `${scope.year}-${String(index + 1).padStart(2, '0')}`);
  const boundaries = months.map((month) => toInstantInZone(`${month}-01`, scope.timeZone));
  return months.map((month, index) => {
    const period = {
      ...scope,
      startsAt: boundaries[index] ?? scope.startsAt,
      endsAt: boundaries[index + 1] ?? scope.endsAt,
    };
    const photos = listMostLikedPhotos(context, period, PHOTOS_PER_MONTH).sort((first, second) =>
      first.postedAt.localeCompare(second.postedAt),
    );
    return { title: formatCalendarDate(t, month, 'month'), photos };
  });
}

function compileBirthdays({ database }: Context, t: Translator, scope: YearbookScope): YearbookSection {
  const notes = listCardExcerpts(database, scope).map(({ id, recipientName, age, text, authorName }) =>
    createNote(id, {
      heading:
        age === null
          ? t('yearbooks.birthday', { name: recipientName })
          : t('yearbooks.birthdayWithAge', { name: recipientName, age }),
      text: createExcerpt(text ?? '', CARD_EXCERPT_LENGTH),
      attribution: authorName ?? '',
      isHandwritten: true,
    }),
  );
  return { title: t('yearbooks.sections.birthdays'), notes, notesPerPage: 3 };
}

/** `occasions` with a cover become photo items, and the others note items. */
function compileOccasions(
  context: Context,
  t: Translator,
  title: string,
  type: 'event' | 'trip',
  occasions: { id: string; title: string; startDate: string }[],
): YearbookSection {
  const occasionIds = occasions.map(({ id }) => id);
  const covers = loadMediaByResource(context, type, occasionIds);
  const photos: PhotoItem[] = [];
  const notes: NoteItem[] = [];
  for (const { id, title: heading, startDate } of occasions) {
    const photo = covers.get(id)?.[0];
    const date = formatCalendarDate(t, startDate, 'dayAndMonth');
    if (photo) photos.push({ id, photo, caption: `${heading} · ${date}` });
    else notes.push(createNote(id, { heading, attribution: date }));
  }
  return { title, photos, notes, notesPerPage: LIST_ITEMS_PER_PAGE };
}

function compileEventsAndTrips(context: Context, t: Translator, scope: YearbookScope): YearbookSection[] {
  const today = toDateInZone(context.clock.now(), scope.timeZone);
  const range = { ...scope, from: `${scope.year}-01-01`, to: `${scope.year}-12-31` };
  const hasTakenPlace = ({ startDate }: { startDate: string }): boolean =>
    startDate >= range.from && startDate <= today;
  const events = listVisibleEvents(context.database, range).filter(
    (event) => event.audience === 'all' && !event.isCancelled,
  );
  const trips = listVisibleTrips(context.database, range).filter((trip) => !trip.isTravellersOnly);
  return [
    compileOccasions(context, t, t('yearbooks.sections.events'), 'event', events.filter(hasTakenPlace)),
    compileOccasions(context, t, t('yearbooks.sections.trips'), 'trip', trips.filter(hasTakenPlace)),
  ];
}

function compileNewMembers({ database }: Context, t: Translator, scope: YearbookScope): YearbookSection {
  const notes = listNewProfiles(database, scope).map(({ id, name, createdAt }) => {
    const month = formatCalendarDate(t, toDateInZone(createdAt, scope.timeZone), 'month');
    return createNote(id, { heading: name, attribution: t('yearbooks.joined', { month }) });
  });
  return { title: t('yearbooks.sections.newMembers'), notes, notesPerPage: LIST_ITEMS_PER_PAGE };
}

function compileStories({ database }: Context, t: Translator, scope: YearbookScope): YearbookSection {
  const answers = listLongestAnswers(database, { ...scope, rowLimit: STORY_COUNT });
  const notes = answers.map(({ id, promptId, text, authorName, subjectName }) =>
    createNote(id, {
      heading: getPromptText(t, promptId, 'heading'),
      text: createExcerpt(text, STORY_EXCERPT_LENGTH),
      attribution:
        authorName === subjectName ? authorName : t('yearbooks.storyAttribution', { authorName, subjectName }),
    }),
  );
  return { title: t('yearbooks.sections.stories'), notes, notesPerPage: 2 };
}

/** The sections of the year, from content that is visible to every member and not hidden from the viewer by a block. */
export function compileSections(context: Context, scope: YearbookScope): YearbookSection[] {
  const t = getUserTranslator(context.database, scope.viewerId);
  return [
    ...compileMonths(context, t, scope),
    compileBirthdays(context, t, scope),
    ...compileEventsAndTrips(context, t, scope),
    compileNewMembers(context, t, scope),
    compileStories(context, t, scope),
  ];
}
