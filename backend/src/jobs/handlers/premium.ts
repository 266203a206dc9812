import type { FastifyPluginAsync } from 'fastify';
import { checkPlayPurchase, checkPlayPurchaseJob } from '../../services/premium/purchases.js';

const premiumJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handleAsync(checkPlayPurchaseJob, ({ token }) => checkPlayPurchase(context, token));
};

export default premiumJobs;
