import type { KeyValueStorage } from '../services/types';
import type { ApiClient } from './client';
import { getErrorCode } from './errors';

/** Ends sessions on the server, including those that were signed out of offline. */
export interface Revocations {
  add(token: string): Promise<void>;
  /** Keeps each token whose request fails, for the next call. */
  send(): Promise<void>;
}

const STORAGE_KEY = 'signedOutTokens';

export function createRevocations(api: ApiClient, secureStorage: KeyValueStorage): Revocations {
  const listTokens = async (): Promise<string[]> => JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]');
  const saveTokens = (tokens: string[]): Promise<void> => secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));

  function revokeToken(token: string): Promise<boolean> {
    return api.call('signOut', {}, { headers: { Authorization: `Bearer ${token}` } }).then(
      () => true,
      (error: unknown) => getErrorCode(error) === 'UNAUTHENTICATED',
    );
  }

  return {
    add: async (token) => saveTokens([...(await listTokens()), token]),
    async send() {
      for (const token of await listTokens()) {
        if (await revokeToken(token)) await saveTokens((await listTokens()).filter((each) => each !== token));
      }
    },
  };
}
