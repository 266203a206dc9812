import { defineEvent } from '../../jobs/definitions.js';

/** An account holder's profile became a memorial. */
export const deathFinalized = defineEvent<{ personId: string; familyId: string; holderId: string | null }>(
  'person.deathFinalized',
);

/** Parent edges were added to, or removed from, the family's tree. */
export const lineageChanged = defineEvent<{ familyId: string }>('tree.lineageChanged');
