import { defineEvent } from '../../jobs/definitions.js';

export const grantApproved = defineEvent<{ grantId: string }>('accessGrant.approved');
