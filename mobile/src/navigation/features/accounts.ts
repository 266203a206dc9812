import { AccountEffects } from '../../components/accounts/AccountEffects';
import { ChangeEmailScreen } from '../../screens/accounts/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/accounts/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/accounts/DeleteAccountScreen';
import { DevicesScreen } from '../../screens/accounts/DevicesScreen';
import type { FeatureModule } from '../feature';

export type AccountRoutes = {
  ChangeEmail: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};

export const accountFeature: FeatureModule<AccountRoutes> = {
  screens: {
    ChangeEmail: ChangeEmailScreen,
    ChangePassword: ChangePasswordScreen,
    Devices: DevicesScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  Effects: AccountEffects,
};
