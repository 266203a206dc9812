import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useReportAction } from '../../hooks/reports/useReportAction';
import { useLeaveTrip } from '../../hooks/trips/useLeaveTrip';
import { useDeleteTrip } from '../../hooks/trips/useTrips';
import { useMembership } from '../../hooks/useSession';
import { HeaderMenu } from '../shared/HeaderMenu';

export function TripActions({ trip }: { trip: Schemas['Trip'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { personId } = useMembership();
  const deleteTrip = useDeleteTrip();
  const { canLeave, leaveTrip } = useLeaveTrip(trip);
  const reportAction = useReportAction('trip', trip.id);

  return (
    <HeaderMenu
      title={trip.title}
      onEdit={trip.canEdit && (() => navigation.navigate('TripForm', { trip }))}
      actions={[
        canLeave(personId) && { label: t('trips.leave'), icon: 'log-out', onPress: () => leaveTrip(personId) },
        !trip.canDelete && reportAction,
      ]}
      deletion={
        trip.canDelete && {
          label: t('trips.deleteTrip'),
          message: t('trips.deleteMessage'),
          run: () => deleteTrip(trip),
        }
      }
    />
  );
}
