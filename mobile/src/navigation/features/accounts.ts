import { AccountEffects } from '../../components/accounts/AccountEffects';
import { ConfirmEmailScreen } from '../../screens/accounts/ConfirmEmailScreen';
import { EnterCodeScreen } from '../../screens/accounts/EnterCodeScreen';
import { ResetPasswordScreen } from '../../screens/accounts/ResetPasswordScreen';
import { SignInScreen } from '../../screens/accounts/SignInScreen';
import { SignUpScreen } from '../../screens/accounts/SignUpScreen';
import { WelcomeScreen } from '../../screens/accounts/WelcomeScreen';
import { ArchiveScreen } from '../../screens/archives/ArchiveScreen';
import { FamilySettingsScreen } from '../../screens/families/FamilySettingsScreen';
import { NewFamilyScreen } from '../../screens/families/NewFamilyScreen';
import { OnboardingScreen } from '../../screens/families/OnboardingScreen';
import { InviteWelcomeScreen } from '../../screens/invites/InviteWelcomeScreen';
import { JoinFamilyScreen } from '../../screens/invites/JoinFamilyScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import type { FeatureModule } from '../feature';

export type EntryRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  EnterCode: { email: string; purpose: 'signUp' | 'signIn' };
  ConfirmEmail: { token: string };
  ResetPassword: { email: string } | { token: string };
  InviteWelcome: { token: string };
  Onboarding: undefined;
};

export type AccountRoutes = {
  NewFamily: undefined;
  FamilySettings: undefined;
};

export const SIGNED_OUT_SCREENS = {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  SignIn: SignInScreen,
  EnterCode: EnterCodeScreen,
  ConfirmEmail: ConfirmEmailScreen,
  ResetPassword: ResetPasswordScreen,
  InviteWelcome: InviteWelcomeScreen,
  JoinFamily: JoinFamilyScreen,
};

/** For an account that has no family. */
export const ONBOARDING_SCREENS = {
  Onboarding: OnboardingScreen,
  JoinFamily: JoinFamilyScreen,
  DeleteAccount: DeleteAccountScreen,
  Archive: ArchiveScreen,
};

export const accountFeature: FeatureModule<AccountRoutes> = {
  screens: { NewFamily: NewFamilyScreen, FamilySettings: FamilySettingsScreen },
  Effects: AccountEffects,
};
