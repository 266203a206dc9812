import { getStateFromPath } from '@react-navigation/native';
import type { SessionStore } from '../stores/sessionStore';
import { isTargetType } from '../utils/destinations';

export const LINK_CONFIG = {
  initialRouteName: 'Welcome',
  screens: {
    ConfirmEmail: 'confirm-email/:token',
    ResetPassword: 'reset-password/:token',
    InviteWelcome: 'invite/:token',
    // `Target` has no screen: `usePendingLinks` opens the entry of `DESTINATIONS` for its `type`.
    Target: 'open/:type/:id',
  },
} as const;

/**
 * Returns the navigation state for `path` if it names a signed-out route and the session has no account. A target or
 * an invite may need a sign-in or another family first, so it is stored in `session` for `usePendingLinks`.
 */
export function resolveLinkPath(
  session: SessionStore,
  path: string,
  onAlreadySignedIn: () => void,
): ReturnType<typeof getStateFromPath> {
  const state = getStateFromPath(path, LINK_CONFIG);
  const route = state?.routes.at(-1);
  if (!route?.params) return undefined;
  const { type = '', id = '', familyId, notificationId, token } = route.params as Partial<Record<string, string>>;

  if (route.name === 'Target') {
    if (isTargetType(type)) session.setState({ pendingTarget: { target: { type, id }, familyId, notificationId } });
    return undefined;
  }

  const isSignedIn = session.getState().account !== null;
  if (route.name === 'InviteWelcome') session.setState({ pendingInviteToken: token });
  else if (isSignedIn) onAlreadySignedIn();
  return isSignedIn ? undefined : state;
}
