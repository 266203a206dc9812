import type { FastifyPluginAsync } from 'fastify';
import { openTimeCapsule, openTimeCapsuleJob } from '../../services/timeCapsules/sealing.js';

const timeCapsuleJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handleInTransaction(openTimeCapsuleJob, ({ timeCapsuleId }) => openTimeCapsule(context, timeCapsuleId));
};

export default timeCapsuleJobs;
