import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { Button, ErrorNotice, FormTextField } from '../ui';

interface VaultTitleFormProps {
  initialTitle: string;
  submitLabel: string;
  mutation: { isPending: boolean; error: unknown };
  onSubmit(title: string): void;
}

export function VaultTitleForm({ initialTitle, submitLabel, mutation, onSubmit }: VaultTitleFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { title: initialTitle } });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('vault.nameLabel')}
        placeholder={t('vault.namePlaceholder')}
        isRequired
        limit={LIMITS.titleLength}
      />
      <ErrorNotice error={mutation.error} />
      <Button
        label={submitLabel}
        isLoading={mutation.isPending}
        onPress={handleSubmit(({ title }) => onSubmit(title))}
      />
    </>
  );
}
