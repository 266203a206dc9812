import type { Context } from '../../context.js';
import { findEvent } from '../../db/repositories/events.js';
import type { EventPayload } from '../../jobs/definitions.js';
import { listRepresentativeIds } from '../families/members.js';
import { matchesAssigned } from './events.js';
import { notifyUsers } from '../notifications/notify.js';

/** Passes no `actorId`, so that a host who is in `giverIds` is notified too. */
export function notifyGivers(
  context: Context,
  { eventId, giverIds, kind }: EventPayload<typeof matchesAssigned>,
): void {
  const event = findEvent(context.database, eventId);
  if (!event) return;
  notifyUsers(context, {
    kind,
    group: 'events',
    familyId: event.familyId,
    recipientIds: giverIds.flatMap((giverId) => listRepresentativeIds(context, giverId)),
    source: { type: 'event', id: eventId },
    target: { type: 'event', id: eventId },
  });
}
