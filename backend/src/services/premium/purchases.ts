import { DAY_MS, getTimestamp, HOUR_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import type { PlayPurchase, StorePurchase } from '../../gateways/stores.js';
import { defineJob } from '../../jobs/definitions.js';
import type { Premium, PurchaseInput } from '../../schemas/premium.js';
import { getPremium, recordPurchase } from './entitlements.js';

export const checkPlayPurchaseJob = defineJob<{ token: string }>('premium.checkPlayPurchase');

function requireStore<Gateway>(gateway: Gateway | null, store: string): Gateway {
  if (!gateway) throw new ApiError(409, 'STORE_UNAVAILABLE', `This server has no settings for the store "${store}".`);
  return gateway;
}

function createEndedPlayPurchase({ clock }: Context, token: string): StorePurchase {
  return {
    store: 'google',
    id: token,
    subscriptionId: token,
    accountToken: null,
    expiresAt: null,
    graceUntil: null,
    suspension: null,
    observedAt: getTimestamp(clock),
  };
}

/**
 * Google sends no webhook here, so the next check is in one day, at `expiresAt` if earlier, or in one hour once
 * `expiresAt` has passed.
 */
function computeNextCheckTime({ clock }: Context, { expiresAt }: PlayPurchase): string {
  const tomorrow = getTimestamp(clock, DAY_MS);
  if (expiresAt === null || expiresAt > tomorrow) return tomorrow;
  return expiresAt > getTimestamp(clock) ? expiresAt : getTimestamp(clock, HOUR_MS);
}

function recordPlayPurchase(context: Context, purchase: PlayPurchase, claimantId?: string): void {
  const { id: token, replacedId, expiresAt, needsAcknowledgement, hasEnded } = purchase;
  context.database.transaction(() => {
    recordPurchase(context, purchase, claimantId);
    if (replacedId && expiresAt) {
      recordPurchase(context, createEndedPlayPurchase(context, replacedId));
      context.jobs.cancel(`playPurchase:${replacedId}`);
    }
    if (hasEnded) return;
    const runAt = needsAcknowledgement ? undefined : computeNextCheckTime(context, purchase);
    context.jobs.enqueue(checkPlayPurchaseJob, { token }, { key: `playPurchase:${token}`, runAt });
  });
}

/** Verifies `token` with `store` and records the purchase. Idempotent. */
export async function verifyPurchase(
  context: Context,
  userId: string,
  { store, token }: PurchaseInput,
): Promise<Premium> {
  const { appStore, playStore } = context.commerce;
  if (store === 'apple') recordPurchase(context, await requireStore(appStore, store).verifyTransaction(token), userId);
  else recordPlayPurchase(context, await requireStore(playStore, store).fetchPurchase(token), userId);
  return getPremium(context, userId);
}

export async function receiveAppStoreNotification(context: Context, signedPayload: string): Promise<void> {
  const purchase = await requireStore(context.commerce.appStore, 'apple').verifyNotification(signedPayload);
  if (purchase) recordPurchase(context, purchase);
}

/**
 * Also acknowledges the purchase, with the job's retries, because Google refunds one that is unacknowledged after three
 * days.
 */
export async function checkPlayPurchase(context: Context, token: string): Promise<void> {
  const playStore = requireStore(context.commerce.playStore, 'google');
  const purchase = await playStore.fetchPurchase(token).catch((error: unknown) => {
    if (error instanceof ApiError && error.code === 'PURCHASE_INVALID') return null;
    throw error;
  });
  if (!purchase) return recordPurchase(context, createEndedPlayPurchase(context, token));
  if (purchase.needsAcknowledgement) await playStore.acknowledgePurchase(purchase);
  recordPlayPurchase(context, { ...purchase, needsAcknowledgement: false });
}
