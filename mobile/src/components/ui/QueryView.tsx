import { NavigationContext } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { describeError } from '../../i18n';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

export interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetched'> & { refetch(): unknown };
  skeleton?: ReactNode;
  /** Passed to the offline and error states. */
  isCompact?: boolean;
  children(data: Data): ReactNode;
}

export function GoneState(): ReactNode {
  const { t } = useTranslation();
  // `NavigationContext` is undefined inside a `Sheet`.
  const navigation = use(NavigationContext);
  return (
    <EmptyState
      icon="eye-off"
      backIcon="wind"
      title={t('common.goneTitle')}
      message={t('common.goneMessage')}
      action={navigation?.canGoBack() ? { label: t('common.goBack'), onPress: navigation.goBack } : undefined}
    />
  );
}

/** Stays true during a refetch, which clears the `error` of a query without data. */
function useIsGone({ data, error, isFetched }: QueryViewProps<unknown>['query']): boolean {
  const [wasGone, setWasGone] = useState(false);
  const isGone = error ? getErrorCode(error) === 'NOT_FOUND' : wasGone && isFetched && data === undefined;
  if (isGone !== wasGone) setWasGone(isGone);
  return isGone;
}

/** Renders `children` with `query.data`, or else the loading, offline, not-found or error state. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  isCompact,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (useIsGone(query)) return <GoneState />;
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        backIcon="cloud"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
        isCompact={isCompact}
      />
    );
  }
  if (!query.error) return skeleton;
  const retry = { label: t('common.retry'), onPress: query.refetch };
  return (
    <EmptyState
      icon="cloud-off"
      backIcon="umbrella"
      title={t('common.errorTitle')}
      message={describeError(t, query.error)}
      action={retry}
      isCompact={isCompact}
    />
  );
}
