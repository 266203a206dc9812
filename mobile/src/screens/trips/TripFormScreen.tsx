import { differenceInCalendarDays } from 'date-fns';
import type { ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import { PhotoField } from '../../components/media/PhotoField';
import { PeopleField } from '../../components/people/PeopleField';
import { FormScreen } from '../../components/shared/FormScreen';
import { Card, DateField, FormTextField, ListGroup, Notice, SwitchRow } from '../../components/ui';
import { useIncludesOwnPerson, useLivingPeople } from '../../hooks/people/useLivingPeople';
import { useSaveTrip } from '../../hooks/trips/useTrips';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { parseCalendarDate, toCalendarDate } from '../../utils/dates';
import { listItinerarySteps } from '../../utils/itinerary';
import { addCalendarDays, isWithinRange, type DateRange } from '../../utils/schedule';

interface TripFormValues extends DateRange {
  title: string;
  cover: MediaItem | null;
  travellerPersonIds: string[];
  isTravellersOnly: boolean;
}

const DEFAULT_NIGHT_COUNT = 3;

function TripDateFields({
  control,
  items,
}: {
  control: Control<TripFormValues>;
  items: Schemas['TripItem'][];
}): ReactNode {
  const { t } = useTranslation();
  const start = useController({ control, name: 'startDate' }).field;
  const end = useController({
    control,
    name: 'endDate',
    rules: { validate: (endDate, { startDate }) => endDate >= startDate },
  }).field;
  const range = { startDate: start.value, endDate: end.value };
  const outsideSteps = listItinerarySteps(items).filter((step) => !isWithinRange(step.date, range));
  const outsideCount = new Set(outsideSteps.map((step) => step.item.id)).size;

  function changeStartDate(startDate: string): void {
    const nightCount = differenceInCalendarDays(parseCalendarDate(end.value), parseCalendarDate(start.value));
    start.onChange(startDate);
    if (startDate > end.value) end.onChange(addCalendarDays(startDate, Math.max(nightCount, 0)));
  }

  return (
    <>
      <DateField label={t('trips.form.startDate')} mode="date" value={start.value} onChange={changeStartDate} />
      <DateField
        label={t('trips.form.endDate')}
        mode="date"
        value={end.value}
        onChange={end.onChange}
        error={end.value < start.value ? t('calendar.errors.END_BEFORE_START') : undefined}
      />
      {outsideCount > 0 && (
        <Notice
          tone="celebration"
          icon="alert-triangle"
          message={t('trips.form.itemsOutside', { count: outsideCount })}
        />
      )}
    </>
  );
}

export function TripFormScreen({ navigation, route }: ScreenProps<'TripForm'>): ReactNode {
  const { t } = useTranslation();
  const { trip, date = toCalendarDate(new Date()) } = route.params ?? {};
  const { personId } = useMembership();
  const people = useLivingPeople();
  const includesOwnPerson = useIncludesOwnPerson();
  const saveTrip = useSaveTrip(trip?.id);
  const form = useForm<TripFormValues>({
    defaultValues: {
      title: trip?.title ?? '',
      startDate: trip?.startDate ?? date,
      endDate: trip?.endDate ?? addCalendarDays(date, DEFAULT_NIGHT_COUNT),
      cover: trip?.cover ?? null,
      travellerPersonIds: trip?.travellerPersonIds ?? [personId],
      isTravellersOnly: trip?.isTravellersOnly ?? false,
    },
  });
  const { control } = form;
  const cover = useController({ control, name: 'cover' }).field;
  const travellersOnly = useController({ control, name: 'isTravellersOnly' }).field;
  const travellers = useController({ control, name: 'travellerPersonIds', rules: { validate: includesOwnPerson } });

  return (
    <FormScreen
      title={t(trip ? 'trips.editTrip' : 'trips.newTrip')}
      submitLabel={t(trip ? 'common.save' : 'trips.create')}
      form={form}
      onSubmit={({ cover: photo, ...values }) => saveTrip({ ...values, coverMediaId: photo?.id ?? null }, photo)}
      onSaved={(outcome) =>
        !trip && outcome.status === 'sent'
          ? navigation.replace('Trip', { tripId: outcome.createdId })
          : navigation.goBack()
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('trips.form.title')}
          placeholder={t('trips.form.titlePlaceholder')}
          isRequired
          limit={LIMITS.titleLength}
        />
        <TripDateFields control={control} items={trip?.items ?? []} />
        <PeopleField
          label={t('trips.form.travellers')}
          people={people}
          value={travellers.field.value}
          onChange={travellers.field.onChange}
          error={travellers.fieldState.error && t('trips.form.includeYourself')}
        />
      </Card>
      <ListGroup>
        <SwitchRow
          icon="eye-off"
          title={t('trips.travellersOnly')}
          subtitle={t('trips.form.travellersOnlyHint')}
          value={travellersOnly.value}
          onChange={travellersOnly.onChange}
        />
      </ListGroup>
      <PhotoField label={t('calendar.coverPhoto')} value={cover.value} onChange={cover.onChange} />
    </FormScreen>
  );
}
