import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '../../api/types';
import { isLocalFile } from '../../api/upload';
import { CaptionAuthor, CaptionText } from '../../components/media/MediaCaption';
import { Pager, type PageSize } from '../../components/media/Pager';
import { PagerControls } from '../../components/media/PagerControls';
import { VideoPlayer } from '../../components/media/VideoPlayer';
import { ZoomablePhoto } from '../../components/media/ZoomablePhoto';
import { Icon, IconButton, Row, Screen, Text, Touchable } from '../../components/ui';
import { useMediaExport } from '../../hooks/media/useMediaExport';
import { useIsMediaGone } from '../../hooks/media/useRenewedMedia';
import type { ScreenProps } from '../../navigation/routes';
import { sizes, spacing } from '../../theme';
import type { IconName } from '../../theme/icons';
import { describeMediaPosition, getAspectRatio } from '../../utils/media';

interface ViewerActionProps {
  icon: IconName;
  text: string;
  /** What a screen reader says in place of `text`. */
  label?: string;
  isDisabled: boolean;
  onPress(): void;
}

function ViewerAction({ icon, text, label = text, isDisabled, onPress }: ViewerActionProps): ReactNode {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.action, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color="onMedia" />
      <Text variant="captionStrong" color="onMedia" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Touchable>
  );
}

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactNode {
  const { media, initialIndex = 0, captions, hasPostLink = false } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const mediaExport = useMediaExport();
  const [index, setIndex] = useState(initialIndex);
  const [zoomedId, setZoomedId] = useState<string>();
  const mediaId = media[index]?.id ?? '';
  const isGone = useIsMediaGone(media[index]);
  const isStored = !isGone && media[index] !== undefined && !isLocalFile(media[index]);
  const caption = isGone ? undefined : captions?.[mediaId];

  function renderPage(item: Schemas['Media'], itemIndex: number, size: PageSize): ReactNode {
    if (isGone && itemIndex === index) {
      return (
        <View style={styles.centeredPage}>
          <Text color="onMedia" align="center">
            {t('common.goneTitle')}
          </Text>
        </View>
      );
    }
    if (item.kind === 'photo') {
      const label = describeMediaPosition(t, media, itemIndex);
      const handleZoomChange = (isZoomed: boolean): void => setZoomedId(isZoomed ? item.id : undefined);
      return <ZoomablePhoto media={item} label={label} size={size} onZoomChange={handleZoomChange} />;
    }
    const aspectRatio = getAspectRatio(item, size.width / size.height, Infinity);
    // `key` changes when the page becomes inactive, which unmounts its player.
    return (
      <View style={styles.centeredPage}>
        <VideoPlayer key={String(itemIndex === index)} media={item} style={{ aspectRatio, borderRadius: 0 }} />
      </View>
    );
  }

  return (
    <Screen header={null} layout="fixed" background="mediaBackground">
      <StatusBar style="light" />
      <Row justify="flex-end" style={styles.bar}>
        {caption && <CaptionAuthor caption={caption} />}
        <IconButton
          icon="x"
          label={t('common.close')}
          color="onMedia"
          background="highlight"
          onPress={navigation.goBack}
        />
      </Row>
      <Pager
        items={media}
        index={index}
        onIndexChange={setIndex}
        isScrollEnabled={zoomedId !== mediaId}
        renderPage={renderPage}
      />
      {caption && (
        <CaptionText
          text={caption.text}
          onOpenPost={hasPostLink ? () => navigation.replace('PostDetail', { postId: caption.postId }) : undefined}
        />
      )}
      <Row gap="xs" justify="space-between" style={[styles.bar, { marginBottom: insets.bottom }]}>
        <ViewerAction
          icon="download"
          text={t('common.save')}
          label={t('media.save')}
          isDisabled={!isStored || mediaExport.isSaving}
          onPress={() => mediaExport.saveToLibrary(mediaId)}
        />
        <PagerControls
          index={index}
          pageCount={media.length}
          onIndexChange={setIndex}
          color="onMedia"
          buttonBackground="highlight"
        />
        <ViewerAction
          icon="share"
          text={t('common.share')}
          isDisabled={!isStored || mediaExport.isSharing}
          onPress={() => mediaExport.share(mediaId)}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 68, paddingHorizontal: spacing.md },
  action: { minWidth: sizes.control, minHeight: sizes.control, alignItems: 'center', justifyContent: 'center', gap: 2 },
  disabled: { opacity: 0.45 },
  centeredPage: { flex: 1, justifyContent: 'center' },
});
