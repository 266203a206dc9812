import type { FastifyPluginAsync } from 'fastify';
import { DAY_MS, getTimestamp, HOUR_MS } from '../../clock.js';
import { deleteIdempotencyRecordsBefore } from '../../db/repositories/idempotency.js';

const RECORD_LIFETIME_MS = 30 * DAY_MS;

const idempotencyJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.repeat('idempotency.deleteExpired', HOUR_MS, () =>
    deleteIdempotencyRecordsBefore(context.database, getTimestamp(context.clock, -RECORD_LIFETIME_MS)),
  );
};

export default idempotencyJobs;
