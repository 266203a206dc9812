import type { AppConfig } from '../../src/config.js';
import { createInvalidInputError } from '../../src/errors.js';
import { CURRENCY, type Charge, type CheckoutRequest, type PaymentGateway } from '../../src/gateways/payments.js';

interface FakeCheckout extends CheckoutRequest {
  isExpired: boolean;
}

export interface FakePaymentGateway extends PaymentGateway {
  /** A checkout's id is its payment id. */
  checkouts: Map<string, FakeCheckout>;
  refundedChargeIds: Set<string>;
  /** The request that the processor would send once the checkout is paid. */
  createWebhookRequest(checkoutId: string): { url: string; headers: Record<string, string>; payload: Charge };
}

const SIGNATURE = 'fake-signature';

/** Its checkout page is the dev route /dev/checkouts/:checkoutId. */
export function createFakePaymentGateway(config: AppConfig): FakePaymentGateway {
  const checkouts = new Map<string, FakeCheckout>();
  const refundedChargeIds = new Set<string>();
  return {
    checkouts,
    refundedChargeIds,

    async createCheckout(request) {
      const id = request.paymentId;
      if (!checkouts.has(id)) checkouts.set(id, { ...request, isExpired: false });
      return { id, url: `${config.publicUrl}/dev/checkouts/${id}` };
    },

    async expireCheckout(checkoutId) {
      const checkout = checkouts.get(checkoutId);
      if (checkout) checkout.isExpired = true;
    },

    async parseWebhook(body, signature) {
      if (signature !== SIGNATURE) throw createInvalidInputError('Stripe-Signature does not match the body.');
      return JSON.parse(body.toString());
    },

    refundCharge: async (chargeId) => void refundedChargeIds.add(chargeId),

    createWebhookRequest: (checkoutId) => ({
      url: '/webhooks/payments',
      headers: { 'stripe-signature': SIGNATURE },
      payload: {
        id: `charge-${checkoutId}`,
        paymentId: checkoutId,
        totalCents: checkouts.get(checkoutId)?.totalCents ?? 0,
        currency: CURRENCY,
        receiptUrl: null,
      },
    }),
  };
}
