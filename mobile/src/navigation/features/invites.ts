import { AcceptInviteScreen } from '../../screens/invites/AcceptInviteScreen';
import { InviteScreen } from '../../screens/invites/InviteScreen';
import { JoinFamilyScreen } from '../../screens/invites/JoinFamilyScreen';
import type { FeatureModule } from '../feature';

export type InviteRoutes = {
  /** With `personId`, the invitee claims that Person. */
  Invite: { personId?: string } | undefined;
  JoinFamily: undefined;
  AcceptInvite: { inviteId: string } | { token: string };
};

export const inviteFeature: FeatureModule<InviteRoutes> = {
  screens: { Invite: InviteScreen, JoinFamily: JoinFamilyScreen, AcceptInvite: AcceptInviteScreen },
};
