import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isWithinLimit } from '../../utils/text';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  isRequired?: boolean;
  /** Returns an error message for invalid `text`, and otherwise true. */
  validate?(text: string): string | true;
}

/** A `TextField` bound to react-hook-form. `isRequired` and `limit` block the form's submission. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  isRequired,
  validate,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();

  function validateText(text: string): string | true {
    if (isRequired && text.trim() === '') return t('common.required');
    if (props.limit && !isWithinLimit(text, props.limit)) return t('common.tooLong', { limit: props.limit });
    return validate?.(text) ?? true;
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
}
