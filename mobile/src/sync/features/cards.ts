import type { QueryDefinitions, WriteDefinitions } from '../types';

export const CARD_WRITES = {
  createCardEntry: {
    type: 'cardEntry',
    action: 'create',
    deletedBy: { operationId: 'deleteCardEntry', parameter: 'cardEntryId' },
  },
  updateCardEntry: { type: 'cardEntry', action: 'update' },
  deleteCardEntry: { type: 'cardEntry', action: 'delete' },
  thankCardSigners: { type: 'card', action: 'update' },
} satisfies WriteDefinitions;

export const CARD_QUERIES = {
  listCards: { follows: ['card', 'cardEntry'] },
  getCard: { follows: ['card', 'cardEntry'] },
} satisfies QueryDefinitions;
