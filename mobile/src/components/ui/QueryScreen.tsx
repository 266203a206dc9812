import type { ReactNode } from 'react';
import { getErrorCode } from '../../api/errors';
import { QueryView, type QueryViewProps } from './QueryView';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  title?: string;
  query: QueryViewProps<Data>['query'];
  skeleton?: ReactNode;
  /** Returns a whole `Screen`. */
  children(data: Data): ReactNode;
}

/**
 * Renders `children` once `query` has data, and otherwise its state. For a header, footer or form that depends on the
 * data.
 */
export function QueryScreen<Data>({ title, query, skeleton, children }: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined && getErrorCode(query.error) !== 'NOT_FOUND') return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
