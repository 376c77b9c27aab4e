import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/** A store that survives a restart. Those that load with the app are read before its first screen. */
export function createPersistedStore<T extends object>(
  name: string,
  initial: T,
  storage: StateStorage = AsyncStorage,
) {
  const store = create<T>()(
    persist(() => initial, {
      name: `giftshop.${name}`,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  const loaded = Promise.resolve(store.persist.rehydrate());
  loading.push(loaded);
  return Object.assign(store, { loaded });
}

const loading: Promise<void>[] = [];

export const storesLoaded = () => Promise.all(loading);
