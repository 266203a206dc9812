import type { FastifyPluginAsync } from 'fastify';
import { HOUR_MS } from '../../clock.js';
import { purgeAccount, purgeAccountJob } from '../../services/accountDeletion/accountDeletion.js';
import { deleteExpiredChallenges } from '../../services/accounts/challenges.js';
import { purgeFamilyJob, purgeFamily } from '../../services/families/membership.js';

const accountJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handleAsync(purgeAccountJob, ({ userId }) => purgeAccount(context, userId));
  context.jobs.handleAsync(purgeFamilyJob, ({ familyId }) => purgeFamily(context, familyId));
  context.jobs.repeat('accounts.deleteExpiredChallenges', HOUR_MS, () => deleteExpiredChallenges(context));
};

export default accountJobs;
