import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../theme';
import { CARD_HEIGHT, CARD_WIDTH } from '../../../utils/treeLayout/geometry';
import { Card, Row, SkeletonBlock, Stack } from '../../ui';

const ROW_LENGTHS = [2, 3, 2];

export function TreeSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="xxxl"
      align="center"
      justify="center"
      grow
    >
      {ROW_LENGTHS.map((length, rowIndex) => (
        <Row key={rowIndex} gap="md">
          {Array.from({ length }, (_item, index) => (
            <Card key={index} style={styles.card}>
              <SkeletonBlock width={46} height={46} radius={radii.pill} />
              <SkeletonBlock width="80%" height={12} />
              <SkeletonBlock width="55%" height={10} />
            </Card>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, height: CARD_HEIGHT, alignItems: 'center', gap: spacing.sm },
});
