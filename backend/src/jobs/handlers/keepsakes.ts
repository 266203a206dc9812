import type { FastifyPluginAsync } from 'fastify';
import { announceOrderUpdate } from '../../services/keepsakes/announcements.js';
import { expireUnpaidOrder } from '../../services/keepsakes/cancellation.js';
import {
  announceOrderUpdateJob,
  deletePrintFileJob,
  expireCheckoutJob,
  expireOrderJob,
  refundChargeJob,
  renderPrintFileJob,
} from '../../services/keepsakes/jobs.js';
import { requirePaymentGateway } from '../../services/keepsakes/orders.js';
import { renderPrintFile } from '../../services/keepsakes/printFiles.js';

const keepsakeJobs: FastifyPluginAsync = async ({ context }) => {
  const { jobs } = context;
  jobs.handle(renderPrintFileJob, async ({ orderId, document }) => renderPrintFile(context, orderId, document));
  jobs.handle(deletePrintFileJob, async ({ orderId }) => context.mediaStorage.remove(orderId));
  jobs.handle(expireOrderJob, ({ orderId }) => expireUnpaidOrder(context, orderId));
  jobs.handle(announceOrderUpdateJob, ({ orderId, update }) => announceOrderUpdate(context, orderId, update));
  jobs.handle(expireCheckoutJob, async ({ checkoutId }) => requirePaymentGateway(context).expireCheckout(checkoutId));
  jobs.handle(refundChargeJob, async ({ chargeId }) => requirePaymentGateway(context).refundCharge(chargeId));
};

export default keepsakeJobs;
