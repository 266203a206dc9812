import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { LIMITS } from '../../api/limits.generated';
import type { MediaItem } from '../../api/upload';
import { usePickMedia, type PickOptions } from '../../hooks/media/usePickMedia';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import type { IconName } from '../../theme/icons';
import { describeMediaPosition } from '../../utils/media';
import { MediaTile } from '../media/MediaTile';
import { ActionSheet, Icon, IconButton, Row, Stack, Text, Touchable } from '../ui';

const COLUMN_COUNT = 3;

interface AddTileProps {
  icon: IconName;
  title: string;
  label: string;
  isBusy: boolean;
  /** Half of a row, in place of a third. */
  isWide: boolean;
  onPress(): void;
}

function AddTile({ icon, title, label, isBusy, isWide, onPress }: AddTileProps): ReactNode {
  const styles = useStyles();
  const { primary } = useTheme().colors;
  return (
    <View style={[styles.cell, isWide && styles.wideCell]}>
      <Touchable
        label={label}
        disabled={isBusy}
        onPress={onPress}
        style={[styles.tile, styles.addTile, isWide && styles.wideTile]}
      >
        {isBusy ? <ActivityIndicator aria-hidden color={primary} /> : <Icon name={icon} size={26} color="primary" />}
        <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </Touchable>
    </View>
  );
}

/** The post's photos and videos: add from the library or the camera, reorder and remove. */
export function ComposerMedia({
  media,
  onChange,
}: {
  media: MediaItem[];
  onChange(media: MediaItem[]): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const pickMedia = usePickMedia();
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraMenuOpen, setIsCameraMenuOpen] = useState(false);
  const [selectedItem, setSelectedItem] = useState<MediaItem>();
  const selectedIndex = media.findIndex(({ id }) => id === selectedItem?.id);
  const freeCount = LIMITS.postMediaCount - media.length;
  const isRowFree = media.length % COLUMN_COUNT === 0;
  const listOthers = (item?: MediaItem): MediaItem[] => media.filter(({ id }) => id !== item?.id);
  const describeItem = (index: number): string => describeMediaPosition(t, media, index);

  async function addMedia(source: PickOptions['source'], kinds: PickOptions['kinds']): Promise<void> {
    setIsPicking(true);
    const files = await pickMedia({ source, kinds, limit: source === 'camera' ? 1 : freeCount });
    setIsPicking(false);
    if (files.length > 0) onChange([...media, ...files]);
  }

  function moveSelectedItem(index: number): void {
    const others = listOthers(selectedItem);
    if (selectedItem) onChange([...others.slice(0, index), selectedItem, ...others.slice(index)]);
  }

  return (
    <Stack gap="sm">
      <Row wrap gap="none" style={styles.grid}>
        {media.map((item, index) => (
          <View key={item.id} style={styles.cell}>
            <Touchable label={describeItem(index)} onPress={() => setSelectedItem(item)}>
              <MediaTile media={item} style={styles.tile} />
            </Touchable>
            <IconButton
              icon="x"
              size={30}
              label={t('posts.removeItem', { item: describeItem(index) })}
              color="onMedia"
              background="scrim"
              onPress={() => onChange(listOthers(item))}
              style={styles.removeButton}
            />
          </View>
        ))}
        {freeCount > 0 && (
          <>
            <AddTile
              icon="image"
              title={t(isRowFree ? 'posts.addPhotos' : 'common.add')}
              label={t('posts.addPhotos')}
              isBusy={isPicking}
              isWide={isRowFree}
              onPress={() => addMedia('library', ['photo', 'video'])}
            />
            <AddTile
              icon="camera"
              title={t('posts.camera')}
              label={t('posts.camera')}
              isBusy={isPicking}
              isWide={isRowFree}
              onPress={() => setIsCameraMenuOpen(true)}
            />
          </>
        )}
      </Row>
      {media.length > 0 && (
        <Text variant="caption" color="textMuted">
          {t('posts.mediaCount', { count: media.length, limit: LIMITS.postMediaCount })}
        </Text>
      )}
      <ActionSheet
        title={t('posts.camera')}
        isOpen={isCameraMenuOpen}
        onClose={() => setIsCameraMenuOpen(false)}
        actions={[
          { label: t('media.takePhoto'), icon: 'camera', onPress: () => addMedia('camera', ['photo']) },
          { label: t('media.recordVideo'), icon: 'video', onPress: () => addMedia('camera', ['video']) },
        ]}
      />
      <ActionSheet
        title={describeItem(selectedIndex)}
        isOpen={selectedItem !== undefined}
        onClose={() => setSelectedItem(undefined)}
        actions={[
          selectedIndex > 0 && { label: t('posts.moveFirst'), icon: 'star', onPress: () => moveSelectedItem(0) },
          selectedIndex > 1 && {
            label: t('posts.moveEarlier'),
            icon: 'arrow-left',
            onPress: () => moveSelectedItem(selectedIndex - 1),
          },
          selectedIndex < media.length - 1 && {
            label: t('posts.moveLater'),
            icon: 'arrow-right',
            onPress: () => moveSelectedItem(selectedIndex + 1),
          },
          {
            label: t('common.remove'),
            icon: 'trash-2',
            tone: 'danger',
            onPress: () => onChange(listOthers(selectedItem)),
          },
        ]}
      />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { margin: -3 },
  cell: { width: '33.33%', padding: 3 },
  wideCell: { width: '50%' },
  wideTile: { aspectRatio: 1.6 },
  tile: { aspectRatio: 1, borderRadius: radii.thumbnail },
  addTile: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, backgroundColor: colors.primaryTint },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
