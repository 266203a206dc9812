import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { spacing, useIsScreenShort } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Card, ListSkeleton, SkeletonBlock } from '../ui';
import { MonthIllustration } from './MonthIllustration';

const COVER_HEIGHT = 176;
const SHORT_COVER_HEIGHT = 140;

function useCoverHeight(): number {
  return useIsScreenShort() ? SHORT_COVER_HEIGHT : COVER_HEIGHT;
}

interface CoverCardProps {
  cover: Schemas['Media'] | null;
  /** "YYYY-MM-DD". Without a cover, that month's illustration is shown. */
  startDate: string;
  children: ReactNode;
}

/** The header card of an event or a trip. It overlaps `cover`, which extends to the screen edges. */
export function CoverCard({ cover, startDate, children }: CoverCardProps): ReactNode {
  const height = useCoverHeight();
  return (
    <View>
      <View style={[styles.cover, { height }]}>
        {cover ? (
          <MediaImage media={cover} size="display" style={StyleSheet.absoluteFill} />
        ) : (
          <MonthIllustration month={startDate.slice(0, 7)} />
        )}
      </View>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

/** The loading skeleton of a `CoverCard` and the rows below it. */
export function CoverCardSkeleton(): ReactNode {
  const height = useCoverHeight();
  return (
    <>
      <View>
        <View style={styles.cover}>
          <SkeletonBlock height={height} radius={0} />
        </View>
        <Card>
          <SkeletonBlock width="30%" height={20} />
          <SkeletonBlock width="65%" height={24} />
          <SkeletonBlock width="45%" height={14} />
        </Card>
      </View>
      <ListSkeleton rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { marginTop: -spacing.page, marginHorizontal: -spacing.page, marginBottom: -spacing.xxxl },
  card: { gap: spacing.sm },
});
