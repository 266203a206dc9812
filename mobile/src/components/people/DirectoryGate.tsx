import type { ReactNode } from 'react';
import { useDirectoryQuery } from '../../hooks/people/useDirectory';
import { QueryView, Screen } from '../ui';

interface DirectoryGateProps {
  /** The `header` of the loading, offline and error states. */
  header?: ReactNode;
  children: ReactNode;
}

/** Renders `children` once `listPeople` has data, so that `useDirectory` resolves the person ids in their content. */
export function DirectoryGate({ header, children }: DirectoryGateProps): ReactNode {
  const query = useDirectoryQuery();
  if (query.data) return children;
  return (
    <Screen header={header}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
