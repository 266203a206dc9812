import type { Context } from '../../context.js';
import { findEvent, listHostIds } from '../../db/repositories/events.js';
import { findMember } from '../../db/repositories/families.js';
import { findPerson } from '../../db/repositories/people.js';
import type { EventPayload } from '../../jobs/definitions.js';
import { coHostsAdded, eventChanged, guestsInvited, rsvpChanged } from './events.js';
import { listRepresentativeIds } from '../families/members.js';
import { notifyUsers, type NotificationRequest } from '../notifications/notify.js';

const CHANGE_KINDS = {
  time: 'eventTimeChanged',
  place: 'eventPlaceChanged',
  timeAndPlace: 'eventTimeAndPlaceChanged',
  title: 'eventRenamed',
  giftExchangeEnabled: 'eventGiftExchangeEnabled',
  giftExchangeDisabled: 'eventGiftExchangeDisabled',
  cancellation: 'eventCancelled',
} as const;

const RSVP_KINDS = { yes: 'rsvpAccepted', no: 'rsvpDeclined', maybe: 'rsvpTentative' } as const;

function notifyAboutEvent(
  context: Context,
  { eventId, actorId }: { eventId: string; actorId: string },
  request: Pick<NotificationRequest, 'kind' | 'recipientIds' | 'personId' | 'parameters' | 'merge'>,
): void {
  const event = findEvent(context.database, eventId);
  if (!event) return;
  const { familyId } = event;
  notifyUsers(context, {
    group: 'events',
    familyId,
    actorId,
    personId: findMember(context.database, { userId: actorId, familyId })?.personId,
    source: { type: 'event', id: eventId },
    target: { type: 'event', id: eventId },
    ...request,
  });
}

export function notifyInvitedGuests(context: Context, payload: EventPayload<typeof guestsInvited>): void {
  notifyAboutEvent(context, payload, { kind: 'eventInvited', recipientIds: payload.userIds });
}

export function notifyAddedCoHosts(context: Context, payload: EventPayload<typeof coHostsAdded>): void {
  notifyAboutEvent(context, payload, { kind: 'eventCoHostAdded', recipientIds: payload.userIds });
}

export function notifyEventChange(context: Context, payload: EventPayload<typeof eventChanged>): void {
  notifyAboutEvent(context, payload, { kind: CHANGE_KINDS[payload.change], recipientIds: payload.userIds });
}

export function notifyRsvpChange(context: Context, payload: EventPayload<typeof rsvpChanged>): void {
  const { database } = context;
  const { eventId, actorId, personId, answer } = payload;
  const guest = findPerson(database, personId);
  if (!guest) return;
  const representativeIds = listRepresentativeIds(context, personId);
  if (!representativeIds.includes(actorId)) {
    const kind = guest.userId ? 'rsvpOverridden' : 'managedRsvpOverridden';
    notifyAboutEvent(context, payload, { kind, recipientIds: representativeIds, parameters: { guest: guest.name } });
  } else if (answer !== 'none') {
    notifyAboutEvent(context, payload, {
      kind: RSVP_KINDS[answer],
      recipientIds: listHostIds(database, eventId),
      personId,
      merge: { key: `rsvps:${eventId}` },
    });
  }
}
