import type { FastifyPluginAsync } from 'fastify';
import { MINUTE_MS } from '../../clock.js';
import { removeProcessedUploads, removeUnusedMedia } from '../../services/media/cleanup.js';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

const mediaJobs: FastifyPluginAsync = async ({ context }) => {
  await removeProcessedUploads(context);
  context.jobs.repeat('media.removeUnused', CLEANUP_INTERVAL_MS, () => removeUnusedMedia(context));
};

export default mediaJobs;
