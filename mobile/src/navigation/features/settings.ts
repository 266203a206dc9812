import { UnsentWritesScreen } from '../../screens/settings/UnsentWritesScreen';
import type { FeatureModule } from '../feature';

export type SettingsRoutes = {
  You: undefined;
  UnsentWrites: undefined;
  Archive: undefined;
  Reports: undefined;
  Report: { type: 'post' | 'comment' | 'message' | 'cardEntry' | 'person'; id: string };
};

export const settingsFeature: FeatureModule<SettingsRoutes> = {
  screens: { UnsentWrites: UnsentWritesScreen },
};
