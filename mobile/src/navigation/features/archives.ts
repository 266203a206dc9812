import { ArchiveScreen } from '../../screens/archives/ArchiveScreen';
import type { FeatureModule } from '../feature';

export type ArchiveRoutes = {
  Archive: undefined;
};

export const archiveFeature: FeatureModule<ArchiveRoutes> = {
  screens: { Archive: ArchiveScreen },
};
