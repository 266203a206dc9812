import type { FastifyPluginAsync } from 'fastify';
import { memberLeft } from '../services/families/events.js';
import { notifyUsers } from '../services/notifications/notify.js';
import { releaseMemberClaims } from '../services/wishLists/claims.js';
import { claimedGiftChanged } from '../services/wishLists/events.js';

const wishListSubscribers: FastifyPluginAsync = async ({ context }) => {
  // Passes no `actorId`, so that no row associates the owner's user id with `claimerId`.
  context.jobs.subscribe(claimedGiftChanged, 'notifyClaimer', ({ kind, claimerId, familyId, personId, title }) =>
    notifyUsers(context, {
      kind,
      group: 'family',
      familyId,
      recipientIds: [claimerId],
      personId,
      source: { type: 'family', id: familyId },
      target: { type: 'giving', id: familyId },
      parameters: { title },
    }),
  );

  context.jobs.subscribe(memberLeft, 'releaseClaims', ({ userId, familyId }) =>
    releaseMemberClaims(context, userId, familyId),
  );
};

export default wishListSubscribers;
