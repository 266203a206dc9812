import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CodeField, PasswordField } from '../../components/accounts/CredentialFields';
import { ResendCodeButton } from '../../components/accounts/ResendCodeButton';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, Card, ErrorNotice, Screen } from '../../components/ui';
import { useResetPassword } from '../../hooks/accounts/useAuthentication';
import type { ScreenProps } from '../../navigation/routes';

export function ResetPasswordScreen({ route: { params } }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const resetPassword = useResetPassword();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '', password: '' }, shouldUnregister: true });
  const email = 'email' in params ? params.email : undefined;
  const submitForm = handleSubmit(({ code, password }) =>
    resetPassword.mutate({ password, proof: 'email' in params ? { email: params.email, code } : params }),
  );

  return (
    <Screen
      footer={<Button label={t('accounts.reset.submit')} isLoading={resetPassword.isPending} onPress={submitForm} />}
    >
      <FormIntro
        icon="key"
        title={t('accounts.reset.title')}
        message={email ? t('accounts.code.message', { email }) : t('accounts.reset.linkMessage')}
      />
      <Card>
        {email && <CodeField control={control} name="code" />}
        <PasswordField
          control={control}
          name="password"
          label={t('accounts.newPassword')}
          isNew
          onSubmit={submitForm}
        />
        <ErrorNotice error={resetPassword.error} />
      </Card>
      {email && <ResendCodeButton email={email} purpose="passwordReset" />}
    </Screen>
  );
}
