import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '../../api/types';
import { Pager, type PageSize } from '../../components/media/Pager';
import { VideoPlayer } from '../../components/media/VideoPlayer';
import { ZoomablePhoto } from '../../components/media/ZoomablePhoto';
import { IconButton, Row, Screen, Text } from '../../components/ui';
import { useMediaExport } from '../../hooks/media/useMediaExport';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { getAspectRatio } from '../../utils/media';

const BUTTON_COLORS = { color: 'onMedia', background: 'highlight' } as const;

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactNode {
  const { media, initialIndex = 0 } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const mediaExport = useMediaExport();
  const [index, setIndex] = useState(initialIndex);
  const [zoomedId, setZoomedId] = useState<string>();
  const mediaId = media[index]?.id ?? '';

  function renderPage(item: Schemas['Media'], itemIndex: number, size: PageSize): ReactNode {
    if (item.kind === 'photo') {
      const label = t('media.photoPosition', { position: itemIndex + 1, count: media.length });
      const handleZoomChange = (isZoomed: boolean): void => setZoomedId(isZoomed ? item.id : undefined);
      return <ZoomablePhoto media={item} label={label} size={size} onZoomChange={handleZoomChange} />;
    }
    const aspectRatio = getAspectRatio(item, size.width / size.height, Infinity);
    // The key changes when the page is left, which ends its playback.
    return (
      <View style={styles.videoPage}>
        <VideoPlayer key={String(itemIndex === index)} media={item} style={{ aspectRatio, borderRadius: 0 }} />
      </View>
    );
  }

  return (
    <Screen header={null} layout="fixed" background="mediaBackground">
      <StatusBar style="light" />
      <Row style={styles.bar}>
        <IconButton {...BUTTON_COLORS} icon="x" label={t('common.close')} onPress={navigation.goBack} />
        <Row grow justify="flex-end">
          <IconButton
            {...BUTTON_COLORS}
            icon="download"
            label={t('media.save')}
            isDisabled={mediaExport.isSaving}
            onPress={() => mediaExport.saveToLibrary(mediaId)}
          />
          <IconButton
            {...BUTTON_COLORS}
            icon="share"
            label={t('common.share')}
            isDisabled={mediaExport.isSharing}
            onPress={() => mediaExport.share(mediaId)}
          />
        </Row>
      </Row>
      <Pager
        items={media}
        index={index}
        onIndexChange={setIndex}
        isScrollEnabled={zoomedId !== mediaId}
        renderPage={renderPage}
      />
      <Row justify="center" gap="xl" style={[styles.bar, { marginBottom: insets.bottom }]}>
        {media.length > 1 && (
          <>
            <IconButton
              {...BUTTON_COLORS}
              icon="chevron-left"
              label={t('media.previous')}
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text variant="label" color="onMedia">
              {t('media.position', { position: index + 1, count: media.length })}
            </Text>
            <IconButton
              {...BUTTON_COLORS}
              icon="chevron-right"
              label={t('media.next')}
              isDisabled={index === media.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 68, paddingHorizontal: spacing.md },
  videoPage: { flex: 1, justifyContent: 'center' },
});
