import { NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode, type Ref } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { UpdateGate } from './components/settings/UpdateGate';
import { FeedbackProvider } from './components/ui';
import { useConnection } from './hooks/useConnection';
import { RuntimeContext } from './hooks/useRuntime';
import { AccountContext, MembershipContext, useSession } from './hooks/useSession';
import { createI18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { RootRoutes } from './navigation/routes';
import { useIncomingLinks } from './navigation/useLinkRouting';
import type { Runtime } from './runtime';
import { selectMembership } from './stores/sessionStore';
import { ThemeContext, THEMES } from './theme';
import { FONTS } from './theme/fonts';
import { toNavigationTheme, toPaperTheme } from './theme/libraryThemes';

interface AppProps {
  runtime: Runtime;
  navigationRef?: Ref<NavigationContainerRef<RootRoutes>>;
  /** Rendered above every screen. */
  overlay?: ReactNode;
}

function SessionRoot({ runtime, navigationRef, overlay }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestored = useSession((session) => session.isRestored);
  const account = useSession((session) => session.account);
  const membership = useSession(selectMembership);
  const theme = THEMES[account?.theme ?? 'classic'];
  const libraryThemes = useMemo(() => ({ paper: toPaperTheme(theme), navigation: toNavigationTheme(theme) }), [theme]);
  useConnection();
  useIncomingLinks();
  useEffect(() => {
    const { system, crashReporter } = runtime.services;
    void runtime.restore();
    // Family TV is the one screen that turns sideways, so the manifest cannot fix the orientation.
    system.lockOrientation('portrait').catch(crashReporter.recordError);
  }, [runtime]);

  // The splash screen stays until the first view is rendered.
  if (!isRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <StatusBar style="dark" />
            <ErrorBoundary crashReporter={runtime.services.crashReporter}>
              <AccountContext value={account}>
                <MembershipContext value={membership}>
                  <NavigationContainer ref={navigationRef} theme={libraryThemes.navigation}>
                    <FeedbackProvider>
                      {(feedbackOutlet) => (
                        // A new key drops open sheets together with the screens of the previous account.
                        <PaperProvider key={membership ? account?.id : 'noFamily'} theme={libraryThemes.paper}>
                          <UpdateGate>
                            <RootNavigator />
                          </UpdateGate>
                          {overlay}
                          {feedbackOutlet}
                        </PaperProvider>
                      )}
                    </FeedbackProvider>
                  </NavigationContainer>
                </MembershipContext>
              </AccountContext>
            </ErrorBoundary>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App(props: AppProps): ReactNode {
  const [i18n] = useState(createI18n);
  return (
    <RuntimeContext value={props.runtime}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={props.runtime.queryClient}>
          <SessionRoot {...props} />
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
