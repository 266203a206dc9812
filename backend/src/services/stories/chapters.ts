import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import {
  insertChapter,
  listChapters,
  listVisibleSections,
  reviseChapter,
  upsertSection,
  type ChapterRow,
  type SectionRow,
} from '../../db/repositories/biographies.js';
import { ApiError, createForbiddenError, createNotFoundError } from '../../errors.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import type { ChapterChanges, Theme } from '../../schemas/stories.js';
import { requireBiography, type BiographyAccess } from './biographies.js';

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
  return listVisibleSections(database, { viewerId: member.userId, personId }).filter((row) => row.theme === theme);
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
    requireCurrentRevision(chapter, changes.revision);
    const rows = listThemeSections(context, editor, theme);
    const title = changes.title ?? chapter.title;
    let hasChanged = title !== chapter.title;

    for (const { answerId, isIncluded, text: newText } of changes.sections ?? []) {
      const row = rows.find((candidate) => candidate.answerId === answerId);
      if (!row) throw createNotFoundError('answer', answerId);
      const text = newText ?? row.text ?? row.answerText;
      // With `newText`, `sourceText` becomes the current `answerText`, so that it is no longer offered as an update.
      const sourceText = newText === undefined ? (row.sourceText ?? row.answerText) : row.answerText;
      upsertSection(context.database, {
        answerId,
        chapterId: chapter.id,
        isIncluded: Number(isIncluded),
        text,
        sourceText,
      });
      hasChanged ||= isIncluded !== Boolean(row.isIncluded) || (isIncluded && text !== row.text);
    }
    if (hasChanged) reviseChapter(context.database, { id: chapter.id, title });
  });
}
