import type { FeatureModule } from '../feature';

export type PremiumRoutes = {
  Premium: undefined;
  Vault: undefined;
  TimeCapsules: undefined;
  TimeCapsule: { timeCapsuleId: string };
  Yearbooks: undefined;
  FamilyTv: undefined;
};

export const premiumFeature: FeatureModule<PremiumRoutes> = {
  screens: {},
};
