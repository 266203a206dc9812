import Stripe from 'stripe';
import { createInvalidInputError } from '../errors.js';
import { CURRENCY, type PaymentGateway } from './payments.js';

// Two attempts of `timeout` end before the app's 30-second request timeout, so the app receives the error code.
const REQUEST_OPTIONS = { timeout: 10_000, maxNetworkRetries: 1 };

export function createStripeGateway(
  secretKey: string,
  webhookSecret: string,
  clientOptions: Stripe.StripeConfig = {},
): PaymentGateway {
  const stripe = new Stripe(secretKey, { ...REQUEST_OPTIONS, telemetry: false, ...clientOptions });

  function verifyEvent(body: Buffer, signature: string): Stripe.Event {
    try {
      return stripe.webhooks.constructEvent(body, signature, webhookSecret);
    } catch {
      throw createInvalidInputError(`Stripe-Signature (length ${signature.length}) does not match the body.`);
    }
  }

  return {
    async createCheckout({ paymentId, description, totalCents, expiresAt, returnUrl }) {
      const price = { currency: CURRENCY, unit_amount: totalCents, product_data: { name: description } };
      const session = await stripe.checkout.sessions.create(
        {
          mode: 'payment',
          allowed_payment_method_types: ['card'],
          // Charges in the order's currency, regardless of the Stripe account's default.
          adaptive_pricing: { enabled: false },
          client_reference_id: paymentId,
          line_items: [{ price_data: price, quantity: 1 }],
          expires_at: Math.floor(expiresAt.getTime() / 1000),
          success_url: returnUrl,
          cancel_url: returnUrl,
        },
        { idempotencyKey: `checkout:${paymentId}` },
      );
      if (!session.url) throw new Error(`Checkout Session "${session.id}" has no url.`);
      return { id: session.id, url: session.url };
    },

    async expireCheckout(checkoutId) {
      const { status } = await stripe.checkout.sessions.retrieve(checkoutId);
      if (status === 'open') await stripe.checkout.sessions.expire(checkoutId);
    },

    async parseWebhook(body, signature) {
      const event = verifyEvent(body, signature);
      if (event.type !== 'checkout.session.completed' && event.type !== 'checkout.session.async_payment_succeeded') {
        return null;
      }
      const session = await stripe.checkout.sessions.retrieve(event.data.object.id, {
        expand: ['payment_intent.latest_charge'],
      });
      const charge = (session.payment_intent as Stripe.PaymentIntent | null)?.latest_charge as
        Stripe.Charge | undefined;
      if (session.payment_status !== 'paid' || !session.client_reference_id || !charge) return null;
      return {
        id: charge.id,
        paymentId: session.client_reference_id,
        totalCents: session.amount_total ?? 0,
        currency: session.currency ?? '',
        receiptUrl: charge.receipt_url,
      };
    },

    // A fixed idempotency key would replay a failure for a day; Stripe itself refuses a second full refund.
    async refundCharge(chargeId) {
      await stripe.refunds.create({ charge: chargeId }).catch((error: Stripe.errors.StripeError) => {
        if (error.code !== 'charge_already_refunded') throw error;
      });
    },
  };
}
