import type { FastifyPluginAsync } from 'fastify';
import { expirePreview, expirePreviewJob } from '../../services/gedcom/imports.js';
import { settleImportsJob } from '../../services/people/importRemoval.js';
import { waitForTree } from '../../services/people/treeLock.js';

const gedcomJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handleAsync(expirePreviewJob, ({ importId }) => expirePreview(context, importId));
  context.jobs.handleAsync(settleImportsJob, ({ familyId }) => waitForTree(context, familyId));
};

export default gedcomJobs;
