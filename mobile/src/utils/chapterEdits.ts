import type { RequestBody, Schemas } from '../api/types';

type Chapter = Schemas['BiographyChapter'];
type ChapterChanges = RequestBody<'updateChapter'>;

export interface ChapterFormValues {
  title: string;
  sections: {
    answerId: string;
    isIncluded: boolean;
    text: string;
    isOfferSettled: boolean;
    /** What the editor had typed before someone else changed the section's text. It is shown, and never sent. */
    unsavedText?: string;
  }[];
}

/** An editor's unsaved work, without the chapter that it applies to. */
export interface ChapterDraft {
  changes: ChapterChanges;
  /** The `unsavedText` of each section that has one, by answer id. */
  unsavedTexts: Record<string, string>;
}

export const EMPTY_CHAPTER_DRAFT: ChapterDraft = { changes: {}, unsavedTexts: {} };

export function buildChapterForm({ title, sections }: Chapter): ChapterFormValues {
  return {
    title,
    sections: sections.map(({ answerId, state, text }) => ({
      answerId,
      text,
      isIncluded: state === 'included',
      isOfferSettled: false,
    })),
  };
}

/** The fields of `values` that differ from `chapter`. It is empty for an untouched form. */
export function diffChapter(chapter: Chapter, values: ChapterFormValues): ChapterChanges {
  const sections = values.sections.flatMap(({ answerId, isIncluded, text, isOfferSettled }) => {
    const section = chapter.sections.find((candidate) => candidate.answerId === answerId);
    if (!section) return [];
    const changes = {
      ...(isIncluded !== (section.state === 'included') && { isIncluded }),
      ...(text !== section.text && { text, base: { text: section.text }, offeredText: section.newerText ?? undefined }),
      ...(isOfferSettled && { isOfferSettled }),
    };
    return Object.keys(changes).length > 0 ? [{ answerId, ...changes }] : [];
  });
  return { ...(values.title !== chapter.title && { title: values.title }), ...(sections.length > 0 && { sections }) };
}

export function buildChapterDraft(chapter: Chapter, values: ChapterFormValues): ChapterDraft {
  const entries = values.sections.flatMap(({ answerId, unsavedText }) =>
    unsavedText ? [[answerId, unsavedText]] : [],
  );
  return { changes: diffChapter(chapter, values), unsavedTexts: Object.fromEntries(entries) };
}

export function isEmptyChapterDraft({ changes, unsavedTexts }: ChapterDraft): boolean {
  return Object.keys({ ...changes, ...unsavedTexts }).length === 0;
}

/** The form for `chapter` with `changes` applied. A text whose `base` or `offeredText` is outdated becomes the section's `unsavedText`. */
export function restoreChapterForm(chapter: Chapter, { changes, unsavedTexts }: ChapterDraft): ChapterFormValues {
  return {
    title: changes.title ?? chapter.title,
    sections: buildChapterForm(chapter).sections.map((section, index) => {
      const edit = changes.sections?.find(({ answerId }) => answerId === section.answerId);
      const { isIncluded = section.isIncluded, text = section.text, isOfferSettled = false, base } = edit ?? {};
      const isOfferOutdated = Boolean(edit?.offeredText) && edit?.offeredText !== chapter.sections[index]?.newerText;
      const isOutdated = text !== section.text && (base?.text !== section.text || isOfferOutdated);
      return isOutdated
        ? { ...section, isIncluded, unsavedText: text }
        : { ...section, isIncluded, text, isOfferSettled, unsavedText: unsavedTexts[section.answerId] };
    }),
  };
}
