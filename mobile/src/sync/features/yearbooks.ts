import type { QueryDefinitions } from '../types';

export const YEARBOOK_QUERIES = {
  // An edit of a yearbook is announced as a change of its owner's "user".
  listYearbooks: { follows: ['post', 'answer'], followsEvery: ['user'] },
  getYearbook: { follows: ['post', 'answer', 'card', 'event', 'trip'], followsEvery: ['user'], followsRemovals: true },
  listFamilyPhotos: { follows: ['post'], followsRemovals: true },
} satisfies QueryDefinitions;
