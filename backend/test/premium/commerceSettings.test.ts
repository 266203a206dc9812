import { describe, expect, it } from 'vitest';
import { createCommerceGateways } from '../../src/gateways/commerce.js';

describe('commerce settings', () => {
  it('returns null for every gateway without settings', () => {
    expect(createCommerceGateways({})).toEqual({ appStore: null, playStore: null, payments: null });
  });

  it('names the missing variable when only one of a pair is set', () => {
    expect(() => createCommerceGateways({ STRIPE_SECRET_KEY: 'sk_test_1' })).toThrow(
      'STRIPE_WEBHOOK_SECRET is missing',
    );
  });
});
