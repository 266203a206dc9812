import type { OperationId, RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import type { WriteOutcome } from '../../sync/writeQueue';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useWrite } from '../useWrite';

type Trip = Schemas['Trip'];
type TripItem = Schemas['TripItem'];

export const TRIP_QUERIES: OperationId[] = ['getTrip', 'getTripItem', 'listCalendarEntries'];

export function useTrip(tripId: string | undefined): ApiQuery<'getTrip'> {
  return useApiQuery(
    'getTrip',
    { path: { tripId: tripId ?? '' } },
    { isAvailableOffline: true, enabled: tripId !== undefined, staleTime: 0 },
  );
}

export function useTripItem(tripItemId: string): ApiQuery<'getTripItem'> {
  return useApiQuery('getTripItem', { path: { tripItemId } }, { isAvailableOffline: true, staleTime: 0 });
}

/** Returns a function that updates the trip, or without `tripId` creates one. */
export function useSaveTrip(
  tripId: string | undefined,
): (body: RequestBody<'createTrip'>, cover: MediaItem | null) => Promise<WriteOutcome> {
  const { familyId } = useMembership();
  const creation = useWrite('createTrip');
  const update = useWrite('updateTrip');
  return (body, cover) => {
    const details = { summary: body.title, media: [cover] };
    return tripId
      ? update.submit({ path: { tripId }, body }, details)
      : creation.submit({ path: { familyId }, body }, details);
  };
}

export function useDeleteTrip(): (trip: Trip) => Promise<unknown> {
  const write = useWrite('deleteTrip');
  return (trip) => write.submit({ path: { tripId: trip.id } }, { summary: trip.title });
}

/** Returns a function that updates the item, or without `tripItemId` adds one to the trip. */
export function useSaveTripItem(
  tripId: string,
  tripItemId: string | undefined,
): (body: RequestBody<'createTripItem'>) => Promise<WriteOutcome> {
  const creation = useWrite('createTripItem');
  const update = useWrite('updateTripItem');
  return (body) =>
    tripItemId
      ? update.submit({ path: { tripItemId }, body }, { summary: body.title })
      : creation.submit({ path: { tripId }, body }, { summary: body.title });
}

export function useDeleteTripItem(): (item: TripItem) => Promise<unknown> {
  const write = useWrite('deleteTripItem');
  return (item) => write.submit({ path: { tripItemId: item.id } }, { summary: item.title });
}
