import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useLeaveTrip } from '../../hooks/trips/useLeaveTrip';
import { formatRelation } from '../../utils/relations';
import { PersonRow } from '../people/PersonRow';
import { Button, ListGroup, Sheet } from '../ui';

interface TravellerSheetProps {
  trip: Schemas['Trip'];
  isOpen: boolean;
  onClose(): void;
}

/** Lists the travellers of `trip`. The user can remove themselves and their managed profiles. */
export function TravellerSheet({ trip, ...sheetProps }: TravellerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { findPerson, me } = useDirectory();
  const { canLeave, leaveTrip } = useLeaveTrip(trip);

  return (
    <Sheet title={t('trips.form.travellers')} {...sheetProps}>
      <ListGroup>
        {trip.travellerPersonIds
          .flatMap((personId) => findPerson(personId) ?? [])
          .map((person) => (
            <PersonRow
              key={person.id}
              person={person}
              subtitle={formatRelation(t, person.relation)}
              action={
                canLeave(person.id) && (
                  <Button
                    label={t(person === me ? 'trips.leaveShort' : 'trips.takeOff')}
                    accessibilityLabel={
                      person === me ? t('trips.leave') : t('trips.takeOffLabel', { name: person.name })
                    }
                    variant="dangerText"
                    size="small"
                    onPress={() => leaveTrip(person.id)}
                  />
                )
              }
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
