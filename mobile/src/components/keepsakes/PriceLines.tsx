import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { formatCents } from '../../shared/money.generated';
import type { ColorName, TextVariant } from '../../theme';
import { Divider, Row, Stack, Text } from '../ui';

function PriceLine({
  label,
  amount,
  ...textProps
}: {
  label: string;
  amount: string;
  variant?: TextVariant;
  color?: ColorName;
}): ReactNode {
  return (
    <Row justify="space-between" align="flex-start">
      <Text {...textProps}>{label}</Text>
      <Text {...textProps} style={{ flexShrink: 0 }}>
        {amount}
      </Text>
    </Row>
  );
}

export function PriceLines({ price }: { price: Schemas['KeepsakePrice'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {price.discountCents > 0 && (
        <>
          <PriceLine label={t('keepsakes.subtotal')} amount={formatCents(price.subtotalCents)} />
          <PriceLine label={t('keepsakes.discount')} amount={`−${formatCents(price.discountCents)}`} color="success" />
        </>
      )}
      <Divider />
      <PriceLine label={t('keepsakes.total')} amount={formatCents(price.totalCents)} variant="rowTitle" />
    </Stack>
  );
}
