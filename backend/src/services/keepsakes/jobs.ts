import { defineJob } from '../../jobs/definitions.js';
import type { PdfDocument } from '../pdf/documents.js';

export type OrderUpdate = 'paid' | 'shipped' | 'delivered' | 'expired' | 'withdrawn' | 'refunded';

export const preparePrintFileJob = defineJob<{ orderId: string }>('keepsakes.preparePrintFile');
export const renderPrintFileJob = defineJob<{ orderId: string; document: PdfDocument }>('keepsakes.renderPrintFile');
export const expireOrderJob = defineJob<{ orderId: string }>('keepsakes.expireOrder');
export const expireCheckoutJob = defineJob<{ checkoutId: string }>('keepsakes.expireCheckout');
export const announceOrderUpdateJob = defineJob<{ orderId: string; update: OrderUpdate }>('keepsakes.announceUpdate');

// A trigger on keepsake_orders also enqueues these two, by name.
export const deletePrintFileJob = defineJob<{ orderId: string }>('keepsakes.deletePrintFile');
export const refundChargeJob = defineJob<{ chargeId: string }>('keepsakes.refundCharge');
