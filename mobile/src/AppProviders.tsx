import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useConnection } from './hooks/useConnection';
import { RuntimeContext } from './hooks/useRuntime';
import { AccountContext, MembershipContext, useSession } from './hooks/useSession';
import { createI18n } from './i18n';
import type { Runtime } from './runtime';
import { selectMembership } from './stores/sessionStore';
import { ThemeContext, THEMES } from './theme';
import { FONTS } from './theme/fonts';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

function SessionProviders({ runtime, children }: AppProvidersProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestored = useSession((session) => session.isRestored);
  const account = useSession((session) => session.account);
  const membership = useSession(selectMembership);
  useConnection();
  useEffect(() => {
    const { system, crashReporter } = runtime.services;
    void runtime.restore();
    // `SlideshowScreen` needs landscape, so `app.config.ts` cannot set `orientation` to portrait.
    system.lockOrientation('portrait').catch(crashReporter.recordError);
  }, [runtime]);

  // The splash screen stays visible while this returns null.
  if (!isRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={THEMES[account?.theme ?? 'classic']}>
            <StatusBar style="dark" />
            <AccountContext value={account}>
              <MembershipContext value={membership}>{children}</MembershipContext>
            </AccountContext>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders `children` after `runtime.restore()` has finished and the fonts have loaded. */
export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  const [i18n] = useState(createI18n);
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={runtime.queryClient}>
          <SessionProviders runtime={runtime}>{children}</SessionProviders>
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
