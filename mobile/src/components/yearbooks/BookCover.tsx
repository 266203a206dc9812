import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles, shadows, spacing } from '../../theme';
import type { IconName } from '../../theme/icons';
import { MediaImage } from '../media/MediaImage';
import { Icon, Stack, Text } from '../ui';

export const COVER_PHOTO_ASPECT_RATIO = 10 / 7;

interface BookCoverProps {
  title: string;
  photo: Schemas['Media'] | null | undefined;
  width: number;
  /** Rendered when there is no `photo`. */
  icon?: IconName;
  /** If false, the cover is square and crops `photo` as the PDF does. */
  isPortrait?: boolean;
}

/** A decorative book cover. The parent's accessibility label must include `title`. */
export function BookCover({ title, photo, width, icon = 'image', isPortrait }: BookCoverProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.book, { width, minHeight: width }]}>
      <View style={[styles.picture, { aspectRatio: isPortrait ? 1 : COVER_PHOTO_ASPECT_RATIO }]}>
        {photo ? (
          <MediaImage media={photo} style={styles.photo} />
        ) : (
          <Icon name={icon} size={width / 4} color="primary" />
        )}
      </View>
      <Stack justify="center" style={styles.title}>
        <Text
          variant="bookHeading"
          align="center"
          numberOfLines={2}
          allowFontScaling={false}
          style={{ fontSize: width / 10, lineHeight: width / 8 }}
        >
          {title}
        </Text>
      </Stack>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  book: {
    padding: spacing.sm,
    paddingBottom: 0,
    borderRadius: 8,
    borderTopLeftRadius: 3,
    borderBottomLeftRadius: 3,
    borderLeftWidth: 5,
    borderLeftColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  picture: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryTint },
  title: { flexGrow: 1, paddingVertical: spacing.sm },
  photo: { width: '100%', height: '100%' },
}));
