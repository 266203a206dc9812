import type { FeatureModule } from '../feature';

export type InviteRoutes = {
  Invite: { personId?: string } | undefined;
};

export const inviteFeature: FeatureModule<InviteRoutes> = {
  screens: {},
};
