import * as store from 'expo-iap';
import { createStoreBilling } from '../billing';

jest.mock('expo-iap', () => ({
  ErrorCode: { UserCancelled: 'user-cancelled', DeferredPayment: 'deferred-payment', Pending: 'pending' },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const PRODUCT_ID = 'linden.premium.monthly';

const createOffer = (offerTokenAndroid, displayPrice, phaseCount) => ({
  offerTokenAndroid,
  displayPrice,
  pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) },
});

/** Buys from a store that answers through `registerListener`'s listener. */
function purchaseWithAnswer(registerListener, answer) {
  const subscriptionOffers = [createOffer('trial', 'Free', 2), createOffer('base', '$4.99', 1)];
  store.fetchProducts.mockResolvedValue([{ id: PRODUCT_ID, platform: 'android', subscriptionOffers }]);
  store.requestPurchase.mockImplementation(async () => registerListener.mock.lastCall[0](answer));
  return createStoreBilling().purchase(PRODUCT_ID, 'account-token');
}

describe('store billing', () => {
  const purchase = { productId: PRODUCT_ID, purchaseState: 'purchased', purchaseToken: 'token' };

  it('buys the base plan, with the account token for both stores', async () => {
    await purchaseWithAnswer(store.purchaseUpdatedListener, purchase);

    expect(store.requestPurchase.mock.lastCall[0].request).toMatchObject({
      apple: { appAccountToken: 'account-token' },
      google: { obfuscatedAccountId: 'account-token', subscriptionOffers: [{ offerToken: 'base' }] },
    });
  });

  it('returns the token and leaves the purchase unfinished', async () => {
    expect(await purchaseWithAnswer(store.purchaseUpdatedListener, purchase)).toMatchObject({ token: 'token' });
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  it('gives no token for a pending purchase', async () => {
    expect(await purchaseWithAnswer(store.purchaseUpdatedListener, { ...purchase, purchaseState: 'pending' })).toBe(
      'pending',
    );
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
  ])('turns the error %s into %s', async (code, outcome) => {
    expect(await purchaseWithAnswer(store.purchaseErrorListener, { code })).toBe(outcome);
  });
});
