import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalFile, MediaItem } from '../../api/upload';
import { usePickMedia, type PickOptions } from '../../hooks/media/usePickMedia';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ActionSheet, Icon, Row, Text, Touchable } from '../ui';
import { MediaImage } from './MediaImage';

interface PhotoFieldProps {
  /** The field's label, such as "Cover photo". */
  label: string;
  value: MediaItem | null;
  /** Receives the picked `file`, or null when the photo is removed. */
  onChange(file: LocalFile | null): void;
  /** "circle" is for a person's photo, which is cropped to a square. */
  shape?: 'wide' | 'circle';
  /** Applies only when `shape` is "wide". */
  aspectRatio?: number;
}

/** A field that picks, replaces or removes one photo `value`. */
export function PhotoField({ label, value, onChange, shape = 'wide', aspectRatio = 2 }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const pickMedia = usePickMedia();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCircle = shape === 'circle';
  const actionLabel = t(value ? 'media.changePhoto' : 'media.addPhoto');

  async function pickPhoto(source: PickOptions['source']): Promise<void> {
    const [file] = await pickMedia({ source, kinds: ['photo'], isSquare: isCircle });
    if (file) onChange(file);
  }

  return (
    <>
      <Touchable
        label={`${label}, ${actionLabel}`}
        onPress={() => setIsSheetOpen(true)}
        style={isCircle && styles.circleField}
      >
        <View style={[styles.frame, isCircle ? styles.circle : { aspectRatio }]}>
          {value ? (
            <MediaImage media={value} size={isCircle ? 'thumbnail' : 'display'} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="camera" size={30} color="primary" />
          )}
          {!isCircle && (
            <Row gap="xs" style={value && styles.changeMark}>
              {value && <Icon name="camera" size={16} color="primary" />}
              <Text variant="label" color="primary">
                {actionLabel}
              </Text>
            </Row>
          )}
        </View>
        {isCircle && (
          <Text variant="label" color="primary">
            {actionLabel}
          </Text>
        )}
      </Touchable>
      <ActionSheet
        title={label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          { label: t('media.choosePhoto'), icon: 'image', onPress: () => pickPhoto('library') },
          { label: t('media.takePhoto'), icon: 'camera', onPress: () => pickPhoto('camera') },
          value !== null && {
            label: t('media.removePhoto'),
            icon: 'trash-2',
            tone: 'danger',
            onPress: () => onChange(null),
          },
        ]}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circleField: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  circle: { width: 112, height: 112, borderRadius: 56 },
  changeMark: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
