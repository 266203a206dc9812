import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirmIdentity, useRequestIdentityCode } from '../../hooks/accounts/useCredentials';
import { useAccount } from '../../hooks/useSession';
import { Button, ErrorNotice, Sheet, Text } from '../ui';
import { CodeField, PasswordField } from './CredentialFields';

interface ConfirmIdentitySheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Called after `onClose`. The server then allows sensitive operations for 10 minutes. */
  onConfirmed(): void;
}

function IdentityForm({ onClose, onConfirmed }: ConfirmIdentitySheetProps): ReactNode {
  const { t } = useTranslation();
  const { email, hasPassword } = useAccount();
  const requestCode = useRequestIdentityCode();
  const confirmIdentity = useConfirmIdentity();
  const { control, handleSubmit } = useForm({ defaultValues: { password: '', code: '' }, shouldUnregister: true });
  const isUsingCode = requestCode.isSuccess;

  const submitProof = handleSubmit(({ password, code }) =>
    confirmIdentity.mutate(
      { body: isUsingCode ? { code } : { password } },
      {
        onSuccess() {
          onClose();
          onConfirmed();
        },
      },
    ),
  );

  return (
    <>
      {isUsingCode && <Text color="textMuted">{t('accounts.code.message', { email })}</Text>}
      {isUsingCode && <CodeField control={control} name="code" onSubmit={submitProof} />}
      {!isUsingCode && hasPassword && <PasswordField control={control} name="password" onSubmit={submitProof} />}
      {!isUsingCode && !hasPassword && <Text color="textMuted">{t('accounts.identity.codeMessage', { email })}</Text>}
      <ErrorNotice error={confirmIdentity.error ?? requestCode.error} />
      {(isUsingCode || hasPassword) && (
        <Button label={t('accounts.identity.submit')} isLoading={confirmIdentity.isPending} onPress={submitProof} />
      )}
      <Button
        label={t(isUsingCode ? 'accounts.code.resend' : 'accounts.identity.sendCode')}
        variant={isUsingCode || hasPassword ? 'text' : 'primary'}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({})}
      />
    </>
  );
}

/** Asks for the password or a mailed code. */
export function ConfirmIdentitySheet(props: ConfirmIdentitySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('accounts.identity.title')} isOpen={props.isOpen} onClose={props.onClose}>
      <IdentityForm {...props} />
    </Sheet>
  );
}
