export type BillingService = Record<string, never>;

export function createStoreBilling(): BillingService {
  return {};
}
