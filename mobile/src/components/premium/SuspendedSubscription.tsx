import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { Button, Notice, Text } from '../ui';

type Suspension = NonNullable<Schemas['Premium']['playSuspension']>;

/** Replaces the plans: Google Play would sell a second subscription beside a suspended one. */
export function SuspendedSubscription({ suspension }: { suspension: Suspension }): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { showError } = useFeedback();
  return (
    <>
      <Notice tone="celebration" icon="credit-card" message={t(`premium.suspensions.${suspension}.message`)} />
      {billing.store === 'google' && (
        <>
          <Button
            label={t(`premium.suspensions.${suspension}.action`)}
            onPress={() => billing.openManagement().catch(showError)}
          />
          <Text variant="caption" color="textMuted" align="center">
            {t('premium.afterSuspension')}
          </Text>
        </>
      )}
    </>
  );
}
