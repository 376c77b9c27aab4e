import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStateFromPath } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Share } from 'react-native';
import { HeartButton } from '../src/components/wishlist/HeartButton';
import { useHeartsFromWishlist } from '../src/hooks/wishlist';
import { linkConfig } from '../src/navigation/links';
import { SharedWishlist } from '../src/screens/wishlist/SharedWishlist';
import { Wishlist } from '../src/screens/wishlist/Wishlist';
import { ApiError } from '../src/services/api/errors';
import { startOfflineCache } from '../src/services/cache/offlineCache';
import { startCrashReports } from '../src/services/device/crashReports';
import { storesLoaded } from '../src/store/persisted';
import { startSession } from '../src/store/session';
import { Refusal, renderScreen, serve, usSite } from './support';

const gift = (n: number) => ({
  id: `item-${n}`,
  productId: `us-${n}`,
  siteId: 'us',
  variantId: null,
  title: `Gift ${n}`,
  needsPersonalization: true,
  offer: { variantId: `us-${n}-1`, imageUrl: null, price: 1995, wasPrice: null, soldOut: false },
});

beforeEach(async () => {
  await storesLoaded();
  onlineManager.setOnline(true);
  startSession({ token: 'shopper_secret', userId: 'user-1' });
});

test('Acceptance check 12: the share sheet has the link in its message, and the link opens a read-only list', async () => {
  const url = 'https://shop.test/shared/abc';
  const items = [gift(1), gift(2)];
  serve({
    'GET /sites': [usSite],
    'GET /wishlist': { items, shared: false },
    'POST /wishlist/share': { token: 'abc', url },
    'GET /shared/abc': { items },
  });
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderScreen(Wishlist);
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  await waitFor(() => expect(sheet).toHaveBeenCalledWith({ message: `Here’s my wishlist: ${url}` }));
  screen.unmount();

  const { name, params } = getStateFromPath('/shared/abc', linkConfig)!.routes.at(-1)!;
  expect(name).toBe('SharedWishlist');
  await renderScreen(SharedWishlist, { params });
  await screen.findByText('Gift 1');
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Back',
    'Gift 1, $19.95',
    'Gift 2, $19.95',
  ]);
});

test('a heart fills at once, stays with its product in a recycled card, and empties if refused', async () => {
  let answer;
  serve({
    'GET /wishlist': { items: [], shared: false },
    'PUT /wishlist/us-1': () => new Promise((resolve) => (answer = resolve)),
  });
  let recycle;
  function Card() {
    useHeartsFromWishlist();
    const [productId, setProductId] = useState('us-1');
    recycle = setProductId;
    return <HeartButton productId={productId} />;
  }
  await renderScreen(Card);
  fireEvent.press(screen.getByRole('button', { name: 'Save to wishlist' }));
  expect(screen.getByRole('button', { name: 'Remove from wishlist' })).toBeTruthy();
  await act(async () => recycle('us-2'));
  expect(screen.getByRole('button', { name: 'Save to wishlist' })).toBeTruthy();
  await act(async () => recycle('us-1'));
  expect(screen.getByRole('button', { name: 'Remove from wishlist' })).toBeTruthy();

  await act(async () => answer(new Refusal(409, 'wishlistFull')));
  expect(await screen.findByText(/Your wishlist is full/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Save to wishlist' })).toBeTruthy();
});

test('Acceptance check 11: started in airplane mode, Wishlist shows its 3 items and the Offline banner', async () => {
  serve({ 'GET /sites': [usSite], 'GET /wishlist': { items: [gift(1), gift(2), gift(3)], shared: false } });
  await startOfflineCache();
  await renderScreen(Wishlist);
  await screen.findByText('Gift 3');
  const stored = await waitFor(
    async () => {
      const text = await AsyncStorage.getItem('giftshop.cache');
      expect(text).toContain('Gift 3');
      return text!;
    },
    { timeout: 5000 },
  );
  screen.unmount();

  onlineManager.setOnline(false);
  const requests = serve({});
  await renderScreen(Wishlist);
  expect(screen.queryByText('Gift 3')).toBeNull();
  await AsyncStorage.setItem('giftshop.cache', stored);
  await act(startOfflineCache);
  expect(await screen.findAllByTestId('wishlist-gift')).toHaveLength(3);
  expect(screen.getByText('Offline')).toBeTruthy();
  expect(requests).toEqual([]);
});

test('a crash report leaves only with a DSN, and carries the user id and nothing personal', async () => {
  // The SDK starts timers of its own, which would keep Jest from exiting.
  jest.useFakeTimers({ advanceTimers: true });
  const sent: string[] = [];
  global.fetch = jest.fn(async (_url, { body }: any) => {
    sent.push(String(body));
    return { status: 200, headers: new Map() };
  }) as any;
  const Sentry = require('@sentry/react-native');
  await startCrashReports('');
  expect(Sentry.getClient()).toBeUndefined();

  await startCrashReports('https://key@crashes.test/1');
  Sentry.addBreadcrumb({
    category: 'xhr',
    message: 'GET /media/photo-key',
    data: { token: 'shopper_secret' },
  });
  Sentry.setUser({ id: 'user-1', email: 'ava@example.com' });
  Sentry.setExtra('address', '12 Holly Lane');
  Sentry.captureException(
    new ApiError('invalidPersonalization', '“Ava” cannot be made', 400, { name: 'Ava' }),
  );
  Sentry.captureException(
    new Error('No line for 12 Holly Lane', { cause: new SyntaxError('Unexpected "Ava"') }),
  );
  await Sentry.flush();
  await Sentry.close();

  const events = sent.map((envelope) => JSON.parse(envelope.trim().split('\n').at(-1)!));
  expect(events.map(({ user }) => user)).toEqual([{ id: 'user-1' }, { id: 'user-1' }]);
  expect(sent.join()).toContain('invalidPersonalization');
  expect(events[0].exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
  expect(sent.join()).not.toMatch(/\bAva\b|ava@|Holly|photo-key|shopper_secret/);
});
