import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { renewPhotoUrls, type JournalTemplate } from '../../utils/journals';
import { isWithinLimit } from '../../utils/text';
import { useDraft } from '../useDraft';
import { useFeedback } from '../useFeedback';
import { useIsOnline } from '../useIsOnline';
import { useMembership } from '../useSession';
import { useJournalSaving, type JournalContent } from './useJournalSaving';

interface JournalEditor {
  initialHtml: string;
  content: JournalContent;
  update(changes: Partial<JournalContent>): void;
  status: 'unchanged' | 'saving' | 'saved' | 'savedOnPhone' | 'tooLong';
  /** True after a revision conflict, when the editor has switched to the copy that the server created. */
  isEditingCopy: boolean;
}

const AUTOSAVE_DELAY_MS = 1500;
const RETRY_DELAY_MS = 15_000;

/** Stores each change in a draft, and saves it to the server after `AUTOSAVE_DELAY_MS` and on leaving the screen. */
export function useJournalEditor(template: JournalTemplate, journal?: Schemas['Journal']): JournalEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError, showToast } = useFeedback();
  const { familyId } = useMembership();
  const isOnline = useIsOnline();
  const [journalId, setJournalId] = useState(journal?.id);
  const draft = useDraft(`journal:${journalId ?? `${familyId}:${template}`}`, {
    revision: journal?.revision ?? 0,
    content: {
      title: journal?.title ?? '',
      bodyHtml: journal?.bodyHtml ?? t(`journals.templateBodies.${template}`),
      visibility: journal?.visibility ?? 'private',
    },
  });
  const [initialHtml] = useState(() => renewPhotoUrls(draft.value.content.bodyHtml, journal?.photos ?? []));
  const [content, setContent] = useState<JournalContent>(draft.value.content);
  const [savedContent, setSavedContent] = useState(draft.isSaved ? undefined : content);
  const [revision, setRevision] = useState(draft.value.revision);
  const [isEditingCopy, setIsEditingCopy] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const { saveNow, saveOnLeaving, isPending, error } = useJournalSaving({ id: journalId, revision }, template);

  const hasChanges = content !== savedContent;
  const isTooLong =
    !isWithinLimit(content.bodyHtml, LIMITS.journalHtmlLength) || !isWithinLimit(content.title, LIMITS.titleLength);
  const update = (changes: Partial<JournalContent>): void => setContent((current) => ({ ...current, ...changes }));

  const storeDraft = useEffectEvent(() => (hasChanges ? draft.update({ content, revision }) : draft.clear()));
  useEffect(() => {
    if (!isLeaving) storeDraft();
  }, [content, revision, journalId, hasChanges, isLeaving]);

  const autosave = useEffectEvent(async () => {
    const saved = await saveNow(content).catch(() => undefined);
    if (!saved) return;
    if (saved.id !== journalId) draft.clear();
    if (journalId && saved.id !== journalId) {
      setIsEditingCopy(true);
      update({ visibility: saved.visibility });
    }
    setJournalId(saved.id);
    setRevision(saved.revision);
    setSavedContent(content);
  });
  const canAutosave = hasChanges && isOnline && !isPending && !isTooLong && !isLeaving;
  useEffect(() => {
    if (!canAutosave) return undefined;
    const timer = setTimeout(() => void autosave(), error ? RETRY_DELAY_MS : AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canAutosave, content, error]);

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    if (isLeaving) return;
    setIsLeaving(true);
    // With `isTooLong`, the content stays in the draft, which the editor restores on its next mount.
    if (isTooLong) showToast(t('journals.keptAsDraft'));
    else await saveOnLeaving(content).then(draft.clear, showError);
    navigation.dispatch(action);
  }
  usePreventRemove(hasChanges, ({ data }) => void saveAndLeave(data.action));

  function getStatus(): JournalEditor['status'] {
    if (isTooLong) return 'tooLong';
    if (hasChanges) return isOnline && !error ? 'saving' : 'savedOnPhone';
    return journalId ? 'saved' : 'unchanged';
  }

  return { initialHtml, content, update, status: getStatus(), isEditingCopy };
}
