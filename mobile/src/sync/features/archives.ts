import type { QueryDefinitions } from '../types';

export const ARCHIVE_QUERIES = {
  getArchive: { follows: ['archive'] },
} satisfies QueryDefinitions;
