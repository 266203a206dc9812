import type { RequestBody, Schemas } from '../api/types';

type Chapter = Schemas['BiographyChapter'];
type ChapterChanges = RequestBody<'updateChapter'>;

export interface ChapterFormValues {
  title: string;
  sections: { answerId: string; isIncluded: boolean; text: string; isOfferSettled: boolean }[];
}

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
  const opened = buildChapterForm(chapter);
  const sections = values.sections.flatMap(({ answerId, isIncluded, text, isOfferSettled }) => {
    const section = opened.sections.find((candidate) => candidate.answerId === answerId);
    if (!section) return [];
    const changes = {
      ...(isIncluded !== section.isIncluded && { isIncluded }),
      ...(text !== section.text && { text, base: { text: section.text } }),
      ...(isOfferSettled && { isOfferSettled }),
    };
    return Object.keys(changes).length > 0 ? [{ answerId, ...changes }] : [];
  });
  return { ...(values.title !== opened.title && { title: values.title }), ...(sections.length > 0 && { sections }) };
}

/** The form for `latest`, with the edits in `values` to every section whose text is the same as in `opened`. */
export function rebaseChapterForm(opened: Chapter, latest: Chapter, values: ChapterFormValues): ChapterFormValues {
  const { title = latest.title, sections = [] } = diffChapter(opened, values);
  return {
    title,
    sections: buildChapterForm(latest).sections.map((section) => {
      const { base, ...changes } = sections.find(({ answerId }) => answerId === section.answerId) ?? {};
      return base && base.text !== section.text ? section : { ...section, ...changes };
    }),
  };
}
