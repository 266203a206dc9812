import type { FeatureModule } from '../feature';

export type TripRoutes = {
  Trip: { tripId: string };
  Ticket: { tripItemId: string };
};

export const tripFeature: FeatureModule<TripRoutes> = {
  screens: {},
};
