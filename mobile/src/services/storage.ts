import { File, type Directory } from 'expo-file-system';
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
export function createFileStorage(directory: Directory): KeyValueStorage {
  const getFile = (key: string): File => new File(directory, `${key}.json`);
  const listFiles = (key: string): File[] => [getFile(key), getFile(`${key}.partial`)].filter((file) => file.exists);

  // A write fills a temporary file, deletes the previous one and then renames. After a kill at any
  // step, the first of the two files that exists holds a whole value.
  return {
    getItem: async (key) => listFiles(key)[0]?.text() ?? null,
    async setItem(key, value) {
      const temporaryFile = getFile(`${key}.partial`);
      temporaryFile.write(value);
      temporaryFile.moveSync(getFile(key), { overwrite: true });
    },
    removeItem: async (key) => listFiles(key).forEach((file) => file.delete()),
  };
}
