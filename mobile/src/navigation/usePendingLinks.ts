import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadNotification } from '../hooks/notifications/useNotifications';
import { useFeedback } from '../hooks/useFeedback';
import { useOpenTarget } from '../hooks/useOpenTarget';
import { useRuntime } from '../hooks/useRuntime';
import { useSession } from '../hooks/useSession';
import { selectMembership, type PendingTarget } from '../stores/sessionStore';

/** Opens and clears the session's `pendingTarget` and `pendingInviteToken` once it has a current family. */
export function usePendingLinks(): void {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const readNotification = useReadNotification();
  const { session } = useRuntime();
  const pendingTarget = useSession((state) => state.pendingTarget);
  const pendingInviteToken = useSession((state) => state.pendingInviteToken);
  const currentFamilyId = useSession((state) => selectMembership(state)?.familyId);

  const openPendingTarget = useEffectEvent(({ target, familyId, notificationId }: PendingTarget) => {
    const membership = session.getState().account?.memberships.find((each) => each.familyId === familyId);
    if (membership && familyId !== currentFamilyId) {
      // The change of `currentFamilyId` runs the effect again.
      session.setState({ familyId });
      showToast(t('families.switcher.switched', { familyName: membership.familyName }));
      return;
    }
    if (notificationId) readNotification(notificationId);
    openTarget(target);
    session.setState({ pendingTarget: null });
  });

  const openPendingInvite = useEffectEvent((token: string) => {
    session.setState({ pendingInviteToken: null });
    navigation.navigate('AcceptInvite', { token });
  });

  useEffect(() => {
    if (!currentFamilyId) return undefined;
    // The navigator registers the family's routes in this commit; `setTimeout` defers navigation until after it.
    const timer = setTimeout(() => {
      if (pendingTarget) openPendingTarget(pendingTarget);
      if (pendingInviteToken) openPendingInvite(pendingInviteToken);
    });
    return () => clearTimeout(timer);
  }, [pendingTarget, pendingInviteToken, currentFamilyId]);
}
