export const CURRENCY = 'usd';

export interface CheckoutRequest {
  /** The id of the payment row. A repeated request with the same `paymentId` returns the same checkout. */
  paymentId: string;
  description: string;
  totalCents: number;
  expiresAt: Date;
  /** The redirect target after the checkout. A request to it is no proof of payment. */
  returnUrl: string;
}

/** A successful charge for the checkout of `paymentId`. */
export interface Charge {
  id: string;
  paymentId: string;
  totalCents: number;
  currency: string;
  receiptUrl: string | null;
}

/** A card processor with a hosted checkout page, so card numbers never reach this server. */
export interface PaymentGateway {
  createCheckout(request: CheckoutRequest): Promise<{ id: string; url: string }>;
  /** Does nothing if the checkout is no longer open. */
  expireCheckout(checkoutId: string): Promise<void>;
  /** Resolves to null for an event that reports no charge. Rejects with INVALID_INPUT if the signature is wrong. */
  parseWebhook(body: Buffer, signature: string): Promise<Charge | null>;
  /** Idempotent. */
  refundCharge(chargeId: string): Promise<void>;
}
