import { DAY_MS, getTimestamp } from '../../../src/clock.js';
import { grantPremium } from '../../../src/services/premium/entitlements.js';
import type { DemoSeed } from '../demo.js';

const PREMIUM_DURATION_MS = 730 * DAY_MS;

const seedPremium: DemoSeed = async ({ context, members: { emma, helen } }) => {
  for (const { userId } of [emma, helen])
    grantPremium(context, userId, getTimestamp(context.clock, PREMIUM_DURATION_MS));
};

export default seedPremium;
