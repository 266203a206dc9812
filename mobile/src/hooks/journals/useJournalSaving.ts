import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import type { ApiRequest, Schemas } from '../../api/types';
import type { JournalTemplate, JournalVisibility } from '../../utils/journals';
import { useApiMutation } from '../useApiMutation';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';
import { useWrite } from '../useWrite';

export interface JournalContent {
  title: string;
  bodyHtml: string;
  visibility: JournalVisibility;
}

/** The `id` and `revision` that a save replaces. `id` is undefined for a new journal. */
interface SaveTarget {
  id: string | undefined;
  revision: number;
}

interface JournalSaving {
  saveNow(content: JournalContent): Promise<Schemas['Journal']>;
  /** Awaits a save in progress, then queues `content` if it has unsaved changes. */
  saveOnLeaving(content: JournalContent): Promise<void>;
  isPending: boolean;
  error: Error | null;
}

export function useJournalSaving(initialTarget: SaveTarget, template: JournalTemplate): JournalSaving {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const { familyId } = useMembership();
  const creation = useApiMutation('createJournal', ['listJournals']);
  const update = useApiMutation('updateJournal', ['listJournals']);
  const queuedCreation = useWrite('createJournal');
  const queuedUpdate = useWrite('updateJournal');
  const target = useRef(initialTarget);
  const savedContent = useRef<JournalContent>(undefined);
  const runningSave = useRef<Promise<unknown>>(undefined);

  function sendContent<Result>(
    content: JournalContent,
    create: (request: ApiRequest<'createJournal'>) => Result,
    replace: (request: ApiRequest<'updateJournal'>) => Result,
  ): Result {
    const { id, revision } = target.current;
    const body = { ...content, title: content.title.trim() || t('journals.untitled') };
    return id
      ? replace({ path: { journalId: id }, body: { ...body, revision } })
      : create({ path: { familyId }, body: { ...body, template } });
  }

  function saveNow(content: JournalContent): Promise<Schemas['Journal']> {
    const save = sendContent(content, creation.mutateAsync, update.mutateAsync).then((journal) => {
      target.current = journal;
      savedContent.current = content;
      queryClient.setQueryData(['getJournal', { path: { journalId: journal.id } }], journal);
      return journal;
    });
    runningSave.current = save.catch((error: unknown) => {
      // NOT_FOUND means that the journal was deleted on another device; without an `id`, the next save creates one.
      if (getErrorCode(error) === 'NOT_FOUND') target.current = { id: undefined, revision: 0 };
    });
    return save;
  }

  async function saveOnLeaving(content: JournalContent): Promise<void> {
    await runningSave.current;
    if (content === savedContent.current) return;
    const details = { summary: content.title };
    await sendContent(
      content,
      (request) => queuedCreation.submit(request, details),
      (request) => queuedUpdate.submit(request, details),
    );
  }

  const operations = [creation, update, queuedCreation, queuedUpdate];
  return {
    saveNow,
    saveOnLeaving,
    isPending: operations.some((operation) => operation.isPending),
    error: update.error ?? creation.error,
  };
}
