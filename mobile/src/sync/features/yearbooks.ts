import type { QueryDefinitions } from '../types';

export const YEARBOOK_QUERIES = {
  listYearbooks: { follows: ['post', 'answer'] },
  getYearbook: { follows: [], followsRemovals: true },
  listFamilyPhotos: { follows: [], followsRemovals: true },
} satisfies QueryDefinitions;
