import type { FeatureModule } from '../feature';

export type NotificationRoutes = {
  Notifications: undefined;
};

export const notificationFeature: FeatureModule<NotificationRoutes> = {
  screens: {},
};
