import type { Schemas } from '../../api/types';
import type { Tone } from '../../theme';
import type { IconName } from '../../theme/icons';

export const TRIP_ITEM_APPEARANCES: Record<Schemas['TripItem']['kind'], { icon: IconName; tone: Tone }> = {
  flight: { icon: 'send', tone: 'accent' },
  lodging: { icon: 'home', tone: 'success' },
  activity: { icon: 'compass', tone: 'celebration' },
};
