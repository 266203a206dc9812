import type { Schemas } from '../../api/types';
import { PlanUpdates } from '../../components/calendar/PlanUpdates';
import { CalendarSubscriptionScreen } from '../../screens/calendar/CalendarSubscriptionScreen';
import { MonthPhotoScreen } from '../../screens/calendar/MonthPhotoScreen';
import { EventFormScreen } from '../../screens/events/EventFormScreen';
import { EventScreen } from '../../screens/events/EventScreen';
import { GiftDrawScreen } from '../../screens/giftDraws/GiftDrawScreen';
import { GiftMatchScreen } from '../../screens/giftDraws/GiftMatchScreen';
import type { FeatureModule } from '../feature';

export type EventRoutes = {
  Event: { eventId: string };
  /** Edits `event`, or plans a new one on `date`. */
  EventForm: { event?: Schemas['Event']; date?: string } | undefined;
  GiftDraw: { eventId: string };
  /** `personId` is the giver. */
  GiftMatch: { eventId: string; personId: string };
  MonthPhoto: { month: string };
  CalendarSubscription: undefined;
};

export const eventFeature: FeatureModule<EventRoutes> = {
  screens: {
    Event: EventScreen,
    EventForm: EventFormScreen,
    GiftDraw: GiftDrawScreen,
    GiftMatch: GiftMatchScreen,
    MonthPhoto: MonthPhotoScreen,
    CalendarSubscription: CalendarSubscriptionScreen,
  },
  Effects: PlanUpdates,
};
