import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { countMarkup } from '../../shared/journalMarkup.generated';
import { renewPhotoUrls } from '../../utils/journalHtml';
import type { JournalTemplate } from '../../utils/journals';
import { isWithinLimit } from '../../utils/text';
import { useDraft } from '../useDraft';
import { useFeedback } from '../useFeedback';
import { useIsConnected } from '../useIsOnline';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';
import { usePendingWrite } from '../writes/useUnsentWrites';
import { useJournalSaving, type JournalContent, type QueuedJournal } from './useJournalSaving';

interface JournalEditor {
  /** Undefined until the first save of a new journal. */
  journalId: string | undefined;
  initialHtml: string;
  content: JournalContent;
  update(changes: Partial<JournalContent>): void;
  status: 'unchanged' | 'saving' | 'saved' | 'savedOnPhone' | 'tooLong' | 'refused';
  isBodyTooLong: boolean;
}

interface JournalDraft {
  content: JournalContent;
  /** The content that `content` was typed over. A draft of a release up to 1.2.0 has `revision` instead. */
  base?: JournalContent;
  revision?: number;
}

const AUTOSAVE_DELAY_MS = 1500;

function isSameContent(first: JournalContent, second: JournalContent): boolean {
  return first.title === second.title && first.bodyHtml === second.bodyHtml && first.visibility === second.visibility;
}

/** If a draft's base is unknown, an empty `bodyHtml` makes the server keep both texts. */
function resolveBase(journal: Schemas['Journal'], { base, revision = journal.revision }: JournalDraft): JournalContent {
  const { title, bodyHtml, visibility } = journal;
  return base ?? { title, visibility, bodyHtml: revision === journal.revision ? bodyHtml : '' };
}

/**
 * Queues the changes after `AUTOSAVE_DELAY_MS`, on leaving the screen and when the app loses focus. Until then, and while
 * a field is over its limit, they are in a draft.
 */
export function useJournalEditor(template: JournalTemplate, journal?: Schemas['Journal']): JournalEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { writeQueue } = useRuntime();
  const { familyId } = useMembership();
  const isConnected = useIsConnected();
  const queueSave = useJournalSaving(template);
  const blankContent: JournalContent = {
    title: '',
    bodyHtml: t(`journals.templateBodies.${template}`),
    visibility: 'private',
  };
  const [journalId, setJournalId] = useState(journal?.id);
  const draft = useDraft<JournalDraft>(`journal:${journalId ?? `${familyId}:${template}`}`, {
    content: journal
      ? { title: journal.title, bodyHtml: journal.bodyHtml, visibility: journal.visibility }
      : blankContent,
  });
  const [content, setContent] = useState(draft.value.content);
  const [base, setBase] = useState(journal ? resolveBase(journal, draft.value) : blankContent);
  const [initialHtml] = useState(() => renewPhotoUrls(content.bodyHtml, journal?.photos ?? []));
  const pendingWrite = usePendingWrite(journalId ?? '');

  const isBodyTooLong =
    !isWithinLimit(content.bodyHtml, LIMITS.journalHtmlLength) ||
    countMarkup(content.bodyHtml) > LIMITS.journalMarkupCount;
  const savableContent = {
    ...content,
    title: isWithinLimit(content.title, LIMITS.titleLength) ? content.title : base.title,
    bodyHtml: isBodyTooLong ? base.bodyHtml : content.bodyHtml,
  };
  const isTooLong = !isSameContent(content, savableContent);
  const hasChanges = !isSameContent(savableContent, base);

  function saveContent(previous: QueuedJournal | undefined, savedContent = savableContent): void {
    const { id } = queueSave(savedContent, previous);
    if (id !== journalId || !isTooLong) draft.clear();
    else draft.update({ content, base: savedContent });
    setJournalId(id);
    setBase(savedContent);
  }

  function saveChanges(): void {
    if (hasChanges) saveContent(journalId ? { id: journalId, content: base } : undefined);
  }

  const storeDraft = useEffectEvent(() => (hasChanges || isTooLong ? draft.update({ content, base }) : draft.clear()));
  useEffect(() => {
    storeDraft();
  }, [content, journalId]);

  const autosave = useEffectEvent(saveChanges);
  const delayMs = content.visibility === base.visibility ? AUTOSAVE_DELAY_MS : 0;
  useEffect(() => {
    const timer = setTimeout(() => autosave(), delayMs);
    return () => clearTimeout(timer);
  }, [content, delayMs]);
  useEffect(() => focusManager.subscribe(() => autosave()), []);

  // NOT_FOUND means that another device deleted the journal, so the text continues in a new, private one.
  const orphanedWrite =
    pendingWrite?.errorCode === 'NOT_FOUND' && pendingWrite.operationId === 'editJournal' ? pendingWrite : undefined;
  const saveAsNew = useEffectEvent(() => {
    setContent({ ...content, visibility: 'private' });
    saveContent(undefined, { ...savableContent, visibility: 'private' });
  });
  useEffect(() => {
    if (orphanedWrite) void writeQueue.discard(orphanedWrite).then(() => saveAsNew());
  }, [orphanedWrite, writeQueue]);

  usePreventRemove(hasChanges || isTooLong, ({ data }) => {
    saveChanges();
    if (isTooLong) showToast(t('journals.keptAsDraft'));
    navigation.dispatch(data.action);
  });

  function getStatus(): JournalEditor['status'] {
    if (isTooLong) return 'tooLong';
    if (hasChanges) return 'saving';
    if (pendingWrite?.errorCode) return 'refused';
    if (pendingWrite) return isConnected ? 'saving' : 'savedOnPhone';
    return journalId ? 'saved' : 'unchanged';
  }

  const update = (changes: Partial<JournalContent>): void => setContent((current) => ({ ...current, ...changes }));
  return { journalId, initialHtml, content, update, status: getStatus(), isBodyTooLong };
}
