import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

// Background fetches run while the phone is locked, and a backup must not carry a sign-in to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: StateStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};

/** Nothing but this app writes to its keychain. */
export function onSecretChangedElsewhere(_listener: (key: string | null) => void): void {}
