import type { QueryDefinitions, WriteDefinitions } from '../types';

export const REPORT_WRITES = {
  createReport: { type: 'report', action: 'update' },
} satisfies WriteDefinitions;

export const REPORT_QUERIES = {
  listReports: { follows: ['report'], followsRemovals: true },
} satisfies QueryDefinitions;
