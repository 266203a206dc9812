import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessRequestCard } from '../../components/accessGrants/AccessRequestCard';
import { CardListSkeleton, EmptyState, PagedList, Screen } from '../../components/ui';
import { useAccessRequests } from '../../hooks/accessGrants/useAccessGrants';

export function AccessRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const requests = useAccessRequests();
  return (
    <Screen title={t('accessGrants.title')} layout="fixed">
      <PagedList
        query={requests}
        items={requests.data}
        skeleton={<CardListSkeleton />}
        renderItem={({ item }) => <AccessRequestCard key={item.id} grant={item} />}
        empty={
          <EmptyState
            icon="check"
            backIcon="key"
            title={t('accessGrants.emptyTitle')}
            message={t('accessGrants.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
