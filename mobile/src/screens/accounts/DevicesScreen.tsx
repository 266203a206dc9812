import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button, ListGroup, ListRow, ListSkeleton, Notice, QueryView, Screen, Tag } from '../../components/ui';
import { useDeviceSessions, useRevokeSession } from '../../hooks/accounts/useCredentials';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { formatDate } from '../../utils/dates';

function DeviceRow({ session }: { session: Schemas['DeviceSession'] }): ReactNode {
  const { t } = useTranslation();
  const runConfirmed = useConfirmedAction();
  const revokeSession = useRevokeSession();
  const name = session.deviceName;
  const actionLabel = t('accounts.signOut.action');

  async function confirmSignOut(): Promise<void> {
    await runConfirmed({ title: t('accounts.devices.signOutTitle', { name }), confirmLabel: actionLabel }, () =>
      revokeSession.mutateAsync({ path: { sessionId: session.id } }),
    );
  }

  return (
    <ListRow
      title={name}
      subtitle={t('accounts.devices.since', { date: formatDate(new Date(session.createdAt)) })}
      icon="smartphone"
      action={
        session.isCurrent ? (
          <Tag label={t('accounts.devices.current')} tone="success" />
        ) : (
          <Button
            label={actionLabel}
            accessibilityLabel={t('accounts.devices.signOutLabel', { name })}
            variant="dangerText"
            size="small"
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const sessions = useDeviceSessions();
  return (
    <Screen title={t('accounts.devices.title')} onRefresh={sessions.refetch}>
      <QueryView query={sessions} skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) => (
          <>
            <ListGroup>
              {items.map((session) => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </ListGroup>
            <Notice icon="shield" message={t('accounts.devices.hint')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
