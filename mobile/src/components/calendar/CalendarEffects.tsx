import type { ReactNode } from 'react';
import { invalidateOperations } from '../../api/queryClient';
import type { OperationId, Schemas } from '../../api/types';
import { useRuntime } from '../../hooks/useRuntime';
import { useSocketEvent } from '../../hooks/useSocketEvent';

const OUTDATED_QUERIES: Partial<Record<Schemas['Target']['type'], OperationId[]>> = {
  event: ['listCalendarEntries', 'getEvent'],
  trip: ['listCalendarEntries', 'getTrip'],
  ticket: ['getTrip', 'getTripItem'],
  giving: ['listClaimedGifts', 'getWishList'],
};

/** Invalidates `OUTDATED_QUERIES` for the `target.type` of each `notification:new` event. */
export function CalendarEffects(): ReactNode {
  const { queryClient } = useRuntime();
  useSocketEvent<{ target?: Schemas['Target'] }>('notification:new', ({ target }) => {
    if (target) void invalidateOperations(queryClient, OUTDATED_QUERIES[target.type] ?? []);
  });
  return null;
}
