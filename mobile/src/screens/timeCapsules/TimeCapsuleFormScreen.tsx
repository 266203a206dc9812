import { addYears } from 'date-fns';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { PeopleField } from '../../components/people/PeopleField';
import { FormIntro } from '../../components/shared/FormIntro';
import { FormScreen } from '../../components/shared/FormScreen';
import { Card, ChipRow, DateField, FormTextField } from '../../components/ui';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useSaveTimeCapsule } from '../../hooks/timeCapsules/useTimeCapsules';
import type { ScreenProps } from '../../navigation/routes';
import { toCalendarDate } from '../../utils/dates';

const SUGGESTED_YEAR_COUNTS = [1, 5, 10, 20];

const getDateInYears = (yearCount: number): string => toCalendarDate(addYears(new Date(), yearCount));

export function TimeCapsuleFormScreen({ navigation, route }: ScreenProps<'TimeCapsuleForm'>): ReactNode {
  const { t } = useTranslation();
  const { people, members } = useDirectory();
  const capsule = route.params?.capsule;
  const defaultValues = {
    title: capsule?.title ?? '',
    recipientIds: capsule?.recipientIds ?? [],
    unlockDate: capsule?.unlockDate ?? getDateInYears(1),
  };
  const saveCapsule = useSaveTimeCapsule(capsule?.id, defaultValues);
  const form = useForm({ defaultValues });
  const { control } = form;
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

  // A selected recipient who has left or died stays in `candidates`, so that they can be deselected.
  const candidates = people.filter(
    (person) => person.kind === 'child' || members.includes(person) || capsule?.recipientIds.includes(person.id),
  );

  return (
    <FormScreen
      title={t(capsule ? 'timeCapsules.singular' : 'timeCapsules.new')}
      submitLabel={t(capsule ? 'common.save' : 'timeCapsules.continue')}
      form={form}
      onSubmit={saveCapsule}
      onSaved={(timeCapsuleId) =>
        capsule ? navigation.goBack() : navigation.replace('TimeCapsule', { timeCapsuleId })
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
        <PeopleField
          label={t('timeCapsules.recipientsLabel')}
          hint={t('timeCapsules.recipientsHint')}
          people={candidates}
          value={recipients.field.value}
          error={recipients.fieldState.error?.message}
          onChange={recipients.field.onChange}
        />
        <DateField
          label={t('timeCapsules.dateLabel')}
          mode="date"
          value={date.field.value}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
        <ChipRow
          wrap
          options={SUGGESTED_YEAR_COUNTS.map((count) => ({
            value: getDateInYears(count),
            label: t('timeCapsules.inYears', { count }),
          }))}
          value={date.field.value}
          onChange={date.field.onChange}
        />
      </Card>
    </FormScreen>
  );
}
