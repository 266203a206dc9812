import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useProductSample } from '../../hooks/keepsakes/useProductSample';
import { formatCents } from '../../shared/money.generated';
import { spacing, TONES, useIsTextLarge, useTheme } from '../../theme';
import { Card, Row, Stack, Text, Touchable } from '../ui';
import { PRODUCT_APPEARANCES } from './products';
import { ProductSample } from './ProductSample';

const SAMPLE_WIDTH = 96;
const SQUARE_SAMPLE_WIDTH = 116;

export function ProductTile({ offer }: { offer: Schemas['Shop']['products'][number] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { product, subtotalCents, discountCents, totalCents } = offer;
  const sample = useProductSample(product);
  const { tone } = PRODUCT_APPEARANCES[product];
  const name = t(`keepsakes.products.${product}.name`);

  return (
    <Touchable
      label={`${name}, ${formatCents(totalCents)}`}
      onPress={() => navigation.navigate('NewOrder', { product })}
      style={[styles.tile, isTextLarge && styles.fullWidth]}
    >
      <Card isFlush style={styles.card}>
        <View style={[styles.display, { backgroundColor: colors[TONES[tone].background] }]}>
          <ProductSample
            product={product}
            {...sample}
            width={product === 'photoBook' ? SQUARE_SAMPLE_WIDTH : SAMPLE_WIDTH}
          />
        </View>
        <Stack gap="xs" style={styles.text}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="caption" color="textMuted" style={styles.card}>
            {t(`keepsakes.products.${product}.description`)}
          </Text>
          <Row wrap>
            <Text variant="rowTitle" color="primary">
              {formatCents(totalCents)}
            </Text>
            {discountCents > 0 && (
              <Text variant="caption" color="textMuted" style={styles.fullPrice}>
                {formatCents(subtotalCents)}
              </Text>
            )}
          </Row>
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: 140, flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
  card: { flexGrow: 1 },
  display: { height: 164, alignItems: 'center', justifyContent: 'center' },
  text: { flexGrow: 1, padding: spacing.card },
  fullPrice: { textDecorationLine: 'line-through' },
});
