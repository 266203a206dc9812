import type { FastifyPluginAsync } from 'fastify';
import { DAY_MS, getTimestamp, HOUR_MS } from '../../clock.js';
import { deleteChallengesBefore } from '../../db/repositories/emailChallenges.js';

const accountJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.repeat('accounts.deleteExpiredChallenges', HOUR_MS, () =>
    deleteChallengesBefore(context.database, getTimestamp(context.clock, -DAY_MS)),
  );
};

export default accountJobs;
