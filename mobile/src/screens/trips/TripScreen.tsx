import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { CoverCardSkeleton } from '../../components/calendar/CoverCard';
import { Bookings } from '../../components/trips/Bookings';
import { Itinerary } from '../../components/trips/Itinerary';
import { TripActions } from '../../components/trips/TripActions';
import { TripItemActions } from '../../components/trips/TripItemActions';
import { TRIP_ITEM_APPEARANCES } from '../../components/trips/tripItemAppearances';
import { TripItemDetails } from '../../components/trips/TripItemDetails';
import { TripSummary } from '../../components/trips/TripSummary';
import { ActionSheet, Card, ChipRow, EmptyState, FloatingButton, QueryView, Screen, Sheet } from '../../components/ui';
import { useTrip } from '../../hooks/trips/useTrips';
import type { ScreenProps } from '../../navigation/routes';

type Trip = Schemas['Trip'];
type TripItem = Schemas['TripItem'];

const TABS = ['itinerary', 'flight', 'lodging'] as const;
const TAB_ICONS = { itinerary: 'map', flight: 'send', lodging: 'home' } as const;
const ITEM_KINDS = ['flight', 'lodging', 'activity'] as const;

function TripPlans({ trip, onAdd }: { trip: Trip; onAdd(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('itinerary');
  const [openItemId, setOpenItemId] = useState<string>();
  const openItem = trip.items.find(({ id }) => id === openItemId);
  const closeItem = (): void => setOpenItemId(undefined);
  const hasItems = trip.items.some((item) => tab === 'itinerary' || item.kind === tab);

  function showItem(item: TripItem): void {
    if (item.kind === 'flight') navigation.navigate('Ticket', { tripItemId: item.id, tripId: trip.id });
    else setOpenItemId(item.id);
  }

  return (
    <>
      <ChipRow
        options={TABS.map((value) => ({ value, label: t(`trips.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {!hasItems && (
        <EmptyState
          icon={TAB_ICONS[tab]}
          title={t(`trips.emptyTitles.${tab}`)}
          message={t(trip.canEdit ? 'trips.emptyMessage' : 'trips.emptyVisitorMessage')}
          isCompact
          action={trip.canEdit && trip.items.length === 0 ? { label: t('trips.add'), onPress: onAdd } : undefined}
        />
      )}
      {hasItems && tab === 'itinerary' && <Itinerary trip={trip} onOpenItem={showItem} />}
      {hasItems && tab !== 'itinerary' && <Bookings trip={trip} kind={tab} onOpenItem={showItem} />}
      {openItem && (
        <Sheet title={openItem.title} isOpen onClose={closeItem}>
          <Card>
            <TripItemDetails item={openItem} />
          </Card>
          <TripItemActions trip={trip} item={openItem} onClose={closeItem} />
        </Sheet>
      )}
    </>
  );
}

export function TripScreen({ navigation, route }: ScreenProps<'Trip'>): ReactNode {
  const { t } = useTranslation();
  const query = useTrip(route.params.tripId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = (): void => setIsMenuOpen(true);
  // With no `items`, the empty state renders the add action instead.
  const hasAddButton = query.data?.canEdit && query.data.items.length > 0;

  return (
    <Screen
      title={t('trips.title')}
      headerRight={query.data && <TripActions trip={query.data} />}
      floatingButton={
        hasAddButton && (
          <FloatingButton icon="plus" label={t('trips.add')} shortLabel={t('common.add')} onPress={openMenu} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CoverCardSkeleton />}>
        {(trip) => (
          <>
            <TripSummary trip={trip} />
            <TripPlans trip={trip} onAdd={openMenu} />
            <ActionSheet
              title={t('trips.add')}
              isOpen={isMenuOpen}
              onClose={() => setIsMenuOpen(false)}
              actions={ITEM_KINDS.map((kind) => ({
                ...TRIP_ITEM_APPEARANCES[kind],
                label: t(`trips.kinds.${kind}`),
                description: t(`trips.kindHints.${kind}`),
                onPress: () => navigation.navigate('TripItemForm', { trip, kind }),
              }))}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
