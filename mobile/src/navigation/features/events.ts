import type { FeatureModule } from '../feature';

export type EventRoutes = {
  Event: { eventId: string };
};

export const eventFeature: FeatureModule<EventRoutes> = {
  screens: {},
};
