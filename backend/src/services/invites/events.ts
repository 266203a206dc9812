import { defineEvent } from '../../jobs/definitions.js';

export const inviteAccepted = defineEvent<{ familyId: string; userId: string }>('invite.accepted');
