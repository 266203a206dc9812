import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useConfirmedAction } from '../../hooks/calendar/useConfirmedAction';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useDeleteTripItem } from '../../hooks/trips/useTrips';
import { Button, Row } from '../ui';

interface TripItemActionsProps {
  trip: Schemas['Trip'];
  item: Schemas['TripItem'];
  onEdit?(): void;
  onDeleted(): void;
}

export function TripItemActions({ trip, item, onEdit, onDeleted }: TripItemActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useDirectory().me?.isAdmin;
  const deleteItem = useDeleteTripItem();
  const runConfirmed = useConfirmedAction();
  const isOrphaned = !item.personIds.some((personId) => trip.travellerPersonIds.includes(personId));
  const question = { title: t('trips.removeItemTitle'), message: item.title, confirmLabel: t('common.remove') };

  function editItem(): void {
    onEdit?.();
    navigation.navigate('TripItemForm', { trip, kind: item.kind, item });
  }

  if (!item.canEdit && !isAdmin && !(trip.canEdit && isOrphaned)) return null;
  return (
    <Row>
      {item.canEdit && <Button label={t('common.edit')} icon="edit-2" variant="secondary" grow onPress={editItem} />}
      <Button
        label={t('common.remove')}
        variant="dangerText"
        grow
        onPress={() => runConfirmed(question, () => deleteItem(item).then(onDeleted))}
      />
    </Row>
  );
}
