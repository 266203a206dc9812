import type { BillingService } from '../src/services/billing';

export function createDevBilling(_serverUrl: string): BillingService {
  return {};
}
