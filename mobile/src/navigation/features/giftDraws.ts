import { GiftDrawScreen } from '../../screens/giftDraws/GiftDrawScreen';
import { GiftMatchScreen } from '../../screens/giftDraws/GiftMatchScreen';
import type { FeatureModule } from '../feature';

export type GiftDrawRoutes = {
  GiftDraw: { eventId: string };
  /** `personId` is the giver. */
  GiftMatch: { eventId: string; personId: string };
};

export const giftDrawFeature: FeatureModule<GiftDrawRoutes> = {
  screens: { GiftDraw: GiftDrawScreen, GiftMatch: GiftMatchScreen },
};
