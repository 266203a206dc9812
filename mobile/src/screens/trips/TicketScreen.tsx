import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardingPass } from '../../components/trips/BoardingPass';
import { TicketHeaderActions } from '../../components/trips/TripItemActions';
import { CardSkeleton, ListGroup, ListRow, QueryView, Screen } from '../../components/ui';
import { PendingTag } from '../../components/writes/PendingTag';
import { useTrip, useTripItem } from '../../hooks/trips/useTrips';
import type { ScreenProps } from '../../navigation/routes';
import { formatDateRange } from '../../utils/schedule';

export function TicketScreen({ navigation, route }: ScreenProps<'Ticket'>): ReactNode {
  const { t } = useTranslation();
  const { tripItemId, tripId } = route.params;
  const query = useTripItem(tripItemId);
  const trip = useTrip(tripId ?? query.data?.tripId).data;
  // Offline, only `getTrip` may be cached, so its items take precedence over `query.data`.
  const data = trip?.items.find((item) => item.id === tripItemId) ?? query.data;

  return (
    <Screen
      title={t('trips.ticket')}
      headerRight={trip && data && <TicketHeaderActions trip={trip} item={data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={{ ...query, data }} skeleton={<CardSkeleton cardCount={1} />}>
        {(flight) => (
          <>
            <BoardingPass flight={flight} />
            <PendingTag resourceId={flight.id} />
            {trip && (
              <ListGroup>
                <ListRow
                  icon="map"
                  tone="accent"
                  title={trip.title}
                  subtitle={formatDateRange(trip)}
                  onPress={() => navigation.navigate('Trip', { tripId: trip.id }, { pop: tripId !== undefined })}
                />
              </ListGroup>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
