import { describe, expect, it } from 'vitest';
import { createPlayStoreGateway } from '../../src/gateways/playStore.js';
import { createTestFamily } from '../support/testApp.js';
import { AFTER_PREMIUM_END, PREMIUM_END, startMockServer } from './support.js';

const PURCHASES_PATH = '/androidpublisher/v3/applications/family.linden.app/purchases';

async function createStoreFamily() {
  const subscriptions = new Map();
  const { port, requests } = await startMockServer(({ method, url }) => {
    if (method === 'POST') return { json: {} };
    const json = subscriptions.get(url.replace(`${PURCHASES_PATH}/subscriptionsv2/tokens/`, ''));
    return json ? { json } : { status: 410, json: { error: { code: 410, message: 'Gone' } } };
  });
  const family = await createTestFamily();
  const { context, clock } = family.app;
  context.commerce.playStore = createPlayStoreGateway('family.linden.app', clock, {
    rootUrl: `http://127.0.0.1:${port}/`,
  });
  const { accountToken } = (await family.ann.get('/api/premium')).body;

  return {
    ...family,
    requests,
    subscriptions,
    setSubscription: (token, { state = 'ACTIVE', expiryTime = PREMIUM_END, ...changes } = {}) =>
      subscriptions.set(token, {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: accountToken },
        lineItems: [{ productId: 'linden.premium.monthly', expiryTime }],
        ...changes,
      }),
    present: (member, token) => member.post('/api/premium/purchases', { store: 'google', token }),
    getPremiumUntil: async () => (await family.ann.get('/api/account')).body.premiumUntil,
  };
}

describe('Google Play purchases', () => {
  it.each([
    ['ACTIVE', true],
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['PENDING', false],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
  ])('for the state %s sets isPremium to %s', async (state, isPremium) => {
    const { ann, present, setSubscription } = await createStoreFamily();
    setSubscription('token', { state });

    expect((await present(ann, 'token')).body.isPremium).toBe(isPremium);
  });

  it('rejects a token that Google does not know', async () => {
    const { ann, present } = await createStoreFamily();

    expect((await present(ann, 'unknown')).body.code).toBe('PURCHASE_INVALID');
  });

  it('rejects a purchase that was made for another account', async () => {
    const { ben, present, setSubscription } = await createStoreFamily();
    setSubscription('token');

    expect((await present(ben, 'token')).body.code).toBe('PURCHASE_OF_ANOTHER_ACCOUNT');
  });

  it('acknowledges a new purchase once', async () => {
    const { ann, present, setSubscription, requests } = await createStoreFamily();
    setSubscription('token', { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });

    await present(ann, 'token');

    expect(requests.filter(({ method }) => method === 'POST').map(({ url }) => url)).toEqual([
      `${PURCHASES_PATH}/subscriptions/linden.premium.monthly/tokens/token:acknowledge`,
    ]);
  });

  it('extends premium on a renewal without a request from the app', async () => {
    const { app, ann, present, setSubscription, getPremiumUntil } = await createStoreFamily();
    setSubscription('token');
    await present(ann, 'token');
    setSubscription('token', { expiryTime: '2027-08-01T12:00:00Z' });

    await app.setTime(AFTER_PREMIUM_END);

    expect(await getPremiumUntil()).toBe('2027-08-01T12:00:00.000Z');
  });

  it('ends premium within a day of a revocation', async () => {
    const { app, ann, present, setSubscription, getPremiumUntil } = await createStoreFamily();
    setSubscription('token');
    await present(ann, 'token');
    setSubscription('token', { state: 'EXPIRED' });

    await app.setTime('2027-06-02T12:00:00.000Z');

    expect(await getPremiumUntil()).toBeNull();
  });

  it('ends the entitlement of a purchase that another replaced', async () => {
    const { ann, present, setSubscription, getPremiumUntil } = await createStoreFamily();
    setSubscription('old', { expiryTime: '2028-06-01T12:00:00Z' });
    await present(ann, 'old');
    setSubscription('new', { linkedPurchaseToken: 'old' });

    await present(ann, 'new');

    expect(await getPremiumUntil()).toBe(PREMIUM_END);
  });

  it.each([
    ['ON_HOLD', 'onHold'],
    ['PAUSED', 'paused'],
  ])('for the state %s at renewal sets playSuspension to %s', async (state, playSuspension) => {
    const { app, ann, present, setSubscription } = await createStoreFamily();
    setSubscription('token');
    await present(ann, 'token');
    setSubscription('token', { state });

    await app.setTime(AFTER_PREMIUM_END);

    expect((await ann.get('/api/premium')).body).toMatchObject({ isPremium: false, playSuspension });
  });

  it.each(['ACTIVE', 'EXPIRED'])('clears playSuspension when the state changes from ON_HOLD to %s', async (state) => {
    const { ann, present, setSubscription } = await createStoreFamily();
    setSubscription('token', { state: 'ON_HOLD' });
    await present(ann, 'token');
    setSubscription('token', { state });

    expect((await present(ann, 'token')).body.playSuspension).toBeNull();
  });
});
