import type { ReactNode } from 'react';
import { useUpcomingEntries } from '../../hooks/calendar/useCalendar';
import { useTrip } from '../../hooks/trips/useTrips';

function CachedTrip({ tripId }: { tripId: string }): ReactNode {
  useTrip(tripId);
  return null;
}

/** Keeps upcoming trips in the offline cache, so that one opens at the airport even if it was never opened before. */
export function TripPrefetch(): ReactNode {
  const trips = useUpcomingEntries().data?.items.filter((entry) => entry.kind === 'trip') ?? [];
  return trips.map((trip) => <CachedTrip key={trip.id} tripId={trip.id} />);
}
