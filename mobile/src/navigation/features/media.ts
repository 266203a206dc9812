import type { Schemas } from '../../api/types';
import type { MediaCaption } from '../../components/media/MediaCaption';
import { RecoveredCaptureSheet } from '../../components/media/RecoveredCaptureSheet';
import { MediaViewerScreen } from '../../screens/media/MediaViewerScreen';
import type { FeatureModule } from '../feature';

export type MediaRoutes = {
  MediaViewer: {
    media: Schemas['Media'][];
    initialIndex?: number;
    /** Keyed by media id. */
    captions?: Record<string, MediaCaption>;
    hasPostLink?: boolean;
  };
};

export const mediaFeature: FeatureModule<MediaRoutes> = {
  screens: { MediaViewer: MediaViewerScreen },
  Effects: RecoveredCaptureSheet,
};
