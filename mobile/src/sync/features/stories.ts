import type { QueryDefinitions, WriteDefinitions } from '../types';

export const STORY_WRITES = {
  createAnswer: { type: 'answer', action: 'create', deletedBy: { operationId: 'deleteAnswer', parameter: 'answerId' } },
  createPromptRequest: { type: 'answer', action: 'update' },
  updateAnswer: { type: 'answer', action: 'update' },
  deleteAnswer: { type: 'answer', action: 'delete' },
} satisfies WriteDefinitions;

export const STORY_QUERIES = {
  listPrompts: { follows: [] },
  getStoryOverview: { follows: ['answer'] },
  listAnswers: { follows: ['answer'] },
  getAnswer: { follows: ['answer'] },
  listBiographies: { follows: ['answer', 'biography'] },
  getBiography: { follows: ['answer', 'biography'] },
} satisfies QueryDefinitions;
