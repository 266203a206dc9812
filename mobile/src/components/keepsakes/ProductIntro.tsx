import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing, TONES } from '../../theme';
import { Card, Text } from '../ui';
import { PRODUCT_MARKS, type Product } from './products';
import { ProductSample } from './ProductSample';

const SAMPLE_WIDTH = 104;

/** What is being ordered, above the choice of its content. */
export function ProductIntro({
  product,
  message,
}: {
  product: Exclude<Product, 'photoBook'>;
  message?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { background, foreground } = TONES[PRODUCT_MARKS[product].tone];
  return (
    <Card background={background} style={{ alignItems: 'center', gap: spacing.lg, padding: spacing.xl }}>
      <ProductSample product={product} title={t(`keepsakes.products.${product}.sample`)} width={SAMPLE_WIDTH} />
      <Text variant="note" color={foreground} align="center">
        {message ?? t(`keepsakes.products.${product}.description`)}
      </Text>
    </Card>
  );
}
