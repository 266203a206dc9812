import type { FastifyPluginAsync } from 'fastify';
import { HOUR_MS } from '../../clock.js';
import { deleteExpiredIdempotencyRecords } from '../../services/writes/idempotency.js';

const idempotencyJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.repeat('idempotency.deleteExpired', HOUR_MS, () => deleteExpiredIdempotencyRecords(context));
};

export default idempotencyJobs;
