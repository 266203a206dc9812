import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Card } from '../ui';

/** The first card of an event or a trip. It overlaps the cover photo, which reaches the edges of the page. */
export function CoverCard({ cover, children }: { cover: Schemas['Media'] | null; children: ReactNode }): ReactNode {
  return (
    <View>
      {cover && <MediaImage media={cover} size="display" style={styles.cover} />}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { height: 176, marginTop: -spacing.page, marginHorizontal: -spacing.page, marginBottom: -spacing.xxxl },
  card: { gap: spacing.sm },
});
