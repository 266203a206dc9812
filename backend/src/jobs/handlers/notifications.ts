import type { FastifyPluginAsync } from 'fastify';
import { sendDigestJob } from '../../services/notifications/digests.js';
import { sendDigest } from '../../services/notifications/sendDigest.js';

const notificationJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handleInTransaction(sendDigestJob, ({ userId }) => sendDigest(context, userId));
};

export default notificationJobs;
