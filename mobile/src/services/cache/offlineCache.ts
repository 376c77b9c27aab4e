import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { useSession } from '../../store/session';
import { isBusy } from '../device/lull';
import { serializeWithinBudget } from './budget';
import { queryClient } from './queryClient';

/** Raise this when the shape of a stored answer changes. */
const format = 1;
const maxAge = 14 * 24 * 60 * 60 * 1000;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'giftshop.cache',
  serialize: serializeWithinBudget,
  throttleTime: 0,
});

// The stored cache names its owner, and is thrown away unread when someone else starts the app.
const options = () => ({
  queryClient,
  persister,
  buster: `${format}:${useSession.getState().userId ?? 'guest'}`,
});

const shouldDehydrateQuery = (query: Query) => !!query.meta?.persist && query.state.data !== undefined;

/** Writing takes a frame or more, so it waits until the shopper pauses or leaves. */
const pauseMs = 2500;
let nextSave: ReturnType<typeof setTimeout> | undefined;

function save(): void {
  clearTimeout(nextSave);
  nextSave = undefined;
  void persistQueryClientSave({ ...options(), dehydrateOptions: { shouldDehydrateQuery } });
}

function saveSoon(): void {
  clearTimeout(nextSave);
  nextSave = setTimeout(() => (isBusy() ? saveSoon() : save()), pauseMs);
}

const personal = { predicate: (query: Query) => !query.meta?.public };

function forgetAccount(): void {
  const cache = queryClient.getQueryCache();
  for (const query of cache.findAll(personal)) {
    if (query.getObserversCount() > 0) query.reset();
    else cache.remove(query);
  }
  queryClient.getMutationCache().clear();
  void persister.removeClient();
}

/** Restores the stored cache, then keeps it in step with the queries and with whoever is signed in. */
export async function startOfflineCache(): Promise<void> {
  // An unreadable cache is removed by the library; the app then starts without it.
  await persistQueryClientRestore({ ...options(), maxAge }).catch(() => undefined);
  queryClient.getQueryCache().subscribe((event) => {
    const changed = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (changed && event.query.meta?.persist) saveSoon();
  });
  AppState.addEventListener('change', (state) => state !== 'active' && nextSave && save());
  useSession.subscribe((session, previous) => {
    if (session.token === previous.token) return;
    if (previous.token) forgetAccount();
    save();
    // Prices can differ by shopper. Screens first get a turn to switch off the queries that need an account.
    setTimeout(
      () => void queryClient.cancelQueries(personal).then(() => queryClient.invalidateQueries(personal)),
    );
  });
}
