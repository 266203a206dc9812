import { NotificationEffects } from '../../components/notifications/NotificationEffects';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { FeatureModule } from '../feature';

export type NotificationRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationFeature: FeatureModule<NotificationRoutes> = {
  screens: { Notifications: NotificationsScreen, NotificationSettings: NotificationSettingsScreen },
  Effects: NotificationEffects,
};
