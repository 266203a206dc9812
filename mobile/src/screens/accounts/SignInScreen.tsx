import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField } from '../../components/accounts/CredentialFields';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, Card, ErrorNotice, Screen } from '../../components/ui';
import { useRequestCode, useSignIn } from '../../hooks/accounts/useAuthentication';
import type { ScreenProps } from '../../navigation/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const { control, handleSubmit, trigger, getValues, clearErrors } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => {
    requestCode.reset();
    signIn.mutate(credentials);
  });

  async function sendCode(purpose: 'signIn' | 'passwordReset'): Promise<void> {
    signIn.reset();
    clearErrors();
    if (!(await trigger('email'))) return;
    const email = getValues('email').trim();
    const openNextScreen = (): void =>
      purpose === 'signIn'
        ? navigation.navigate('EnterCode', { email, purpose })
        : navigation.navigate('ResetPassword', { email });
    requestCode.mutate({ email, purpose }, { onSuccess: openNextScreen });
  }

  const pendingPurpose = requestCode.isPending && requestCode.variables.purpose;
  return (
    <Screen>
      <FormIntro icon="home" title={t('accounts.signIn.title')} message={t('accounts.signIn.message')} />
      <Card>
        <EmailField control={control} name="email" />
        <PasswordField control={control} name="password" onSubmit={submitForm} />
        <ErrorNotice error={signIn.error ?? requestCode.error} />
        <Button label={t('accounts.signIn.action')} isLoading={signIn.isPending} onPress={submitForm} />
        <Button
          label={t('accounts.signIn.useCode')}
          icon="mail"
          variant="secondary"
          isLoading={pendingPurpose === 'signIn'}
          onPress={() => sendCode('signIn')}
        />
      </Card>
      <Button
        label={t('accounts.signIn.forgot')}
        variant="text"
        isLoading={pendingPurpose === 'passwordReset'}
        onPress={() => sendCode('passwordReset')}
      />
    </Screen>
  );
}
