import type { FastifyPluginAsync } from 'fastify';
import {
  buildArchiveJob,
  expireArchiveJob,
  removeArchiveFilesJob,
  expireArchive,
} from '../../services/archives/archives.js';
import { buildArchive } from '../../services/archives/buildArchive.js';

const archiveJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handleAsync(buildArchiveJob, ({ archiveId }) => buildArchive(context, archiveId));
  context.jobs.handleInTransaction(expireArchiveJob, ({ archiveId }) => expireArchive(context, archiveId));
  context.jobs.handleAsync(removeArchiveFilesJob, ({ archiveId }) => context.mediaStorage.remove(archiveId));
};

export default archiveJobs;
