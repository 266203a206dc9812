import { defineEvent } from '../../jobs/definitions.js';

export const journalShared = defineEvent<{ journalId: string; ownerId: string }>('journal.shared');
