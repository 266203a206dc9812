import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Card } from './Card';
import { Row, Stack } from './Layout';

export function SkeletonBlock({
  width = '100%',
  height,
  radius = radii.tile,
}: {
  width?: DimensionValue;
  height: number;
  radius?: number;
}): ReactNode {
  return (
    <View style={{ width, height, borderRadius: radius, opacity: 0.7, backgroundColor: useTheme().colors.border }} />
  );
}

function SkeletonRow(): ReactNode {
  return (
    <Row gap="md">
      <SkeletonBlock width={44} height={44} radius={radii.pill} />
      <Stack gap="sm" grow>
        <SkeletonBlock width="55%" height={12} />
        <SkeletonBlock width="30%" height={10} />
      </Stack>
    </Row>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={{ gap: 20 }}>
      {Array.from({ length: rowCount }, (_item, index) => (
        <SkeletonRow key={index} />
      ))}
    </Card>
  );
}

export function CardSkeleton({ cardCount = 2 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_item, index) => (
        <Card key={index}>
          <SkeletonRow />
          <SkeletonBlock height={160} />
        </Card>
      ))}
    </Stack>
  );
}
