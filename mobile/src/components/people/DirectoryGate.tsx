import type { ReactNode } from 'react';
import { useDirectoryQuery } from '../../hooks/people/useDirectory';
import { QueryView, Screen } from '../ui';

interface DirectoryGateProps {
  /** Replaces the standard header once `listPeople` has failed or is paused. */
  header?: ReactNode;
  children: ReactNode;
}

/** Renders `children` once `listPeople` has data, so that `useDirectory` resolves the person ids in their content. */
export function DirectoryGate({ header, children }: DirectoryGateProps): ReactNode {
  const query = useDirectoryQuery();
  if (query.data) return children;
  // The bar stays empty during the first attempt: a sheet opened from `header` would close when `children` replace it.
  const isFirstAttempt = !query.isPaused && query.failureCount === 0 && query.errorUpdateCount === 0;
  return (
    <Screen header={header && isFirstAttempt ? <></> : header}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
