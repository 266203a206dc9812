import type { LinkingOptions } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFeedback } from '../hooks/useFeedback';
import { useRuntime } from '../hooks/useRuntime';
import { APP_URL_PREFIX } from '../utils/links';
import { LINK_CONFIG, resolveLinkPath } from './links';
import type { RootRoutes } from './routes';

/** The `linking` prop of `NavigationContainer`, for URLs and notification taps. */
export function useLinking(): LinkingOptions<RootRoutes> {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { serverUrl, services, session } = useRuntime();

  return useMemo(
    () => ({
      prefixes: [APP_URL_PREFIX, serverUrl],
      config: LINK_CONFIG,

      getInitialURL: async () => services.notifications.takeLaunchLink() ?? Linking.getInitialURL(),

      subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        const unsubscribeFromTaps = services.notifications.subscribeToTaps(listener);
        return () => {
          subscription.remove();
          unsubscribeFromTaps();
        };
      },

      getStateFromPath: (path) =>
        resolveLinkPath(session, path, () => showToast(t('accounts.confirmEmail.alreadySignedIn'))),
    }),
    [serverUrl, services, session, showToast, t],
  );
}
