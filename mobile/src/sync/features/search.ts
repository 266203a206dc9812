import type { QueryDefinitions } from '../types';

export const SEARCH_QUERIES = {
  searchFamily: { follows: [], followsRemovals: true },
} satisfies QueryDefinitions;
