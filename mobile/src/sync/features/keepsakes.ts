import type { QueryDefinitions } from '../types';

export const KEEPSAKE_QUERIES = {
  getShop: { follows: ['user'] },
  previewKeepsake: { follows: ['post', 'biography', 'monthPhoto'], followsEvery: ['user'], followsRemovals: true },
  listOrders: { follows: ['keepsakeOrder'] },
  getOrder: { follows: ['keepsakeOrder'] },
} satisfies QueryDefinitions;
