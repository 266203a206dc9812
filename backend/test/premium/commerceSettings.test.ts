import { describe, expect, it } from 'vitest';
import { createCommerceGateways } from '../../src/gateways/commerce.js';

describe('commerce settings', () => {
  it('leaves every gateway off without settings', () => {
    expect(createCommerceGateways({})).toEqual({ appStore: null, playStore: null, payments: null });
  });

  it('names the missing half of a pair', () => {
    expect(() => createCommerceGateways({ STRIPE_SECRET_KEY: 'sk_test_1' })).toThrow(
      'STRIPE_WEBHOOK_SECRET is missing',
    );
  });
});
