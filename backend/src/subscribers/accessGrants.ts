import type { FastifyPluginAsync } from 'fastify';
import {
  announcePendingGrants,
  approveScheduledGrant,
  approveScheduledGrantJob,
} from '../services/accessGrants/decisions.js';
import { grantApproved } from '../services/accessGrants/events.js';
import { memberLeft, provisionalPeriodEnded } from '../services/families/events.js';
import { notifyAdmittedReader } from '../services/journals/notifications.js';
import { deathFinalized } from '../services/people/events.js';
import { notifyApprovedRecipient, notifyConfirmedGuardians } from '../services/timeCapsules/sealing.js';

const accessGrantSubscribers: FastifyPluginAsync = async ({ context }) => {
  const { jobs } = context;
  jobs.handleInTransaction(approveScheduledGrantJob, ({ grantId }) => approveScheduledGrant(context, grantId));
  jobs.subscribe(grantApproved, 'notifyReader', ({ grantId }) => notifyAdmittedReader(context, grantId));
  jobs.subscribe(grantApproved, 'notifyRecipient', ({ grantId }) => notifyApprovedRecipient(context, grantId));
  jobs.subscribe(provisionalPeriodEnded, 'notifyGuardians', ({ personId, userIds }) =>
    notifyConfirmedGuardians(context, personId, userIds),
  );
  jobs.subscribe(deathFinalized, 'announcePendingGrants', ({ holderId, familyId }) => {
    if (holderId) announcePendingGrants(context, { ownerId: holderId, familyId });
  });
  jobs.subscribe(memberLeft, 'announcePendingGrants', ({ userId, familyId }) =>
    announcePendingGrants(context, { ownerId: userId, familyId }),
  );
};

export default accessGrantSubscribers;
