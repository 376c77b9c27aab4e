import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain; its storage is private to the shop's origin. */
export const secrets: StateStorage = window.localStorage;

/** The shop's other tabs share that storage. */
export function onSecretChangedElsewhere(listener: (key: string | null) => void): void {
  window.addEventListener('storage', ({ key }) => listener(key));
}
