import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useReadNotification } from '../hooks/notifications/useNotifications';
import { useFeedback } from '../hooks/useFeedback';
import { useOpenTarget } from '../hooks/useOpenTarget';
import { useRuntime } from '../hooks/useRuntime';
import { useSession } from '../hooks/useSession';
import { selectMembership } from '../stores/sessionStore';
import { parseLink, type AppLink } from '../utils/links';

/** Puts the link that launched the app, later links and notification taps into the session's `pendingLink`. */
export function useIncomingLinks(): void {
  const { services, session } = useRuntime();
  const isRestored = useSession((state) => state.isRestored);

  useEffect(() => {
    if (!isRestored) return undefined;
    function receiveUrl(url: string | null): void {
      const link = url && parseLink(url);
      if (link)
        session.setState(
          link.kind === 'invite' ? { pendingLink: link, pendingInviteToken: link.token } : { pendingLink: link },
        );
    }
    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    const unsubscribeFromTaps = services.notifications.subscribeToTaps(receiveUrl);
    return () => {
      subscription.remove();
      unsubscribeFromTaps();
    };
  }, [isRestored, services, session]);
}

/** Opens the pending link once, as soon as the session allows: after sign-in, and in the link's own family. */
export function useLinkRouting(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const readNotification = useReadNotification();
  const { showToast } = useFeedback();
  const { session } = useRuntime();
  const pendingLink = useSession((state) => state.pendingLink);
  const pendingInviteToken = useSession((state) => state.pendingInviteToken);
  const familyId = useSession((state) => selectMembership(state)?.familyId);

  const openLink = useEffectEvent((link: AppLink) => {
    const { account } = session.getState();
    if (link.kind === 'open') {
      if (!familyId) return;
      const isInOtherFamily =
        link.familyId !== familyId && account?.memberships.some((member) => member.familyId === link.familyId);
      if (isInOtherFamily) return void session.setState({ familyId: link.familyId });
      if (link.notificationId) readNotification.mutate({ path: { notificationId: link.notificationId } });
      openTarget(link.target);
    } else if (link.kind === 'invite') {
      // Onboarding shows the invite to an account that has no family yet.
      if (!account) navigation.navigate('InviteWelcome', { token: link.token });
    } else if (account) {
      showToast(t('accounts.confirmEmail.alreadySignedIn'));
    } else {
      navigation.navigate(link.kind === 'confirm-email' ? 'ConfirmEmail' : 'ResetPassword', { token: link.token });
    }
    session.setState({ pendingLink: null });
  });

  const openInvite = useEffectEvent((token: string) => {
    session.setState({ pendingInviteToken: null });
    navigation.navigate('AcceptInvite', { token });
  });

  useEffect(() => {
    // The navigator takes on a new set of screens in this same commit, so wait for it to finish.
    const timer = setTimeout(() => {
      if (pendingLink) openLink(pendingLink);
      if (pendingInviteToken && familyId) openInvite(pendingInviteToken);
    });
    return () => clearTimeout(timer);
  }, [pendingLink, pendingInviteToken, familyId]);
}
