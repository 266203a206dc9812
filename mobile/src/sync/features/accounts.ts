import type { QueryDefinitions, WriteDefinitions } from '../types';

export const ACCOUNT_WRITES = {
  updateAccount: { type: 'user', action: 'update', isAccountWide: true, isSilent: true },
} satisfies WriteDefinitions;

export const ACCOUNT_QUERIES = {
  getAppInfo: { follows: [] },
  listSessions: { follows: ['user'] },
  listBlocks: { follows: ['person'] },
} satisfies QueryDefinitions;
