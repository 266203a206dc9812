import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback, type Confirmation } from '../../hooks/useFeedback';
import { Button, ErrorNotice, Notice, Screen } from '../ui';

interface FormScreenProps<Values extends FieldValues, Result> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  /** Returns the questions to ask in turn before `onSubmit`. A false entry is skipped. */
  listConfirmations?(values: Values): (Confirmation | false)[];
  onSubmit(values: Values): Promise<Result>;
  /** Called with the save's `result`, and expected to navigate away. */
  onSaved(result: Result): void;
  children: ReactNode;
}

/** A form with a submit button. Renders a save error, retains the values, and confirms before discarding them. */
export function FormScreen<Values extends FieldValues, Result>(props: FormScreenProps<Values, Result>): ReactNode {
  const { title, submitLabel, form, listConfirmations, onSubmit, onSaved, children } = props;
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty, isSubmitting);
  const [saveError, setSaveError] = useState<unknown>();
  const [isConfirming, setIsConfirming] = useState(false);

  async function saveValues(values: Values): Promise<void> {
    for (const confirmation of listConfirmations?.(values) ?? []) {
      if (!confirmation) continue;
      setIsConfirming(true);
      const isConfirmed = await confirm(confirmation);
      setIsConfirming(false);
      if (!isConfirmed) return;
    }
    try {
      const result = await onSubmit(values);
      if (allowLeaving()) onSaved(result);
    } catch (error) {
      setSaveError(error);
    }
  }

  const footer = (
    <>
      {Object.keys(errors).length > 0 ? (
        <Notice tone="danger" icon="alert-circle" message={t('common.checkFields')} />
      ) : (
        <ErrorNotice error={saveError} />
      )}
      <Button
        label={submitLabel}
        isLoading={isSubmitting && !isConfirming}
        onPress={() => form.handleSubmit(saveValues)()}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
    </Screen>
  );
}
