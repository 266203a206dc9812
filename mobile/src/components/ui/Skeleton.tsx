import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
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

/** Exposes `children` to screen readers as one loading indicator. */
export function SkeletonGroup({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </Stack>
  );
}

function repeatItem(count: number, item: ReactNode): ReactNode {
  return Array.from({ length: count }, (_item, index) => <Fragment key={index}>{item}</Fragment>);
}

function RowsCard({ rowCount }: { rowCount: number }): ReactNode {
  return <Card style={styles.spaciousCard}>{repeatItem(rowCount, <SkeletonRow />)}</Card>;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <SkeletonGroup>
      <RowsCard rowCount={rowCount} />
    </SkeletonGroup>
  );
}

/** The skeleton of a list of separate cards. */
export function CardListSkeleton(): ReactNode {
  return <SkeletonGroup>{repeatItem(4, <RowsCard rowCount={1} />)}</SkeletonGroup>;
}

export function CardSkeleton({ cardCount = 2 }: { cardCount?: number }): ReactNode {
  return (
    <SkeletonGroup>
      {repeatItem(
        cardCount,
        <Card>
          <SkeletonRow />
          <SkeletonBlock height={160} />
        </Card>,
      )}
    </SkeletonGroup>
  );
}

/** The skeleton of an avatar and a name above `children`, which default to list rows. */
export function PortraitSkeleton({ children = <RowsCard rowCount={3} /> }: { children?: ReactNode }): ReactNode {
  return (
    <SkeletonGroup>
      <Card style={styles.portrait}>
        <SkeletonBlock width={96} height={96} radius={radii.pill} />
        <SkeletonBlock width="55%" height={20} />
        <SkeletonBlock width="35%" height={12} />
      </Card>
      {children}
    </SkeletonGroup>
  );
}

/** The skeleton of a cover image and a title above list rows. */
export function CoverSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card>
        <SkeletonBlock height={130} />
        <SkeletonBlock width="65%" height={20} />
        <SkeletonBlock width="45%" height={12} />
      </Card>
      <RowsCard rowCount={3} />
    </SkeletonGroup>
  );
}

/** The skeleton of a title and paragraphs. */
export function ArticleSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card style={styles.spaciousCard}>
        <SkeletonBlock width="60%" height={24} />
        {repeatItem(
          3,
          <Stack>
            {repeatItem(3, <SkeletonBlock height={12} />)}
            <SkeletonBlock width="55%" height={12} />
          </Stack>,
        )}
      </Card>
    </SkeletonGroup>
  );
}

export function FormSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card style={styles.spaciousCard}>
        {repeatItem(
          3,
          <Stack gap="sm">
            <SkeletonBlock width="30%" height={12} />
            <SkeletonBlock height={sizes.control} radius={radii.input} />
          </Stack>,
        )}
      </Card>
    </SkeletonGroup>
  );
}

export function GridSkeleton({
  columnCount = 3,
  tileHeight = 116,
}: {
  columnCount?: number;
  tileHeight?: number;
}): ReactNode {
  const tile = (
    <Stack grow>
      <SkeletonBlock height={tileHeight} radius={radii.thumbnail} />
    </Stack>
  );
  return (
    <SkeletonGroup>
      <Stack gap="sm">{repeatItem(columnCount, <Row>{repeatItem(columnCount, tile)}</Row>)}</Stack>
    </SkeletonGroup>
  );
}

export function ThreadSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.thread}>
      {repeatItem(
        3,
        <>
          <SkeletonBlock width="65%" height={60} radius={radii.card} />
          <Stack align="flex-end">
            <SkeletonBlock width="50%" height={42} radius={radii.card} />
          </Stack>
        </>,
      )}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  spaciousCard: { gap: spacing.xl },
  thread: { flexGrow: 1, justifyContent: 'flex-end' },
  portrait: { alignItems: 'center', paddingVertical: spacing.xl },
});
