import type { ReactNode } from 'react';
import { useUpcomingEntries } from '../../hooks/calendar/useCalendar';
import { useTrip } from '../../hooks/trips/useTrips';

function CachedTrip({ tripId }: { tripId: string }): ReactNode {
  useTrip(tripId);
  return null;
}

/** Prefetches upcoming trips into the offline cache, so that a trip opens offline without an earlier visit. */
export function TripPrefetch(): ReactNode {
  const trips = useUpcomingEntries().data?.items.filter((entry) => entry.kind === 'trip') ?? [];
  return trips.map((trip) => <CachedTrip key={trip.id} tripId={trip.id} />);
}
