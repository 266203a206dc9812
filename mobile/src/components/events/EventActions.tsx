import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useEventRemoval } from '../../hooks/events/useEvents';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useReportAction } from '../../hooks/reports/useReportAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAccount } from '../../hooks/useSession';
import { HeaderMenu } from '../shared/HeaderMenu';

/** A host must cancel `event`, which notifies the guests, before deleting it. An admin can delete it. */
export function EventActions({ event }: { event: Schemas['Event'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHost = event.hostIds.includes(useAccount().id);
  const isAdmin = useDirectory().me?.isAdmin === true;
  const { cancelEvent, deleteEvent } = useEventRemoval(event);
  const reportAction = useReportAction('event', event.id);
  const runConfirmed = useConfirmedAction();
  const canCancel = isHost && !event.isCancelled && new Date(event.endsAt) > new Date();
  const canDelete = (isHost || isAdmin) && !canCancel;
  const cancelQuestion = {
    title: t('events.cancelTitle'),
    message: t('events.cancelMessage'),
    confirmLabel: t('events.cancelEvent'),
    cancelLabel: t('events.keepEvent'),
  };

  return (
    <HeaderMenu
      title={event.title}
      onEdit={isHost && !event.isCancelled && (() => navigation.navigate('EventForm', { event }))}
      actions={[
        canCancel && {
          label: t('events.cancelEvent'),
          icon: 'slash',
          tone: 'danger',
          onPress: () => void runConfirmed(cancelQuestion, cancelEvent),
        },
        !isHost && reportAction,
      ]}
      deletion={canDelete && { label: t('events.deleteEvent'), message: t('events.deleteMessage'), run: deleteEvent }}
    />
  );
}
