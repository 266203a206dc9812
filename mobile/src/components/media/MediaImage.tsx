import { Image, type ImageContentFit, type ImageSource, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';
import { isLocalFile, type MediaItem } from '../../api/upload';
import { useRenewedMedia } from '../../hooks/media/useRenewedMedia';
import { useServices } from '../../hooks/useRuntime';
import type { FileService } from '../../services/types';

type ImageSize = 'thumbnail' | 'display';

interface MediaImageProps {
  media: MediaItem;
  size?: ImageSize;
  contentFit?: ImageContentFit;
  /** The accessibility label. Omit it for a decorative image. */
  label?: string;
  style?: StyleProp<ImageStyle>;
}

function getImageSource(files: FileService, media: MediaItem, size: ImageSize): ImageSource | null {
  if (isLocalFile(media)) {
    const image = media.kind === 'photo' ? media : media.poster;
    return image ? { uri: files.getUri(image.id) } : null;
  }
  if (size === 'display' && media.kind === 'photo') return { uri: media.url, cacheKey: `${media.id}:display` };
  return media.thumbnailUrl ? { uri: media.thumbnailUrl, cacheKey: `${media.id}:thumbnail` } : null;
}

/** Renders a photo or a video's poster. `cacheKey` is the media id, so a newly signed URL causes no download. */
export function MediaImage({
  media: givenMedia,
  size = 'thumbnail',
  contentFit = 'cover',
  label = '',
  style,
}: MediaImageProps): ReactNode {
  const { files } = useServices();
  const { media, renew } = useRenewedMedia(givenMedia);
  const thumbhash = isLocalFile(media) ? null : media.thumbhash;
  return (
    <Image
      source={getImageSource(files, media, size)}
      placeholder={thumbhash ? { thumbhash } : null}
      placeholderContentFit={contentFit}
      onError={renew}
      recyclingKey={media.id}
      contentFit={contentFit}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={style}
    />
  );
}
