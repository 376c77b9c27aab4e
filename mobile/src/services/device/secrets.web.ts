import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain; its storage is private to the shop's origin. */
export const secrets: StateStorage = window.localStorage;
