import { Platform } from 'react-native';
import { stubNativeModule } from '../../../test/nativeModules';
import { createStoreBilling } from '../billing';

// expo-iap's own JavaScript runs; only its native module is a stand-in.
const nativeStore = {};
stubNativeModule('ExpoIap', () => nativeStore);

const MONTHLY = 'linden.premium.monthly';
const YEARLY = 'linden.premium.yearly';
const ACCOUNT_TOKEN = 'account-token';

const createOffer = (offerTokenAndroid, phaseCount) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) },
});

let purchaseCount = 0;
const createPurchase = (changes = {}) => ({
  id: `transaction-${++purchaseCount}`,
  productId: MONTHLY,
  purchaseState: 'purchased',
  purchaseToken: 'token',
  store: 'google',
  transactionDate: 0,
  quantity: 1,
  isAutoRenewing: true,
  ...changes,
});

/** The native module emits `payload` as `eventName` for each purchase request, and resolves it to `result`. */
function createStore({ eventName = 'purchase-updated', payload = createPurchase(), result = [], owned = [] } = {}) {
  const listeners = new Set();
  const subscriptionOffers = [createOffer('trial', 2), createOffer('base', 1)];
  return Object.assign(nativeStore, {
    initConnection: async () => true,
    fetchProducts: async () => [{ id: MONTHLY, platform: Platform.OS, subscriptionOffers }],
    getAvailableItems: async ({ includeSuspendedAndroid }) =>
      owned.filter(({ isSuspendedAndroid }) => includeSuspendedAndroid || !isSuspendedAndroid),
    finishTransaction: jest.fn(),
    acknowledgePurchaseAndroid: jest.fn(),
    addListener(name, listener) {
      if (name === eventName) listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    requestPurchase: jest.fn(async () => {
      listeners.forEach((listener) => listener(payload));
      return result;
    }),
  });
}

const buyMonthlyPlan = () => createStoreBilling().purchase(MONTHLY, ACCOUNT_TOKEN);

describe('purchase', () => {
  it('resolves to the token of an emitted purchase', async () => {
    createStore();

    expect(await buyMonthlyPlan()).toMatchObject({ token: 'token' });
  });

  it('leaves the purchase unfinished', async () => {
    const store = createStore();

    await buyMonthlyPlan();

    expect([...store.finishTransaction.mock.calls, ...store.acknowledgePurchaseAndroid.mock.calls]).toEqual([]);
  });

  it('resolves to "pending" for a pending purchase', async () => {
    createStore({ payload: createPurchase({ purchaseState: 'pending' }) });

    expect(await buyMonthlyPlan()).toBe('pending');
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
  ])('maps the error code %s to "%s"', async (code, outcome) => {
    createStore({ eventName: 'purchase-error', payload: { code } });

    expect(await buyMonthlyPlan()).toBe(outcome);
  });
});

if (Platform.OS === 'ios') {
  describe('purchase from the App Store', () => {
    it('sends the account token', async () => {
      const store = createStore();

      await buyMonthlyPlan();

      expect(store.requestPurchase.mock.lastCall[0].request.apple.appAccountToken).toBe(ACCOUNT_TOKEN);
    });

    it('resolves on a second try, when the listeners drop the repeated transaction id', async () => {
      const purchase = createPurchase();
      createStore({ payload: purchase, result: purchase });
      await buyMonthlyPlan();

      expect(await buyMonthlyPlan()).toMatchObject({ token: 'token' });
    }, 5000);
  });
} else {
  describe('purchase from Google Play', () => {
    const yearlyPurchase = { productId: YEARLY, purchaseToken: 'old', obfuscatedAccountIdAndroid: ACCOUNT_TOKEN };

    it('sends the account token and the base plan’s offer', async () => {
      const store = createStore();

      await buyMonthlyPlan();

      expect(store.requestPurchase.mock.lastCall[0]).toMatchObject({
        obfuscatedAccountId: ACCOUNT_TOKEN,
        subscriptionOffers: [{ offerToken: 'base' }],
      });
    });

    it.each([false, true])('replaces the other plan, with isSuspendedAndroid %s', async (isSuspendedAndroid) => {
      const store = createStore({ owned: [createPurchase({ ...yearlyPurchase, isSuspendedAndroid })] });

      await buyMonthlyPlan();

      expect(store.requestPurchase.mock.lastCall[0]).toMatchObject({
        purchaseToken: 'old',
        subscriptionProductReplacementParams: { oldProductId: YEARLY },
      });
    });

    it('does not replace the plan of another Linden account', async () => {
      const store = createStore({
        owned: [createPurchase({ ...yearlyPurchase, obfuscatedAccountIdAndroid: 'other' })],
      });

      await buyMonthlyPlan();

      expect(store.requestPurchase.mock.lastCall[0].purchaseToken).toBeUndefined();
    });
  });
}
