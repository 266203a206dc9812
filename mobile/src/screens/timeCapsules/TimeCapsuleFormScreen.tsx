import { addYears } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { FormIntro } from '../../components/accounts/FormIntro';
import { PeoplePicker } from '../../components/people/PeoplePicker';
import {
  Button,
  Card,
  Chip,
  DateField,
  ErrorNotice,
  FieldButton,
  FormTextField,
  Row,
  Screen,
} from '../../components/ui';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useSaveTimeCapsule } from '../../hooks/timeCapsules/useTimeCapsules';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { toCalendarDate } from '../../utils/dates';
import { getFirstName } from '../../utils/text';

const SUGGESTED_YEAR_COUNTS = [1, 5, 10, 20];

const getDateInYears = (yearCount: number): string => toCalendarDate(addYears(new Date(), yearCount));

export function TimeCapsuleFormScreen({ navigation, route }: ScreenProps<'TimeCapsuleForm'>): ReactNode {
  const { t } = useTranslation();
  const { people, members, findPerson } = useDirectory();
  const capsule = route.params?.capsule;
  const saving = useSaveTimeCapsule(capsule?.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      title: capsule?.title ?? '',
      recipientIds: capsule?.recipientIds ?? [],
      unlockDate: capsule?.unlockDate ?? getDateInYears(1),
    },
  });
  const recipients = useController({
    control,
    name: 'recipientIds',
    rules: { required: t('timeCapsules.chooseRecipient') },
  });
  const isValidDate = (date: string): boolean =>
    date > getDateInYears(0) && date <= getDateInYears(LIMITS.capsuleYears);
  const date = useController({
    control,
    name: 'unlockDate',
    rules: { validate: (value) => isValidDate(value) || t('timeCapsules.errors.INVALID_UNLOCK_DATE') },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const recipientNames = recipients.field.value.map((id) => getFirstName(findPerson(id)?.name ?? t('common.someone')));
  // A recipient who has since left or died stays listed, so that they can be unticked.
  const candidates = people.filter(
    (person) => person.kind === 'child' || members.includes(person) || capsule?.recipientIds.includes(person.id),
  );

  const submitForm = handleSubmit(async (values) => {
    const saved = await saving.save(values).catch(() => undefined);
    if (!saved) return;
    allowLeaving();
    if (capsule) navigation.goBack();
    else navigation.replace('TimeCapsule', { timeCapsuleId: saved.id });
  });

  return (
    <Screen
      title={t(capsule ? 'timeCapsules.singular' : 'timeCapsules.new')}
      footer={
        <Button
          label={t(capsule ? 'common.save' : 'timeCapsules.continue')}
          isLoading={saving.isPending}
          onPress={submitForm}
        />
      }
    >
      {!capsule && (
        <FormIntro
          icon="clock"
          tone="celebration"
          title={t('timeCapsules.formHeading')}
          message={t('timeCapsules.formIntro')}
        />
      )}
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('timeCapsules.titleLabel')}
          placeholder={t('timeCapsules.titlePlaceholder')}
          hint={t('timeCapsules.titleHint')}
          isRequired
          limit={LIMITS.titleLength}
        />
        <FieldButton
          label={t('timeCapsules.recipientsLabel')}
          text={recipientNames.join(', ') || undefined}
          hint={t('timeCapsules.recipientsHint')}
          error={recipients.fieldState.error?.message}
          onPress={() => setIsPickerOpen(true)}
        />
        <DateField
          label={t('timeCapsules.dateLabel')}
          mode="date"
          value={date.field.value}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
        <Row wrap role="radiogroup">
          {SUGGESTED_YEAR_COUNTS.map((count) => (
            <Chip
              key={count}
              label={t('timeCapsules.inYears', { count })}
              grow
              isSelected={date.field.value === getDateInYears(count)}
              onPress={() => date.field.onChange(getDateInYears(count))}
            />
          ))}
        </Row>
      </Card>
      <ErrorNotice error={saving.error} />
      <PeoplePicker
        title={t('timeCapsules.recipientsLabel')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        people={candidates}
        selectedIds={recipients.field.value}
        onChange={recipients.field.onChange}
      />
    </Screen>
  );
}
