import type { FeatureModule } from '../feature';

export type AccountRoutes = {
  Welcome: undefined;
  AcceptInvite: { inviteId: string };
};

export const accountFeature: FeatureModule<AccountRoutes> = {
  screens: {},
};
