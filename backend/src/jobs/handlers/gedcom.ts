import type { FastifyPluginAsync } from 'fastify';
import { expirePreview, expirePreviewJob } from '../../services/gedcom/imports.js';
import { settleImportsJob } from '../../services/gedcom/removal.js';
import { waitForTree } from '../../services/people/treeLock.js';

const gedcomJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handle(expirePreviewJob, async ({ importId }) => expirePreview(context, importId));
  context.jobs.handle(settleImportsJob, async ({ familyId }) => waitForTree(context, familyId));
};

export default gedcomJobs;
