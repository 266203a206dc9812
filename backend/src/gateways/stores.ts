import { ApiError } from '../errors.js';

/** The subscriptions that give premium. Both stores use these product ids. */
export const PREMIUM_PRODUCT_IDS = { monthly: 'linden.premium.monthly', yearly: 'linden.premium.yearly' };

export type StoreName = 'apple' | 'google';

/** What a store says about one purchase. Instants are ISO 8601 in UTC. */
export interface StorePurchase {
  store: StoreName;
  id: string;
  /** The same for every renewal. */
  subscriptionId: string;
  accountToken: string | null;
  /** Null when the purchase grants nothing: it is refunded, pending, paused or on hold. */
  expiresAt: string | null;
  graceUntil: string | null;
  /** When the store said so. An older statement never replaces a newer one. */
  observedAt: string;
}

export interface PlayPurchase extends StorePurchase {
  productId: string;
  replacedId: string | null;
  needsAcknowledgement: boolean;
  /** The token can never grant anything again. */
  hasEnded: boolean;
}

/** Each method rejects with PURCHASE_INVALID unless Apple signed the value for this app. */
export interface AppStoreGateway {
  verifyTransaction(signedTransaction: string): Promise<StorePurchase>;
  /** Resolves to null for a notification that is not about a premium purchase. */
  verifyNotification(signedPayload: string): Promise<StorePurchase | null>;
}

export interface PlayStoreGateway {
  /** Rejects with PURCHASE_INVALID if Google knows no premium subscription by that token. */
  fetchPurchase(purchaseToken: string): Promise<PlayPurchase>;
  acknowledgePurchase(purchase: PlayPurchase): Promise<void>;
}

export function isPremiumProduct(productId: string | null | undefined): boolean {
  return Object.values(PREMIUM_PRODUCT_IDS).includes(productId ?? '');
}

export function createInvalidPurchaseError(reason: string): ApiError {
  return new ApiError(400, 'PURCHASE_INVALID', `The store did not confirm a premium purchase: ${reason}.`);
}
