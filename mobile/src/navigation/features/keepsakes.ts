import type { FeatureModule } from '../feature';

export type KeepsakeRoutes = {
  Shop: undefined;
  Orders: undefined;
  Order: { orderId: string };
  /** `sourceId` is the card's id for a card, and the person's id for a biography book. */
  NewOrder: { product: 'photoBook' | 'bioBook' | 'card' | 'calendar'; sourceId?: string };
};

export const keepsakeFeature: FeatureModule<KeepsakeRoutes> = {
  screens: {},
};
