import { useTranslation } from 'react-i18next';
import type { RequestBody } from '../../api/types';
import { JOURNAL_WRITES } from '../../sync/features/journals';
import { diffBodies } from '../../sync/edits';
import { convertToPlainText } from '../../utils/journalHtml';
import type { JournalTemplate, JournalVisibility } from '../../utils/journals';
import { useMembership } from '../useSession';
import { useWrite } from '../useWrite';

export interface JournalContent {
  title: string;
  bodyHtml: string;
  visibility: JournalVisibility;
  /** The descendants whom the owner was shown when they chose that visibility. */
  readerIds?: string[];
}

/** A journal as the server will have it once the queue is sent. */
export interface QueuedJournal {
  id: string;
  content: JournalContent;
}

/** Returns a function that queues the change from `previous` to `content`, or without `previous` a new journal. */
export function useJournalSaving(
  template: JournalTemplate,
): (content: JournalContent, previous: QueuedJournal | undefined) => QueuedJournal {
  const { t } = useTranslation();
  const { familyId } = useMembership();
  const creation = useWrite('createJournal');
  const edit = useWrite('editJournal');

  const buildBody = ({ title, bodyHtml, visibility }: JournalContent): JournalContent => ({
    title: title.trim() || t('journals.untitled'),
    bodyHtml,
    visibility,
  });

  return (content, previous) => {
    const body = buildBody(content);
    // If the write is refused, `summary` is what the user can copy.
    const details = { summary: `${body.title}\n${convertToPlainText(body.bodyHtml)}`.trim() };
    const { readerIds } = content;
    if (!previous) {
      return { id: creation.enqueue({ path: { familyId }, body: { ...body, readerIds, template } }, details), content };
    }
    const changes: RequestBody<'editJournal'> = diffBodies(
      buildBody(previous.content),
      body,
      JOURNAL_WRITES.editJournal.textFields,
    );
    if (changes.visibility === 'descendants') changes.readerIds = readerIds;
    if (Object.keys(changes).length > 0) edit.enqueue({ path: { journalId: previous.id }, body: changes }, details);
    return { id: previous.id, content };
  };
}
