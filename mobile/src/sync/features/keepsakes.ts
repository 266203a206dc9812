import type { QueryDefinitions } from '../types';

export const KEEPSAKE_QUERIES = {
  getShop: { follows: ['user'] },
  previewKeepsake: { follows: [] },
  listOrders: { follows: ['keepsakeOrder'] },
  getOrder: { follows: ['keepsakeOrder'] },
} satisfies QueryDefinitions;
