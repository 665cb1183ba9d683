import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from './types';

/** Readable by the background task while the phone is locked, and excluded from transfer to another device. */
const STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** SecureStore keys must match `/^[\w.-]+$/`, and Firebase's keys contain `:`, `[` and `]`. */
function encodeKey(key: string): string {
  return key.replace(
    /[^A-Za-z0-9.-]/g,
    (character) => `_${character.charCodeAt(0)}_`,
  );
}

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(encodeKey(key), STORE_OPTIONS),
  setItem: (key, value) =>
    SecureStore.setItemAsync(encodeKey(key), value, STORE_OPTIONS),
  removeItem: (key) =>
    SecureStore.deleteItemAsync(encodeKey(key), STORE_OPTIONS),
};
