import { ConfirmEmailScreen } from '../screens/accounts/ConfirmEmailScreen';
import { DeleteAccountScreen } from '../screens/accounts/DeleteAccountScreen';
import { EnterCodeScreen } from '../screens/accounts/EnterCodeScreen';
import { ResetPasswordScreen } from '../screens/accounts/ResetPasswordScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { SignUpScreen } from '../screens/accounts/SignUpScreen';
import { WelcomeScreen } from '../screens/accounts/WelcomeScreen';
import { ArchiveScreen } from '../screens/archives/ArchiveScreen';
import { OnboardingScreen } from '../screens/families/OnboardingScreen';
import { InviteWelcomeScreen } from '../screens/invites/InviteWelcomeScreen';
import { JoinFamilyScreen } from '../screens/invites/JoinFamilyScreen';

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
