import type { RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import type { WriteOutcome } from '../../sync/writeQueue';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useFeedback } from '../useFeedback';
import { useMembership } from '../useSession';
import { useQueuedWrites, useWrite } from '../useWrite';

type Event = Schemas['Event'];
export type RsvpAnswer = Schemas['Guest']['answer'];

export function useEvent(eventId: string): ApiQuery<'getEvent'> {
  return useApiQuery('getEvent', { path: { eventId } }, { isAvailableOffline: true, staleTime: 0 });
}

/** Returns a function that updates the event, or without `eventId` creates one. */
export function useSaveEvent(
  eventId: string | undefined,
): (body: RequestBody<'createEvent'>, cover: MediaItem | null) => Promise<WriteOutcome> {
  const { familyId } = useMembership();
  const creation = useWrite('createEvent');
  const update = useWrite('updateEvent');
  return (body, cover) => {
    const details = { summary: body.title, media: [cover] };
    return eventId
      ? update.submit({ path: { eventId }, body }, details)
      : creation.submit({ path: { familyId }, body }, details);
  };
}

export function useEventRemoval(event: Event): { cancelEvent(): Promise<unknown>; deleteEvent(): Promise<unknown> } {
  const cancellation = useWrite('cancelEvent');
  const deletion = useWrite('deleteEvent');
  const request = { path: { eventId: event.id } };
  return {
    cancelEvent: () => cancellation.submit(request, { summary: event.title }),
    deleteEvent: () => deletion.submit(request, { summary: event.title }),
  };
}

/** Returns the guests of `event`, with the queued RSVP writes applied. */
export function useRsvps(event: Event): {
  guests: Schemas['Guest'][];
  setAnswer(personId: string, answer: RsvpAnswer): void;
} {
  const { showError } = useFeedback();
  const write = useWrite('setRsvp');
  const queuedAnswers = new Map(
    useQueuedWrites('setRsvp')
      .filter(({ request, errorCode }) => request.path.eventId === event.id && !errorCode)
      .map(({ request }) => [request.path.personId, request.body.answer]),
  );
  return {
    guests: event.guests.map((guest) => ({ ...guest, answer: queuedAnswers.get(guest.personId) ?? guest.answer })),
    setAnswer: (personId, answer) =>
      void write
        .submit({ path: { eventId: event.id, personId }, body: { answer } }, { summary: event.title })
        .catch(showError),
  };
}
