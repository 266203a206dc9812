import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';

/** A decorative television illustration that shows `photo`. */
export function Television({ photo }: { photo?: Schemas['Media'] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.bezel}>
        <View style={styles.display}>{photo && <MediaImage media={photo} size="display" style={styles.photo} />}</View>
      </View>
      <View style={styles.neck} />
      <View style={styles.base} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  bezel: {
    alignSelf: 'stretch',
    padding: 7,
    borderRadius: radii.tile,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  display: { aspectRatio: 16 / 9, overflow: 'hidden', borderRadius: 8, backgroundColor: colors.textMuted },
  photo: { flex: 1 },
  neck: { width: 36, height: 10, backgroundColor: colors.textMuted },
  base: { width: 120, height: 6, borderRadius: radii.pill, backgroundColor: colors.text },
}));
