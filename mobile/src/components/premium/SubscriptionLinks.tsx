import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useRestorePurchases } from '../../hooks/premium/usePremium';
import { useOpenPage } from '../../hooks/settings/useOpenPage';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { Button, ListGroup, ListRow, Row } from '../ui';

export function SubscriptionLinks({ premium }: { premium: Schemas['Premium'] }): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const openPage = useOpenPage();
  const { showToast, showError } = useFeedback();
  const restoration = useRestorePurchases();
  const { availableStores, subscribedStore } = premium;

  function restorePurchases(): void {
    if (restoration.isPending) return;
    restoration.mutate(undefined, {
      onSuccess: (isRestored) => showToast(t(isRestored ? 'premium.restored' : 'premium.nothingToRestore')),
      onError: showError,
    });
  }

  return (
    <>
      {availableStores.includes(billing.store) && (
        <ListGroup>
          <ListRow
            title={t('premium.restore')}
            subtitle={t(restoration.isPending ? 'premium.restoring' : 'premium.restoreHint')}
            icon="rotate-ccw"
            onPress={restorePurchases}
          />
          {subscribedStore && (
            <ListRow
              title={t('premium.manage')}
              subtitle={t(`premium.managedIn.${subscribedStore}`)}
              icon="credit-card"
              onPress={subscribedStore === billing.store ? () => billing.openManagement().catch(showError) : undefined}
            />
          )}
        </ListGroup>
      )}
      <Row wrap justify="center">
        <Button label={t('premium.terms')} variant="text" size="small" onPress={() => openPage('terms')} />
        <Button label={t('premium.privacy')} variant="text" size="small" onPress={() => openPage('privacy')} />
      </Row>
    </>
  );
}
