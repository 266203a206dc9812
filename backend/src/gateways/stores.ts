import { ApiError } from '../errors.js';

/** The subscriptions that give premium. Both stores use these product ids. */
export const PREMIUM_PRODUCT_IDS = { monthly: 'linden.premium.monthly', yearly: 'linden.premium.yearly' };

export type StoreName = 'apple' | 'google';

/** A Google Play subscription that grants nothing now, and is billed again when it recovers or resumes. */
export type Suspension = 'onHold' | 'paused';

/** A purchase as a store reports it. Instants are ISO 8601 in UTC. */
export interface StorePurchase {
  store: StoreName;
  id: string;
  /** Constant across the renewals of a subscription. */
  subscriptionId: string;
  accountToken: string | null;
  /** Null when the purchase grants nothing: it is refunded, pending, paused or on hold. */
  expiresAt: string | null;
  graceUntil: string | null;
  suspension: Suspension | null;
  /** The time of the store's report. A report with an earlier `observedAt` never overwrites a later one. */
  observedAt: string;
}

export interface PlayPurchase extends StorePurchase {
  productId: string;
  replacedId: string | null;
  needsAcknowledgement: boolean;
  /** True if the purchase token can never become entitled again. */
  hasEnded: boolean;
}

/** Each method rejects with PURCHASE_INVALID unless Apple signed the value for this app. */
export interface AppStoreGateway {
  verifyTransaction(signedTransaction: string): Promise<StorePurchase>;
  /** Resolves to null for a notification that is not about a premium purchase. */
  verifyNotification(signedPayload: string): Promise<StorePurchase | null>;
}

export interface PlayStoreGateway {
  /** Rejects with PURCHASE_INVALID if `purchaseToken` identifies no premium subscription. */
  fetchPurchase(purchaseToken: string): Promise<PlayPurchase>;
  acknowledgePurchase(purchase: PlayPurchase): Promise<void>;
}

export function isPremiumProduct(productId: string | null | undefined): boolean {
  return Object.values(PREMIUM_PRODUCT_IDS).includes(productId ?? '');
}

export function createInvalidPurchaseError(reason: string): ApiError {
  return new ApiError(400, 'PURCHASE_INVALID', `The store did not confirm a premium purchase: ${reason}.`);
}
