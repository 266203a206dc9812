import { AboutScreen } from '../../screens/settings/AboutScreen';
import { AppearanceScreen } from '../../screens/settings/AppearanceScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { YouScreen } from '../../screens/settings/YouScreen';
import type { FeatureModule } from '../feature';

export type SettingsRoutes = {
  You: undefined;
  Settings: undefined;
  Appearance: undefined;
  Privacy: undefined;
  About: undefined;
};

export const settingsFeature: FeatureModule<SettingsRoutes> = {
  screens: {
    You: YouScreen,
    Settings: SettingsScreen,
    Appearance: AppearanceScreen,
    Privacy: PrivacyScreen,
    About: AboutScreen,
  },
};
