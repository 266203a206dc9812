import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitePreviewView } from '../../components/invites/InvitePreviewView';
import { Button, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

/** The invite preview for a signed-out user. `pendingInviteToken` retains the token through sign-up. */
export function InviteWelcomeScreen({ route, navigation }: ScreenProps<'InviteWelcome'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <InvitePreviewView reference={route.params}>
        <Button label={t('accounts.signUp.title')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          label={t('invites.accept.haveAccount')}
          variant="outline"
          onPress={() => navigation.navigate('SignIn')}
        />
      </InvitePreviewView>
    </Screen>
  );
}
