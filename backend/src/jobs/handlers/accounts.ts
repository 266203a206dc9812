import type { FastifyPluginAsync } from 'fastify';
import { DAY_MS, getTimestamp, HOUR_MS } from '../../clock.js';
import { deleteChallengesBefore } from '../../db/repositories/emailChallenges.js';
import { deleteFamilyRows } from '../../db/repositories/purges.js';
import { runInTimeSlices } from '../../db/timeSlices.js';
import { purgeAccount, purgeAccountJob } from '../../services/accounts/accountDeletion.js';
import { purgeFamilyJob } from '../../services/families/membership.js';

const accountJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handleAsync(purgeAccountJob, ({ userId }) => purgeAccount(context, userId));
  context.jobs.handleAsync(purgeFamilyJob, ({ familyId }) =>
    runInTimeSlices(context.database, deleteFamilyRows(context.database, familyId)),
  );
  context.jobs.repeat('accounts.deleteExpiredChallenges', HOUR_MS, () =>
    deleteChallengesBefore(context.database, getTimestamp(context.clock, -DAY_MS)),
  );
};

export default accountJobs;
