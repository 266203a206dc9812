import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { usePurchasePremium, useStorePrices, type PurchaseResult } from '../../hooks/premium/usePremium';
import { useFeedback } from '../../hooks/useFeedback';
import { Button, ErrorNotice, ListGroup, ListRow, ListSkeleton, Notice, QueryView, Text } from '../ui';

const PERIODS = ['yearly', 'monthly'] as const;

/** Renders the store's plans and prices, the purchase button and the subscription terms. */
export function PlanPicker({ premium }: { premium: Schemas['Premium'] }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { productIds, accountToken } = premium;
  const prices = useStorePrices(Object.values(productIds));
  const purchase = usePurchasePremium(accountToken);
  const [chosenPeriod, setChosenPeriod] = useState<(typeof PERIODS)[number]>();
  const getPrice = (period: (typeof PERIODS)[number]): string => prices.data?.[productIds[period]] ?? '';
  const periods = PERIODS.filter(getPrice);
  const selectedPeriod = chosenPeriod ?? periods[0];

  function announceResult(result: PurchaseResult): void {
    if (result === 'pending') showToast(t('premium.pending'));
  }

  return (
    <QueryView isCompact query={prices} skeleton={<ListSkeleton rowCount={2} />}>
      {() =>
        selectedPeriod ? (
          <>
            <ListGroup>
              {periods.map((period) => (
                <ListRow
                  key={period}
                  title={t(`premium.plans.${period}.title`)}
                  subtitle={t(`premium.plans.${period}.price`, { price: getPrice(period) })}
                  selection={{ role: 'radio', isSelected: period === selectedPeriod }}
                  onPress={() => setChosenPeriod(period)}
                />
              ))}
            </ListGroup>
            <ErrorNotice error={purchase.error} />
            <Button
              label={t(`premium.plans.${selectedPeriod}.subscribe`, { price: getPrice(selectedPeriod) })}
              isLoading={purchase.isPending}
              onPress={() => purchase.mutate(productIds[selectedPeriod], { onSuccess: announceResult })}
            />
            <Text variant="caption" color="textMuted" align="center">
              {t('premium.renewalTerms')}
            </Text>
          </>
        ) : (
          <Notice message={t('premium.errors.STORE_FAILED')} />
        )
      }
    </QueryView>
  );
}
