import type { FastifyPluginAsync } from 'fastify';
import { announceOrderUpdate } from '../../services/keepsakes/announcements.js';
import { expireUnpaidOrder } from '../../services/keepsakes/cancellation.js';
import {
  announceOrderUpdateJob,
  deletePrintFileJob,
  expireCheckoutJob,
  expireOrderJob,
  preparePrintFileJob,
  refundChargeJob,
  renderPrintFileJob,
} from '../../services/keepsakes/jobs.js';
import { requirePaymentGateway } from '../../services/keepsakes/orders.js';
import { preparePrintFile, renderPrintFile } from '../../services/keepsakes/printFiles.js';

const keepsakeJobs: FastifyPluginAsync = async ({ context }) => {
  const { jobs } = context;
  jobs.handleInTransaction(preparePrintFileJob, ({ orderId }) => preparePrintFile(context, orderId));
  jobs.handleAsync(renderPrintFileJob, ({ orderId, document }) => renderPrintFile(context, orderId, document));
  jobs.handleAsync(deletePrintFileJob, ({ orderId }) => context.mediaStorage.remove(orderId));
  jobs.handleInTransaction(expireOrderJob, ({ orderId }) => expireUnpaidOrder(context, orderId));
  jobs.handleInTransaction(announceOrderUpdateJob, ({ orderId, update }) =>
    announceOrderUpdate(context, orderId, update),
  );
  jobs.handleAsync(expireCheckoutJob, ({ checkoutId }) => requirePaymentGateway(context).expireCheckout(checkoutId));
  jobs.handleAsync(refundChargeJob, ({ chargeId }) => requirePaymentGateway(context).refundCharge(chargeId));
};

export default keepsakeJobs;
