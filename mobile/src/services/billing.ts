import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
  type PurchaseAndroid,
  type RequestSubscriptionAndroidProps,
  type SubscriptionOffer,
} from 'expo-iap';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

export interface StorePurchase {
  token: string;
  /** Call once the server has stored the purchase. Until then the store keeps reporting it. */
  finish(): Promise<void>;
}

/** "pending": the store waits for a parent's approval, or for a slow payment. */
export type PurchaseOutcome = StorePurchase | 'cancelled' | 'pending';

export interface BillingService {
  store: 'apple' | 'google';
  /** The store's own price text, by product id. */
  fetchPrices(productIds: string[]): Promise<Record<string, string>>;
  purchase(productId: string, accountToken: string): Promise<PurchaseOutcome>;
  listPurchases(): Promise<StorePurchase[]>;
  /** May ask for the store account's password. Follow it with `listPurchases`. */
  restorePurchases(): Promise<void>;
  /** Reports renewals, approvals and unfinished purchases. Returns the unsubscribe function. */
  subscribe(listener: (purchase: StorePurchase) => void): () => void;
  openManagement(): Promise<void>;
}

const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

function toStorePurchase(purchase: Purchase): StorePurchase | undefined {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return undefined;
  return {
    token: purchase.purchaseToken,
    finish: async () => void (await finishTransaction({ purchase, isConsumable: false })),
  };
}

/** Google Play lists trials and discounts beside the base plan, which is the offer with one pricing phase. */
function findBasePlan(product: ProductSubscription): SubscriptionOffer | undefined {
  if (product.platform !== 'android') return undefined;
  return product.subscriptionOffers.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
}

async function fetchSubscriptions(skus: string[]): Promise<ProductSubscription[]> {
  await initConnection();
  return ((await fetchProducts({ skus, type: 'subs' })) ?? []) as ProductSubscription[];
}

/** Google Play bills both plans unless the request names the one that it replaces. Apple's subscription group does that. */
async function findPlanChange(sku: string, accountToken: string): Promise<Partial<RequestSubscriptionAndroidProps>> {
  const purchases: PurchaseAndroid[] = await getAvailablePurchases({ includeSuspendedAndroid: true });
  const oldPurchase = purchases.find(
    ({ productId, purchaseState, obfuscatedAccountIdAndroid }) =>
      productId !== sku &&
      purchaseState === 'purchased' &&
      (obfuscatedAccountIdAndroid ?? accountToken) === accountToken,
  );
  if (!oldPurchase) return {};
  return {
    purchaseToken: oldPurchase.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: oldPurchase.productId,
      replacementMode: 'with-time-proration',
    },
  };
}

/**
 * The outcome arrives through the listeners, or as the result of `requestPurchase`. On iOS the listeners drop a
 * transaction id that was already emitted, so a second try has only the result.
 */
async function purchaseSubscription(sku: string, accountToken: string): Promise<PurchaseOutcome> {
  const [product] = await fetchSubscriptions([sku]);
  const offerToken = product && findBasePlan(product)?.offerTokenAndroid;
  const planChange = Platform.OS === 'android' ? await findPlanChange(sku, accountToken) : {};
  const subscriptions: { remove(): void }[] = [];
  return new Promise<PurchaseOutcome>((resolve, reject) => {
    function handleError(error: { code?: ErrorCode }): void {
      if (error.code === ErrorCode.UserCancelled) resolve('cancelled');
      else if (error.code === ErrorCode.DeferredPayment || error.code === ErrorCode.Pending) resolve('pending');
      else reject(error);
    }
    subscriptions.push(
      purchaseUpdatedListener(
        (purchase) => purchase.productId === sku && resolve(toStorePurchase(purchase) ?? 'pending'),
      ),
      purchaseErrorListener(handleError),
    );
    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : undefined;
    requestPurchase({
      type: 'subs',
      request: {
        apple: { sku, appAccountToken: accountToken },
        google: { skus: [sku], obfuscatedAccountId: accountToken, subscriptionOffers, ...planChange },
      },
    }).then((result) => {
      const [purchase] = [result ?? []].flat();
      if (purchase) resolve(toStorePurchase(purchase) ?? 'pending');
    }, handleError);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export function createStoreBilling(): BillingService {
  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    purchase: purchaseSubscription,

    async fetchPrices(productIds) {
      const products = await fetchSubscriptions(productIds);
      return Object.fromEntries(
        products.map((product) => [product.id, (findBasePlan(product) ?? product).displayPrice]),
      );
    },

    async listPurchases() {
      await initConnection();
      return (await getAvailablePurchases()).flatMap((purchase) => toStorePurchase(purchase) ?? []);
    },

    async restorePurchases() {
      await initConnection();
      await restorePurchases();
    },

    subscribe(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        const storePurchase = toStorePurchase(purchase);
        if (storePurchase) listener(storePurchase);
      });
      return () => subscription.remove();
    },

    async openManagement() {
      await (Platform.OS === 'ios' ? deepLinkToSubscriptions({}) : openURL(PLAY_SUBSCRIPTIONS_URL));
    },
  };
}
