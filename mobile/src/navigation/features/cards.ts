import type { FeatureModule } from '../feature';

export type CardRoutes = {
  BirthdayCard: { cardId: string };
  PersonCards: { personId: string };
};

export const cardFeature: FeatureModule<CardRoutes> = {
  screens: {},
};
