import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { getTimestamp, type Clock } from '../clock.js';
import { createInvalidPurchaseError, isPremiumProduct, type PlayStoreGateway, type Suspension } from './stores.js';

// SUBSCRIPTION_STATE_CANCELED only stops renewal; the entitlement lasts until its expiry.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const SUSPENSIONS: Record<string, Suspension> = {
  SUBSCRIPTION_STATE_ON_HOLD: 'onHold',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
};
const ENDED_STATES = ['SUBSCRIPTION_STATE_EXPIRED', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];
/** The HTTP statuses for a token that is malformed, unknown or too old. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];
const REQUEST_TIMEOUT_MS = 15_000;

export function createPlayStoreGateway(
  packageName: string,
  clock: Clock,
  clientOptions: Omit<androidpublisher_v3.Options, 'version'>,
): PlayStoreGateway {
  const { purchases } = androidpublisher({ version: 'v3', timeout: REQUEST_TIMEOUT_MS, ...clientOptions });

  return {
    async fetchPurchase(token) {
      const observedAt = getTimestamp(clock);
      const { data } = await purchases.subscriptionsv2
        .get({ packageName, token })
        .catch((error: { status?: number }) => {
          throw INVALID_TOKEN_STATUSES.includes(error.status ?? 0)
            ? createInvalidPurchaseError(`HTTP ${error.status}`)
            : error;
        });
      const lineItem = data.lineItems?.find(({ productId }) => isPremiumProduct(productId));
      if (!lineItem?.productId) throw createInvalidPurchaseError('no line item is a premium product');

      const state = data.subscriptionState ?? '';
      const isEntitled = ENTITLED_STATES.includes(state);
      const identifiers =
        data.externalAccountIdentifiers ?? data.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
      return {
        store: 'google',
        id: token,
        subscriptionId: token,
        productId: lineItem.productId,
        accountToken: identifiers?.obfuscatedExternalAccountId ?? null,
        expiresAt: isEntitled && lineItem.expiryTime ? new Date(lineItem.expiryTime).toISOString() : null,
        graceUntil: null,
        suspension: SUSPENSIONS[state] ?? null,
        observedAt,
        replacedId: data.linkedPurchaseToken ?? null,
        needsAcknowledgement: isEntitled && data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
        hasEnded: ENDED_STATES.includes(state),
      };
    },

    async acknowledgePurchase({ id, productId }) {
      await purchases.subscriptions.acknowledge({ packageName, subscriptionId: productId, token: id, requestBody: {} });
    },
  };
}
