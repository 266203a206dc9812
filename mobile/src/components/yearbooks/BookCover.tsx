import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles, shadows, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Icon, Text, type IconName } from '../ui';

interface BookCoverProps {
  title: string;
  photo: Schemas['Media'] | null | undefined;
  width: number;
  /** Shown in place of a missing photo. */
  icon?: IconName;
}

/** A small closed book. Decorative: the title belongs in the parent's label too. */
export function BookCover({ title, photo, width, icon = 'image' }: BookCoverProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.book, { width }]}>
      <View style={styles.picture}>
        {photo ? (
          <MediaImage media={photo} style={styles.photo} />
        ) : (
          <Icon name={icon} size={width / 4} color="primary" />
        )}
      </View>
      <Text
        variant="bookHeading"
        align="center"
        numberOfLines={2}
        allowFontScaling={false}
        style={{ fontSize: width / 10, lineHeight: width / 8 }}
      >
        {title}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  book: {
    gap: spacing.sm,
    padding: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: 8,
    borderTopLeftRadius: 3,
    borderBottomLeftRadius: 3,
    borderLeftWidth: 5,
    borderLeftColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  picture: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryTint },
  photo: { width: '100%', height: '100%' },
}));
