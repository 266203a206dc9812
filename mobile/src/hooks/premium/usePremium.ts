import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { ApiError } from '../../api/errors';
import { invalidateOperations } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import type { StorePurchase } from '../../services/billing';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useRuntime, useServices } from '../useRuntime';

export type PurchaseResult = 'purchased' | 'cancelled' | 'pending';

/** Rethrows the store's `error` as an `ApiError` whose code has a translation. */
function throwStoreError(error: { message?: string }): never {
  throw new ApiError('STORE_FAILED', error.message ?? 'The store gave no reason.');
}

/** Returns a function that verifies `purchase` on the server, then finishes its store transaction. */
function useRedeemPurchase(): (purchase: StorePurchase) => Promise<Schemas['Premium']> {
  const { api, services, queryClient, refreshAccount } = useRuntime();
  return async ({ token, finish }) => {
    const premium = await api.call('verifyPurchase', { body: { store: services.billing.store, token } });
    // If `finish` fails, the store reports the purchase again, and verification is idempotent.
    await finish().catch(() => undefined);
    await refreshAccount();
    await invalidateOperations(queryClient, ['getPremium', 'getShop', 'getOrder', 'listOrders', 'previewKeepsake']);
    return premium;
  };
}

export function usePremium(): ApiQuery<'getPremium'> {
  return useApiQuery('getPremium', {}, { staleTime: 0 });
}

export function useStorePrices(productIds: string[]): UseQueryResult<Record<string, string>> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['storePrices', productIds],
    queryFn: () => billing.fetchPrices(productIds).catch(throwStoreError),
  });
}

export function usePurchasePremium(accountToken: string): UseMutationResult<PurchaseResult, Error, string> {
  const { billing } = useServices();
  const redeemPurchase = useRedeemPurchase();
  return useMutation({
    async mutationFn(productId) {
      const outcome = await billing.purchase(productId, accountToken).catch(throwStoreError);
      if (typeof outcome === 'string') return outcome;
      return (await redeemPurchase(outcome)).isPremium ? 'purchased' : 'pending';
    },
  });
}

/** Resolves to true if a subscription is active after the restore. */
export function useRestorePurchases(): UseMutationResult<boolean, Error, void> {
  const { billing } = useServices();
  const redeemPurchase = useRedeemPurchase();
  return useMutation({
    async mutationFn() {
      const purchases = await billing.restorePurchases().then(billing.listPurchases).catch(throwStoreError);
      const results = await Promise.all(purchases.map(redeemPurchase));
      return results.some((premium) => premium.subscribedStore !== null);
    },
  });
}

/** Redeems purchases that were made or renewed outside the paywall. A failure is retried at the next launch. */
export function usePurchaseRecovery(): void {
  const { billing } = useServices();
  const redeemPurchase = useRedeemPurchase();
  const recoverPurchase = useEffectEvent(
    (purchase: StorePurchase) => void redeemPurchase(purchase).catch(() => undefined),
  );
  useEffect(() => {
    const unsubscribe = billing.subscribe((purchase) => recoverPurchase(purchase));
    billing.listPurchases().then(
      (purchases) => purchases.forEach((purchase) => recoverPurchase(purchase)),
      () => undefined,
    );
    return unsubscribe;
  }, [billing]);
}
