import type { Schemas } from '../../api/types';
import { RecoveredCaptureSheet } from '../../components/media/RecoveredCaptureSheet';
import { MediaViewerScreen } from '../../screens/media/MediaViewerScreen';
import type { FeatureModule } from '../feature';

export type MediaRoutes = {
  MediaViewer: { media: Schemas['Media'][]; initialIndex?: number };
};

export const mediaFeature: FeatureModule<MediaRoutes> = {
  screens: { MediaViewer: MediaViewerScreen },
  Effects: RecoveredCaptureSheet,
};
