import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useConfirmedAction } from '../../hooks/calendar/useConfirmedAction';
import { useEventRemoval } from '../../hooks/events/useEvents';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useAccount } from '../../hooks/useSession';
import { Button } from '../ui';

/** A host cancels first, so that guests are told, and can delete afterwards. An admin can delete. */
export function EventActions({ event }: { event: Schemas['Event'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHost = event.hostIds.includes(useAccount().id);
  const isAdmin = useDirectory().me?.isAdmin;
  const { cancelEvent, deleteEvent } = useEventRemoval(event);
  const runConfirmed = useConfirmedAction();
  const isPast = new Date(event.endsAt) < new Date();

  if (isHost && !event.isCancelled && !isPast) {
    const question = {
      title: t('events.cancelTitle'),
      message: t('events.cancelMessage'),
      confirmLabel: t('events.cancelEvent'),
      cancelLabel: t('events.keepEvent'),
    };
    return (
      <Button
        label={t('events.cancelEvent')}
        variant="dangerText"
        onPress={() => runConfirmed(question, cancelEvent)}
      />
    );
  }
  if (isHost || isAdmin) {
    const question = {
      title: t('events.deleteTitle'),
      message: t('events.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    return (
      <Button
        label={t('events.deleteEvent')}
        variant="dangerText"
        onPress={() => runConfirmed(question, () => deleteEvent().then(() => navigation.goBack()))}
      />
    );
  }
  return null;
}
