import type { ReactNode } from 'react';
import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import type { Runtime } from './runtime';

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  return (
    <AppProviders runtime={runtime}>
      <AppNavigation />
    </AppProviders>
  );
}
