import type { QueryDefinitions } from '../types';

export const PREMIUM_QUERIES = {
  getPremium: { follows: ['user'] },
  getSlideshow: { follows: [], followsRemovals: true },
} satisfies QueryDefinitions;
