import { NavigationContainer } from '@react-navigation/native';
import { use, useMemo, type ComponentProps, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { DeathReportQuestion } from '../components/people/DeathReportQuestion';
import { UpdateGate } from '../components/settings/UpdateGate';
import { FeedbackProvider } from '../components/ui';
import { useRuntime } from '../hooks/useRuntime';
import { AccountContext, MembershipContext } from '../hooks/useSession';
import { useTheme } from '../theme';
import { createNavigationTheme, createPaperTheme } from '../theme/libraryThemes';
import { RootNavigator } from './RootNavigator';
import type { RootRoutes } from './routes';
import { useLinking } from './useLinking';

type ContainerProps = ComponentProps<typeof NavigationContainer<RootRoutes>>;

function AppContainer({ children, ...containerProps }: ContainerProps): ReactNode {
  const { crashReporter } = useRuntime().services;
  const account = use(AccountContext);
  const membership = use(MembershipContext);
  const linking = useLinking();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <NavigationContainer linking={linking} theme={navigationTheme} {...containerProps}>
      {/* Inside the container, so that a reset of the boundary does not open the launch URL again. */}
      <ErrorBoundary crashReporter={crashReporter}>
        {/* A change of `key` unmounts the previous account's screens and open sheets. */}
        <PaperProvider key={membership ? account?.id : 'noFamily'} theme={paperTheme}>
          {children}
        </PaperProvider>
      </ErrorBoundary>
    </NavigationContainer>
  );
}

/** Passes `containerProps` to `NavigationContainer`. */
export function AppNavigation(containerProps: Omit<ContainerProps, 'children'>): ReactNode {
  return (
    <FeedbackProvider>
      {(feedbackOutlet) => (
        <AppContainer {...containerProps}>
          <UpdateGate>
            <RootNavigator />
            <DeathReportQuestion />
          </UpdateGate>
          {feedbackOutlet}
        </AppContainer>
      )}
    </FeedbackProvider>
  );
}
