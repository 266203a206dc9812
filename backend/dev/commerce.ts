import type { Clock } from '../src/clock.js';
import type { AppConfig } from '../src/config.js';
import type { CommerceGateways } from '../src/gateways/commerce.js';

export function createFakeCommerceGateways(_config: AppConfig, _clock: Clock): CommerceGateways {
  return {};
}
