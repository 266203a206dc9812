import type { ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { PeopleField } from '../../components/people/PeopleField';
import { FormScreen } from '../../components/shared/FormScreen';
import { TRIP_ITEM_APPEARANCES } from '../../components/trips/tripItemAppearances';
import { ActivitySections, FlightSections, LodgingSections } from '../../components/trips/TripItemFormSections';
import {
  createTripItemValues,
  buildTripItemInput,
  buildTripItemValues,
  type TripItemFormValues,
} from '../../components/trips/tripItemFormValues';
import { Card, FormTextField, ListGroup, ListRow } from '../../components/ui';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useIncludesOwnPerson } from '../../hooks/people/useLivingPeople';
import { useSaveTripItem } from '../../hooks/trips/useTrips';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { formatDateRange } from '../../utils/schedule';

const SECTIONS = { flight: FlightSections, lodging: LodgingSections, activity: ActivitySections };

function BookingPeopleField({
  control,
  personIds,
}: {
  control: Control<TripItemFormValues>;
  personIds: string[];
}): ReactNode {
  const { t } = useTranslation();
  const { people } = useDirectory();
  const includesOwnPerson = useIncludesOwnPerson();
  const { field, fieldState } = useController({ control, name: 'personIds', rules: { validate: includesOwnPerson } });
  return (
    <PeopleField
      label={t('trips.form.whose')}
      people={people.filter((person) => personIds.includes(person.id))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error && t('trips.form.includeYourself')}
    />
  );
}

export function TripItemFormScreen({ navigation, route }: ScreenProps<'TripItemForm'>): ReactNode {
  const { t } = useTranslation();
  const { trip, kind, item } = route.params;
  const { personId } = useMembership();
  const ownIds = trip.travellerPersonIds.filter((id) => id === personId);
  const defaultValues = item ? buildTripItemValues(item) : createTripItemValues(trip, kind, ownIds);
  const saveItem = useSaveTripItem(trip.id, item?.id, buildTripItemInput(kind, defaultValues));
  const form = useForm({ defaultValues });
  const { control } = form;
  const KindSections = SECTIONS[kind];
  const codeProps = { control, autoCapitalize: 'characters', autoCorrect: false, limit: LIMITS.nameLength } as const;

  return (
    <FormScreen
      title={t(`trips.kinds.${kind}`)}
      submitLabel={t(item ? 'common.save' : 'trips.add')}
      form={form}
      onSubmit={(values) => saveItem(buildTripItemInput(kind, values))}
      onSaved={() => navigation.goBack()}
    >
      <ListGroup>
        <ListRow {...TRIP_ITEM_APPEARANCES[kind]} title={trip.title} subtitle={formatDateRange(trip)} />
      </ListGroup>
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t(`trips.form.itemTitles.${kind}`)}
          placeholder={t(`trips.form.itemTitlePlaceholders.${kind}`)}
          isRequired
          limit={LIMITS.titleLength}
        />
        {kind === 'flight' && (
          <FormTextField
            {...codeProps}
            name="flightNumber"
            label={t('trips.form.flightNumber')}
            placeholder={t('trips.form.flightNumberPlaceholder')}
          />
        )}
        {kind !== 'activity' && (
          <BookingPeopleField control={control} personIds={[...trip.travellerPersonIds, ...(item?.personIds ?? [])]} />
        )}
      </Card>
      <KindSections control={control} />
      <Card>
        {kind !== 'activity' && (
          <FormTextField
            {...codeProps}
            name="confirmationCode"
            label={t('trips.form.code')}
            hint={t('trips.form.codeHint')}
          />
        )}
        <FormTextField
          control={control}
          name="detail"
          label={t('trips.form.notes')}
          multiline
          limit={LIMITS.noteLength}
        />
      </Card>
    </FormScreen>
  );
}
