import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { CoverCard, CoverCardSkeleton } from '../../components/calendar/CoverCard';
import { QueuedWriteList } from '../../components/writes/QueuedWriteList';
import { EventActions } from '../../components/events/EventActions';
import { EventSummary } from '../../components/events/EventSummary';
import { GuestList } from '../../components/events/GuestList';
import { RsvpChoices } from '../../components/events/RsvpChoices';
import { DrawStatus } from '../../components/giftDraws/DrawStatus';
import { Notice, QueryView, Screen } from '../../components/ui';
import { useEvent, useRsvps } from '../../hooks/events/useEvents';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

function EventContent({ event }: { event: Schemas['Event'] }): ReactNode {
  const { t } = useTranslation();
  const { personId } = useMembership();
  const { guests, setAnswer } = useRsvps(event);
  const ownGuest = guests.find((guest) => guest.personId === personId);
  return (
    <>
      <CoverCard cover={event.cover} startDate={event.startDate}>
        <EventSummary event={event} />
        {ownGuest && !event.isCancelled && (
          <RsvpChoices value={ownGuest.answer} onChange={(answer) => setAnswer(personId, answer)} />
        )}
      </CoverCard>
      <QueuedWriteList operationIds={['updateEvent', 'cancelEvent']} resourceIds={[event.id]} />
      {event.audience === 'selected' && <Notice icon="eye-off" message={t('events.selectedGuestsNotice')} />}
      {event.isGiftExchange && !event.isCancelled && <DrawStatus event={event} />}
      <GuestList event={event} guests={guests} onAnswer={setAnswer} />
    </>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const { t } = useTranslation();
  const query = useEvent(route.params.eventId);
  return (
    <Screen
      title={t('events.title')}
      headerRight={query.data && <EventActions event={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CoverCardSkeleton />}>
        {(event) => <EventContent event={event} />}
      </QueryView>
    </Screen>
  );
}
