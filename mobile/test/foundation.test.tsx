import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { inBritishSpelling } from '../src/i18n/spelling';
import { stateOfPath } from '../src/navigation/links';
import { api, onSessionExpired } from '../src/services/api/client';
import { startOfflineCache } from '../src/services/cache/offlineCache';
import { queryClient } from '../src/services/cache/queryClient';
import { storesLoaded } from '../src/store/persisted';
import { endSession, startSession, useSession } from '../src/store/session';
import { Refusal, serve } from './support';

const stored = async () => (await AsyncStorage.getItem('giftshop.cache')) ?? '';
const load = (name: string, data: unknown, meta?: any) =>
  queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta });
const whenStored = (text: string) =>
  waitFor(async () => expect((await stored()).includes(text)).toBe(true), { timeout: 10_000 });

const leaveApp = () =>
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background'));

beforeAll(async () => {
  await storesLoaded();
  await startOfflineCache();
});

// A save that waits for a pause would keep Jest from exiting.
afterAll(leaveApp);

test('leaving the app saves the cache without waiting for a pause', async () => {
  await load('cart', 'just added', { persist: 'always' });
  leaveApp();
  await waitFor(async () => expect(await stored()).toContain('just added'), { timeout: 1000 });
});

test('after 3,000 products the stored cache is under 2 MB and holds the wishlist and the recent pages', async () => {
  await load('wishlist', { items: ['kept'] }, { persist: 'always' });
  await load('address', 'never stored');
  const page = { items: Array.from({ length: 24 }, () => ({ title: '€'.repeat(700) })) };
  const list = (pages: number) => ({ pages: Array(pages).fill(page), pageParams: Array(pages).fill(null) });
  for (let index = 0; index < 20; index += 1) await load(`older ${index}`, list(4), { persist: 'recent' });
  await new Promise((resolve) => setTimeout(resolve, 5));
  await load('latest', list(125), { persist: 'recent' });
  await whenStored('latest');

  const text = await stored();
  const kept = new Map<string, any>(
    JSON.parse(text).clientState.queries.map((query) => [query.queryKey[0], query.state.data]),
  );
  expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
  expect(kept.get('wishlist')).toEqual({ items: ['kept'] });
  expect(kept.get('latest').pages).toHaveLength(3);
  expect(kept.has('address')).toBe(false);
  queryClient.clear();
});

test('signing out drops the account’s data at once, and the answers still on their way', async () => {
  startSession({ token: 'token of A', userId: 'A' });
  const { deviceId } = useSession.getState();
  await load('sites', 'for everyone', { persist: 'always', public: true });
  await load('orders', 'secret of A', { persist: 'always' });
  await whenStored('secret of A');
  serve({ 'GET /me': () => 'A' });
  const late = api.get('/me');

  endSession();
  expect(queryClient.getQueryData(['orders'])).toBeUndefined();
  expect(queryClient.getQueryData(['sites'])).toBe('for everyone');
  expect(useSession.getState().deviceId).not.toBe(deviceId);
  await expect(late).rejects.toThrow('canceled');
  expect(await stored()).not.toContain('secret of A');
});

test('a 401 clears the token and asks for sign-in once', async () => {
  const expired = jest.fn();
  onSessionExpired(expired);
  startSession({ token: 'old', userId: 'A' });
  const requests = serve({ 'GET /me': new Refusal(401, 'signInRequired') });
  await Promise.allSettled([api.get('/me'), api.get('/me')]);
  expect(requests[0].headers.Authorization).toBe('Bearer old');
  expect(useSession.getState().token).toBeNull();
  expect(expired).toHaveBeenCalledTimes(1);
});

test('a link’s params reach the screen in their types, however it is written', () => {
  const paramsOf = (path: string) => stateOfPath(path)?.routes.at(-1)?.params;
  expect(paramsOf('/search?q=mum+%26+me&recipients=her&recipients=mom&maxPrice=2500')).toEqual({
    q: 'mum & me',
    recipients: ['her', 'mom'],
    maxPrice: 2500,
  });
  expect(paramsOf('/search?q=a&q=b&occasions&minPrice=-1&arrivesBy=2027-02-30')).toEqual({
    q: 'a,b',
    occasions: [],
  });
});

test('British spelling leaves placeholders and other words alone', () => {
  const messages = {
    hint: 'Personalized jewelry for Mom in {{color}}, in a moment',
    nested: { label: 'Favorite color' },
  };
  expect(inBritishSpelling(messages)).toEqual({
    hint: 'Personalised jewellery for Mum in {{color}}, in a moment',
    nested: { label: 'Favourite colour' },
  });
});
