import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import {
  insertChapter,
  insertChapterEditor,
  listChapters,
  listVisibleSections,
  reviseChapter,
  upsertSection,
  type ChapterRow,
  type SectionRow,
} from '../../db/repositories/biographies.js';
import { ApiError, createForbiddenError, createNotFoundError } from '../../errors.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import { LIMITS } from '../../limits.js';
import type { ChapterChanges, Theme } from '../../schemas/stories.js';
import { announceChange } from '../writes/announceChange.js';
import { mergeText } from '../writes/mergeText.js';
import { requireBiography, type BiographyAccess } from './biographies.js';
import { hasRemovedWord } from './retractionRules.js';

type StoredChapter = Pick<ChapterRow, 'id' | 'title' | 'revision'>;

export function requireEditor(context: Context, userId: string, personId: string): BiographyAccess {
  const access = requireBiography(context, userId, personId);
  if (!access.isEditor) throw createForbiddenError(`The caller is neither person "${personId}" nor their guardian.`);
  return access;
}

export function requireCurrentRevision(chapter: StoredChapter, revision: number): void {
  if (revision !== chapter.revision) {
    throw new ApiError(409, 'CHAPTER_CHANGED', `revision is ${revision}, but the chapter is at ${chapter.revision}.`);
  }
}

function listThemeSections({ database }: Context, { member, personId }: BiographyAccess, theme: Theme): SectionRow[] {
  return listVisibleSections(database, { viewerId: member.userId, personId, theme });
}

/** Stores the chapter as compiled for `editor`, unless it is already stored. Later answers get the state 'offered'. */
export function ensureStoredChapter(context: Context, editor: BiographyAccess, theme: Theme): StoredChapter {
  const { database } = context;
  const stored = listChapters(database, [editor.personId]).find((chapter) => chapter.theme === theme);
  if (stored) return stored;

  const t = getUserTranslator(database, editor.member.userId);
  const chapter = { id: randomUUID(), title: t(`stories.chapterTitles.${theme}`), revision: 1 };
  insertChapter(database, { ...chapter, personId: editor.personId, theme });
  for (const { answerId, answerText } of listThemeSections(context, editor, theme)) {
    upsertSection(database, {
      answerId,
      chapterId: chapter.id,
      isIncluded: 1,
      text: answerText,
      sourceText: answerText,
    });
  }
  return chapter;
}

type SectionChanges = NonNullable<ChapterChanges['sections']>[number];

/** One `mergeText` call can take tens of milliseconds. */
const MAX_MERGE_COUNT = 1;

function needsMerge(row: SectionRow, { text, base }: SectionChanges): boolean {
  return text !== undefined && base?.text !== undefined && base.text !== (row.text ?? row.answerText);
}

/** Refuses an edit from an older `base` or `offeredText` that would bring back words that the author has removed since. */
function mergeSectionText(row: SectionRow, changes: SectionChanges): string {
  const { text: edited, base, offeredText = '' } = changes;
  const current = row.text ?? row.answerText;
  const text = needsMerge(row, changes)
    ? mergeText({ field: 'text', maxLength: LIMITS.answerLength, current, edited, base: base?.text })
    : (edited ?? current);
  if (text !== current && hasRemovedWord(text, `${base?.text ?? ''} ${offeredText}`, `${current} ${row.answerText}`)) {
    throw new ApiError(409, 'CHAPTER_CHANGED', `text has words that were removed from answer "${row.answerId}".`);
  }
  return text;
}

/** Returns true if readers see a change. An offer ends only when its section changes, or with `isOfferSettled`. */
function updateSection({ database }: Context, chapterId: string, row: SectionRow, changes: SectionChanges): boolean {
  const wasIncluded = Boolean(row.isIncluded);
  const { isIncluded = wasIncluded, isOfferSettled = false } = changes;
  const text = mergeSectionText(row, changes);
  const isTextChanged = text !== (row.text ?? row.answerText);
  if (isIncluded === wasIncluded && !isTextChanged && !isOfferSettled) return false;

  const sourceText = isTextChanged || isOfferSettled ? row.answerText : (row.sourceText ?? row.answerText);
  upsertSection(database, { answerId: row.answerId, chapterId, isIncluded: Number(isIncluded), text, sourceText });
  return isIncluded !== wasIncluded || (isIncluded && isTextChanged);
}

/** Deletes the chapter's reviews only if the content that its readers see changes. */
export function updateChapter(
  context: Context,
  userId: string,
  { personId, theme }: { personId: string; theme: Theme },
  changes: ChapterChanges,
): void {
  context.database.transaction(() => {
    const editor = requireEditor(context, userId, personId);
    const chapter = ensureStoredChapter(context, editor, theme);
    if (changes.revision !== undefined) requireCurrentRevision(chapter, changes.revision);
    const rows = listThemeSections(context, editor, theme);
    const title = changes.title ?? chapter.title;
    let hasChanged = title !== chapter.title;

    announceChange(context, { type: 'biography', id: personId });
    let mergeCount = 0;
    for (const section of changes.sections ?? []) {
      const row = rows.find((candidate) => candidate.answerId === section.answerId);
      if (!row) throw createNotFoundError('answer', section.answerId);
      if (needsMerge(row, section)) mergeCount += 1;
      if (mergeCount > MAX_MERGE_COUNT) {
        throw new ApiError(409, 'CHAPTER_CHANGED', `More than ${MAX_MERGE_COUNT} of sections changed since base.text.`);
      }
      if (updateSection(context, chapter.id, row, section)) hasChanged = true;
    }
    insertChapterEditor(context.database, { chapterId: chapter.id, userId });
    if (hasChanged) reviseChapter(context.database, { id: chapter.id, title });
  });
}
