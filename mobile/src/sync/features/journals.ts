import type { QueryDefinitions, WriteDefinitions } from '../types';

export const JOURNAL_WRITES = {
  createJournal: {
    type: 'journal',
    action: 'create',
    deletedBy: { operationId: 'deleteJournal', parameter: 'journalId' },
  },
  updateJournal: { type: 'journal', action: 'update' },
  deleteJournal: { type: 'journal', action: 'delete' },
} satisfies WriteDefinitions;

export const JOURNAL_QUERIES = {
  listJournals: { follows: ['journal'] },
  getJournal: { follows: ['journal'] },
  listDescendants: { follows: ['person'] },
} satisfies QueryDefinitions;
