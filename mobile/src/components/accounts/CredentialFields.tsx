import { useState, type ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { isEmailAddress } from '../../utils/text';
import { FormTextField, IconButton } from '../ui';

interface CredentialFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label?: string;
  onSubmit?(): void;
}

export function EmailField<Values extends FieldValues>({
  label,
  onSubmit,
  ...props
}: CredentialFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={label ?? t('accounts.email')}
      placeholder={t('accounts.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      isRequired
      validate={(text) => isEmailAddress(text) || t('accounts.invalidEmail')}
      onSubmitEditing={onSubmit}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  label,
  onSubmit,
  isNew,
  ...props
}: CredentialFieldProps<Values> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const lengthRule = t('accounts.passwordHint', { count: LIMITS.passwordMinLength });
  return (
    <FormTextField
      {...props}
      label={label ?? t('accounts.password')}
      hint={isNew ? lengthRule : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      isRequired
      limit={LIMITS.passwordLength}
      validate={(text) => !isNew || text.length >= LIMITS.passwordMinLength || lengthRule}
      onSubmitEditing={onSubmit}
      accessory={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          color="textMuted"
          label={t(isShown ? 'accounts.hidePassword' : 'accounts.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}

export function CodeField<Values extends FieldValues>({ onSubmit, ...props }: CredentialFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('accounts.code.label')}
      hint={t('accounts.code.hint', { minutes: LIMITS.codeLifetimeMinutes })}
      inputMode="numeric"
      autoComplete="one-time-code"
      textVariant="display"
      style={{ textAlign: 'center', letterSpacing: 8 }}
      validate={(text) => /^\d{6}$/.test(text.replace(/\s/g, '')) || t('accounts.code.invalid')}
      onSubmitEditing={onSubmit}
    />
  );
}
