import { randomUUID } from 'node:crypto';
import { DAY_MS, getTimestamp, type Clock } from '../src/clock.js';
import type { AppConfig } from '../src/config.js';
import type { CommerceGateways } from '../src/gateways/commerce.js';
import {
  createInvalidPurchaseError,
  PREMIUM_PRODUCT_IDS,
  type AppStoreGateway,
  type StorePurchase,
} from '../src/gateways/stores.js';
import { createFakePaymentGateway, type FakePaymentGateway } from '../test/fakes/fakePaymentGateway.js';

interface FakeStore extends AppStoreGateway {
  /** Sells one period of a subscription, which never renews, and returns its token. */
  sellSubscription(productId: string, accountToken: string): string;
}

function createFakeStore(clock: Clock): FakeStore {
  const purchases = new Map<string, StorePurchase>();

  async function findPurchase(token: string): Promise<StorePurchase> {
    const purchase = purchases.get(token);
    if (!purchase) throw createInvalidPurchaseError('the token is unknown');
    return purchase;
  }

  return {
    verifyTransaction: findPurchase,
    verifyNotification: findPurchase,
    sellSubscription(productId, accountToken) {
      const id = randomUUID();
      const dayCount = productId === PREMIUM_PRODUCT_IDS.yearly ? 365 : 30;
      purchases.set(id, {
        store: 'apple',
        id,
        subscriptionId: id,
        accountToken,
        expiresAt: getTimestamp(clock, dayCount * DAY_MS),
        graceUntil: null,
        suspension: null,
        observedAt: getTimestamp(clock),
      });
      return id;
    },
  };
}

export function createFakeCommerceGateways(
  config: AppConfig,
  clock: Clock,
): CommerceGateways & { appStore: FakeStore; payments: FakePaymentGateway } {
  return { appStore: createFakeStore(clock), playStore: null, payments: createFakePaymentGateway(config) };
}
