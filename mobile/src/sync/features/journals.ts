import type { ApiRequest, RequestBody, Schemas } from '../../api/types';
import { selectNarrowerVisibility } from '../../shared/journalVisibility.generated';
import { createExcerpt, listPhotos } from '../../utils/journalHtml';
import type { Page } from '../cachedPages';
import { omitFields } from '../edits';
import { addItem, changeItem, changeItems, EMPTY_PAGE, replaceItems } from '../items';
import type { QueryDefinitions, ShownWrite, WriteDefinitions } from '../types';

type Journal = Schemas['Journal'];
type JournalSummary = Schemas['JournalSummary'];
type JournalEdit = RequestBody<'editJournal'>;
type EditRequest = ApiRequest<'editJournal'>;

const AUDIENCE_FIELDS = ['visibility', 'readerIds'];

function isNarrowing({ visibility, base }: JournalEdit): boolean {
  return !!visibility && selectNarrowerVisibility(visibility, base?.visibility ?? visibility) === visibility;
}

function splitNarrowing(edit: JournalEdit): { narrowing: JournalEdit; rest: JournalEdit } {
  if (!isNarrowing(edit)) return { narrowing: {}, rest: edit };
  const { visibility, readerIds, base } = edit;
  return {
    narrowing: { visibility, readerIds, base: { visibility: base?.visibility } },
    rest:
      base?.bodyHtml === undefined
        ? omitFields(edit, [...AUDIENCE_FIELDS, 'base'])
        : { ...omitFields(edit, AUDIENCE_FIELDS), base: { bodyHtml: base.bodyHtml } },
  };
}

/** A narrowing stays apart from text, which the server may refuse, unless it takes back an unsent change of audience. */
function combineEdits(earlier: EditRequest, later: EditRequest): EditRequest | undefined {
  const isKeptApart = isNarrowing(later.body) ? !earlier.body.visibility : isNarrowing(earlier.body);
  if (isKeptApart) return undefined;
  return { ...earlier, body: { ...earlier.body, ...later.body, base: { ...later.body.base, ...earlier.body.base } } };
}

export const JOURNAL_WRITES = {
  createJournal: {
    type: 'journal',
    action: 'create',
    editedBy: 'editJournal',
    deletedBy: { operationId: 'deleteJournal', parameter: 'journalId' },
  },
  editJournal: {
    type: 'journal',
    action: 'update',
    textFields: ['bodyHtml', 'visibility'],
    audience: { fields: AUDIENCE_FIELDS, split: splitNarrowing },
    combine: combineEdits,
  },
  // Only the releases up to 1.2.0 queued this operation.
  updateJournal: { type: 'journal', action: 'update' },
  deleteJournal: { type: 'journal', action: 'delete' },
} satisfies WriteDefinitions;

function describeBody(
  bodyHtml: string,
  knownPhotos: Schemas['Media'][],
): Pick<Journal, 'bodyHtml' | 'photos' | 'coverPhoto' | 'excerpt'> {
  const photos = listPhotos(bodyHtml, knownPhotos);
  return { bodyHtml, photos, coverPhoto: photos[0] ?? null, excerpt: createExcerpt(bodyHtml) };
}

function buildJournal(write: ShownWrite<'createJournal'>): Journal {
  const { title, bodyHtml, visibility, template = 'blank' } = write.request.body;
  return (
    write.response ?? {
      id: write.createdId,
      ownerId: write.accountId,
      ownerPersonId: write.personId,
      title,
      visibility,
      template,
      revision: 1,
      isConflictCopy: false,
      updatedAt: write.createdAt,
      ...describeBody(bodyHtml, []),
    }
  );
}

function applyToJournal<Each extends JournalSummary & Partial<Journal>>(
  journal: Each,
  write: ShownWrite,
): Each | undefined {
  if (write.operationId === 'deleteJournal') return undefined;
  if (write.operationId !== 'editJournal' && write.operationId !== 'updateJournal') return journal;
  if (write.response) return write.response.id === journal.id ? { ...journal, ...write.response } : journal;
  const { title = journal.title, visibility = journal.visibility, bodyHtml } = write.request.body;
  const body = bodyHtml === undefined ? {} : describeBody(bodyHtml, journal.photos ?? []);
  return { ...journal, ...body, title, visibility, updatedAt: write.createdAt };
}

function applyToList(
  list: Page<JournalSummary>,
  write: ShownWrite,
  { query }: ApiRequest<'listJournals'>,
): Page<JournalSummary> {
  const isAdded = write.operationId === 'createJournal' && (query?.ownerPersonId ?? write.personId) === write.personId;
  const journals = isAdded
    ? addItem(list.items, buildJournal(write), 'first')
    : changeItems(list.items, write, applyToJournal);
  return replaceItems(list, journals);
}

export const JOURNAL_QUERIES = {
  listJournals: { follows: ['journal'], applyWrite: applyToList },
  getJournal: {
    follows: ['journal'],
    applyWrite: (journal, write) => changeItem(journal, write, applyToJournal),
    buildUnsentData: (write) => (write.operationId === 'createJournal' ? buildJournal(write) : undefined),
  },
  listDescendants: { follows: ['person'] },
  listJournalReaders: {
    follows: ['journal', 'accessGrant'],
    followsEvery: ['person'],
    buildUnsentData: () => EMPTY_PAGE,
  },
  listAccessRequests: { follows: ['accessGrant', 'person'], followsRemovals: true },
} satisfies QueryDefinitions;
