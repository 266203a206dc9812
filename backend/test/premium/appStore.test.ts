import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { createAppStoreGateway } from '../../src/gateways/appStore.js';
import { grantPremium } from '../../src/services/premium/entitlements.js';
import { createTestFamily } from '../support/testApp.js';
import { createCertificateChain } from './certificateChain.js';

const chain = createCertificateChain();
// The certificates' validity starts at the system time, not at the test clock's.
const START_MS = Date.now();
const APP = { bundleId: 'family.linden.app', appAppleId: 1234 };

const getTime = (dayCount) => START_MS + dayCount * DAY_MS;
const getInstant = (dayCount) => new Date(getTime(dayCount)).toISOString();

async function createStoreFamily() {
  const appStore = createAppStoreGateway({ ...APP, rootCertificates: [chain.root], areOnlineChecksEnabled: false });
  const family = await createTestFamily({
    now: getInstant(0),
    overrides: { commerce: { appStore, playStore: null, payments: null } },
  });
  const { accountToken } = (await family.ann.get('/api/premium')).body;

  const signTransaction = (changes = {}, signer = chain) =>
    signer.signPayload({
      transactionId: '1',
      originalTransactionId: '1',
      bundleId: APP.bundleId,
      productId: 'linden.premium.monthly',
      environment: 'Production',
      appAccountToken: accountToken,
      signedDate: getTime(0),
      expiresDate: getTime(30),
      ...changes,
    });

  function sendNotification(notificationType, day, transaction = {}, renewal = {}) {
    const signedDate = getTime(day);
    const data = {
      ...APP,
      environment: 'Production',
      signedTransactionInfo: signTransaction({ signedDate, ...transaction }),
      signedRenewalInfo: chain.signPayload({ environment: 'Production', signedDate, ...renewal }),
    };
    return family.app.anonymous.post('/webhooks/app-store', {
      signedPayload: chain.signPayload({ notificationType, signedDate, data }),
    });
  }

  return {
    ...family,
    signTransaction,
    sendNotification,
    present: (member, token) => member.post('/api/premium/purchases', { store: 'apple', token }),
    getPremiumUntil: async () => (await family.ann.get('/api/account')).body.premiumUntil,
  };
}

describe('App Store purchases', () => {
  it.each(['Production', 'Sandbox'])('grants premium until a %s transaction expires', async (environment) => {
    const { ann, present, signTransaction } = await createStoreFamily();

    const { body } = await present(ann, signTransaction({ environment }));

    expect(body).toMatchObject({ isPremium: true, premiumUntil: getInstant(30), subscribedStore: 'apple' });
  });

  it.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'something.else' }],
    ['an environment that has no signatures', { environment: 'Xcode' }],
  ])('rejects a transaction for %s', async (_description, changes) => {
    const { ann, present, signTransaction } = await createStoreFamily();

    expect((await present(ann, signTransaction(changes))).body.code).toBe('PURCHASE_INVALID');
  });

  it('rejects a transaction that another root signed', async () => {
    const { ann, present, signTransaction } = await createStoreFamily();

    expect((await present(ann, signTransaction({}, createCertificateChain()))).body.code).toBe('PURCHASE_INVALID');
  });

  it('rejects a token that is not a transaction', async () => {
    const { ann, present } = await createStoreFamily();

    expect((await present(ann, 'not-a-transaction')).body.code).toBe('PURCHASE_INVALID');
  });

  it('rejects a purchase that was made for another account', async () => {
    const { ben, present, signTransaction } = await createStoreFamily();

    expect((await present(ben, signTransaction())).body.code).toBe('PURCHASE_OF_ANOTHER_ACCOUNT');
  });

  it('binds a purchase without an account token to the first account that submits it', async () => {
    const { ann, ben, present, signTransaction } = await createStoreFamily();
    const token = signTransaction({ appAccountToken: undefined });
    await present(ann, token);

    expect((await present(ben, token)).body.code).toBe('PURCHASE_OF_ANOTHER_ACCOUNT');
  });

  it('extends premium on a renewal', async () => {
    const { ann, present, signTransaction, sendNotification, getPremiumUntil } = await createStoreFamily();
    await present(ann, signTransaction());

    await sendNotification('DID_RENEW', 30, { transactionId: '2', expiresDate: getTime(60) });

    expect(await getPremiumUntil()).toBe(getInstant(60));
  });

  it('keeps the grace period when the app presents the transaction again', async () => {
    const { ann, present, signTransaction, sendNotification, getPremiumUntil } = await createStoreFamily();
    await sendNotification('DID_FAIL_TO_RENEW', 30, {}, { gracePeriodExpiresDate: getTime(46) });

    await present(ann, signTransaction({ signedDate: getTime(31) }));

    expect(await getPremiumUntil()).toBe(getInstant(46));
  });

  it('ends premium on a refund, even if the app replays the transaction', async () => {
    const { ann, present, signTransaction, sendNotification, getPremiumUntil } = await createStoreFamily();
    const token = signTransaction();
    await present(ann, token);

    await sendNotification('REFUND', 2, { revocationDate: getTime(2) });
    await present(ann, token);

    expect(await getPremiumUntil()).toBeNull();
  });

  it('restores premium when a refund is reversed, in whichever order the notifications arrive', async () => {
    const { sendNotification, getPremiumUntil } = await createStoreFamily();

    await sendNotification('REFUND_REVERSED', 3);
    await sendNotification('REFUND', 2, { revocationDate: getTime(2) });

    expect(await getPremiumUntil()).toBe(getInstant(30));
  });

  it('keeps the operator’s grant after a refund', async () => {
    const { app, ann, sendNotification, getPremiumUntil } = await createStoreFamily();
    grantPremium(app.context, ann.userId, getInstant(10));

    await sendNotification('REFUND', 2, { revocationDate: getTime(2) });

    expect(await getPremiumUntil()).toBe(getInstant(10));
  });

  it('refuses a store that the server has no settings for', async () => {
    const { ann } = await createStoreFamily();

    expect((await ann.post('/api/premium/purchases', { store: 'google', token: 'any' })).body.code).toBe(
      'STORE_UNAVAILABLE',
    );
  });
});
