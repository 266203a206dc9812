import type { StoreName, StorePurchase, Suspension } from '../../gateways/stores.js';
import type { Database } from '../database.js';

export interface BillingAccountRow {
  accountToken: string;
  grantedUntil: string | null;
}

export function findBillingAccount(database: Database, userId: string): BillingAccountRow | undefined {
  return database.get(
    'SELECT account_token AS accountToken, granted_until AS grantedUntil FROM billing_accounts WHERE user_id = :userId',
    { userId },
  );
}

export function upsertBillingAccount(database: Database, account: BillingAccountRow & { userId: string }): void {
  database.run(
    `INSERT INTO billing_accounts (user_id, account_token, granted_until) VALUES (:userId, :accountToken, :grantedUntil)
     ON CONFLICT (user_id) DO UPDATE SET granted_until = :grantedUntil`,
    account,
  );
}

/** The user id that `subscriptionId` is bound to, or else the one of `accountToken`. */
export function findPurchaseOwnerId(database: Database, purchase: StorePurchase): string | null {
  const [userId = null] = database.pluck<string | null>(
    `SELECT coalesce(
       (SELECT user_id FROM store_purchases WHERE store = :store AND subscription_id = :subscriptionId),
       (SELECT user_id FROM billing_accounts WHERE account_token = :accountToken))`,
    purchase,
  );
  return userId;
}

/** `graceUntil` never decreases, because a transaction without renewal information does not include it. */
export function upsertPurchase(database: Database, purchase: StorePurchase): void {
  database.run(
    `INSERT INTO store_purchases (store, id, subscription_id, expires_at, grace_until, suspension, observed_at)
     VALUES (:store, :id, :subscriptionId, :expiresAt, coalesce(:graceUntil, ''), :suspension, :observedAt)
     ON CONFLICT DO UPDATE SET
       expires_at = iif(excluded.observed_at >= observed_at, excluded.expires_at, expires_at),
       suspension = iif(excluded.observed_at >= observed_at, excluded.suspension, suspension),
       grace_until = max(grace_until, excluded.grace_until),
       observed_at = max(observed_at, excluded.observed_at)`,
    purchase,
  );
}

export function bindSubscription(
  database: Database,
  binding: { store: StoreName; subscriptionId: string; userId: string },
): void {
  database.run(
    'UPDATE store_purchases SET user_id = :userId WHERE store = :store AND subscription_id = :subscriptionId',
    binding,
  );
}

/** The store and end time of the purchase of `userId` with the latest `endsAt`, among those with an `expires_at`. */
export function findLongestEntitlement(
  database: Database,
  userId: string,
): { store: StoreName; endsAt: string } | undefined {
  return database.get(
    `SELECT store, max(expires_at, grace_until) AS endsAt FROM store_purchases
     WHERE user_id = :userId AND expires_at IS NOT NULL ORDER BY endsAt DESC LIMIT 1`,
    { userId },
  );
}

export function findSuspension(database: Database, userId: string): Suspension | undefined {
  return database.pluck<Suspension>(
    'SELECT suspension FROM store_purchases WHERE user_id = :userId AND suspension IS NOT NULL LIMIT 1',
    { userId },
  )[0];
}
