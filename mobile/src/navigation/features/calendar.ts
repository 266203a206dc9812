import { CalendarSubscriptionScreen } from '../../screens/calendar/CalendarSubscriptionScreen';
import { MonthPhotoScreen } from '../../screens/calendar/MonthPhotoScreen';
import type { FeatureModule } from '../feature';

export type CalendarRoutes = {
  MonthPhoto: { month: string };
  CalendarSubscription: undefined;
};

export const calendarFeature: FeatureModule<CalendarRoutes> = {
  screens: { MonthPhoto: MonthPhotoScreen, CalendarSubscription: CalendarSubscriptionScreen },
};
