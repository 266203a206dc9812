import type { Schemas } from '../../api/types';
import { TripPrefetch } from '../../components/trips/TripPrefetch';
import { TicketScreen } from '../../screens/trips/TicketScreen';
import { TripFormScreen } from '../../screens/trips/TripFormScreen';
import { TripItemFormScreen } from '../../screens/trips/TripItemFormScreen';
import { TripScreen } from '../../screens/trips/TripScreen';
import type { FeatureModule } from '../feature';

export type TripRoutes = {
  Trip: { tripId: string };
  /** With `tripId`, the ticket also opens offline, from the cached trip. */
  Ticket: { tripItemId: string; tripId?: string };
  /** Edits `trip`, or creates one that starts on `date`. */
  TripForm: { trip?: Schemas['Trip']; date?: string } | undefined;
  TripItemForm: { trip: Schemas['Trip']; kind: Schemas['TripItem']['kind']; item?: Schemas['TripItem'] };
};

export const tripFeature: FeatureModule<TripRoutes> = {
  screens: { Trip: TripScreen, Ticket: TicketScreen, TripForm: TripFormScreen, TripItemForm: TripItemFormScreen },
  Effects: TripPrefetch,
};
