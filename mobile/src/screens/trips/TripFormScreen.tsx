import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { PhotoField } from '../../components/media/PhotoField';
import { PeopleField } from '../../components/people/PeopleField';
import { FormScreen } from '../../components/shared/FormScreen';
import { TripDateFields } from '../../components/trips/TripDateFields';
import {
  buildTripInput,
  buildTripValues,
  createTripValues,
  type TripFormValues,
} from '../../components/trips/tripFormValues';
import { Card, FormTextField, ListGroup, SwitchRow } from '../../components/ui';
import { usePastDateConfirmation } from '../../hooks/calendar/usePastDateConfirmation';
import { useIncludesOwnPerson, useLivingPeople } from '../../hooks/people/useLivingPeople';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useSaveTrip } from '../../hooks/trips/useTrips';
import type { Confirmation } from '../../hooks/useFeedback';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { toCalendarDate } from '../../utils/dates';

export function TripFormScreen({ navigation, route }: ScreenProps<'TripForm'>): ReactNode {
  const { t } = useTranslation();
  const today = toCalendarDate(new Date());
  const { trip, date = today } = route.params ?? {};
  const { personId } = useMembership();
  const people = useLivingPeople();
  const formatNames = useShortNames();
  const includesOwnPerson = useIncludesOwnPerson();
  const buildPastDateConfirmation = usePastDateConfirmation();
  const defaultValues = trip ? buildTripValues(trip) : createTripValues(date, personId);
  const saveTrip = useSaveTrip(trip?.id, buildTripInput(defaultValues));
  const form = useForm({ defaultValues });
  const { control } = form;
  const cover = useController({ control, name: 'cover' }).field;
  const travellersOnly = useController({ control, name: 'isTravellersOnly' }).field;
  // Removals are sent before additions, so the user must still represent one of the earlier travellers.
  const keepsOwnPerson = (ids: string[]): boolean =>
    includesOwnPerson(ids.filter((id) => trip?.travellerPersonIds.includes(id) ?? true));
  const travellers = useController({ control, name: 'travellerPersonIds', rules: { validate: keepsOwnPerson } });

  function getDateConfirmation({ startDate, endDate }: TripFormValues): Confirmation | false {
    return endDate < today && (trip?.endDate ?? today) >= today && buildPastDateConfirmation('trip', startDate);
  }

  function getRemovalConfirmation({ travellerPersonIds }: TripFormValues): Confirmation | false {
    const removedIds = trip?.travellerPersonIds.filter((id) => !travellerPersonIds.includes(id)) ?? [];
    if (removedIds.length === 0) return false;
    const name = formatNames(...removedIds);
    return {
      title: t('trips.leaveManagedTitle', { name }),
      message: t('trips.removalMessage'),
      confirmLabel: t('trips.leaveManagedConfirm', { name }),
      isDestructive: true,
    };
  }

  return (
    <FormScreen
      title={t(trip ? 'trips.editTrip' : 'trips.newTrip')}
      submitLabel={t(trip ? 'common.save' : 'trips.create')}
      form={form}
      listConfirmations={(values) => [getDateConfirmation(values), getRemovalConfirmation(values)]}
      onSubmit={(values) => saveTrip(buildTripInput(values), values.cover)}
      onSaved={(tripId) => (trip ? navigation.goBack() : navigation.replace('Trip', { tripId }))}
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
