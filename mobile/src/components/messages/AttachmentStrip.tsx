import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { MediaItem } from '../../api/upload';
import { radii, spacing } from '../../theme';
import { MediaTile } from '../media/MediaTile';
import { IconButton, IconTile } from '../ui';

const TILE_SIZE = 76;

export function AttachmentStrip({ media, onRemove }: { media: MediaItem[]; onRemove(id: string): void }): ReactNode {
  const { t } = useTranslation();
  if (media.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {media.map((item, index) => (
        <View key={item.id}>
          {item.kind === 'audio' ? (
            <IconTile name="mic" size={TILE_SIZE} />
          ) : (
            <MediaTile media={item} style={styles.tile} />
          )}
          <IconButton
            icon="x"
            label={t('messages.removeAttachment', { number: index + 1 })}
            size={28}
            color="onMedia"
            background="scrim"
            style={styles.removeButton}
            onPress={() => onRemove(item.id)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.thumbnail },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
