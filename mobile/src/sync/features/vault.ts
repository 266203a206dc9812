import type { QueryDefinitions } from '../types';

export const VAULT_QUERIES = {
  listVaultItems: { follows: ['vaultItem'] },
} satisfies QueryDefinitions;
