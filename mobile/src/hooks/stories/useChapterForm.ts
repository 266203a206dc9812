import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Schemas } from '../../api/types';
import {
  buildChapterDraft,
  EMPTY_CHAPTER_DRAFT,
  isEmptyChapterDraft,
  restoreChapterForm,
  type ChapterFormValues,
} from '../../utils/chapterEdits';
import { useDraft } from '../useDraft';

interface ChapterForm {
  form: UseFormReturn<ChapterFormValues>;
  hasDraft: boolean;
  clearDraft(): void;
}

/**
 * The form for `chapter`, whose edits are kept as a draft, because saving them needs a connection. Remount the caller
 * to apply the draft to another version of `chapter`.
 */
export function useChapterForm(personId: string, chapter: Schemas['BiographyChapter']): ChapterForm {
  const draft = useDraft(`chapter:${personId}:${chapter.theme}`, EMPTY_CHAPTER_DRAFT);
  const [defaultValues] = useState(() => restoreChapterForm(chapter, draft.value));
  const form = useForm({ defaultValues });
  const { subscribe } = form;

  const saveDraft = useEffectEvent((values: ChapterFormValues) => {
    const nextDraft = buildChapterDraft(chapter, values);
    if (isEmptyChapterDraft(nextDraft)) draft.clear();
    else draft.update(nextDraft);
  });
  useEffect(() => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }), [subscribe]);

  return { form, hasDraft: draft.isSaved, clearDraft: draft.clear };
}
