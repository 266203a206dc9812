import { defineEvent } from '../../jobs/definitions.js';

export const answerCreated = defineEvent<{ answerId: string; authorId: string; requesterIds: string[] }>(
  'answer.created',
);
