import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListGroup, Screen } from '../../components/ui';
import { QueuedWriteRow } from '../../components/writes/QueuedWriteRow';
import { useUnsentWrites } from '../../hooks/writes/useUnsentWrites';

export function UnsentWritesScreen(): ReactNode {
  const { t } = useTranslation();
  const writes = useUnsentWrites();
  return (
    <Screen title={t('writes.title')}>
      {writes.length === 0 ? (
        <EmptyState icon="check" backIcon="send" title={t('writes.emptyTitle')} message={t('writes.emptyMessage')} />
      ) : (
        <ListGroup>
          {writes.map((write) => (
            <QueuedWriteRow key={write.id} write={write} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
