import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useIncludesOwnPerson } from '../people/useLivingPeople';
import { useShortNames } from '../people/useShortNames';
import { useConfirmedAction } from '../useConfirmedAction';
import { useMembership } from '../useSession';
import { useWrite } from '../useWrite';

interface TripLeaving {
  /** True if `personId` is the user or a managed profile, and is not the only traveller. */
  canLeave(personId: string): boolean;
  /** Asks for confirmation, removes `personId`, and closes the screen if the user can no longer view the trip. */
  leaveTrip(personId: string): Promise<void>;
}

export function useLeaveTrip(trip: Schemas['Trip']): TripLeaving {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownPersonId = useMembership().personId;
  const includesOwnPerson = useIncludesOwnPerson();
  const formatNames = useShortNames();
  const runConfirmed = useConfirmedAction();
  const write = useWrite('leaveTrip');
  const travellerIds = trip.travellerPersonIds;

  function leaveTrip(personId: string): Promise<void> {
    const name = formatNames(personId);
    const isSelf = personId === ownPersonId;
    const question = {
      title: isSelf ? t('trips.leaveTitle') : t('trips.leaveManagedTitle', { name }),
      message: t('trips.leaveMessage'),
      confirmLabel: isSelf ? t('trips.leaveConfirm') : t('trips.leaveManagedConfirm', { name }),
    };
    return runConfirmed(question, async () => {
      await write.submit({ path: { tripId: trip.id, personId } }, { summary: t('trips.leaveSummary', { name }) });
      const remainingIds = travellerIds.filter((id) => id !== personId);
      if (trip.isTravellersOnly && !includesOwnPerson(remainingIds)) navigation.goBack();
    });
  }

  return {
    canLeave: (personId) => travellerIds.length > 1 && travellerIds.includes(personId) && includesOwnPerson([personId]),
    leaveTrip,
  };
}
