import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { ConfirmIdentitySheet } from '../../components/accounts/ConfirmIdentitySheet';
import { CodeField, EmailField } from '../../components/accounts/CredentialFields';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, Card, ErrorNotice, Screen } from '../../components/ui';
import { useConfirmEmailChange, useRequestEmailChange } from '../../hooks/accounts/useCredentials';
import { useFeedback } from '../../hooks/useFeedback';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast } = useFeedback();
  const requestChange = useRequestEmailChange();
  const confirmChange = useConfirmEmailChange();
  const [isConfirmingIdentity, setIsConfirmingIdentity] = useState(false);
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { email: '', code: '' },
    shouldUnregister: true,
  });
  const [newEmail, setNewEmail] = useState<string>();

  function requestCode(): void {
    const email = newEmail ?? getValues('email').trim();
    confirmChange.reset();
    requestChange.mutate(
      { body: { email } },
      {
        onSuccess: () => (newEmail ? showToast(t('accounts.code.resent')) : setNewEmail(email)),
        onError: (error) => setIsConfirmingIdentity(getErrorCode(error) === 'IDENTITY_CONFIRMATION_REQUIRED'),
      },
    );
  }

  function clearAddress(): void {
    confirmChange.reset();
    requestChange.reset();
    setNewEmail(undefined);
  }

  function finishChange(): void {
    showToast(t('accounts.changeEmail.done'));
    navigation.goBack();
  }

  const submitForm = handleSubmit(({ code }) =>
    newEmail
      ? confirmChange.mutate({ body: { email: newEmail, code } }, { onSuccess: finishChange })
      : setIsConfirmingIdentity(true),
  );

  return (
    <Screen
      title={t('accounts.changeEmail.title')}
      footer={
        <Button
          label={t(newEmail ? 'accounts.changeEmail.confirm' : 'accounts.changeEmail.submit')}
          isLoading={requestChange.isPending || confirmChange.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormIntro
        icon="mail"
        title={t('accounts.changeEmail.heading')}
        message={
          newEmail
            ? t('accounts.changeEmail.sentMessage', { email: newEmail })
            : t('accounts.changeEmail.message', account)
        }
      />
      <Card>
        {newEmail ? (
          <CodeField control={control} name="code" />
        ) : (
          <EmailField control={control} name="email" label={t('accounts.changeEmail.label')} />
        )}
        <ErrorNotice error={requestChange.error ?? confirmChange.error} />
      </Card>
      {newEmail && (
        <>
          <Button
            label={t('accounts.code.resend')}
            variant="text"
            isDisabled={requestChange.isPending}
            onPress={requestCode}
          />
          <Button label={t('accounts.changeEmail.otherAddress')} variant="text" onPress={clearAddress} />
        </>
      )}
      <ConfirmIdentitySheet
        isOpen={isConfirmingIdentity}
        onClose={() => setIsConfirmingIdentity(false)}
        onConfirmed={requestCode}
      />
    </Screen>
  );
}
