import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Icon, Text, Touchable } from '../ui';

export const PHOTO_COLUMN_COUNT = 3;

interface PhotoChoiceProps {
  photo: Schemas['Media'];
  label: string;
  /** With "checkbox", the selection mark is also rendered while unselected. */
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  /** Replaces the check icon in the selection mark. */
  position?: number;
  isDisabled?: boolean;
  onPress(): void;
}

/** A selectable square photo for a grid. Fills its parent's width; its padding forms the grid's gaps. */
export function PhotoChoice(props: PhotoChoiceProps): ReactNode {
  const { photo, label, role, isSelected, position, isDisabled, onPress } = props;
  const styles = useStyles();
  const selectedContent = position ? (
    <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.3}>
      {position}
    </Text>
  ) : (
    <Icon name="check" size={16} color="onPrimary" />
  );
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.frame, isSelected && styles.selectedFrame]}
    >
      <MediaImage media={photo} style={styles.photo} />
      {(isSelected || role === 'checkbox') && (
        <View style={[styles.mark, isSelected && styles.selectedMark]}>{isSelected && selectedContent}</View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { padding: 3, borderRadius: radii.thumbnail + 3 },
  selectedFrame: { backgroundColor: colors.primary },
  photo: { aspectRatio: 1, borderRadius: radii.thumbnail },
  mark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.outline,
    backgroundColor: colors.frosted,
  },
  selectedMark: { borderColor: colors.onMedia, backgroundColor: colors.primary },
}));
