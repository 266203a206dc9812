import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { CoverCard, CoverCardSkeleton } from '../../components/calendar/CoverCard';
import { EventActions } from '../../components/events/EventActions';
import { EventSummary } from '../../components/events/EventSummary';
import { GuestList } from '../../components/events/GuestList';
import { RsvpChoices } from '../../components/events/RsvpChoices';
import { DrawStatus } from '../../components/giftDraws/DrawStatus';
import { PendingTag } from '../../components/writes/PendingTag';
import { Notice, QueryView, Screen } from '../../components/ui';
import { useEvent, useSetRsvp } from '../../hooks/events/useEvents';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

function EventContent({ event }: { event: Schemas['Event'] }): ReactNode {
  const { t } = useTranslation();
  const { personId } = useMembership();
  const setAnswer = useSetRsvp(event);
  const ownGuest = event.guests.find((guest) => guest.personId === personId);
  return (
    <>
      <CoverCard cover={event.cover} startDate={event.startDate}>
        <EventSummary event={event} />
        {ownGuest && !event.isCancelled && (
          <RsvpChoices value={ownGuest.answer} onChange={(answer) => setAnswer(personId, answer)} />
        )}
        <PendingTag resourceId={event.id} />
      </CoverCard>
      {event.audience === 'selected' && <Notice icon="eye-off" message={t('events.selectedGuestsNotice')} />}
      {event.isGiftExchange && !event.isCancelled && <DrawStatus event={event} />}
      <GuestList event={event} onAnswer={setAnswer} />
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
