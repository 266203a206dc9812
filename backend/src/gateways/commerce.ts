/** The stores' billing and the card processor. */
export type CommerceGateways = Record<string, never>;

export function createCommerceGateways(_environment: NodeJS.ProcessEnv): CommerceGateways {
  return {};
}
