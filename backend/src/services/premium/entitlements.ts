import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { listMemberships } from '../../db/repositories/families.js';
import {
  bindSubscription,
  findBillingAccount,
  findLongestEntitlement,
  findPurchaseOwnerId,
  findSuspension,
  upsertBillingAccount,
  upsertPurchase,
  type BillingAccountRow,
} from '../../db/repositories/premium.js';
import { updatePremiumUntil } from '../../db/repositories/users.js';
import { ApiError } from '../../errors.js';
import { PREMIUM_PRODUCT_IDS, type StorePurchase } from '../../gateways/stores.js';
import type { Premium } from '../../schemas/premium.js';
import { isPremium, requireUser } from '../accounts/accounts.js';
import { announceChange } from '../writes/announceChange.js';

function ensureBillingAccount({ database }: Context, userId: string): BillingAccountRow {
  const storedAccount = findBillingAccount(database, userId);
  if (storedAccount) return storedAccount;
  const account = { userId, accountToken: randomUUID(), grantedUntil: null };
  upsertBillingAccount(database, account);
  return account;
}

/** `premiumUntil` is the later of the operator's grant and the longest purchase. */
function recomputePremiumUntil(context: Context, userId: string): void {
  const { database } = context;
  const grantedUntil = findBillingAccount(database, userId)?.grantedUntil ?? '';
  const purchasedUntil = findLongestEntitlement(database, userId)?.endsAt ?? '';
  const premiumUntil = (grantedUntil > purchasedUntil ? grantedUntil : purchasedUntil) || null;
  if (premiumUntil === requireUser(context, userId).premiumUntil) return;
  updatePremiumUntil(database, { userId, premiumUntil });
  announceChange(context, { type: 'user', id: userId });
  listMemberships(database, userId).forEach(({ personId }) =>
    announceChange(context, { type: 'person', id: personId }),
  );
}

export function getPremium(context: Context, userId: string): Premium {
  const user = requireUser(context, userId);
  const { appStore, playStore } = context.commerce;
  const entitlement = findLongestEntitlement(context.database, userId);
  return {
    isPremium: isPremium(context, user),
    premiumUntil: user.premiumUntil,
    subscribedStore: entitlement && entitlement.endsAt > getTimestamp(context.clock) ? entitlement.store : null,
    playSuspension: findSuspension(context.database, userId) ?? null,
    availableStores: [appStore && ('apple' as const), playStore && ('google' as const)].filter(
      (store) => store !== null,
    ),
    accountToken: ensureBillingAccount(context, userId).accountToken,
    productIds: PREMIUM_PRODUCT_IDS,
  };
}

/** Stores a verified `purchase`. `claimantId` is the user who submitted it, and is absent for a store notification. */
export function recordPurchase(context: Context, purchase: StorePurchase, claimantId?: string): void {
  const { database } = context;
  database.transaction(() => {
    const userId = findPurchaseOwnerId(database, purchase) ?? claimantId;
    if (claimantId && userId !== claimantId) {
      throw new ApiError(409, 'PURCHASE_OF_ANOTHER_ACCOUNT', `This ${purchase.store} subscription has another owner.`);
    }
    upsertPurchase(database, purchase);
    if (!userId) return;
    bindSubscription(database, { ...purchase, userId });
    recomputePremiumUntil(context, userId);
  });
}

/** Replaces the operator's grant; null withdraws it. Purchases are not affected. */
export function grantPremium(context: Context, userId: string, grantedUntil: string | null): void {
  context.database.transaction(() => {
    upsertBillingAccount(context.database, { ...ensureBillingAccount(context, userId), userId, grantedUntil });
    recomputePremiumUntil(context, userId);
  });
}
