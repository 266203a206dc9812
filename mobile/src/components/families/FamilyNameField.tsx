import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { FormTextField } from '../ui';

export function FamilyNameField<Values extends FieldValues>(props: {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('families.name')}
      hint={t('families.nameHint')}
      autoCapitalize="words"
      isRequired
      limit={LIMITS.nameLength}
    />
  );
}
