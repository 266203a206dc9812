import type { FastifyPluginAsync } from 'fastify';
import { expirePreview, expirePreviewJob } from '../../services/gedcom/imports.js';
import { completeImportRemovalsJob } from '../../services/people/importRemoval.js';
import { waitForTree } from '../../services/people/treeLock.js';

const gedcomJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handleAsync(expirePreviewJob, ({ importId }) => expirePreview(context, importId));
  context.jobs.handleAsync(completeImportRemovalsJob, ({ familyId }) => waitForTree(context, familyId));
};

export default gedcomJobs;
