import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { radii } from '../../../theme';
import { CARD_HEIGHT, CARD_WIDTH } from '../../../utils/treeLayout/geometry';
import { Row, SkeletonBlock, Stack } from '../../ui';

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
        <Row key={rowIndex} gap="xl">
          {Array.from({ length }, (_item, index) => (
            <SkeletonBlock key={index} width={CARD_WIDTH} height={CARD_HEIGHT} radius={radii.card} />
          ))}
        </Row>
      ))}
    </Stack>
  );
}
