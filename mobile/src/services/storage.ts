import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from './types';

// The background task reads the token while the phone is locked.
const SECURE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureStorage(): KeyValueStorage {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, SECURE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_OPTIONS),
  };
}

/** One file per key: Android's AsyncStorage cannot read back a row over about 2 MB. */
export function createCacheStorage(): KeyValueStorage {
  const getFile = (key: string): File => new File(Paths.document, `${key}.json`);
  return {
    getItem: async (key) => (getFile(key).exists ? getFile(key).text() : null),
    async setItem(key, value) {
      // A kill during the write leaves the previous value whole.
      const temporaryFile = getFile(`${key}.partial`);
      temporaryFile.write(value);
      temporaryFile.moveSync(getFile(key), { overwrite: true });
    },
    async removeItem(key) {
      if (getFile(key).exists) getFile(key).delete();
    },
  };
}
