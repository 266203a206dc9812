export const CURRENCY = 'usd';

export interface CheckoutRequest {
  /** Our id of the attempt. Repeating a request with the same one returns the same checkout. */
  paymentId: string;
  description: string;
  totalCents: number;
  expiresAt: Date;
  /** The page that the browser shows afterwards. Reaching it proves nothing. */
  returnUrl: string;
}

/** Money that the processor has collected for one of our checkouts. */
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
  /** Safe to repeat. */
  refundCharge(chargeId: string): Promise<void>;
}
