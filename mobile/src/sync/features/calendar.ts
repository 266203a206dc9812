import type { QueryDefinitions, WriteDefinitions } from '../types';

export const CALENDAR_WRITES = {
  setMonthPhoto: { type: 'monthPhoto', action: 'update' },
  clearMonthPhoto: { type: 'monthPhoto', action: 'update' },
} satisfies WriteDefinitions;

export const CALENDAR_QUERIES = {
  listCalendarEntries: { follows: ['event', 'trip', 'tripItem', 'person', 'card'] },
  getMonthPhoto: { follows: ['monthPhoto'] },
  getCalendarSubscription: { follows: [] },
} satisfies QueryDefinitions;
