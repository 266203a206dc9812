import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';
import { isLocalFile, type MediaItem } from '../../api/upload';
import { useServices } from '../../hooks/useRuntime';

interface MediaImageProps {
  media: MediaItem;
  size?: 'thumbnail' | 'display';
  contentFit?: ImageContentFit;
  /** Leave it out for an image whose meaning is given beside it. */
  label?: string;
  style?: StyleProp<ImageStyle>;
}

/** A photo, or a video's poster. The cache key is the media id, so a new signature downloads nothing. */
export function MediaImage({
  media,
  size = 'thumbnail',
  contentFit = 'cover',
  label = '',
  style,
}: MediaImageProps): ReactNode {
  const { files } = useServices();
  const isDisplayPhoto = size === 'display' && media.kind === 'photo';
  const uri = isLocalFile(media) ? files.getUri(media.id) : isDisplayPhoto ? media.url : media.thumbnailUrl;
  const thumbhash = isLocalFile(media) ? null : media.thumbhash;
  return (
    <Image
      source={uri ? { uri, cacheKey: `${media.id}:${isDisplayPhoto ? 'display' : 'thumbnail'}` } : null}
      placeholder={thumbhash ? { thumbhash } : null}
      placeholderContentFit={contentFit}
      recyclingKey={media.id}
      contentFit={contentFit}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={style}
    />
  );
}
