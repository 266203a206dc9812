import type { TFunction } from 'i18next';
import type { MediaItem } from '../api/upload';

/** "0:42" or "12:05". */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** "Photo 2 of 5" or "Video 2 of 5". */
export function describeMediaPosition(t: TFunction, media: MediaItem[], index: number): string {
  const key = media[index]?.kind === 'video' ? 'media.videoPosition' : 'media.photoPosition';
  return t(key, { position: index + 1, count: media.length });
}

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Returns `width` / `height`, clamped between `minimum` and `maximum`. */
export function getAspectRatio({ width, height }: MediaItem, minimum = 0.8, maximum = 1.8): number {
  const aspectRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO;
  return Math.min(maximum, Math.max(minimum, aspectRatio));
}
