import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../theme';
import { CARD_HEIGHT, CARD_WIDTH } from '../../../utils/treeLayout/geometry';
import { Card, Row, SkeletonBlock, SkeletonGroup } from '../../ui';

const ROW_LENGTHS = [2, 3, 2];

export function TreeSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.chart}>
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
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxxl },
  card: { width: CARD_WIDTH, height: CARD_HEIGHT, alignItems: 'center', gap: spacing.sm },
});
