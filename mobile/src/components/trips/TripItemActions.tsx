import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useReportAction } from '../../hooks/reports/useReportAction';
import type { SheetAction } from '../../hooks/sheetAction';
import { useDeleteTripItem } from '../../hooks/trips/useTrips';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { HeaderMenu } from '../shared/HeaderMenu';
import { Button, ButtonRow } from '../ui';

interface TripItemProps {
  trip: Schemas['Trip'];
  item: Schemas['TripItem'];
}

/** An action is false if the user lacks permission. Any traveller can remove a former traveller's `item`. */
function useTripItemActions({ trip, item }: TripItemProps): {
  editItem: (() => void) | false;
  deleteItem: (() => Promise<unknown>) | false;
  reportAction: SheetAction | false;
} {
  const navigation = useNavigation();
  const isAdmin = useDirectory().me?.isAdmin === true;
  const deleteTripItem = useDeleteTripItem();
  const reportAction = useReportAction('tripItem', item.id);
  const isOrphaned = !item.personIds.some((personId) => trip.travellerPersonIds.includes(personId));
  return {
    editItem: item.canEdit && (() => navigation.navigate('TripItemForm', { trip, kind: item.kind, item })),
    deleteItem: (item.canEdit || isAdmin || (trip.canEdit && isOrphaned)) && (() => deleteTripItem(item)),
    reportAction: !item.canEdit && reportAction,
  };
}

export function TicketHeaderActions({ trip, item }: TripItemProps): ReactNode {
  const { t } = useTranslation();
  const { editItem, deleteItem, reportAction } = useTripItemActions({ trip, item });
  return (
    <HeaderMenu
      title={`${item.title} ${item.flightNumber}`.trim()}
      onEdit={editItem}
      actions={[reportAction]}
      deletion={
        deleteItem && { label: t('trips.deleteFlight'), message: t('trips.deleteFlightMessage'), run: deleteItem }
      }
    />
  );
}

/** The action buttons in the sheet of `item`. */
export function TripItemActions({ trip, item, onClose }: TripItemProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { editItem, deleteItem, reportAction } = useTripItemActions({ trip, item });
  const runConfirmed = useConfirmedAction();
  const question = { title: t('trips.removeItemTitle'), message: item.title, confirmLabel: t('common.remove') };
  return (
    <ButtonRow>
      {editItem && (
        <Button
          label={t('common.edit')}
          icon="edit-2"
          variant="secondary"
          grow
          onPress={() => {
            onClose();
            editItem();
          }}
        />
      )}
      {reportAction && (
        <Button label={reportAction.label} icon="flag" variant="outline" grow onPress={reportAction.onPress} />
      )}
      {deleteItem && (
        <Button
          label={t('common.remove')}
          variant="dangerText"
          grow
          onPress={() => runConfirmed(question, () => deleteItem().then(onClose))}
        />
      )}
    </ButtonRow>
  );
}
