import axios from 'axios';
import type { BillingService, StorePurchase } from '../src/services/billing';

/** A `BillingService` for the dev server's fake store, which completes each purchase immediately. */
export function createDevBilling(serverUrl: string): BillingService {
  const purchases: StorePurchase[] = [];
  return {
    store: 'apple',
    fetchPrices: async (productIds) =>
      Object.fromEntries(productIds.map((productId) => [productId, productId.endsWith('yearly') ? '$39.99' : '$4.99'])),
    async purchase(productId, accountToken) {
      const { data } = await axios.post<{ token: string }>(`${serverUrl}/dev/store-purchases`, {
        productId,
        accountToken,
      });
      const purchase = { token: data.token, finish: async () => undefined };
      purchases.push(purchase);
      return purchase;
    },
    listPurchases: async () => purchases,
    restorePurchases: async () => undefined,
    subscribe: () => () => undefined,
    openManagement: async () => console.info('A phone would open the store’s subscription settings.'),
  };
}
