import type { QueryDefinitions } from '../types';

export const GEDCOM_QUERIES = {
  listGedcomImports: { follows: [] },
  previewGedcomUndo: { follows: [], followsEvery: ['person'] },
} satisfies QueryDefinitions;
