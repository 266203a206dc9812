import type { Schemas } from '../../api/types';
import { EventFormScreen } from '../../screens/events/EventFormScreen';
import { EventScreen } from '../../screens/events/EventScreen';
import type { FeatureModule } from '../feature';

export type EventRoutes = {
  Event: { eventId: string };
  /** Edits `event`, or creates one on `date`. */
  EventForm: { event?: Schemas['Event']; date?: string } | undefined;
};

export const eventFeature: FeatureModule<EventRoutes> = {
  screens: {
    Event: EventScreen,
    EventForm: EventFormScreen,
  },
};
