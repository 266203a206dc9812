import type { FastifyPluginAsync } from 'fastify';
import { findEvent } from '../db/repositories/events.js';
import { listRepresentativeIds } from '../services/families/members.js';
import { matchesAssigned } from '../services/giftDraws/events.js';
import { notifyUsers } from '../services/notifications/notify.js';

const giftDrawSubscribers: FastifyPluginAsync = async ({ context }) => {
  // No actor is recorded: a host who takes part is told like any other giver.
  context.jobs.subscribe(matchesAssigned, 'notifyGivers', ({ eventId, giverIds, kind }) => {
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
  });
};

export default giftDrawSubscribers;
