import type { RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useFeedback } from '../useFeedback';
import { useMembership } from '../useSession';
import { useEdit, useWrite } from '../useWrite';

type Event = Schemas['Event'];
export type RsvpAnswer = Schemas['Guest']['answer'];

export function useEvent(eventId: string): ApiQuery<'getEvent'> {
  return useApiQuery('getEvent', { path: { eventId } }, { isAvailableOffline: true, staleTime: 0 });
}

/** Returns a function that saves the changes to `initialBody`, or without `eventId` creates an event. It resolves to the id. */
export function useSaveEvent(
  eventId: string | undefined,
  initialBody: RequestBody<'createEvent'>,
): (body: RequestBody<'createEvent'>, cover: MediaItem | null) => Promise<string> {
  const { familyId } = useMembership();
  const creation = useWrite('createEvent');
  const edit = useEdit('updateEvent', { eventId: eventId ?? '' }, initialBody);
  return async (body, cover) => {
    const details = { summary: body.title, media: [cover] };
    if (!eventId) return (await creation.submit({ path: { familyId }, body }, details)).createdId;
    await edit.save(body, details);
    return eventId;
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

export function useSetRsvp(event: Event): (personId: string, answer: RsvpAnswer) => void {
  const { showError } = useFeedback();
  const write = useWrite('setRsvp');
  return (personId, answer) =>
    void write
      .submit({ path: { eventId: event.id, personId }, body: { answer } }, { summary: event.title })
      .catch(showError);
}
