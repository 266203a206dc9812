import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import type { Translator } from '../../i18n/index.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import type { Person } from '../../schemas/people.js';
import type { Section } from '../../schemas/stories.js';
import type { BookBlock, BookDocument } from '../pdf/documents.js';
import { getBiography } from './biographies.js';

function describeLifespan(t: Translator, { birthDate, deathDate, isDeceased }: Person): string {
  const [birthYear, deathYear] = [birthDate, deathDate].map((date) => date?.match(/^\d{4}/)?.[0]);
  if (birthYear && deathYear) return `${birthYear} – ${deathYear}`;
  return t(isDeceased ? 'stories.book.memorialSubtitle' : 'stories.book.subtitle');
}

function createSectionBlocks(t: Translator, section: Section, previous: Section | undefined): BookBlock[] {
  const { heading, text, media, attribution, isEdited } = section;
  const blocks: BookBlock[] = heading === previous?.heading ? [] : [{ type: 'heading', text: heading }];
  const photo = media.find((item) => item.kind === 'photo');
  if (photo) blocks.push({ type: 'photo', photo });

  const hasRecording = media.some((item) => item.kind === 'audio');
  const body = [text, hasRecording && t('stories.book.recordingNote')].filter(Boolean).join('\n');
  if (body === '') return blocks;
  if (!attribution) return [...blocks, { type: 'paragraph', text: body }];
  const { name } = attribution;
  return [
    ...blocks,
    { type: 'quote', text: body, attribution: isEdited ? t('stories.book.editedAttribution', { name }) : name },
  ];
}

/** The printable content of a biography, as `viewerId` sees it. */
export function buildBiographyBook(context: Context, viewerId: string, personId: string): BookDocument {
  const { person, chapters } = getBiography(context, viewerId, personId);
  const t = getUserTranslator(context.database, viewerId);
  const bookChapters = chapters
    .map(({ title, sections }) => {
      const included = sections.filter((section) => section.state === 'included');
      return {
        title,
        blocks: included.flatMap((section, index) => createSectionBlocks(t, section, included[index - 1])),
      };
    })
    .filter((chapter) => chapter.blocks.length > 0);
  if (bookChapters.length === 0) {
    throw new ApiError(409, 'BIOGRAPHY_EMPTY', `The biography of person "${personId}" has no chapters.`);
  }
  return {
    type: 'book',
    title: person.name,
    subtitle: describeLifespan(t, person),
    photo: person.photo,
    chapters: bookChapters,
  };
}
