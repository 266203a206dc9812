import type { FastifyPluginAsync } from 'fastify';
import { expirePreview, expirePreviewJob } from '../../services/gedcom/imports.js';

const gedcomJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handle(expirePreviewJob, ({ importId }) => expirePreview(context, importId));
};

export default gedcomJobs;
