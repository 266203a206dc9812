import type { QueryDefinitions } from '../types';

export const MEDIA_QUERIES = {
  getMedia: { follows: [], followsRemovals: true },
  getFamilyStorage: { follows: [] },
} satisfies QueryDefinitions;
