import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../hooks/keepsakes/useKeepsakes';
import { useProductSample } from '../../hooks/keepsakes/useProductSample';
import { formatCents } from '../../shared/money.generated';
import { spacing, TONES } from '../../theme';
import { Card, Stack, Text } from '../ui';
import { PRODUCT_APPEARANCES, type Product } from './products';
import { ProductSample } from './ProductSample';

const SAMPLE_WIDTH = 112;

/** Renders the name and price of `product` above its content chooser. */
export function ProductIntro({ product, message }: { product: Product; message?: string }): ReactNode {
  const { t } = useTranslation();
  const sample = useProductSample(product);
  const offer = useShop().data?.products.find((candidate) => candidate.product === product);
  const { background } = TONES[PRODUCT_APPEARANCES[product].tone];
  return (
    <Card background={background} style={{ alignItems: 'center', gap: spacing.lg, padding: spacing.xl }}>
      <ProductSample product={product} {...sample} width={SAMPLE_WIDTH} />
      <Stack gap="xs">
        {offer && (
          <Text variant="title" align="center">
            {formatCents(offer.totalCents)}
          </Text>
        )}
        <Text variant="note" align="center">
          {message ?? t(`keepsakes.products.${product}.description`)}
        </Text>
      </Stack>
    </Card>
  );
}
