import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmIdentitySheet } from '../../components/accounts/ConfirmIdentitySheet';
import { PasswordField } from '../../components/accounts/CredentialFields';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, Card, ErrorNotice, Screen } from '../../components/ui';
import { useChangePassword } from '../../hooks/accounts/useCredentials';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const changePassword = useChangePassword();
  const [isConfirmingIdentity, setIsConfirmingIdentity] = useState(false);
  const { control, handleSubmit, getValues } = useForm({ defaultValues: { password: '' } });
  const submitForm = handleSubmit(() => setIsConfirmingIdentity(true));

  function savePassword(): void {
    const onSuccess = (): void => {
      showToast(t('accounts.changePassword.done'));
      navigation.goBack();
    };
    changePassword.mutate({ body: getValues() }, { onSuccess });
  }

  return (
    <Screen
      title={t('accounts.changePassword.title')}
      footer={
        <Button label={t('accounts.changePassword.submit')} isLoading={changePassword.isPending} onPress={submitForm} />
      }
    >
      <FormIntro icon="key" title={t('accounts.reset.title')} message={t('accounts.changePassword.message')} />
      <Card>
        <PasswordField
          control={control}
          name="password"
          label={t('accounts.newPassword')}
          isNew
          onSubmit={submitForm}
        />
        <ErrorNotice error={changePassword.error} />
      </Card>
      <ConfirmIdentitySheet
        isOpen={isConfirmingIdentity}
        onClose={() => setIsConfirmingIdentity(false)}
        onConfirmed={savePassword}
      />
    </Screen>
  );
}
