import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { EventGiftSection, EventPeopleSection, EventTimeSection } from '../../components/events/EventFormSections';
import {
  createEventValues,
  buildEventInput,
  buildEventValues,
  hasEnded,
} from '../../components/events/eventFormValues';
import { PhotoField } from '../../components/media/PhotoField';
import { FormScreen } from '../../components/shared/FormScreen';
import { Card, FormTextField, SectionHeading } from '../../components/ui';
import { usePastDateConfirmation } from '../../hooks/calendar/usePastDateConfirmation';
import { useSaveEvent } from '../../hooks/events/useEvents';
import { useDirectory } from '../../hooks/people/useDirectory';
import type { ScreenProps } from '../../navigation/routes';

export function EventFormScreen({ navigation, route }: ScreenProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const { event, date } = route.params ?? {};
  const directory = useDirectory();
  const defaultValues = event ? buildEventValues(event, directory) : createEventValues(date);
  const saveEvent = useSaveEvent(event?.id, buildEventInput(defaultValues, directory));
  const buildPastDateConfirmation = usePastDateConfirmation();
  const isAlreadyPast = event !== undefined && hasEnded(defaultValues);
  const form = useForm({ defaultValues });
  const { control } = form;
  const cover = useController({ control, name: 'cover' }).field;

  return (
    <FormScreen
      title={t(event ? 'events.editEvent' : 'events.newEvent')}
      submitLabel={t(event ? 'common.save' : 'events.create')}
      form={form}
      listConfirmations={(values) => [
        hasEnded(values) && !isAlreadyPast && buildPastDateConfirmation('event', values.start.date),
      ]}
      onSubmit={(values) => saveEvent(buildEventInput(values, directory), values.cover)}
      onSaved={(eventId) => (event ? navigation.goBack() : navigation.replace('Event', { eventId }))}
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('events.form.title')}
          placeholder={t('events.form.titlePlaceholder')}
          isRequired
          limit={LIMITS.titleLength}
        />
        <FormTextField
          control={control}
          name="place"
          label={t('events.form.place')}
          placeholder={t('events.form.placePlaceholder')}
          limit={LIMITS.shortTextLength}
        />
      </Card>
      <EventTimeSection control={control} />
      <EventPeopleSection control={control} creatorId={event?.creatorId} />
      <SectionHeading title={t('events.form.extras')} />
      <EventGiftSection control={control} />
      <Card>
        <FormTextField
          control={control}
          name="notes"
          label={t('events.form.notes')}
          placeholder={t('events.form.notesPlaceholder')}
          multiline
          limit={LIMITS.noteLength}
        />
        <PhotoField label={t('calendar.coverPhoto')} value={cover.value} onChange={cover.onChange} />
      </Card>
    </FormScreen>
  );
}
