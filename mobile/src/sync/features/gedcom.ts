import type { QueryDefinitions } from '../types';

export const GEDCOM_QUERIES = {
  listGedcomImports: { follows: [] },
} satisfies QueryDefinitions;
