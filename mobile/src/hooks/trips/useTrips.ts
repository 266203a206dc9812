import type { RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useEdit, useWrite } from '../useWrite';

type Trip = Schemas['Trip'];
type TripItem = Schemas['TripItem'];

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

/** Returns a function that saves the changes to `initialBody`, or without `tripId` creates a trip. It resolves to the id. */
export function useSaveTrip(
  tripId: string | undefined,
  initialBody: RequestBody<'createTrip'>,
): (body: RequestBody<'createTrip'>, cover: MediaItem | null) => Promise<string> {
  const { familyId } = useMembership();
  const creation = useWrite('createTrip');
  const edit = useEdit('updateTrip', { tripId: tripId ?? '' }, initialBody);
  return async (body, cover) => {
    const details = { summary: body.title, media: [cover] };
    if (!tripId) return (await creation.submit({ path: { familyId }, body }, details)).createdId;
    await edit.save(body, details);
    return tripId;
  };
}

export function useDeleteTrip(): (trip: Trip) => Promise<unknown> {
  const write = useWrite('deleteTrip');
  return (trip) => write.submit({ path: { tripId: trip.id } }, { summary: trip.title });
}

/** Returns a function that saves the changes to `initialBody`, or without `tripItemId` adds an item. It resolves to the id. */
export function useSaveTripItem(
  tripId: string,
  tripItemId: string | undefined,
  initialBody: RequestBody<'createTripItem'>,
): (body: RequestBody<'createTripItem'>) => Promise<string> {
  const creation = useWrite('createTripItem');
  const edit = useEdit('updateTripItem', { tripItemId: tripItemId ?? '' }, initialBody);
  return async (body) => {
    const details = { summary: body.title };
    if (!tripItemId) return (await creation.submit({ path: { tripId }, body }, details)).createdId;
    await edit.save(body, details);
    return tripItemId;
  };
}

export function useDeleteTripItem(): (item: TripItem) => Promise<unknown> {
  const write = useWrite('deleteTripItem');
  return (item) => write.submit({ path: { tripItemId: item.id } }, { summary: item.title });
}
