import type { RequestBody } from '../../api/types';
import { WriteEffects } from '../../components/writes/WriteEffects';
import { ArchiveScreen } from '../../screens/archives/ArchiveScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { AppearanceScreen } from '../../screens/settings/AppearanceScreen';
import { ChangeEmailScreen } from '../../screens/settings/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { DevicesScreen } from '../../screens/settings/DevicesScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { ReportScreen } from '../../screens/settings/ReportScreen';
import { ReportsScreen } from '../../screens/settings/ReportsScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { UnsentWritesScreen } from '../../screens/settings/UnsentWritesScreen';
import { YouScreen } from '../../screens/settings/YouScreen';
import type { FeatureModule } from '../feature';

export type SettingsRoutes = {
  You: undefined;
  Settings: undefined;
  UnsentWrites: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  Appearance: undefined;
  Privacy: undefined;
  About: undefined;
  DeleteAccount: undefined;
  Archive: undefined;
  Reports: undefined;
  Report: RequestBody<'createReport'>['resource'];
};

export const settingsFeature: FeatureModule<SettingsRoutes> = {
  screens: {
    You: YouScreen,
    Settings: SettingsScreen,
    UnsentWrites: UnsentWritesScreen,
    ChangeEmail: ChangeEmailScreen,
    ChangePassword: ChangePasswordScreen,
    Devices: DevicesScreen,
    Appearance: AppearanceScreen,
    Privacy: PrivacyScreen,
    About: AboutScreen,
    DeleteAccount: DeleteAccountScreen,
    Archive: ArchiveScreen,
    Reports: ReportsScreen,
    Report: ReportScreen,
  },
  Effects: WriteEffects,
};
