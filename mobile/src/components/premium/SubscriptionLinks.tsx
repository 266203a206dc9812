import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useRestorePurchases } from '../../hooks/premium/usePremium';
import { useOpenPage } from '../../hooks/settings/useOpenPage';
import { useServices } from '../../hooks/useRuntime';
import { Button, ListGroup, ListRow, Row, useFeedback } from '../ui';

export function SubscriptionLinks({ premium }: { premium: Schemas['Premium'] }): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const openPage = useOpenPage();
  const { showToast, showError } = useFeedback();
  const restoration = useRestorePurchases();

  const isOtherStore = premium.subscribedStore !== null && premium.subscribedStore !== billing.store;

  function restorePurchases(): void {
    if (restoration.isPending) return;
    restoration.mutate(undefined, {
      onSuccess: (isRestored) => showToast(t(isRestored ? 'premium.restored' : 'premium.nothingToRestore')),
      onError: showError,
    });
  }

  return (
    <>
      {premium.availableStores.includes(billing.store) && (
        <ListGroup>
          <ListRow
            title={t('premium.restore')}
            subtitle={restoration.isPending ? t('premium.restoring') : undefined}
            icon="rotate-ccw"
            onPress={restorePurchases}
          />
          <ListRow
            title={t('premium.manage')}
            subtitle={t(`premium.managedIn.${premium.subscribedStore ?? billing.store}`)}
            icon="credit-card"
            onPress={isOtherStore ? undefined : () => billing.openManagement().catch(showError)}
          />
        </ListGroup>
      )}
      <Row wrap justify="center">
        <Button label={t('premium.terms')} variant="text" size="small" onPress={() => openPage('terms')} />
        <Button label={t('premium.privacy')} variant="text" size="small" onPress={() => openPage('privacy')} />
      </Row>
    </>
  );
}
